import type { Box } from './box';
import { DETECTOR_SIDE, readDetection } from './detection';
import { LANDMARKS_SIDE, readSighting, type Sighting } from './landmarks';
import { createModelInput, fillModelInput, type ModelInput } from './modelInput';
import type { Picture } from './picture';
import type { Region } from './region';

export type ModelName = 'detector' | 'landmarks';

/** One call of a model. What it finds depends on nothing but this and the picture. */
export interface Look {
  model: ModelName;
  region: Region;
  /** People who are greyed out, so that the model finds someone else. */
  hidden: Box[];
}

/** The detector gives a region, and the landmark model a sighting. Null is nobody. */
export type Finding = Region | Sighting | null;

/** Holds typed arrays: on a phone, make it inside the worklet and keep it there. */
export type ModelInputs = Record<ModelName, ModelInput>;

const GREY = 0x808080;

export function createModelInputs(): ModelInputs {
  'worklet';
  return { detector: createModelInput(DETECTOR_SIDE), landmarks: createModelInput(LANDMARKS_SIDE) };
}

function greyOut({ pixels, width, height }: Picture, boxes: Box[]): Picture {
  'worklet';
  const copy = pixels.slice();
  for (const box of boxes) {
    const [left, right] = [box.left, box.right].map((x) => Math.min(width, Math.max(0, x)) | 0);
    for (let row = Math.max(0, box.top | 0); row < Math.min(height, box.bottom); row++) {
      copy.fill(GREY, row * width + left, row * width + right);
    }
  }
  return { pixels: copy, width, height };
}

/** The bytes to give the model. They are overwritten by its next look. */
export function inputFor(look: Look, picture: Picture, inputs: ModelInputs): ArrayBuffer {
  'worklet';
  const input = inputs[look.model];
  fillModelInput(
    input,
    look.hidden.length > 0 ? greyOut(picture, look.hidden) : picture,
    look.region
  );
  return input.pixels.buffer;
}

/** Takes the model's outputs in its own order. */
export function readFinding({ model, region }: Look, outputs: Float32Array[]): Finding {
  'worklet';
  return model === 'detector' ? readDetection(outputs, region) : readSighting(outputs, region);
}
