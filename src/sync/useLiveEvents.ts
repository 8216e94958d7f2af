import { useEffect, useState } from 'react';

import type { EventType } from '../domain/api.generated';
import { useForegroundListener } from '../hooks/useForegroundListener';
import { useAccountRuntime, useAppRuntime, useAuthentication } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';
import { refetchQueries } from '../runtime/refetchQueries';
import { subscribeToLiveEvents } from '../services/api/liveEvents';

import { synchronizeAccount } from './useSynchronization';

const OUTDATED_KEYS: Record<Exclude<EventType, 'ready'>, string[]> = {
  matches_changed: [queryKeys.matches],
  tenders_changed: [queryKeys.matches, queryKeys.tender, queryKeys.changes],
  plan_changed: [queryKeys.plan, queryKeys.matches],
  profile_changed: [queryKeys.profile],
  workspace_changed: [queryKeys.workspace],
};

/** Refetches what the server reports as changed while the app is in the foreground. */
export function useLiveEvents(): void {
  const { apiUrl } = useAppRuntime().services;
  const runtime = useAccountRuntime();
  const { token } = useAuthentication();
  const [isForeground, setIsForeground] = useState(true);
  useForegroundListener(setIsForeground);

  useEffect(() => {
    if (!token || !isForeground) return;
    return subscribeToLiveEvents({
      apiUrl,
      token,
      onEvent(type) {
        // Events from before `ready` were not delivered. A newer server may send unknown types.
        if (type === 'ready') void synchronizeAccount(runtime);
        else void refetchQueries(runtime.queryClient, OUTDATED_KEYS[type] ?? []);
      },
      // The reply to this request ends the session if the token is no longer valid.
      onTokenRefused: () => void refetchQueries(runtime.queryClient, [queryKeys.account]),
    });
  }, [apiUrl, runtime, token, isForeground]);
}
