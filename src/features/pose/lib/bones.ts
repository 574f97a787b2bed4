import type { KeypointName } from '../types';
import { SIDES } from './keypointNames';

type Bone = [KeypointName, KeypointName];

export const TRUNK_BONES: Bone[] = [
  ['left_shoulder', 'right_shoulder'],
  ['left_hip', 'right_hip'],
  ...SIDES.map((side): Bone => [`${side}_shoulder`, `${side}_hip`]),
];

export const LIMB_BONES: Bone[] = SIDES.flatMap((side): Bone[] => [
  [`${side}_shoulder`, `${side}_elbow`],
  [`${side}_elbow`, `${side}_wrist`],
  [`${side}_hip`, `${side}_knee`],
  [`${side}_knee`, `${side}_ankle`],
]);
