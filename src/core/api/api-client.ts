import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { type AppErrorCode, getErrorCode } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;
const BEARER_PREFIX = 'Bearer ';
const PUBLIC_PATHS = [
  '/auth/signup',
  '/auth/signin',
  '/auth/magic',
  '/auth/verify',
];

export interface ApiClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  /** A rejection fails the request before it is sent. */
  getToken(): Promise<string>;
  onUnauthorized(token: string, code: AppErrorCode): void;
  onServerTime(serverTimeMs: number): void;
}

export function getAuthorizationHeader(token: string): {
  Authorization: string;
} {
  return { Authorization: BEARER_PREFIX + token };
}

export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const apiClient = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: options.adapter,
  });

  apiClient.interceptors.request.use(async request => {
    const isPublic = PUBLIC_PATHS.includes(request.url ?? '');
    if (!isPublic && !request.headers.has('Authorization')) {
      request.headers.set(getAuthorizationHeader(await options.getToken()));
    }
    return request;
  });

  function reportServerTime(response: AxiosResponse): AxiosResponse {
    const serverTimeMs = Date.parse(response.headers.date);
    if (!Number.isNaN(serverTimeMs)) {
      options.onServerTime(serverTimeMs);
    }
    return response;
  }

  function reportUnauthorized(error: unknown): never {
    if (isAxiosError(error) && error.response?.status === 401) {
      const authorization = error.config?.headers.get('Authorization');
      if (typeof authorization === 'string') {
        const token = authorization.slice(BEARER_PREFIX.length);
        options.onUnauthorized(token, getErrorCode(error));
      }
    }
    throw error;
  }

  apiClient.interceptors.response.use(reportServerTime, reportUnauthorized);
  return apiClient;
}
