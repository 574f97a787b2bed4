import * as fc from 'fast-check';

import { KEYPOINT_NAMES } from '@/features/pose/lib/keypointNames';
import { absent, getDown, hold, plank, seenAs, squat, stand } from '@/features/pose/scripted/moves';
import { walkBack, walkOut, walkTo } from '@/features/pose/scripted/walking';
import { createCoach } from '@/features/session/lib/coach';
import { fitWords } from '@/features/session/lib/fitWords';
import { noticeOf } from '@/features/session/lib/status';
import { createSteady, MIN_SHOWN_MS } from '@/features/session/lib/steady';
import { LOST_SIGHT_BANNER as BANNER } from '@/features/session/lib/wording';
import { EXERCISES } from '@/shared/exercises';

import { noticesIn, scenesOf } from '../support/coaching';
import { nudgePhone } from '../support/otherMoves';

const READY_MS = 6500;
const ready = stand(READY_MS);

const lastNotice = (exercise, script, scene) =>
  noticesIn(scenesOf(exercise, script, scene)).at(-1).words;
const noticesAfter = (ms, scenes) =>
  noticesIn(scenes.filter(({ at }) => at >= ms)).map(({ words }) => words);

describe.each([
  { previewFlipped: false, fromLeft: 'Move right', fromRight: 'Move left' },
  { previewFlipped: true, fromLeft: 'Move left', fromRight: 'Move right' },
])('with the preview flipped: $previewFlipped', ({ previewFlipped, fromLeft, fromRight }) => {
  describe.each(['portrait', 'landscape'])('in %s', (orientation) => {
    const scene = { previewFlipped, orientation };

    test.each([
      ['left', fromLeft],
      ['right', fromRight],
    ])("leaving by the picture's %s edge warns, then says %s under the banner", (edge, line) => {
      const script = [ready, walkOut(edge, 5000), hold(2000), walkBack(), stand(2500)];
      const notices = noticesAfter(READY_MS, scenesOf('squat', script, scene));
      expect(notices.slice(0, 3)).toEqual([
        'Counting',
        `Counting / ${line}`,
        `${BANNER} / ${line}`,
      ]);
      expect(notices.filter((words) => words.startsWith(BANNER))).toHaveLength(1);
      expect(notices.at(-1)).toBe('Counting');
    });

    const tilt = orientation === 'portrait' ? 1 : 0.75;

    test('knees under the bottom edge are named, with the way to tilt', () => {
      expect(lastNotice('squat', stand(3000), { ...scene, pitch: 31 * tilt, distance: 3.2 })).toBe(
        'Get into view / Knees out of view. Tilt the phone down'
      );
    });

    test('hips over the top edge are named, with the way to tilt', () => {
      expect(lastNotice('squat', stand(3000), { ...scene, pitch: -36 * tilt, distance: 3.2 })).toBe(
        'Get into view / Hips out of view. Tilt the phone up'
      );
    });
  });
});

describe('the line under the banner', () => {
  test.each([
    ['too close', [walkTo({ z: -2.25 }), hold(2500)], 'Too close. Move back'],
    ['too far', [walkTo({ z: 7, ms: 7000 }), hold(1000), absent(2500)], 'Too far. Come closer'],
    ['too dark', seenAs({ brightness: 0.05 }, absent(2500)), 'Too dark. Add light'],
    ['behind the sofa', seenAs({ confidence: { knee: 0.1 } }, hold(2500)), 'Knees out of view'],
    [
      'the phone slips back',
      [nudgePhone({ pitch: 33 }), hold(2500)],
      'Knees out of view. Tilt the phone down',
    ],
    ['gone from the middle', absent(2500), 'Show your whole body'],
    ['long gone', [walkOut('left'), hold(20_000)], 'Show your whole body'],
  ])('%s', (_name, script, line) => {
    expect(lastNotice('squat', [ready, script])).toBe(`${BANNER} / ${line}`);
  });

  test('a plank too long for an upright phone asks to turn it, and then fits', () => {
    const script = plank(7000);
    const near = { distance: 1.1, height: 0.3 };
    expect(lastNotice('plank', script, near)).toMatch(/Turn the phone sideways$/);
    expect(lastNotice('plank', script, { ...near, orientation: 'landscape' })).not.toMatch(/Turn/);
  });

  test('stays general when the source does not give its size', () => {
    expect(lastNotice('squat', [ready, walkOut('left'), hold(2000)], { withSize: false })).toBe(
      `${BANNER} / Show your whole body`
    );
  });
});

