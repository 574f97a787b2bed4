import { examine } from '@/features/pose/lib/examine';
import { isFrameDue } from '@/features/pose/lib/pacing';
import { unpackPose } from '@/features/pose/lib/packedPose';
import { shotOf } from '@/features/pose/lib/shot';
import { thumbnailOf } from '@/features/pose/lib/thumbnail';
import { createTracker } from '@/features/pose/lib/tracker';

import { jointIn } from '../support/counting';
import {
  blankPicture,
  DOT_MODELS,
  DOTS,
  drawBody,
  drawPeople,
  scaledTo,
  turnedClockwise,
} from '../support/dottedBody';

const ALONE = { userAt: null, searching: false, joints: ['hip', 'knee'] };
const SEARCHING = { ...ALONE, searching: true };

/** Films `pictureAt(ms)` at 30 frames a second. Each frame lists the models that ran on it. */
async function film(ms, pictureAt, { attentionAt = () => ALONE, models = DOT_MODELS } = {}) {
  const tracker = createTracker(15);
  const frames = [];
  for (let beat = 0, ts = 0; ts < ms; ts = Math.round((++beat * 1000) / 30)) {
    if (!isFrameDue(tracker.pacer, ts)) continue;
    const calls = [];
    const shot = shotOf(pictureAt(ts), ts, async (model, input) => {
      calls.push(model);
      return models[model].run([input]).map((buffer) => new Float32Array(buffer));
    });
    frames.push({ ...unpackPose(await examine(tracker, shot, attentionAt(ts))), calls });
  }
  return frames;
}

const after = (frames, ms) => frames.filter(({ ts }) => ts >= ms);
const modelTimes = (frames) => frames.filter(({ calls }) => calls.length > 0).map(({ ts }) => ts);
const noses = ({ keypoints, others }) => [keypoints, ...others].map(([{ x }]) => x);
const near = (...places) => places.map((x) => expect.closeTo(x, -1));

const body = drawBody(480, 480);
const nobody = blankPicture(480, 480);

describe('one person', () => {
  const level = turnedClockwise(body, 90);

  test('the detector runs once, and then a level body is followed with one call a frame', async () => {
    const frames = await film(300, () => level);
    expect(frames.slice(0, 3).map(({ calls }) => calls)).toEqual([
      ['detector', 'landmarks'],
      ['landmarks'],
      ['landmarks'],
    ]);
    const knee = jointIn(frames[2], 'left_knee');
    expect(Math.hypot(knee.x - (480 - DOTS[9][1]), knee.y - DOTS[9][0])).toBeLessThan(6);
  });

  test("the 3D pose is turned back from the crop's axes to the picture's", async () => {
    const [{ keypoints }] = await film(1, () => level);
    const [nose, ankle] = [keypoints[0], keypoints[12]];
    const direction = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);
    expect(direction(ankle.world, nose.world)).toBeCloseTo(direction(ankle, nose), 1);
  });

  test('a body that comes back is found without the detector', async () => {
    const frames = await film(200, (ts) => (ts === 100 ? nobody : body));
    expect(frames.map(({ keypoints }) => keypoints.length)).toEqual([13, 0, 13]);
    expect(frames[2].calls).toEqual(['landmarks']);
  });

  test.each([0, 90, 270])(
    'a small body to one side, turned %p degrees, with no face to detect, is found within 1.5 s',
    async (turn) => {
      const small = scaledTo(turnedClockwise(body, turn), { width: 240, height: 240 });
      const room = blankPicture(480, 400);
      for (let row = 0; row < 240; row++)
        room.pixels.set(small.pixels.subarray(row * 240, (row + 1) * 240), (row + 110) * 480 + 230);
      // Like the real one, this model finds only a body that is upright in its input and fills it.
      const landmarks = {
        run(inputs) {
          const outputs = DOT_MODELS.landmarks.run(inputs);
          const values = new Float32Array(outputs[0]);
          if (values[33 * 5 + 1] - values[34 * 5 + 1] < 80) new Float32Array(outputs[1])[0] = 0;
          return outputs;
        },
      };
      const detector = { run: () => [new ArrayBuffer(0), new ArrayBuffer(0)] };
      const frames = await film(1500, () => room, { models: { detector, landmarks } });
      expect(frames.at(-1).keypoints).toHaveLength(13);
    }
  );
});

