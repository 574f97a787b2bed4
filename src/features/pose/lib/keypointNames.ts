import type { KeypointName, Side } from '../types';

export const SIDES: Side[] = ['left', 'right'];

export const KEYPOINT_NAMES: KeypointName[] = [
  'nose',
  'left_shoulder',
  'right_shoulder',
  'left_elbow',
  'right_elbow',
  'left_wrist',
  'right_wrist',
  'left_hip',
  'right_hip',
  'left_knee',
  'right_knee',
  'left_ankle',
  'right_ankle',
];
