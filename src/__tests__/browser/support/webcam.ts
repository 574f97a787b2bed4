import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from './chromium';
import { test as base, expect, watchForFaults } from './test';

const CORPUS_DIR = process.env.CORPUS_DIR;

/** Long enough for the models to load, the placement and the countdown, on a busy machine. */
const LEAD_IN_S = 20;
/** Chromium loops the file, so this is the time that a test has for pressing Finish. */
const LEAD_OUT_S = 30;

/** With a bystander, the user is in the picture for only the end of the lead-in. */
const BYSTANDER_ALONE_S = 15;

const input = (name) => ['-i', join(CORPUS_DIR, 'clips', `${name}.mp4`)];

/** Puts the middle of another clip beside the user's, playing from the start. */
const besideBystander = (user) =>
  `[0:v]${user},scale=-2:360,setsar=1,drawbox=c=gray:t=fill:enable='lt(t,${BYSTANDER_ALONE_S})'[user];` +
  '[1:v]fps=30,crop=iw*0.24:ih:iw*0.35:0,scale=-2:360,setsar=1,loop=-1:300,setpts=N/30/TB[other];' +
  '[other][user]hstack=shortest=1';

/** Chromium plays an mjpeg file at 30 frames a second, from the moment that the camera opens. */
function convert({ name, slowdown, bystander }, file) {
  const freeze = `start_mode=clone:start_duration=${LEAD_IN_S}:stop_mode=clone:stop_duration=${LEAD_OUT_S}`;
  const user = `setpts=${slowdown}*PTS,fps=30,tpad=${freeze}`;
  const filming = bystander
    ? [...input(bystander), '-filter_complex', besideBystander(user)]
    : ['-vf', user];
  execFileSync('ffmpeg', ['-v', 'error', ...input(name), ...filming, '-q:v', '3', file]);
}

export function skipWithoutCorpus() {
  const reason = 'CORPUS_DIR is not set, so there is no clip to use as a webcam';
  if (!CORPUS_DIR && !process.env.TEST_WORKER_INDEX) console.log(`Skipping real video: ${reason}.`);
  base.skip(!CORPUS_DIR, reason);
}

/**
 * Its page has the corpus clip of `test.use({ clip })` as the webcam. Slowing the clip down gives
 * each rep as many frames on a busy machine as it would get on an idle one.
 */
export const test = base.extend({
  clip: [{ name: '', slowdown: 1 }, { option: true }],
  async context({ clip, baseURL }, run) {
    const folder = mkdtempSync(join(tmpdir(), 'webcam-'));
    const file = join(folder, 'clip.mjpeg');
    convert(clip, file);
    const browser = await chromium.launch(chromiumLaunchOptions(file));
    // With no GPU, a large canvas that animates takes the cores that the model needs.
    const context = await browser.newContext({
      viewport: { width: 320, height: 568 },
      reducedMotion: 'reduce',
      permissions: ['camera'],
    });
    const faults = await watchForFaults(context, baseURL);
    await run(context);
    await browser.close();
    rmSync(folder, { recursive: true });
    expect(faults).toEqual([]);
  },
});

/** Resolves when the webcam has played for this many seconds after the frozen start. */
export function webcamReaches(page, seconds) {
  return page.waitForFunction(
    (time) => document.querySelector('video')?.currentTime >= time,
    LEAD_IN_S + seconds,
    { polling: 200, timeout: 150_000 }
  );
}
