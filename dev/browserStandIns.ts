import type { DeviceServices } from '../src/services/deviceServices';

import { MemoryNotificationScheduler } from './MemoryNotificationScheduler';

const TOKEN_KEY = 'authentication';
// Set this `localStorage` key to `denied` or `undetermined` to preview those states.
const PERMISSION_KEY = 'notificationPermission';

/** Returns `services` with stand-ins for what a browser lacks. */
export function addBrowserStandIns(services: DeviceServices): DeviceServices {
  const notificationScheduler = new MemoryNotificationScheduler('browser-preview');
  const permission = localStorage.getItem(PERMISSION_KEY);
  notificationScheduler.permission =
    permission === 'denied' || permission === 'undetermined' ? permission : 'granted';
  return {
    ...services,
    notificationScheduler,
    tokenStorage: {
      readValue: async () => localStorage.getItem(TOKEN_KEY),
      writeValue: async (value) => localStorage.setItem(TOKEN_KEY, value),
    },
    linkOpener: {
      ...services.linkOpener,
      openSystemSettings: async () => alert('A phone opens its system settings here.'),
      shareText: async (text) => alert(`A phone opens its share sheet here, with:\n\n${text}`),
    },
  };
}
