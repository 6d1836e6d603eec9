import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/core/services';

/** Each marker is a button. `fireEvent(getByTestId('map'), name, value)` calls the other handlers. */
export function FakeMapView({
  ref,
  markers,
  onMarkerPress,
  onRegionChange,
}: MapViewProps) {
  useImperativeHandle(ref, () => ({
    moveToRegion: region => onRegionChange?.(region),
  }));
  return (
    <View testID="map">
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}
