/** Importing this module gives each test a new `api` and `phone`, and a fake clock at `NOW`. */
import { act } from '@testing-library/react-native';

import { loadAuthenticationStore } from '../src/store/authentication';

import { buildGrant, NOW } from './factories';
import { API_URL, MemoryApi } from './MemoryApi';
import { TestPhone } from './TestPhone';

// Covers the chains of zero-delay timers through which queries notify their observers.
const SETTLE_DURATION_MS = 20;

export let api: MemoryApi;
export let phone: TestPhone;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  api = new MemoryApi();
  api.installGlobals();
  phone = new TestPhone(API_URL);
});

afterEach(async () => {
  await phone.closeApp();
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForRequests() {
  return advanceTime(SETTLE_DURATION_MS);
}

/** Starts the app with a stored session, and waits for its first requests. */
export async function launchSignedIn(options?: Parameters<TestPhone['launchApp']>[0]) {
  const { id, email } = api.account;
  const authentication = await loadAuthenticationStore(phone.tokenStorage, console.error);
  authentication.setState({ account: { id, email }, token: buildGrant().token });
  await phone.launchApp(options);
  await waitForRequests();
}

export async function setOnline(isOnline: boolean) {
  api.isReachable = isOnline;
  await phone.setConnectivity(isOnline);
  await waitForRequests();
}
