import { MODEL_ANGLE_ERROR } from '../modelError';
import type { Keypoint, PoseFrame } from '../types';
import { KEYPOINT_NAMES } from './keypointNames';
import type { Skeleton } from './skeleton';
import type { Thumbnail } from './thumbnail';

/** A PoseFrame as a flat list of numbers, which is what can leave a worklet cheaply. */
export type PackedPose = number[];

const HEADER_LENGTH = 4;
const KEYPOINT_LENGTH = 6;

export function packPose(ts: number, thumbnail: Thumbnail, skeletons: Skeleton[]): PackedPose {
  'worklet';
  const packed = [ts, thumbnail.width, thumbnail.height, thumbnail.brightness];
  for (const { x, y, confidence, world } of skeletons.flat()) {
    packed.push(x, y, confidence, world!.x, world!.y, world!.z);
  }
  return packed;
}

export function unpackPose(packed: PackedPose): PoseFrame {
  const people: Keypoint[][] = [];
  for (let at = HEADER_LENGTH; at < packed.length; at += KEYPOINT_NAMES.length * KEYPOINT_LENGTH) {
    people.push(
      KEYPOINT_NAMES.map((name, joint) => {
        const from = at + joint * KEYPOINT_LENGTH;
        const [x, y, confidence, ...world] = packed.slice(from, from + KEYPOINT_LENGTH);
        return { name, x, y, confidence, world: { x: world[0], y: world[1], z: world[2] } };
      })
    );
  }
  const [keypoints = [], ...others] = people;
  const [ts, width, height, brightness] = packed;
  return {
    keypoints,
    others,
    ts,
    size: { width, height },
    brightness,
    angleError: MODEL_ANGLE_ERROR,
  };
}
