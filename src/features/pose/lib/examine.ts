import type { Attention } from '../types';
import type { PackedPose } from './packedPose';
import type { Shot } from './shot';
import { beginFrame, continueFrame, endFrame, type Tracker } from './tracker';

/** One frame through the pipeline, where inference is asynchronous. */
export async function examine(
  tracker: Tracker,
  shot: Shot,
  attention: Attention
): Promise<PackedPose> {
  let look = beginFrame(tracker, shot.thumbnail, shot.ts, attention);
  while (look) look = continueFrame(tracker, await shot.find(look));
  return endFrame(tracker);
}
