import { randomUUID } from 'expo-crypto';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { rates } from '@/features/balance/rates';
import type { OpenSession } from '@/features/balance/types';
import type { PoseSourceProps } from '@/features/pose/types';
import { uptimeMs } from '@/shared/clock';
import type { Exercise } from '@/shared/exercises';
import { preferences } from '@/shared/preferences';

import { bankSession, saveRep } from './banking';
import { cuePlayer } from './cues/player';
import { createCoach, type Scene } from './lib/coach';
import { createVoice } from './lib/voice';

const TICK_MS = 100;

export interface LiveSession extends Pick<
  PoseSourceProps,
  'exercise' | 'attention' | 'onFrame' | 'onFault'
> {
  /** The rate as it stood when the session began. */
  rateTenths: number;
  /** Changes with every frame: select from it only what is shown. */
  scene: StoreApi<Scene>;
  /** Deposits what was earned. Only the first call does anything. */
  finish(): void;
}

/** Runs one session outside React: its clock, its cues, its saves and its deposit. */
export function startSession(exercise: Exercise): LiveSession {
  const rateTenths = rates.get()[exercise];
  const opening = { id: randomUUID(), exercise, rateTenths, startedAt: new Date().toISOString() };
  const coach = createCoach(exercise, uptimeMs());
  const scene = createStore(() => coach.sceneAt(uptimeMs()));
  const voice = createVoice(scene.getState(), uptimeMs(), rateTenths);
  let finishedByUser = false;

  function record({ reps, heldSeconds }: Scene): OpenSession {
    return { ...opening, reps, heldSeconds, savedAt: new Date().toISOString() };
  }

  function step(change?: (now: number) => void): void {
    const before = scene.getState();
    if (before.state === 'finished') return;
    const now = uptimeMs();
    change?.(now);
    const after = coach.sceneAt(now);

    if (after.state === 'finished') {
      clearInterval(ticker);
      appState.remove();
      void bankSession(record(after), !finishedByUser);
    } else if (after.reps > before.reps) {
      void saveRep(record(after));
    }
    scene.setState(after);

    const cue = voice(after, now);
    if (cue) cuePlayer.play(cue, preferences.get().spokenCues);
    else if (after.status.kind === 'stopped' && after.state !== before.state) cuePlayer.stop();
  }

  // "Inactive", as under a notification, is no pause: the camera keeps running.
  function follow(state: AppStateStatus): void {
    if (state === 'background') step(coach.pause);
    if (state === 'active') step(coach.resume);
  }

  const ticker = setInterval(() => step(), TICK_MS);
  const appState = AppState.addEventListener('change', follow);
  follow(AppState.currentState);

  return {
    exercise,
    rateTenths,
    scene,
    attention: () => scene.getState().attention,
    onFrame: (frame) => step((now) => coach.see(frame, now)),
    onFault: (fault) => step((now) => coach.fault(fault, now)),
    finish() {
      finishedByUser = true;
      step(coach.finish);
    },
  };
}
