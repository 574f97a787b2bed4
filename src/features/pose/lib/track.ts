import type { Landmark, Sighting } from './landmarks';
import type { Region } from './region';

/** What is believed about the body from one frame to the next. */
export interface Track {
  /** Where to look first in the next frame. */
  region: Region | null;
  /** When the picture last clearly showed a body, and where. */
  provenAt: number;
  provenRegion: Region | null;
}

// Evidence of a body. Furniture reaches 0.5, and a body in plain view 0.7. A backlit or half-hidden
// one dips between, so it takes more to start believing in a body than to go on.
const PROOF_OF_NEW_BODY = 0.58;
const PROOF_OF_KNOWN_BODY = 0.52;
const TRACE_OF_BODY = 0.4;
/** A pair of legs passes for an upside-down trunk, and the model then keeps to that reading. */
const PROOF_OF_UPSIDE_DOWN_BODY = 0.68;
const UPSIDE_DOWN_RADIANS = 2.4;

/** Short, because it adds to the time that the banner takes if the track slides onto furniture. */
const TRUST_TRACES_MS = 450;
const REMEMBER_PLACE_MS = 3000;

export function createTrack(): Track {
  'worklet';
  return { region: null, provenAt: -Infinity, provenRegion: null };
}

function isKnownBody(track: Track, sighting: Sighting, ts: number): boolean {
  'worklet';
  return sighting.examined === track.region && ts - track.provenAt <= TRUST_TRACES_MS;
}

function isProof(track: Track, sighting: Sighting, ts: number): boolean {
  'worklet';
  const { evidence, region } = sighting;
  if (isKnownBody(track, sighting, ts)) return evidence >= PROOF_OF_KNOWN_BODY;
  const upsideDown = Math.abs(region.angle) > UPSIDE_DOWN_RADIANS;
  return evidence >= (upsideDown ? PROOF_OF_UPSIDE_DOWN_BODY : PROOF_OF_NEW_BODY);
}

export function isBelievable(track: Track, sighting: Sighting, ts: number): boolean {
  'worklet';
  const trusted = isKnownBody(track, sighting, ts) && sighting.evidence >= TRACE_OF_BODY;
  return trusted || isProof(track, sighting, ts);
}

/** Moves the track on to a frame's best sighting, and returns its landmarks if they are believed. */
export function followSighting(track: Track, sighting: Sighting | null, ts: number): Landmark[] {
  'worklet';
  const believed = sighting && isBelievable(track, sighting, ts) ? sighting : null;
  if (believed && isProof(track, believed, ts)) {
    track.provenAt = ts;
    track.provenRegion = believed.region;
  }
  // The detector needs a face, so a body that is face down or half hidden is sought where it was.
  const lastPlace = ts - track.provenAt <= REMEMBER_PLACE_MS ? track.provenRegion : null;
  const trace = sighting && sighting.evidence >= TRACE_OF_BODY ? sighting.region : null;
  track.region = believed ? believed.region : (lastPlace ?? trace);
  return believed ? believed.landmarks : [];
}
