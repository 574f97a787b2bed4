import { LOST_AFTER_MS } from '../limits';
import type { Landmark, Sighting } from './landmarks';
import type { Region } from './region';

/** What is believed about one body from one frame to the next. */
export interface Belief {
  /** Where to look first in the next frame. */
  region: Region | null;
  /** When the picture last proved a body, and where. */
  provenAt: number;
  provenRegion: Region | null;
  /**
   * The region that gave the best view of late. Each region is drawn around the last skeleton, so
   * on a body that is hard to see, small errors feed on each other. This is the way back.
   */
  clearest: { region: Region; evidence: number } | null;
  /** False while the skeleton may be a wrong reading that the model has kept to from the start. */
  wasClear: boolean;
}

// Evidence of a body. Furniture reaches 0.5, and a body in plain view 0.7. A backlit or half-hidden
// one dips between, so it takes more to start believing in a body than to go on.
const CLEAR_VIEW = 0.64;
const PROOF_OF_NEW_BODY = 0.58;
const PROOF_OF_KNOWN_BODY = 0.52;
const TRACE_OF_BODY = 0.4;
/** A pair of legs passes for an upside-down trunk, and the model then keeps to that reading. */
const PROOF_OF_UPSIDE_DOWN_BODY = 0.68;
const UPSIDE_DOWN_RADIANS = 2.4;

/** What a sighting can be worth. */
export const [TRACE, BELIEVED, CLEAR] = [TRACE_OF_BODY, 1, 1 + CLEAR_VIEW];

/** Short, because it adds to the time that the banner takes if the skeleton slides onto furniture. */
const TRUST_TRACES_MS = 450;
const REMEMBER_PLACE_MS = 3000;
/** A body has left a region when its hips are this share of the side from the centre. */
const LEFT_REGION = 0.08;

export function createBelief(): Belief {
  'worklet';
  return { region: null, provenAt: -Infinity, provenRegion: null, clearest: null, wasClear: false };
}

export function isRemembered(belief: Belief, ts: number): boolean {
  'worklet';
  return ts - belief.provenAt <= REMEMBER_PLACE_MS;
}

/** Whether it was seen where a body was proven within the last `ms`. */
function isKnownBody(belief: Belief, sighting: Sighting, ts: number, ms: number): boolean {
  'worklet';
  return sighting.examined === belief.region && ts - belief.provenAt <= ms;
}

function isProof(belief: Belief, sighting: Sighting, ts: number): boolean {
  'worklet';
  const { evidence, region } = sighting;
  if (isKnownBody(belief, sighting, ts, LOST_AFTER_MS)) return evidence >= PROOF_OF_KNOWN_BODY;
  const upsideDown = Math.abs(region.angle) > UPSIDE_DOWN_RADIANS;
  return evidence >= (upsideDown ? PROOF_OF_UPSIDE_DOWN_BODY : PROOF_OF_NEW_BODY);
}

function isBelievable(belief: Belief, sighting: Sighting, ts: number): boolean {
  'worklet';
  const trusted =
    isKnownBody(belief, sighting, ts, TRUST_TRACES_MS) && sighting.evidence >= TRACE_OF_BODY;
  return trusted || isProof(belief, sighting, ts);
}

/** A sighting that is believed is worth more than any that is not. */
export function worthOf(belief: Belief, sighting: Sighting | null, ts: number): number {
  'worklet';
  return sighting ? sighting.evidence + (isBelievable(belief, sighting, ts) ? BELIEVED : 0) : 0;
}

function hasLeft(region: Region, body: Region): boolean {
  'worklet';
  return Math.hypot(body.x - region.x, body.y - region.y) > LEFT_REGION * region.side;
}

/** Returns where to look next: a region that had to be gone back to is kept while the body stays. */
function noteView(belief: Belief, { evidence, examined, region }: Sighting): Region {
  'worklet';
  const { clearest } = belief;
  belief.wasClear ||= evidence >= CLEAR_VIEW;
  const wentBack = examined === clearest?.region;
  if (evidence < CLEAR_VIEW) {
    belief.clearest = null;
  } else if (
    !clearest ||
    wentBack ||
    evidence > clearest.evidence ||
    hasLeft(clearest.region, region)
  ) {
    belief.clearest = { region: examined, evidence };
  }
  return wentBack && belief.clearest && !hasLeft(examined, region) ? examined : region;
}

/** Takes a frame's best sighting, and returns its landmarks if they are believed. */
export function updateBelief(belief: Belief, sighting: Sighting | null, ts: number): Landmark[] {
  'worklet';
  if (sighting && isBelievable(belief, sighting, ts)) {
    const proof = isProof(belief, sighting, ts);
    belief.region = noteView(belief, sighting);
    if (proof) [belief.provenAt, belief.provenRegion] = [ts, belief.region];
    return sighting.landmarks;
  }
  // The detector needs a face, so a body that is face down or half hidden is sought where it was.
  const lastPlace = isRemembered(belief, ts) ? belief.provenRegion : null;
  const trace = sighting && sighting.evidence >= TRACE_OF_BODY ? sighting.region : null;
  belief.region = lastPlace ?? trace;
  belief.clearest = null;
  belief.wasClear &&= lastPlace !== null;
  return [];
}
