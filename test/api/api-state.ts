import type {
  Address,
  ErrorCode,
  GeocodeCandidate,
  SharedEntry,
  User,
} from '../../src/core/api/api.types';
import type { components } from '../../src/core/api/schema.generated';
import type { AddressFields } from '../../src/modules/address/store/address.types';

type Schemas = components['schemas'];

/** The fields of every request schema. Each route reads those of its own. */
type RequestBody = Schemas['SignUpRequest'] &
  Schemas['VerifyLinkRequest'] &
  Schemas['AccountUpdate'] &
  Schemas['PasswordUpdate'] &
  Schemas['AddressWrite'] &
  AddressFields &
  Schemas['EntryCreate'];

export interface ApiRequest {
  method: string;
  path: string;
  query: Record<string, string | number | undefined>;
  body: RequestBody;
  token: string | undefined;
}

export interface ApiResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export interface RouteContext extends ApiRequest {
  state: ApiState;
  /** The `:id` segment of the path. */
  id: string;
  /** Throws a 401 when the request has no valid token. */
  getUser(): User;
}

/** Keyed by `METHOD /path`. */
export type Routes = Record<string, (context: RouteContext) => ApiResponse>;

export interface AddressRow {
  ownerId: string;
  revision: number;
  updatedAt: string;
  /** Null for a tombstone. */
  address: Address | null;
}

export interface EntryRow {
  id: string;
  addressId: string;
  confirmerIds: Set<string>;
  reporterIds: Set<string>;
  lastConfirmedAt: SharedEntry['lastConfirmedAt'];
}

export class ApiState {
  users = new Map<string, User>();
  passwordsByUserId = new Map<string, string>();
  userIdsByToken = new Map<string, string>();
  /** Bearer tokens that may set a password without the current one. */
  passwordResetTokens = new Set<string>();
  emailsByLinkToken = new Map<string, string>();
  verifiedUserIds = new Set<string>();
  addressRows = new Map<string, AddressRow>();
  entryRows = new Map<string, EntryRow>();
  geocodeCandidates: GeocodeCandidate[] = [];
  revision = 0;
  pageSize = 200;
  getTimeMs = () => Date.now();
}

export class ApiFailure extends Error {
  response: ApiResponse;

  constructor(status: number, code: ErrorCode) {
    super(code);
    this.response = { status, data: { code, message: code } };
  }
}
