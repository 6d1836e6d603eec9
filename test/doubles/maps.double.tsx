import { Component } from 'react';
import { View } from 'react-native';
import type { MapMarkerProps, MapViewProps, Region } from 'react-native-maps';

/** The state of the most recently mounted map. */
export const nativeMap = {
  isReady: false,
  region: undefined as Region | undefined,
  colorScheme: undefined as string | undefined,
  finishLoading: () => {},
};

/**
 * Follows MapView.java and MapViewManager.java: the style is an initial prop,
 * `initialRegion` is read when the map loads, and an earlier move is dropped.
 */
export default class MapView extends Component<MapViewProps> {
  componentDidMount() {
    nativeMap.isReady = false;
    nativeMap.region = undefined;
    nativeMap.colorScheme = this.props.userInterfaceStyle;
    nativeMap.finishLoading = () => {
      nativeMap.isReady = true;
      nativeMap.region = this.props.initialRegion;
      this.props.onRegionChangeComplete?.(nativeMap.region!, {});
    };
  }

  animateToRegion(region: Region) {
    if (nativeMap.isReady) {
      nativeMap.region = region;
    }
  }

  render() {
    return <View>{this.props.children}</View>;
  }
}

export class Marker extends Component<MapMarkerProps> {
  redraw() {}

  render() {
    return <View {...this.props} />;
  }
}

export function Circle() {
  return null;
}
