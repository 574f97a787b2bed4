import type { Reading } from '@/features/counting/types';
import { PLANK_SECONDS_PER_REP } from '@/shared/exercises';

/** Where a held exercise stands. */
export interface HoldProgress {
  /** 'broken' and 'ended' pass after a few seconds. A broken hold lost time that was not yet paid. */
  phase: 'waiting' | 'holding' | 'broken' | 'ended';
  /** The paid seconds of this hold. */
  paidSeconds: number;
  secondsToPay: number;
}

/** A body passes through the position on its way down or up, which is no hold to announce. */
const STARTED_AFTER_SECONDS = 0.5;
/** Someone who stops on hearing the count takes about this long to come down. */
const MIN_LOST_SECONDS = 3;
/** The reason for a break comes a moment after it, and is the thing to hear first. */
const WAIT_FOR_REASON_MS = 250;
const SHOW_END_MS = 4000;

/** Turns a hold's readings into what the user must be told: its start, its next pay and its end. */
export function createHoldWatch(): (reading: Reading, now: number) => HoldProgress {
  let hold: { started: boolean; repsBefore: number; unpaidSeconds: number } | null = null;
  let end: { at: number; phase: 'broken' | 'ended' } | null = null;
  let shown: HoldProgress | null = null;

  return ({ activity, progress, reps }, now) => {
    if (activity === 'working') {
      hold ??= { started: false, repsBefore: reps, unpaidSeconds: 0 };
      hold.unpaidSeconds = progress * PLANK_SECONDS_PER_REP;
      hold.started ||= hold.unpaidSeconds >= STARTED_AFTER_SECONDS;
    } else if (hold) {
      const finished = reps > hold.repsBefore && hold.unpaidSeconds < MIN_LOST_SECONDS;
      if (hold.started) end = { at: now, phase: finished ? 'ended' : 'broken' };
      hold = null;
    }
    if (shown && end && now - end.at < WAIT_FOR_REASON_MS) return shown;

    const idle = end && now - end.at < SHOW_END_MS ? end.phase : 'waiting';
    shown = {
      phase: hold?.started ? 'holding' : idle,
      paidSeconds: (reps - (hold?.repsBefore ?? reps)) * PLANK_SECONDS_PER_REP,
      secondsToPay: Math.ceil(PLANK_SECONDS_PER_REP - (hold?.unpaidSeconds ?? 0)),
    };
    return shown;
  };
}
