import type { Exercise } from '@/shared/exercises';

import type { Scene } from './coach';
import { isCounting } from './status';

export interface Cue {
  /** For phones that vibrate instead of speaking. */
  kind: 'tick' | 'go' | 'rep' | 'advice' | 'alarm';
  words: string;
}

type Moment = Pick<Scene, 'status' | 'countdown' | 'reps' | 'heldSeconds'>;

/** What to say about a change on the screen: at most one thing, the most pressing. */
export function cueBetween(before: Moment, now: Moment, exercise: Exercise): Cue | null {
  const { kind, title, line } = now.status;
  const entered = kind !== before.status.kind;
  const retitled = title !== before.status.title;

  if (kind === 'stopped' || kind === 'starting') return null;
  if (now.reps > before.reps) {
    const words = exercise === 'plank' ? `${now.heldSeconds} seconds` : String(now.reps);
    return { kind: 'rep', words };
  }
  if (kind === 'countdown') {
    const ticked = entered || now.countdown !== before.countdown;
    return ticked ? { kind: 'tick', words: String(now.countdown) } : null;
  }
  if (isCounting(kind) && !isCounting(before.status.kind)) {
    return { kind: 'go', words: before.status.kind === 'countdown' ? 'Go' : 'Counting again' };
  }
  if (kind === 'hint') return retitled ? { kind: 'advice', words: title } : null;
  // A warning while counting stays on the screen: spoken, it would talk over the count.
  if (kind === 'counting') return null;
  if (retitled) {
    const opening = kind === 'lost' ? "Can't see you" : title;
    return { kind: kind === 'placing' ? 'advice' : 'alarm', words: `${opening}. ${line}` };
  }
  return line && line !== before.status.line ? { kind: 'advice', words: line } : null;
}
