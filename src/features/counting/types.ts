import type { LimbJoint } from '@/features/pose/types';

import type { Body } from './body/body';

/**
 * 'ready' is the start pose. 'working' is a rep under way, or a hold that is unbroken: a hold has no
 * 'ready'.
 */
export type Activity = 'outOfPosition' | 'ready' | 'working';

export interface Reading {
  activity: Activity;
  reps: number;
  /** Whole seconds of plank, over all holds. */
  heldSeconds: number;
  /** 0 to 1 through the rep under way: 0.5 is deep enough. For a plank, toward the next 10 s. */
  progress: number;
  /** One short reason why the last try did not count, ready to show. */
  hint: string | null;
}

export interface Counter {
  /** Takes each frame in which the exercise's joints are seen, in order of time. */
  update(body: Body): void;
  /** Drops the rep under way and keeps the totals. */
  interrupt(): void;
  read(): Reading;
}

export interface ExerciseRules {
  /** The joints, on either side of the body, that must be in view. */
  joints: LimbJoint[];
  /** Those, and any more that a rep needs to be paid. Asked for before counting starts. */
  placementJoints: LimbJoint[];
  createCounter(): Counter;
}
