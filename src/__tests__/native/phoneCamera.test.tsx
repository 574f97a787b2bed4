import { act, render, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { onPreview } from '@/features/pose/lib/letterbox';

import {
  blankPicture,
  DOTS,
  drawBody,
  drawPeople,
  mirrored,
  turnedClockwise,
} from '../support/dottedBody';
import { phone } from '../support/fakePhoneCamera';
import { createWorkletRuntime } from '../support/workletRuntime';

jest.mock('react-native-vision-camera', () => ({
  ...require('../support/fakePhoneCamera').visionCamera,
  ...require('react-native-vision-camera/src/hooks/useFrameProcessor'),
}));
jest.mock('react-native-worklets-core', () => require('../support/fakePhoneCamera').workletsCore);
jest.mock('react-native-reanimated', () => ({
  SensorType: {},
  useAnimatedSensor: () => ({ sensor: { get: () => ({ x: 0, y: -9.8, z: 0 }) } }),
}));
jest.mock('react-native-fast-tflite', () => require('../support/fakePhoneCamera').tflite);
jest.mock('react-native-nitro-modules', () => require('../support/fakePhoneCamera').nitro);
jest.mock(
  '@/features/pose/sources/modelAssets',
  () => require('../support/fakePhoneCamera').modelAssets
);

const { CameraPoseSource } = jest.requireActual('@/features/pose/sources/CameraPoseSource');
const { useCameraPermission } = jest.requireActual('@/features/pose/useCameraPermission');

// One runtime serves the whole file, as one serves the whole life of the app.
const runtime = createWorkletRuntime({ now: () => phone.nowMs });
const PORTRAIT_BODY = drawBody(480, 640);
const LANDSCAPE_BODY = drawBody(640, 480);

const ALONE = { userAt: null, searching: false, joints: ['hip', 'knee'] };

async function mountSource(attention = () => ALONE) {
  const [frames, faults] = [[], []];
  const source = (active) => (
    <CameraPoseSource
      active={active}
      exercise="squat"
      attention={attention}
      onFrame={(frame) => frames.push(frame)}
      onFault={(fault) => faults.push(fault)}
    />
  );
  const { rerender } = render(source(true));
  await act(async () => {});
  const loaded = new Map();

  function send(picture, timestamp, { orientation = 'portrait', isMirrored = true } = {}) {
    const { width, height } = picture;
    const counting = { incrementRefCount() {}, decrementRefCount() {} };
    const frame = { picture, width, height, timestamp, orientation, isMirrored, ...counting };
    const worklet = phone.camera.frameProcessor.frameProcessor;
    if (!loaded.has(worklet)) loaded.set(worklet, runtime.load(worklet));
    loaded.get(worklet)(frame);
  }
  return { frames, faults, send, setActive: (active) => rerender(source(active)) };
}

/** The skeleton must lie on the user's reflection, which is what the preview shows. */
function expectOnReflection({ keypoints, size, previewFlipped }, upright) {
  expect(size.width / size.height).toBe(upright.width / upright.height);
  const misses = DOTS.slice(0, 13).map(([dotX, dotY], at) => {
    const { x, y } = onPreview(keypoints[at], size, upright, { previewFlipped });
    return Math.hypot(x - (upright.width - dotX), y - dotY);
  });
  expect(Math.max(...misses)).toBeLessThan(8);
  expect(Math.min(...keypoints.map(({ confidence }) => confidence))).toBeGreaterThan(0.9);
}

const failOnce = (step) => {
  phone[step] = jest.fn().mockImplementationOnce(() => {
    throw new Error('native failure');
  });
};

beforeEach(() => phone.wipe());
afterEach(() => jest.restoreAllMocks());

// Models stay loaded once they have loaded, so these two come first.
test('a model that takes another input size is refused', async () => {
  phone.inputSideError = 32;
  expect((await mountSource()).faults).toEqual(['model']);
});

test('a model that fails to load is reported, and loads when the source is mounted again', async () => {
  failOnce('beforeLoad');
  const failed = await mountSource();
  failed.send(PORTRAIT_BODY, 0);
  expect([failed.faults, failed.frames]).toEqual([['model'], []]);

  const again = await mountSource();
  again.send(PORTRAIT_BODY, 0);
  expect([again.faults, again.frames.length]).toEqual([[], 1]);
});

// By how much the phone is turned anticlockwise, as its user sees it.
const SCREENS = { portrait: 0, 'landscape-right': 90, 'landscape-left': 270 };
// By how much a frame must be turned clockwise for a phone that is held in portrait.
const FRAMES = {
  portrait: 0,
  'landscape-right': 90,
  'portrait-upside-down': 180,
  'landscape-left': 270,
};

/** A front camera faces the user, so to it the room turns the same way that they turn the phone. */
function seenByTurnedPhone(screen) {
  const upright = screen === 'portrait' ? PORTRAIT_BODY : LANDSCAPE_BODY;
  return { upright, seen: turnedClockwise(upright, 360 - SCREENS[screen]) };
}

describe.each(Object.keys(SCREENS))('on a %s screen', (screen) => {
  test.each(
    Object.keys(FRAMES).flatMap((orientation) => [
      [orientation, true],
      [orientation, false],
    ])
  )('a %s frame, mirrored: %s, gives an upright pose', async (orientation, isMirrored) => {
    const { upright, seen } = seenByTurnedPhone(screen);
    const raw = turnedClockwise(isMirrored ? mirrored(seen) : seen, 360 - FRAMES[orientation]);
    const { frames, faults, send } = await mountSource();
    act(() => phone.camera.onPreviewOrientationChanged(screen));

    send(raw, 1000, { orientation, isMirrored });
    send(raw, 1300, { orientation, isMirrored });
    expect([faults, frames.map(({ ts }) => ts)]).toEqual([[], [1000, 1300]]);
    frames.forEach((frame) => expectOnReflection(frame, upright));
    expect(frames[0].previewTurn).toBe(0);
    // The second frame is tracked from the first, with no detector.
    expect(phone.modelRuns).toBe(3);
  });

  test.each(['landscape-left', 'portrait'])(
    'Android is upright and in milliseconds, though its frames say %s',
    async (orientation) => {
      jest.replaceProperty(Platform, 'OS', 'android');
      // The usual front sensor, at 270 degrees.
      phone.device = { sensorOrientation: 'landscape-right' };
      const { upright, seen } = seenByTurnedPhone(screen);
      const { frames, send } = await mountSource();
      act(() => phone.camera.onPreviewOrientationChanged(screen));

      send(turnedClockwise(seen, 90), 5e9, { orientation, isMirrored: false });
      expect(frames[0].ts).toBe(5000);
      expectOnReflection(frames[0], upright);
    }
  );
});

describe('under the rotation lock', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function turnPhone(orientation, forMs) {
    act(() => phone.camera.onOutputOrientationChanged(orientation));
    act(() => jest.advanceTimersByTime(forMs));
  }

  test.each([
    ['landscape-right', true],
    ['landscape-right', false],
    ['landscape-left', true],
    ['landscape-left', false],
  ])('a phone held %s, mirrored: %s, gives an upright pose', async (held, isMirrored) => {
    const { upright, seen } = seenByTurnedPhone(held);
    const { frames, send } = await mountSource();
    turnPhone(held, 600);
    send(isMirrored ? mirrored(seen) : seen, 0, { isMirrored });
    expectOnReflection(frames[0], upright);

    // The screen still shows the sideways reflection, and the nose must be drawn on its dot.
    const preview = mirrored(seen);
    const { x, y } = onPreview(frames[0].keypoints[0], frames[0].size, preview, frames[0]);
    expect(preview.pixels[Math.round(y) * preview.width + Math.round(x)]).toBe(255);
  });

  test('a phone that wavers between two ways up keeps the first', async () => {
    const { frames, send } = await mountSource();
    for (let count = 0; count < 5; count++) {
      turnPhone('portrait', 200);
      turnPhone('landscape-left', 400);
    }
    send(mirrored(PORTRAIT_BODY), 0);
    expectOnReflection(frames[0], PORTRAIT_BODY);
  });
});

