/** The interfaces through which the app uses the phone. An entry point injects them. */
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { PushRegistration } from '../domain/api.generated';

export type Unsubscribe = () => void;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Encrypted storage for one value. */
export interface TokenStorage {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
}

/** `undetermined` means that the system would show its prompt; `denied` that it would not. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  tenderId: string;
  title: string;
  body: string;
  fireTime: number;
}

/** `tenderId` is null for a push about new matches. */
export interface NotificationTap {
  tenderId: string | null;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  configureChannels(names: { reminders: string; matches: string }): Promise<void>;
  listNotifications(): Promise<LocalNotification[]>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  getPushRegistration(): Promise<PushRegistration>;
  /** Returns the tap that started the app, once. */
  takeLaunchTap(): NotificationTap | null;
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
}

export interface LinkOpener {
  openWebPage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface DeviceEvents {
  getLaunchUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceServices {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  notificationScheduler: NotificationScheduler;
  linkOpener: LinkOpener;
  deviceEvents: DeviceEvents;
}
