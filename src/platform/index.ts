import { Platform } from 'react-native';
import type { PhoneConfig } from '../config';
import type { Services } from '../core/services';
import { createAppLifecycle } from './app-lifecycle';
import { createClipboard } from './clipboard';
import { createDeviceLocale } from './device-locale';
import { createFileService } from './file-service';
import { createKeyValueStorage } from './key-value-storage';
import { createLinks, type PhoneLinks } from './links';
import {
  createLocationProvider,
  type PhoneLocationProvider,
} from './location-provider';
import { PhoneMapView } from './map/map-view.component';
import { createNetworkMonitor } from './network-monitor';
import { createNotifier, type PhoneNotifier } from './notifier';
import { createScreenWakeLock } from './screen-wake-lock';
import { createSpeechSynthesizer } from './speech-synthesizer';
import { createTokenStore } from './token-store';

export interface PhoneServices extends Services {
  links: PhoneLinks;
  location: PhoneLocationProvider;
  notifier: PhoneNotifier;
}

/** Subscribes to native events, so call it once per process. */
export function createPhoneServices(config: PhoneConfig): PhoneServices {
  const lifecycle = createAppLifecycle();
  // Google Maps crashes without a key. Apple Maps needs none.
  const canDisplayMap = Platform.OS === 'ios' || config.hasGoogleMapsKey;

  return {
    storage: createKeyValueStorage('gatecue'),
    tokenStore: createTokenStore(),
    network: createNetworkMonitor(config.apiUrl),
    lifecycle,
    locale: createDeviceLocale(),
    location: createLocationProvider(lifecycle),
    notifier: createNotifier(createKeyValueStorage('gatecue-device')),
    speech: createSpeechSynthesizer(),
    clipboard: createClipboard(),
    wakeLock: createScreenWakeLock(),
    links: createLinks(),
    files: createFileService(),
    MapView: canDisplayMap ? PhoneMapView : null,
  };
}
