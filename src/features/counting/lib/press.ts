import type { Arm } from './arms';
import { distance, elevation } from '../body/geometry';

// In arm lengths.
/** How far the shoulders close on the hands and part from them again. */
const MIN_PRESS = 0.08;
// Getting down or up bends the arms too, but never deeply, and the hands rise or fall with it.
const DEEP_PRESS = 0.25;
const MAX_HAND_LIFT = 0.25;

/** In a pushup the shoulders make the move. In a curl, a press or a row, the hands do. */
const MIN_SHOULDER_SHARE = 0.55;
const MIN_SUPPORTING_DEGREES = 20;

/** How high the arm holds the shoulder above the hand. */
export function heightOf({ wrist, shoulder }: Arm): number {
  return wrist.y - shoulder.y;
}

export function reachOf({ wrist, shoulder }: Arm): number {
  return distance(wrist, shoulder);
}

export function bearsWeight({ wrist, shoulder }: Arm): boolean {
  return elevation(wrist, shoulder) >= MIN_SUPPORTING_DEGREES;
}

/** Whether an arm lowered the body and raised it. Judging both together cancels a drifting phone. */
export function pressedBody(before: Arm, bottom: Arm, after: Arm): boolean {
  const down = heightOf(before) - heightOf(bottom);
  const up = heightOf(after) - heightOf(bottom);
  const shoulderTravel = 2 * bottom.shoulder.y - before.shoulder.y - after.shoulder.y;
  const handLift = Math.max(
    ...[before, after].map(({ wrist }) => Math.abs(wrist.y - bottom.wrist.y))
  );
  return (
    Math.min(down, up) >= MIN_PRESS * after.length &&
    shoulderTravel >= MIN_SHOULDER_SHARE * (down + up) &&
    (handLift <= MAX_HAND_LIFT * after.length || up >= DEEP_PRESS * after.length)
  );
}
