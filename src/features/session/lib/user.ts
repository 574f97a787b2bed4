import { type Body, readBody, sidesWith } from '@/features/counting/body/body';
import { placeOf } from '@/features/counting/body/identity';
import { EXERCISE_RULES } from '@/features/counting/exercises';
import type { Activity, Reading } from '@/features/counting/types';
import { LOST_AFTER_MS } from '@/features/pose/limits';
import type { Attention, PoseFrame } from '@/features/pose/types';
import type { Exercise } from '@/shared/exercises';

import {
  activityOf,
  createPerson,
  isBeingRefused,
  isMidSet,
  isOwed,
  isPromising,
  mismatchWith,
  NO_EARNINGS,
  notePose,
  type Person,
  settle,
} from './person';

export interface UserReading extends Reading {
  attention: Attention;
}

/** Knows which skeleton is the user's, and pays only that one. The user is whoever exercises. */
export interface User {
  /** True when the frame shows the user, with the joints that the exercise needs. */
  see(frame: PoseFrame, counting: boolean): boolean;
  /** Drops the rep under way and keeps the totals. */
  interrupt(): void;
  /** Whoever is seen next may be the user. */
  forget(): void;
  read(): UserReading;
}

/** How long someone else must be further into the exercise before they are taken for the user. */
const LEAD_MS = 500;
/** A reflection may finish a rep a moment before the user, who is the one to keep. */
const TIME_TO_FINISH_MS = 700;

const READINESS: Record<Activity, number> = { outOfPosition: 1, ready: 2, working: 3 };

export function createUser(exercise: Exercise): User {
  const rules = EXERCISE_RULES[exercise];
  const nobody = rules.createCounter();
  let user: Person | null = null;
  let others: Person[] = [];
  let rival: { person: Person; since: number } | null = null;
  let earned = NO_EARNINGS;
  let searching = true;
  let closely = false;

  /** Says who each body is. One that is like nobody's is someone new. */
  function recognise(bodies: Body[], counting: boolean): Person[] {
    const unseen = user ? [user, ...others] : [];
    return bodies.map((body) => {
      const mismatches = unseen.map((person) => mismatchWith(person, body));
      const least = Math.min(...mismatches);
      const [known] = least <= 1 ? unseen.splice(mismatches.indexOf(least), 1) : [];
      const person = known ?? createPerson(body, rules);
      if (!known && user) others.push(person);
      user ??= person;
      notePose(person, body, counting);
      return person;
    });
  }

  function readiness(person: Person, ts: number, counting: boolean): number {
    const placed = counting || sidesWith(person.body, rules.placementJoints).length > 0;
    return placed ? READINESS[activityOf(person, ts)] : 0;
  }

  /** Someone who has a better claim than `current`, and has had it for long enough. */
  function findSuccessor(current: Person, ts: number, counting: boolean): Person | null {
    // Someone who has made a rep is not given up for one who merely stands ready.
    const toBeat = Math.max(
      readiness(current, ts, counting),
      current.scoredAt > -Infinity ? READINESS.ready : 0
    );
    const leads = (other: Person) => readiness(other, ts, counting) > toBeat;
    const person = others.find(isOwed) ?? (isMidSet(current, ts) ? null : others.find(leads));
    if (person !== rival?.person) rival = person ? { person, since: ts } : null;
    if (!rival) return null;
    const finishing = activityOf(current, ts) === 'working' ? TIME_TO_FINISH_MS : 0;
    return ts - rival.since >= (isOwed(rival.person) ? finishing : LEAD_MS) ? rival.person : null;
  }

  /** Whatever the others were doing meanwhile is dropped, so that no moment is paid twice. */
  function pay(person: Person): void {
    const { reps, heldSeconds } = settle(person);
    earned = { reps: earned.reps + reps, heldSeconds: earned.heldSeconds + heldSeconds };
    for (const other of others)
      Object.assign(other, { counter: rules.createCounter(), settled: NO_EARNINGS });
  }

  function replaceUser(before: Person, next: Person): void {
    others = others.map((other) => (other === next ? before : other));
    user = next;
    rival = null;
  }

  return {
    see(frame, counting) {
      const { ts } = frame;
      const bodies = [frame.keypoints, ...(frame.others ?? [])]
        .map((keypoints) => readBody({ ...frame, keypoints }))
        .filter((body) => sidesWith(body, rules.joints).length > 0);
      others = others.filter(({ body }) => Math.abs(ts - body.ts) <= LOST_AFTER_MS);
      const known = [...others];
      const seen = recognise(bodies, counting);
      if (!user) return false;

      // Outside counting, whoever is there is the user, once they have stayed there.
      const standIn =
        counting || seen.includes(user) ? null : seen.find((one) => known.includes(one));
      const successor = isOwed(user) ? null : (standIn ?? findSuccessor(user, ts, counting));
      if (successor) replaceUser(user, successor);
      if (isOwed(user)) pay(user);

      const jumped = seen.length > 0 && !seen.includes(user);
      const settled = isMidSet(user, ts) || (others.length === 0 && isPromising(user, ts));
      searching = jumped || !settled;
      closely = isBeingRefused(user, ts);
      return seen.includes(user);
    },
    interrupt() {
      for (const { counter } of user ? [user, ...others] : []) counter.interrupt();
    },
    forget() {
      [user, others, searching] = [null, [], true];
    },
    read: () => ({
      ...(user?.counter ?? nobody).read(),
      ...earned,
      attention: {
        userAt: user && placeOf(user.body),
        searching,
        closely,
        joints: rules.placementJoints,
      },
    }),
  };
}
