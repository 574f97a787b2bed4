import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../../..');
const MODELS = ['pose_detector.tflite', 'pose_landmarks.tflite'];

// Each is known by its files, and by a phrase that one of them must hold for the phrase to count.
const STAND_INS = [
  {
    name: 'scripted pose',
    files: /features\/pose\/(scripted|sources\/demo)\//,
    phrase: 'burstMs',
  },
  {
    name: 'pretend shield',
    files: /features\/blocking\/(preview\/|.*\.web\.)/,
    phrase: 'Pretend apps',
  },
  {
    name: 'settable entitlement',
    files: /subscription\/services\/localService/,
    phrase: 'pretendStore',
  },
  {
    name: 'browser runtime',
    files:
      /@litertjs|@mediapipe|canvaskit-wasm|react-native-web\/|sources\/browser\/|src\/(features|shared)\/.*\.web\./,
    phrase: '/litert/',
  },
];

const APP_FILES = readdirSync(join(ROOT, 'src'), { recursive: true })
  .filter((path) => /\.tsx?$/.test(path))
  .map((path) => join(ROOT, 'src', path));

let output;

const sha256 = (path) => createHash('sha256').update(readFileSync(path)).digest('hex');

beforeAll(() => {
  // Expo exports only to a folder inside the project.
  mkdirSync(join(ROOT, '.expo'), { recursive: true });
  output = mkdtempSync(join(ROOT, '.expo/release-'));
  const options = ['-p', 'ios', '-p', 'android', '--no-bytecode', '--source-maps'];
  execFileSync(
    join(ROOT, 'node_modules/.bin/expo'),
    ['export', ...options, '--output-dir', output],
    {
      cwd: ROOT,
      stdio: 'pipe',
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
});

afterAll(() => rmSync(output, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  let assets, code, sources;

  beforeAll(() => {
    const read = (path) => readFileSync(join(output, path), 'utf8');
    const exported = JSON.parse(read('metadata.json')).fileMetadata[platform];
    assets = exported.assets;
    code = read(exported.bundle);
    sources = JSON.parse(read(`${exported.bundle}.map`)).sources;
  });

  test('has both models, byte for byte', () => {
    const bundled = assets.filter(({ ext }) => ext === 'tflite');
    expect(bundled.map(({ path }) => sha256(join(output, path))).sort()).toEqual(
      MODELS.map((name) => sha256(join(ROOT, 'src/assets/models', name))).sort()
    );
  });

  test('has the camera, with its frame processor as source text for the worklet runtime', () => {
    expect(sources).toContainEqual(expect.stringContaining('pose/sources/phone/'));
    const workletThatRunsAModel = /code:(["'`])function (?:(?!\1)[^\\]|\\.)*\.runSync\(/;
    expect(workletThatRunsAModel.test(code)).toBe(true);
  });

  test.each(STAND_INS)('has no $name', ({ files, phrase }) => {
    const holdsPhrase = (path) => readFileSync(path, 'utf8').includes(phrase);
    expect(APP_FILES.filter((path) => files.test(path)).some(holdsPhrase)).toBe(true);
    expect(sources.filter((source) => files.test(source))).toEqual([]);
    expect(code.includes(phrase)).toBe(false);
  });

  test('has no test code', () => {
    expect(sources.filter((source) => source.includes('src/__tests__/'))).toEqual([]);
  });
});
