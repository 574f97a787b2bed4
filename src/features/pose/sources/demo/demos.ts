import type { Exercise } from '@/shared/exercises';

import {
  getDown,
  getUp,
  hold,
  plank,
  pushup,
  seenAs,
  silent,
  squat,
  stand,
} from '../../scripted/moves';
import type { Filming, Script } from '../../scripted/types';
import { walkBack, walkOut, walkTo } from '../../scripted/walking';
import type { Tilt } from '../../types';

export interface Demo {
  /** Played once, through the placement and the countdown. */
  opening: Script;
  /** Played over and over. It begins and ends as the opening ends. */
  round: Script;
  filming: Partial<Filming>;
  /** What a phone's gravity sensor would add to each frame. */
  tilt?: Tilt;
}

const UNTIL_COUNTING_MS = 6500;
const REST_MS = 3000;

const ON_THE_FLOOR = { yaw: 80, height: 0.7, pitch: 0, distance: 2.2 };
const pushups = pushup({ reps: 5, flare: 25 });
const planking = plank(32_000);

const SETS: Record<Exercise, { set: Script; filming: Partial<Filming> }> = {
  squat: { set: squat({ reps: 5 }), filming: { yaw: 40, distance: 2.2, height: 0.9 } },
  pushup: {
    set: [getDown(pushups), hold(600), pushups, hold(600), getUp()],
    filming: ON_THE_FLOOR,
  },
  plank: { set: [getDown(planking), planking, getUp()], filming: ON_THE_FLOOR },
};

const still = stand(60_000);

/** Ways for a session to go wrong, by the name that the address gives. */
const TROUBLES = new Map<unknown, Partial<Demo>>([
  ['silent', { round: silent(60_000) }],
  ['empty', { opening: still, round: still, filming: { signal: 'absent' } }],
  ['edge', { opening: [stand(UNTIL_COUNTING_MS), walkTo({ x: 1.1 })], round: still }],
  ['away', { round: [walkOut(), hold(60_000), walkBack()] }],
  ['shallow', { round: squat({ depth: 0.18 }) }],
  ['broken', { round: [getDown(planking), plank(6000), getUp()] }],
  ['leaning', { round: still, tilt: { lean: 55, roll: 0, handled: false } }],
  ['close', { round: [walkTo({ z: -1.75 }), hold(60_000), walkBack()] }],
  ['dark', { round: seenAs({ brightness: 0.04, confidence: 0.3 }, still) }],
]);

export function demoFor(exercise: Exercise, trouble?: unknown): Demo {
  const { set, filming } = SETS[exercise];
  const changes = TROUBLES.get(trouble);
  return {
    opening: stand(UNTIL_COUNTING_MS),
    round: [set, stand(REST_MS), walkOut(), hold(REST_MS), walkBack(), stand(REST_MS / 2)],
    ...changes,
    filming: { ...filming, ...changes?.filming },
  };
}
