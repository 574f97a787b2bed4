import { Vibration } from 'react-native';

import type { Cue } from '../lib/cues';
import type { CuePlayer } from './types';

/** Milliseconds of wait and buzz, in turn: long enough to hear from a phone on the floor. */
const PATTERNS: Record<Exclude<Cue['kind'], 'aside'>, number[]> = {
  tick: [0, 60],
  go: [0, 400],
  rep: [0, 150],
  advice: [0, 60, 80, 60],
  alarm: [0, 300, 120, 300, 120, 300],
};

export const cuePlayer: CuePlayer = {
  play({ kind }, wanted) {
    if (wanted && kind !== 'aside') Vibration.vibrate(PATTERNS[kind]);
  },
  stop: () => Vibration.cancel(),
};
