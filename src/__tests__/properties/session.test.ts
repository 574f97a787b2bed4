import * as fc from 'fast-check';

import { plank, pushup, squat } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { createSession } from '@/features/session/lib/machine';
import { EXERCISES } from '@/shared/exercises';

// The user exercises without a break, in reps of 2 s, whatever happens to the app.
const FRAME_MS = 100;
const LOOP_FRAMES = 20;
const LOOPS = Object.fromEntries(
  Object.entries({ squat: squat(), pushup: pushup(), plank: plank(2000) }).map(([name, script]) => [
    name,
    perform(script, { fps: 1000 / FRAME_MS, orientation: 'landscape', distance: 3.5 }),
  ])
);
/** A rep is paid about this long after it leaves the top, so it must have been watched as long. */
const WATCHED_MS = { squat: 1200, pushup: 1100, plank: 10_000 };

const spans = (what, max) =>
  fc.record({ what: fc.constant(what), frames: fc.integer({ min: 1, max }) });
const events = fc.array(
  fc.oneof(
    { weight: 12, arbitrary: spans('seen', 130) },
    { weight: 3, arbitrary: spans('seen', 3) },
    { weight: 4, arbitrary: spans('empty', 25) },
    { weight: 3, arbitrary: spans('silent', 25) },
    { weight: 2, arbitrary: spans('frozen', 25) },
    { weight: 2, arbitrary: spans('background', 30) },
    { weight: 1, arbitrary: spans('finish', 1) }
  ),
  { maxLength: 16, size: 'max' }
);

/** Each moment at which the app's code ran, with what it showed then. */
function run(exercise, script) {
  const session = createSession(exercise);
  const moments = [];
  let index = 0;
  for (const { what, frames } of script) {
    if (what === 'finish') session.finish();
    if (what === 'background') session.pause();
    for (let left = frames; left > 0; left--) {
      const now = ++index * FRAME_MS;
      const frame = { ...LOOPS[exercise][index % LOOP_FRAMES], ts: now };
      // Frozen is a busy JavaScript thread: not even a tick.
      if (what === 'frozen') continue;
      if (what === 'silent') session.tick(now);
      else session.see(what === 'empty' ? { ...frame, keypoints: [] } : frame, now);
      moments.push({ ...session.view(), now, visible: what === 'seen' });
    }
    if (what === 'background') session.resume(index * FRAME_MS);
  }
  return moments;
}

test('no rep counts outside "active" or spans a break, and the banner is never late', () => {
  let repsPaid = 0;
  fc.assert(
    fc.property(fc.constantFrom(...EXERCISES), events, (exercise, script) => {
      const faults = [];
      let [reps, heldSeconds, lastVisibleAt, unbrokenSince] = [0, 0, 0, 0];
      for (const moment of run(exercise, script)) {
        const { now, state } = moment;
        const unseenMs = now - lastVisibleAt;
        if (state === 'active' && unseenMs > 1900) faults.push(`no banner at ${now}`);
        if (state !== 'active') unbrokenSince = now;
        if (moment.reps !== reps || moment.heldSeconds !== heldSeconds) {
          if (state !== 'active' || !moment.visible) faults.push(`paid while ${state} at ${now}`);
        }
        if (moment.reps > reps && now - unbrokenSince < WATCHED_MS[exercise]) {
          faults.push(`a rep spans a break at ${now}`);
        }
        if (moment.visible) lastVisibleAt = now;
        ({ reps, heldSeconds } = moment);
      }
      expect(faults).toEqual([]);
      repsPaid += reps;
    }),
    { numRuns: 150 }
  );
  expect(repsPaid).toBeGreaterThan(100);
});
