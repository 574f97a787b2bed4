import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { trackEvent } from '@/features/stats/stats';

interface Props {
  /** Never a path, which can carry whatever a link put in it. */
  routeName: string;
  children: ReactNode;
}

/** Counts a view each time the screen inside it comes to the front. */
export function ScreenView({ routeName, children }: Props) {
  useFocusEffect(
    useCallback(
      () => trackEvent('screen_view', routeName === 'index' ? 'home' : routeName),
      [routeName]
    )
  );
  return children;
}
