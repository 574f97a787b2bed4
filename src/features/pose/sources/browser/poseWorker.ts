import { loadLiteRt } from '@litertjs/core';

import { examine } from '../../lib/examine';
import { compileModels } from '../../lib/liteRtModels';
import { MAX_FPS } from '../../lib/pacing';
import { type Picture, pictureSizeFor } from '../../lib/picture';
import { type RunModel, shotOf } from '../../lib/shot';
import { createTracker } from '../../lib/tracker';
import type { WorkerReply, WorkerRequest } from './messages';

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true })!;
let tracker = createTracker(MAX_FPS);
let run: RunModel;

function toPicture(bitmap: ImageBitmap): Picture {
  const { width, height } = Object.assign(canvas, pictureSizeFor(bitmap));
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return {
    pixels: new Int32Array(context.getImageData(0, 0, width, height).data.buffer),
    width,
    height,
  };
}

async function answer(request: WorkerRequest): Promise<WorkerReply> {
  if (request.type === 'load') {
    const locateFile = (file: string) => request.wasmFolder + file;
    Object.assign(self, { Module: { locateFile, printErr() {} } });
    await loadLiteRt(request.wasmFolder);
    run = await compileModels(request.models);
    return {};
  }
  const { bitmap, ts, attention, isFirst } = request.frame;
  if (isFirst) tracker = createTracker(MAX_FPS);
  const pose = await examine(tracker, shotOf(toPicture(bitmap), ts, run), attention);
  return { examined: { pose, pacer: tracker.pacer } };
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => {
  self.postMessage(await answer(data).catch((): WorkerReply => ({ failed: true })));
};
