import type { LimbJoint } from '../types';
import {
  type Belief,
  BELIEVED,
  CLEAR,
  createBelief,
  isRemembered,
  TRACE,
  updateBelief,
  worthOf,
} from './belief';
import { type Box, boxAround, isInside } from './box';
import { changeIn, type ChangeWatch, createChangeWatch, noteSeen } from './change';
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
import { type Region, varied, wholePicture } from './region';
import { toSkeleton } from './skeleton';
import { sweepOf } from './sweep';
import type { Thumbnail } from './thumbnail';

interface Step {
  look: Look;
  /** The look is needless once a sighting of this worth is in hand. */
  unless: number;
  /** True where the region is a guess, so that what it finds deserves a closer look. */
  guessed?: boolean;
}

/** Follows one person from frame to frame, or searches for one. */
export interface Follower {
  belief: Belief;
  need: Need;
  changes: ChangeWatch;
  /** Around the body, or where it was a moment ago. */
  place: Box | null;
  /** How many frames of the sweep have been tried, and how many when the picture last changed. */
  swept: number;
  sweptAtChange: number;
  closeLooks: number;
  /** What is left to try in this frame, and the best so far. */
  untried: Step[];
  best: Sighting | null;
}

export interface Effort {
  /** Search in every frame. Otherwise a search takes a few a second, and rests when the picture does. */
  urgent: boolean;
  /** Repeat no pose, and vary the view: the same crop would only be misread in the same way. */
  closely: boolean;
}

/** In sizes of the body. It takes in the head, the hands and the feet. */
const PLACE_MARGIN = 0.1;
const SEARCH_EVERY_MS = 225;
/** Any change gets one look. One as large as someone coming in gets the whole sweep. */
const LARGE_CHANGE = 3;
/** The detector may miss once, so it also has one in this many steps of a sweep. */
const DETECT_EVERY = 3;

export function createFollower(): Follower {
  'worklet';
  return {
    belief: createBelief(),
    need: createNeed(),
    changes: createChangeWatch(),
    place: null,
    swept: 0,
    sweptAtChange: 0,
    closeLooks: 0,
    untried: [],
    best: null,
  };
}

export function hasBody({ need }: Follower): boolean {
  'worklet';
  return need.skeleton.length > 0;
}

/** Looks where the body is expected, then asks the detector, then goes on with the sweep. */
function stepsFor(
  follower: Follower,
  thumbnail: Thumbnail,
  hidden: Box[],
  detect: boolean
): Step[] {
  'worklet';
  const { belief, swept } = follower;
  const { region, clearest } = belief;
  const sweep = sweepOf(thumbnail, hidden);
  // Greying out someone who overlaps a known body would hide part of that body.
  const near = { model: 'landmarks', hidden: hasBody(follower) ? [] : hidden } as const;
  const steps: Step[] = region ? [{ look: { ...near, region }, unless: BELIEVED }] : [];
  if (clearest && clearest.region !== region) {
    steps.push({ look: { ...near, region: clearest.region }, unless: CLEAR });
  }
  const whole: Look = { model: 'detector', region: wholePicture(thumbnail), hidden };
  if (detect) steps.push({ look: whole, unless: BELIEVED });
  // A body that was here a moment ago is best found where it was, so its frames are kept short.
  const guesses = (sweep[swept % sweep.length] ?? []).slice(0, follower.place ? 1 : undefined);
  for (const guess of guesses) {
    steps.push({
      look: { model: 'landmarks', region: guess, hidden },
      unless: !belief.wasClear && swept < sweep.length ? CLEAR : BELIEVED,
      guessed: true,
    });
  }
  return steps;
}

