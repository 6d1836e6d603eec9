import type { TFunction } from 'i18next';
import type { MapMarker } from '../../../core/services';
import { createStopPin, type MapPin } from './cluster.util';
import type { MapStop } from './map-stop.util';

/** `selectedStop` keeps a marker of its own when a zoom merges it into a cluster. */
export function createMarkers(
  pins: MapPin[],
  selectedStop: MapStop | undefined,
  t: TFunction,
): MapMarker[] {
  const markers = pins
    .filter(pin => pin.id !== selectedStop?.id)
    .map(pin => createMarker(pin, t));
  if (selectedStop) {
    markers.push({
      ...createMarker(createStopPin(selectedStop), t),
      isSelected: true,
    });
  }
  return markers;
}

function createMarker(
  { id, lat, lng, stopCount, getStops }: MapPin,
  t: TFunction,
): MapMarker {
  const [stop] = stopCount === 1 ? getStops() : [];
  if (!stop) {
    return {
      id,
      lat,
      lng,
      kind: 'cluster',
      count: stopCount,
      accessibilityLabel: t('map.marker.cluster', { count: stopCount }),
    };
  }
  return {
    id,
    lat,
    lng,
    kind: stop.kind,
    accessibilityLabel:
      stop.kind === 'own'
        ? stop.title
        : t('map.marker.shared', { title: stop.title }),
  };
}
