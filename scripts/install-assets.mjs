// Takes the pose models and the browser's WebAssembly out of their packages, after each install.
import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { editModel } from './models/editModel.mjs';

const MODELS = [
  {
    from: 'pose_solution_packed_assets.data',
    to: 'pose_detector.tflite',
    sha256: 'a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85',
    edits: { black: -1, keptOutputs: [0, 1] },
  },
  {
    from: 'pose_landmark_full.tflite',
    to: 'pose_landmarks.tflite',
    sha256: 'e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f',
    // Output 2 is a mask of the body, which takes a quarter of the model's time and is never read.
    edits: { black: 0, keptOutputs: [0, 1, 3, 4] },
  },
];

mkdirSync('src/assets/models', { recursive: true });
for (const { from, to, sha256, edits } of MODELS) {
  const source = `node_modules/@mediapipe/pose/${from}`;
  const stock = readFileSync(source);
  if (createHash('sha256').update(stock).digest('hex') !== sha256) {
    throw new Error(`${source} is not the model that the counters were tuned on.`);
  }
  writeFileSync(`src/assets/models/${to}`, editModel(stock, edits));
}

cpSync('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm', 'public/canvaskit.wasm');
cpSync('node_modules/@litertjs/core/wasm', 'public/litert', { recursive: true });
