import { useState } from 'react';

import { useAttempt } from '@/shared/useAttempt';

import { classifyPick, EMPTY_PICK, MAX_OF_A_KIND } from '../lib/selection';
import { screenTime } from '../platform/screenTime';
import { discardPendingPick, savePick, useSelection } from '../selection';
import type { AppPick } from '../types';

const TOO_MANY = `iOS can shield at most ${MAX_OF_A_KIND} apps, ${MAX_OF_A_KIND} categories and ${MAX_OF_A_KIND} websites, so nothing was changed. Choose whole categories instead of single apps.`;

type Step = { name: 'idle' } | { name: 'picking' | 'confirming' | 'refused'; pick: AppPick };

/** The way from opening the system's picker to a saved selection. */
export function usePicking(onOverLimit: () => void) {
  const selection = useSelection();
  const current = selection && !selection.voided ? selection : EMPTY_PICK;
  const [step, setStep] = useState<Step>({ name: 'idle' });
  const { run, failure } = useAttempt();
  const cancel = () => setStep({ name: 'idle' });

  function save(pick: AppPick) {
    cancel();
    run(async () => {
      if ((await savePick(pick)) === 'overLimit') onOverLimit();
    });
  }

  function review(pick: AppPick) {
    const change = classifyPick(current, pick, screenTime.subtract);
    if (change === 'adds') save(pick);
    else if (change === 'none') cancel();
    else setStep({ name: change === 'removes' ? 'confirming' : 'refused', pick });
  }

  return {
    step,
    failure: step.name === 'refused' ? TOO_MANY : failure,
    // A refused pick is reopened as it was, so that it can be trimmed and not made again.
    open: () => setStep({ name: 'picking', pick: step.name === 'idle' ? current : step.pick }),
    review,
    save,
    cancel,
    discard: () => run(discardPendingPick),
  };
}
