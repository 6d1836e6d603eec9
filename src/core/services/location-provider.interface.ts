import type { Coordinates } from '../../shared/geo';
import type { Unsubscribe } from './subscription.interface';

export interface LocationFix extends Coordinates {
  accuracyFt: number;
  /** Age of the fix at delivery, as the location library reports it. */
  ageMs: number;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type LocationPermission =
  'notAsked' | 'denied' | 'blocked' | 'foreground' | 'background';

export interface LocationStatus {
  permission: LocationPermission;
  isPrecise: boolean;
  /** The device-wide location switch. */
  isEnabled: boolean;
}

/** Translated text that the operating system displays. */
export interface SystemPromptText {
  title: string;
  message: string;
}

export interface PermissionRationale extends SystemPromptText {
  confirmLabel: string;
  cancelLabel: string;
}

export interface TrackingOptions {
  /** Android's foreground-service notification, which both modes display. */
  serviceNotification: SystemPromptText;
}

export interface BackgroundTrackingOptions extends TrackingOptions {
  /** A positive integer. */
  timeoutMinutes: number;
}

export interface LocationProvider {
  getStatus(): Promise<LocationStatus>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(rationale: PermissionRationale): Promise<void>;
  /** Rejects when no recent fix arrives before the provider's timeout. */
  getCurrentFix(): Promise<LocationFix>;

  // The three tracking modes are exclusive, and each call is idempotent.
  /** The caller stops this mode when the app leaves the foreground. */
  startForegroundTracking(options: TrackingOptions): Promise<void>;
  /** Continues in the background and after Android terminates the app. */
  startBackgroundTracking(options: BackgroundTrackingOptions): Promise<void>;
  stopTracking(): Promise<void>;

  /** A headless task stays alive until the listener's promise settles. */
  onFix(listener: (fix: LocationFix) => Promise<void>): Unsubscribe;
  /** Background tracking ended without a call to this interface, as at `timeoutMinutes`. */
  onBackgroundTrackingEnd(listener: () => Promise<void>): Unsubscribe;
  onStatusChange(listener: () => void): Unsubscribe;
}