test('someone whom the detector misses as they come in is found within a second', async () => {
  let misses = 1;
  let detected = false;
  const detector = {
    run(inputs) {
      const [boxes, logits] = DOT_MODELS.detector.run(inputs);
      const scores = new Float32Array(logits);
      if (scores[0] > 0 && misses-- > 0) scores[0] = -10;
      detected ||= scores[0] > 0;
      return [boxes, logits];
    },
  };
  const landmarks = {
    run: (inputs) => DOT_MODELS.landmarks.run(detected ? inputs : [new ArrayBuffer(256 * 256 * 4)]),
  };
  const frames = await film(6000, (ts) => (ts < 5000 ? nobody : body), {
    models: { detector, landmarks },
  });
  expect(frames.at(-1).keypoints).toHaveLength(13);
});

describe('a body that is hard to see', () => {
  const AROUND_BODY = { x: 240, y: 240, side: 400, angle: 0 };
  const joints = DOTS.slice(0, 13).map(([x, y]) => ({
    x,
    y,
    visibility: 1,
    presence: 1,
    peak: 1,
    world: { x: 0, y: 0, z: 0 },
  }));

  /** The first 2 s, with a model whose `find` gives evidence and the next region for each region. */
  async function evidenceSeen(find, closely = false) {
    const tracker = createTracker(15);
    const thumbnail = thumbnailOf(nobody);
    const seen = [];
    for (let ts = 0; ts < 2000; ts += 100) {
      const shot = {
        ts,
        thumbnail,
        find: async ({ model, region }) =>
          model === 'detector' ? AROUND_BODY : { landmarks: joints, ...find(region) },
      };
      await examine(tracker, shot, { ...ALONE, closely });
      seen.push(tracker.followers[0].best?.evidence ?? seen.at(-1));
    }
    return seen;
  }

  test('a region that drifts into a poor view goes back to the clear one', async () => {
    const drifting = (region) => ({
      evidence: 0.75 - (region.x - 240) / 100,
      region: { ...region, x: region.x + 5 },
    });
    expect(Math.min(...(await evidenceSeen(drifting)))).toBeGreaterThanOrEqual(0.64);
  });

  test('a poor first reading gives way to a clear one from the sweep', async () => {
    const betterLevel = (region) => ({ evidence: region.angle < 0 ? 0.8 : 0.6, region });
    expect((await evidenceSeen(betterLevel)).slice(3)).toEqual(Array(17).fill(0.8));
  });

  test('a misreading that the same crop would repeat is escaped when the session looks closely', async () => {
    const misreadAtOneSize = ({ side }) => ({
      evidence: side === 400 ? 0.7 : 0.8,
      region: AROUND_BODY,
    });
    expect((await evidenceSeen(misreadAtOneSize, true)).slice(1)).toEqual(Array(19).fill(0.8));
  });

  test('a known body is not doubted anew after its pose has been repeated', async () => {
    const tracker = createTracker(15);
    const lengths = [];
    for (let ts = 0; ts < 4000; ts += 100) {
      const sighting = { landmarks: joints, evidence: ts < 1000 ? 0.7 : 0.55, region: AROUND_BODY };
      const find = async ({ model }) => (model === 'detector' ? AROUND_BODY : sighting);
      const pose = await examine(tracker, { ts, thumbnail: thumbnailOf(nobody), find }, ALONE);
      lengths.push(unpackPose(pose).keypoints.length);
    }
    expect(lengths).toEqual(Array(40).fill(13));
  });
});

