import { MIN_CONFIDENCE } from '../limits';
import type { Keypoint, Point, Size } from '../types';
import { boxAround, sizeOf } from './box';
import { jointConfidence } from './confidence';
import type { Landmark } from './landmarks';

/** One body's joints, in the order of KEYPOINT_NAMES. Empty for nobody. */
export type Skeleton = Omit<Keypoint, 'name'>[];

// Where each left joint is in a skeleton. The right one follows it.
export const SHOULDERS = 1;
export const ELBOWS = 3;
export const WRISTS = 5;
export const HIPS = 7;
export const KNEES = 9;

export function toSkeleton(landmarks: Landmark[], picture: Size): Skeleton {
  'worklet';
  return landmarks.map((landmark) => {
    const confidence = jointConfidence(landmark, picture);
    const x = confidence > 0 ? Math.min(picture.width, Math.max(0, landmark.x)) : landmark.x;
    const y = confidence > 0 ? Math.min(picture.height, Math.max(0, landmark.y)) : landmark.y;
    return { x, y, confidence, world: landmark.world };
  });
}

/** On either side. */
export function isPairSeen(skeleton: Skeleton, pair: number): boolean {
  'worklet';
  return skeleton.slice(pair, pair + 2).some(({ confidence }) => confidence >= MIN_CONFIDENCE);
}

export function middleOfPair(skeleton: Skeleton, pair: number): Point {
  'worklet';
  const [left, right] = [skeleton[pair], skeleton[pair + 1]];
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
}

/** The furthest that any of these pairs of joints is from where it was, in sizes of the body. */
export function shiftBetween(before: Skeleton, now: Skeleton, pairs: number[]): number {
  'worklet';
  const shifts = pairs.map((pair) => {
    const [was, is] = [middleOfPair(before, pair), middleOfPair(now, pair)];
    return Math.hypot(is.x - was.x, is.y - was.y);
  });
  return Math.max(...shifts) / sizeOf(boxAround(now, 0));
}
