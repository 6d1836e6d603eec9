import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapViewComponent, MapViewProps } from '../../../../core/services';
import {
  Badge,
  IconButton,
  Notice,
  Screen,
} from '../../../../shared/components';
import { spacing } from '../../../../shared/theme';
import { useAppSelector } from '../../../../store/hooks';
import { RequestErrorNotice } from '../../../hub/components/request-error.component';
import { selectPosition } from '../../../location/store/location.selector';
import { SelectionPanel } from '../../components/selection-panel.component';
import { SharedToggle } from '../../components/shared-toggle.component';
import { useStyles } from './map.style';
import type { MapLayers } from './map.types';
import { useStopMapViewModel } from './stop-map.view-model';

interface WithMapView {
  MapView: MapViewComponent;
}

export function StopMap({
  MapView,
  ...layers
}: MapLayers & WithMapView): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const viewModel = useStopMapViewModel(layers);
  const { shared, selectedStops } = viewModel;
  const hasOwnStops = layers.ownStops.length > 0;

  return (
    <Screen>
      <MapWithPosition
        MapView={MapView}
        ref={viewModel.mapRef}
        initialRegion={viewModel.initialRegion}
        markers={viewModel.markers}
        circle={viewModel.alertCircle}
        onRegionChange={viewModel.setRegion}
        onMarkerPress={viewModel.handleMarkerPress}
        onPress={viewModel.clearSelection}
      />
      <View style={[styles.overlay, { paddingTop: insets.top + spacing.md }]}>
        <View style={styles.topRow}>
          <SharedToggle
            value={layers.isSharedVisible}
            isLoading={shared.isLoading}
            onChange={layers.setIsSharedVisible}
            style={styles.floating}
          />
          <View style={styles.viewControls}>
            <IconButton
              icon="locate"
              label={t('map.recenter')}
              color="link"
              onPress={viewModel.recenterMap}
              style={styles.roundButton}
            />
            {hasOwnStops && (
              <IconButton
                icon="scan-outline"
                label={t('map.showAll')}
                color="link"
                onPress={viewModel.showAllStops}
                style={styles.roundButton}
              />
            )}
          </View>
        </View>
        {shared.isIncomplete && (
          <View style={styles.hint}>
            <Badge icon="search-outline" label={t('map.zoomIn')} />
          </View>
        )}
        {shared.error && (
          <View style={styles.floatingNotice}>
            <RequestErrorNotice
              error={shared.error}
              onRetry={shared.retryRequest}
            />
          </View>
        )}
        {!hasOwnStops && selectedStops.length === 0 && (
          <View style={styles.floatingNotice}>
            <Notice
              icon="location-outline"
              message={t('map.empty.message')}
              action={{
                label: t('map.empty.action'),
                onPress: () =>
                  navigation.navigate('AddressEditor', { mode: 'create' }),
              }}
            />
          </View>
        )}
        <SelectionPanel
          stops={selectedStops}
          onClose={viewModel.clearSelection}
        />
      </View>
    </Screen>
  );
}

/** The only part of the screen that re-renders on each GPS fix. */
function MapWithPosition({
  MapView,
  ...mapProps
}: MapViewProps & WithMapView): ReactNode {
  const position = useAppSelector(selectPosition);
  return <MapView {...mapProps} userPosition={position} />;
}
