import { Linking, Platform } from 'react-native';
import type { Links } from '../core/services';
import type { Coordinates } from '../shared/geo';

export interface PhoneLinks extends Links {
  /** `Linking.getInitialURL` does not report the URL that connects an iOS scene. Call it before `onOpen`. */
  setSceneLaunchUrl(url: string | undefined): void;
}

function getDirectionsUrl({ lat, lng }: Coordinates): string {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${point}&dirflg=d`
    : `geo:${point}?q=${point}`;
}

export function createLinks(): PhoneLinks {
  let sceneLaunchUrl: string | undefined;
  const deliveredUrls = new Set<string>();

  return {
    setSceneLaunchUrl(url) {
      sceneLaunchUrl = url;
    },

    onOpen(listener) {
      let isSubscribed = true;

      function deliverUrl(url: string): void {
        deliveredUrls.add(url);
        listener(url);
      }

      const subscription = Linking.addEventListener('url', ({ url }) =>
        deliverUrl(url),
      );
      // Read for every listener: a process outlives its activity or scene, and
      // each new one has its own launch URL.
      Linking.getInitialURL().then(initialUrl => {
        const launchUrl = initialUrl ?? sceneLaunchUrl;
        if (isSubscribed && launchUrl && !deliveredUrls.has(launchUrl)) {
          deliverUrl(launchUrl);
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
