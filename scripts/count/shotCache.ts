import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { buildSync } from 'esbuild';

import { MODEL_FILES } from './nodeModels';
import { type Findings, remembering, type VideoShot } from './videoShots';

type KeptShot = Omit<VideoShot, 'find'> & { findings: Findings };

let code: string | undefined;

/** All the code that makes a shot. The tracker and the counters are not part of it. */
function shotCode(): string {
  const entryPoints = [join(__dirname, 'videoShots.ts')];
  const options = { bundle: true, minify: true, write: false, platform: 'node' } as const;
  return (code ??= buildSync({ entryPoints, ...options }).outputFiles[0].text);
}

/** Covers everything that decides what a look finds, so that a stale entry is never read. */
async function cacheKey(video: string, fps: number): Promise<string> {
  const hash = createHash('sha256').update(`${fps} ${shotCode()}`);
  for (const path of [video, ...Object.values(MODEL_FILES)]) {
    for await (const chunk of createReadStream(path)) hash.update(chunk);
  }
  return hash.digest('hex').slice(0, 32);
}

async function save(path: string, shots: KeptShot[]): Promise<void> {
  const draft = `${path}.${process.pid}`;
  await writeFile(draft, serialize(shots));
  await rename(draft, path);
}

async function* record(live: AsyncGenerator<VideoShot>, path: string): AsyncGenerator<VideoShot> {
  const shots: KeptShot[] = [];
  for await (const { find, ...shot } of live) {
    const findings: Findings = new Map();
    shots.push({ ...shot, findings });
    yield { ...shot, find: remembering(findings, find) };
  }
  await save(path, shots);
}

/** Decodes the video only as far as the last look that is new. */
async function* replay(live: AsyncGenerator<VideoShot>, path: string): AsyncGenerator<VideoShot> {
  const shots: KeptShot[] = deserialize(await readFile(path));
  let decoded: VideoShot | undefined;
  try {
    for (const { findings, ...shot } of shots) {
      const find = remembering(findings, async (look) => {
        while (decoded?.ts !== shot.ts) decoded = (await live.next()).value as VideoShot;
        return decoded.find(look);
      });
      yield { ...shot, find };
    }
    if (decoded) await save(path, shots);
  } finally {
    await live.return(undefined);
  }
}

/**
 * Keeps what each look found, and not the poses: a changed counter may ask for another person or
 * another frame, and then only those looks are made anew.
 */
export async function* cachedShots(
  folder: string,
  video: string,
  fps: number,
  live: AsyncGenerator<VideoShot>
): AsyncGenerator<VideoShot> {
  await mkdir(folder, { recursive: true });
  const path = join(folder, await cacheKey(video, fps));
  yield* existsSync(path) ? replay(live, path) : record(live, path);
}
