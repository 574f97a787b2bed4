// One case for each check on a squat, and each reason to relearn standing, that fails without it.
import {
  getDown,
  getUp,
  hold,
  moveInto,
  pose,
  pushup,
  squat,
  stand,
} from '@/features/pose/scripted/moves';
import { onFeet, squatting, STANDING } from '@/features/pose/scripted/postures';
import { point } from '@/features/pose/scripted/vectors';
import { walkTo } from '@/features/pose/scripted/walking';
import { clamp } from '@/shared/math';

import {
  asModel,
  film,
  jointIn,
  misread,
  ON_THE_FLOOR,
  play,
  playFrames,
  withJointsFrom,
} from '../support/counting';
import { allFours, drifting, flight, KNEELING, nudgePhone } from '../support/otherMoves';

const filmed = (script, filming = {}) => film('squat', [stand(1000), script, hold(500)], filming);
const squats = (script, filming = {}) => playFrames('squat', filmed(script, filming));
const FACING = { ...ON_THE_FLOOR, yaw: 0 };

describe('what is no squat', () => {
  test('sitting back on the heels and kneeling up', () => {
    const onHeels = { ...KNEELING, hips: point(-0.3, 0.33) };
    const rock = [moveInto(onHeels, 800), moveInto(KNEELING, 800)];
    expect(play('squat', [pose(KNEELING, 1000), rock, rock])).toMatchObject({
      reps: 0,
      hints: expect.arrayContaining(['Stay on your feet']),
    });
  });

  test('pushups with the feet out of the picture', () => {
    const script = [getDown(pushup()), pushup({ reps: 2 }), getUp()];
    expect(
      squats(script, { orientation: 'landscape', distance: 3.5, confidence: { ankle: 0 } }).reps
    ).toBe(0);
  });

  test('rocking back from all fours, with the feet out of the picture', () => {
    const up = { ...allFours(0).at(0).posture, lean: 84 };
    const rock = [moveInto({ ...up, hips: point(-0.48, 0.13), lean: 86 }, 800), moveInto(up, 800)];
    const script = [pose(up, 1000), rock, rock];
    expect(
      play('squat', script, { orientation: 'landscape', confidence: { ankle: 0 } })
    ).toMatchObject({
      reps: 0,
      hints: ['Stay on your feet'],
    });
  });

  test('a dip that ends bent over, as on the way to the floor', () => {
    const script = [
      moveInto(squatting(0.4), 600),
      moveInto({ ...STANDING, lean: 66 }, 300),
      hold(500),
    ];
    expect(squats(script)).toMatchObject({ reps: 0, refusals: ['bowed'] });
  });

  test('legs that the model folds under hips that stay put', () => {
    const frames = filmed(squat({ reps: 3, depth: 0.6 }));
    const hipY = (frame) => jointIn(frame, 'left_hip').y;
    const still = misread(frames, /./, ({ y }, frame) => ({
      y: y - hipY(frame) + hipY(frames[0]),
    }));
    expect(playFrames('squat', still)).toMatchObject({ reps: 0, refusals: ['hipsStayed'] });
  });

  test('legs that the model folds on a walk across the picture, unlike a step aside', () => {
    const frames = filmed(squat({ ms: 1500 }), { orientation: 'landscape' });
    const thigh = jointIn(frames[0], 'left_knee').y - jointIn(frames[0], 'left_hip').y;
    const carried = (thighs) =>
      misread(frames, /./, ({ x }, { ts }) => ({
        x: x + thighs * thigh * clamp((ts - 1300) / 900, 0, 1),
      }));
    expect(playFrames('squat', carried(3.5))).toMatchObject({ reps: 0, refusals: ['walkedPast'] });
    expect(playFrames('squat', carried(1.5)).reps).toBe(1);
  });

  test('knees that bend only in 3D: not even a try', () => {
    const frames = withJointsFrom(
      filmed(squat({ reps: 2, depth: 0.02 })),
      filmed(squat({ reps: 2 })),
      /./,
      'world'
    );
    expect(playFrames('squat', frames)).toMatchObject({ reps: 0, lastTry: null });
  });

  test('a step back and forward, without a 3D pose', () => {
    const steps = [0.6, 0].map((z) => walkTo({ z, turn: false, ms: 1000 }));
    expect(squats(steps, { ...ON_THE_FLOOR, withWorld: false }).reps).toBe(0);
  });

  test.each([0, 45, 90])(
    "walking about, turned %p degrees, with the model's error allowed for",
    (yaw) => {
      const steps = [0.6, 0, 1.5, -0.5, 0].flatMap((z) =>
        [false, true].map((turn) => [
          walkTo({ z, turn, ms: 1500 }),
          stand(300),
          walkTo({ turn, ms: 1500 }),
        ])
      );
      expect(playFrames('squat', asModel(filmed(steps, { ...ON_THE_FLOOR, yaw }))).reps).toBe(0);
    }
  );

  test('bobbing in a crouch, facing the phone, without ever standing', () => {
    expect(play('squat', squat({ from: 0.55, riseTo: 0.55, depth: 1, reps: 3 }), FACING).reps).toBe(
      0
    );
  });
});

