import { useEffect, useReducer } from 'react';

import type { ClockReading } from '../lib/unlockTime';
import { readClocks } from '../settle';

/** Renders again every second. Never a kept reading: an old uptime would look like a reboot. */
export function useClocks(): ClockReading {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);
  return readClocks();
}
