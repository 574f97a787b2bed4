import { earnedTenths } from '@/features/balance/lib/earning';
import { TENTHS_PER_MINUTE } from '@/features/balance/lib/spending';
import { PLANK_SECONDS_PER_REP } from '@/shared/exercises';
import { formatCount } from '@/shared/format';

import type { Scene } from './coach';
import type { HoldProgress } from './holdWatch';
import { isCounting } from './status';
import { HOLD_BROKEN } from './wording';

export interface Cue {
  /** For phones that vibrate instead of speaking. An aside has no meaning without its words. */
  kind: 'tick' | 'go' | 'rep' | 'advice' | 'alarm' | 'aside';
  words: string;
}

export type HoldNews = 'started' | 'halfway' | 'broken' | 'ended';

const MINUTES_EVERY_REPS = 10;

export function minutesEarned(reps: number, rateTenths: number): string {
  return `${formatCount(earnedTenths({ reps, rateTenths }) / TENTHS_PER_MINUTE, 'minute')} earned`;
}

export function tellsMinutes({ reps, hold }: Scene): boolean {
  return hold !== null || reps % MINUTES_EVERY_REPS === 0;
}

/** The countdown and the count, which are worth saying only at the moment that they change. */
export function countCue(before: Scene, now: Scene, rateTenths: number): Cue | null {
  const { kind } = now.status;
  if (now.reps > before.reps) {
    const count = now.hold ? `${now.hold.paidSeconds} seconds` : String(now.reps);
    const minutes = tellsMinutes(now) ? `. ${minutesEarned(now.reps, rateTenths)}` : '';
    return { kind: 'rep', words: count + minutes };
  }
  if (kind === 'countdown') {
    const ticked = kind !== before.status.kind || now.countdown !== before.countdown;
    return ticked ? { kind: 'tick', words: String(now.countdown) } : null;
  }
  if (isCounting(kind) && !isCounting(before.status.kind)) {
    return { kind: 'go', words: before.status.kind === 'countdown' ? 'Go' : 'Counting again' };
  }
  return null;
}

/** What the screen advises, as it is said aloud. */
export function adviceCue({ status: { kind, title, line }, hold }: Scene): Cue | null {
  if (kind === 'fault') return { kind: 'alarm', words: `${title}. ${line}` };
  if (kind === 'lost') return { kind: 'alarm', words: `Can't see you. ${line}` };
  if (kind === 'placing') return { kind: 'advice', words: `${title}. ${line}` };
  if (kind === 'hint' || kind === 'warning') return { kind: 'advice', words: title };
  // Sight that is only at risk is no reason to interrupt a hold that is being timed.
  const atRisk = kind === 'counting' && hold?.phase !== 'holding' && line;
  return atRisk ? { kind: 'advice', words: atRisk } : null;
}

/** Once a hold has paid, its count is all that it needs. */
export function holdNewsOf(hold: HoldProgress | null): HoldNews | null {
  if (!hold || hold.phase === 'waiting') return null;
  if (hold.phase !== 'holding') return hold.phase;
  if (hold.paidSeconds > 0) return null;
  return hold.secondsToPay > PLANK_SECONDS_PER_REP / 2 ? 'started' : 'halfway';
}

/** `breakUntold` is for a hold that began again before there was time to say that it had broken. */
export function holdCue(news: HoldNews, { secondsToPay }: HoldProgress, breakUntold: boolean): Cue {
  const toGo = `${formatCount(secondsToPay, 'second')} to go`;
  const cues: Record<HoldNews, Cue> = {
    started: { kind: 'go', words: `${breakUntold ? HOLD_BROKEN.title : 'Holding'}. ${toGo}` },
    halfway: { kind: 'tick', words: toGo },
    broken: {
      kind: 'advice',
      words: `${HOLD_BROKEN.title}. The ${PLANK_SECONDS_PER_REP} seconds start again`,
    },
    ended: { kind: 'aside', words: 'Hold ended' },
  };
  return cues[news];
}
