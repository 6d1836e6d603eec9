import type { MapStop } from '../../utils/map-stop.util';

/** What the map and its coordinates fallback both display. */
export interface MapLayers {
  ownStops: MapStop[];
  isSharedVisible: boolean;
  setIsSharedVisible: (isVisible: boolean) => void;
}
