import type { Landmark, Sighting } from './landmarks';
import type { Region } from './region';

/** What is believed about the body from one frame to the next. */
export interface Belief {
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

/** Short, because it adds to the time that the banner takes if the skeleton slides onto furniture. */
const TRUST_TRACES_MS = 450;
const REMEMBER_PLACE_MS = 3000;

export function createBelief(): Belief {
  'worklet';
  return { region: null, provenAt: -Infinity, provenRegion: null };
}

function isKnownBody(belief: Belief, sighting: Sighting, ts: number): boolean {
  'worklet';
  return sighting.examined === belief.region && ts - belief.provenAt <= TRUST_TRACES_MS;
}

function isProof(belief: Belief, sighting: Sighting, ts: number): boolean {
  'worklet';
  const { evidence, region } = sighting;
  if (isKnownBody(belief, sighting, ts)) return evidence >= PROOF_OF_KNOWN_BODY;
  const upsideDown = Math.abs(region.angle) > UPSIDE_DOWN_RADIANS;
  return evidence >= (upsideDown ? PROOF_OF_UPSIDE_DOWN_BODY : PROOF_OF_NEW_BODY);
}

export function isBelievable(belief: Belief, sighting: Sighting, ts: number): boolean {
  'worklet';
  const trusted = isKnownBody(belief, sighting, ts) && sighting.evidence >= TRACE_OF_BODY;
  return trusted || isProof(belief, sighting, ts);
}

export function isRemembered(belief: Belief, ts: number): boolean {
  'worklet';
  return ts - belief.provenAt <= REMEMBER_PLACE_MS;
}

/** Takes a frame's best sighting, and returns its landmarks if they are believed. */
export function updateBelief(belief: Belief, sighting: Sighting | null, ts: number): Landmark[] {
  'worklet';
  const believed = sighting && isBelievable(belief, sighting, ts) ? sighting : null;
  if (believed && isProof(belief, believed, ts)) {
    belief.provenAt = ts;
    belief.provenRegion = believed.region;
  }
  // The detector needs a face, so a body that is face down or half hidden is sought where it was.
  const lastPlace = isRemembered(belief, ts) ? belief.provenRegion : null;
  const trace = sighting && sighting.evidence >= TRACE_OF_BODY ? sighting.region : null;
  belief.region = believed ? believed.region : (lastPlace ?? trace);
  return believed ? believed.landmarks : [];
}
