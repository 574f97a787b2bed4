import { readBody } from '@/features/counting/body/body';
import { mismatch } from '@/features/counting/body/identity';
import { getDown, hold, plank, pushup, squat, stand } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { createSession } from '@/features/session/lib/machine';

import { mapKeypoints, ON_THE_FLOOR, playFrames } from '../support/counting';
import { paced } from '../support/paced';

const ROOM = { width: 900, height: 384 };
const FIND_AFTER_MS = 300;

/** A script as one person in a wide room, from `from` ms on. */
function person(script, { x = 0, scale = 1, from = 0, mirrored = false, ...scene } = {}) {
  const frames = perform(script, { ...ON_THE_FLOOR, noise: 1, seed: x + 1, ...scene });
  const placed = mapKeypoints(frames, (point, { size }) => ({
    ...point,
    x: x + scale * (mirrored ? size.width - point.x : point.x),
    y: scale * point.y,
  }));
  return (ts) => placed[Math.round(((ts - from) * 15) / 1000)]?.keypoints;
}

/** A source that does as it is asked: it follows one person, and finds others when searching. */
function playRoom(exercise, ms, people, firstState = 'active') {
  const session = createSession(exercise, firstState);
  const views = [];
  let followed = people[0];
  let searchingSince = 0;
  for (let ts = 0; ts < ms; ts += 1000 / 15) {
    const { userAt, searching } = session.view().attention;
    if (!searching) searchingSince = ts;
    const offset = (one) => Math.abs(one(ts)[7].x - (userAt ?? followed(ts)?.[7] ?? { x: 0 }).x);
    const found = people.filter(
      (one) => one(ts) && (one === followed || ts - searchingSince > FIND_AFTER_MS)
    );
    found.sort((a, b) => offset(a) - offset(b));
    followed = found[0] ?? followed;
    const [keypoints = [], ...others] = found.map((one) => one(ts));
    session.see({ keypoints, others, ts, size: ROOM }, ts);
    views.push({ ...session.view(), ts });
  }
  return { ...session.view(), views, states: [...new Set(views.map(({ state }) => state))] };
}

const FLOOR_WORK = { pitch: 8, orientation: 'landscape' };
const set = (reps, ms = 2000) => [stand(1000), squat({ reps, ms }), hold(1000)];
const still = person(stand(60_000));
const fidgeting = person(squat({ reps: 40, depth: 0.12, ms: 1500 }));

describe.each([
  ['still', still],
  ['moving', fidgeting],
  ['seated', person([stand(1500), squat({ riseTo: 0.9, ms: 1000 }), hold(60_000)])],
])('beside a %s bystander who was there first', (_, bystander) => {
  test.each([
    ['squat', set(8), {}, { reps: 8 }],
    [
      'pushup',
      [pushup({ ms: 1 }), hold(1000), pushup({ reps: 8, ms: 2000 }), hold(1000)],
      FLOOR_WORK,
      { reps: 8 },
    ],
    ['plank', plank(18_000), FLOOR_WORK, { reps: 1, heldSeconds: 17 }],
  ])('a %s counts in full, with no banner', (exercise, script, scene, earned) => {
    const user = person(script, { x: 400, from: 1000, ...scene });
    expect(playRoom(exercise, 18_800, [bystander, user])).toMatchObject({
      ...earned,
      states: ['active'],
    });
  });

  test('a user who rests for 20 s loses nothing', () => {
    const user = person([set(3), hold(20_000), set(3)], { x: 400 });
    expect(playRoom('squat', 36_000, [bystander, user])).toMatchObject({
      reps: 6,
      states: ['active'],
    });
  });
});

test('a user who starts at once loses one rep at most', () => {
  const user = person([squat({ reps: 8, ms: 1500 }), hold(1000)], { x: 400 });
  expect(playRoom('squat', 13_000, [still, user]).reps).toBeGreaterThanOrEqual(7);
});

test('the user is chosen in the countdown, and what they did in it is not paid', () => {
  const user = person(plank(10_000), { x: 400, ...FLOOR_WORK });
  const { views, heldSeconds } = playRoom('plank', 10_000, [still, user], 'placing');
  expect(views.findLast(({ state }) => state === 'countdown').attention.userAt.x).toBeGreaterThan(
    400
  );
  expect(heldSeconds).toBe(4);
});

test('a user whose reps are too shallow is told so, whoever else is there', () => {
  const user = person([stand(1000), squat({ reps: 4, depth: 0.2, ms: 2500 })], { x: 400 });
  expect(playRoom('squat', 11_000, [still, user]).views.map(({ hint }) => hint)).toContain(
    'Go lower'
  );
});

test('nobody is searched for in the middle of a set, and they are again in a rest', () => {
  const { views } = playRoom('squat', 22_000, [person([set(8), hold(5000)])]);
  const searched = views.filter(({ attention }) => attention.searching).map(({ ts }) => ts);
  expect(searched.filter((ts) => ts > 3200 && ts < 19_000)).toEqual([]);
  expect(searched.at(-1)).toBeGreaterThan(21_000);
});

test('someone who has sat down does not hold off the search', () => {
  const seated = person([stand(1000), squat({ riseTo: 0.9, ms: 1000 }), hold(20_000)]);
  expect(playRoom('squat', 14_000, [seated, person(set(3), { x: 400, from: 6000 })]).reps).toBe(3);
});

