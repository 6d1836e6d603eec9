import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, type Region } from 'react-native-maps';
import type { MapMarker, MapViewProps } from '../../core/services';
import { AppText, MapPin } from '../../shared/components';
import { METERS_PER_FOOT } from '../../shared/geo';
import { useTheme } from '../../shared/theme';
import {
  convertFromLatLng,
  convertFromRegion,
  convertToLatLng,
  convertToRegion,
} from './map-coordinates.util';
import { FILL_ALPHA, styles } from './map-view.style';
import { ViewMarker } from './view-marker.component';

const ANIMATION_DURATION_MS = 350;
const Z_INDEXES = { position: 1, shared: 2, own: 3, cluster: 3, selected: 4 };

function getAppearanceKey({ id, kind, count, isSelected }: MapMarker): string {
  return [id, kind, count, isSelected].join(':');
}

function MarkerContent({ marker }: { marker: MapMarker }): ReactNode {
  if (marker.kind !== 'cluster') {
    return <MapPin kind={marker.kind} isSelected={marker.isSelected} />;
  }
  return (
    <View style={styles.cluster}>
      <AppText
        variant="fieldLabel"
        allowFontScaling={false}
        style={styles.clusterCount}
      >
        {marker.count}
      </AppText>
    </View>
  );
}

export function PhoneMapView({
  ref,
  initialRegion,
  markers,
  userPosition,
  circle,
  onRegionChange,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapViewProps): ReactNode {
  const { scheme, colors } = useTheme();
  const mapRef = useRef<MapView>(null);
  // The native map reads `initialRegion` once, when it has loaded. Keeping it
  // current preserves an earlier move, and the view across a remount.
  const [latestRegion, setLatestRegion] = useState(
    convertToRegion(initialRegion),
  );

  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      const targetRegion = convertToRegion(region);
      setLatestRegion(targetRegion);
      mapRef.current?.animateToRegion(targetRegion, ANIMATION_DURATION_MS);
    },
  }));

  function handleRegionChange(region: Region): void {
    setLatestRegion(region);
    onRegionChange?.(convertFromRegion(region));
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the view.
      key={scheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={latestRegion}
      // A MapRegion describes a flat, north-up view.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(convertFromLatLng(nativeEvent.coordinate));
        }
      }}
    >
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusFt * METERS_PER_FOOT}
          strokeWidth={1.5}
          strokeColor={colors.primary}
          fillColor={colors.primary + FILL_ALPHA}
        />
      )}
      {/* showsUserLocation would start a second GPS client and its own prompt. */}
      {userPosition && (
        <ViewMarker
          alignment="center"
          coordinate={convertToLatLng(userPosition)}
          zIndex={Z_INDEXES.position}
        >
          <View style={styles.positionHalo}>
            <View style={styles.position} />
          </View>
        </ViewMarker>
      )}
      {markers.map(marker => (
        <ViewMarker
          key={getAppearanceKey(marker)}
          alignment={marker.kind === 'cluster' ? 'center' : 'bottom'}
          coordinate={convertToLatLng(marker)}
          zIndex={Z_INDEXES[marker.isSelected ? 'selected' : marker.kind]}
          accessible
          role="button"
          accessibilityLabel={marker.accessibilityLabel}
          draggable={marker.isDraggable}
          // Apple Maps drags only a selected marker.
          isPreselected={marker.isDraggable}
          onPress={() => onMarkerPress?.(marker.id)}
          onDragEnd={({ nativeEvent }) =>
            onMarkerDragEnd?.(convertFromLatLng(nativeEvent.coordinate))
          }
        >
          <MarkerContent marker={marker} />
        </ViewMarker>
      ))}
    </MapView>
  );
}
