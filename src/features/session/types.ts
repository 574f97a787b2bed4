import type { Reading } from '@/features/counting/types';
import type { PoseFrame } from '@/features/pose/types';

export type SessionState = 'placing' | 'countdown' | 'active' | 'lostSight' | 'paused' | 'finished';

export interface SessionView extends Reading {
  state: SessionState;
  /** Whole seconds left, 5 down to 1, during the countdown. */
  countdown: number;
}

/** Every `now` is milliseconds on one clock that never runs backward. */
export interface SessionMachine {
  /** True when the frame showed the user, with the joints that the exercise needs. */
  see(frame: PoseFrame, now: number): boolean;
  /** Lets time pass: sight is lost on the clock, because a source can go silent. */
  tick(now: number): void;
  pause(): void;
  resume(now: number): void;
  finish(): void;
  view(): SessionView;
}
