import { type Coordinates, getDistanceFt } from '../../src/shared/geo';

const STEP_FT = 20;
const APPROACH_LENGTH_FT = 1400;

function interpolatePosition(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Positions at most STEP_FT apart, from the first waypoint to the last. */
export function createDrive(waypoints: Coordinates[]): Coordinates[] {
  return waypoints.slice(1).flatMap((to, index) => {
    const from = waypoints[index]!;
    const stepCount = Math.ceil(getDistanceFt(from, to) / STEP_FT);
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePosition(from, to, (step + 1) / stepCount),
    );
  });
}

/** A straight drive that skips all but the last APPROACH_LENGTH_FT. */
export function createApproach(
  from: Coordinates,
  to: Coordinates,
): Coordinates[] {
  const fraction = Math.min(1, APPROACH_LENGTH_FT / getDistanceFt(from, to));
  return createDrive([interpolatePosition(to, from, fraction), to]);
}
