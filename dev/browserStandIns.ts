import type { DeviceServices } from '../src/services/deviceServices';

import { MemoryNotificationScheduler } from './MemoryNotificationScheduler';

const TOKEN_KEY = 'authentication';
// Set this `localStorage` key to `denied` or `undetermined` to preview those states.
const PERMISSION_KEY = 'notificationPermission';

/** Returns stand-ins for the services that a browser lacks. */
export function createBrowserStandIns(): Pick<
  DeviceServices,
  'tokenStorage' | 'notificationScheduler'
> {
  const notificationScheduler = new MemoryNotificationScheduler('browser-preview');
  const permission = localStorage.getItem(PERMISSION_KEY);
  notificationScheduler.permission =
    permission === 'denied' || permission === 'undetermined' ? permission : 'granted';
  return {
    notificationScheduler,
    tokenStorage: {
      readValue: async () => localStorage.getItem(TOKEN_KEY),
      writeValue: async (value) => localStorage.setItem(TOKEN_KEY, value),
    },
  };
}
