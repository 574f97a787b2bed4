import { bodyEvidence } from './confidence';
import type { Landmark, Sighting } from './landmarks';
import type { Region } from './region';

/** What is believed about the body from one frame to the next. */
export interface Track {
  /** Where the body is expected in the next frame. */
  region: Region | null;
  /** When the picture last clearly showed a body, and where. */
  provenAt: number;
  provenRegion: Region | null;
  weakFrames: number;
}

// Furniture reaches 0.5 and a body in plain view 0.7. A backlit or half-hidden one dips between.
const PROOF_OF_BODY = 0.55;
const TRACE_OF_BODY = 0.4;
const MAX_WEAK_FRAMES = 5;
/** Short, because it adds to the time that the banner takes if the track slides onto furniture. */
const TRUST_WEAK_FRAMES_MS = 400;
const REMEMBER_PLACE_MS = 3000;

export function createTrack(): Track {
  'worklet';
  return { region: null, provenAt: -Infinity, provenRegion: null, weakFrames: 0 };
}

/** Gives a body that the detector has just found a few frames to prove itself. */
export function restartTrack(track: Track): void {
  'worklet';
  track.weakFrames = 0;
}

/** Moves the track on, and returns the sighting's landmarks only if they are to be believed. */
export function followSighting(track: Track, sighting: Sighting | null, ts: number): Landmark[] {
  'worklet';
  if (!sighting) {
    track.region = null;
    track.weakFrames = MAX_WEAK_FRAMES;
    return [];
  }
  const evidence = bodyEvidence(sighting.landmarks);
  if (evidence >= PROOF_OF_BODY) {
    track.provenAt = ts;
    track.provenRegion = sighting.region;
    track.weakFrames = 0;
  } else {
    track.weakFrames++;
  }
  track.region = track.weakFrames < MAX_WEAK_FRAMES ? sighting.region : null;
  const believed = evidence >= TRACE_OF_BODY && ts - track.provenAt <= TRUST_WEAK_FRAMES_MS;
  return believed ? sighting.landmarks : [];
}

/** The detector needs a face. A body that is face down or half hidden is found where it was. */
export function recentPlace(track: Track, ts: number): Region | null {
  'worklet';
  return ts - track.provenAt <= REMEMBER_PLACE_MS ? track.provenRegion : null;
}
