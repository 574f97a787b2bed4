import {
  absent,
  getDown,
  hold,
  plank,
  pushup,
  seenAs,
  silent,
  squat,
  stand,
} from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { createSession } from '@/features/session/lib/machine';
import { createSight } from '@/features/session/lib/sight';

import { jointIn, mapKeypoints, ON_THE_FLOOR, play, playFrames } from '../support/counting';
import { paced } from '../support/paced';

const firstTime = (views, state) => views.find((view) => view.state === state)?.ts;
const during = (frames, from, to, change) =>
  frames.map((frame) => (frame.ts >= from && frame.ts < to ? change(frame) : frame));
const nobody = (frame) => ({ ...frame, keypoints: [] });

describe('before counting', () => {
  test('a steady body starts a countdown from 5 to 1 that lasts 5 s', () => {
    const { views, states } = play('squat', [absent(1000), stand(7000)], {}, 'placing');
    expect(states).toEqual(['placing', 'countdown', 'active']);
    expect([...new Set(views.map(({ countdown }) => countdown))]).toEqual([0, 5, 4, 3, 2, 1]);
    expect(firstTime(views, 'active') - firstTime(views, 'countdown')).toBeCloseTo(5030, -2);
  });

  test('getting into position and warming up in the countdown count nothing', () => {
    const script = [stand(700), getDown(pushup()), pushup({ reps: 2, ms: 1000 }), hold(2000)];
    expect(play('pushup', script, {}, 'placing')).toMatchObject({ state: 'active', reps: 0 });
  });

  test('a rep that straddles the end of the countdown does not count', () => {
    const script = [stand(4800), squat({ reps: 2 }), hold(300)];
    expect(play('squat', script, {}, 'placing').reps).toBe(1);
  });

  test('losing sight in the countdown returns to placement', () => {
    const { states, state } = play('squat', [stand(2000), absent(2000)], {}, 'placing');
    expect([states, state]).toEqual([['placing', 'countdown'], 'placing']);
  });

  test('a head and shoulders that bob, with the knees unsure, stay in placement', () => {
    const { states } = play('squat', squat({ reps: 5 }), { confidence: { knee: 0.3 } }, 'placing');
    expect(states).toEqual(['placing']);
  });

  test('a plank is not placed without an elbow, but losing one later is not lost sight', () => {
    const noElbows = (ms) => seenAs({ confidence: { elbow: 0.2 } }, plank(ms));
    expect(play('plank', noElbows(8000), {}, 'placing').states).toEqual(['placing']);
    expect(play('plank', [plank(2000), noElbows(8000)], {}, 'placing').state).toBe('active');
  });

  test('joints outside the picture are not seen, however confident', () => {
    const shifted = mapKeypoints(perform(stand(2000)), (point) => ({
      ...point,
      x: point.x + 1000,
    }));
    expect(playFrames('squat', shifted, 'placing').states).toEqual(['placing']);
  });
});

