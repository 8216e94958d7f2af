import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../deviceServices';

import { deviceEvents } from './deviceEvents';
import { linkOpener } from './linkOpener';
import { createNotificationScheduler } from './notificationScheduler';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    storage: AsyncStorage,
    tokenStorage,
    notificationScheduler: createNotificationScheduler(),
    linkOpener,
    deviceEvents,
  };
}