test('a user who gets down to rest is not given up for someone who only stands there', () => {
  const resting = person([set(2), getDown(plank(0)), plank(8000)], { x: 400, ...FLOOR_WORK });
  expect(playRoom('squat', 15_000, [still, resting]).attention.userAt.x).toBeGreaterThan(400);
});

test('someone whose tries never count does not hold off the search', () => {
  const { views } = playRoom('squat', 11_000, [
    person([stand(1000), squat({ reps: 4, depth: 0.2, ms: 2500 })]),
  ]);
  expect(views.filter(({ ts, attention }) => ts > 4000 && !attention.searching)).toEqual([]);
});

test('someone whose arms are hidden does not keep a plank from starting', () => {
  const armless = person(stand(3000), { confidence: { elbow: 0.2 } });
  expect(playRoom('plank', 3000, [armless, person(stand(3000), { x: 400 })], 'placing').state).toBe(
    'countdown'
  );
});

test('a hold that goes wrong is watched closely, and a rest is not', () => {
  const script = [plank(4000), plank(1000, { hipAngle: 140 }), stand(6000)];
  const { views } = playRoom('plank', 11_000, [person(script, FLOOR_WORK)]);
  const closelyAt = (ms) => views.find(({ ts }) => ts >= ms).attention.closely;
  expect([3900, 4600, 10_000].map(closelyAt)).toEqual([false, true, false]);
});

describe('one moment is paid once', () => {
  test.each([-130, 0, 130])('with a reflection that the model reads %p ms late', (from) => {
    const reflection = person([hold(200), set(8)], {
      x: 400,
      scale: 0.75,
      mirrored: true,
      from: from - 200,
    });
    const { reps, attention } = playRoom('squat', 17_800, [person(set(8)), reflection]);
    expect([reps, attention.userAt.x < 400]).toEqual([8, true]);
  });

  test('with two people who both exercise, each at their own tempo', () => {
    const other = person(set(10, 1600), { x: 400, from: 900 });
    expect(playRoom('squat', 17_800, [person(set(8)), other]).reps).toBe(8);
  });

  test('though a source that is slow to obey keeps showing both people', () => {
    const first = person([plank(8000), stand(8000)], FLOOR_WORK);
    const second = person(plank(16_000), { x: 450, ...FLOOR_WORK });
    const frames = Array.from({ length: 225 }, (_, index) => (index * 1000) / 15).map((ts) => ({
      keypoints: first(ts),
      others: [second(ts)],
      ts,
    }));
    expect(playFrames('plank', frames)).toMatchObject({
      reps: 0,
      heldSeconds: 14,
    });
  });

  test('with two planks, of which the second outlasts the first', () => {
    const first = person([plank(8000), stand(12_000)], FLOOR_WORK);
    const { reps, heldSeconds } = playRoom('plank', 16_000, [
      first,
      person(plank(16_000), { x: 450, ...FLOOR_WORK }),
    ]);
    expect(reps).toBe(0);
    expect(heldSeconds).toBeGreaterThanOrEqual(11);
    expect(heldSeconds).toBeLessThanOrEqual(16);
  });
});

describe('a skeleton that jumps', () => {
  const SQUATS = [stand(1000), squat({ reps: 20, ms: 2000 }), hold(500)];
  const frames = perform(SQUATS, { ...ON_THE_FLOOR, noise: 1, fps: 30 });

  /** A smaller mirror image, `shift` pixels to the side, takes the skeleton whenever `taken`. */
  const reflected = (shift, taken) =>
    mapKeypoints(frames, (point, { ts, size }) =>
      taken(ts)
        ? {
            ...point,
            x: size.width / 2 + shift - 0.75 * (point.x - size.width / 2),
            y: 48 + 0.75 * point.y,
          }
        : point
    );

  test.each(
    [0, 40, 80].flatMap((shift) => [0, 400, 800, 1200, 1600].map((phase) => [shift, phase]))
  )('to a reflection %p px away, %p ms into a rep, is only a dropout', (shift, phase) => {
    const once = (ts) => ts >= 9000 + phase && ts < 9400 + phase;
    const often = (ts) => ts > 3000 && (ts - 1000 - phase) % 4000 < 400;
    for (const taken of [once, often]) {
      const { reps, states } = playFrames('squat', paced('squat', reflected(shift, taken)));
      expect([[19, 20].includes(reps) || reps, states]).toEqual([true, ['active']]);
    }
  });

  test('asks the source to find the user again', () => {
    const { views } = playFrames(
      'squat',
      reflected(80, (ts) => ts > 9000).filter(({ ts }) => ts < 9100)
    );
    expect(views.slice(-4).map(({ attention }) => attention.searching)).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });

  test('between a standing user and a crouching passer-by makes no rep', () => {
    const crouching = person([squat({ from: 0.9, riseTo: 0.9, depth: 0.9 }), hold(20_000)], {
      x: 200,
    });
    const hopping = Array.from({ length: 300 }, (_, index) => (index * 1000) / 15).map((ts) => ({
      keypoints: (ts % 2000 < 1200 ? still : crouching)(ts),
      ts,
    }));
    expect(playFrames('squat', hopping)).toMatchObject({ reps: 0, states: ['active'] });
  });

  test('to a twin who stands elsewhere is another person, though the size is the same', () => {
    const bodyOf = (one) => readBody({ keypoints: one(0), ts: 0 });
    expect(mismatch(bodyOf(still), bodyOf(person(stand(100), { x: 10 })))).toBeLessThan(1);
    expect(mismatch(bodyOf(still), bodyOf(person(stand(100), { x: 120 })))).toBeGreaterThan(1);
  });
});
