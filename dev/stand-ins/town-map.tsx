import {
  type PointerEvent,
  type ReactElement,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type {
  MapMarker,
  MapRegion,
  MapViewProps,
} from '../../src/core/services';
import { MapPin } from '../../src/shared/components';
import type { Coordinates } from '../../src/shared/geo';
import { type Point, projectCoordinates, unprojectPoint } from '../demo/town';
import { TownDrawing } from './town-drawing';
import './town-map.css';

const PRESS_TOLERANCE_PX = 4;
const REGION_CHANGE_DELAY_MS = 150;

interface Gesture {
  start: Point;
  startCenter: Point;
  marker: MapMarker | undefined;
  hasMoved: boolean;
}

function getSpanFt({ lat, lng, latDelta, lngDelta }: MapRegion): Point {
  const from = projectCoordinates({ lat, lng });
  const to = projectCoordinates({ lat: lat + latDelta, lng: lng + lngDelta });
  return { x: to.x - from.x, y: to.y - from.y };
}

export function TownMap(props: MapViewProps): ReactElement {
  const { ref, markers, circle, userPosition } = props;
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [region, setRegion] = useState(props.initialRegion);
  const [draggedPosition, setDraggedPosition] = useState<Coordinates>();
  const gestureRef = useRef<Gesture>(null);

  const center = projectCoordinates(region);
  const span = getSpanFt(region);
  const scale = Math.min(size.width / span.x, size.height / span.y);

  const reportRegion = useDebouncedCallback(() => {
    props.onRegionChange?.({
      ...region,
      latDelta: (region.latDelta * size.height) / (span.y * scale),
      lngDelta: (region.lngDelta * size.width) / (span.x * scale),
    });
  }, REGION_CHANGE_DELAY_MS);

  function moveToRegion(nextRegion: MapRegion): void {
    setRegion(nextRegion);
    reportRegion();
  }
  useImperativeHandle(ref, () => ({ moveToRegion }));

  function getPixelPosition(coordinates: Coordinates): {
    left: number;
    top: number;
  } {
    const { x, y } = projectCoordinates(coordinates);
    return {
      left: size.width / 2 + (x - center.x) * scale,
      top: size.height / 2 - (y - center.y) * scale,
    };
  }

  function shiftPoint(
    { x, y }: Point,
    rightPx: number,
    downPx: number,
  ): Coordinates {
    return unprojectPoint({ x: x + rightPx / scale, y: y - downPx / scale });
  }

  function startGesture(event: PointerEvent): void {
    const markerId = (event.target as Element).closest('button')?.value;
    event.currentTarget.setPointerCapture(event.pointerId);
    gestureRef.current = {
      start: { x: event.clientX, y: event.clientY },
      startCenter: center,
      marker: markers.find(({ id }) => id === markerId),
      hasMoved: false,
    };
  }

  function continueGesture(event: PointerEvent): void {
    const gesture = gestureRef.current;
    if (!gesture) {
      return;
    }
    const dx = event.clientX - gesture.start.x;
    const dy = event.clientY - gesture.start.y;
    gesture.hasMoved ||= Math.hypot(dx, dy) > PRESS_TOLERANCE_PX;
    if (gesture.hasMoved && gesture.marker?.isDraggable) {
      setDraggedPosition(
        shiftPoint(projectCoordinates(gesture.marker), dx, dy),
      );
    } else if (gesture.hasMoved) {
      moveToRegion({ ...region, ...shiftPoint(gesture.startCenter, -dx, -dy) });
    }
  }

  function endGesture(event: PointerEvent): void {
    const gesture = gestureRef.current;
    gestureRef.current = null;
    if (draggedPosition) {
      props.onMarkerDragEnd?.(draggedPosition);
      setDraggedPosition(undefined);
    } else if (gesture?.marker && !gesture.hasMoved) {
      props.onMarkerPress?.(gesture.marker.id);
    } else if (gesture && !gesture.hasMoved) {
      const { left, top } = event.currentTarget.getBoundingClientRect();
      props.onPress?.(
        shiftPoint(
          center,
          event.clientX - left - size.width / 2,
          event.clientY - top - size.height / 2,
        ),
      );
    }
  }

  function scaleRegion(factor: number): void {
    moveToRegion({
      ...region,
      latDelta: region.latDelta * factor,
      lngDelta: region.lngDelta * factor,
    });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A hidden tab has no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      <div
        className="town-map"
        onPointerDown={startGesture}
        onPointerMove={continueGesture}
        onPointerUp={endGesture}
        onWheel={({ deltaY }) => scaleRegion(1.002 ** deltaY)}
        onDoubleClick={() => scaleRegion(0.5)}
      >
        <svg aria-hidden width={size.width} height={size.height}>
          <g transform={`translate(${size.width / 2} ${size.height / 2})`}>
            <TownDrawing center={center} scale={scale} />
          </g>
        </svg>
        {circle && (
          <div
            className="radius"
            style={{
              ...getPixelPosition(circle.center),
              width: 2 * circle.radiusFt * scale,
            }}
          />
        )}
        {userPosition && (
          <div className="user" style={getPixelPosition(userPosition)} />
        )}
        {markers.map(marker => (
          <button
            key={marker.id}
            value={marker.id}
            aria-label={marker.accessibilityLabel}
            className={marker.kind === 'cluster' ? 'cluster' : 'pin'}
            aria-current={marker.isSelected}
            style={getPixelPosition(
              (marker.isDraggable && draggedPosition) || marker,
            )}
          >
            {marker.kind === 'cluster' ? (
              marker.count
            ) : (
              <MapPin kind={marker.kind} isSelected={marker.isSelected} />
            )}
          </button>
        ))}
      </div>
    </View>
  );
}
