import { MemoryNotificationScheduler } from '../../dev/MemoryNotificationScheduler';
import { buildStagedTender, getTimestampInDays, NOW, TENDER_ID } from '../../test/factories';
import { planReminders, REMINDER_OFFSETS } from '../domain/reminders';

import type { LocalNotification } from './deviceServices';
import { reconcileNotifications } from './reconcileNotifications';

const NOTIFICATION: LocalNotification = {
  id: `${TENDER_ID}:1`,
  tenderId: TENDER_ID,
  title: 'Title',
  body: 'Body',
  fireTime: NOW + 1000,
};
const OVERDUE_NOTIFICATION = { ...NOTIFICATION, fireTime: NOW - 1000 };

let scheduler: MemoryNotificationScheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  scheduler = new MemoryNotificationScheduler('device-1');
});

describe('with the 90 reminders of 30 staged tenders', () => {
  let notifications: LocalNotification[];

  beforeEach(async () => {
    const tenders = Array.from({ length: 30 }, (_, index) =>
      buildStagedTender({
        tenderId: `tender-${index}`,
        deadlineAt: getTimestampInDays(39 - index),
      }),
    );
    notifications = planReminders(tenders, REMINDER_OFFSETS, NOW).map(({ id, fireAt }) => ({
      ...NOTIFICATION,
      id,
      fireTime: fireAt.getTime(),
    }));
    await reconcileNotifications(scheduler, notifications);
  });

  test('schedules the soonest 64', () => {
    expect(notifications).toHaveLength(90);
    expect(scheduler.notifications).toEqual(notifications.slice(0, 64));
  });

  test('schedules the rest after earlier ones have fired', async () => {
    jest.setSystemTime(new Date(getTimestampInDays(20)));
    scheduler.notifications = scheduler.notifications.filter(
      ({ fireTime }) => fireTime > Date.now(),
    );

    await reconcileNotifications(scheduler, notifications);

    expect(scheduler.notifications).toEqual(
      notifications.filter(({ fireTime }) => fireTime > Date.now()),
    );
  });

  test('a sooner reminder replaces the latest', async () => {
    await reconcileNotifications(scheduler, [NOTIFICATION, ...notifications]);

    expect(scheduler.notifications).toEqual([...notifications.slice(0, 63), NOTIFICATION]);
  });
});

test('does not reschedule an unchanged notification', async () => {
  scheduler.notifications = [NOTIFICATION];

  await reconcileNotifications(scheduler, [{ ...NOTIFICATION }]);

  expect(scheduler.notifications.at(-1)).toBe(NOTIFICATION);
});

test.each([{ fireTime: NOW + 2000 }, { title: 'Tytuł' }, { body: 'Treść' }])(
  'replaces a notification after the change %j',
  async (change) => {
    scheduler.notifications = [NOTIFICATION];
    const expected = [{ ...NOTIFICATION, ...change }];

    await reconcileNotifications(scheduler, expected);

    expect(scheduler.notifications).toEqual(expected);
  },
);

test('cancels a notification that is no longer planned', async () => {
  scheduler.notifications = [NOTIFICATION];

  await reconcileNotifications(scheduler, []);

  expect(scheduler.notifications).toEqual([]);
});

test.each([
  ['scheduled', []],
  ['cancelled', [OVERDUE_NOTIFICATION]],
])('an overdue notification is not %s', async (_name, scheduled) => {
  scheduler.notifications = scheduled;

  await reconcileNotifications(scheduler, [OVERDUE_NOTIFICATION]);

  expect(scheduler.notifications).toEqual(scheduled);
});
