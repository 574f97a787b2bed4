import { ease } from '@/shared/math';

import type { Body } from '../body/body';
import { spanOfAngle } from '../body/geometry';
import { slopeFrom } from '../body/posture';
import type { Sample } from '../types';
import { foldFrom, type Stance, stanceOf } from './stance';
import { couldBeStanding, relearnStanding } from './standing';

/** `depth` is the hips' drop below standing, in thigh lengths. */
export interface SquatSample extends Sample, Stance {
  trunkSlope: number;
  /** How far the hips are above standing, in thigh lengths. */
  lift: number;
  /** When the user was last clearly off the floor. */
  airborneAt: number;
  /** How many times larger the body looks than it did a few seconds ago. */
  approach: number;
}

/** The picture may show this many times the drop that the knees' bend makes, and no more. */
const MAX_DROP_OVER_KNEES = 1.07;
/** From behind, the hips come toward the camera, which hides up to two thirds of their drop. */
const MAX_KNEES_OVER_PICTURE = 3;
/** In a poor picture the model straightens legs mid-rep, while the hips are plainly still down. */
const MAX_OVERRULED_DROP = 0.4;
/** In thigh lengths. Less is a rise onto the toes, or jitter. */
const AIRBORNE_LIFT = 0.25;
const APPROACH_LAG_MS = 3000;

/** The drop that knees at this angle make: a leg is two thighs long, and it tips back as it folds. */
const dropOfKnees = (angle: number): number => 2.2 * (1 - spanOfAngle(angle));

/**
 * The drop is read three ways, and each fails by a cause of its own: the hips' height in the picture
 * when the phone or the user moves, the legs' length when an ankle is misplaced, and the knees' bend
 * in 3D under loose clothes. No one of them can start a rep or end it.
 */
function agreedDrop(hips: number, legs: number, knees: number): number {
  const pictured = Math.min(hips, legs);
  return Number.isNaN(knees)
    ? pictured
    : Math.max(pictured, Math.min(knees, MAX_KNEES_OVER_PICTURE * Math.max(hips, legs)));
}

export function createDropMeasure(backUp: number): (body: Body) => SquatSample {
  let standing: Stance | null = null;
  let wasDown = false;
  let tightestKnee = Infinity;
  let airborneAt = -Infinity;
  let formerThigh = NaN;
  let lastTs = 0;

  return (body) => {
    const { ts } = body;
    const stance = stanceOf(body);
    const elapsedMs = ts - lastTs;
    lastTs = ts;
    const upright = couldBeStanding(body);
    if (upright) standing ??= stance;
    const known = { ...stance, ts, trunkSlope: slopeFrom(body, 'hip') };
    if (!standing) return { ...known, depth: NaN, lift: NaN, airborneAt, approach: NaN };

    const hips = (stance.hipY - standing.hipY) / standing.thigh;
    const legs = foldFrom(standing, stance);
    const voted = agreedDrop(hips, legs, dropOfKnees(stance.kneeAngle));
    const agreed = wasDown ? Math.max(voted, hips - MAX_OVERRULED_DROP) : voted;
    // Near a phone on the floor, hips that move back look lower than they are.
    tightestKnee = agreed <= backUp ? stance.kneeAngle : Math.min(tightestKnee, stance.kneeAngle);
    const most = MAX_DROP_OVER_KNEES * dropOfKnees(tightestKnee - body.error.knee);
    const depth = agreed > most ? most : agreed;

    wasDown = depth > backUp;
    const lift = -hips;
    if (!wasDown && lift > AIRBORNE_LIFT) airborneAt = ts;
    if (upright) standing = relearnStanding(standing, stance, elapsedMs);
    formerThigh = ease(formerThigh, standing.thigh, elapsedMs, APPROACH_LAG_MS);
    return { ...known, depth, lift, airborneAt, approach: standing.thigh / formerThigh };
  };
}
