import type { ComponentType, Ref } from 'react';
import type { Coordinates } from '../../shared/geo';

/** A centre, with the visible height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  kind: 'own' | 'shared' | 'cluster';
  accessibilityLabel: string;
  /** Number of pins in a cluster. */
  count?: number;
  isSelected?: boolean;
  isDraggable?: boolean;
}

export interface MapViewHandle {
  moveToRegion(region: MapRegion): void;
}

/** The view fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  userPosition?: Coordinates | null;
  circle?: { center: Coordinates; radiusFt: number } | null;
  /** Called when a pan, zoom or `moveToRegion` ends. */
  onRegionChange?: (region: MapRegion) => void;
  /** Not called for a press on a marker. */
  onPress?: (coordinates: Coordinates) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDragEnd?: (coordinates: Coordinates) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
