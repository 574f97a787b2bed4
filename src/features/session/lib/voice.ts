import { clamp } from '@/shared/math';

import type { Scene } from './coach';
import {
  adviceCue,
  countCue,
  type Cue,
  holdCue,
  type HoldNews,
  holdNewsOf,
  minutesEarned,
  tellsMinutes,
} from './cues';
import { isCounting, type Status } from './status';

/** Give it every scene in turn. It answers with what to start saying, if anything. */
type Voice = (scene: Scene, now: number) => Cue | null;

// About how long the system's voices take.
const WORD_MS = 330;
const SENTENCE_END_MS = 250;

// In a fast set the next count would cut advice short, so it waits until that count is overdue.
const OVERDUE_SHARE = 1.2;
const MAX_WAIT_FOR_COUNT_MS = 1300;

/** Time to prop the phone and walk back. */
const PLACING_PATIENCE_MS = 6000;
/** Time for the next rep to count, or for someone who has come to the phone to press Finish. */
const PATIENCE_MS = 3000;
const REPEAT_REASON_MS = 5000;
/** Someone who is out of view or standing by may only be resting. */
const REPEAT_REMINDER_MS = 12_000;
/** A pause this long ends a set. */
const REST_MS = 2500;

const SIGNS_OF_FINISHING: Status['cause'][] = ['standing', 'back', 'handled'];

export function speakingMs(words: string): number {
  return words.split(' ').length * WORD_MS + words.split('. ').length * SENTENCE_END_MS;
}

const givesReason = ({ kind }: Status): boolean => kind === 'hint' || kind === 'warning';

/** How long advice waits, in case the user is about to put the matter right unasked. */
function patienceMs({ kind, cause }: Status, cameFrom: Scene, nextCountMs: number): number {
  if (kind === 'counting') return clamp(nextCountMs, PATIENCE_MS, REPEAT_REMINDER_MS);
  if (kind === 'placing') return cameFrom.state === 'countdown' ? 0 : PLACING_PATIENCE_MS;
  const finishing = SIGNS_OF_FINISHING.includes(cause) && cameFrom.hold?.phase !== 'holding';
  return finishing ? PATIENCE_MS : 0;
}

/**
 * Decides when to speak. A count cuts in at once, and everything else waits for silence: first
 * the reason why nothing counts, again and again while it holds, then news of a hold, then the
 * minutes earned.
 */
export function createVoice(first: Scene, startedAt: number, rateTenths: number): Voice {
  let before = first;
  let cameFrom = first;
  let silentAt = startedAt;
  let countedAt = startedAt;
  /** How long after the last count the next is overdue, going by the one before. */
  let nextCountMs = 0;
  let waitingSince = startedAt;
  let advised: { words: string; at: number } | null = null;
  let holdNews: HoldNews | null = null;
  let breakUntold = false;
  let repsTotalled = 0;

  function follow(scene: Scene, now: number): void {
    const { kind, line } = scene.status;
    if (scene.reps > before.reps) {
      nextCountMs = before.reps > 0 ? (now - countedAt) * OVERDUE_SHARE : 0;
      countedAt = waitingSince = now;
      if (tellsMinutes(scene)) repsTotalled = scene.reps;
    }
    if (kind !== before.status.kind) {
      cameFrom = before;
      waitingSince = now;
      // Losing sight afresh is news, however lately it was last said.
      if (!isCounting(kind)) advised = null;
    }
    if (kind === 'counting' && line !== before.status.line) waitingSince = now;
    const news = holdNewsOf(scene.hold);
    if (news !== holdNewsOf(before.hold)) {
      breakUntold = holdNews === 'broken';
      holdNews = news;
    }
  }

  function advise(scene: Scene, now: number): Cue | null {
    const cue = adviceCue(scene);
    if (!cue || now - waitingSince < patienceMs(scene.status, cameFrom, nextCountMs)) return null;
    const repeatMs = givesReason(scene.status) ? REPEAT_REASON_MS : REPEAT_REMINDER_MS;
    if (advised?.words === cue.words && now - advised.at < repeatMs) return null;
    advised = { words: cue.words, at: now };
    return cue;
  }

  function tellHold({ hold, status }: Scene): Cue | null {
    if (!hold || !holdNews || !isCounting(status.kind)) return null;
    const cue = holdCue(holdNews, hold, breakUntold);
    holdNews = null;
    return cue;
  }

  function tellMinutes({ reps, activity, status }: Scene, now: number): Cue | null {
    const resting = activity !== 'working' && !givesReason(status) && now - countedAt >= REST_MS;
    const running = isCounting(status.kind) || status.kind === 'lost';
    if (reps === repsTotalled || !resting) return null;
    repsTotalled = reps;
    return running ? { kind: 'aside', words: minutesEarned(reps, rateTenths) } : null;
  }

  return (scene, now) => {
    follow(scene, now);
    const count = countCue(before, scene, rateTenths);
    before = scene;
    const mustWait =
      now < Math.max(silentAt, countedAt + Math.min(nextCountMs, MAX_WAIT_FOR_COUNT_MS));
    const cue =
      count ??
      (mustWait ? null : (advise(scene, now) ?? tellHold(scene) ?? tellMinutes(scene, now)));
    if (cue) silentAt = now + speakingMs(cue.words);
    return cue;
  };
}