function stepsToFollow(
  follower: Follower,
  thumbnail: Thumbnail,
  ts: number,
  hidden: Box[],
  closely: boolean
): Step[] {
  'worklet';
  const { belief, need, changes, place } = follower;
  const proven = belief.provenAt >= need.lookedAt;
  if (closely) {
    belief.region = varied(belief.region!, follower.closeLooks++);
  } else if (proven && mayRepeat(need, ts) && changeIn(changes, thumbnail, place!, []) < 1) {
    // A picture that has not changed proves what it proved before.
    belief.provenAt = ts;
    return [];
  }
  return stepsFor(follower, thumbnail, hidden, true);
}

function stepsToSearch(
  follower: Follower,
  thumbnail: Thumbnail,
  ts: number,
  hidden: Box[],
  urgent: boolean
): Step[] {
  'worklet';
  const { need, changes, swept } = follower;
  const waitedMs = ts - need.lookedAt;
  if (!urgent && waitedMs < SEARCH_EVERY_MS) return [];
  const everywhere = { left: 0, top: 0, right: thumbnail.width, bottom: thumbnail.height };
  const change = changeIn(changes, thumbnail, everywhere, hidden);
  if (change >= LARGE_CHANGE) follower.sweptAtChange = swept;
  const sweeping = swept - follower.sweptAtChange < sweepOf(thumbnail, hidden).length;
  const wanted = change >= 1 || waitedMs >= LONGEST_REPEAT_MS || isInDoubt(need, ts);
  if (!wanted && !urgent && !sweeping) return [];
  return stepsFor(follower, thumbnail, hidden, wanted || swept % DETECT_EVERY === 0);
}

/** Decides what to look at in this frame, which may be nothing. `hidden` are the other people. */
export function planLooks(
  follower: Follower,
  thumbnail: Thumbnail,
  ts: number,
  hidden: Box[],
  { urgent, closely }: Effort
): void {
  'worklet';
  follower.best = null;
  follower.untried = hasBody(follower)
    ? stepsToFollow(follower, thumbnail, ts, hidden, closely)
    : stepsToSearch(follower, thumbnail, ts, hidden, urgent);
}

/** Takes what the first of the untried steps found. */
export function takeFinding(follower: Follower, finding: Finding, ts: number): void {
  'worklet';
  const { belief, untried } = follower;
  const { look, unless, guessed } = untried.shift()!;
  const lookAt = (region: Region) =>
    untried.unshift({ look: { ...look, model: 'landmarks', region }, unless });
  if (finding && look.model === 'detector') lookAt(finding as Region);
  if (finding && look.model === 'landmarks') {
    const sighting = { ...(finding as Sighting), examined: look.region };
    const worth = worthOf(belief, sighting, ts);
    if (worth > worthOf(belief, follower.best, ts)) follower.best = sighting;
    if (guessed && worth >= TRACE) lookAt(sighting.region);
  }
  const inHand = worthOf(belief, follower.best, ts);
  follower.untried = untried.filter((step) => inHand < step.unless);
}

/** Whether this frame's looks found a body away from the one that was being followed. */
export function hasStrayed({ belief, best, place }: Follower, ts: number): boolean {
  'worklet';
  return place !== null && worthOf(belief, best, ts) >= BELIEVED && !isInside(best!.region, place);
}

/** Call once the looks of a frame are done, if it had any. */
export function concludeLooks(
  follower: Follower,
  thumbnail: Thumbnail,
  ts: number,
  needed: LimbJoint[]
): void {
  'worklet';
  const { belief, need } = follower;
  const skeleton = toSkeleton(updateBelief(belief, follower.best, ts), thumbnail);
  const found = skeleton.length > 0;
  const hadBody = hasBody(follower);
  noteSkeleton(need, ts, skeleton, needed);
  noteSeen(follower.changes, thumbnail, found ? need.confirmed : !hadBody);
  if (found) follower.place = boxAround(skeleton, PLACE_MARGIN);
  else if (!isRemembered(belief, ts)) follower.place = null;
  follower.swept++;
  if (found && belief.wasClear) follower.swept = follower.sweptAtChange = 0;
}
