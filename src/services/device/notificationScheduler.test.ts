import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationScheduler } from '../deviceServices';

import { createNotificationScheduler } from './notificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const NOTIFICATION = {
  id: 'tender-1:3',
  tenderId: 'tender-1',
  title: 'Title',
  body: 'Body',
  fireTime: Date.parse('2027-01-19T08:00:00Z'),
};

let scheduler: NotificationScheduler;

function buildResponse(data: object | undefined) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduler = createNotificationScheduler();
});

test('shows notifications while the app is in the foreground', async () => {
  const [{ handleNotification }] = mocks.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  // Android 13 and later report this before the first prompt.
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expected) => {
  mocks.getPermissionsAsync.mockResolvedValue(permission);

  expect(await scheduler.getPermission()).toBe(expected);
});

test('creates channels only on Android', async () => {
  await scheduler.configureChannels({ reminders: 'Terminy', matches: 'Przetargi' });

  const channels = mocks.setNotificationChannelAsync.mock.calls.map(
    ([id, { name }]) => `${id}=${name}`,
  );
  expect(channels).toEqual(
    Platform.OS === 'android' ? ['reminders=Terminy', 'matches=Przetargi'] : [],
  );
});

test('schedules a date trigger on the reminder channel', async () => {
  await scheduler.scheduleNotification(NOTIFICATION);

  expect(mocks.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      identifier: NOTIFICATION.id,
      trigger: { type: 'date', date: NOTIFICATION.fireTime, channelId: 'reminders' },
    },
  ]);
});

test('lists a scheduled notification unchanged, although iOS reports another trigger', async () => {
  await scheduler.scheduleNotification(NOTIFICATION);
  const [request] = mocks.scheduleNotificationAsync.mock.lastCall;
  mocks.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval', seconds: 600 } },
  ]);

  expect(await scheduler.listNotifications()).toEqual([NOTIFICATION]);
});

test('returns the native push token with its platform', async () => {
  mocks.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-1' });

  expect(await scheduler.getPushRegistration()).toEqual({
    token: 'device-1',
    platform: Platform.OS,
  });
});

test.each([
  ['a reminder', buildResponse({ tenderId: 'tender-1' }), { tenderId: 'tender-1' }],
  ['a push', buildResponse(undefined), { tenderId: null }],
  ['the launcher', null, null],
])('takes the launch tap of a start from %s', (_name, response, expected) => {
  mocks.getLastNotificationResponse.mockReturnValue(response);

  expect(scheduler.takeLaunchTap()).toEqual(expected);
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a delivered tap does not remain as the launch tap', () => {
  const onTap = jest.fn();
  scheduler.subscribeToTaps(onTap);
  const [deliverResponse] = mocks.addNotificationResponseReceivedListener.mock.lastCall;

  deliverResponse(buildResponse({ tenderId: 'tender-1' }));

  expect(onTap).toHaveBeenCalledWith({ tenderId: 'tender-1' });
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});