describe('what is one all the same', () => {
  test('a deep squat that ends a step away, with the feet out of the picture', () => {
    const script = drifting({ z: 0.6 }, squat({ depth: 1.1 }));
    expect(squats([script, stand(500)], { confidence: { ankle: 0 } }).reps).toBe(1);
  });

  test.each([
    ['the trunk nearly level', { ...squatting(1), lean: 74 }],
    ['the back to a wall', onFeet(point(-0.45, 0.4), -3)],
  ])('a deep squat with %s', (_, deep) => {
    expect(squats([moveInto(deep, 800), hold(800), moveInto(STANDING, 800)]).reps).toBe(1);
  });

  test('squats close to the phone, once the user has settled there', () => {
    const script = [walkTo({ z: -1.5 }), stand(3000), squat({ reps: 2 })];
    expect(squats(script, { distance: 3.4 }).reps).toBe(2);
  });

  test('half squats whose knees the model bends too little', () => {
    const [frames, underBent] = [0.4, 0.13].map((depth) =>
      filmed(squat({ reps: 3, depth }), { yaw: 0 })
    );
    const seen = withJointsFrom(frames, underBent, /./, 'world');
    expect([playFrames('squat', asModel(seen)).reps, playFrames('squat', seen).reps]).toEqual([
      3, 0,
    ]);
  });

  test('legs that are drawn straight for a moment, under hips that are still down', () => {
    const frames = filmed(squat({ pauseMs: 1000 }));
    const straight = ({ name }, frame) => {
      const { y, world } = jointIn(frames[0], name);
      return { y: y + jointIn(frame, 'left_hip').y - jointIn(frames[0], 'left_hip').y, world };
    };
    const seen = misread(frames, /knee|ankle|hip/, straight, [2300, 2350]);
    expect(playFrames('squat', seen).reps).toBe(1);
  });

  test('a deep squat whose ankles are drawn level with the knees', () => {
    const raised = (_, frame) => ({ y: jointIn(frame, 'left_knee').y });
    const seen = misread(filmed(squat({ pauseMs: 1000 })), /ankle/, raised, [1900, 2700]);
    expect(playFrames('squat', seen).reps).toBe(1);
  });

  test('one frame of straight knees at the bottom does not split a rep in two', () => {
    const frames = filmed(squat({ pauseMs: 1000 }));
    const [upright] = frames;
    const straight = ({ name }) => ({ world: jointIn(upright, name).world });
    expect(playFrames('squat', misread(frames, /./, straight, [2400, 2450]))).toMatchObject({
      reps: 1,
      refusals: [],
    });
  });
});

test('with the feet out of the picture and no 3D pose, a phone that dips is no squat', () => {
  const dips = [nudgePhone({ pitch: 6 }), hold(500), nudgePhone({ pitch: -6 })];
  expect(squats(dips, { confidence: { ankle: 0 }, withWorld: false, noise: 0.5 }).reps).toBe(0);
});

test.each([
  [0.2, 0],
  [0.28, 3],
])('with the feet out of the picture, drops of %p count %p', (depth, reps) => {
  const counts = [true, false].map(
    (withWorld) => squats(squat({ reps: 3, depth }), { confidence: { ankle: 0 }, withWorld }).reps
  );
  expect(counts).toEqual([reps, reps]);
});

describe('a jump', () => {
  const dip = (depth, ms) => [moveInto(squatting(depth), ms / 2), moveInto(STANDING, ms / 2)];
  const jump = [dip(0.8, 1000), flight(0.3)];

  test.each([
    ['and a soft landing count once', [jump, dip(0.6, 800), hold(300)], 1],
    [
      'and a landing that ends on the toes count once',
      [dip(0.8, 1000), flight(0.2), dip(0.6, 700), hold(200), flight(0.03)],
      1,
    ],
    ['from each landing counts each time', [jump, jump, jump, dip(0.6, 800)], 3],
    [
      'after a landing and a breath counts once more',
      [jump, dip(0.6, 800), hold(1000), flight(0.3)],
      1,
    ],
    [
      'that lands into a held squat counts twice',
      [jump, moveInto(squatting(0.9), 400), hold(1200), stand(600)],
      2,
    ],
    ['and a quick squat a second later count twice', [jump, hold(1000), dip(0.6, 800)], 2],
  ])('%s', (_, script, reps) => {
    expect(squats(script, { noise: 0.5 }).reps).toBe(reps);
  });
});

describe('standing is relearned', () => {
  test('when the user stands taller than at first', () => {
    const script = [
      pose(squatting(0.2), 500),
      stand(1500),
      squat({ reps: 3, depth: 0.3 }),
      hold(300),
    ];
    expect(play('squat', script, { withWorld: false }).reps).toBe(3);
  });

  test('when the phone tips, even with the feet out of the picture', () => {
    const script = [nudgePhone({ pitch: -5 }), hold(1000), squat({ reps: 3, depth: 0.5 })];
    expect(squats(script, { confidence: { ankle: 0 } }).reps).toBe(3);
  });

  /** From 1 s on the model draws the hips lower, as when the user turns. It softens the knees too. */
  function drawnShorter(kneeBefore, kneeAfter) {
    const frames = filmed([stand(2000), squat({ reps: 3 })]);
    const lower = misread(frames, /hip|shoulder/, ({ y }) => ({ y: y + 11 }), [1000, Infinity]);
    const soft = misread(lower, /knee/, ({ world }, { ts }) => {
      const angle = ts < 1000 ? kneeBefore : kneeAfter;
      return { world: { ...world, z: world.z + 0.425 / Math.tan((angle * Math.PI) / 360) } };
    });
    return playFrames('squat', asModel(soft)).reps;
  }

  test('when the legs look shorter on locked knees', () => {
    expect(drawnShorter(179, 162)).toBe(3);
  });

  test('when they look shorter on knees that are as straight as they ever measure', () => {
    expect(drawnShorter(153, 151)).toBe(3);
  });
});
