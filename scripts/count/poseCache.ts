import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { Moment } from './trackVideo';

const PIPELINE_FOLDER = join(__dirname, '../../src/features/pose/lib');

/** Covers everything that decides the poses, so that a stale entry is never read. */
async function cacheKey(video: string, fps: number): Promise<string> {
  const sources = [
    ...(await readdir(PIPELINE_FOLDER)).map((name) => join(PIPELINE_FOLDER, name)),
    ...['decodeVideo.ts', 'trackVideo.ts'].map((name) => join(__dirname, name)),
  ];
  const hash = createHash('sha256').update(String(fps));
  for (const path of [video, ...sources]) {
    for await (const chunk of createReadStream(path)) hash.update(chunk);
  }
  return hash.digest('hex').slice(0, 32);
}

export async function* cachedMoments(
  folder: string,
  video: string,
  fps: number,
  track: () => AsyncIterable<Moment>
): AsyncGenerator<Moment> {
  const path = join(folder, `${await cacheKey(video, fps)}.jsonl`);
  if (existsSync(path)) {
    for await (const line of createInterface(createReadStream(path))) yield JSON.parse(line);
    return;
  }
  await mkdir(folder, { recursive: true });
  const draftPath = `${path}.${process.pid}`;
  const draft = await open(draftPath, 'w');
  try {
    for await (const moment of track()) {
      await draft.write(`${JSON.stringify(moment)}\n`);
      yield moment;
    }
    await rename(draftPath, path);
  } finally {
    await draft.close();
    await rm(draftPath, { force: true });
  }
}