test('a user in the middle of the picture is told nothing but that they are counted', () => {
  const squats = scenesOf('squat', [ready, squat({ reps: 5 })], { noise: 1.5, yaw: 30 });
  expect(noticesAfter(READY_MS, squats)).toEqual(['Counting']);

  const script = [stand(1500), getDown(plank(1)), plank(15_000)];
  const dropouts = { share: 0.2, burstMs: 300 };
  const held = scenesOf('plank', script, { orientation: 'landscape', dropouts });
  expect(noticesAfter(8000, held)).toEqual(['Holding']);
});

test('a half-framed body stays in placement, and is told which joints are out of view', () => {
  const scenes = scenesOf('squat', squat({ reps: 6 }), { confidence: { knee: 0.3 } });
  expect(new Set(scenes.map(({ state }) => state))).toEqual(new Set(['placing']));
  expect(scenes.at(-1)).toMatchObject({
    reps: 0,
    missing: ['knee'],
    status: { line: 'Knees out of view' },
  });
});

describe('with only the lower body in the picture', () => {
  const fromTheChestDown = { yaw: 20, distance: 1.5, height: 0.5, pitch: -8 };

  test('a body that the model cannot find is asked for whole, not for the joints in view', () => {
    expect(lastNotice('squat', absent(3000))).toBe('Get into view / Show your whole body');
    expect(lastNotice('pushup', absent(3000))).toBe('Get into view / Show your head and arms');
  });

  test('one that it finds is warned throughout, though the head dips into view', () => {
    const scenes = scenesOf('squat', [ready, squat({ reps: 4, ms: 3000 })], fromTheChestDown);
    expect(noticesAfter(READY_MS, scenes)).toEqual(['Counting / Show your whole body']);
  });

  test('a try that fails is blamed on the picture', () => {
    const script = [ready, squat({ depth: 0.18 }), stand(500)];
    expect(lastNotice('squat', script, fromTheChestDown)).toBe('Show your whole body');
  });

  test('walking back from the phone leaves no warning in the countdown', () => {
    const script = [walkTo({ z: -1.2, ms: 10 }), hold(500), walkBack(1500), stand(2000)];
    expect(lastNotice('squat', script)).toBe('Get ready');
  });
});

test('someone too tall for a sideways phone is told to get down, not to tilt it', () => {
  const low = { orientation: 'landscape', height: 0.1, pitch: 0, distance: 2.2 };
  expect(lastNotice('pushup', stand(3000), low)).toBe('Get into view / Get down on the floor');
});

test('someone who has come into view is asked only to stay there', () => {
  expect(lastNotice('squat', stand(400))).toBe('Get into view / Stay there');
});

test('a plank with no elbow in view is told so in placement', () => {
  const filming = { orientation: 'landscape', confidence: { elbow: 0.2 } };
  expect(lastNotice('plank', plank(3000), filming)).toBe('Get into view / Elbows out of view');
});

test('the video tool lists advice, and not plain progress', () => {
  const script = [ready, squat({ depth: 0.18 }), stand(3000), walkOut('left', 5000), hold(2000)];
  const listed = scenesOf('squat', script).map(({ status }) => JSON.stringify(noticeOf(status)));
  expect([...new Set(listed)].map((notice) => JSON.parse(notice))).toEqual([
    null,
    { words: 'Go lower', kind: 'hint' },
    { words: 'Move right', kind: 'warning' },
    { words: 'Move right', kind: 'lost' },
  ]);
});

