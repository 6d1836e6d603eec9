import type { Coordinates } from '../../shared/geo';
import type { Unsubscribe } from './subscription.interface';

export interface NetworkMonitor {
  /** Also reports the current state after subscription. A hint for retries, never a gate for requests. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** False in the background and in a headless task. */
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** ISO 639-1 codes, in the user's order of preference. */
  getLanguageCodes(): string[];
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}

export interface Links {
  /** The URL that launched the app is delivered once, to the first listener. */
  onOpen(listener: (url: string) => void): Unsubscribe;
  /** Rejects when no map app can open the destination. */
  openDirections(destination: Coordinates): Promise<void>;
  openSystemSettings(): Promise<void>;
}
