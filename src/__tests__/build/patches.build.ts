// Reads the installed packages, since only a phone's compiler could run them.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../../..');
const RESIZER = 'node_modules/vision-camera-resize-plugin';
const KOTLIN = `${RESIZER}/android/src/main/java/com/visioncameraresizeplugin/ResizePlugin.kt`;
const CPP = `${RESIZER}/android/src/main/cpp/ResizePlugin.cpp`;

const read = (path) => readFileSync(join(ROOT, path), 'utf8');
const readOnOneLine = (path) => read(path).replace(/\s+/g, ' ');

describe('the frame resizer', () => {
  test('makes a SharedArray on Android only when its buffer changes', () => {
    expect(read(KOTLIN).match(/SharedArray\(/g)).toHaveLength(1);
    expect(readOnOneLine(KOTLIN)).toContain(
      'if (resized !== wrappedBuffer) { sharedArray = SharedArray(proxy, resized) wrappedBuffer = resized }'
    );
  });

  test('logs nothing for a frame', () => {
    const firstMention = (path, call) => read(path).match(new RegExp(`.*${call}\\(.*`))[0];
    expect(firstMention(`${RESIZER}/ios/ResizePlugin.mm`, 'NSLog')).toBe('#define NSLog(...)');
    for (const call of ['__android_log_print', '__android_log_write']) {
      expect(firstMention(CPP, call)).toBe(`#define ${call}(...)`);
    }
    expect(read(KOTLIN)).not.toMatch(/\bLog\b/);
  });

  test('is built for 16 KB pages', () => {
    expect(read(`${RESIZER}/android/build.gradle`)).toMatch(
      /^ *arguments .*"-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON"/m
    );
  });

  test('gives the bytes of RGBA in that order on Android, where libyuv calls it ABGR', () => {
    expect(/case RGBA:[^:]*libyuv::(\w+)/.exec(read(CPP))[1]).toBe('ARGBToABGR');
  });
});

describe("the shield's button", () => {
  const CHECKS = '#if compiler(>=6.3.2) if #available(iOS 26.5, *),';

  test('opens the app only where both the SDK and the phone can', () => {
    expect(readOnOneLine('targets/ShieldAction/ShieldActionExtension.swift')).toContain(
      `${CHECKS} behavior == "openApp" { return .openParentalControlsApp } #endif } return .close`
    );
  });

  test('says so behind the same checks', () => {
    expect(
      readOnOneLine('targets/ShieldConfiguration/ShieldConfigurationExtension.swift')
    ).toContain(`${CHECKS} let label = config["openAppButtonLabel"]`);
  });
});

describe('the install', () => {
  const patchCommand = JSON.parse(read('package.json')).scripts.postinstall.split(' && ')[0];
  const PATCH = 'patches/vision-camera-resize-plugin+3.2.0.patch';
  let project;

  function patch() {
    const [command, ...options] = patchCommand.split(' ');
    return spawnSync(join(ROOT, 'node_modules/.bin', command), options, { cwd: project }).status;
  }

  beforeEach(() => {
    project = mkdtempSync(join(tmpdir(), 'earned-time-patches-'));
    for (const path of ['package.json', PATCH, RESIZER]) {
      cpSync(join(ROOT, path), join(project, path), { recursive: true });
    }
  });

  afterEach(() => rmSync(project, { recursive: true }));

  test.each([
    ['the patched code', KOTLIN, 'private val mHybridData', 'private val hybrid'],
    ['the version', `${RESIZER}/package.json`, '"3.2.0"', '"3.2.1"'],
  ])('can be repeated, but fails when %s of a package changes', (_, path, before, after) => {
    expect(patch()).toBe(0);
    writeFileSync(join(project, path), read(path).replace(before, after));
    expect(patch()).toBe(1);
  });
});
