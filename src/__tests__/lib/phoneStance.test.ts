import { createTiltGauge } from '@/features/pose/lib/tilt';
import { hold, plank, squat, stand } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { noticeOf } from '@/features/session/lib/status';

import { coachFrames, spokenIn, withTilt } from '../support/coaching';
import { rolled } from '../support/counting';
import { paced } from '../support/paced';

const READY_MS = 6500;
const radians = (degrees) => (degrees * Math.PI) / 180;
const hintsIn = (scenes) => scenes.filter(({ status }) => status.kind === 'hint');

describe('the tilt', () => {
  const gravity = (lean, roll) => ({
    x: 9.8 * Math.cos(radians(lean)) * Math.sin(radians(roll)),
    y: -9.8 * Math.cos(radians(lean)) * Math.cos(radians(roll)),
    z: -9.8 * Math.sin(radians(lean)),
  });

  test.each([20, -20, 70, 110, 200, 250])('is the same for a phone turned by %s°', (turn) => {
    for (const lean of [30, -30]) {
      expect(createTiltGauge()(gravity(lean, turn), 0)).toEqual({
        lean: expect.closeTo(30),
        roll: expect.closeTo(20),
        handled: false,
      });
    }
  });

  test('is unknown on a phone with no sensor', () => {
    expect(createTiltGauge()({ x: 0, y: 0, z: 0 }, 0)).toBeUndefined();
  });

  test.each([15, 2])('at %s frames a second, tells a hand from a slip or a shake', (fps) => {
    const gauge = createTiltGauge();
    const leanAt = (ms) => 15 + Math.sin(ms / 50) / 2 + (ms > 2000 ? 0.6 : 0) + (ms > 4000 ? 8 : 0);
    const handledAt = Array.from({ length: 8 * fps }, (_, frame) => (frame * 1000) / fps).filter(
      (ms) => gauge(gravity(leanAt(ms), 0), ms).handled
    );
    expect(handledAt[0]).toBeCloseTo(4000 + 1000 / fps);
    expect(handledAt.at(-1) - handledAt[0]).toBeGreaterThanOrEqual(500);
    expect(handledAt.at(-1) - handledAt[0]).toBeLessThanOrEqual(700);
  });
});

describe('a phone on the floor', () => {
  const SET = [stand(READY_MS), squat({ reps: 5 }), stand(2000)];
  const film = (script, filming, exercise = 'squat') =>
    paced(exercise, perform(script, { yaw: 20, height: 0.1, noise: 1, fps: 30, ...filming }));

  test.each([42, 50, 60])('that leans back %s° is named, and form is not', (lean) => {
    const frames = withTilt(film(SET, { pitch: lean, distance: 1.3 }), () => ({ lean }));
    const scenes = coachFrames('squat', frames);
    expect(hintsIn(scenes)).toEqual([]);
    expect(Object.values(scenes.at(-1).status)).toContain('Stand the phone up more');
    const told = spokenIn(scenes).join().includes('Stand the phone up more');
    expect(told || scenes.at(-1).reps === 5).toBe(true);
  });

  test.each([20, 40])('that is rolled %s° is named, and form is not', (roll) => {
    const shallow = [stand(READY_MS), squat({ reps: 3, depth: 0.18 }), stand(2000)];
    const frames = withTilt(rolled(film(shallow, { pitch: 15, distance: 3 }), roll), () => ({
      roll,
    }));
    const scenes = coachFrames('squat', frames);
    expect(hintsIn(scenes)).toEqual([]);
    expect(spokenIn(scenes)).toContain('Set the phone level');
  });

  test('that leans and rolls a little is not mentioned', () => {
    const frames = withTilt(film(SET, { pitch: 15 }), () => ({ lean: 30, roll: 12 }));
    const scenes = coachFrames('squat', frames);
    expect(scenes.flatMap(({ status }) => noticeOf(status) ?? [])).toEqual([]);
    expect(scenes.at(-1).reps).toBe(5);
  });

  test.each([
    { lean: 38, roll: 0 },
    { lean: 55, roll: 0 },
    { lean: 15, roll: 44 },
  ])('pays no plank to someone standing, at a lean of $lean° and a roll of $roll°', (tilt) => {
    const standing = film(
      stand(30_000),
      { pitch: tilt.lean, distance: tilt.roll ? 3 : 1 },
      'plank'
    );
    const scenes = coachFrames(
      'plank',
      withTilt(rolled(standing, tilt.roll), () => tilt)
    );
    expect(scenes.at(-1)).toMatchObject({ state: 'active', heldSeconds: 0 });
  });

  test('times no hold while it leans too far, says so, and times it once it is stood up', () => {
    const frames = film(plank(25_000), { orientation: 'landscape', yaw: 90, pitch: 8 }, 'plank');
    const scenes = coachFrames(
      'plank',
      withTilt(frames, (ms) => ({ lean: ms < 12_000 ? 55 : 8 }))
    );
    expect(scenes.find(({ at }) => at > 11_000)).toMatchObject({
      heldSeconds: 0,
      status: { kind: 'warning', title: 'Stand the phone up more' },
    });
    expect(scenes.at(-1)).toMatchObject({ reps: 1, status: { title: 'Holding' } });
  });

  test('that is handled during a rep drops that rep, and no other', () => {
    const script = [stand(READY_MS), squat(), squat(), stand(1500), squat(), hold(500)];
    const frames = withTilt(film(script, { pitch: 15 }), (ms) => ({
      handled: ms > READY_MS + 2700 && ms < READY_MS + 3100,
    }));
    expect(coachFrames('squat', frames).at(-1).reps).toBe(2);
  });

  test('that is held in the hand counts nothing, and says why', () => {
    const frames = withTilt(film(SET, { pitch: 15 }), () => ({ handled: true }));
    const scenes = coachFrames('squat', frames);
    expect(scenes.at(-1)).toMatchObject({ reps: 0, status: { title: 'Keep the phone still' } });
    expect(spokenIn(scenes)).toContain('Keep the phone still');
  });
});
