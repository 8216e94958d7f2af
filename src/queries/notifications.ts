import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  useAccountRuntime,
  useAppRuntime,
  useAuthentication,
  usePreference,
} from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';
import { updateQueryData } from '../runtime/updateQueryData';
import type { NotificationPermission } from '../services/deviceServices';

import { usePlanQuery } from './account';

export function usePermissionQuery(): UseQueryResult<NotificationPermission> {
  const { notificationScheduler } = useAppRuntime().services;
  return useQuery({
    queryKey: [queryKeys.permission],
    queryFn: () => notificationScheduler.getPermission(),
  });
}

/** The returned function shows the system's prompt unless the user has already answered it. */
export function useRequestPermission(): () => Promise<void> {
  const { notificationScheduler } = useAppRuntime().services;
  const { queryClient } = useAccountRuntime();
  const permission = usePermissionQuery().data;
  return async () => {
    if (permission !== 'undetermined') return;
    updateQueryData(
      queryClient,
      [queryKeys.permission],
      await notificationScheduler.requestPermission(),
    );
  };
}

/** Returns whether this phone should receive pushes about new matches. */
export function useIsPushActive(): boolean {
  const plan = usePlanQuery().data;
  const permission = usePermissionQuery().data;
  const [isPushEnabled] = usePreference('isPushEnabled');
  return (
    isPushEnabled && permission === 'granted' && plan?.name === 'standard' && plan.isPushAvailable
  );
}

/**
 * Keeps the server's push registration of this session current. It is a query because each
 * synchronization must repeat a registration (device tokens rotate) and a failed removal.
 */
export function usePushRegistrationQuery(): UseQueryResult<boolean> {
  const { api } = useAccountRuntime();
  const { notificationScheduler } = useAppRuntime().services;
  const { token } = useAuthentication();
  const [isPushEnabled] = usePreference('isPushEnabled');
  const isPushActive = useIsPushActive();
  return useQuery({
    queryKey: [queryKeys.pushRegistration, token, isPushActive],
    async queryFn({ signal }) {
      if (isPushActive) {
        const registration = await notificationScheduler.getPushRegistration();
        // The user may have turned pushes off while the system was fetching the device token.
        if (!signal.aborted) await api.registerPushDevice(registration);
      } else {
        await api.unregisterPushDevice();
      }
      return isPushActive;
    },
    enabled: ({ state }) => isPushActive || (!isPushEnabled && state.data === undefined),
  });
}
