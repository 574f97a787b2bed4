import { getDown, getUp, hold, pushup, squat, stand } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';

import { jointIn, mapKeypoints, ON_THE_FLOOR, play, playFrames } from '../support/counting';
import { bow, curl, lieFlat, overheadPress } from '../support/otherMoves';

const pushups = (script, scene = {}) => play('pushup', [script, hold(500)], scene);
const VIEWS = [0, 45, 90].map((yaw) => ({ ...ON_THE_FLOOR, pitch: 7, yaw }));

describe('the thresholds', () => {
  test.each([
    [109, 3],
    [111, 0],
  ])('three bends to %p degrees count %p', (bottom, reps) => {
    expect(pushups(pushup({ reps: 3, bottom })).reps).toBe(reps);
  });

  test.each([
    [151, 3],
    [149, 0],
  ])('three returns to %p degrees count %p', (top, reps) => {
    expect(pushups(pushup({ reps: 3, top })).reps).toBe(reps);
  });

  test.each([
    [0.49, 0],
    [0.5, 3],
  ])('wrists at confidence %p count %p', (wrist, reps) => {
    expect(pushups(pushup({ reps: 3 }), { confidence: { wrist } }).reps).toBe(reps);
  });
});

describe.each(VIEWS)('from the floor, turned $yaw degrees', (view) => {
  test.each([
    ['pushups', { reps: 3 }],
    ['pushups of 0.6 s', { reps: 5, ms: 600 }],
    ['a pushup of 20 s', { reps: 1, ms: 20_000 }],
    ['knee pushups', { reps: 3, kind: 'knee' }],
    ['incline pushups', { reps: 3, kind: 'incline' }],
    ['pushups with the elbows tucked', { reps: 3, flare: 0 }],
  ])('%s count', (_, options) => {
    expect(pushups(pushup({ flare: 45, ...options }), view).reps).toBe(options.reps);
  });

  test.each([
    ['curls', curl({ reps: 3 })],
    ['overhead presses', overheadPress({ reps: 3 })],
    ['squats and bows', [squat({ reps: 2 }), bow({ reps: 2 })]],
    ['getting down and up again', [getDown(pushup()), hold(1000), getUp()]],
  ])('%s count nothing', (_, script) => {
    expect(pushups([stand(500), script], view).reps).toBe(0);
  });

  test('the picture alone is enough: no size and no 3D pose', () => {
    const bare = { ...view, withSize: false, withWorld: false };
    expect(pushups(pushup({ reps: 3, flare: 45 }), bare).reps).toBe(3);
    expect(pushups([stand(500), curl({ reps: 3 })], bare).reps).toBe(0);
  });
});

test('ten pushups with no face and only the near arm count ten, with no banner', () => {
  const confidence = { nose: 0, left_shoulder: 0, left_elbow: 0, left_wrist: 0 };
  expect(pushups(pushup({ reps: 10 }), { confidence })).toMatchObject({
    reps: 10,
    states: ['active'],
  });
});

test('the hips and feet need not be in frame', () => {
  const confidence = { hip: 0, knee: 0, ankle: 0 };
  expect(pushups(pushup({ reps: 3 }), { confidence, withWorld: false }).reps).toBe(3);
});

test('an arm that trails the other does not make a second rep', () => {
  const frames = perform([pushup({ reps: 3 }), hold(1000)], { orientation: 'landscape' });
  const trailing = frames.map((frame, index) => ({
    ...frame,
    keypoints: frame.keypoints.map((point, joint) =>
      point.name.startsWith('left') ? frames[Math.max(0, index - 3)].keypoints[joint] : point
    ),
  }));
  expect(playFrames('pushup', trailing).reps).toBe(3);
});

test('a far arm that is hidden at the bottom can show the top', () => {
  const [near, far] = [143, 165].map((top) =>
    perform([pushup({ reps: 3, top }), hold(500)], { orientation: 'landscape' })
  );
  const frames = near.map((frame, index) => {
    const confidence = frame.ts % 2000 > 300 && frame.ts % 2000 < 1600 ? 0 : 1;
    return {
      ...frame,
      keypoints: frame.keypoints.map((point, joint) =>
        point.name.startsWith('left') ? { ...far[index].keypoints[joint], confidence } : point
      ),
    };
  });
  expect(playFrames('pushup', frames).reps).toBe(3);
});

test('rows, where the hands travel and the shoulders stay, count nothing', () => {
  const frames = perform([pushup({ reps: 3 }), hold(500)], { orientation: 'landscape' });
  const shoulderY = (frame) => jointIn(frame, 'left_shoulder').y;
  const rows = mapKeypoints(frames, (point, frame) => ({
    ...point,
    y: point.y - shoulderY(frame) + shoulderY(frames[0]),
  }));
  expect(playFrames('pushup', rows)).toMatchObject({
    reps: 0,
    hints: ['Keep your hands on the floor'],
  });
});

test('pushing up from lying into the start pose is not a rep', () => {
  const script = [lieFlat(1000, { hands: 'chest' }), pushup({ from: 60, bottom: 60 }), pushup()];
  expect(pushups(script).reps).toBe(1);
});

describe('feedback', () => {
  test.each([
    ['Go lower', pushup({ reps: 2, bottom: 125 }), {}],
    ['Straighten your arms', pushup({ reps: 3, top: 135 }), {}],
    ['Get down on straight arms', stand(3000), {}],
  ])('a try that does not count says "%s"', (hint, script, scene) => {
    expect(pushups(script, scene)).toMatchObject({ reps: 0, hints: [hint] });
  });

  test('good pushups get no hint, and progress is half at the bottom', () => {
    const { hints, views } = pushups(pushup({ reps: 3 }));
    expect(hints).toEqual([]);
    expect(views.find(({ ts }) => ts >= 900).progress).toBeCloseTo(0.5);
  });
});
