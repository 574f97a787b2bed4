import { useState } from 'react';

import { useIsAppActive } from '@/shared/useIsAppActive';

import { inBoth } from '../lib/picking';
import { screenTime } from '../platform/screenTime';

/**
 * What has been chosen since before this visit to the App Picker, and so cannot be taken off
 * without the wait. Leaving the app ends a visit.
 */
export function useGuardedTokens(chosen: string | null): string | null {
  const isActive = useIsAppActive();
  const [visit, setVisit] = useState({ chosen, guarded: chosen });
  let { guarded } = visit;
  if (!isActive) guarded = chosen;
  else if (chosen !== visit.chosen) guarded = inBoth(guarded, chosen, screenTime.subtract);
  if (chosen !== visit.chosen || guarded !== visit.guarded) setVisit({ chosen, guarded });
  return guarded;
}
