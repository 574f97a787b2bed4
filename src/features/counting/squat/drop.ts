import { spanOfAngle } from '../body/geometry';

// The hips' drop, in thigh lengths, is read three ways, and each fails by a cause of its own.
export interface DropReadings {
  /** Their height in the picture: wrong when the phone or the user moves. */
  hips: number;
  /** How much the legs have shortened: wrong when an ankle is misplaced. */
  legs: number;
  /** What the knees' bend in 3D makes: wrong under loose clothes, and NaN without a 3D pose. */
  knees: number;
}

/** A leg is two thighs long, and it tips back as it folds. */
const LEG_OVER_THIGH = 2.2;
/** From behind, the hips come toward the camera, which hides up to two thirds of their drop. */
const MAX_KNEES_OVER_PICTURE = 3;
/** In a poor picture the model straightens legs mid-rep, while the hips are plainly still down. */
const MAX_OVERRULED_DROP = 0.4;
/** Near a phone on the floor, hips that move back look lower than the knees' bend allows. */
const MAX_DROP_OVER_KNEES = 1.07;

export function dropOfKnees(angle: number): number {
  return LEG_OVER_THIGH * (1 - spanOfAngle(angle));
}

/** Takes two readings to start a rep, and two to end it. */
export function agreedDrop({ hips, legs, knees }: DropReadings, midRep: boolean): number {
  const byKnees = Math.min(knees, MAX_KNEES_OVER_PICTURE * Math.max(hips, legs));
  return Math.max(
    Math.min(hips, legs),
    Number.isNaN(knees) ? -Infinity : byKnees,
    midRep ? hips - MAX_OVERRULED_DROP : -Infinity
  );
}

/** The drop, or less where knees that bent no further than this angle cannot have made it. */
export function limitedByKnees(drop: number, tightestAngle: number): number {
  const most = MAX_DROP_OVER_KNEES * dropOfKnees(tightestAngle);
  return drop > most ? most : drop;
}
