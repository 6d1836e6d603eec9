import { projectCoordinates, unprojectPoint } from '../../dev/demo/town';
import type { Coordinates } from '../../src/shared/geo';

export function moveNorth(
  origin: Coordinates,
  distanceFt: number,
): Coordinates {
  const { x, y } = projectCoordinates(origin);
  return unprojectPoint({ x, y: y + distanceFt });
}
