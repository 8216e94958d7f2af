import { usePushRegistrationQuery } from '../queries/notifications';

import { useAccountLanguage } from './useAccountLanguage';
import { useDependentRefetches } from './useDependentRefetches';
import { useDetailCache } from './useDetailCache';
import { useScheduledReminders } from './useScheduledReminders';
import { useSynchronization } from './useSynchronization';

/** Runs the background work of a signed-in account. */
export function AccountSynchronization(): null {
  useSynchronization();
  useDependentRefetches();
  useDetailCache();
  useScheduledReminders();
  useAccountLanguage();
  usePushRegistrationQuery();
  return null;
}
