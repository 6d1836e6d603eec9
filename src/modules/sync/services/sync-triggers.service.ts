import type { CoreServices, Unsubscribe } from '../../../core/services';
import { observeStore } from '../../../store/observe-store';
import type { AppStore } from '../../../store/store';
import { selectSessionStatus } from '../../auth/store/session.selector';
import { syncStatusChanged } from '../store/sync-status.slice';
import type { EventStream } from './event-stream.service';
import type { SyncEngine } from './sync-engine.service';

interface SyncTriggerDependencies {
  store: AppStore;
  services: CoreServices;
  syncEngine: SyncEngine;
  eventStream: EventStream;
}

/** Syncs at the start of a session, on reconnect and on foreground. The socket is open only in the foreground. */
export function startSyncTriggers({
  store,
  services: { network, lifecycle },
  syncEngine,
  eventStream,
}: SyncTriggerDependencies): Unsubscribe {
  function resumeSync(): void {
    syncEngine.synchronize();
    const isSignedIn = selectSessionStatus(store.getState()) === 'signedIn';
    if (isSignedIn && lifecycle.isForeground()) {
      eventStream.connect();
    }
  }

  function stopSync(): void {
    syncEngine.stop();
    eventStream.disconnect();
  }

  const unsubscribers = [
    observeStore(store, selectSessionStatus, status => {
      if (status === 'signedIn') {
        syncEngine.start();
        resumeSync();
      } else {
        stopSync();
      }
    }),
    network.onChange(isOnline => {
      store.dispatch(syncStatusChanged({ isOnline }));
      if (isOnline) {
        resumeSync();
      } else {
        // A socket emits no close event when its network is lost.
        eventStream.disconnect();
      }
    }),
    lifecycle.onChange(isForeground =>
      isForeground ? resumeSync() : eventStream.disconnect(),
    ),
  ];

  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    stopSync();
  };
}
