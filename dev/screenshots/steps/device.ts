import type { NotificationPermission } from '../../../src/services/deviceServices';
import { waitForIdlePage } from '../pageLayout';
import type { Step } from '../scene';

/** Must precede the step that opens the app. */
export function setPermission(permission: NotificationPermission): Step {
  return ({ page }) =>
    page.evaluate((value) => localStorage.setItem('notificationPermission', value), permission);
}

/** Lets the current screen finish loading first, so that its data is cached. */
export function disconnectNetwork(): Step {
  return async (context) => {
    await waitForIdlePage(context);
    context.router.isOffline = true;
    await context.page.context().setOffline(true);
  };
}

export function failStorageWrites(): Step {
  return ({ page }) =>
    page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('storage is full', 'QuotaExceededError');
      };
    });
}
