// The cycle on its own, fed levels: 0 is the top's threshold and 1 the bottom's.
import { createRepCycle } from '@/features/counting/repCycle';

const WRONG = 'wrong';
const times = (count, level) => Array(count).fill(level);
const REP = [-0.5, 0.5, 1.5, 2, 1.5, 0.5, -0.5];

function cycle(levels, frameMs = 100, repChecks = []) {
  const counter = createRepCycle({
    top: 0,
    bottom: 1,
    hints: { tooShallow: 'lower', notBackUp: 'higher' },
    createMeasure: () => (body) => body,
    postureChecks: [{ name: 'posture', hint: 'posture', rejects: ({ depth }) => depth === WRONG }],
    repChecks,
  });
  const readings = levels.flat().map((depth, index) => {
    counter.update({ ts: index * frameMs, depth });
    return counter.read();
  });
  const distinct = (pick) => [...new Set(readings.map(pick))].filter(Boolean);
  return {
    ...counter.read(),
    hints: distinct(({ hint }) => hint),
    activities: distinct(({ activity }) => activity),
    tries: distinct(({ lastTry }) => lastTry),
  };
}

test('each try is reported with its times, its depth and what refused it', () => {
  expect(cycle([REP, [0.5, 0.8, 0.8, 0.5, -0.5]]).tries).toEqual([
    { from: 100, to: 600, depth: 2, refusedBy: null },
    { from: 700, to: 1100, depth: 0.8, refusedBy: 'tooShallow' },
  ]);
});

test('a user is ready at the top, and working below it', () => {
  expect(cycle([2, REP]).activities).toEqual(['outOfPosition', 'ready', 'working']);
});

test('a sway is no try, even with a bad frame in it', () => {
  expect(cycle([-0.5, times(4, 0.1), 0.5, times(4, 0.1), -0.5])).toMatchObject({
    tries: [],
    hints: [],
  });
});

test('a quick rep that a slow camera sees in only a frame or two is no bounce', () => {
  expect([cycle([-0.5, 2, 2, -0.5], 125).reps, cycle([-0.5, 2, -0.5], 200).reps]).toEqual([1, 1]);
});

describe('a check of the bottom', () => {
  const MISPLACED = 3;
  const checks = [
    { name: 'check', hint: null, rejects: ({ bottom }) => bottom.depth === MISPLACED },
  ];
  const reps = (bottom) => cycle([-0.5, 0.5, bottom, 0.5, -0.5], 100, checks).reps;

  test('is not failed by one bad frame among good ones', () => {
    expect(reps([2, MISPLACED, 2])).toBe(1);
  });

  test('is failed by two, or by one with too few deep frames against it', () => {
    expect([reps([2, MISPLACED, MISPLACED, 2]), reps([2, MISPLACED, 0.8])]).toEqual([0, 0]);
  });
});

test('a hint shows for long enough to read, and then goes', () => {
  const after = (frames) => cycle([-0.5, times(5, 0.8), times(frames, -0.5)]).hint;
  expect([after(20), after(30)]).toEqual(['lower', null]);
});

test('a user who stops short of the top is told, and one who waits at the bottom is not', () => {
  expect(cycle([-0.5, times(5, 2), times(40, 0.5)]).hint).toBe('higher');
  expect(cycle([-0.5, times(20, [2, 2, 1.5, 1.5]).flat(), 0.5, -0.5])).toMatchObject({
    reps: 1,
    hints: [],
  });
});

describe('a top that falls between two frames', () => {
  const fast = [-0.5, 1, 2, 1.6, 0.1, 0.1, 1.6, 2, 1, -0.5];

  test('counts', () => {
    expect(cycle(fast, 130).reps).toBe(2);
  });

  test('is not guessed across a gap', () => {
    expect(cycle(fast, 400).reps).toBe(1);
  });
});

describe('a wrong posture', () => {
  const around = (frames) => cycle([-0.5, 0.5, 1.5, 2, times(frames, WRONG), 1.5, 0.5, -0.5]);

  test('for a frame or two costs nothing', () => {
    expect(around(3).reps).toBe(1);
  });

  test('for longer refuses the rep, and says why', () => {
    expect(around(8)).toMatchObject({ reps: 0, hints: ['posture'] });
  });
});
