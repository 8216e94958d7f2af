import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useForegroundListener } from './useForegroundListener';

/** Returns the time in milliseconds, updated at each full minute and on foreground. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useForegroundListener(() => setNow(Date.now()));
  useEffect(() => {
    const delayMs = millisecondsInMinute - (now % millisecondsInMinute);
    const timer = setTimeout(() => setNow(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