describe('lost sight', () => {
  test.each([
    [15, 1567],
    [4, 1750],
    [1.9, 1900],
  ])('at %s frames a second, comes %s ms after the last frame, on the clock', (fps, afterMs) => {
    const session = createSession('squat', 'active');
    const frames = perform(stand(2000), { fps });
    frames.forEach((frame) => session.see(frame, frame.ts));
    const lastSeen = frames.at(-1).ts;
    session.tick(lastSeen + afterMs - 2);
    expect(session.view().state).toBe('active');
    session.tick(lastSeen + afterMs + 2);
    expect(session.view().state).toBe('lostSight');
  });

  test('with uneven frames, allows for the longer wait', () => {
    const sight = createSight(0);
    [0, 350, 550].forEach((now) => sight.note(true, now));
    expect([2390, 2410].map(sight.isLost)).toEqual([false, true]);
  });

  test('discards the rep under way, keeps the others, and resumes with no countdown', () => {
    const frames = perform([stand(1000), squat(), squat({ pauseMs: 3000 }), squat(), hold(300)]);
    const { reps, states, views } = playFrames('squat', during(frames, 4000, 6000, nobody));
    expect([reps, states]).toEqual([2, ['active', 'lostSight']]);
    expect(views.findLast(({ state }) => state === 'lostSight').ts).toBeCloseTo(6280, -2);
  });

  test('a shorter gap shows nothing and keeps the rep, if its bottom was seen', () => {
    const frames = perform([stand(1000), squat({ pauseMs: 1500 }), hold(300)]);
    expect(playFrames('squat', during(frames, 2000, 3300, nobody))).toMatchObject({
      reps: 1,
      states: ['active'],
    });
    const unseenRep = [stand(1000), seenAs({ signal: 'absent' }, squat({ ms: 1200 })), hold(500)];
    expect(play('squat', unseenRep)).toMatchObject({ reps: 0, states: ['active'] });
  });

  test('an occasional good frame neither holds the banner off nor ends it', () => {
    const frames = perform(stand(8000)).map((frame, index) =>
      index < 15 || index % 6 === 0 ? frame : nobody(frame)
    );
    const { views } = playFrames('squat', frames);
    const lostAt = firstTime(views, 'lostSight');
    expect(lostAt).toBeLessThan(3000);
    expect(views.filter(({ ts, state }) => ts > lostAt && state !== 'lostSight')).toEqual([]);
  });

  test('a knee that is barely seen ends it only once it has lasted', () => {
    const barely = (ms) => seenAs({ confidence: { knee: 0.53 } }, hold(ms));
    const lost = [stand(500), absent(2000)];
    expect(play('squat', [lost, barely(1000)]).state).toBe('lostSight');
    expect(play('squat', [lost, barely(1400)]).state).toBe('active');
  });

  test('three good frames in a row do not end it, however long they take', () => {
    const frames = perform(stand(8000), { fps: 5 }).map((frame, index) =>
      index > 10 && index % 4 > 0 ? frame : nobody(frame)
    );
    expect(
      playFrames('squat', frames).views.filter(({ ts, state }) => ts > 2000 && state === 'active')
    ).toEqual([]);
  });

  test.each([4, 3, 1.9])(
    'at %s uneven frames a second, a tenth of them missed, sight is found and holds',
    (fps) => {
      const frames = perform(stand(60_000), { fps }).map((frame, index) => ({
        ...([7, 9].includes(index % 20) ? nobody(frame) : frame),
        ts: frame.ts + (index % 2) * 150,
      }));
      const { states, views } = playFrames('squat', frames, 'placing');
      expect(states).toEqual(['placing', 'countdown', 'active']);
      expect(firstTime(views, 'countdown')).toBeLessThan(2000);
    }
  );

  test.each([
    [1300, absent],
    [1400, absent],
    [1400, silent],
  ])(
    'one gap of %s ms in a paced plank raises no banner and keeps the block, whenever it comes',
    (gapMs, gap) => {
      for (let startMs = 6000; startMs < 6300; startMs += 30) {
        const script = [plank(startMs), gap(gapMs), plank(6000)];
        const frames = paced(
          'plank',
          perform(script, { orientation: 'landscape', fps: 30, noise: 1 })
        );
        expect(playFrames('plank', frames)).toMatchObject({ states: ['active'], reps: 1 });
      }
    }
  );

  test('after 3 minutes unseen the session finishes, with its reps', () => {
    const script = (ms) => [stand(500), squat(), silent(ms), absent(100)];
    expect(play('squat', [script(2000), absent(175_000)], { fps: 8 }).state).toBe('lostSight');
    expect(play('squat', [script(2000), absent(181_000)], { fps: 8 })).toMatchObject({
      state: 'finished',
      reps: 1,
    });
  });

  test('dim light, with confidence wandering about 0.5, gives no extra reps', () => {
    const confidence = (_, ms) => 0.5 + 0.1 * Math.sin(ms / 130);
    const { reps } = play('squat', [stand(1000), squat({ reps: 5 }), stand(5000)], {
      confidence,
      fps: 10,
      noise: 2,
    });
    expect(reps).toBeLessThanOrEqual(5);
    expect(reps).toBeGreaterThanOrEqual(4);
  });
});

