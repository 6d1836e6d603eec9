import type {
  AppLifecycle,
  Clipboard,
  DeviceLocale,
  Links,
  NetworkMonitor,
  ScreenWakeLock,
} from './device.interface';
import type { FileService } from './file-service.interface';
import type { LocationProvider } from './location-provider.interface';
import type { MapViewComponent } from './map-view.interface';
import type { Notifier } from './notifier.interface';
import type { SpeechSynthesizer } from './speech-synthesizer.interface';
import type { KeyValueStorage, TokenStore } from './storage.interface';

/** The capabilities that storage, sync and alert monitoring use, with or without a UI. */
export interface CoreServices {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  location: LocationProvider;
  notifier: Notifier;
  speech: SpeechSynthesizer;
}

export interface Services extends CoreServices {
  clipboard: Clipboard;
  wakeLock: ScreenWakeLock;
  links: Links;
  files: FileService;
  /** Null when the build has no map key. */
  MapView: MapViewComponent | null;
}
