import * as fc from 'fast-check';

import { depositSession } from '@/features/balance/deposits';
import { relockNow, startUnlock } from '@/features/blocking/unlock';

import { fakeScreenTime as phone } from '../support/fakeScreenTime';
import { fakeStorage } from '../support/fakeStorage';
import { APP, foreground, startLockedPhone, storedMinutes } from '../support/lockedPhone';
import { fillDisk, freeDisk, idle, killedAtStep } from '../support/process';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const STARTING_MINUTES = 20;

const tagged = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const mishap = fc.oneof(
  { weight: 3, arbitrary: tagged('none') },
  { weight: 3, arbitrary: tagged('kill', { step: fc.nat(36) }) },
  tagged('fullDisk'),
  tagged('refusedSchedule')
);

const steps = fc.array(
  fc.oneof(
    tagged('earn', { reps: fc.integer({ min: 1, max: 9 }), mishap }),
    { weight: 3, arbitrary: tagged('spend', { minutes: fc.integer({ min: 1, max: 8 }), mishap }) },
    tagged('relock', { mishap }),
    tagged('foreground', { mishap }),
    { weight: 3, arbitrary: tagged('wait', { seconds: fc.integer({ min: 1, max: 200 }) }) },
    tagged('moveClock', { minutes: fc.constantFrom(-60, -2, 2, 60) }),
    tagged('callbacks', { delays: fc.constantFrom([], [3 * SECOND], [SECOND, 50 * SECOND]) })
  ),
  { minLength: 5, maxLength: 30 }
);

const charge = (paid, openMs) =>
  Math.min(paid, Math.max(1, Math.ceil((openMs - 10 * SECOND) / MINUTE)));

/**
 * Keeps its own account of what the user is owed, from how long the app could really be opened.
 * That account is exact but for two cases, where it allows a range:
 * - a clock set forward during an unlock may use it up;
 * - a kill between the shield and its note, two calls in a row, may favour the user.
 */
async function play(script) {
  await startLockedPhone({ minutes: STARTING_MINUTES });
  const owed = { least: STARTING_MINUTES, most: STARTING_MINUTES };
  let unlock = null;
  let sessions = 0;

  const isOpen = () => !phone.isShielded(APP);
  function closeIfShielded() {
    if (!unlock || isOpen()) return;
    owed.least -= unlock.clockWentForward ? unlock.paid : charge(unlock.paid, unlock.openMs);
    owed.most -= unlock.noteIsTorn ? 0 : charge(unlock.paid, unlock.openMs);
    unlock = null;
  }

  // The shield can go up and come down again within one step, so watch every native call.
  phone.beforeCall = (name) => {
    closeIfShielded();
    if (name === 'resetBlocks') {
      const { id, minutesSpent } = fakeStorage.get('ledger').unlock;
      unlock = { id, paid: minutesSpent, openMs: 0 };
    }
  };

  async function suffer({ type, step }, task) {
    if (type === 'fullDisk') fillDisk();
    phone.refuses = () => type === 'refusedSchedule';
    if (type === 'kill') await killedAtStep(step, task);
    else await task().catch(() => undefined);
    await idle();
    freeDisk();
    phone.refuses = () => false;
    closeIfShielded();
    if (!unlock) return;
    const note = phone.defaults.get('earnedTimeNote');
    unlock.noteIsTorn = note?.unlockId !== unlock.id || 'unusedMs' in note;
    expect(!unlock.noteIsTorn || type === 'kill').toBe(true);
    if (type !== 'kill') {
      expect(unlock.openMs).toBeLessThan(unlock.paid * MINUTE);
      unlock.clockWentBack = false;
    }
  }

  // Whatever the user does in the app comes after a foreground.
  const inApp = (step, task) =>
    suffer(step.mishap, async () => {
      await foreground();
      await task();
    });

  const act = {
    async earn(step) {
      const at = new Date().toISOString();
      const id = `session-${sessions++}`;
      const session = { id, exercise: 'squat', startedAt: at, savedAt: at, heldSeconds: 0 };
      await inApp(step, () => depositSession({ ...session, reps: step.reps, rateTenths: 10 }));
      if (fakeStorage.get('ledger').lastDeposit?.id !== id) {
        expect(['kill', 'fullDisk']).toContain(step.mishap.type);
        return;
      }
      owed.least += step.reps;
      owed.most += step.reps;
    },
    spend: (step) => inApp(step, () => startUnlock(step.minutes)),
    relock: (step) => inApp(step, relockNow),
    foreground: (step) => inApp(step, async () => {}),
    wait({ seconds }) {
      for (let second = 0; second < seconds; second++) {
        phone.sleep(SECOND);
        if (!unlock) continue;
        unlock.openMs += SECOND;
        const overMs = unlock.openMs - unlock.paid * MINUTE;
        if (isOpen() && !unlock.clockWentBack && !unlock.lostCallback) {
          expect(overMs).toBeLessThan(5 * SECOND);
        }
        if (!isOpen() && !unlock.clockWentForward) expect(overMs).toBeGreaterThanOrEqual(0);
        closeIfShielded();
      }
    },
    moveClock({ minutes }) {
      if (unlock && minutes < 0) unlock.clockWentBack = true;
      if (unlock && minutes > 0) unlock.clockWentForward = true;
      phone.moveClock(minutes * MINUTE);
      closeIfShielded();
    },
    callbacks({ delays }) {
      phone.deliver = () => {
        if (unlock && delays.length === 0) unlock.lostCallback = true;
        return delays;
      };
    },
  };

  for (const step of script) {
    await act[step.type](step);
    expect(storedMinutes()).toBeGreaterThanOrEqual(0);
    expect(isOpen()).toBe(unlock !== null);
  }

  await act.relock({ mishap: { type: 'none' } });
  expect(isOpen()).toBe(false);
  expect(storedMinutes()).toBeGreaterThanOrEqual(owed.least);
  expect(storedMinutes()).toBeLessThanOrEqual(owed.most);
  return owed;
}

// The library turns an error in some native calls, and so a kill there, into a warning.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('no minute is lost or paid twice, and apps are not open past the paid time', async () => {
  const runs = [];
  await fc.assert(
    fc.asyncProperty(steps, async (script) => void runs.push(await play(script))),
    { numRuns: 200 }
  );
  // The ranges above must stay the exception, or this would prove little.
  expect(runs.filter(({ least, most }) => least === most).length).toBeGreaterThan(100);
});

test.each(['spend', 'relock'])('a kill before any step of a %s costs no minute', async (type) => {
  for (let step = 0; step < 70; step++) {
    const killed = { type, minutes: 6, mishap: { type: 'kill', step } };
    const opening = [
      { type: 'spend', minutes: 6, mishap: { type: 'none' } },
      { type: 'wait', seconds: 120 },
    ];
    await play([...(type === 'relock' ? opening : []), killed, { type: 'wait', seconds: 400 }]);
  }
});
