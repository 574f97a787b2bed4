import type { LimbJoint, Point } from '@/features/pose/types';
import { mean, median, mostOfKnown } from '@/shared/math';

import { alongBone, type Body, type Measure, sidesWith } from './body';
import { centre, distance } from './geometry';

const BONES: [LimbJoint, LimbJoint][] = [
  ['shoulder', 'hip'],
  ['shoulder', 'elbow'],
  ['elbow', 'wrist'],
  ['hip', 'knee'],
  ['knee', 'ankle'],
];
const STEADY_JOINTS: LimbJoint[] = ['shoulder', 'hip', 'knee', 'ankle'];

// What one person can do between two frames. Distances are in lengths of their longest bone.
const MAX_SHIFT = 0.8;
const MAX_SHIFT_PER_SECOND = 3;
const MAX_GROWTH = 0.17;
const MAX_GROWTH_PER_SECOND = 0.3;
/** A bone that is seen end-on is too short for its growth to be told from noise. */
const SHORTEST_USEFUL_BONE = 0.35;
// A longer gap would excuse any jump, and a user who is exercising stays near one spot.
const MAX_EXCUSED_SECONDS = 0.25;

function alongBones(body: Body, measure: Measure): number[] {
  const { left, right } = body;
  const shoulders = left.shoulder && right.shoulder ? measure(left.shoulder, right.shoulder) : NaN;
  return [...BONES.map(([from, to]) => mean(alongBone(body, from, to, measure))), shoulders];
}

export function longestBone(body: Body): number {
  return mostOfKnown(alongBones(body, distance));
}

/** Pixels to the metre, which stay the same as a bone turns. With no 3D pose, only its pixels. */
const scaleOf: Measure = (from, to) =>
  distance(from, to) /
  (from.world && to.world ? Math.hypot(from.world.x - to.world.x, from.world.y - to.world.y) : 1);

function jointShifts(before: Body, now: Body): number[] {
  const place = (body: Body, joint: LimbJoint) =>
    centre(sidesWith(body, [joint]).map((limbs) => limbs[joint]));
  return STEADY_JOINTS.map((joint) => distance(place(before, joint), place(now, joint))).filter(
    Number.isFinite
  );
}

export function placeOf({ left, right }: Body): Point {
  return centre([...Object.values(left), ...Object.values(right)]);
}

/** How unlike two skeletons are, in place or size. Over 1 is more than one person can change. */
export function mismatch(before: Body, now: Body): number {
  const seconds = Math.min(Math.abs(now.ts - before.ts) / 1000, MAX_EXCUSED_SECONDS);
  const lengths = alongBones(before, distance);
  const longest = mostOfKnown(lengths);
  const [was, is] = [alongBones(before, scaleOf), alongBones(now, scaleOf)];
  const growths = is
    .map((scale, bone) => scale / was[bone])
    .filter(
      (growth, bone) => Number.isFinite(growth) && lengths[bone] >= SHORTEST_USEFUL_BONE * longest
    );
  // Any one bone may be misread, so they must all have changed.
  const growth =
    growths.length > 0 ? Math.max(1, Math.min(...growths), 1 / Math.max(...growths)) : Infinity;
  const shift = median(jointShifts(before, now)) / longest;
  return Math.max(
    shift / (MAX_SHIFT + MAX_SHIFT_PER_SECOND * seconds),
    (growth - 1) / (MAX_GROWTH + MAX_GROWTH_PER_SECOND * seconds)
  );
}