test('an empty room gives empty poses, four or five times a second', async () => {
  const { frames, send } = await mountSource();
  const room = blankPicture(120, 160);
  for (let frame = 0; frame < 120; frame++) send(room, (frame * 1000) / 30);
  expect(frames.map(({ keypoints }) => keypoints.length)).toEqual(frames.map(() => 0));
  expect([8, 9]).toContain(frames.filter(({ ts }) => ts >= 2000).length);
});

test('a still body gives a pose for every frame, and runs the model once a second', async () => {
  const { frames, send } = await mountSource();
  for (let ts = 0; ts < 2000; ts += 200) send(PORTRAIT_BODY, ts);
  phone.modelRuns = 0;
  for (let ts = 2000; ts < 4000; ts += 100) send(PORTRAIT_BODY, ts);
  expect([frames.length, phone.modelRuns]).toEqual([30, 2]);
  expectOnReflection({ ...frames.at(-1), previewFlipped: true }, PORTRAIT_BODY);
});

test("the session's attention reaches the camera's thread, and the people found come back", async () => {
  let attention = { ...ALONE, searching: true };
  const { frames, faults, send } = await mountSource(() => attention);
  const two = drawPeople(640, 480, [0, 280]);
  const noses = ({ keypoints, others }) =>
    [keypoints, ...others].map(([{ x }]) => Math.round(x / 100));
  send(two, 0);
  expect(noses(frames[0])).toEqual([2, 3]);

  attention = { ...ALONE, userAt: { x: 320, y: 150 } };
  send(two, 100);
  send(two, 200);
  expect([faults, noses(frames[2])]).toEqual([[], [3]]);
});

