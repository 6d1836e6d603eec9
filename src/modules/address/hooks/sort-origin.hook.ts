import { useState } from 'react';
import { type Coordinates, getDistanceFt } from '../../../shared/geo';
import { useAppSelector } from '../../../store/hooks';
import { selectPosition } from '../../location/store/location.selector';

/** Larger than GPS noise, so the list of a parked driver keeps its order. */
const MIN_MOVEMENT_FT = 100;

/** The driver's position, updated every MIN_MOVEMENT_FT and never while `isPaused`. */
export function useSortOrigin(isPaused: boolean): Coordinates | null {
  const [origin, setOrigin] = useState<Coordinates | null>(null);
  const nextOrigin = useAppSelector(state => {
    const position = selectPosition(state);
    const isNearOrigin =
      origin && position && getDistanceFt(origin, position) < MIN_MOVEMENT_FT;
    return isPaused || isNearOrigin ? origin : position;
  });
  if (nextOrigin !== origin) {
    setOrigin(nextOrigin);
  }
  return nextOrigin;
}
