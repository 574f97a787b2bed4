import { MODEL_ANGLE_ERROR } from '../modelError';
import type { Keypoint, PoseFrame } from '../types';
import { jointConfidence } from './confidence';
import { KEYPOINT_NAMES } from './keypointNames';
import type { Landmark } from './landmarks';
import { meanBrightness, type Picture } from './picture';

/** A PoseFrame as a flat list of numbers, which is what can leave a worklet cheaply. */
export type PackedPose = number[];

const HEADER_LENGTH = 4;
const KEYPOINT_LENGTH = 6;

export function packPose(ts: number, picture: Picture, landmarks: Landmark[]): PackedPose {
  'worklet';
  const packed = [ts, picture.width, picture.height, meanBrightness(picture)];
  for (const landmark of landmarks) {
    const { world } = landmark;
    const confidence = jointConfidence(landmark, picture);
    const x = confidence > 0 ? Math.min(picture.width, Math.max(0, landmark.x)) : landmark.x;
    const y = confidence > 0 ? Math.min(picture.height, Math.max(0, landmark.y)) : landmark.y;
    packed.push(x, y, confidence, world.x, world.y, world.z);
  }
  return packed;
}

export function unpackPose(packed: PackedPose): PoseFrame {
  const keypoints: Keypoint[] = [];
  for (let at = HEADER_LENGTH; at < packed.length; at += KEYPOINT_LENGTH) {
    keypoints.push({
      name: KEYPOINT_NAMES[keypoints.length],
      x: packed[at],
      y: packed[at + 1],
      confidence: packed[at + 2],
      world: { x: packed[at + 3], y: packed[at + 4], z: packed[at + 5] },
    });
  }
  return {
    keypoints,
    ts: packed[0],
    size: { width: packed[1], height: packed[2] },
    brightness: packed[3],
    angleError: MODEL_ANGLE_ERROR,
  };
}
