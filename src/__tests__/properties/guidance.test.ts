import * as fc from 'fast-check';

import {
  getDown,
  getUp,
  hold,
  plank,
  pushup,
  seenAs,
  squat,
  stand,
} from '@/features/pose/scripted/moves';
import { noticeOf } from '@/features/session/lib/status';

import { COUNTDOWN, FILMING, scenesAtHome, spokenIn, wholeVisit } from '../support/coaching';
import { nudgePhone } from '../support/otherMoves';

const TRIES = 6;
const PLANK_MS = 12_000;
/** Placed, counted down and in the start pose, even at 2 frames a second. */
const READY_MS = 8000;

const between = (min, max) => fc.integer({ min, max });
const share = (min, max) =>
  between(Math.round(min * 100), Math.round(max * 100)).map((percent) => percent / 100);
const only = (record) => fc.record(record, { noNullPrototype: true });

const GOOD_FORM = {
  squat: only({ depth: share(0.5, 1) }),
  pushup: only({ bottom: between(70, 95), kind: fc.constantFrom('full', 'knee') }),
  plank: only({ hipAngle: between(172, 180), kind: fc.constantFrom('forearm', 'high') }),
};
const BAD_FORM = {
  squat: fc.oneof(
    only({ depth: share(0.17, 0.22) }),
    only({ depth: share(0.6, 1), riseTo: share(0.2, 0.35) })
  ),
  pushup: fc.oneof(
    only({ bottom: between(119, 128) }),
    only({ bottom: between(65, 85), top: between(120, 140) })
  ),
  plank: only({ hipAngle: between(125, 155), bend: fc.constantFrom('pike', 'sag') }),
};

const VIEWS = { squat: between(0, 90), pushup: between(60, 120), plank: between(60, 120) };

function setsOf(exercise, changes = {}) {
  return only({
    exercise: fc.constant(exercise),
    form: GOOD_FORM[exercise],
    ms: between(1500, 3000),
    yaw: VIEWS[exercise],
    seed: between(1, 1000),
    ...changes,
  });
}

const FAULTS = {
  form: (exercise) => ({ form: BAD_FORM[exercise] }),
  framing: () => ({
    slip: fc.oneof(
      only({ pitch: between(-35, 35) }),
      only({ pan: between(-45, 45) }),
      only({ distance: share(-1.7, 0) })
    ),
  }),
  light: () => ({
    light: only({
      brightness: share(0.02, 0.3),
      confidence: share(0.2, 0.55),
      noise: between(1, 3),
    }),
  }),
  pace: () => ({ ms: between(700, 1300), fps: between(2, 4) }),
};

function moves({ exercise, form, ms }) {
  if (exercise === 'plank') return plank(PLANK_MS, form);
  return { squat, pushup }[exercise]({ reps: TRIES, ms, ...form });
}

/** Very fast tries take a dozen frames to notice, and coming too close looks like finishing at first. */
function soonestMs({ exercise, fps = 15, slip }) {
  return slip?.distance && exercise !== 'plank' ? 4500 : 12_000 / fps;
}

const anyOf = (setsFor) => fc.oneof(...Object.keys(FILMING).map(setsFor));

test.each(Object.keys(FAULTS))(
  'with a fault of %s, the set counts or a reason is shown and spoken in time',
  (fault) => {
    let explained = 0;
    const sets = anyOf((exercise) => setsOf(exercise, FAULTS[fault](exercise)));
    fc.assert(
      fc.property(sets, (set) => {
        const { exercise, ms, yaw, seed, fps = 15, slip = {}, light = {} } = set;
        const start =
          exercise === 'squat'
            ? stand(500)
            : getDown(moves(exercise === 'plank' ? { exercise } : set), 500);
        const script = [
          start,
          hold(READY_MS - 800),
          nudgePhone(slip, 300),
          seenAs(light, [moves(set), hold(4000)]),
        ];
        const scenes = scenesAtHome(exercise, script, { yaw, seed, fps }).filter(
          ({ at }) => at >= READY_MS - 800
        );
        const first = scenes[0];

        // The moment by which two tries, or 3 s of a plank, have gone unpaid.
        const behind = scenes.find(({ at, reps, heldSeconds }) => {
          const workedMs = Math.min(at - READY_MS, exercise === 'plank' ? PLANK_MS : TRIES * ms);
          return exercise === 'plank'
            ? workedMs / 1000 - (heldSeconds - first.heldSeconds) > 3
            : Math.floor((workedMs - 1000 / fps) / ms) - reps >= 2;
        });
        if (!behind) return;
        explained++;
        const soFar = scenes.filter(
          ({ at }) => at <= Math.max(behind.at, READY_MS + soonestMs(set))
        );
        const shown = soFar.flatMap(({ status }) => noticeOf(status)?.words ?? []);
        const spoken = spokenIn(soFar).join(' | ');
        expect(shown.filter((words) => spoken.includes(words))).not.toEqual([]);
      }),
      { numRuns: 18 }
    );
    expect(explained).toBeGreaterThan(1);
  }
);

test('a clean set hears nothing but the countdown, its count and its minutes', () => {
  const PROGRESS =
    /^(\d+( seconds)?(\. )?)?([\d.]+ minutes? earned)?$|^(Holding\. )?\d+ seconds to go$|^Hold ended$/;
  fc.assert(
    fc.property(
      anyOf((exercise) => setsOf(exercise, { ms: between(900, 4000) })),
      (set) => {
        const { exercise, yaw, seed } = set;
        const work = moves(set);
        const script = {
          squat: [stand(7000), work, stand(1000)],
          pushup: [getDown(work), hold(5000), work, hold(500), getUp()],
          plank: [getDown(work), hold(2500), work, getUp()],
        }[exercise];
        const scenes = scenesAtHome(exercise, wholeVisit(script), { yaw, seed });
        const spoken = spokenIn(scenes);
        expect(spoken.slice(0, COUNTDOWN.length)).toEqual(COUNTDOWN);
        expect(spoken.slice(COUNTDOWN.length).filter((words) => !PROGRESS.test(words))).toEqual([]);
        expect(scenes.at(-1).reps).toBe(exercise === 'plank' ? 1 : TRIES);
      }
    ),
    { numRuns: 15 }
  );
});
