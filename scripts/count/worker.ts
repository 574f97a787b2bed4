// A child process that counts one video at a time, so that a run uses every core.
import { stat } from 'node:fs/promises';

import { loadNodeModels } from './nodeModels';
import { playSessions } from './playSessions';
import type { Tallies } from './sessionLog';
import { cachedShots } from './shotCache';
import { videoShots } from './videoShots';

export interface Job {
  path: string;
  fps: number;
  cache?: string;
}

export type Outcome = { tallies: Tallies } | { error: string };

export type WorkerMessage = Outcome | 'second played';

const CAMERA_FPS = 30;

const models = loadNodeModels();
const tell = (message: WorkerMessage) => process.send?.(message);

async function count({ path, fps, cache }: Job): Promise<Tallies> {
  const file = await stat(path).catch(() => null);
  if (!file) throw new Error('there is no such file');
  if (file.isDirectory()) throw new Error('it is a folder. Name the videos in it');
  if (file.size === 0) throw new Error('it is empty');

  const cameraFps = Math.max(CAMERA_FPS, fps);
  const live = videoShots(path, cameraFps, await models);
  let secondsPlayed = 0;
  return playSessions(cache ? cachedShots(cache, path, cameraFps, live) : live, fps, (ts) => {
    if (ts < (secondsPlayed + 1) * 1000) return;
    secondsPlayed++;
    tell('second played');
  });
}

process.on('message', (job: Job) => {
  count(job).then(
    (tallies) => tell({ tallies }),
    (error: Error) => tell({ error: error.message })
  );
});
process.on('disconnect', () => process.exit());
