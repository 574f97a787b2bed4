import moment from 'moment';
import { useEffect, useReducer } from 'react';

import { useIsAppActive } from '@/shared/useIsAppActive';

/** The midnight that began today. Renders again at the next, and on a return to the app. */
export function useToday(): number {
  const [renders, renderAgain] = useReducer((count: number) => count + 1, 0);
  const isActive = useIsAppActive();
  useEffect(() => {
    const timer = setTimeout(renderAgain, moment().endOf('day').diff(moment()) + 1);
    return () => clearTimeout(timer);
  }, [renders, isActive]);
  return moment().startOf('day').valueOf();
}
