import type { LocationFix, LocationStatus } from '../../../core/services';
import { FEET_PER_MILE } from '../../../shared/geo';

export const MAX_FIX_AGE_MS = 30_000;
export const MAX_PRECISE_ACCURACY_FT = 150;
const MAX_USABLE_ACCURACY_FT = FEET_PER_MILE / 2;

export type LocationIssue =
  'notAsked' | 'denied' | 'blocked' | 'switchedOff' | 'approximate';

export function isUsableFix({ accuracyFt, ageMs }: LocationFix): boolean {
  // iOS reports a negative accuracy for invalid coordinates.
  return (
    accuracyFt >= 0 &&
    accuracyFt <= MAX_USABLE_ACCURACY_FT &&
    ageMs <= MAX_FIX_AGE_MS
  );
}

export function hasLocationPermission({ permission }: LocationStatus): boolean {
  return permission === 'foreground' || permission === 'background';
}

export function getLocationIssue({
  permission,
  isEnabled,
  isPrecise,
}: LocationStatus): LocationIssue | null {
  // iOS reports every app as blocked while the device-wide switch is off.
  if (!isEnabled) {
    return 'switchedOff';
  }
  if (permission !== 'foreground' && permission !== 'background') {
    return permission;
  }
  return isPrecise ? null : 'approximate';
}
