import type { LiveEvent } from '../src/domain/api.generated';

const ABNORMAL_CLOSE_CODE = 1006;

/** A WebSocket whose server side the test controls. */
export class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;
  readonly sentMessages: unknown[] = [];

  constructor(readonly url: string) {}

  send(message: string) {
    this.sentMessages.push(JSON.parse(message));
  }

  close(code = ABNORMAL_CLOSE_CODE) {
    if (this.isClosed) return;
    this.isClosed = true;
    this.onclose?.({ code });
  }

  acceptConnection() {
    if (this.isClosed) return;
    this.onopen?.();
    this.deliverEvent({ type: 'ready' });
  }

  deliverEvent(event: LiveEvent) {
    if (!this.isClosed) this.onmessage?.({ data: JSON.stringify(event) });
  }
}

/** Replaces the global `WebSocket`. `onCreate` receives each new socket. */
export function installFakeWebSocket(onCreate: (socket: FakeWebSocket) => void) {
  function createSocket(url: string) {
    const socket = new FakeWebSocket(url);
    onCreate(socket);
    return socket;
  }
  Object.assign(globalThis, { WebSocket: createSocket });
}
