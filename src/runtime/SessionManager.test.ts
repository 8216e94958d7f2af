import { buildAccount, buildGrant, buildProfile, NOW, TENDER_ID } from '../../test/factories';
import { API_URL, MemoryApi } from '../../test/MemoryApi';
import { MemoryDeviceServices } from '../../test/MemoryDeviceServices';
import type { SessionGrant } from '../domain/api.generated';

import type { AccountRuntime } from './accountRuntime';
import { loadAppRuntime, type AppRuntime } from './appRuntime';
import { queryKeys } from './queryKeys';

const OTHER_GRANT = buildGrant({
  token: 'other-token',
  account: buildAccount({ id: 'account-2' }),
});
const REFUSAL = { status: 401, code: 'unauthenticated' } as const;

let api: MemoryApi;
let fetchSpy: jest.SpyInstance;
let services: MemoryDeviceServices;
let app: AppRuntime;

function getActiveRuntime() {
  return app.sessionManager.activeAccount.getState().runtime as AccountRuntime;
}

async function startSession(grant: SessionGrant) {
  await app.sessionManager.startSession(async () => grant);
  await jest.runAllTimersAsync();
}

async function expireSession() {
  api.failOperation('get_account', REFUSAL);
  await expect(getActiveRuntime().api.getAccount()).rejects.toThrow();
  await jest.runAllTimersAsync();
}

function getAccountData() {
  const { queryClient, editQueue } = getActiveRuntime();
  return {
    profile: queryClient.getQueryData([queryKeys.profile]),
    editCount: editQueue.getState().pendingEdits.length,
    reminderCount: services.notificationScheduler.notifications.length,
  };
}

// Each test starts signed in, with a cached profile, a queued edit and a reminder.
beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  api = new MemoryApi();
  api.installGlobals();
  api.failOperation('apply_edits');
  fetchSpy = jest.spyOn(globalThis, 'fetch');
  services = new MemoryDeviceServices(API_URL);
  app = await loadAppRuntime(services);
  await startSession(buildGrant());
  getActiveRuntime().queryClient.setQueryData([queryKeys.profile], buildProfile());
  getActiveRuntime().editSender.enqueueEdit(TENDER_ID, { type: 'set_note', note: 'Call Anna' });
  await app.setNotifications([
    { id: 'reminder', tenderId: TENDER_ID, title: '', body: '', fireTime: NOW + 60_000 },
  ]);
  await jest.runAllTimersAsync();
});

test('a restart restores the session and its data without a request', async () => {
  fetchSpy.mockClear();

  app = await loadAppRuntime(services);

  expect(getAccountData()).toEqual({ profile: buildProfile(), editCount: 1, reminderCount: 1 });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a truncated cache is discarded without the session or the queue', async () => {
  const { values } = services.storage;
  values.forEach((value, key) => key.startsWith('cache/') && values.set(key, value.slice(0, 40)));

  app = await loadAppRuntime(services);

  expect(getAccountData()).toMatchObject({ profile: undefined, editCount: 1 });
});

describe('sign-out', () => {
  test('removes the cache, the queue and the reminders', async () => {
    await app.sessionManager.endSession();

    expect(await services.storage.getAllKeys()).toEqual([]);
    expect(services.notificationScheduler.notifications).toEqual([]);
  });

  test('stores no reply that arrives afterwards', async () => {
    const { queryClient } = getActiveRuntime();
    await app.sessionManager.endSession();

    queryClient.setQueryData([queryKeys.profile], buildProfile());
    await jest.runAllTimersAsync();

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('offline is finished on the server after a restart', async () => {
    api.isReachable = false;
    await app.sessionManager.endSession();
    api.isReachable = true;

    app = await loadAppRuntime(services);
    await app.sessionManager.revokePendingTokens();

    expect(api.listRequestBodies('sign_out')).toHaveLength(1);
    expect(services.tokenStorage.value).not.toContain('token-1');
  });

  test('discards a token that the server has already revoked', async () => {
    api.failOperation('sign_out', REFUSAL);

    await app.sessionManager.endSession();
    await jest.runAllTimersAsync();

    expect(services.tokenStorage.value).not.toContain('token-1');
  });
});

describe('after the token expires', () => {
  beforeEach(expireSession);

  test('no account is active', () => {
    expect(getActiveRuntime()).toBeNull();
  });

  test('the same account keeps its data', async () => {
    await startSession(buildGrant({ token: 'token-2' }));

    expect(getAccountData()).toEqual({ profile: buildProfile(), editCount: 1, reminderCount: 1 });
  });

  test('another account has none of the data', async () => {
    await startSession(OTHER_GRANT);

    expect(getAccountData()).toEqual({ profile: undefined, editCount: 0, reminderCount: 0 });
  });

  test("the queued edits outlast another account's session", async () => {
    await startSession(OTHER_GRANT);
    await app.sessionManager.endSession();

    await startSession(buildGrant({ token: 'token-2' }));

    expect(getAccountData().editCount).toBe(1);
  });
});

test('a refusal of the old token during a password change keeps the session', async () => {
  const runtime = getActiveRuntime();

  await app.sessionManager.startSession(async () => {
    await expireSession();
    return buildGrant({ token: 'token-2' });
  });
  await jest.runAllTimersAsync();

  expect(getActiveRuntime()).toBe(runtime);
});

test("the previous account's client never sends the next account's token", async () => {
  const previousApi = getActiveRuntime().api;
  await startSession(OTHER_GRANT);

  await previousApi.getAccount();

  expect(fetchSpy.mock.lastCall[0].headers.get('Authorization')).toBeNull();
});
