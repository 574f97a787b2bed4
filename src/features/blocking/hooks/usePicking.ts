import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useEntitlement } from '@/features/subscription/entitlement';
import { selectionLimit } from '@/features/subscription/lib/freeLimit';
import { useAttempt } from '@/shared/useAttempt';

import { judgePick, MAX_OF_A_KIND } from '../lib/picking';
import { countPicked, EMPTY_PICK } from '../lib/selection';
import { screenTime } from '../platform/screenTime';
import { savePick, setPendingPick, usePendingPick, useValidSelection } from '../selection';
import type { AppPick } from '../types';
import { useGuardedTokens } from './useGuardedTokens';

const REFUSALS = {
  tooMany: `iOS can shield at most ${MAX_OF_A_KIND} apps, ${MAX_OF_A_KIND} categories and ${MAX_OF_A_KIND} websites, so nothing was changed. Choose whole categories instead of single apps.`,
  notATrim: 'Nothing was changed. Without a plan, you can only keep one of those already chosen.',
};

type PickingStep =
  | { name: 'idle' }
  // With no pick, the selector starts from the pending one, or else from what is saved.
  | { name: 'picking'; pick?: AppPick }
  | { name: 'refused'; pick?: AppPick; reason: string }
  | { name: 'waiting'; pick: AppPick };

const IDLE: PickingStep = { name: 'idle' };

export interface PickingOptions {
  /** Opens the system's selector with no tap. */
  opensAtOnce?: boolean;
  /** Lets anything be taken off with no wait. */
  skipsWait?: boolean;
  /** Shows the paywall for a pick of this many. */
  onOverLimit?: (count: number) => void;
}

/** The way from opening the system's selector to a saved selection. */
export function usePicking({ opensAtOnce, skipsWait, onOverLimit }: PickingOptions) {
  const current = useValidSelection() ?? EMPTY_PICK;
  const pending = usePendingPick();
  const limit = useEntitlement(selectionLimit);
  const guarded = useGuardedTokens(current.tokens);
  const [step, setStep] = useState<PickingStep>(
    opensAtOnce && !pending ? { name: 'picking' } : IDLE
  );
  const { run, failure } = useAttempt();
  const isAtPaywall = useRef(false);

  async function holdForPaywall(pick: AppPick) {
    await setPendingPick(pick);
    // One that is still over the limit after a try at trimming has had its paywall.
    if (pending) return;
    isAtPaywall.current = true;
    onOverLimit?.(countPicked(pick));
  }

  function review(pick: AppPick, hasWaited = skipsWait) {
    const before = { current, limit, guarded: hasWaited ? null : guarded };
    const verdict = judgePick(pick, before, screenTime.subtract);
    setStep(IDLE);
    switch (verdict) {
      case 'allowed':
        return run(() => savePick(pick));
      case 'overLimit':
        return run(() => holdForPaywall(pick));
      case 'unchanged':
        return run(() => setPendingPick(null));
      case 'needsWait':
        setStep({ name: 'waiting', pick });
        return run(() => setPendingPick(null));
      case 'notATrim':
        return setStep({ name: 'refused', reason: REFUSALS.notATrim });
      case 'tooMany':
        // It is reopened as it was, so that it can be trimmed and not made again.
        return setStep({ name: 'refused', reason: REFUSALS.tooMany, pick });
    }
  }

  // Only the paywall that a pick opened can apply it, so none is applied later and unseen.
  const resume = useEffectEvent(() => {
    if (isAtPaywall.current && pending && countPicked(pending) <= limit) review(pending);
    isAtPaywall.current = false;
  });
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => resume()), [navigation]);

  return {
    /** What the system's selector is open on. */
    picking: step.name === 'picking' ? (step.pick ?? pending ?? current) : null,
    /** A pick that frees something, and has yet to be confirmed. */
    waiting: step.name === 'waiting' ? step.pick : null,
    failure: step.name === 'refused' ? step.reason : failure,
    open: () => setStep({ name: 'picking', pick: step.name === 'idle' ? undefined : step.pick }),
    review: (pick: AppPick) => review(pick),
    confirm: (pick: AppPick) => review(pick, true),
    cancel: () => setStep(IDLE),
    discard() {
      setStep(IDLE);
      run(() => setPendingPick(null));
    },
  };
}
