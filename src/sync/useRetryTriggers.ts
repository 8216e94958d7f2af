import { useEffect, useEffectEvent } from 'react';

import { useForegroundListener } from '../hooks/useForegroundListener';

import { useConnectivityListener } from './useConnectivityListener';

const RETRY_INTERVAL_MS = 15_000;

/** Calls `task` on foreground, when connectivity returns, and periodically while `isPending`. */
export function useRetryTriggers(task: () => void, isPending: boolean): void {
  const runTask = useEffectEvent(task);

  useForegroundListener((isForeground) => {
    if (isForeground) task();
  });

  useConnectivityListener((isConnected) => {
    if (isConnected) task();
  });

  useEffect(() => {
    if (!isPending) return;
    const timer = setInterval(() => runTask(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPending]);
}
