import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { type Coordinates, getDistanceFt } from '../../../../shared/geo';
import { useAppSelector } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import { selectPosition } from '../../../location/store/location.selector';
import {
  type SharedStops,
  useSharedStops,
} from '../../hooks/shared-stops.hook';
import type { MapStop } from '../../utils/map-stop.util';
import { getDefaultRegion } from '../../utils/region.util';
import type { MapLayers } from './map.types';

interface CoordinateListViewModel {
  stops: MapStop[];
  shared: SharedStops;
}

export function useCoordinateListViewModel({
  ownStops,
  isSharedVisible,
}: MapLayers): CoordinateListViewModel {
  const { store } = useRuntime();
  const [origin, setOrigin] = useState<Coordinates | null>(() =>
    selectPosition(store.getState()),
  );
  const hasPosition = useAppSelector(state => selectPosition(state) !== null);
  // Read once per visit, so that rows do not reorder while the driver reads them.
  useFocusEffect(
    useCallback(() => {
      setOrigin(hasPosition ? selectPosition(store.getState()) : null);
    }, [hasPosition, store]),
  );
  const region = useMemo(
    () => getDefaultRegion(origin, ownStops),
    [origin, ownStops],
  );
  const shared = useSharedStops(region, ownStops, isSharedVisible);
  const stops = useMemo(
    () =>
      [...ownStops, ...shared.stops]
        .map(stop => ({ stop, distanceFt: getDistanceFt(region, stop) }))
        .sort((left, right) => left.distanceFt - right.distanceFt)
        .map(({ stop }) => stop),
    [ownStops, shared.stops, region],
  );
  return { stops, shared };
}
