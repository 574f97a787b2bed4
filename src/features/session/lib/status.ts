import type { LimbJoint } from '@/features/pose/types';

import type { SessionView } from '../types';
import type { CameraHealth } from './cameraWatch';
import type { Cause, Guidance } from './guide';
import { findingLine, LOST_SIGHT_BANNER, TROUBLE_WORDS, warningLine } from './wording';

export type StatusKind =
  'stopped' | 'fault' | 'starting' | 'placing' | 'countdown' | 'lost' | 'hint' | 'counting';

/** The one thing that the Session screen is telling the user. */
export interface Status {
  kind: StatusKind;
  title: string;
  line: string | null;
  /** What the line is about, when it is about the picture. */
  cause: Cause | null;
}

interface Situation {
  view: Pick<SessionView, 'state' | 'hint'>;
  camera: Pick<CameraHealth, 'trouble' | 'starting'>;
  guidance: Guidance;
  joints: LimbJoint[];
}

/** Ranks everything that could be said. A dead camera comes first: no step back would help it. */
export function chooseStatus({ view, camera, guidance, joints }: Situation): Status {
  const plain = (kind: StatusKind, title: string, line: string | null = null): Status => ({
    kind,
    title,
    line,
    cause: null,
  });
  const guided = (kind: StatusKind, title: string, line: string | null): Status => ({
    ...plain(kind, title, line),
    cause: line ? guidance.cause : null,
  });

  if (view.state === 'finished') return plain('stopped', 'Finished');
  if (view.state === 'paused') return plain('stopped', 'Paused');
  if (camera.trouble) {
    const { title, line } = TROUBLE_WORDS[camera.trouble];
    return plain('fault', title, line);
  }
  if (view.state === 'countdown') return guided('countdown', 'Get ready', warningLine(guidance));
  if (camera.starting) return plain('starting', 'Starting the camera');
  if (view.state === 'placing') {
    return guided('placing', 'Get into view', findingLine(guidance, joints));
  }
  if (view.state === 'lostSight') {
    return guided('lost', LOST_SIGHT_BANNER, findingLine(guidance, joints));
  }
  // Joints that shake in poor light look like bad form, and only more light would help.
  const poorlyLit = guidance.cause === 'dark' || guidance.cause === 'faint';
  if (view.hint && !poorlyLit) return plain('hint', view.hint);
  return guided('counting', 'Counting', warningLine(guidance));
}

/** A piece of advice on the screen, as the video tool lists it. */
export interface Notice {
  words: string;
  /** A hint corrects form or pace, a warning is about the picture or the phone. */
  kind: 'hint' | 'warning' | 'lost';
}

/** Null for plain progress, such as "Counting" or a hold's seconds. */
export function noticeOf({ kind, title, line }: Status): Notice | null {
  if (kind === 'hint') return { words: title, kind };
  if (kind === 'lost') return { words: line ?? title, kind };
  return kind === 'counting' && line ? { words: line, kind: 'warning' } : null;
}

export function isCounting(kind: StatusKind): boolean {
  return kind === 'counting' || kind === 'hint';
}
