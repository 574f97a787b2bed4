import type { LimbJoint } from '@/features/pose/types';
import { mean, median } from '@/shared/math';

import { alongBone, type Body, shoulderWidth, sidesWith } from './body';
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
const MAX_GROWTH = 1.2;
const MAX_GROWTH_PER_SECOND = 0.3;
// A longer gap would excuse any jump, and a user who is exercising stays near one spot.
const MAX_EXCUSED_SECONDS = 0.25;

function boneLengths(body: Body): number[] {
  const limbs = BONES.map(([from, to]) => mean(alongBone(body, from, to, distance)));
  return [...limbs, shoulderWidth(body)];
}

function jointShifts(before: Body, now: Body): number[] {
  const place = (body: Body, joint: LimbJoint) =>
    centre(sidesWith(body, [joint]).map((limbs) => limbs[joint]));
  return STEADY_JOINTS.map((joint) => distance(place(before, joint), place(now, joint))).filter(
    Number.isFinite
  );
}

/** False when the skeleton has jumped to another place or size, as it does to a passer-by. */
export function isSamePerson(before: Body, now: Body): boolean {
  const seconds = Math.min((now.ts - before.ts) / 1000, MAX_EXCUSED_SECONDS);
  const [was, is] = [boneLengths(before), boneLengths(now)];
  const growths = is.map((length, bone) => length / was[bone]).filter(Number.isFinite);
  // A bone that turns toward the camera changes length at once, so they must all have changed.
  const growth = Math.max(Math.min(...growths), 1 / Math.max(...growths));
  const shift = median(jointShifts(before, now)) / Math.max(...was.filter(Number.isFinite));
  return (
    shift <= MAX_SHIFT + MAX_SHIFT_PER_SECOND * seconds &&
    growth <= MAX_GROWTH + MAX_GROWTH_PER_SECOND * seconds
  );
}
