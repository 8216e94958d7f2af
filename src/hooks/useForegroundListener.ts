import { useEffect, useEffectEvent } from 'react';

import { useAppRuntime } from '../runtime/contexts';

/** Calls `listener` when the app enters or leaves the foreground. */
export function useForegroundListener(listener: (isForeground: boolean) => void): void {
  const { deviceEvents } = useAppRuntime().services;
  const onChange = useEffectEvent(listener);
  useEffect(
    () => deviceEvents.subscribeToForeground((isForeground) => onChange(isForeground)),
    [deviceEvents],
  );
}
