import type { Pacer } from '../../lib/pacing';
import type { PackedPose } from '../../lib/packedPose';
import type { ModelName } from '../../lib/look';
import type { Attention } from '../../types';

export interface CameraFrame {
  image: VideoFrame;
  ts: number;
  attention: Attention;
  /** True forgets the people of an earlier run of frames. */
  isFirst: boolean;
}

export type WorkerRequest =
  /** Absolute addresses, because a worker may be started from a blob. */
  | { type: 'load'; wasmFolder: string; models: Record<ModelName, string> }
  | { type: 'examine'; frame: CameraFrame };

export interface Examined {
  pose: PackedPose;
  pacer: Pacer;
}

export type WorkerReply = { examined?: Examined; failed?: true };
