export type AlertPhase = 'outside' | 'approaching' | 'arrived';

export type AlertType = 'approach' | 'arrival';

export interface AlertState {
  phase: AlertPhase;
  /** Start of each alert type's cooldown, in epoch milliseconds. */
  firedAt: Partial<Record<AlertType, number>>;
}

/** Keyed by address id. An address without an entry is outside and has no cooldown. */
export type AlertStates = Record<string, AlertState>;

export interface Alert {
  type: AlertType;
  /** Null for the test alert. */
  addressId: string | null;
  label: string;
  gateCode: string;
  distanceFt: number;
}

/** Why monitoring stopped without a request from the user. */
export type StopReason = 'timeout' | 'interrupted' | 'sessionExpired';
