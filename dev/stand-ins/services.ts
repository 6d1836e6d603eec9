import type {
  KeyValueStorage,
  Notifier,
  Services,
  SpeechSynthesizer,
} from '../../src/core/services';
import type { Device } from './device';
import { fileService } from './file-service';
import { createLocationProvider } from './location-provider';
import { TownMap } from './town-map';

const STORAGE_PREFIX = 'app/';
const TOKEN_KEY = 'token';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(STORAGE_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(STORAGE_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(STORAGE_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(STORAGE_PREFIX))
      .map(key => key.slice(STORAGE_PREFIX.length)),
};

function createNotifier(device: Device): Notifier {
  return {
    getPermission: async () => device.state.notificationPermission,
    async requestPermission() {
      if (device.state.notificationPermission === 'notAsked') {
        const isDenied = device.state.promptAnswer === 'deny';
        device.update({
          notificationPermission: isDenied ? 'denied' : 'granted',
        });
      }
      return device.state.notificationPermission;
    },
    async notify(title, text, { addressId }) {
      if (device.state.notificationPermission === 'granted') {
        device.recordEvent({ type: 'notification', title, text, addressId });
      }
    },
    onPress: device.notificationPressed.subscribe,
  };
}

function createSpeechSynthesizer(device: Device): SpeechSynthesizer {
  return {
    speak: (text, language) =>
      new Promise(resolve => {
        device.recordEvent({ type: 'speech', text });
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = language;
        // A browser without voices fails here, and the panel still shows the text.
        utterance.onend = utterance.onerror = () => resolve();
        speechSynthesis.speak(utterance);
      }),
    stop: async () => speechSynthesis.cancel(),
    isSilenced: async () => device.state.isSilenced,
  };
}

export function createStandInServices(device: Device): Services {
  return {
    storage,
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async token => localStorage.setItem(TOKEN_KEY, token),
      clearToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    network: {
      onChange(listener) {
        const reportState = (): void => listener(device.state.isOnline);
        queueMicrotask(reportState);
        return device.onUpdate(['isOnline'], reportState);
      },
    },
    lifecycle: {
      isForeground: () => device.state.isForeground,
      onChange: listener =>
        device.onUpdate(['isForeground'], () =>
          listener(device.state.isForeground),
        ),
    },
    locale: {
      getLanguageCodes: () => navigator.languages.map(tag => tag.slice(0, 2)),
    },
    location: createLocationProvider(device),
    notifier: createNotifier(device),
    speech: createSpeechSynthesizer(device),
    clipboard: {
      copyText: text => device.recordEvent({ type: 'clipboard', text }),
    },
    wakeLock: { acquire() {}, release() {} },
    links: {
      onOpen: device.linkOpened.subscribe,
      openDirections: async ({ lat, lng }) =>
        device.recordEvent({ type: 'link', text: `geo:${lat},${lng}` }),
      openSystemSettings: async () =>
        device.recordEvent({ type: 'link', text: 'System settings' }),
    },
    files: fileService,
    MapView: device.state.hasMapKey ? TownMap : null,
  };
}
