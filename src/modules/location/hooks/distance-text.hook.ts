import {
  type Coordinates,
  formatDistance,
  getDistanceFt,
} from '../../../shared/geo';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../settings/store/settings.selector';
import { selectLastFix } from '../store/location.selector';

/** Null without a position. A fix re-renders the caller only when it changes the text. */
export function useDistanceText(
  destination: Coordinates | null | undefined,
): string | null {
  return useAppSelector(state => {
    const fix = selectLastFix(state);
    return fix && destination
      ? formatDistance(
          getDistanceFt(fix, destination),
          selectSettings(state).units,
        )
      : null;
  });
}
