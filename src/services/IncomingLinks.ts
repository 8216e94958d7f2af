import type { DeviceServices, NotificationTap, Unsubscribe } from './deviceServices';

export const APP_LINK_PREFIX = 'namiar://';

function getTapUrl({ tenderId }: NotificationTap): string {
  return APP_LINK_PREFIX + (tenderId ? `tenders/${encodeURIComponent(tenderId)}` : 'matches');
}

/** Deep links and notification taps, both as URLs. */
export class IncomingLinks {
  private isLaunchUrlTaken = false;

  constructor(private readonly services: DeviceServices) {}

  /** Returns the URL that started the app once, although each sign-in mounts a new navigator. */
  async takeLaunchUrl(): Promise<string | null> {
    if (this.isLaunchUrlTaken) return null;
    this.isLaunchUrlTaken = true;
    const tap = this.services.notificationScheduler.takeLaunchTap();
    return tap ? getTapUrl(tap) : this.services.deviceEvents.getLaunchUrl();
  }

  subscribeToUrls(listener: (url: string) => void): Unsubscribe {
    const { deviceEvents, notificationScheduler } = this.services;
    const unsubscribeFromUrls = deviceEvents.subscribeToUrls(listener);
    const unsubscribeFromTaps = notificationScheduler.subscribeToTaps((tap) =>
      listener(getTapUrl(tap)),
    );
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromTaps();
    };
  }
}
