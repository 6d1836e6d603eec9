import { Linking, Platform } from 'react-native';
import type { Links } from '../core/services';
import type { Coordinates } from '../shared/geo';

function getDirectionsUrl({ lat, lng }: Coordinates): string {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${point}&dirflg=d`
    : `geo:${point}?q=${point}`;
}

export function createLinks(): Links {
  let deliveredLaunchUrl: string | null = null;

  return {
    onOpen(listener) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      // Read for every listener: an Android process outlives its activity, and
      // each new activity has its own launch URL.
      Linking.getInitialURL().then(launchUrl => {
        if (isSubscribed && launchUrl && launchUrl !== deliveredLaunchUrl) {
          deliveredLaunchUrl = launchUrl;
          listener(launchUrl);
        }
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    async openDirections(destination) {
      await Linking.openURL(getDirectionsUrl(destination));
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
