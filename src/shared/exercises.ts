export const EXERCISES = ['squat', 'pushup', 'plank'] as const;

export type Exercise = (typeof EXERCISES)[number];

export const EXERCISE_NAMES: Record<Exercise, string> = {
  squat: 'Squats',
  pushup: 'Pushups',
  plank: 'Plank',
};

export const PLANK_SECONDS_PER_REP = 10;

/** True for an exercise that is timed, and false for one that is counted in reps. */
export function isHeld(exercise: Exercise): boolean {
  return exercise === 'plank';
}

export function isExercise(value: unknown): value is Exercise {
  return EXERCISES.includes(value as Exercise);
}
