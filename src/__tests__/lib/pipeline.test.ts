import * as fc from 'fast-check';

import { createBelief, updateBelief } from '@/features/pose/lib/belief';
import { jointConfidence } from '@/features/pose/lib/confidence';
import { createModelInput, fillModelInput } from '@/features/pose/lib/modelInput';
import { regionToPicture } from '@/features/pose/lib/region';

test('a region is sampled from the right pixels, with black outside the picture', () => {
  const [width, height, side] = [40, 30, 16];
  const bytes = new Uint8Array(width * height * 4).map(
    (_, at) => [(at >> 2) % width, (at >> 2) / width, 255][at % 4] ?? 0
  );
  const number = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
  const regions = fc.record({
    x: number(-20, 60),
    y: number(-20, 50),
    side: number(5, 90),
    angle: number(-4, 4),
  });
  fc.assert(
    fc.property(regions, (region) => {
      const input = createModelInput(side);
      fillModelInput(input, { pixels: new Int32Array(bytes.buffer), width, height }, region);
      const wrong = Array.from({ length: side * side }, (_, at) => at).filter((at) => {
        const { x, y } = regionToPicture(
          region,
          ((at % side) + 0.5) / side,
          (Math.floor(at / side) + 0.5) / side
        );
        const [red, green, blue] = new Uint8Array(input.pixels.buffer, at * 4);
        const margin = Math.min(x, y, width - x, height - y);
        if (blue === 0) return margin > 0.01;
        return (
          margin < -0.01 || Math.max(Math.abs(red + 0.5 - x), Math.abs(green + 0.5 - y)) > 0.51
        );
      });
      expect(wrong).toEqual([]);
    })
  );
});

describe('belief in a body', () => {
  function believed(evidences, angle = 0) {
    const belief = createBelief();
    return evidences.map((evidence, index) => {
      const sighting = {
        landmarks: ['a joint'],
        evidence,
        examined: belief.region,
        region: { angle },
      };
      return updateBelief(belief, sighting, index * 100).length > 0;
    });
  }

  test('a skeleton on furniture is never believed', () => {
    expect(believed(Array(30).fill(0.5))).not.toContain(true);
  });

  test('a real body is believed through a short spell of poor frames, but not a long one', () => {
    expect(believed([0.7, 0.45, 0.45, 0.45, 0.55, 0.45])).not.toContain(false);
    expect(believed([0.7, ...Array(6).fill(0.45)]).indexOf(false)).toBe(5);
  });

  test('a body that faded is taken back on less proof than a new one, until it counts as lost', () => {
    const after = (frames) => believed([0.7, ...Array(frames).fill(0.45), 0.55]).at(-1);
    expect([after(10), after(20)]).toEqual([true, false]);
  });

  test('an upside-down body needs more proof', () => {
    expect([believed([0.62]), believed([0.62], Math.PI), believed([0.75], Math.PI)]).toEqual([
      [true],
      [false],
      [true],
    ]);
  });
});

test.each([
  ['visible', {}, 0.9],
  ['visible, but outside the picture', { x: -20 }, 0],
  ['half seen, at the edge', { x: 20, visibility: 0.6 }, 0.35],
  ['half seen, at the edge, with a clear peak', { x: 20, visibility: 0.6, peak: 0.7 }, 0.6],
  ['visible, but said to be absent', { presence: 0.3 }, 0],
  ['unsure, with a clear heatmap peak', { visibility: 0.3, peak: 0.75 }, 0.65],
  ['unsure, with the peak that any picture gives', { visibility: 0.3, peak: 0.5 }, 0.4],
])('the confidence of a joint that is %s', (_, changes, confidence) => {
  const joint = { x: 50, y: 50, visibility: 0.9, presence: 1, peak: 0.2, ...changes };
  expect(jointConfidence(joint, { width: 100, height: 100 })).toBeCloseTo(confidence);
});
