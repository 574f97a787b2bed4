import { stand } from '@/features/pose/scripted/moves';

import { launchApp, seedOnboarded, tap } from './app';
import { fakeCamera } from './fakeCamera';

export const BANNER = "Step back — we can't see you";

/** Long enough to be placed and to wait out the countdown. */
export const READY_MS = 6500;

/** From Home, as a user would. */
export async function openSession(name, preferences = {}) {
  seedOnboarded(preferences);
  await launchApp();
  await tap('Earn minutes');
  await tap(name);
}

export async function startSquats(preferences = {}) {
  await openSession('Squats', preferences);
  await fakeCamera.play(stand(READY_MS));
}
