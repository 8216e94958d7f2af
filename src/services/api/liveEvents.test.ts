import { installFakeWebSocket, type FakeWebSocket } from '../../../test/FakeWebSocket';
import type { Unsubscribe } from '../deviceServices';

import { subscribeToLiveEvents } from './liveEvents';

const callbacks = { onEvent: jest.fn(), onTokenRefused: jest.fn(), onUnavailable: jest.fn() };
let socket: FakeWebSocket;
let unsubscribe: Unsubscribe;

function measureReconnectDelay() {
  const start = Date.now();
  socket.close();
  while (socket.isClosed && jest.getTimerCount() > 0) jest.advanceTimersToNextTimer();
  return Date.now() - start;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  installFakeWebSocket((newSocket) => (socket = newSocket));
  unsubscribe = subscribeToLiveEvents({
    apiUrl: 'https://api.namiar.test',
    token: 'token-1',
    ...callbacks,
  });
});

afterEach(() => unsubscribe());

test('sends the token in the first message and not in the URL', () => {
  socket.acceptConnection();

  expect(socket).toMatchObject({
    url: 'wss://api.namiar.test/events',
    sentMessages: [{ token: 'token-1' }],
  });
});

test('delivers events after a reconnection', () => {
  measureReconnectDelay();

  socket.acceptConnection();
  socket.deliverEvent({ type: 'plan_changed' });

  expect(callbacks.onEvent.mock.calls).toEqual([['ready'], ['plan_changed']]);
});

test('doubles the reconnection delay up to 30 s', () => {
  expect(Array.from({ length: 7 }, measureReconnectDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('resets the delay after a successful connection', () => {
  measureReconnectDelay();

  socket.acceptConnection();

  expect(measureReconnectDelay()).toBe(1000);
});

test('adds jitter to the delay', () => {
  jest.mocked(Math.random).mockReturnValue(0.5);

  expect(measureReconnectDelay()).toBe(1250);
});

test.each([
  [4401, 1],
  [1012, 0],
])('close code %d calls onTokenRefused %d times', (code, expected) => {
  socket.close(code);

  expect(callbacks.onTokenRefused).toHaveBeenCalledTimes(expected);
});

describe('onUnavailable', () => {
  test('is called once when connections keep failing', () => {
    Array.from({ length: 4 }, measureReconnectDelay);

    expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is called when the first connection is not ready in 5 s', () => {
    jest.advanceTimersByTime(5000);

    expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is not called after a successful connection', () => {
    socket.acceptConnection();

    Array.from({ length: 4 }, measureReconnectDelay);

    expect(callbacks.onUnavailable).not.toHaveBeenCalled();
  });
});

test.each([
  ['connected', () => socket.acceptConnection()],
  ['waiting to reconnect', () => socket.close()],
])('unsubscribing while %s leaves no socket or timer', (_name, prepareSocket) => {
  prepareSocket();

  unsubscribe();

  expect(socket.isClosed).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
