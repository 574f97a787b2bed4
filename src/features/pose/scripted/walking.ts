import type { Side } from '../types';
import { ANKLE_HEIGHT, onFeet, STANDING } from './postures';
import type { Move, Stage } from './types';
import { ease, length, minus, mix, mixPoints, plus, point, radians, turned } from './vectors';

const STEP_LENGTH = 0.55;
const FOOT_LIFT = 0.09;
const HIP_DIP = 0.05;
const ARM_SWING = 0.4;
const TURNING_SHARE = 0.15;

/** The angle that turns the body's own axes into the room's. */
export const headingOf = (yaw: number): number => yaw - 90;

interface Walk {
  /** Metres from the starting spot: x to the picture's right, z away from the camera. */
  x?: number;
  z?: number;
  ms?: number;
  /** False keeps facing the same way, as in a step back or to the side. */
  turn?: boolean;
}

/** How far along the path a foot is. It moves on every other step, and is planted between. */
function footProgress(side: Side, step: number, steps: number): { along: number; lift: number } {
  const lead = side === 'left' ? 0 : 1;
  const swing = Math.floor((step - lead) / 2) * 2 + lead;
  const stop = (at: number) => Math.min(1, Math.max(0, at / (steps - 1)));
  const share = swing < 0 ? 1 : Math.min(1, step - swing);
  return {
    along: mix(stop(swing - 1), stop(swing + 1), ease(share)),
    lift: FOOT_LIFT * Math.sin(share * Math.PI),
  };
}

/** Walks to a place, and ends facing as before. */
export function walkTo({ x = 0, z = 0, ms = 2000, turn = true }: Walk): Move {
  const to = point(x, 0, z);
  function at(share: number, start: Stage): Partial<Stage> {
    const path = minus(to, start.place);
    if (length(path) === 0) return { posture: STANDING };
    const steps = Math.ceil(length(path) / STEP_LENGTH) + 1;
    const underWay = ease(share, 0, TURNING_SHARE) - ease(share, 1 - TURNING_SHARE, 1);
    const towardPath = Math.atan2(path.x, -path.z) / radians(1) - start.yaw;
    const shortestTurn = towardPath - 360 * Math.round(towardPath / 360);
    const yaw = start.yaw + (turn ? shortestTurn * underWay : 0);

    const left = footProgress('left', share * steps, steps);
    const right = footProgress('right', share * steps, steps);
    const along = (left.along + right.along) / 2;
    const stride = turned(path, -headingOf(yaw));
    const ankle = (foot: typeof left) =>
      plus(point(0, ANKLE_HEIGHT + foot.lift), stride, foot.along - along);
    const body = onFeet(plus(STANDING.hips, point(0, -HIP_DIP), underWay), 3 * underWay);
    const wrist = (foot: typeof left) =>
      plus(body.wrists.left, point(-ARM_SWING * ankle(foot).x, 0));
    return {
      yaw,
      place: mixPoints(start.place, to, along),
      posture: {
        ...body,
        ankles: { left: ankle(left), right: ankle(right) },
        wrists: { left: wrist(left), right: wrist(right) },
      },
    };
  }
  return { ms, at };
}

/** Far enough to one side of the picture to be out of it, at any usual distance. */
export function walkOut(side: Side = 'right', ms = 2500): Move {
  return walkTo({ x: side === 'right' ? 3.2 : -3.2, ms });
}

export const walkBack = (ms = 2500): Move => walkTo({ ms });
