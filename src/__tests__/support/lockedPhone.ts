import { ledger } from '@/features/balance/ledger';
import { reconcileBlocking } from '@/features/blocking/shield';

import { seedSelection } from './selection';
import { fakeScreenTime } from './fakeScreenTime';
import { fakeStorage } from './fakeStorage';
import { forgetMemory } from './forgetfulZustand';
import { idle } from './process';

export const APP = 'app:feed';

/** What a launch or a foreground does about blocking, to the end. */
export async function foreground() {
  await reconcileBlocking();
  await idle();
}

/** A phone with one app shielded and the app's logic running, without screens. */
export async function startLockedPhone({ minutes, at = '2027-01-06T12:00:00.400Z' }) {
  jest.useFakeTimers({ now: new Date(at) });
  fakeStorage.wipe();
  fakeScreenTime.wipe();
  forgetMemory();
  fakeStorage.put('ledger', { ...ledger.get(), balanceTenths: minutes * 10 });
  seedSelection([APP]);
  await foreground();
}

export const storedMinutes = () => fakeStorage.get('ledger').balanceTenths / 10;
