import type { KeypointName, LimbJoint, Point3D } from '../types';
import type { Posture } from './skeleton';

export interface Camera {
  /** Metres from the spot where the body starts, and above the floor. */
  distance: number;
  height: number;
  /** Degrees tilted up, and panned to the picture's right. */
  pitch: number;
  pan: number;
}

/** The room at one instant. */
export interface Stage {
  posture: Posture;
  /** Metres from the starting spot: x to the picture's right, z away from the camera. */
  place: Point3D;
  /** Degrees: 0 faces the camera, 90 the picture's right, 180 away. */
  yaw: number;
  camera: Camera;
}

/** How well the body is seen. */
export interface Visibility {
  /** 'absent' gives frames with no body, and 'silent' gives no frames. */
  signal: 'body' | 'absent' | 'silent';
  /** The standard deviation of each coordinate, in pixels of the 384-pixel picture. */
  noise: number;
  /** The share of time for which the body is lost, in bursts of this length. */
  dropouts: { share: number; burstMs: number } | null;
  /** For every joint, for some ('knee' is both knees), or worked out frame by frame. */
  confidence:
    | number
    | Partial<Record<KeypointName | LimbJoint, number>>
    | ((name: KeypointName, ms: number) => number);
  brightness: number;
}

export interface Filming extends Camera, Visibility {
  yaw: number;
  orientation: 'portrait' | 'landscape';
  fps: number;
  seed: number;
  /** The first frame's `ts`. */
  startTs: number;
  withSize: boolean;
  withWorld: boolean;
  previewFlipped: boolean;
}

export interface Move {
  ms: number;
  /** What has changed since `start`, when this share of the move has passed. */
  at(share: number, start: Stage): Partial<Stage>;
  visibility?: Partial<Visibility>;
}

export type Script = Move | Script[];
