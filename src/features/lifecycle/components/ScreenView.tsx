import { useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { trackEvent } from '@/features/stats/stats';
import { TapGuard } from '@/shared/ui/TapGuard';

interface Props {
  /** Never a path, which can carry whatever a link put in it. */
  routeName: string;
  children: ReactNode;
}

/** Each time the screen inside it comes to the front, counts a view and guards its controls. */
export function ScreenView({ routeName, children }: Props) {
  useFocusEffect(
    useCallback(
      () => trackEvent('screen_view', routeName === 'index' ? 'home' : routeName),
      [routeName]
    )
  );
  return (
    <>
      {children}
      <TapGuard key={String(useIsFocused())} />
    </>
  );
}