describe('in dim light, with confidence wandering from 0.4 to 0.6 at 10 fps', () => {
  const DIM_MS = 20_000;

  function inDimLight(confidence, after = []) {
    const dim = seenAs({ confidence, noise: 2 }, stand(DIM_MS));
    return scenesOf('squat', [ready, dim, after], { fps: 10 });
  }

  test('the hint is steady, the banner never flashes and nothing counts', () => {
    fc.assert(
      fc.property(fc.integer({ min: 250, max: 4000 }), fc.boolean(), (periodMs, together) => {
        const scenes = inDimLight((name, ms) => {
          const phase = together ? 0 : KEYPOINT_NAMES.indexOf(name);
          return 0.5 + 0.1 * Math.sin((2 * Math.PI * ms) / periodMs + phase);
        });
        expect(scenes.map(({ status }) => status.kind === 'lost')).toEqual(
          scenes.map(({ state }) => state === 'lostSight')
        );
        const settled = noticesAfter(READY_MS + 5000, scenes);
        // Sight is trusted once more after it is first lost, and then no longer.
        expect(
          noticesAfter(0, scenes).filter((words) => words.startsWith(BANNER)).length
        ).toBeLessThanOrEqual(2);
        expect(settled.every((words) => words.endsWith('Hard to see. Add light'))).toBe(true);
        expect(scenes.at(-1).reps).toBe(0);
      }),
      { numRuns: 15 }
    );
  });

  test('the banner goes within a second of the light coming on', () => {
    const scenes = inDimLight((_name, ms) => 0.5 + 0.1 * Math.sin(ms / 600), stand(1000));
    expect(scenes.find(({ at }) => at >= READY_MS + DIM_MS - 100).status.kind).toBe('lost');
    expect(scenes.at(-1).status.kind).toBe('counting');
  });
});

test('a steadied value ignores a blip, and stays long enough to be read', () => {
  const steady = createSteady(null);
  const readings = (ms) => (ms === 1000 || (ms >= 2000 && ms < 2600) ? 'left' : null);
  const shownAt = Array.from({ length: 60 }, (_, tick) => tick * 100).filter((ms) =>
    steady(readings(ms), ms)
  );
  expect(shownAt[0]).toBe(2400);
  expect(shownAt.at(-1) + 100 - shownAt[0]).toBe(MIN_SHOWN_MS);
});

test('no frame, however broken, throws or leaves the screen without words', () => {
  const number = fc.oneof(fc.double({ min: -500, max: 500 }), fc.constantFrom(NaN, Infinity));
  const name = fc.constantFrom(...KEYPOINT_NAMES);
  const keypoint = fc.record({ name, x: number, y: number, confidence: number });
  const size = fc.record({ width: number, height: number });
  const frame = fc.record(
    { keypoints: fc.array(keypoint, { maxLength: 13 }), ts: number, size, brightness: number },
    { requiredKeys: ['keypoints', 'ts'] }
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...EXERCISES),
      fc.array(frame, { minLength: 10 }),
      (exercise, frames) => {
        const coach = createCoach(exercise, 0);
        frames.forEach((each, index) => {
          coach.see(each, index * 200);
          const { title, line } = coach.sceneAt(index * 200).status;
          expect(`${title} ${line ?? ''}`).toMatch(/^(?!.*(undefined|NaN|false))\w/);
        });
      }
    )
  );
});

test('words take two rows where that makes them larger, with a sentence to each', () => {
  const room = { width: 290, height: 80 };
  expect(fitWords('Go lower', 48, room)).toEqual({ text: 'Go lower', size: 48 });
  expect(fitWords('Stand all the way up', 48, room)).toEqual({
    text: 'Stand all the way up',
    size: 40,
  });
  expect(fitWords('Hold broken. The 10 s start again', 48, room).text).toBe(
    'Hold broken.\nThe 10 s start again'
  );
});
