import { act, renderAsync } from '@testing-library/react-native';

import { App } from '../src/App';
import type { NotificationTap } from '../src/services/deviceServices';

import { MemoryDeviceServices } from './MemoryDeviceServices';

/** A phone that runs the whole app. Its storage and its notifications outlast `closeApp`. */
export class TestPhone extends MemoryDeviceServices {
  private app: Awaited<ReturnType<typeof renderAsync>> | null = null;

  /** Cold-starts the app. Testing Library's `screen` shows the app that was launched last. */
  async launchApp({ url, tap }: { url?: string; tap?: NotificationTap } = {}) {
    this.deviceEvents.launchUrl = url ?? null;
    this.notificationScheduler.launchTap = tap ?? null;
    this.app = await renderAsync(<App services={this} />);
  }

  async closeApp() {
    await this.app?.unmountAsync();
    this.app = null;
  }

  async relaunchApp() {
    await this.closeApp();
    await this.launchApp();
  }

  async setForeground(isForeground: boolean) {
    await act(async () => this.deviceEvents.foreground.emitValue(isForeground));
  }

  /** Reports the connectivity to the app. Blocking its requests is the task of the test's server. */
  async setConnectivity(isConnected: boolean) {
    this.deviceEvents.isConnected = isConnected;
    await act(async () => this.deviceEvents.connectivity.emitValue(isConnected));
  }

  async openUrl(url: string) {
    await act(async () => this.deviceEvents.urls.emitValue(url));
  }

  async tapNotification(tap: NotificationTap) {
    await act(async () =>
      this.notificationScheduler.tapListeners.forEach((listener) => listener(tap)),
    );
  }
}
