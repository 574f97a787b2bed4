import type { Exercise } from '@/shared/exercises';
import { type Guard, isCount, shape } from '@/shared/storage/guards';
import { createStoredValue } from '@/shared/storage/storedValue';

const MIN_RATE_TENTHS = 1;
const MAX_RATE_TENTHS = 50;
const STARTING_RATE_TENTHS = 10;

const isRate: Guard<number> = (value): value is number =>
  isCount(value) && value >= MIN_RATE_TENTHS && value <= MAX_RATE_TENTHS;

/** Tenths of a minute per rep. */
export const rates = createStoredValue<Record<Exercise, number>>({
  key: 'rates',
  initial: {
    squat: STARTING_RATE_TENTHS,
    pushup: STARTING_RATE_TENTHS,
    plank: STARTING_RATE_TENTHS,
  },
  isValid: shape({ squat: isRate, pushup: isRate, plank: isRate }),
});

/** Moves a rate by a tenth. False when it was already at that limit. */
export async function stepRate(exercise: Exercise, step: 1 | -1): Promise<boolean> {
  let moved = false;
  await rates.update((current) => {
    const rate = current[exercise] + step;
    moved = isRate(rate);
    return moved ? { ...current, [exercise]: rate } : current;
  });
  return moved;
}
