import type { ScreenTimeAccess } from '@/features/blocking/types';

const STEPS = ['block', 'earn', 'privacy', 'screenTime', 'camera', 'apps', 'paywall'] as const;

export type OnboardingStep = (typeof STEPS)[number];

export function stepNamed(name?: string): OnboardingStep {
  return STEPS.find((step) => step === name) ?? STEPS[0];
}

/** The picker needs Screen Time access. So does the paywall: a plan only adds blocked apps. */
export function stepsFor(
  at: OnboardingStep,
  access: ScreenTimeAccess,
  canBuy: boolean
): OnboardingStep[] {
  // A prompt that was dismissed leaves the system's status at "not asked".
  const isYetToAsk = access === 'notAsked' && STEPS.indexOf(at) <= STEPS.indexOf('screenTime');
  const canBlock = access === 'approved' || access === 'unknown' || isYetToAsk;
  return STEPS.filter((step) => {
    if (step === 'paywall') return canBlock && canBuy;
    return step !== 'apps' || canBlock;
  });
}

/** The nearest of `steps` in that direction, even when `from` has dropped out of them. */
export function neighbour(
  steps: OnboardingStep[],
  from: OnboardingStep,
  direction: 1 | -1
): OnboardingStep | undefined {
  const beyond = steps.filter(
    (step) => Math.sign(STEPS.indexOf(step) - STEPS.indexOf(from)) === direction
  );
  return beyond.at(direction === 1 ? 0 : -1);
}
