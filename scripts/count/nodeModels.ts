import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { loadLiteRt } from '@litertjs/core';

import { compileModels } from '@/features/pose/lib/liteRtModels';
import type { ModelName } from '@/features/pose/lib/look';
import type { RunModel } from '@/features/pose/lib/shot';

const ROOT = join(__dirname, '../..');

/** LiteRT.js expects a web worker, which loads its Emscripten glue with importScripts. */
function importScripts(path: string): void {
  const source = `${readFileSync(path, 'utf8')}\nreturn ModuleFactory;`;
  const evaluate = new Function('require', '__dirname', '__filename', source);
  Object.assign(globalThis, { ModuleFactory: evaluate(createRequire(path), dirname(path), path) });
}

export const STOCK_MODEL_FILES: Record<ModelName, string> = {
  detector: join(ROOT, 'node_modules/@mediapipe/pose/pose_solution_packed_assets.data'),
  landmarks: join(ROOT, 'node_modules/@mediapipe/pose/pose_landmark_full.tflite'),
};

export const MODEL_FILES: Record<ModelName, string> = {
  detector: join(ROOT, 'src/assets/models/pose_detector.tflite'),
  landmarks: join(ROOT, 'src/assets/models/pose_landmarks.tflite'),
};

/** Call once in a process. */
export async function loadNodeModels(): Promise<RunModel> {
  Object.assign(globalThis, { self: globalThis, importScripts, Module: { printErr() {} } });
  // It also warns, at length, that Node has no WebGPU.
  const { warn } = console;
  console.warn = () => {};
  await loadLiteRt(join(ROOT, 'node_modules/@litertjs/core/wasm'));
  console.warn = warn;
  return compileModels({
    detector: new Uint8Array(readFileSync(MODEL_FILES.detector)),
    landmarks: new Uint8Array(readFileSync(MODEL_FILES.landmarks)),
  });
}
