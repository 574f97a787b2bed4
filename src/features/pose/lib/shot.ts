import {
  createModelInputs,
  type Finding,
  inputFor,
  type Look,
  type ModelName,
  readFinding,
} from './look';
import type { Picture } from './picture';
import { type Thumbnail, thumbnailOf } from './thumbnail';

/** It must copy its input at once, since the next look overwrites it. */
export type RunModel = (model: ModelName, input: ArrayBuffer) => Promise<Float32Array[]>;

/** All that the tracker asks of one camera frame, where inference is asynchronous. */
export interface Shot {
  ts: number;
  thumbnail: Thumbnail;
  find(look: Look): Promise<Finding>;
}

const inputs = createModelInputs();

export function shotOf(picture: Picture, ts: number, run: RunModel): Shot {
  return {
    ts,
    thumbnail: thumbnailOf(picture),
    find: async (look) => readFinding(look, await run(look.model, inputFor(look, picture, inputs))),
  };
}
