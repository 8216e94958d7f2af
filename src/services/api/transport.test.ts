import { API_URL, MemoryApi } from '../../../test/MemoryApi';

import { ApiClient } from './ApiClient';
import { ConnectionError } from './errors';

let api: MemoryApi;
const callbacks = {
  getToken: jest.fn(),
  onTokenRefused: jest.fn(),
  onReachabilityChange: jest.fn(),
};

function createClient() {
  return new ApiClient(API_URL, callbacks);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  callbacks.getToken.mockReturnValue('token-1');
  api = new MemoryApi();
  api.installGlobals();
});

test.each([
  ['token-1', 'Bearer token-1'],
  [undefined, null],
])('with the token %j, Authorization is %j', async (token, expected) => {
  callbacks.getToken.mockReturnValue(token);
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await createClient().getAccount();

  expect((fetchSpy.mock.lastCall?.[0] as Request).headers.get('Authorization')).toBe(expected);
});

test.each([
  ['get_account', 10_000, (client: ApiClient) => client.getAccount()],
  ['explain_tender', 25_000, (client: ApiClient) => client.explainTender('tender-1')],
  ['suggest_profile', 25_000, (client: ApiClient) => client.suggestProfile({ sentence: 'Roads' })],
] as const)('%s times out after %d ms', async (operationId, timeoutMs, sendRequest) => {
  api.suspendOperation(operationId);
  const onError = jest.fn();
  sendRequest(createClient()).catch(onError);

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.any(ConnectionError));
});

describe.each([
  ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ["a proxy's 502 page", async () => new Response('<h1>Bad Gateway</h1>', { status: 502 })],
  ["a proxy's empty 504", async () => new Response(null, { status: 504 })],
  ["a proxy's 401", async () => Response.json({ detail: 'Unauthorized' }, { status: 401 })],
  ["a captive portal's 200 page", async () => new Response('<h1>Hotel Wi-Fi</h1>')],
  [
    'an unavailable database',
    async () => Response.json({ code: 'database_unavailable' }, { status: 503 }),
  ],
])('%s', (_name, fetchReply) => {
  test('counts as offline and keeps the session', async () => {
    globalThis.fetch = fetchReply;

    await expect(createClient().getAccount()).rejects.toBeInstanceOf(ConnectionError);

    expect(callbacks.onReachabilityChange.mock.calls).toEqual([[false]]);
    expect(callbacks.onTokenRefused).not.toHaveBeenCalled();
  });
});

test("the server's error keeps its fields and counts as online", async () => {
  const fields = { code: 'rate_limited', retryAfterSeconds: 30 } as const;
  api.failOperation('get_account', { status: 429, ...fields });

  await expect(createClient().getAccount()).rejects.toMatchObject(fields);

  expect(callbacks.onReachabilityChange.mock.calls).toEqual([[true]]);
});

test('a refusal reports the token that the request carried', async () => {
  api.failOperation('get_account', { status: 401, code: 'unauthenticated' });

  const request = createClient().getAccount();
  callbacks.getToken.mockReturnValue('token-2');

  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(callbacks.onTokenRefused).toHaveBeenCalledWith('token-1');
});
