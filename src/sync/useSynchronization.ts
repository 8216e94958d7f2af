import { useEffect, useReducer } from 'react';

import type { AccountRuntime } from '../runtime/accountRuntime';
import { useAccountRuntime, useEditQueue, useStatus } from '../runtime/contexts';

import { DEFERRED_KEYS, IMMEDIATE_KEYS, refreshQueries } from './refreshQueries';
import { useLiveEvents } from './useLiveEvents';
import { useRetryTriggers } from './useRetryTriggers';

/** Sends the queued edits and refetches everything that is on screen. */
export function synchronizeAccount(runtime: AccountRuntime): Promise<void> {
  return refreshQueries(runtime, [...IMMEDIATE_KEYS, ...DEFERRED_KEYS]);
}

/** Synchronizes at start, on foreground, on reconnection, and periodically after a failure. */
export function useSynchronization(): void {
  const runtime = useAccountRuntime();
  const isOffline = useStatus('isOffline');
  const { pendingEdits } = useEditQueue();
  const [attemptCount, startAttempt] = useReducer((count) => count + 1, 1);

  useRetryTriggers(startAttempt, isOffline || pendingEdits.length > 0);
  useEffect(() => void refreshQueries(runtime, IMMEDIATE_KEYS), [runtime, attemptCount]);
  useLiveEvents(attemptCount);
}
