import type { LocalNotification, NotificationScheduler } from './deviceServices';

// iOS keeps at most 64 pending local notifications.
const PENDING_NOTIFICATION_LIMIT = 64;

function isSameNotification(a: LocalNotification, b: LocalNotification): boolean {
  return a.id === b.id && a.fireTime === b.fireTime && a.title === b.title && a.body === b.body;
}

/**
 * Makes the system's pending notifications equal to the soonest of `notifications`, which is
 * ordered by `fireTime`. One whose time has passed is neither scheduled nor cancelled, because
 * Android may still be about to deliver it.
 */
export async function reconcileNotifications(
  scheduler: NotificationScheduler,
  notifications: LocalNotification[],
): Promise<void> {
  const scheduled = await scheduler.listNotifications();
  const now = Date.now();
  const overdue = notifications.filter(({ fireTime }) => fireTime <= now);
  const upcoming = notifications
    .filter(({ fireTime }) => fireTime > now)
    .slice(0, PENDING_NOTIFICATION_LIMIT);
  const expected = [...overdue, ...upcoming];

  for (const notification of scheduled) {
    if (!expected.some((other) => isSameNotification(notification, other))) {
      await scheduler.cancelNotification(notification.id);
    }
  }
  for (const notification of upcoming) {
    if (!scheduled.some((other) => isSameNotification(notification, other))) {
      await scheduler.scheduleNotification(notification);
    }
  }
}
