import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Circle, Marker } from 'react-native-maps';
import { nativeMap } from '../../../test/doubles/maps.double';
import type { MapViewHandle, MapViewProps } from '../../core/services';
import { ThemeContext, themes } from '../../shared/theme';
import { PhoneMapView } from './map-view.component';

jest.mock('react-native-maps', () =>
  require('../../../test/doubles/maps.double'),
);

const REGION = { lat: 42, lng: -71, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = {
  latitude: 42,
  longitude: -71,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};
const PIN = {
  id: 'maple',
  kind: 'own',
  lat: 42,
  lng: -71,
  accessibilityLabel: 'Maple Court',
} as const;
const coordinate = { latitude: 1, longitude: 2 };

function createMap(props: Partial<MapViewProps>, theme = themes.light) {
  return (
    <ThemeContext value={theme}>
      <PhoneMapView
        initialRegion={{ ...REGION, lat: 0 }}
        markers={[PIN]}
        {...props}
      />
    </ThemeContext>
  );
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(Marker);

it('draws the circle in meters', () => {
  render(createMap({ circle: { center: REGION, radiusFt: 100 } }));
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBeCloseTo(30.48);
});

it('shows the count of a cluster', () => {
  render(createMap({ markers: [{ ...PIN, kind: 'cluster', count: 12 }] }));
  expect(screen.getByText('12')).toBeOnTheScreen();
});

it('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  render(createMap({ onMarkerPress }));
  fireEvent.press(screen.getByRole('button', { name: 'Maple Court' }));
  expect(onMarkerPress).toHaveBeenCalledWith('maple');
});

it('reports the coordinates of a press on the map', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));
  getMap().props.onPress({ nativeEvent: { coordinate } });
  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it('ignores a marker press that bubbles to the map', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));
  getMap().props.onPress({
    nativeEvent: { coordinate, action: 'marker-press' },
  });
  expect(onPress).not.toHaveBeenCalled();
});

it('reports the end of a drag', () => {
  const onMarkerDragEnd = jest.fn();
  render(createMap({ onMarkerDragEnd }));
  fireEvent(getMarker(), 'dragEnd', { nativeEvent: { coordinate } });
  expect(onMarkerDragEnd).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it('replaces a marker when it is selected, so Android draws it again', () => {
  render(createMap({}));
  const unselectedMarker = getMarker().instance;
  screen.rerender(createMap({ markers: [{ ...PIN, isSelected: true }] }));
  expect(getMarker().instance === unselectedMarker).toBe(false);
});

it('applies a move that precedes the native map', () => {
  const ref = createRef<MapViewHandle>();
  render(createMap({ ref }));
  act(() => ref.current?.moveToRegion(REGION));
  act(nativeMap.finishLoading);
  expect(nativeMap.region).toEqual(NATIVE_REGION);
});

it('moves a loaded map', () => {
  const ref = createRef<MapViewHandle>();
  render(createMap({ ref }));
  act(nativeMap.finishLoading);
  act(() => ref.current?.moveToRegion(REGION));
  expect(nativeMap.region).toEqual(NATIVE_REGION);
});

it('applies the dark style to a mounted map', () => {
  render(createMap({}));
  screen.rerender(createMap({}, themes.dark));
  expect(nativeMap.colorScheme).toBe('dark');
});

it('keeps the visible region when the theme changes', () => {
  render(createMap({}));
  act(nativeMap.finishLoading);
  act(() => getMap().props.onRegionChangeComplete(NATIVE_REGION));
  screen.rerender(createMap({}, themes.dark));
  act(nativeMap.finishLoading);
  expect(nativeMap.region).toEqual(NATIVE_REGION);
});
