import type { PackedPose } from './packedPose';
import type { Picture } from './picture';
import { beginFrame, continueFrame, endFrame, type ModelName, type Tracker } from './tracker';

export type RunModel = (model: ModelName, input: ArrayBuffer) => Promise<Float32Array[]>;

/** One frame through the pipeline, where inference is asynchronous. */
export async function trackPicture(
  tracker: Tracker,
  picture: Picture,
  ts: number,
  run: RunModel
): Promise<PackedPose> {
  let call = beginFrame(tracker, picture, ts);
  while (call) call = continueFrame(tracker, picture, call, await run(call.model, call.input));
  return endFrame(tracker, picture);
}
