/** The part of `WebSocket` that the /events client uses. */
export interface EventSocket {
  send(data: string): void;
  close(): void;
}

export interface EventSocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number | undefined): void;
}

export type OpenEventSocket = (
  url: string,
  listeners: EventSocketListeners,
) => EventSocket;

export function openWebSocket(
  url: string,
  listeners: EventSocketListeners,
): EventSocket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(event.data);
  socket.onclose = event => listeners.onClose(event.code);
  return socket;
}
