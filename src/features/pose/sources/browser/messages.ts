import type { Pacer } from '../../lib/pacing';
import type { PackedPose } from '../../lib/packedPose';
import type { ModelName } from '../../lib/tracker';

export type WorkerRequest =
  /** Absolute addresses, because a worker may be started from a blob. */
  | { type: 'load'; wasmFolder: string; models: Record<ModelName, string> }
  | { type: 'examine'; bitmap: ImageBitmap; ts: number; isFirst: boolean };

export interface Examined {
  pose: PackedPose;
  pacer: Pacer;
}

export type WorkerReply = { examined?: Examined; failed?: true };
