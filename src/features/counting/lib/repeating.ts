import type { Counter } from '../types';
import type { Body } from '../body/body';
import { createHintSlot } from './hints';

export interface Verdict {
  progress: number;
  /** This frame completes a rep. */
  paid?: boolean;
  hint?: string;
}

/** Follows the reps of one unbroken stretch of sight, a frame at a time. */
export type Judge = (body: Body) => Verdict;

/** A counter for an exercise done in reps. An interruption starts a fresh judge, with no memory. */
export function createRepCounter(createJudge: () => Judge): Counter {
  const hints = createHintSlot();
  let judge = createJudge();
  let reps = 0;
  let progress = 0;
  let ts = 0;
  return {
    update(body) {
      const verdict = judge(body);
      ts = body.ts;
      progress = verdict.progress || 0;
      if (verdict.hint) hints.show(verdict.hint, ts);
      if (!verdict.paid) return;
      reps++;
      hints.clear();
    },
    interrupt() {
      judge = createJudge();
      progress = 0;
      hints.clear();
    },
    read: () => ({
      reps,
      heldSeconds: 0,
      progress,
      hint: hints.at(ts),
      activity: progress > 0.1 ? 'working' : 'ready',
    }),
  };
}
