import type { EventAuthentication, EventType, LiveEvent } from '../../domain/api.generated';
import type { Unsubscribe } from '../deviceServices';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 5000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveEventOptions {
  apiUrl: string;
  token: string;
  onEvent(type: EventType): void;
  onTokenRefused(): void;
  /** Called once if the first connection closes, or exceeds its timeout, before `ready`. */
  onUnavailable(): void;
}

/** Keeps a WebSocket to `/events` open, reconnecting with exponential back-off and jitter. */
export function subscribeToLiveEvents({
  apiUrl,
  token,
  onEvent,
  onTokenRefused,
  onUnavailable,
}: LiveEventOptions): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let isAwaitingFirstEvent = true;
  const readyTimer = setTimeout(reportUnavailability, READY_TIMEOUT_MS);

  function reportUnavailability(): void {
    if (isAwaitingFirstEvent) onUnavailable();
    isAwaitingFirstEvent = false;
  }

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token } satisfies EventAuthentication));
    socket.onmessage = ({ data }) => {
      isAwaitingFirstEvent = false;
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      onEvent((JSON.parse(data) as LiveEvent).type);
    };
    // A close event follows every error event.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      reportUnavailability();
      if (code === UNAUTHENTICATED_CLOSE_CODE) onTokenRefused();
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (1 + Math.random() / 2));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(readyTimer);
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
