import type { MapViewComponent, Services } from '../../src/core/services';
import { FakeNotifier, FakeSpeechSynthesizer } from './alert-output.fake';
import {
  FakeClipboard,
  FakeFileService,
  FakeLifecycle,
  FakeLinks,
  FakeLocale,
  FakeNetworkMonitor,
  FakeWakeLock,
} from './device.fake';
import { FakeLocationProvider } from './location.fake';
import { FakeStorage, FakeTokenStore } from './storage.fake';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** `MapView` is null so that this module loads under plain Node. See map-view.fake.tsx. */
export function createFakeServices() {
  return {
    storage: new FakeStorage(),
    tokenStore: new FakeTokenStore(),
    network: new FakeNetworkMonitor(),
    lifecycle: new FakeLifecycle(),
    locale: new FakeLocale(),
    location: new FakeLocationProvider(),
    notifier: new FakeNotifier(),
    speech: new FakeSpeechSynthesizer(),
    clipboard: new FakeClipboard(),
    wakeLock: new FakeWakeLock(),
    links: new FakeLinks(),
    files: new FakeFileService(),
    MapView: null as MapViewComponent | null,
  } satisfies Services;
}
