import { MemoryNotificationScheduler } from '../dev/MemoryNotificationScheduler';
import type { DeviceEvents, DeviceServices, LinkOpener } from '../src/services/deviceServices';

import { MemoryStorage, MemoryTokenStorage } from './MemoryStorage';

class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  addListener(listener: (value: Value) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitValue(value: Value) {
    [...this.listeners].forEach((listener) => listener(value));
  }
}

class MemoryDeviceEvents implements DeviceEvents {
  launchUrl: string | null = null;
  isConnected = true;
  readonly urls = new Emitter<string>();
  readonly connectivity = new Emitter<boolean>();
  readonly foreground = new Emitter<boolean>();

  async getLaunchUrl() {
    return this.launchUrl;
  }

  subscribeToUrls(listener: (url: string) => void) {
    return this.urls.addListener(listener);
  }

  /** Like NetInfo, reports the current state to each new listener. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void) {
    listener(this.isConnected);
    return this.connectivity.addListener(listener);
  }

  subscribeToForeground(listener: (isForeground: boolean) => void) {
    return this.foreground.addListener(listener);
  }
}

class RecordingLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  systemSettingsOpenCount = 0;

  async openWebPage(url: string) {
    this.openedUrls.push(url);
  }

  async openSystemSettings() {
    this.systemSettingsOpenCount += 1;
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }
}

export class MemoryDeviceServices implements DeviceServices {
  readonly deviceToken = `device-${crypto.randomUUID()}`;
  readonly storage = new MemoryStorage();
  readonly tokenStorage = new MemoryTokenStorage();
  readonly notificationScheduler = new MemoryNotificationScheduler(this.deviceToken);
  readonly linkOpener = new RecordingLinkOpener();
  readonly deviceEvents = new MemoryDeviceEvents();

  constructor(readonly apiUrl: string) {}
}
