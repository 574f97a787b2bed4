// Run with tsx, since LiteRT.js does not load under Jest. Prints, for each output of each edited
// model, its largest difference from the stock model's, on patterns and on any videos named.
import { readFileSync } from 'node:fs';

import { loadAndCompile, Tensor } from '@litertjs/core';
import * as fc from 'fast-check';

import { createModelInputs, inputFor } from '@/features/pose/lib/look';
import { wholePicture } from '@/features/pose/lib/region';

import { decodeVideo } from '../../../scripts/count/decodeVideo';
import { loadNodeModels, STOCK_MODEL_FILES } from '../../../scripts/count/nodeModels';
import { stockInput } from '../../../scripts/models/stockInput';

const SIDE = 256;
const noise = fc.sample(fc.noBias(fc.nat(255)), { seed: 1, numRuns: 10_007 });
const PATTERNS = [
  () => 0,
  () => 255,
  (pixel, colour) => noise[(4 * pixel + colour) % noise.length],
  (pixel, colour) => 128 + 127 * Math.sin(pixel / (40 + colour)),
  (pixel) => (((pixel >> 4) ^ (pixel >> 12)) & 1) * 255,
];

/** BlazePose's numbers for the nose, the limb joints, the middle of the hips and the crown. */
const READ = [0, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28, 33, 34];
const ofRead = (values, perLandmark) =>
  values.filter((_, at) => READ.includes(Math.floor(at / perLandmark) % 39));

const MODELS = {
  detector: { black: -1, expected: ([boxes, scores]) => [boxes, scores] },
  landmarks: {
    black: 0,
    expected: ([positions, flag, , heatmap, world]) => [
      ofRead(positions, 5),
      flag,
      ofRead(heatmap, 1),
      ofRead(world, 3),
    ],
  },
};

async function loadPictures(videos) {
  const pictures = PATTERNS.map((byteAt) => {
    const bytes = new Uint8Array(SIDE * SIDE * 4).map((_, at) => byteAt(at >> 2, at % 4));
    return { pixels: new Int32Array(bytes.buffer), width: SIDE, height: SIDE };
  });
  for (const video of videos) {
    for await (const { picture } of decodeVideo(video, 0.5)) pictures.push(picture);
  }
  return pictures;
}

/** NaN, which prints as null, if the lengths differ. */
const largestDifference = (values, others) =>
  values.length === others.length
    ? values.reduce((most, value, at) => Math.max(most, Math.abs(value - others[at])), 0)
    : NaN;

async function compare(runEdited, model, pictures) {
  const { black, expected } = MODELS[model];
  const bytes = new Uint8Array(readFileSync(STOCK_MODEL_FILES[model]));
  const stock = await loadAndCompile(bytes, { accelerator: 'wasm' });
  const { shape } = stock.getInputDetails()[0];
  const errors = [];
  for (const picture of pictures) {
    const look = { model, region: wholePicture(picture), hidden: [] };
    const rgba = inputFor(look, picture, createModelInputs());
    const stockOutputs = await stock.run(new Tensor(stockInput(rgba, black), shape));
    const outputs = await runEdited(model, rgba);
    expected(stockOutputs.map((output) => output.toTypedArray())).forEach((values, at) => {
      errors[at] = Math.max(errors[at] ?? 0, largestDifference(values, outputs[at]));
    });
  }
  return errors;
}

void loadNodeModels().then(async (run) => {
  const pictures = await loadPictures(process.argv.slice(2));
  const landmarks = await compare(run, 'landmarks', pictures);
  console.log(JSON.stringify({ landmarks, detector: await compare(run, 'detector', pictures) }));
});
