import { type Body, readBody, sidesWith } from '@/features/counting/body/body';
import { isSamePerson } from '@/features/counting/body/identity';
import { EXERCISE_RULES } from '@/features/counting/exercises';
import type { Reading } from '@/features/counting/types';
import type { Attention, PoseFrame } from '@/features/pose/types';
import type { Exercise } from '@/shared/exercises';

export interface UserReading extends Reading {
  attention: Attention;
}

/** Knows which skeleton is the user's, and counts only that one. */
export interface User {
  /** True when the frame shows the user, with the joints that the exercise needs. */
  see(frame: PoseFrame, counting: boolean): boolean;
  /** Drops the rep under way and keeps the totals. */
  interrupt(): void;
  /** Whoever is seen next may be the user. */
  forget(): void;
  read(): UserReading;
}

export function createUser(exercise: Exercise): User {
  const { joints, createCounter } = EXERCISE_RULES[exercise];
  const counter = createCounter();
  let known: Body | null = null;

  return {
    see(frame, counting) {
      const body = readBody(frame);
      if (sidesWith(body, joints).length === 0) return false;
      const same = !known || isSamePerson(known, body);
      // Outside counting, whoever is there is the user, once they have stayed there.
      if (same || !counting) known = body;
      if (same && counting) counter.update(body);
      return same;
    },
    interrupt: counter.interrupt,
    forget() {
      known = null;
    },
    read: () => ({ ...counter.read(), attention: { wanted: true } }),
  };
}
