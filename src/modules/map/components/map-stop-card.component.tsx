import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText, Badge, Icon, StopCard } from '../../../shared/components';
import { formatCoordinates } from '../../../shared/geo';
import { spacing } from '../../../shared/theme';
import { useDistanceText } from '../../location/hooks/distance-text.hook';
import type { MapStop } from '../utils/map-stop.util';

interface MapStopCardProps {
  stop: MapStop;
  /** `coordinates` replaces the street, for when no map shows the position. */
  subtitle: 'street' | 'coordinates';
  style?: StyleProp<ViewStyle>;
}

export const MapStopCard = memo(
  ({ stop, subtitle, style }: MapStopCardProps): ReactNode => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const distanceText = useDistanceText(stop);
    const { street, unitInfo, gateCode } = stop;

    function openDetail(): void {
      if (stop.kind === 'own') {
        navigation.navigate('AddressDetail', { addressId: stop.id });
      } else {
        navigation.navigate('SharedDetail', { entryId: stop.id });
      }
    }

    return (
      <StopCard
        title={stop.title}
        subtitleParts={[
          subtitle === 'street' ? street : formatCoordinates(stop),
          unitInfo,
        ]}
        code={gateCode}
        distanceText={distanceText}
        onPress={openDetail}
        style={style}
      >
        <View style={styles.trailing}>
          {stop.kind === 'shared' && (
            <Badge icon="people-outline" label={t('map.fromHub')} />
          )}
          <View style={styles.details}>
            <AppText variant="action" color="link">
              {t('map.details')}
            </AppText>
            <Icon name="chevron-forward" size={16} color="link" />
          </View>
        </View>
      </StopCard>
    );
  },
);

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
