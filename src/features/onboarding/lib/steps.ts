const STEPS = ['block', 'earn', 'privacy', 'screenTime', 'camera', 'apps', 'paywall'] as const;

export type Step = (typeof STEPS)[number];

/** The picker needs Screen Time access, and the paywall needs something to sell. */
export function stepsFor({ canBlock, canBuy }: { canBlock: boolean; canBuy: boolean }): Step[] {
  return STEPS.filter((step) => (step !== 'apps' || canBlock) && (step !== 'paywall' || canBuy));
}

/** The nearest of `steps` in that direction, even when `from` has dropped out of them. */
export function neighbour(steps: Step[], from: Step, direction: 1 | -1): Step | undefined {
  const beyond = steps.filter(
    (step) => Math.sign(STEPS.indexOf(step) - STEPS.indexOf(from)) === direction
  );
  return beyond.at(direction === 1 ? 0 : -1);
}