describe('someone else', () => {
  const smaller = (frame) =>
    mapKeypoints([frame], (point) => ({
      ...point,
      x: point.x * 0.6 + 20,
      y: point.y * 0.6 + 120,
    }))[0];

  test('a smaller skeleton that takes over for 0.7 s neither adds nor costs a rep', () => {
    const frames = perform([
      stand(1000),
      squat({ reps: 3 }),
      stand(1500),
      squat({ reps: 2 }),
      hold(300),
    ]);
    expect(playFrames('squat', during(frames, 7300, 8000, smaller))).toMatchObject({
      reps: 5,
      states: ['active'],
    });
  });

  test('one that stays raises the banner, and is then taken for the user', () => {
    const frames = perform([stand(1000), squat(), stand(3000), squat(), hold(300)]);
    expect(playFrames('squat', during(frames, 3300, Infinity, smaller))).toMatchObject({
      reps: 2,
      states: ['active', 'lostSight'],
    });
  });
});

describe('pausing and finishing', () => {
  const frames = perform([stand(500), squat({ reps: 8 })]);
  const feed = (session, from, to) =>
    frames
      .filter(({ ts }) => ts >= from && ts < to)
      .forEach((frame) => session.see(frame, frame.ts));

  test('a pause keeps the reps, and returning restarts the countdown', () => {
    const session = createSession('squat', 'active');
    feed(session, 0, 3500);
    session.pause();
    feed(session, 3500, 7000);
    session.resume(7000);
    feed(session, 7000, 7800);
    expect(session.view()).toMatchObject({ state: 'countdown', countdown: 5, reps: 1 });
    feed(session, 7800, 12_400);
    expect(session.view()).toMatchObject({ state: 'countdown', reps: 1 });
    feed(session, 12_400, 16_500);
    expect(session.view().state).toBe('active');
    expect(session.view().reps).toBeGreaterThan(1);
  });

  test('nothing follows Finish', () => {
    const session = createSession('squat', 'active');
    feed(session, 0, 3500);
    session.finish();
    session.pause();
    session.resume(3500);
    feed(session, 3500, 15_000);
    expect(session.view()).toMatchObject({ state: 'finished', reps: 1 });
  });
});

test('repeated and out-of-order frames are dropped', () => {
  const frames = perform([stand(500), squat({ reps: 2 }), hold(300)]);
  const session = createSession('squat', 'active');
  frames.forEach((frame, index) => {
    for (const again of [frame, frame, frames[Math.max(0, index - 12)]])
      session.see(again, frame.ts);
  });
  expect(session.view().reps).toBe(2);
});

test.each([
  ['squat', [stand(500), squat({ reps: 4 }), hold(300)]],
  ['pushup', [pushup({ reps: 4, flare: 30 }), hold(300)]],
])('one %s set counts right at three distances, from three views', (exercise, script) => {
  const scenes = [2.2, 3, 4.5].flatMap((distance) =>
    [0, 45, 90].map((yaw) => ({ ...ON_THE_FLOOR, distance, yaw }))
  );
  expect(scenes.map((scene) => play(exercise, script, scene).reps)).toEqual(scenes.map(() => 4));
});

test.each([
  ['squat', [stand(500), squat(), hold(300)], (point) => point('left_hip').y],
  ['pushup', [pushup(), hold(300)], (point) => point('left_shoulder').y],
])(
  'the %s count has changed by the frame in which the body is back at the top',
  (exercise, script, height) => {
    const frames = perform(script, { orientation: 'landscape', distance: 3.5 });
    const heights = frames.map((frame) => height((name) => jointIn(frame, name)));
    const bottom = heights.indexOf(Math.max(...heights));
    const backUp = heights.findIndex(
      (y, at) => at > bottom && y - heights[0] < (heights[bottom] - heights[0]) * 0.08
    );
    expect(playFrames(exercise, frames).views[backUp].reps).toBe(1);
  }
);
