import type {
  EventSocket,
  OpenEventSocket,
} from '../../../core/api/event-socket';
import { getBackoffDelayMs } from '../utils/backoff.util';

const SESSION_REVOKED_CLOSE_CODE = 4401;

export interface EventStream {
  /** Does nothing while connected. Reconnects until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

interface EventStreamDependencies {
  apiUrl: string;
  openSocket: OpenEventSocket;
  getToken(): Promise<string>;
  /** The server has changes, or may have had some while the socket was closed. */
  onHint(): void;
}

export function createEventStream({
  apiUrl,
  openSocket,
  getToken,
  onHint,
}: EventStreamDependencies): EventStream {
  const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
  let activeSocket: EventSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    if (activeSocket) {
      return;
    }
    clearTimeout(reconnectTimer);
    const socket: EventSocket = openSocket(url, {
      onOpen() {
        getToken()
          .then(token => socket.send(JSON.stringify({ token })))
          .catch(() => socket.close());
      },
      onMessage() {
        failureCount = 0;
        onHint();
      },
      onClose(code) {
        if (socket !== activeSocket) {
          return;
        }
        activeSocket = null;
        reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
        failureCount += 1;
        // The 401 of the next request tells an expired session from a deleted account.
        if (code === SESSION_REVOKED_CLOSE_CODE) {
          onHint();
        }
      },
    });
    activeSocket = socket;
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    const socket = activeSocket;
    activeSocket = null;
    socket?.close();
  }

  return { connect, disconnect };
}
