import type { Finding, Look } from '@/features/pose/lib/look';
import { type RunModel, type Shot, shotOf } from '@/features/pose/lib/shot';

import { decodeVideo } from './decodeVideo';

export interface VideoShot extends Shot {
  /** When this picture first appeared. A video that is slower than a camera repeats each one. */
  newAt: number;
}

export type Findings = Map<string, Finding>;

/** Makes each look at most once, and keeps what it found in `findings`. */
export function remembering(findings: Findings, find: Shot['find']): Shot['find'] {
  return async (look: Look) => {
    const key = JSON.stringify(look);
    if (!findings.has(key)) findings.set(key, await find(look));
    return findings.get(key)!;
  };
}

/** Every frame of a video. Sessions that make the same look at a picture share one model call. */
export async function* videoShots(
  path: string,
  fps: number,
  run: RunModel
): AsyncGenerator<VideoShot> {
  let last: { bytes: Uint8Array; shot: VideoShot } | undefined;
  for await (const { picture, ts } of decodeVideo(path, fps)) {
    const bytes = new Uint8Array(picture.pixels.buffer);
    if (!last || Buffer.compare(bytes, last.bytes) !== 0) {
      const shot = shotOf(picture, ts, run);
      last = { bytes, shot: { ...shot, newAt: ts, find: remembering(new Map(), shot.find) } };
    }
    yield { ...last.shot, ts };
  }
}