describe('a picture that has not changed', () => {
  /** Shades the background. The dots' own colours are left for the models to read. */
  function shaded(picture, greyAt) {
    const pixels = picture.pixels.map(
      (pixel, at) => pixel || greyAt(at % 480, (at / 480) | 0) * 0x010101
    );
    return { ...picture, pixels };
  }
  const random = (key) => (Math.imul(key ^ (key >> 7), 0x9e3779b1) >>> 8) / 2 ** 24;
  const cycle = (length, draw) => {
    const pictures = Array.from({ length }, (_, index) => draw(index));
    return (ts) => pictures[Math.floor(random(ts) * length)];
  };
  const noisy = (picture) =>
    cycle(6, (index) =>
      shaded(picture, (x, y) => (10 + 30 * random(x + 480 * (y + 480 * index))) | 0)
    );
  const withTelevision = (picture) =>
    cycle(6, (index) =>
      shaded(picture, (x, y) =>
        x > 200 && x < 330 && y < 200
          ? (200 * random((x >> 4) + 30 * ((y >> 4) + 30 * index))) | 0
          : 0
      )
    );
  const rooms = [
    ['a quiet room', (picture) => () => picture, 5],
    ['a dim and noisy room', noisy, 6],
    ['a room with a television', withTelevision, 8],
  ];

  test.each(rooms)(
    'in %s, the model rests, and sees the first move at once',
    async (_, room, most) => {
      const [still, moved] = [room(body), room(drawPeople(480, 480, [14]))];
      const frames = await film(6200, (ts) => (ts < 6000 ? still : moved)(ts));
      const resting = after(frames, 2000).filter(({ ts }) => ts < 6000);
      const times = modelTimes(resting);
      expect(resting.filter(({ keypoints }) => keypoints.length === 13)).toHaveLength(40);
      expect(times.length).toBeLessThanOrEqual(most);
      expect(Math.max(...times.slice(1).map((ts, at) => ts - times[at]))).toBeLessThanOrEqual(1000);
      expect(noses(after(frames, 6000)[0])).toEqual(near(DOTS[0][0] + 14));
    }
  );

  test('is read in every frame when the session asks', async () => {
    const frames = await film(3000, () => body, {
      attentionAt: () => ({ ...ALONE, closely: true }),
    });
    expect(modelTimes(frames)).toHaveLength(frames.length);
  });

  test('a user who leaves is missed in the next frame', async () => {
    const frames = await film(3300, (ts) => (ts < 3200 ? body : nobody));
    expect(after(frames, 3200)[0].keypoints).toEqual([]);
  });

  test.each(rooms)(
    '%s with nobody in it is seldom searched, and at once when someone comes',
    async (_, room, most) => {
      const [empty, entered] = [room(nobody), room(body)];
      const frames = await film(12_600, (ts) => (ts < 12_000 ? empty : entered)(ts));
      const times = modelTimes(after(frames, 8000).filter(({ ts }) => ts < 12_000));
      expect(times.length).toBeGreaterThanOrEqual(4);
      expect(times.length).toBeLessThanOrEqual(most);
      expect(after(frames, 12_000)[0].keypoints).toHaveLength(13);
    }
  );
});

describe('other people', () => {
  const [first, second] = [DOTS[0][0], DOTS[0][0] + 330];
  const [one, two] = [[0], [0, 330]].map((shifts) => drawPeople(760, 480, shifts));

  test('cost nothing unless the session is searching', async () => {
    const frames = await film(1000, () => two);
    expect(frames.flatMap(({ others }) => others)).toEqual([]);
    expect(Math.max(...frames.slice(1).map(({ calls }) => calls.length))).toBe(1);
  });

  test('someone who comes in is found within 0.3 s, and then followed too', async () => {
    const frames = await film(6000, (ts) => (ts < 5000 ? one : two), {
      attentionAt: () => SEARCHING,
    });
    for (const frame of after(frames, 5300)) expect(noses(frame)).toEqual(near(first, second));
  });

  test('the user is not found a second time', async () => {
    // These models repeat their first answer, whatever is greyed out.
    const models = Object.fromEntries(
      Object.entries(DOT_MODELS).map(([name, { run }]) => {
        let first;
        return [name, { run: (inputs) => (first ??= run(inputs)) }];
      })
    );
    const [{ calls, others }] = await film(1, () => one, { attentionAt: () => SEARCHING, models });
    expect([calls, others]).toEqual([['detector', 'landmarks', 'detector', 'landmarks'], []]);
  });

  test('the one whom the session chooses comes first, and is the only one kept', async () => {
    const chosen = { ...ALONE, userAt: { x: second, y: 240 } };
    const frames = await film(600, () => two, {
      attentionAt: (ts) => (ts < 300 ? SEARCHING : chosen),
    });
    for (const frame of after(frames, 300)) expect(noses(frame)).toEqual(near(second));
  });

  test('a user who is hidden for a moment is seen in the first frame after it', async () => {
    const onlyOther = drawPeople(760, 480, [330]);
    const user = { ...ALONE, userAt: { x: first, y: 240 } };
    const frames = await film(1600, (ts) => (ts < 600 ? one : ts < 1150 ? onlyOther : two), {
      attentionAt: (ts) => ({ ...user, searching: ts > 600 }),
    });
    expect(noses(after(frames, 600)[0])).toEqual(near(second));
    for (const frame of after(frames, 1150)) expect(noses(frame)).toEqual(near(first, second));
  });

  test("the search changes nothing in a lone user's poses", async () => {
    const walking = (ts) => drawPeople(760, 480, [(ts / 20) | 0]);
    const poses = async (attention) =>
      (await film(1500, walking, { attentionAt: () => attention })).map(
        ({ calls, ...pose }) => pose
      );
    expect(await poses(SEARCHING)).toEqual(await poses(ALONE));
  });
});
