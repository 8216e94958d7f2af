import { useEffect, useEffectEvent } from 'react';

import { useForegroundListener } from '../hooks/useForegroundListener';
import { useAppRuntime } from '../runtime/contexts';

const RETRY_INTERVAL_MS = 15_000;

/** Calls `task` on foreground, when connectivity returns, and periodically while `isPending`. */
export function useRetryTriggers(task: () => void, isPending: boolean): void {
  const { deviceEvents } = useAppRuntime().services;
  const runTask = useEffectEvent(task);

  useForegroundListener((isForeground) => {
    if (isForeground) task();
  });

  useEffect(() => {
    let wasConnected = true;
    return deviceEvents.subscribeToConnectivity((isConnected) => {
      if (isConnected && !wasConnected) runTask();
      wasConnected = isConnected;
    });
  }, [deviceEvents]);

  useEffect(() => {
    if (!isPending) return;
    const timer = setInterval(() => runTask(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPending]);
}
