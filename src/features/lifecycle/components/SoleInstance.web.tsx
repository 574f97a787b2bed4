import { type ReactNode, useEffect, useState } from 'react';

import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

// After a reload, the page before this one takes a moment to let go.
const PATIENCE_MS = 1000;

/** Tabs share storage, so a second one would take a running session for one that was cut short. */
export function SoleInstance({ children }: { children: ReactNode }) {
  const [isOurs, setIsOurs] = useState(false);
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), PATIENCE_MS);
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    void navigator.locks.request('earned-time', () => {
      setIsOurs(true);
      return released;
    });
    return () => {
      clearTimeout(timer);
      release();
    };
  }, []);

  if (isOurs) return children;
  return (
    hasWaited && (
      <Screen title="Earned Time">
        <Notice
          icon="tab"
          title="Open in another tab"
          message="Carry on in that tab, or close it to go on here."
        />
      </Screen>
    )
  );
}
