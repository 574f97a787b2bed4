import type { PoseFrame } from '@/features/pose/types';

import type { UserReading } from './lib/user';

export type SessionState = 'placing' | 'countdown' | 'active' | 'lostSight' | 'paused' | 'finished';

export interface SessionView extends UserReading {
  state: SessionState;
  /** Whole seconds left, 5 down to 1, during the countdown. */
  countdown: number;
}

/** Every `now` is milliseconds on one clock that never runs backward. */
export interface SessionMachine {
  see(frame: PoseFrame, now: number): void;
  /** Lets time pass: sight is lost on the clock, because a source can go silent. */
  tick(now: number): void;
  pause(): void;
  resume(now: number): void;
  finish(): void;
  view(): SessionView;
}
