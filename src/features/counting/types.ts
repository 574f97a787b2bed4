import type { LimbJoint } from '@/features/pose/types';

import type { Body } from './body/body';

/**
 * 'ready' is the start pose. 'working' is a rep under way, or a hold that is unbroken: a hold has no
 * 'ready'.
 */
export type Activity = 'outOfPosition' | 'ready' | 'working';

export interface Refusal {
  name: string;
  /** Null where the user was not trying, and advice would only nag. */
  hint: string | null;
}

/** One reason why a pose or a movement is not the exercise. In a list, the first that rejects wins. */
export interface Check<Subject> extends Refusal {
  /** A measure that could not be taken is NaN, and so rejects nothing. */
  rejects(subject: Subject): boolean;
}

/** What an exercise that is done in reps makes of one frame. */
export interface Sample {
  ts: number;
  /** The one number that its rule tests. NaN until it can be told. */
  depth: number;
}

/** The last frame at the top, the deepest, and the first back at the top. */
export interface Rep<Measured> {
  before: Measured;
  bottom: Measured;
  after: Measured;
}

export interface RepCheck<Measured> extends Check<Rep<Measured>> {
  /** Pays the refused rep after all, on a later frame at the top. */
  relents?(rep: Rep<Measured>, later: Measured): boolean;
}

export interface RepRules<Measured extends Sample> {
  /** The spec's two thresholds for `depth`. */
  top: number;
  bottom: number;
  hints: { tooShallow: string; notBackUp: string };
  /** The measure may remember earlier frames. */
  createMeasure(): (body: Body) => Measured;
  /** Why a frame is not this exercise, and why a whole rep is not. */
  postureChecks: Check<Body>[];
  repChecks: RepCheck<Measured>[];
}

/** One rep that was attempted, or one stretch of a hold. */
export interface Try {
  from: number;
  to: number;
  /** The number that the exercise's rule tests: at the bottom of a rep, or the last of a hold. */
  depth: number;
  /** The name of the rule or the check that refused it. Null when it counted. */
  refusedBy: string | null;
}

export interface Reading {
  activity: Activity;
  reps: number;
  /** Whole seconds of plank, over all holds. */
  heldSeconds: number;
  /** 0 to 1 through the rep under way: 0.5 is deep enough. For a plank, toward the next 10 s. */
  progress: number;
  /** One short reason why the last try did not count, ready to show. */
  hint: string | null;
  lastTry: Try | null;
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
