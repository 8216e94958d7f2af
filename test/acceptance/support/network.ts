/** The real network between the test phone and the server, with a request log and faults. */
import NodeWebSocket from 'ws';

/** Bypasses the phone's network. */
export const fetchDirectly = globalThis.fetch;

class PhoneNetwork {
  /** The routes that the phone requested while connected, such as `GET /matches`. */
  requestedRoutes: string[] = [];
  areWebSocketsBlocked = false;
  private isConnected = true;
  private pendingRequestCount = 0;
  private readonly sockets = new Set<NodeWebSocket>();
  private readonly connectingSockets = new Set<NodeWebSocket>();
  private readonly responseDelays = new Map<string, Promise<void>>();

  get isIdle() {
    return this.pendingRequestCount === 0 && this.connectingSockets.size === 0;
  }

  resetState() {
    this.requestedRoutes = [];
    this.areWebSocketsBlocked = false;
    this.isConnected = true;
    this.responseDelays.clear();
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    if (!isConnected) this.terminateSockets();
  }

  terminateSockets() {
    this.sockets.forEach((socket) => socket.terminate());
  }

  /** The server handles the next request to `route`. The returned function delivers its response. */
  delayNextResponse(route: string) {
    let deliverResponse = () => {};
    this.responseDelays.set(route, new Promise((resolve) => (deliverResponse = resolve)));
    return deliverResponse;
  }

  async sendRequest(request: Request) {
    if (!this.isConnected) throw new TypeError('Network request failed');
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const responseDelay = this.responseDelays.get(route);
    this.responseDelays.delete(route);
    this.requestedRoutes.push(route);
    const response = await this.downloadResponse(request);
    await responseDelay;
    return response;
  }

  openSocket(url: string) {
    const socket = new NodeWebSocket(url);
    this.sockets.add(socket);
    this.connectingSockets.add(socket);
    socket.once('message', () => this.connectingSockets.delete(socket));
    socket.once('close', () => {
      this.sockets.delete(socket);
      this.connectingSockets.delete(socket);
    });
    if (!this.isConnected || this.areWebSocketsBlocked) socket.terminate();
    return socket;
  }

  private async downloadResponse(request: Request) {
    this.pendingRequestCount += 1;
    try {
      const response = await fetchDirectly(request);
      return new Response((await response.text()) || null, response);
    } finally {
      this.pendingRequestCount -= 1;
    }
  }
}

export const network = new PhoneNetwork();

export function installPhoneNetwork() {
  Object.assign(globalThis, {
    fetch: (request: Request) => network.sendRequest(request),
    WebSocket: function PhoneWebSocket(url: string) {
      return network.openSocket(url);
    },
  });
}
