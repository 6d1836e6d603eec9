import { getErrorCode, getRetryAfterMs } from '../../../core/api/api-error';
import { createSerialQueue } from '../../../store/serial-queue';
import { syncStatusChanged } from '../store/sync-status.slice';
import { getBackoffDelayMs } from '../utils/backoff.util';
import {
  pullAddresses,
  pushAddresses,
  type SyncContext,
  synchronizeAccount,
} from './sync-steps.service';

export interface SyncEngine {
  /** Resolves after a run that began after this call. Never rejects. Does nothing while stopped. */
  synchronize(): Promise<void>;
  start(): void;
  /** Aborts the current run and cancels its retry. */
  stop(): void;
}

const SYNC_STEPS = [pushAddresses, pullAddresses, synchronizeAccount];

export function createSyncEngine(
  dependencies: Omit<SyncContext, 'signal'>,
): SyncEngine {
  const { store } = dependencies;
  const enqueueRun = createSerialQueue();
  let abortController: AbortController | null = null;
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function synchronize(): Promise<void> {
    queuedRun ??= enqueueRun(async () => {
      queuedRun = null;
      if (abortController) {
        await runSync(abortController.signal);
      }
    });
    return queuedRun;
  }

  async function runSync(signal: AbortSignal): Promise<void> {
    clearTimeout(retryTimer);
    store.dispatch(syncStatusChanged({ isSyncing: true }));
    const errors = await runSteps({ ...dependencies, signal });
    if (signal.aborted) {
      return;
    }
    const lastErrorCode = errors.length > 0 ? getErrorCode(errors[0]) : null;
    store.dispatch(syncStatusChanged({ isSyncing: false, lastErrorCode }));
    if (errors.length === 0) {
      failureCount = 0;
      return;
    }
    const delayMs = Math.max(
      getBackoffDelayMs(failureCount),
      ...errors.map(getRetryAfterMs),
    );
    failureCount += 1;
    retryTimer = setTimeout(synchronize, delayMs);
  }

  return {
    synchronize,
    start() {
      abortController = new AbortController();
      failureCount = 0;
      synchronize();
    },
    stop() {
      abortController?.abort();
      abortController = null;
      clearTimeout(retryTimer);
      store.dispatch(
        syncStatusChanged({
          isSyncing: false,
          hasMorePages: false,
          lastErrorCode: null,
        }),
      );
    },
  };
}

/** A failed step does not skip the later ones, unless the server is unreachable. */
async function runSteps(context: SyncContext): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const runStep of SYNC_STEPS) {
    try {
      await runStep(context);
    } catch (error) {
      errors.push(error);
      if (getErrorCode(error) === 'offline') {
        break;
      }
    }
  }
  return errors;
}
