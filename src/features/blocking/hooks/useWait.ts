import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import { useIsAppActive } from '@/shared/useIsAppActive';

/**
 * The seconds left of a wait that has to be spent on screen: leaving the app starts it again. It
 * counts ticks, so setting the clock does not shorten it.
 */
export function useWait(seconds: number): number {
  const [waited, setWaited] = useState(0);
  const isActive = useIsAppActive();
  // An iPhone's screen can lock after as little as 30 s, which would start the wait again.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => setWaited((count) => Math.min(seconds, count + 1)), 1000);
    return () => {
      clearInterval(timer);
      setWaited(0);
    };
  }, [isActive, seconds]);

  return seconds - waited;
}