test('frames that waited behind a slow model are dropped', async () => {
  const { frames, send } = await mountSource();
  phone.beforeRun = () => (phone.nowMs += 400);
  const waits = [];
  for (let ts = 0; ts < 3000; ts += 33) {
    phone.nowMs = Math.max(phone.nowMs, ts);
    const [before, wait] = [frames.length, phone.nowMs - ts];
    send(PORTRAIT_BODY, ts);
    if (frames.length > before) waits.push(wait);
  }
  expect(waits.length).toBeGreaterThan(4);
  expect(Math.max(...waits)).toBe(0);
});

test.each([
  ['beforeResize', 'camera'],
  ['beforeRun', 'model'],
])('a failure %s is a %s fault, is not thrown, and passes', async (step, fault) => {
  const { frames, faults, send } = await mountSource();
  failOnce(step);
  for (const ts of [0, 33, 1100]) send(PORTRAIT_BODY, ts);
  expect([faults, frames.map(({ ts }) => ts)]).toEqual([[fault], [1100]]);
});

test('a source that is turned off stops the camera and drops the frame under way', async () => {
  const { frames, send, setActive } = await mountSource();
  const { frameProcessor } = phone.camera;
  setActive(false);
  send(PORTRAIT_BODY, 0);
  expect([phone.camera.isActive, frames]).toEqual([false, []]);
  expect(phone.camera.frameProcessor).toBe(frameProcessor);
});

test.each([
  ['permission/camera-permission-denied', 'permission'],
  ['device/camera-already-in-use', 'interrupted'],
  ['unknown/unknown', 'camera'],
])('the error %s is the fault: %s', async (code, fault) => {
  const { faults } = await mountSource();
  phone.camera.onError({ code });
  expect(faults).toEqual([fault]);
});

test('every session shares one resizer', async () => {
  await mountSource();
  await mountSource();
  expect(phone.resizersMade).toBe(1);
});

test('a phone with no front camera says so', async () => {
  phone.device = undefined;
  expect((await mountSource()).faults).toEqual(['camera']);
});

test.each([
  ['ios', 'not-determined', 'granted'],
  ['ios', 'not-determined', 'denied'],
  ['android', 'denied', 'granted'],
  ['android', 'denied', 'denied'],
])('on %s a camera that is %s before asking can be %s', async (os, before, answer) => {
  jest.replaceProperty(Platform, 'OS', os);
  Object.assign(phone, { permission: before, answer });
  const { result } = renderHook(useCameraPermission);
  expect(result.current.status).toBe('undetermined');
  await act(async () => expect(await result.current.request()).toBe(answer === 'granted'));
  expect(result.current.status).toBe(answer);
});
