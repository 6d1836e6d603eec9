import { v4 as createUuid } from 'uuid';
import type {
  AuthResponse,
  LinkAuthResponse,
  User,
} from '../../src/core/api/api.types';
import { ApiFailure, type ApiState, type Routes } from './api-state';

interface NewUser {
  email: string;
  password?: string;
  displayName?: string;
  language?: User['settings']['language'];
}

export function findUser(state: ApiState, email: string) {
  return [...state.users.values()].find(user => user.email === email);
}

export function createUser(state: ApiState, input: NewUser): User {
  const user: User = {
    id: createUuid(),
    email: input.email,
    displayName: input.displayName ?? 'Driver 4821',
    createdAt: new Date(state.getTimeMs()).toISOString(),
    hasPassword: input.password !== undefined,
    settings: {
      language: input.language ?? 'en',
      appearance: 'system',
      voiceEnabled: true,
      speakWhenSilenced: false,
      defaultAlertFt: 528,
      units: 'imperial',
    },
  };
  state.users.set(user.id, user);
  if (input.password) {
    state.passwordsByUserId.set(user.id, input.password);
  }
  return user;
}

export function createSession(state: ApiState, user: User): AuthResponse {
  const token = createUuid();
  state.userIdsByToken.set(token, user.id);
  return { token, user };
}

export function revokeSessions(
  state: ApiState,
  userId: string,
  keptToken?: string,
) {
  for (const [token, ownerId] of state.userIdsByToken) {
    if (ownerId === userId && token !== keptToken) {
      state.userIdsByToken.delete(token);
    }
  }
}

export const accountRoutes: Routes = {
  'POST /auth/signup': ({ state, body }) => {
    if (findUser(state, body.email)) {
      throw new ApiFailure(409, 'email_taken');
    }
    return { status: 201, data: createSession(state, createUser(state, body)) };
  },

  'POST /auth/signin': ({ state, body }) => {
    const user = findUser(state, body.email);
    if (!user || state.passwordsByUserId.get(user.id) !== body.password) {
      throw new ApiFailure(401, 'invalid_credentials');
    }
    return { status: 200, data: createSession(state, user) };
  },

  'POST /auth/magic': ({ state, body }) => {
    state.emailsByLinkToken.set(createUuid(), body.email);
    return { status: 202 };
  },

  'POST /auth/verify': ({ state, body }) => {
    const email = state.emailsByLinkToken.get(body.token);
    if (!email) {
      throw new ApiFailure(401, 'link_invalid');
    }
    state.emailsByLinkToken.delete(body.token);
    const user = findUser(state, email) ?? createUser(state, { email });
    let passwordRemoved = false;
    if (!state.verifiedUserIds.has(user.id)) {
      state.verifiedUserIds.add(user.id);
      revokeSessions(state, user.id);
      passwordRemoved = state.passwordsByUserId.delete(user.id);
      user.hasPassword = false;
    }
    const data: LinkAuthResponse = {
      ...createSession(state, user),
      passwordRemoved,
    };
    state.passwordResetTokens.add(data.token);
    return { status: 200, data };
  },

  'POST /auth/signout': ({ state, token = '', getUser }) => {
    getUser();
    state.userIdsByToken.delete(token);
    return { status: 204 };
  },

  'GET /account': ({ getUser }) => ({ status: 200, data: getUser() }),

  'PATCH /account': ({ body, getUser }) => {
    const user = getUser();
    user.displayName = body.displayName ?? user.displayName;
    Object.assign(user.settings, body.settings);
    return { status: 200, data: user };
  },

  'PUT /account/password': ({ state, body, token = '', getUser }) => {
    const user = getUser();
    const needsCurrentPassword =
      user.hasPassword && !state.passwordResetTokens.has(token);
    if (
      needsCurrentPassword &&
      state.passwordsByUserId.get(user.id) !== body.currentPassword
    ) {
      throw new ApiFailure(403, 'wrong_password');
    }
    revokeSessions(state, user.id, token);
    state.passwordsByUserId.set(user.id, body.password);
    user.hasPassword = true;
    return { status: 204 };
  },

  'DELETE /account': ({ state, getUser }) => {
    const { id: userId } = getUser();
    state.users.delete(userId);
    for (const [id, row] of state.addressRows) {
      if (row.ownerId === userId) {
        state.entryRows.delete(row.address?.sharedEntryId ?? '');
        state.addressRows.delete(id);
      }
    }
    return { status: 204 };
  },
};
