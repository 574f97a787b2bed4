import * as fc from 'fast-check';

import { depositSession } from '@/features/balance/deposits';
import { relockNow, startUnlock } from '@/features/blocking/unlock';

import { fakeScreenTime as phone } from '../support/fakeScreenTime';
import { fakeStorage } from '../support/fakeStorage';
import { forgetMemory } from '../support/forgetfulZustand';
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
    { weight: 2, arbitrary: tagged('moveClock', { minutes: fc.constantFrom(-120, -2, 2, 60) }) },
    { weight: 2, arbitrary: tagged('reboot') },
    tagged('callbacks', { delays: fc.constantFrom([], [3 * SECOND], [SECOND, 50 * SECOND]) })
  ),
  { minLength: 5, maxLength: 30 }
);

const charge = (paid, openMs) =>
  Math.min(paid, Math.max(1, Math.ceil((openMs - 10 * SECOND) / MINUTE)));

/**
 * Whether a phone that nobody had meddled with could show these clocks after the last saved check:
 * one that rebooted since, or one that has been on for too long to have.
 */
function clocksLookHonest() {
  const { endsAt, remainingMs, uptimeMs } = fakeStorage.get('ledger').unlock;
  const uptimeNowMs = phone.clock.uptimeMs();
  const wallPassedMs = Date.now() - (Date.parse(endsAt) - remainingMs);
  const neededMs = uptimeNowMs < uptimeMs ? uptimeNowMs : uptimeNowMs - uptimeMs;
  return wallPassedMs >= neededMs - 5 * SECOND || uptimeNowMs >= Math.max(uptimeMs, remainingMs);
}

/**
 * Keeps its own account of what the user is owed, from how long the app could really be opened.
 * That account is exact but for three cases, where it allows a range:
 * - a clock set forward during an unlock may use it up, as may one set back after a reboot;
 * - a reboot that leaves both clocks looking honest hides the time that they cannot show;
 * - a kill between the shield and its note, two calls in a row, may favour the user.
 */
async function play(script) {
  await startLockedPhone({ minutes: STARTING_MINUTES });
  const owed = { least: STARTING_MINUTES, most: STARTING_MINUTES };
  let unlock = null;
  let sessions = 0;
  let hasRebooted = false;

  const isOpen = () => !phone.isShielded(APP);
  const provenOpenMs = () => unlock.openMs - unlock.hiddenMs;
  function closeIfShielded() {
    if (!unlock || isOpen()) return;
    const mayBeUsedUp = unlock.clockWentForward || (hasRebooted && unlock.setBackMs > 0);
    owed.least -= mayBeUsedUp ? unlock.paid : charge(unlock.paid, unlock.openMs);
    owed.most -= unlock.noteIsTorn ? 0 : charge(unlock.paid, provenOpenMs());
    unlock = null;
  }

  // The shield can go up and come down again within one step, so watch every native call.
  phone.beforeCall = (name) => {
    closeIfShielded();
    if (name === 'resetBlocks') {
      const { id, minutesSpent } = fakeStorage.get('ledger').unlock;
      unlock = { id, paid: minutesSpent, openMs: 0, setBackMs: 0, hiddenMs: 0 };
    }
  };

  async function suffer({ type, step }, task) {
    if (unlock?.sawReboot && clocksLookHonest()) unlock.hiddenMs = unlock.setBackMs;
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
      expect(provenOpenMs()).toBeLessThan(unlock.paid * MINUTE);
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
          expect(overMs - unlock.hiddenMs).toBeLessThan(5 * SECOND);
        }
        if (!isOpen() && !unlock.clockWentForward) expect(overMs).toBeGreaterThanOrEqual(0);
        closeIfShielded();
      }
    },
    moveClock({ minutes }) {
      if (unlock && minutes < 0) {
        unlock.clockWentBack = true;
        unlock.setBackMs -= minutes * MINUTE;
      }
      if (unlock && minutes > 0) unlock.clockWentForward = true;
      phone.moveClock(minutes * MINUTE);
      closeIfShielded();
    },
    reboot() {
      hasRebooted = true;
      if (unlock) unlock.sawReboot = true;
      phone.reboot();
      forgetMemory();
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

test('no order of using the time, setting the clock back hours and rebooting gains any', async () => {
  const fine = { mishap: { type: 'none' } };
  const meddling = fc.oneof(
    tagged('wait', { seconds: fc.integer({ min: 20, max: 400 }) }),
    tagged('moveClock', { minutes: fc.constant(-120) }),
    tagged('reboot'),
    fc.constantFrom({ type: 'foreground', ...fine }, { type: 'spend', minutes: 10, ...fine })
  );
  await fc.assert(
    fc.asyncProperty(fc.array(meddling, { minLength: 3, maxLength: 8 }), async (script) => {
      await play([{ type: 'spend', minutes: 10, ...fine }, ...script]);
    }),
    { numRuns: 150 }
  );
});
