// One case for each check on a pushup, and each part of its measure, that fails without it.
import { getUp, hold, moveInto, pose, pushup, repeat, stand } from '@/features/pose/scripted/moves';
import { onFeet, STANDING } from '@/features/pose/scripted/postures';
import { both, shouldersOf } from '@/features/pose/scripted/skeleton';
import { plus, point } from '@/features/pose/scripted/vectors';

import {
  asModel,
  film,
  jointIn,
  misread,
  playAtHome,
  playFrames,
  withJointsFrom,
} from '../support/counting';
import { allFours, drifting, lieFlat, reverseTabletop } from '../support/otherMoves';

const filmed = (script, filming = {}) => film('pushup', [script, hold(500)], filming);
const pushups = (script, filming = {}) => playFrames('pushup', filmed(script, filming));
const postureOf = (move) => move.at(0).posture;

describe('an elbow that flares toward the camera', () => {
  const flared = (options) => pushup({ reps: 3, flare: 90, ...options });

  test.each([2000, 20_000])('does not hide a rep of %p ms', (ms) => {
    expect(pushups(flared({ ms, bottom: 102 }))).toMatchObject({ reps: 3, hints: [] });
  });

  test('does not hide one when the 3D pose barely bends it either', () => {
    const frames = withJointsFrom(filmed(flared()), filmed(flared({ bottom: 125 })), /./, 'world');
    expect(playFrames('pushup', frames).reps).toBe(3);
  });

  test('does not hide one from a source with no 3D pose', () => {
    expect(pushups(flared(), { withWorld: false }).reps).toBe(3);
  });

  test('does not make a shallow one count', () => {
    expect(pushups(flared({ bottom: 122 }))).toMatchObject({ reps: 0, hints: ['Go lower'] });
  });
});

test("the model's keypoints get the benefit of its error at the top, and exact ones do not", () => {
  const reps = (top, source) => playFrames('pushup', source(filmed(pushup({ reps: 3, top })))).reps;
  expect([reps(143, asModel), reps(138, asModel), reps(143, (exact) => exact)]).toEqual([3, 0, 0]);
});

describe('the reach of a straight arm is relearned', () => {
  const set = pushup({ reps: 3, flare: 90 });

  test('when the user moves away at once', () => {
    const script = [pushup(), drifting({ z: 0.8 }, hold(400)), hold(1500), set];
    expect(pushups(script)).toMatchObject({ reps: 4, hints: [] });
  });

  test('when the user comes nearer', () => {
    const shallower = pushup({ reps: 3, flare: 90, bottom: 100 });
    const script = [pushup(), drifting({ z: -0.8 }, hold(1000)), hold(1500), shallower];
    expect(pushups(script, { distance: 3.2 }).reps).toBe(4);
  });
});

test('the near arm may show only the bottom, and the far arm only the top', () => {
  const confidence = (name, ms) => {
    const low = ms % 2000 > 400 && ms % 2000 < 1500;
    return /elbow/.test(name) && name.startsWith(low ? 'left' : 'right') ? 0 : 1;
  };
  expect(pushups(pushup({ reps: 3, flare: 90 }), { confidence }).reps).toBe(3);
});

test('pushups on all fours count', () => {
  const top = postureOf(allFours(0));
  const box = (lean) => ({ ...top, lean });
  const script = repeat(box, { from: top.lean, bottom: top.lean + 25, top: top.lean }, { reps: 3 });
  expect(pushups(script).reps).toBe(3);
});

describe('what is no pushup', () => {
  test('dips between two chairs, without a 3D pose', () => {
    const wrists = both(plus(shouldersOf(STANDING), point(0, -0.558)));
    const dip = (drop) => ({ ...onFeet(plus(STANDING.hips, point(0, -drop)), 0), wrists });
    const script = repeat(dip, { from: 0, bottom: 0.2, top: 0 }, { reps: 3 });
    expect(pushups(script, { withWorld: false, distance: 3.5 }).reps).toBe(0);
  });

  test('lowering and raising a reverse tabletop', () => {
    expect(pushups(reverseTabletop({ reps: 3 })).reps).toBe(0);
  });

  test('lying face down and sliding the hands', () => {
    const [back, tucked] = ['sides', 'chest'].map((hands) => postureOf(lieFlat(0, { hands })));
    const slide = [moveInto(tucked, 800), moveInto(back, 800)];
    expect(pushups([pose(back, 500), slide, slide])).toMatchObject({
      reps: 0,
      refusals: ['noPress'],
      hints: [],
    });
  });

  test('a frame or two with the skeleton misplaced', () => {
    const frames = filmed(pushup({ bottom: 170 }));
    const [bottom] = filmed(pushup({ from: 80 }));
    const glitch = misread(frames, /./, ({ name }) => jointIn(bottom, name), [1000, 1100]);
    expect(playFrames('pushup', glitch)).toMatchObject({
      reps: 0,
      refusals: ['tooBrief'],
      hints: [],
    });
  });
});

test.each([90, 118])('getting up, turned %p degrees, and resting get no advice', (yaw) => {
  expect(playAtHome('pushup', [pushup({ reps: 2 }), getUp(), stand(6000)], { yaw })).toMatchObject({
    reps: 2,
    hints: [],
    activity: 'outOfPosition',
  });
});
