import { type AxiosAdapter, AxiosError } from 'axios';
import type { ErrorCode } from '../../src/core/api/api.types';
import type {
  EventSocketListeners,
  OpenEventSocket,
} from '../../src/core/api/event-socket';
import { ApiFailure, type ApiRequest, type ApiResponse } from './api-state';
import type { InMemoryApi } from './in-memory-api';

/** `forward` applies the request to the API. A null result is a network error. */
type Interceptor = (
  request: ApiRequest,
  forward: () => ApiResponse,
) => ApiResponse | null | Promise<ApiResponse | null>;

/** A test plays the server by calling the listeners. */
interface FakeSocket extends EventSocketListeners {
  sentMessages: string[];
  isClosed: boolean;
}

export function buildErrorResponse(status: number, code: ErrorCode) {
  return new ApiFailure(status, code).response;
}

/** One phone's connection to the in-memory API. */
export class ApiConnection {
  requests: ApiRequest[] = [];
  sockets: FakeSocket[] = [];
  intercept: Interceptor = (_request, forward) => forward();

  constructor(
    private api: InMemoryApi,
    private network: { isOnline: boolean },
  ) {}

  httpAdapter: AxiosAdapter = async config => {
    const { data } = config;
    const request: ApiRequest = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      query: config.params ?? {},
      body: typeof data === 'string' ? JSON.parse(data) : data,
      token: config.headers.get('Authorization')?.toString().split(' ')[1],
    };
    this.requests.push(request);
    const result = this.network.isOnline
      ? await this.intercept(request, () =>
          structuredClone(this.api.handleRequest(request)),
        )
      : null;
    if (!result) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const date = new Date(this.api.state.getTimeMs()).toUTCString();
    const response = {
      status: result.status,
      statusText: '',
      data: result.data,
      headers: { date, ...result.headers },
      config,
    };
    if (result.status >= 400) {
      const message = `Request failed with status ${result.status}`;
      throw new AxiosError(message, undefined, config, undefined, response);
    }
    return response;
  };

  openSocket: OpenEventSocket = (_url, listeners) => {
    const socket: FakeSocket = {
      ...listeners,
      sentMessages: [],
      isClosed: false,
    };
    this.sockets.push(socket);
    return {
      send: message => socket.sentMessages.push(message),
      close() {
        socket.isClosed = true;
      },
    };
  };
}
