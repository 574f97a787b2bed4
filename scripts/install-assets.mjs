// Takes the pose models and the browser's WebAssembly out of their packages, after each install.
import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { editDetector, editLandmarkModel } from './models/editModel.mjs';

const MODELS = [
  {
    from: 'pose_solution_packed_assets.data',
    to: 'pose_detector.tflite',
    sha256: 'a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85',
    edit: editDetector,
  },
  {
    from: 'pose_landmark_full.tflite',
    to: 'pose_landmarks.tflite',
    sha256: 'e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f',
    edit: editLandmarkModel,
  },
];

mkdirSync('src/assets/models', { recursive: true });
for (const { from, to, sha256, edit } of MODELS) {
  const source = `node_modules/@mediapipe/pose/${from}`;
  const stock = readFileSync(source);
  if (createHash('sha256').update(stock).digest('hex') !== sha256) {
    throw new Error(`${source} is not the model that the counters were tuned on.`);
  }
  writeFileSync(`src/assets/models/${to}`, edit(stock));
}

cpSync('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm', 'public/canvaskit.wasm');
cpSync('node_modules/@litertjs/core/wasm', 'public/litert', { recursive: true });
