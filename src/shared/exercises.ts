export const EXERCISES = ['squat', 'pushup', 'plank'] as const;

export type Exercise = (typeof EXERCISES)[number];

export const EXERCISE_NAMES: Record<Exercise, string> = {
  squat: 'Squats',
  pushup: 'Pushups',
  plank: 'Plank',
};

export const PLANK_SECONDS_PER_REP = 10;

export function isExercise(value: unknown): value is Exercise {
  return EXERCISES.includes(value as Exercise);
}
