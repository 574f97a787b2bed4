import { ease } from '@/shared/math';

import type { Body } from '../body/body';
import { slopeFrom } from '../body/posture';
import type { Sample } from '../types';
import { agreedDrop, dropOfKnees, limitedByKnees } from './drop';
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

/** In thigh lengths. Less is a rise onto the toes, or jitter. */
const AIRBORNE_LIFT = 0.25;
const APPROACH_LAG_MS = 3000;

export function createDropMeasure(backUp: number): (body: Body) => SquatSample {
  let standing: Stance | null = null;
  let midRep = false;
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
    const readings = {
      hips,
      legs: foldFrom(standing, stance),
      knees: dropOfKnees(stance.kneeAngle),
    };
    const drop = agreedDrop(readings, midRep);
    tightestKnee = drop <= backUp ? stance.kneeAngle : Math.min(tightestKnee, stance.kneeAngle);
    const depth = limitedByKnees(drop, tightestKnee - body.error.knee);

    midRep = depth > backUp;
    const lift = -hips;
    if (!midRep && lift > AIRBORNE_LIFT) airborneAt = ts;
    if (upright) standing = relearnStanding(standing, stance, elapsedMs);
    formerThigh = ease(formerThigh, standing.thigh, elapsedMs, APPROACH_LAG_MS);
    return { ...known, depth, lift, airborneAt, approach: standing.thigh / formerThigh };
  };
}
