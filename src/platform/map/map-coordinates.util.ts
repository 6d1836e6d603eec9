import type { LatLng, Region } from 'react-native-maps';
import type { MapRegion } from '../../core/services';
import type { Coordinates } from '../../shared/geo';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertFromLatLng(point: LatLng): Coordinates {
  return { lat: point.latitude, lng: point.longitude };
}

export function convertToRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

export function convertFromRegion(region: Region): MapRegion {
  return {
    ...convertFromLatLng(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}
