import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'count-'));
afterAll(() => rmSync(folder, { recursive: true }));

function count(args, env = {}) {
  const command = [require.resolve('tsx/cli'), 'scripts/count/main.ts', ...args];
  const options = { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder, ...env } };
  const result = spawnSync(process.execPath, command, options);
  const lines = result.stdout.split('\n').filter((line) => line.startsWith('{'));
  return { ...result, results: lines.map((line) => JSON.parse(line)) };
}

function ffmpeg(name, ...args) {
  execFileSync('ffmpeg', ['-v', 'error', ...args, `file:${join(folder, name)}`]);
  return name;
}

const emptyRoom = (name, ...args) =>
  ffmpeg(name, '-f', 'lavfi', '-i', 'color=gray:s=160x120:d=3', ...args);

test('names each file that cannot be counted, with the cause, and goes on to the next', () => {
  const whole = readFileSync(join(folder, emptyRoom('whole.mp4')));
  writeFileSync(join(folder, 'unfinished.mp4'), whole.subarray(0, whole.length / 3));
  writeFileSync(join(folder, 'notes.txt'), 'Three sets of ten.\n'.repeat(200));
  writeFileSync(join(folder, 'empty.mov'), '');
  const causes = {
    'missing.mp4': 'there is no such file',
    'empty.mov': 'it is empty',
    'notes.txt': 'it is not a video',
    'unfinished.mp4': 'it is not a video, or was not fully saved',
    [emptyRoom('photo.png', '-frames:v', '1')]: 'it is not a video',
    [ffmpeg('voice.m4a', '-f', 'lavfi', '-i', 'sine=d=1')]: 'it has no video track',
    '.': 'it is a folder. Name the videos in it',
  };
  const { status, stderr, results } = count(['--json', ...Object.keys(causes), 'whole.mp4']);
  expect(stderr.trim().split('\n')).toEqual(
    Object.entries(causes).map(([name, cause]) => `Cannot count ${name}: ${cause}.`)
  );
  const nobody = {
    reps: 0,
    heldSeconds: 0,
    lostSight: [[1.53, 2.97]],
    notices: [[1.53, 2.97, expect.any(String), 'lost']],
  };
  expect(results).toEqual([{ file: 'whole.mp4', squat: nobody, pushup: nobody, plank: nobody }]);
  expect(status).toBe(1);
});

test('says when ffmpeg is missing', () => {
  const { status, stderr } = count([emptyRoom('room.webm')], { PATH: folder });
  expect(stderr).toContain('Cannot count room.webm: ffmpeg was not found');
  expect(status).toBe(1);
});

test('refuses a frame rate that is no number, or out of range', () => {
  for (const fps of ['fast', '1000']) {
    expect(count(['--fps', fps, 'a.mp4'])).toMatchObject({
      status: 2,
      stderr: expect.stringContaining(`--fps takes a number from 4 to 60, not "${fps}".`),
    });
  }
});

test('without --json it shows progress and a table', () => {
  const { status, stdout, stderr } = count([emptyRoom('séance 1: jambes.gif')]);
  expect(stdout).toMatch(
    /^Video +Squats +Pushups +Plank +Out of sight\nséance 1: jambes.gif +0 +0 +0 s +1.5-3.0 s\n$/
  );
  expect([status, stderr]).toEqual([0, 'Played 1 s of video; 0 of 1 done\n']);
});

const corpus = process.env.CORPUS_DIR;
if (!corpus) process.stderr.write('Skipping the counts of real video: CORPUS_DIR is not set.\n');

(corpus ? describe : describe.skip)('on real video', () => {
  const clip = (name) => resolve(corpus, 'clips', `${name}.mp4`);

  test('counts each exercise as itself, and gives the same from its cache', () => {
    const args = ['--json', '--cache', 'cache', ...['squat-15', 'pushup-12', 'plank-07'].map(clip)];
    const { results } = count(args);
    expect(results.map(({ squat, pushup }) => [squat.reps, pushup.reps])).toEqual([
      [6, 0],
      [0, 30],
      [0, 0],
    ]);
    expect(Math.abs(results[2].plank.heldSeconds - 16)).toBeLessThanOrEqual(1);
    expect(readdirSync(join(folder, 'cache'))).toHaveLength(3);
    expect(count(args, { PATH: folder }).results).toEqual(results);
  });

  test('--explain lists each try, and what refused it', () => {
    const { stdout } = count(['--explain', '--cache', 'cache', clip('squat-15')]);
    expect(stdout.match(/^ {2}squat +[\d.]+-[\d.]+ s {2}depth +[\d.]+ {2}paid$/gm)).toHaveLength(6);
    expect(stdout).toMatch(/^ {2}plank .* refused: \w+$/m);
  });

  test('looks that are not in the cache are made from the video', () => {
    const slower = ['--json', '--fps', '5', clip('squat-15')];
    expect(count([...slower, '--cache', 'cache']).results).toEqual(count(slower).results);
  });

  test('counts the same however a phone or a browser saved the video', () => {
    const saved = (name, ...args) => ffmpeg(name, '-i', clip('squat-18'), '-an', ...args);
    const sideways = join(folder, saved('sideways.mp4', '-vf', 'transpose=clock'));
    const videos = [
      ffmpeg('rotated.mov', '-i', sideways, '-c', 'copy', '-metadata:s:v', 'rotate=90'),
      saved(
        'hevc.mov',
        '-c:v',
        'libx265',
        '-pix_fmt',
        'yuv420p10le',
        '-x265-params',
        'log-level=none'
      ),
      saved('browser.webm', '-c:v', 'libvpx', '-b:v', '1M', '-live', '1'),
      saved('slow.gif', '-vf', 'fps=10'),
      saved('variable.mp4', '-vf', "select='lt(t,3)+not(mod(n,3))'", '-vsync', 'vfr'),
    ];
    const { results, stderr } = count(['--json', ...videos]);
    expect(stderr).toBe('');
    expect(results.map(({ file, squat }) => [file, squat.reps])).toEqual(
      videos.map((file) => [file, 2])
    );
  });
});
