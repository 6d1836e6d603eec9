import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import type { MapRegion } from '../../../core/services';
import { FEET_PER_MILE } from '../../../shared/geo';
import { useEntriesInArea } from '../../hub/hooks/entry-queries.hook';
import {
  MAX_ENTRY_COUNT,
  MAX_RADIUS_MI,
  type SearchArea,
} from '../../hub/repositories/entry.repository';
import { createSharedStops, type MapStop } from '../utils/map-stop.util';
import { getRegionRadiusFt } from '../utils/region.util';

/** Hub reads are rate-limited, so a series of pans sends one request. */
const REGION_DEBOUNCE_MS = 400;
const MIN_RADIUS_MI = 0.1;

export interface SharedStops {
  stops: MapStop[];
  isLoading: boolean;
  /** The region may hold entries that were not returned. */
  isIncomplete: boolean;
  error: Error | null;
  retryRequest: () => void;
}

export function useSharedStops(
  region: MapRegion,
  ownStops: MapStop[],
  isEnabled: boolean,
): SharedStops {
  const isFocused = useIsFocused();
  const [debouncedRegion] = useDebounce(region, REGION_DEBOUNCE_MS);
  const area = getSearchArea(debouncedRegion);
  const {
    data: entries,
    error,
    isFetching,
    refetch,
  } = useEntriesInArea(area, isEnabled && isFocused);
  const stops = useMemo(
    () => (isEnabled && entries ? createSharedStops(entries, ownStops) : []),
    [isEnabled, entries, ownStops],
  );
  return {
    stops,
    isLoading: isEnabled && isFetching,
    isIncomplete:
      isEnabled &&
      (entries?.length === MAX_ENTRY_COUNT || area.radiusMi === MAX_RADIUS_MI),
    error: isEnabled && !isFetching ? error : null,
    retryRequest: refetch,
  };
}

function getSearchArea(region: MapRegion): SearchArea {
  const radiusMi = getRegionRadiusFt(region) / FEET_PER_MILE;
  return {
    lat: region.lat,
    lng: region.lng,
    radiusMi: Math.max(MIN_RADIUS_MI, Math.min(radiusMi, MAX_RADIUS_MI)),
  };
}
