import { type Belief, createBelief, isBelievable, isRemembered, updateBelief } from './belief';
import { type Box, boxAround } from './box';
import { type ChangeWatch, createChangeWatch, hasChanged, noteSeen } from './change';
import type { Sighting } from './landmarks';
import type { Finding, Look } from './look';
import {
  createNeed,
  isInDoubt,
  LONGEST_REPEAT_MS,
  mayRepeat,
  type Need,
  noteSkeleton,
} from './need';
import { type Region, wholePicture } from './region';
import { toSkeleton } from './skeleton';
import { sweepOf } from './sweep';
import type { Thumbnail } from './thumbnail';

/** Follows one person from frame to frame, or searches for one. */
export interface Follower {
  belief: Belief;
  need: Need;
  changes: ChangeWatch;
  /** Around the body, or where it was a moment ago. */
  place: Box | null;
  /** How many regions of the sweep have been tried, and how many when the picture last changed. */
  swept: number;
  sweptAtChange: number;
  /** What is left to try in this frame, and the best so far. */
  untried: Look[];
  best: Sighting | null;
}

/** In sizes of the body. It takes in the head, the hands and the feet. */
const PLACE_MARGIN = 0.1;
const SEARCH_EVERY_MS = 225;

export function createFollower(): Follower {
  'worklet';
  return {
    belief: createBelief(),
    need: createNeed(),
    changes: createChangeWatch(),
    place: null,
    swept: 0,
    sweptAtChange: 0,
    untried: [],
    best: null,
  };
}

/** Looks where the body is expected, then asks the detector, then tries one region of the sweep. */
function looksFor(
  follower: Follower,
  thumbnail: Thumbnail,
  hidden: Box[],
  detect: boolean
): Look[] {
  'worklet';
  const { belief, need, swept } = follower;
  const sweep = sweepOf(thumbnail, hidden);
  const looks: Look[] = [];
  if (belief.region) {
    // Greying out someone who overlaps a known body would hide part of that body.
    const known = need.skeleton.length > 0;
    looks.push({ model: 'landmarks', region: belief.region, hidden: known ? [] : hidden });
  }
  if (detect) looks.push({ model: 'detector', region: wholePicture(thumbnail), hidden });
  if (sweep.length > 0)
    looks.push({ model: 'landmarks', region: sweep[swept % sweep.length], hidden });
  return looks;
}

/**
 * Decides what to look at in this frame, which may be nothing. `hidden` are the other people. A
 * search that is not `urgent` takes a few frames a second, and rests once the picture does.
 */
export function planLooks(
  follower: Follower,
  thumbnail: Thumbnail,
  ts: number,
  hidden: Box[],
  urgent: boolean
): void {
  'worklet';
  const { belief, need, changes, place } = follower;
  follower.best = null;
  follower.untried = [];
  if (place && need.skeleton.length > 0) {
    const proven = belief.provenAt >= need.lookedAt;
    // A picture that has not changed proves what it proved before.
    if (proven && mayRepeat(need, ts) && !hasChanged(changes, thumbnail, place, []))
      belief.provenAt = ts;
    else follower.untried = looksFor(follower, thumbnail, hidden, true);
    return;
  }
  const waitedMs = ts - need.lookedAt;
  if (!urgent && waitedMs < SEARCH_EVERY_MS) return;
  const everywhere = { left: 0, top: 0, right: thumbnail.width, bottom: thumbnail.height };
  const changed = hasChanged(changes, thumbnail, everywhere, hidden);
  if (changed) follower.sweptAtChange = follower.swept;
  const sweeping = follower.swept - follower.sweptAtChange < sweepOf(thumbnail, hidden).length;
  const overdue = waitedMs >= LONGEST_REPEAT_MS;
  if (!urgent && !sweeping && !overdue) return;
  follower.untried = looksFor(
    follower,
    thumbnail,
    hidden,
    changed || isInDoubt(need, ts) || !sweeping
  );
}

/** Takes what the first of the untried looks found. */
export function takeFinding(follower: Follower, finding: Finding, ts: number): void {
  'worklet';
  const { model, region, hidden } = follower.untried.shift()!;
  if (model === 'detector') {
    if (finding)
      follower.untried.unshift({ model: 'landmarks', region: finding as Region, hidden });
    return;
  }
  const sighting = finding && { ...(finding as Sighting), examined: region };
  if (sighting && isBelievable(follower.belief, sighting, ts)) {
    follower.best = sighting;
    follower.untried = [];
  } else if ((sighting?.evidence ?? 0) > (follower.best?.evidence ?? 0)) {
    follower.best = sighting;
  }
}

/** Call once the looks of a frame are done, if it had any. */
export function concludeLooks(follower: Follower, thumbnail: Thumbnail, ts: number): void {
  'worklet';
  const { belief, need } = follower;
  const skeleton = toSkeleton(updateBelief(belief, follower.best, ts), thumbnail);
  const found = skeleton.length > 0;
  const hadBody = need.skeleton.length > 0;
  noteSkeleton(need, ts, skeleton);
  noteSeen(follower.changes, thumbnail, found ? need.confirmed : !hadBody);
  if (found) follower.place = boxAround(skeleton, PLACE_MARGIN);
  else if (!isRemembered(belief, ts)) follower.place = null;
  follower.swept = found ? 0 : follower.swept + 1;
  if (found) follower.sweptAtChange = 0;
}
