import type { ComponentType } from 'react';

import type { Exercise } from '@/shared/exercises';

import type { AngleError } from './modelError';

export type Side = 'left' | 'right';
export type LimbJoint = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle';
export type KeypointName = 'nose' | `${Side}_${LimbJoint}`;

export interface Point {
  x: number;
  y: number;
}

export interface Point3D extends Point {
  z: number;
}

export interface Size {
  width: number;
  height: number;
}

/** In the upright picture: x to the right and y down, on the same scale. */
export interface Keypoint extends Point {
  name: KeypointName;
  /** 0 to 1. Zero outside the picture, where the position is the model's guess. */
  confidence: number;
  /** Metres from the middle of the hips, on the picture's axes, with z away from the camera. */
  world?: Point3D;
}

export interface Tilt {
  /** Degrees by which the phone leans, back or forward, and by which it is rolled off level. */
  lean: number;
  roll: number;
  /** True while it is being moved. */
  handled: boolean;
}

export interface PoseFrame {
  /** Empty when the picture holds no body. */
  keypoints: Keypoint[];
  /** Anyone else who was found, while the session is searching. */
  others?: Keypoint[][];
  /** When the picture was taken, in milliseconds on the source's own clock. */
  ts: number;
  /** The picture's size, in the keypoints' units. */
  size?: Size;
  /** Absent when the keypoints are exact. */
  angleError?: AngleError;
  /** The picture's mean brightness, 0 to 1. */
  brightness?: number;
  /** True when the preview shows this picture flipped left to right. */
  previewFlipped?: boolean;
  /** Clockwise degrees that the screen then turns it, when it has not turned with the phone. */
  previewTurn?: number;
  /** How the phone stands, where it can tell. */
  tilt?: Tilt;
}

export type SourceFault = 'permission' | 'camera' | 'interrupted' | 'model';

/** Whom the session wants a source to follow. */
export interface Attention {
  /** Where the user was last seen. The person nearest to it comes first in a frame. */
  userAt: Point | null;
  /** True asks for the other people in the picture too. */
  searching: boolean;
  /** True asks for the user to be read afresh in every frame, even if the picture is still. */
  closely: boolean;
  /** The joints that the exercise needs. One that vanishes is sought at full pace. */
  joints: LimbJoint[];
}

export interface PoseSourceProps {
  /** False stops the camera. */
  active: boolean;
  /** What a scripted source should perform. Cameras ignore it. */
  exercise: Exercise;
  /** Asked as frames come. */
  attention: () => Attention;
  /** Called for every picture examined, with or without a body: at least 4 times a second. */
  onFrame: (frame: PoseFrame) => void;
  /** The next frame ends the fault. Mounting the source again restarts it. */
  onFault: (fault: SourceFault) => void;
}

/** Fills its parent with the whole picture, letterboxed, and emits a pose for each frame. */
export type PoseSource = ComponentType<PoseSourceProps>;

export interface CameraPermission {
  status: 'granted' | 'denied' | 'undetermined';
  /** Shows the system's prompt where it still can. True when the camera may be used. */
  request(): Promise<boolean>;
}
