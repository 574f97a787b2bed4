import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import type { ISharedValue } from 'react-native-worklets-core';
import type { ResizePlugin } from 'vision-camera-resize-plugin';

import {
  createModelInputs,
  inputFor,
  type ModelInputs,
  type ModelName,
  readFinding,
} from '../../lib/look';
import { isFrameDue, MAX_FPS } from '../../lib/pacing';
import type { PackedPose } from '../../lib/packedPose';
import { type Picture, pictureSizeFor } from '../../lib/picture';
import { thumbnailOf } from '../../lib/thumbnail';
import {
  beginFrame,
  continueFrame,
  createTracker,
  endFrame,
  type Tracker,
} from '../../lib/tracker';
import type { Attention, SourceFault } from '../../types';
import type { BoxedModels } from './models';
import { turnOf, uprightTurn } from './orientation';

const RETRY_AFTER_FAULT_MS = 1000;

interface Workbench {
  owner: number;
  tracker: Tracker;
  inputs: ModelInputs;
  models: Record<ModelName, TfliteModel>;
  /** Frames taken before this time are dropped. */
  freeAt: number;
}

export interface FrameHandlerOptions {
  models: BoxedModels;
  resize: ResizePlugin['resize'];
  attention: Pick<ISharedValue<Attention>, 'value'>;
  ticksPerMs: number;
  heldTurn: number;
  /** Replaces the frame's own orientation where that cannot be trusted. */
  sensorTurn: number | null;
  /** Both are called on the camera's thread, so they come from `useRunOnJS`. */
  onPose: (pose: PackedPose, isMirrored: boolean) => void;
  onFault: (fault: SourceFault) => void;
}

/** A worklet cannot capture a typed array, so these live in the camera's own runtime. */
function workbenchFor(owner: number, { detector, landmarks }: BoxedModels): Workbench {
  'worklet';
  const runtime = globalThis as { poseWorkbench?: Workbench };
  if (runtime.poseWorkbench?.owner !== owner) {
    runtime.poseWorkbench = {
      owner,
      tracker: createTracker(MAX_FPS),
      inputs: createModelInputs(),
      models: { detector: detector.unbox(), landmarks: landmarks.unbox() },
      freeAt: -Infinity,
    };
  }
  return runtime.poseWorkbench;
}

function uprightPicture(frame: Frame, turn: number, resize: ResizePlugin['resize']): Picture {
  'worklet';
  const crop = { x: 0, y: 0, width: frame.width, height: frame.height };
  const scale = pictureSizeFor(crop);
  const rotation = `${turn as 0 | 90 | 180 | 270}deg` as const;
  const bytes = resize(frame, { crop, scale, rotation, pixelFormat: 'rgba', dataType: 'uint8' });
  const pixels = new Int32Array(bytes.buffer);
  return turn % 180 === 0
    ? { pixels, width: scale.width, height: scale.height }
    : { pixels, width: scale.height, height: scale.width };
}

function examineNow(
  { tracker, inputs, models }: Workbench,
  picture: Picture,
  ts: number,
  attention: Attention
): PackedPose {
  'worklet';
  let look = beginFrame(tracker, thumbnailOf(picture), ts, attention);
  while (look) {
    const outputs = models[look.model].runSync([inputFor(look, picture, inputs)]);
    const values = outputs.map((output) => new Float32Array(output));
    look = continueFrame(tracker, readFinding(look, values));
  }
  return endFrame(tracker);
}

/** The worklet that gets every camera frame. It never throws: that would end a release build. */
export function createFrameHandler(options: FrameHandlerOptions): (frame: Frame) => void {
  const { models, resize, attention, ticksPerMs, heldTurn, sensorTurn, onPose, onFault } = options;
  // The camera's runtime outlives the screen, and even a reload of the app's own.
  const owner = Math.random();
  return (frame) => {
    'worklet';
    let suspect: SourceFault = 'model';
    try {
      const workbench = workbenchFor(owner, models);
      suspect = 'camera';
      const ts = frame.timestamp / ticksPerMs;
      if (ts < workbench.freeAt || !isFrameDue(workbench.tracker.pacer, ts)) return;
      workbench.freeAt = ts + RETRY_AFTER_FAULT_MS;

      const startedAt = performance.now();
      const portraitTurn = sensorTurn ?? turnOf(frame.orientation);
      const turn = uprightTurn(portraitTurn, heldTurn, frame.isMirrored);
      const picture = uprightPicture(frame, turn, resize);
      suspect = 'model';
      onPose(examineNow(workbench, picture, ts, attention.value), frame.isMirrored);
      // Android keeps the frames that arrive while a model runs. They are stale, so skip them.
      workbench.freeAt = ts + (performance.now() - startedAt);
    } catch {
      onFault(suspect);
    }
  };
}
