import type { PushRegistration } from '../src/domain/api.generated';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
  NotificationTap,
  Unsubscribe,
} from '../src/services/deviceServices';

/** Records notifications and never shows them. The browser preview and the tests use it. */
export class MemoryNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'undetermined';
  promptAnswer: NotificationPermission = 'granted';
  notifications: LocalNotification[] = [];
  launchTap: NotificationTap | null = null;
  readonly tapListeners = new Set<(tap: NotificationTap) => void>();

  constructor(private readonly deviceToken: string) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async configureChannels(): Promise<void> {}

  async listNotifications(): Promise<LocalNotification[]> {
    return this.notifications;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.notifications = [...this.notifications, notification];
  }

  async cancelNotification(id: string): Promise<void> {
    this.notifications = this.notifications.filter((notification) => notification.id !== id);
  }

  async dismissDeliveredNotifications(): Promise<void> {}

  async getPushRegistration(): Promise<PushRegistration> {
    return { token: this.deviceToken, platform: 'android' };
  }

  takeLaunchTap(): NotificationTap | null {
    const tap = this.launchTap;
    this.launchTap = null;
    return tap;
  }

  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }
}
