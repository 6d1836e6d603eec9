import type { AxiosInstance } from 'axios';
import type { AppErrorCode } from '../../../core/api/api-error';
import type {
  AuthResponse,
  LinkAuthResponse,
  User,
} from '../../../core/api/api.types';
import type { Persistence } from '../../../store/persistence';
import { createSerialQueue } from '../../../store/serial-queue';
import type { AppStore } from '../../../store/store';
import { selectHasLocalOnlyData } from '../../sync/store/sync.selector';
import { deleteAccount } from '../repositories/account.repository';
import {
  revokeSession,
  verifyMagicLink,
} from '../repositories/auth.repository';
import { accountReceived } from '../store/account.slice';
import { selectSessionStatus, selectUser } from '../store/session.selector';
import {
  linkAccepted,
  type SessionEndReason,
  sessionEnded,
  sessionStarted,
  storageReadFailed,
} from '../store/session.slice';
import type { SessionStorage } from './session-storage.service';

export interface SessionManager {
  /** Loads the stored session, unless one is active. Never rejects: a failed read sets `storageFailed`. */
  restore(): Promise<void>;
  /** Discards unreadable stored data, so that sync downloads it again. */
  resetStoredData(): Promise<void>;
  /** Signs another user out first, and keeps that user's data if part of it exists only on this phone. */
  start(session: AuthResponse): Promise<void>;
  /** Resolves to null when the link is for another account and `confirmSwitch` resolves to false. */
  signInWithLink(
    linkToken: string,
    confirmSwitch: (session: LinkAuthResponse) => Promise<boolean>,
  ): Promise<LinkAuthResponse | null>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  handleUnauthorized(token: string, code: AppErrorCode): Promise<void>;
}

interface SessionManagerDependencies {
  store: AppStore;
  apiClient: AxiosInstance;
  persistence: Persistence;
  sessionStorage: SessionStorage;
  /** Runs while the user's data is still loaded. Must not reject. */
  onSessionEnding(isInvoluntary: boolean): Promise<void>;
}

interface SessionEndOptions {
  reason: SessionEndReason | null;
  keepsData: boolean;
  isInvoluntary: boolean;
}

export function createSessionManager({
  store,
  apiClient,
  persistence,
  sessionStorage,
  onSessionEnding,
}: SessionManagerDependencies): SessionManager {
  // Transitions never interleave, so a 401 cannot end a session that is starting.
  const enqueueTransition = createSerialQueue();

  async function restoreSession(): Promise<void> {
    if (isSignedIn()) {
      return;
    }
    try {
      const user = await sessionStorage.readUser();
      // A keychain error is not a sign-out: each request reads the token again.
      const token = await sessionStorage.readToken().catch(() => undefined);
      if (user && token !== null) {
        await loadUserData(user);
      } else {
        // A keychain item survives an iOS reinstall, and the stored user does not.
        await sessionStorage.clear();
        store.dispatch(sessionEnded(user ? 'expired' : null));
      }
    } catch {
      store.dispatch(storageReadFailed());
    }
  }

  async function loadUserData(user: User): Promise<void> {
    await persistence.open(user.id);
    if (!selectUser(store.getState())) {
      store.dispatch(accountReceived(user));
    }
    store.dispatch(sessionStarted());
  }

  async function startSession(session: AuthResponse): Promise<void> {
    if (isAnotherUserSignedIn(session.user)) {
      await signOut({ keepsData: selectHasLocalOnlyData(store.getState()) });
    }
    await sessionStorage.save(session);
    await restoreSession();
    if (isSignedIn()) {
      store.dispatch(accountReceived(session.user));
    }
  }

  async function endSession(options: SessionEndOptions): Promise<void> {
    const user = selectUser(store.getState());
    await onSessionEnding(options.isInvoluntary);
    store.dispatch(sessionEnded(options.reason));
    await Promise.all([persistence.close(), sessionStorage.clear()]);
    if (user && !options.keepsData) {
      // Data that cannot be removed stays under the user's id, where no other user reads it.
      await persistence.remove(user.id).catch(() => undefined);
    }
  }

  async function signOut({ keepsData }: { keepsData: boolean }): Promise<void> {
    const token = await sessionStorage.readToken().catch(() => null);
    if (token) {
      revokeSessionInBackground(token);
    }
    await endSession({ reason: null, keepsData, isInvoluntary: false });
  }

  /** Sign-out works offline: a session that is not revoked expires on the server. */
  function revokeSessionInBackground(token: string): void {
    revokeSession(apiClient, token).catch(() => undefined);
  }

  async function startLinkSession(session: AuthResponse): Promise<void> {
    await startSession(session);
    store.dispatch(linkAccepted());
  }

  function isSignedIn(): boolean {
    return selectSessionStatus(store.getState()) === 'signedIn';
  }

  function isAnotherUserSignedIn(user: User): boolean {
    return isSignedIn() && selectUser(store.getState())?.id !== user.id;
  }

  return {
    restore: () => enqueueTransition(restoreSession),

    resetStoredData: () =>
      enqueueTransition(async () => {
        const user = await sessionStorage.readUser().catch(() => null);
        await (user ? persistence.remove(user.id) : sessionStorage.clear());
        await restoreSession();
      }),

    start: session => enqueueTransition(() => startSession(session)),

    async signInWithLink(linkToken, confirmSwitch) {
      // Verification can revoke this phone's token. The resulting 401 waits in
      // the queue until the new token has replaced it.
      const { session, needsSwitch } = await enqueueTransition(async () => {
        const response = await verifyMagicLink(apiClient, linkToken);
        const isAnotherUser = isAnotherUserSignedIn(response.user);
        if (!isAnotherUser) {
          await startLinkSession(response);
        }
        return { session: response, needsSwitch: isAnotherUser };
      });
      if (!needsSwitch) {
        return session;
      }
      if (!(await confirmSwitch(session))) {
        revokeSessionInBackground(session.token);
        return null;
      }
      await enqueueTransition(() => startLinkSession(session));
      return session;
    },

    signOut: () => enqueueTransition(() => signOut({ keepsData: false })),

    deleteAccount: () =>
      enqueueTransition(async () => {
        await deleteAccount(apiClient);
        await endSession({
          reason: 'accountDeleted',
          keepsData: false,
          isInvoluntary: false,
        });
      }),

    handleUnauthorized: (token, code) =>
      enqueueTransition(async () => {
        if (token === (await sessionStorage.readToken())) {
          const isDeleted = code === 'account_deleted';
          await endSession({
            reason: isDeleted ? 'accountDeleted' : 'expired',
            keepsData: !isDeleted,
            isInvoluntary: true,
          });
        }
      }),
  };
}
