import type { EventAuthentication, EventType, LiveEvent } from '../../domain/api.generated';
import type { Unsubscribe } from '../deviceServices';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveEventOptions {
  apiUrl: string;
  token: string;
  onEvent(type: EventType): void;
  onTokenRefused(): void;
}

/** Keeps a WebSocket to `/events` open, reconnecting with exponential back-off and jitter. */
export function subscribeToLiveEvents({
  apiUrl,
  token,
  onEvent,
  onTokenRefused,
}: LiveEventOptions): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token } satisfies EventAuthentication));
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      onEvent((JSON.parse(data) as LiveEvent).type);
    };
    // A close event follows every error event.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      // The refusal is reported after the delay, because a password change closes the socket
      // before its reply delivers the new token.
      reconnectTimer = setTimeout(
        () => {
          if (code === UNAUTHENTICATED_CLOSE_CODE) onTokenRefused();
          openSocket();
        },
        reconnectDelayMs * (1 + Math.random() / 2),
      );
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
