import type { Cue } from '../lib/cues';

export interface CuePlayer {
  /** Replaces whatever is still playing. `wanted` is the user's "spoken cues" preference. */
  play(cue: Cue, wanted: boolean): void;
  stop(): void;
}
