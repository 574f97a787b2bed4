// Copies the pose models and the browser's WebAssembly out of their packages, after each install.
import { createHash } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';

const MODELS = [
  {
    from: 'pose_solution_packed_assets.data',
    to: 'pose_detector.tflite',
    sha256: 'a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85',
  },
  {
    from: 'pose_landmark_full.tflite',
    to: 'pose_landmarks.tflite',
    sha256: 'e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f',
  },
];

for (const { from, to, sha256 } of MODELS) {
  const source = `node_modules/@mediapipe/pose/${from}`;
  if (createHash('sha256').update(readFileSync(source)).digest('hex') !== sha256) {
    throw new Error(`${source} is not the model that the counters were tuned on.`);
  }
  cpSync(source, `src/assets/models/${to}`);
}

cpSync('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm', 'public/canvaskit.wasm');
cpSync('node_modules/@litertjs/core/wasm', 'public/litert', { recursive: true });
