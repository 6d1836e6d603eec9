import { MAX_PRECISE_ACCURACY_FT } from '../../location/utils/location.util';
import type { AlertPhase, AlertState, AlertType } from '../alert.types';

export const ARRIVAL_DISTANCE_FT = 100;
const HYSTERESIS_RATIO = 0.2;
const COOLDOWN_MS = 10 * 60_000;

export const INITIAL_ALERT_STATE: AlertState = {
  phase: 'outside',
  firedAt: {},
};

export interface Measurement {
  distanceFt: number;
  accuracyFt: number;
  alertDistanceFt: number;
}

export interface Transition {
  state: AlertState;
  /** Null for a reset and during the cooldown. */
  alertType: AlertType | null;
}

/** Returns null when the measurement leaves the phase unchanged. */
export function getTransition(
  state: AlertState,
  measurement: Measurement,
  now: number,
): Transition | null {
  const phase = getNextPhase(state.phase, measurement);
  if (phase === state.phase) {
    return null;
  }
  const alertType = phase === 'arrived' ? 'arrival' : 'approach';
  if (phase === 'outside' || isInCooldown(state, alertType, now)) {
    return { state: { ...state, phase }, alertType: null };
  }
  const firedAt = { ...state.firedAt, [alertType]: now };
  if (state.phase === 'outside') {
    // An arrival that skips the approach starts both cooldowns.
    firedAt.approach = now;
  }
  return { state: { phase, firedAt }, alertType };
}

export function isEquivalentToInitialState(
  state: AlertState,
  now: number,
): boolean {
  return (
    state.phase === 'outside' &&
    !isInCooldown(state, 'approach', now) &&
    !isInCooldown(state, 'arrival', now)
  );
}

function getNextPhase(phase: AlertPhase, measurement: Measurement): AlertPhase {
  const { distanceFt, accuracyFt, alertDistanceFt } = measurement;
  if (isBeyondResetDistance(measurement)) {
    return 'outside';
  }
  if (
    distanceFt <= ARRIVAL_DISTANCE_FT &&
    accuracyFt <= MAX_PRECISE_ACCURACY_FT
  ) {
    return 'arrived';
  }
  return phase === 'outside' && distanceFt <= alertDistanceFt
    ? 'approaching'
    : phase;
}

function isBeyondResetDistance({
  distanceFt,
  accuracyFt,
  alertDistanceFt,
}: Measurement): boolean {
  const hysteresisBandFt = alertDistanceFt * HYSTERESIS_RATIO;
  // Noise wider than the band would otherwise reset a parked driver.
  const noiseFt = accuracyFt > hysteresisBandFt ? accuracyFt : 0;
  return distanceFt - noiseFt > alertDistanceFt + hysteresisBandFt;
}

function isInCooldown(
  state: AlertState,
  alertType: AlertType,
  now: number,
): boolean {
  const firedAt = state.firedAt[alertType];
  // The absolute value bounds the cooldown after the device clock is set back.
  return firedAt !== undefined && Math.abs(now - firedAt) < COOLDOWN_MS;
}
