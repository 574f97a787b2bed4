import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const corpus = process.env.CORPUS_DIR;
if (!corpus)
  process.stderr.write('Comparing the models on patterns only: CORPUS_DIR is not set.\n');
const videos = (corpus ? ['squat-15', 'plank-07'] : []).map((name) =>
  resolve(corpus, 'clips', `${name}.mp4`)
);

// The edits change the order of some sums, and so their rounding.
const twentiethOfAPixel = expect.closeTo(0, 1);
const rounding = expect.closeTo(0, 2);

test("the edited models give the stock models' outputs for all that the app reads", () => {
  const script = [require.resolve('tsx/cli'), 'src/__tests__/support/compareModels.ts', ...videos];
  expect(JSON.parse(execFileSync(process.execPath, script))).toEqual({
    landmarks: [twentiethOfAPixel, rounding, rounding, rounding],
    detector: [rounding, rounding],
  });
});
