import { parseArgs } from 'node:util';

import { MAX_FPS } from '@/features/pose/lib/pacing';

const FPS_RANGE = { lowest: 4, highest: 60 };

export const USAGE = `Usage: npm run count -- [--json] [--explain] [--fps N] [--cache DIR] VIDEO...

Counts squats, pushups and plank seconds in each video, as the app would.

  --json       print one JSON line per video
  --explain    list each try: when, how deep, and paid or the name of what refused it
  --fps N      examine at most N frames a second, ${FPS_RANGE.lowest} to ${FPS_RANGE.highest} (default ${MAX_FPS})
  --cache DIR  keep what the models found in DIR between runs`;

export interface CountOptions {
  videos: string[];
  json: boolean;
  explain: boolean;
  help: boolean;
  fps: number;
  cache?: string;
}

/** Throws with the cause when the arguments are wrong. */
export function readOptions(args: string[]): CountOptions {
  const { values, positionals: videos } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      json: { type: 'boolean', default: false },
      explain: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h', default: false },
      fps: { type: 'string', default: String(MAX_FPS) },
      cache: { type: 'string' },
    },
  });
  const fps = Number(values.fps);
  if (!(fps >= FPS_RANGE.lowest && fps <= FPS_RANGE.highest)) {
    throw new Error(
      `--fps takes a number from ${FPS_RANGE.lowest} to ${FPS_RANGE.highest}, not "${values.fps}".`
    );
  }
  if (videos.length === 0 && !values.help) throw new Error('Name at least one video.');
  return { ...values, fps, videos };
}
