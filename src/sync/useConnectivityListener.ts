import { useEffect, useEffectEvent } from 'react';

import { useAppRuntime } from '../runtime/contexts';

/** Calls `listener` when the phone loses or regains its connection. NetInfo also repeats states. */
export function useConnectivityListener(listener: (isConnected: boolean) => void): void {
  const { deviceEvents } = useAppRuntime().services;
  const onChange = useEffectEvent(listener);
  useEffect(() => {
    let wasConnected = true;
    return deviceEvents.subscribeToConnectivity((isConnected) => {
      if (isConnected !== wasConnected) onChange(isConnected);
      wasConnected = isConnected;
    });
  }, [deviceEvents]);
}
