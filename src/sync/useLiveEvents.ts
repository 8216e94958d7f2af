import { useEffect, useState } from 'react';

import type { EventType } from '../domain/api.generated';
import { useForegroundListener } from '../hooks/useForegroundListener';
import { useAccountRuntime, useAppRuntime, useAuthentication } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';
import { subscribeToLiveEvents } from '../services/api/liveEvents';

import { DEFERRED_KEYS, refreshQueries } from './refreshQueries';

const OUTDATED_KEYS: Record<EventType, string[]> = {
  ready: DEFERRED_KEYS,
  matches_changed: [queryKeys.matches],
  tenders_changed: [queryKeys.matches, queryKeys.tender, queryKeys.changes],
  plan_changed: [queryKeys.plan],
  profile_changed: [queryKeys.profile],
  workspace_changed: [queryKeys.workspace],
};

/**
 * Refetches what the server reports as changed while the app is in the foreground. Each new
 * `attemptCount` replaces the WebSocket, which a network change can leave open but disconnected.
 */
export function useLiveEvents(attemptCount: number): void {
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
      // A newer server may send unknown types.
      onEvent: (type) => void refreshQueries(runtime, OUTDATED_KEYS[type] ?? []),
      onUnavailable: () => void refreshQueries(runtime, DEFERRED_KEYS),
      // The reply to this request ends the session if the token is no longer valid.
      onTokenRefused: () => void refreshQueries(runtime, [queryKeys.account]),
    });
  }, [apiUrl, runtime, token, isForeground, attemptCount]);
}
