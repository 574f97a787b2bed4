import { PICTURE_LONG_SIDE } from '../lib/picture';
import type { Point, Point3D, Size } from '../types';
import type { Camera, Filming } from './types';
import { minus, point, radians, turned } from './vectors';

/** Across the long side, as on a phone's front camera. */
const FIELD_OF_VIEW = 68;

export const FOCAL_LENGTH = PICTURE_LONG_SIDE / 2 / Math.tan(radians(FIELD_OF_VIEW / 2));

export function pictureSize(orientation: Filming['orientation']): Size {
  const [long, short] = [PICTURE_LONG_SIDE, PICTURE_LONG_SIDE * 0.75];
  return orientation === 'portrait'
    ? { width: short, height: long }
    : { width: long, height: short };
}

/** A point of the room on the camera's axes: x right, y down and z ahead, in metres. */
export function fromCamera(place: Point3D, { distance, height, pitch, pan }: Camera): Point3D {
  const { x, y, z } = turned(minus(place, point(0, height, -distance)), pan);
  const [cos, sin] = [Math.cos(radians(pitch)), Math.sin(radians(pitch))];
  return point(x, z * sin - y * cos, z * cos + y * sin);
}

export function project({ x, y, z }: Point3D, { width, height }: Size): Point {
  // What is level with the lens, or behind it, lands far outside the picture.
  const scale = FOCAL_LENGTH / Math.max(z, 0.001);
  return { x: width / 2 + x * scale, y: height / 2 + y * scale };
}
