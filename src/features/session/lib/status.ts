import type { LimbJoint } from '@/features/pose/types';

import type { SessionView } from '../types';
import type { CameraHealth } from './cameraWatch';
import type { Cause, Guidance } from './guide';
import type { HoldProgress } from './holdWatch';
import { stopsCounting } from './phoneStance';
import {
  findingLine,
  HOLD_BROKEN,
  LOST_SIGHT_BANNER,
  SLOW_DOWN,
  TROUBLE_WORDS,
  warningLine,
} from './wording';

/** 'hint' blames the user's form or pace for what does not count, and 'warning' the picture or phone. */
export type StatusKind =
  | 'stopped'
  | 'fault'
  | 'starting'
  | 'placing'
  | 'countdown'
  | 'lost'
  | 'warning'
  | 'hint'
  | 'broken'
  | 'counting';

/** The one thing that the Session screen is telling the user. */
export interface Status {
  kind: StatusKind;
  title: string;
  line: string | null;
  /** What the words are about, when they are about the picture or the phone. */
  cause: Cause | null;
}

interface Situation {
  view: Pick<SessionView, 'state' | 'hint'>;
  camera: Pick<CameraHealth, 'trouble' | 'starting'>;
  guidance: Guidance;
  /** The joints to ask for. */
  joints: LimbJoint[];
  /** Null for an exercise done in reps. */
  hold: HoldProgress | null;
  tooFast: boolean;
}

/** These make good form look bad, so correcting the user's form would not help. */
const DISTORTING: (Cause | null)[] = ['dark', 'faint', 'upperBody', 'leaning', 'rolled'];

function status(
  kind: StatusKind,
  title: string,
  line: string | null = null,
  cause: Cause | null = null
): Status {
  return { kind, title, line, cause };
}

function guided(kind: StatusKind, title: string, line: string | null, { cause }: Guidance): Status {
  return status(kind, title, line, line ? cause : null);
}

/** Why nothing counts, if there is a reason, or else that all is well. */
function chooseWhileActive({ view: { hint }, guidance, hold, tooFast }: Situation): Status {
  const { cause } = guidance;
  const warning = warningLine(guidance);
  const blamed = stopsCounting(cause, hold !== null) || (hint && DISTORTING.includes(cause));
  if (warning && blamed) return status('warning', warning, null, cause);
  if (tooFast) return status('hint', SLOW_DOWN);
  const broken = hold?.phase === 'broken';
  if (hint)
    return status('hint', hint, broken ? `${HOLD_BROKEN.title}. ${HOLD_BROKEN.line}` : null);
  if (broken) return status('broken', HOLD_BROKEN.title, HOLD_BROKEN.line);
  return guided('counting', hold?.phase === 'holding' ? 'Holding' : 'Counting', warning, guidance);
}

/** Ranks everything that could be said. A dead camera comes first: no step back would help it. */
export function chooseStatus(situation: Situation): Status {
  const { view, camera, guidance, joints } = situation;
  if (view.state === 'finished') return status('stopped', 'Finished');
  if (view.state === 'paused') return status('stopped', 'Paused');
  if (camera.trouble) {
    const { title, line } = TROUBLE_WORDS[camera.trouble];
    return status('fault', title, line);
  }
  if (camera.starting) return status('starting', 'Starting the camera');
  if (view.state === 'placing') {
    const found = guidance.cause === null && guidance.missing.length === 0;
    const line = found ? 'Stay there' : findingLine(guidance, joints);
    return guided('placing', 'Get into view', line, guidance);
  }
  if (view.state === 'countdown') {
    return guided('countdown', 'Get ready', warningLine(guidance), guidance);
  }
  if (view.state === 'lostSight') {
    return guided('lost', LOST_SIGHT_BANNER, findingLine(guidance, joints), guidance);
  }
  return chooseWhileActive(situation);
}

/** A piece of advice on the screen, as the video tool lists it. */
export interface Notice {
  words: string;
  /** A hint corrects form or pace, a warning is about the picture or the phone. */
  kind: 'hint' | 'warning' | 'lost';
}

/** Null for plain progress, such as "Counting" or a hold's seconds. */
export function noticeOf({ kind, title, line }: Status): Notice | null {
  if (kind === 'hint' || kind === 'warning') return { words: title, kind };
  if (kind === 'lost') return { words: line ?? title, kind };
  return kind === 'counting' && line ? { words: line, kind: 'warning' } : null;
}

/** True while the session is active and its camera sound. */
export function isCounting(kind: StatusKind): boolean {
  return kind === 'counting' || kind === 'broken' || kind === 'hint' || kind === 'warning';
}
