import type { Alert } from '../alert.types';

const MAX_WAIT_MS = 20_000;
const REPEATED_CODE_WINDOW_MS = 60_000;
const UTTERANCE_TIMEOUT_MS = 45_000;

export interface AlertSpeaker {
  /** Resolves when the utterance ends, to whether it was spoken. Never rejects. */
  speakAlert(alert: Alert): Promise<boolean>;
  /** Settles the pending `speakAlert`. Never rejects. */
  stopSpeaking(): Promise<void>;
}

export interface SpeechQueue {
  /** Resolves when the queue is empty. */
  enqueue(alerts: Alert[]): Promise<void>;
  /** Interrupts the queue to speak `alert`, even if its code was just spoken. */
  speakImmediately(alert: Alert): Promise<void>;
  clear(): Promise<void>;
}

interface QueueEntry {
  alert: Alert;
  enqueuedAt: number;
  isRequestedByUser: boolean;
}

/** Compares timestamps and sets no timer, because Android pauses timers in the background. */
export function createSpeechQueue(speaker: AlertSpeaker): SpeechQueue {
  let entries: QueueEntry[] = [];
  let isDraining = false;
  let drainCompletion = Promise.resolve();
  let utteranceStartedAt = 0;
  const spokenAtByCode = new Map<string, number>();

  function shouldSkip({
    alert,
    enqueuedAt,
    isRequestedByUser,
  }: QueueEntry): boolean {
    const now = Date.now();
    const codeSpokenAt = spokenAtByCode.get(alert.gateCode) ?? -Infinity;
    const isRepeatedApproach =
      alert.type === 'approach' && now - codeSpokenAt < REPEATED_CODE_WINDOW_MS;
    return (
      now - enqueuedAt >= MAX_WAIT_MS ||
      (isRepeatedApproach && !isRequestedByUser)
    );
  }

  async function drainEntries(): Promise<void> {
    isDraining = true;
    for (let entry = entries.shift(); entry; entry = entries.shift()) {
      if (shouldSkip(entry)) {
        continue;
      }
      utteranceStartedAt = Date.now();
      const wasSpoken = await speaker.speakAlert(entry.alert);
      if (wasSpoken && entry.alert.gateCode) {
        spokenAtByCode.set(entry.alert.gateCode, Date.now());
      }
    }
    isDraining = false;
  }

  function startDraining(): Promise<void> {
    if (!isDraining) {
      drainCompletion = drainEntries();
    }
    return drainCompletion;
  }

  async function enqueue(alerts: Alert[]): Promise<void> {
    const enqueuedAt = Date.now();
    const addressIds = new Set(alerts.map(alert => alert.addressId));
    entries = [
      // An arrival supersedes the approach to the same address.
      ...entries.filter(entry => !addressIds.has(entry.alert.addressId)),
      ...alerts.map(alert => ({ alert, enqueuedAt, isRequestedByUser: false })),
    ].sort((left, right) => left.alert.distanceFt - right.alert.distanceFt);
    // An utterance that a phone call interrupts may never report its end.
    if (isDraining && enqueuedAt - utteranceStartedAt > UTTERANCE_TIMEOUT_MS) {
      await speaker.stopSpeaking();
    }
    await startDraining();
  }

  async function stopCurrentUtterance(): Promise<void> {
    if (isDraining) {
      await speaker.stopSpeaking();
    }
  }

  async function speakImmediately(alert: Alert): Promise<void> {
    entries = [
      { alert, enqueuedAt: Date.now(), isRequestedByUser: true },
      ...entries.filter(entry => entry.alert.addressId !== alert.addressId),
    ];
    await stopCurrentUtterance();
    await startDraining();
  }

  async function clear(): Promise<void> {
    entries = [];
    await stopCurrentUtterance();
  }

  return { enqueue, speakImmediately, clear };
}
