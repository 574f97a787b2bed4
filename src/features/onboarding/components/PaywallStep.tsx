import { useState } from 'react';

import { countPicked } from '@/features/blocking/lib/selection';
import { savePick, usePendingPick } from '@/features/blocking/selection';
import { Paywall } from '@/features/subscription/components/Paywall';
import { useEntitlement } from '@/features/subscription/entitlement';
import { isSubscribed } from '@/features/subscription/lib/entitlement';
import { entitlementService } from '@/features/subscription/services/entitlementService';
import { TapGuard } from '@/shared/ui/TapGuard';
import { useAttempt } from '@/shared/useAttempt';

import { AppsStep } from './AppsStep';
import type { StepProps } from './Panel';

/** A pick that led here is applied by subscribing. If it is not, the user is asked about it. */
export function PaywallStep({ progress, onNext }: StepProps) {
  const pending = usePendingPick();
  const [isBackAtApps, setIsBackAtApps] = useState(false);
  const { run } = useAttempt();

  function close() {
    if (!pending) return onNext();
    if (!isSubscribed(useEntitlement.getState())) return setIsBackAtApps(true);
    run(() => savePick(pending).then(onNext, () => setIsBackAtApps(true)));
  }

  if (isBackAtApps) {
    return (
      <>
        <AppsStep isAfterPaywall progress={progress} onNext={onNext} />
        <TapGuard />
      </>
    );
  }
  const chosenCount = pending ? countPicked(pending) : undefined;
  return (
    entitlementService && (
      <Paywall store={entitlementService} chosenCount={chosenCount} onClose={close} />
    )
  );
}
