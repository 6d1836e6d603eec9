import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type {
  MapMarker,
  MapRegion,
  MapViewHandle,
  MapViewProps,
} from '../../../../core/services';
import { showToast } from '../../../../shared/components';
import { useAppSelector } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import { useLocationAccess } from '../../../location/hooks/location-access.hook';
import {
  selectHasLocationAccess,
  selectPosition,
} from '../../../location/store/location.selector';
import {
  type SharedStops,
  useSharedStops,
} from '../../hooks/shared-stops.hook';
import {
  createStopIndex,
  getExpansionRegion,
  getVisiblePins,
} from '../../utils/cluster.util';
import type { MapStop } from '../../utils/map-stop.util';
import { createMarkers } from '../../utils/marker.util';
import {
  createRegionAround,
  fitRegion,
  getDefaultRegion,
} from '../../utils/region.util';
import type { MapLayers } from './map.types';

interface StopMapViewModel {
  mapRef: RefObject<MapViewHandle | null>;
  initialRegion: MapRegion;
  setRegion: (region: MapRegion) => void;
  markers: MapMarker[];
  alertCircle: MapViewProps['circle'];
  shared: SharedStops;
  selectedStops: MapStop[];
  handleMarkerPress: (markerId: string) => void;
  clearSelection: () => void;
  recenterMap: () => Promise<void>;
  showAllStops: () => void;
}

/** Subscribes to whether a position exists and not to its value, so a GPS fix reclusters nothing. */
export function useStopMapViewModel({
  ownStops,
  isSharedVisible,
}: MapLayers): StopMapViewModel {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { width: widthPx } = useWindowDimensions();
  const { getCurrentPosition } = useLocationAccess();
  const hasPosition = useAppSelector(state => selectPosition(state) !== null);

  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(readDefaultRegion);
  const [region, setRegion] = useState(initialRegion);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );

  const shared = useSharedStops(region, ownStops, isSharedVisible);
  const stopIndex = useMemo(() => createStopIndex(ownStops), [ownStops]);
  const pins = useMemo(
    () => getVisiblePins(stopIndex, shared.stops, { region, widthPx }),
    [stopIndex, shared.stops, region, widthPx],
  );
  const selectedStops = useMemo(
    () =>
      [...ownStops, ...shared.stops].filter(stop => selectedIds.has(stop.id)),
    [ownStops, shared.stops, selectedIds],
  );
  const selectedStop =
    selectedStops.length === 1 ? selectedStops[0] : undefined;
  const markers = useMemo(
    () => createMarkers(pins, selectedStop, t),
    [pins, selectedStop, t],
  );

  // The first fix and the first synced addresses can arrive after the map opens.
  const shouldFitStops = !hasPosition && ownStops.length > 0;
  const moveToDefaultRegion = useEffectEvent(() =>
    mapRef.current?.moveToRegion(readDefaultRegion()),
  );
  useEffect(() => {
    moveToDefaultRegion();
  }, [hasPosition, shouldFitStops]);

  function readDefaultRegion(): MapRegion {
    return getDefaultRegion(selectPosition(store.getState()), ownStops);
  }

  function handleMarkerPress(markerId: string): void {
    const stops = pins.find(pin => pin.id === markerId)?.getStops();
    if (!stops) {
      return;
    }
    const expansionRegion = getExpansionRegion(stops, { region, widthPx });
    if (expansionRegion) {
      mapRef.current?.moveToRegion(expansionRegion);
    } else {
      setSelectedIds(new Set(stops.map(stop => stop.id)));
    }
  }

  async function recenterMap(): Promise<void> {
    const position =
      selectPosition(store.getState()) ?? (await getCurrentPosition());
    if (position) {
      mapRef.current?.moveToRegion(createRegionAround(position));
    } else if (selectHasLocationAccess(store.getState())) {
      showToast(t('hub.nearby.noPosition.title'), 'error');
    }
  }

  return {
    mapRef,
    initialRegion,
    setRegion,
    markers,
    alertCircle: selectedStop?.alertRadiusFt
      ? { center: selectedStop, radiusFt: selectedStop.alertRadiusFt }
      : null,
    shared,
    selectedStops,
    handleMarkerPress,
    clearSelection: () => setSelectedIds(new Set()),
    recenterMap,
    showAllStops: () => mapRef.current?.moveToRegion(fitRegion(ownStops)),
  };
}
