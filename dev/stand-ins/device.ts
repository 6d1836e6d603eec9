import type {
  LocationPermission,
  NotificationPermission,
  Unsubscribe,
} from '../../src/core/services';
import type { Coordinates } from '../../src/shared/geo';
import { START_POSITION } from '../demo/town';

export interface DeviceState {
  position: Coordinates;
  accuracyFt: number;
  hasGpsSignal: boolean;
  isLocationEnabled: boolean;
  isPrecise: boolean;
  locationPermission: LocationPermission;
  notificationPermission: NotificationPermission;
  /** How the user answers the system's permission prompts. */
  promptAnswer: 'allow' | 'denyBackground' | 'deny';
  isSilenced: boolean;
  isOnline: boolean;
  isForeground: boolean;
  /** False simulates a build without a map key. Read at launch. */
  hasMapKey: boolean;
}

/** Something that the phone showed, said or opened. */
export interface DeviceEvent {
  type: 'notification' | 'speech' | 'clipboard' | 'link';
  title?: string;
  text: string;
  addressId?: string;
}

const STORAGE_KEY = 'device';

const DEFAULT_STATE: DeviceState = {
  position: START_POSITION,
  accuracyFt: 30,
  hasGpsSignal: true,
  isLocationEnabled: true,
  isPrecise: true,
  locationPermission: 'foreground',
  notificationPermission: 'notAsked',
  promptAnswer: 'allow',
  isSilenced: false,
  isOnline: true,
  isForeground: true,
  hasMapKey: true,
};

class Signal<Value> {
  private readonly listeners = new Set<(value: Value) => unknown>();

  readonly subscribe = (listener: (value: Value) => unknown): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}

/** The simulated phone. The panel and the Playwright flows change it; the stand-ins read it. */
export class Device {
  state: DeviceState = {
    ...DEFAULT_STATE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
    isForeground: true,
  };
  events: DeviceEvent[] = [];

  readonly changed = new Signal<Partial<DeviceState>>();
  readonly linkOpened = new Signal<string>();
  readonly notificationPressed = new Signal<string>();

  update(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(this.state));
    this.changed.emit(changes);
  }

  recordEvent(event: DeviceEvent): void {
    this.events = [...this.events, event];
    this.changed.emit({});
  }

  onUpdate(keys: (keyof DeviceState)[], listener: () => void): Unsubscribe {
    return this.changed.subscribe(changes => {
      if (keys.some(key => key in changes)) {
        listener();
      }
    });
  }
}

declare global {
  interface Window {
    device: Device;
  }
}
