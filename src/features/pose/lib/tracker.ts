import { LOST_AFTER_MS } from '../limits';
import type { Attention, Point } from '../types';
import {
  concludeLooks,
  createFollower,
  type Follower,
  hasBody,
  hasStrayed,
  planLooks,
  takeFinding,
} from './follower';
import type { Finding, Look } from './look';
import { isInDoubt, wantedFps } from './need';
import { createPacer, type Pacer, scheduleNextFrame } from './pacing';
import { type PackedPose, packPose } from './packedPose';
import { HIPS, shiftBetween, SHOULDERS } from './skeleton';
import type { Thumbnail } from './thumbnail';

// Inference is synchronous on a phone and asynchronous elsewhere, so the pipeline is pure steps:
//
//   let look = beginFrame(tracker, thumbnail, ts, attention);
//   while (look) look = continueFrame(tracker, findingOf(look));
//   const pose = endFrame(tracker);

/** Holds typed arrays: on a phone, make it inside the worklet and keep it there. */
export interface Tracker {
  pacer: Pacer;
  startedAt: number | null;
  /** The first follows the user. */
  followers: Follower[];
  frame: { ts: number; thumbnail: Thumbnail; attention: Attention; turn: number } | null;
}

/** The user, a partner and a poster. Each one who moves costs as much as the user does. */
const MAX_FOLLOWERS = 3;
/** In sizes of the body. Two skeletons this close are on one person. */
const SAME_BODY_SHIFT = 0.12;

export function createTracker(maxFps: number): Tracker {
  'worklet';
  return {
    pacer: createPacer(maxFps),
    startedAt: null,
    followers: [createFollower()],
    frame: null,
  };
}

function distanceTo({ x, y }: Point, { place }: Follower): number {
  'worklet';
  if (!place) return Infinity;
  return Math.hypot(x - (place.left + place.right) / 2, y - (place.top + place.bottom) / 2);
}

/** The user's follower, those of the other people if they are wanted, and one to search for more. */
function arrange(followers: Follower[], { searching, userAt }: Attention): Follower[] {
  'worklet';
  const first = followers.reduce((nearest, other) =>
    userAt && distanceTo(userAt, other) < distanceTo(userAt, nearest) ? other : nearest
  );
  const rest = followers.filter((follower) => follower !== first);
  // It is kept while it is not needed, because it remembers what it has searched.
  const searcher = rest.find(({ place }) => !place) ?? createFollower();
  const others = searching ? rest.filter(({ place }) => place) : [];
  return [first, ...others, searcher].slice(0, MAX_FOLLOWERS);
}

/** A body is sought at full pace until the banner would show, when it vanishes and at the start. */
function isUrgent({ followers, startedAt }: Tracker, ts: number): boolean {
  'worklet';
  const [first] = followers;
  return !hasBody(first) && (isInDoubt(first.need, ts) || ts - startedAt! <= LOST_AFTER_MS);
}

/** Gives each follower its turn, until one has something to look at. */
function nextTurn(tracker: Tracker): Look | null {
  'worklet';
  const { followers } = tracker;
  const frame = tracker.frame!;
  while (++frame.turn < followers.length) {
    const follower = followers[frame.turn];
    const isFirst = frame.turn === 0;
    // While the first has nobody, its own search covers the picture.
    if (!isFirst && !follower.place && !(frame.attention.searching && hasBody(followers[0])))
      continue;
    const others = followers.filter((other) => other !== follower && hasBody(other));
    const hidden = others.map(({ place }) => place!);
    planLooks(follower, frame.thumbnail, frame.ts, hidden, {
      urgent: isFirst && isUrgent(tracker, frame.ts),
      closely: isFirst && frame.attention.closely,
    });
    if (follower.untried.length > 0) return follower.untried[0].look;
  }
  return null;
}

export function beginFrame(
  tracker: Tracker,
  thumbnail: Thumbnail,
  ts: number,
  attention: Attention
): Look | null {
  'worklet';
  tracker.startedAt ??= ts;
  tracker.followers = arrange(tracker.followers, attention);
  tracker.frame = { ts, thumbnail, attention, turn: -1 };
  return nextTurn(tracker);
}

/**
 * When the user is hidden for a moment, the detector finds whoever else is there. They get a
 * follower of their own, so that the user is still sought at full pace, where they were.
 */
function handOverStranger(tracker: Tracker): void {
  'worklet';
  const frame = tracker.frame!;
  const [first] = tracker.followers;
  const stranger = { ...createFollower(), best: first.best };
  first.best = null;
  concludeLooks(stranger, frame.thumbnail, frame.ts, frame.attention.joints);
  tracker.followers.splice(++frame.turn, 0, stranger);
}

export function continueFrame(tracker: Tracker, finding: Finding): Look | null {
  'worklet';
  const { ts, thumbnail, attention, turn } = tracker.frame!;
  const follower = tracker.followers[turn];
  takeFinding(follower, finding, ts);
  if (follower.untried.length > 0) return follower.untried[0].look;
  if (turn === 0 && hasStrayed(follower, ts)) handOverStranger(tracker);
  concludeLooks(follower, thumbnail, ts, attention.joints);
  return nextTurn(tracker);
}

function isOnSameBody(one: Follower, other: Follower): boolean {
  'worklet';
  if (!hasBody(one) || !hasBody(other)) return false;
  return shiftBetween(one.need.skeleton, other.need.skeleton, [SHOULDERS, HIPS]) < SAME_BODY_SHIFT;
}

export function endFrame(tracker: Tracker): PackedPose {
  'worklet';
  const { ts, thumbnail, attention } = tracker.frame!;
  tracker.followers = tracker.followers.filter(
    (follower, at, all) => !all.slice(0, at).some((earlier) => isOnSameBody(earlier, follower))
  );
  const needs = tracker.followers
    .filter((follower, at) => at === 0 || hasBody(follower))
    .map(({ need }) => need);
  const fps = Math.max(...needs.map((need) => wantedFps(need, ts)));
  scheduleNextFrame(tracker.pacer, ts, isUrgent(tracker, ts) || attention.closely ? Infinity : fps);
  return packPose(
    ts,
    thumbnail,
    needs.map(({ skeleton }) => skeleton)
  );
}
