import { recoverSession } from '@/features/balance/deposits';
import { bankSession, payUnpaid, saveRep } from '@/features/session/banking';

import { forgetMemory } from '../support/forgetfulZustand';
import { finishedSession } from '../support/history';
import { storedMinutes } from '../support/lockedPhone';
import { fillDisk, freeDisk, idle } from '../support/process';

/** Two of its three reps are saved, and its Finish is not. */
async function failToBank() {
  jest.useFakeTimers();
  await saveRep(finishedSession(2, { id: 'earlier' }));
  fillDisk();
  await bankSession(finishedSession(3, { id: 'earlier' }), false);
  freeDisk();
}

afterEach(idle);

test("the next session's first rep pays an unpaid one in full, so a kill loses neither", async () => {
  await failToBank();
  await saveRep(finishedSession(1, { id: 'later' }));
  await idle();
  forgetMemory();
  await recoverSession();
  expect(storedMinutes()).toBe(4);
});

test('a retry in the middle of the next session pays nothing twice', async () => {
  await failToBank();
  await saveRep(finishedSession(1, { id: 'later' }));
  await payUnpaid();
  await bankSession(finishedSession(2, { id: 'later' }), false);
  expect(storedMinutes()).toBe(5);
});
