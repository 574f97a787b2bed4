import { isFrameDue } from '@/features/pose/lib/pacing';
import type { PackedPose } from '@/features/pose/lib/packedPose';
import { createTracker } from '@/features/pose/lib/tracker';
import { type RunModel, trackPicture } from '@/features/pose/lib/trackPicture';

import { decodeVideo } from './decodeVideo';

/** One frame of a video: with a pose when the pipeline examined it, else only time passing. */
export interface Moment {
  ts: number;
  pose?: PackedPose;
}

const CAMERA_FPS = 30;
/** A slow video repeats its pictures. A repeat is examined only to show that it is still there. */
const MAX_REPEAT_MS = 230;

export async function* trackVideo(
  path: string,
  maxFps: number,
  run: RunModel
): AsyncGenerator<Moment> {
  const tracker = createTracker(maxFps);
  let examined = { ts: -Infinity, pixels: new Uint8Array() };
  for await (const { picture, ts } of decodeVideo(path, Math.max(CAMERA_FPS, maxFps))) {
    const pixels = new Uint8Array(picture.pixels.buffer as ArrayBuffer);
    const repeated =
      ts - examined.ts < MAX_REPEAT_MS && Buffer.compare(pixels, examined.pixels) === 0;
    if (repeated || !isFrameDue(tracker.pacer, ts)) {
      yield { ts };
    } else {
      examined = { ts, pixels };
      yield { ts, pose: await trackPicture(tracker, picture, ts, run) };
    }
  }
}
