import { DETECTOR_SIDE, readDetection } from './detection';
import { LANDMARKS_SIDE, readSighting, type Sighting } from './landmarks';
import { createModelInput, fillModelInput, type ModelInput } from './modelInput';
import { createPacer, type Pacer, scheduleNextFrame } from './pacing';
import { type PackedPose, packPose } from './packedPose';
import type { Picture } from './picture';
import { type Region, wholePicture } from './region';
import { createTrack, followSighting, isBelievable, type Track } from './track';

// Inference is synchronous on a phone and asynchronous elsewhere, so the pipeline is pure steps:
//
//   let call = beginFrame(tracker, picture, ts);
//   while (call) call = continueFrame(tracker, picture, call, run(call.model, call.input));
//   const pose = endFrame(tracker, picture);

export type ModelName = 'detector' | 'landmarks';

interface Attempt {
  model: ModelName;
  region: Region;
}

export interface ModelCall extends Attempt {
  input: ArrayBuffer;
}

/** Holds typed arrays: on a phone, make it inside the worklet and keep it there. */
export interface Tracker {
  inputs: Record<ModelName, ModelInput>;
  pacer: Pacer;
  track: Track;
  frameCount: number;
  frame: { ts: number; untried: Attempt[]; best: Sighting | null };
}

export function createTracker(maxFps: number): Tracker {
  'worklet';
  return {
    inputs: {
      detector: createModelInput(DETECTOR_SIDE),
      landmarks: createModelInput(LANDMARKS_SIDE),
    },
    pacer: createPacer(maxFps),
    track: createTrack(),
    frameCount: 0,
    frame: { ts: 0, untried: [], best: null },
  };
}

function nextCall(tracker: Tracker, picture: Picture): ModelCall | null {
  'worklet';
  const attempt = tracker.frame.untried.shift();
  if (!attempt) return null;
  const input = tracker.inputs[attempt.model];
  fillModelInput(input, picture, attempt.region);
  return { model: attempt.model, region: attempt.region, input: input.pixels.buffer };
}

/** Looks where the body is expected, and only if it is not there searches the whole picture. */
export function beginFrame(tracker: Tracker, picture: Picture, ts: number): ModelCall | null {
  'worklet';
  const untried: Attempt[] = [{ model: 'detector', region: wholePicture(picture) }];
  if (tracker.track.region) untried.unshift({ model: 'landmarks', region: tracker.track.region });
  // This finds an upright body whose face is hidden. It is dear, so it has every other frame.
  if (tracker.frameCount++ % 2 === 0) {
    untried.push({ model: 'landmarks', region: wholePicture(picture) });
  }
  tracker.frame = { ts, untried, best: null };
  return nextCall(tracker, picture);
}

/** Takes a call's outputs, in the model's order. */
export function continueFrame(
  tracker: Tracker,
  picture: Picture,
  call: ModelCall,
  outputs: Float32Array[]
): ModelCall | null {
  'worklet';
  const { track, frame } = tracker;
  if (call.model === 'detector') {
    const region = readDetection(outputs, call.region);
    if (region) frame.untried.unshift({ model: 'landmarks', region });
    return nextCall(tracker, picture);
  }
  const sighting = readSighting(outputs, call.region);
  const believable = sighting !== null && isBelievable(track, sighting, frame.ts);
  if (believable || (sighting?.evidence ?? 0) > (frame.best?.evidence ?? 0)) frame.best = sighting;
  return believable ? null : nextCall(tracker, picture);
}

export function endFrame({ pacer, track, frame }: Tracker, picture: Picture): PackedPose {
  'worklet';
  const landmarks = followSighting(track, frame.best, frame.ts);
  scheduleNextFrame(pacer, frame.ts, landmarks);
  return packPose(frame.ts, picture, landmarks);
}
