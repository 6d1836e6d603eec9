import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText, IconButton } from '../../../shared/components';
import {
  createStyleHook,
  radius,
  shadows,
  spacing,
} from '../../../shared/theme';
import type { MapStop } from '../utils/map-stop.util';
import { MapStopCard } from './map-stop-card.component';

interface SelectionPanelProps {
  stops: MapStop[];
  onClose: () => void;
}

/** The card of the selected stop, or a list when several stops share one position. */
export function SelectionPanel({
  stops,
  onClose,
}: SelectionPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [firstStop] = stops;
  if (!firstStop) {
    return null;
  }
  if (stops.length === 1) {
    return (
      <MapStopCard stop={firstStop} subtitle="street" style={styles.card} />
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <AppText role="heading" variant="header" style={styles.title}>
          {t('map.colocatedStops', { count: stops.length })}
        </AppText>
        <IconButton
          icon="close"
          label={t('common.close')}
          color="textMuted"
          onPress={onClose}
        />
      </View>
      <FlatList
        data={stops}
        keyExtractor={stop => stop.id}
        renderItem={({ item }) => <MapStopCard stop={item} subtitle="street" />}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { boxShadow: shadows.floating },
  panel: {
    maxHeight: '55%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  list: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
}));
