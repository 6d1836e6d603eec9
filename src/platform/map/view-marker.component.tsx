import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker, type MapMarkerProps } from 'react-native-maps';
import { MARKER_SIZE, styles } from './map-view.style';

interface ViewMarkerProps extends MapMarkerProps {
  /** The point of the content that lies on `coordinate`. */
  alignment: 'bottom' | 'center';
}

/** Google Maps reads `anchor`; Apple Maps reads `centerOffset`. */
const alignmentProps = {
  bottom: {
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -MARKER_SIZE / 2 },
  },
  center: { anchor: { x: 0.5, y: 0.5 }, centerOffset: { x: 0, y: 0 } },
};

/**
 * Android draws the children into a bitmap, which flickers when it tracks view
 * changes. It is drawn once after layout, so new content needs a new `key`.
 */
export function ViewMarker({
  alignment,
  children,
  ...markerProps
}: ViewMarkerProps): ReactNode {
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      ref={markerRef}
      tracksViewChanges={false}
      stopPropagation
      {...alignmentProps[alignment]}
      {...markerProps}
    >
      <View
        collapsable={false}
        style={[styles.marker, alignment === 'bottom' && styles.pinMarker]}
        onLayout={() => markerRef.current?.redraw()}
      >
        {children}
      </View>
    </Marker>
  );
}
