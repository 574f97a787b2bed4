// A worklet ships as source text and is compiled on the phone, so no bundling step checks it.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { transformSync, traverse } from '@babel/core';

const ROOT = resolve(__dirname, '../../..');
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform],
  'hermesc'
);
const DIRECTIVE = /^\s*'worklet';?$/gm;
const FOLDERS = [
  'src/features',
  'src/shared',
  'node_modules/react-native-vision-camera/src',
  'node_modules/vision-camera-resize-plugin/src',
];
// What the worklet runtime has beyond the language's own globals.
const RUNTIME_GLOBALS = ['global', 'performance'];

const read = (path) => readFileSync(join(ROOT, path), 'utf8');

const FILES = FOLDERS.flatMap((folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .map((path) => join(folder, path))
    .filter((path) => /\.tsx?$/.test(path) && read(path).match(DIRECTIVE))
);

let folder;

/** The source text of each worklet, as the app's Babel writes it into a release bundle. */
function workletsIn(path, source = read(path)) {
  const { ast } = transformSync(source, {
    cwd: ROOT,
    filename: join(ROOT, path),
    envName: 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
    ast: true,
    code: false,
  });
  const worklets = [];
  traverse(ast, {
    VariableDeclarator({ node }) {
      if (!/^_worklet_\d+_init_data/.test(node.id.name)) return;
      worklets.push(node.init.properties.find(({ key }) => key.name === 'code').value.value);
    },
  });
  return worklets;
}

/** Hermes's errors and warnings. In strict mode it also names each variable that is not declared. */
function complaintsAbout(worklet) {
  const input = join(folder, 'worklet.js');
  writeFileSync(input, `'use strict'; var ${RUNTIME_GLOBALS}; (${worklet}\n)`);
  const { error, status, stderr } = spawnSync(
    HERMESC,
    ['-emit-binary', '-out', join(folder, 'worklet.hbc'), input],
    { encoding: 'utf8' }
  );
  if (error) throw error;
  return stderr.match(/(error|warning): .*/g) ?? (status === 0 ? [] : [`exit status ${status}`]);
}

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'earned-time-worklets-'));
});

afterAll(() => rmSync(folder, { recursive: true }));

test("the search finds the camera's worklets", () => {
  expect(FILES).toContainEqual(expect.stringContaining('pose/sources/phone/'));
});

test.each(FILES)('Hermes compiles every worklet of %s', (path) => {
  const worklets = workletsIn(path);
  expect(worklets.length).toBeGreaterThanOrEqual(read(path).match(DIRECTIVE).length);
  expect(worklets.flatMap(complaintsAbout)).toEqual([]);
});

test('a worklet that would fail only on a phone is caught', () => {
  const source = `const LIMIT = 3; export function cap(limit = LIMIT) { 'worklet'; return limit; }`;
  expect(workletsIn('src/example.ts', source).flatMap(complaintsAbout)).toEqual([
    expect.stringContaining('"LIMIT" was not declared'),
  ]);
  expect(complaintsAbout('function broken( {')).toContainEqual(expect.stringMatching(/^error/));
});
