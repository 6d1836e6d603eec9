import { v4 as createUuid } from 'uuid';
import type { AddressWrite } from '../../src/core/api/api.types';
import { buildAddressFields } from '../builders';
import {
  accountRoutes,
  createSession,
  createUser,
  findUser,
  revokeSessions,
} from './account.routes';
import { addressRoutes, storeAddress } from './address.routes';
import {
  ApiFailure,
  type ApiRequest,
  type ApiResponse,
  ApiState,
  type Routes,
} from './api-state';
import { entryRoutes } from './entry.routes';

export const TEST_PASSWORD = 'correct horse';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** A stand-in for the server in the app's tests. The server's own tests and e2e/ cover the real one. */
export class InMemoryApi {
  state = new ApiState();
  /** A test may add or replace a route. */
  routes: Routes = { ...accountRoutes, ...addressRoutes, ...entryRoutes };

  handleRequest(request: ApiRequest): ApiResponse {
    const id = request.path.match(UUID_PATTERN)?.[0] ?? '';
    const routePath = request.path.replace(UUID_PATTERN, ':id');
    const handleRoute = this.routes[`${request.method} ${routePath}`];
    try {
      if (!handleRoute) {
        throw new ApiFailure(404, 'not_found');
      }
      const getUser = () => this.authenticateToken(request.token);
      return handleRoute({ ...request, state: this.state, id, getUser });
    } catch (error) {
      if (error instanceof ApiFailure) {
        return error.response;
      }
      throw error;
    }
  }

  /** Creates the account on first use, with `TEST_PASSWORD`. */
  createSession(email: string, displayName = 'Dana Reyes') {
    const user =
      findUser(this.state, email) ??
      createUser(this.state, { email, displayName, password: TEST_PASSWORD });
    return structuredClone(createSession(this.state, user));
  }

  createLinkToken(email: string) {
    const token = createUuid();
    this.state.emailsByLinkToken.set(token, email);
    return token;
  }

  revokeSessions(userId: string) {
    revokeSessions(this.state, userId);
  }

  /** Stores an address as if another phone had sent it. */
  putAddress(
    ownerId: string,
    { id = createUuid(), ...changes }: Partial<AddressWrite & { id: string }>,
  ) {
    const now = new Date(this.state.getTimeMs()).toISOString();
    const write = { ...buildAddressFields(), createdAt: now, updatedAt: now };
    return storeAddress(this.state, { id, ownerId }, { ...write, ...changes });
  }

  getAddresses(ownerId: string) {
    return [...this.state.addressRows.values()]
      .flatMap(row => row.address ?? [])
      .filter(address => address.ownerId === ownerId);
  }

  private authenticateToken(token = '') {
    const userId = this.state.userIdsByToken.get(token);
    const user = userId && this.state.users.get(userId);
    if (!user) {
      throw new ApiFailure(401, userId ? 'account_deleted' : 'unauthorized');
    }
    return user;
  }
}
