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

function toPicture(image: VideoFrame): Picture {
  const { width, height } = pictureSizeFor({
    width: image.displayWidth,
    height: image.displayHeight,
  });
  // Setting a canvas's size makes it anew, even when the size is the same.
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, width, height);
  image.close();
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
  const { image, ts, attention, isFirst } = request.frame;
  if (isFirst) tracker = createTracker(MAX_FPS);
  const pose = await examine(tracker, shotOf(toPicture(image), ts, run), attention);
  return { examined: { pose, pacer: tracker.pacer } };
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => {
  self.postMessage(await answer(data).catch((): WorkerReply => ({ failed: true })));
};
