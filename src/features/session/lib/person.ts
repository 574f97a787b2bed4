import type { Body } from '@/features/counting/body/body';
import { mismatch } from '@/features/counting/body/identity';
import type { Activity, Counter, ExerciseRules, Reading } from '@/features/counting/types';

export type Earnings = Pick<Reading, 'reps' | 'heldSeconds'>;

export const NO_EARNINGS: Earnings = { reps: 0, heldSeconds: 0 };

const PAUSE_IN_SET_MS = 3000;
/** Someone who has been down for longer than this may have sat down. */
const USUAL_REP_MS = 3000;
const TRAIL_MS = 700;

/** Someone in the picture. Each has their own counter, so that no rep is made of two people. */
export interface Person {
  body: Body;
  /** The bodies before that one, for a moment. */
  trail: Body[];
  counter: Counter;
  /** Tells what they are doing while nothing counts, and is never paid. */
  rehearsal: Counter;
  /** From whichever of the two was fed last. */
  reading: Reading;
  /** When they last made a rep or a second, paid or not, and when they last began to work. */
  scoredAt: number;
  startedAt: number;
  /** What their counter stood at when it was last paid. */
  settled: Earnings;
}

export function createPerson(body: Body, { createCounter }: ExerciseRules): Person {
  const counter = createCounter();
  return {
    body,
    trail: [],
    counter,
    rehearsal: createCounter(),
    reading: counter.read(),
    scoredAt: -Infinity,
    startedAt: -Infinity,
    settled: NO_EARNINGS,
  };
}

/** Over 1 is someone else. If a jump to someone alike was let through, the jump back is too. */
export function mismatchWith({ body, trail }: Person, seen: Body): number {
  const latest = mismatch(body, seen);
  return latest > 1 && trail.some((earlier) => mismatch(earlier, seen) <= 1) ? 1 : latest;
}

function exceeds(now: Earnings, before: Earnings): boolean {
  return now.reps > before.reps || now.heldSeconds > before.heldSeconds;
}

export function notePose(person: Person, body: Body, counting: boolean): void {
  const counter = counting ? person.counter : person.rehearsal;
  const before = counter.read();
  counter.update(body);
  const now = counter.read();
  person.trail = [...person.trail, person.body].filter(
    ({ ts }) => Math.abs(body.ts - ts) <= TRAIL_MS
  );
  person.body = body;
  if (now.activity === 'working' && person.reading.activity !== 'working')
    person.startedAt = body.ts;
  person.reading = now;
  if (exceeds(now, before)) person.scoredAt = body.ts;
}

/** What they are doing, where a rep that never ends is no longer taken for work. */
export function activityOf({ reading, startedAt, scoredAt }: Person, ts: number): Activity {
  const stuck = reading.activity === 'working' && ts - Math.max(startedAt, scoredAt) > USUAL_REP_MS;
  return stuck ? 'ready' : reading.activity;
}

export function isMidSet({ scoredAt }: Person, ts: number): boolean {
  return ts - scoredAt <= PAUSE_IN_SET_MS;
}

/** True in a rep that may well count. Someone who only fidgets has had tries refused. */
export function isPromising(person: Person, ts: number): boolean {
  const fidgets = person.scoredAt === -Infinity && Boolean(person.reading.lastTry?.refusedBy);
  return !fidgets && activityOf(person, ts) === 'working';
}

/** True when a set is going wrong, which may be only one misread pose that the source repeats. */
export function isBeingRefused(person: Person, ts: number): boolean {
  const { lastTry } = person.reading;
  return isMidSet(person, ts) && Boolean(lastTry?.refusedBy) && lastTry?.to === ts;
}

export function isOwed({ counter, settled }: Person): boolean {
  return exceeds(counter.read(), settled);
}

/** Returns what the person has done since they were last settled. */
export function settle(person: Person): Earnings {
  const { reps, heldSeconds } = person.counter.read();
  const { settled } = person;
  person.settled = { reps, heldSeconds };
  return { reps: reps - settled.reps, heldSeconds: heldSeconds - settled.heldSeconds };
}
