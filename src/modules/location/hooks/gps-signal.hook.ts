import { useAppSelector } from '../../../store/hooks';
import {
  MAX_FIX_AGE_MS,
  MAX_PRECISE_ACCURACY_FT,
} from '../utils/location.util';
import {
  selectLastFix,
  selectTrackingStartedAt,
} from '../store/location.selector';
import { useHasElapsed } from './has-elapsed.hook';

export type GpsSignal = 'searching' | 'good' | 'weak' | 'lost';

export function useGpsSignal(): GpsSignal {
  const fix = useAppSelector(selectLastFix);
  const trackingStartedAt = useAppSelector(selectTrackingStartedAt);
  const isFixStale = useHasElapsed(fix?.receivedAt ?? null, MAX_FIX_AGE_MS);
  const isSearchOverdue = useHasElapsed(trackingStartedAt, MAX_FIX_AGE_MS);

  if (fix && !isFixStale) {
    return fix.accuracyFt <= MAX_PRECISE_ACCURACY_FT ? 'good' : 'weak';
  }
  return isSearchOverdue ? 'lost' : 'searching';
}
