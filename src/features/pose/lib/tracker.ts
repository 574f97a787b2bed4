import { DETECTOR_SIDE, readDetection } from './detection';
import { type Landmark, LANDMARKS_SIDE, readSighting } from './landmarks';
import { createModelInput, fillModelInput, type ModelInput } from './modelInput';
import { createPacer, type Pacer, scheduleNextFrame } from './pacing';
import { type PackedPose, packPose } from './packedPose';
import type { Picture } from './picture';
import { type Region, wholePicture } from './region';
import { createTrack, followSighting, recentPlace, restartTrack, type Track } from './track';

// Inference is synchronous on a phone and asynchronous elsewhere, so the pipeline is pure steps:
//
//   let call = beginFrame(tracker, picture, ts);
//   while (call) call = continueFrame(tracker, picture, call, run(call.model, call.input));
//   const pose = endFrame(tracker, picture);

export type ModelName = 'detector' | 'landmarks';

export interface ModelCall {
  model: ModelName;
  input: Float32Array<ArrayBuffer>;
  region: Region;
}

/** Holds typed arrays: on a phone, make it inside the worklet and keep it there. */
export interface Tracker {
  inputs: Record<ModelName, ModelInput>;
  pacer: Pacer;
  track: Track;
  frame: { ts: number; searched: boolean; landmarks: Landmark[] };
}

export function createTracker(maxFps: number): Tracker {
  'worklet';
  return {
    inputs: {
      detector: createModelInput(DETECTOR_SIDE, -1),
      landmarks: createModelInput(LANDMARKS_SIDE, 0),
    },
    pacer: createPacer(maxFps),
    track: createTrack(),
    frame: { ts: 0, searched: false, landmarks: [] },
  };
}

function prepareCall(
  tracker: Tracker,
  picture: Picture,
  model: ModelName,
  region: Region
): ModelCall {
  'worklet';
  fillModelInput(tracker.inputs[model], picture, region);
  return { model, input: tracker.inputs[model].values, region };
}

function search(tracker: Tracker, picture: Picture): ModelCall {
  'worklet';
  tracker.frame.searched = true;
  return prepareCall(tracker, picture, 'detector', wholePicture(picture));
}

export function beginFrame(tracker: Tracker, picture: Picture, ts: number): ModelCall | null {
  'worklet';
  tracker.frame = { ts, searched: false, landmarks: [] };
  const region = tracker.track.region ?? recentPlace(tracker.track, ts);
  return region ? prepareCall(tracker, picture, 'landmarks', region) : search(tracker, picture);
}

/** Takes a call's outputs, in the model's order. The landmark model's mask is never read. */
export function continueFrame(
  tracker: Tracker,
  picture: Picture,
  call: ModelCall,
  outputs: Float32Array[]
): ModelCall | null {
  'worklet';
  const { track, frame } = tracker;
  if (call.model === 'detector') {
    const found = readDetection(outputs, call.region);
    if (found) restartTrack(track);
    return found && prepareCall(tracker, picture, 'landmarks', found);
  }
  frame.landmarks = followSighting(track, readSighting(outputs, call.region), frame.ts);
  const lost = frame.landmarks.length === 0 && !track.region;
  return lost && !frame.searched ? search(tracker, picture) : null;
}

export function endFrame({ pacer, frame }: Tracker, picture: Picture): PackedPose {
  'worklet';
  scheduleNextFrame(pacer, frame.ts, frame.landmarks);
  return packPose(frame.ts, picture, frame.landmarks);
}
