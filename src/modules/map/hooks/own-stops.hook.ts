import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/root-reducer';
import { selectAddresses } from '../../address/store/address.selector';
import { selectSettings } from '../../settings/store/settings.selector';
import { createOwnStops, type MapStop } from '../utils/map-stop.util';

const selectOwnStops = createSelector(
  [selectAddresses, (state: RootState) => selectSettings(state).defaultAlertFt],
  createOwnStops,
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: areStopsEqual },
  },
);

/**
 * Keeps its identity until a displayed value changes. Syncing a large import
 * updates every address, and each new array would rebuild the cluster index.
 */
export function useOwnStops(): MapStop[] {
  return useAppSelector(selectOwnStops);
}

function areStopsEqual(left: MapStop[], right: MapStop[]): boolean {
  return (
    left.length === right.length &&
    left.every((stop, index) => shallowEqual(stop, right[index]))
  );
}
