import { bodyEvidence } from './confidence';
import { DETECTOR_SIDE, readDetection } from './detection';
import { type Landmark, LANDMARKS_SIDE, readSighting } from './landmarks';
import { createModelInput, fillModelInput, type ModelInput } from './modelInput';
import { createPacer, type Pacer, scheduleNextFrame } from './pacing';
import { type PackedPose, packPose } from './packedPose';
import type { Picture } from './picture';
import { type Region, wholePicture } from './region';

// Inference is synchronous on a phone and asynchronous elsewhere, so the pipeline is pure steps:
//
//   let call = beginFrame(tracker, picture);
//   while (call) call = continueFrame(tracker, picture, call, run(call.model, call.input));
//   const pose = endFrame(tracker, picture, ts);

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
  /** Where the body is expected in the next frame. */
  region: Region | null;
  weakFrames: number;
  searchedThisFrame: boolean;
  landmarks: Landmark[];
}

const MIN_BODY_EVIDENCE = 0.5;
const MAX_WEAK_FRAMES = 5;

export function createTracker(maxFps: number): Tracker {
  'worklet';
  return {
    inputs: {
      detector: createModelInput(DETECTOR_SIDE, -1),
      landmarks: createModelInput(LANDMARKS_SIDE, 0),
    },
    pacer: createPacer(maxFps),
    region: null,
    weakFrames: 0,
    searchedThisFrame: false,
    landmarks: [],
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
  tracker.region = null;
  tracker.weakFrames = 0;
  tracker.searchedThisFrame = true;
  return prepareCall(tracker, picture, 'detector', wholePicture(picture, 0));
}

export function beginFrame(tracker: Tracker, picture: Picture): ModelCall | null {
  'worklet';
  tracker.landmarks = [];
  tracker.searchedThisFrame = false;
  return tracker.region
    ? prepareCall(tracker, picture, 'landmarks', tracker.region)
    : search(tracker, picture);
}

/** Takes a call's outputs, in the model's order. The landmark model's mask is never read. */
export function continueFrame(
  tracker: Tracker,
  picture: Picture,
  call: ModelCall,
  outputs: Float32Array[]
): ModelCall | null {
  'worklet';
  if (call.model === 'detector') {
    const found = readDetection(outputs, call.region);
    return found && prepareCall(tracker, picture, 'landmarks', found);
  }
  const sighting = readSighting(outputs, call.region);
  if (!sighting) return tracker.searchedThisFrame ? null : search(tracker, picture);
  const weak = bodyEvidence(sighting.landmarks) < MIN_BODY_EVIDENCE;
  tracker.weakFrames = weak ? tracker.weakFrames + 1 : 0;
  tracker.region = tracker.weakFrames < MAX_WEAK_FRAMES ? sighting.region : null;
  tracker.landmarks = sighting.landmarks;
  return null;
}

export function endFrame(tracker: Tracker, picture: Picture, ts: number): PackedPose {
  'worklet';
  scheduleNextFrame(tracker.pacer, ts, tracker.landmarks);
  return packPose(ts, picture, tracker.landmarks);
}
