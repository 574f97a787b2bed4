import { basename, resolve } from 'node:path';

import { type CountOptions, readOptions, USAGE } from './options';
import { runJobs } from './pool';
import { createTable, describeTries } from './table';

const ERASE_LINE = '\r\x1b[K';
const SECONDS_PER_LOGGED_PROGRESS = 30;

async function countAll({ videos, json, explain, fps, cache }: CountOptions): Promise<void> {
  // npm runs scripts from the project's root, but the paths were typed where the user stands.
  const fromUser = (path: string) => resolve(process.env.INIT_CWD ?? '', path);
  const table = createTable(videos.map((video) => basename(video)));
  const rewritesProgress = !json && process.stderr.isTTY;
  let finished = 0;
  let secondsPlayed = 0;

  function showProgress(): void {
    secondsPlayed++;
    const progress = `Played ${secondsPlayed} s of video; ${finished} of ${videos.length} done`;
    if (rewritesProgress) process.stderr.write(ERASE_LINE + progress);
    else if (!json && secondsPlayed % SECONDS_PER_LOGGED_PROGRESS === 1) console.error(progress);
  }

  const jobs = videos.map((video) => ({
    path: fromUser(video),
    fps,
    cache: cache && fromUser(cache),
  }));
  if (!json) console.log(table.heading);
  for (const pending of runJobs(jobs, showProgress)) {
    const outcome = await pending;
    const video = videos[finished++];
    if (rewritesProgress) process.stderr.write(ERASE_LINE);
    if ('error' in outcome) {
      console.error(`Cannot count ${video}: ${outcome.error}.`);
      process.exitCode = 1;
    } else if (json) {
      const asked = (key: string, value: unknown) =>
        key === 'tries' && !explain ? undefined : value;
      console.log(JSON.stringify({ file: basename(video), ...outcome.tallies }, asked));
    } else {
      console.log(table.row(basename(video), outcome.tallies));
      if (explain) describeTries(outcome.tallies).forEach((line) => console.log(line));
    }
  }
}

try {
  const options = readOptions(process.argv.slice(2));
  if (options.help) console.log(USAGE);
  else void countAll(options);
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exitCode = 2;
}
