import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  ScreenHeader,
  Button,
  Notice,
  Screen,
  StateView,
} from '../../../../shared/components';
import { RequestErrorNotice } from '../../../hub/components/request-error.component';
import { MapStopCard } from '../../components/map-stop-card.component';
import { SharedToggle } from '../../components/shared-toggle.component';
import { useCoordinateListViewModel } from './coordinate-list.view-model';
import { useStyles } from './map.style';
import type { MapLayers } from './map.types';

interface CoordinateListProps extends MapLayers {
  isOnline: boolean;
}

/** Replaces the map when the phone is offline or the build has no map key. */
export function CoordinateList({
  isOnline,
  ...layers
}: CoordinateListProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { stops, shared } = useCoordinateListViewModel({
    ...layers,
    isSharedVisible: layers.isSharedVisible && isOnline,
  });

  return (
    <Screen
      header={<ScreenHeader variant="tab" title={t('common.tabs.map')} />}
    >
      <FlatList
        data={stops}
        keyExtractor={stop => stop.id}
        renderItem={({ item }) => (
          <MapStopCard stop={item} subtitle="coordinates" />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {isOnline ? (
              <>
                <Notice
                  icon="map-outline"
                  message={t('map.fallback.unavailable')}
                />
                <SharedToggle
                  value={layers.isSharedVisible}
                  isLoading={shared.isLoading}
                  onChange={layers.setIsSharedVisible}
                />
              </>
            ) : (
              <Notice
                icon="cloud-offline-outline"
                tone="warning"
                message={t('map.fallback.offline')}
              />
            )}
            {shared.error && (
              <RequestErrorNotice
                error={shared.error}
                onRetry={shared.retryRequest}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <StateView
            icon="location-outline"
            title={t('map.empty.title')}
            message={t('map.empty.message')}
          >
            <Button
              label={t('map.empty.action')}
              icon="add"
              onPress={() =>
                navigation.navigate('AddressEditor', { mode: 'create' })
              }
            />
          </StateView>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
