import { clamp, DEGREES_PER_RADIAN } from '@/shared/math';

import type { Point3D, Tilt } from '../types';

/** Takes gravity on the phone's own axes, with z through its screen. */
export type TiltGauge = (gravity: Point3D, ts: number) => Tilt | undefined;

/** A propped phone that slips, or shakes with the floor, turns by less than this. */
const HANDLED_DEGREES = 3;
/** A hand is still on the phone for about this long after it last turned it. */
const HANDLED_FOR_MS = 700;

function degreesBetween(a: Point3D, b: Point3D): number {
  return Math.acos(clamp(a.x * b.x + a.y * b.y + a.z * b.z, -1, 1)) * DEGREES_PER_RADIAN;
}

/** Uses no sign of any axis, so that it reads the same on every phone and either way up. */
export function createTiltGauge(): TiltGauge {
  let recent: { down: Point3D; ts: number }[] = [];
  let turnedAt = -Infinity;

  return ({ x, y, z }, ts) => {
    const strength = Math.hypot(x, y, z);
    // A phone without the sensor reports zero for ever.
    if (!(strength > 0)) return undefined;
    const down = { x: x / strength, y: y / strength, z: z / strength };
    // A camera that restarts may begin its clock again.
    const isRecent = (at: number): boolean => Math.abs(ts - at) <= HANDLED_FOR_MS;
    recent = recent.filter((sample) => isRecent(sample.ts));
    if (recent.some((sample) => degreesBetween(sample.down, down) > HANDLED_DEGREES)) {
      turnedAt = ts;
      recent = [];
    }
    recent.push({ down, ts });

    const [across, along] = [Math.abs(x), Math.abs(y)];
    return {
      lean: Math.asin(Math.abs(down.z)) * DEGREES_PER_RADIAN,
      roll: Math.atan2(Math.min(across, along), Math.max(across, along)) * DEGREES_PER_RADIAN,
      handled: isRecent(turnedAt),
    };
  };
}
