import { useEffect, useEffectEvent } from 'react';

/** Calls the `listener` of the last render when the component unmounts. */
export function useUnmountListener(listener: () => void): void {
  const onUnmount = useEffectEvent(listener);
  useEffect(() => () => onUnmount(), []);
}
