import { execFileSync } from 'node:child_process';

test("the edited models give the stock models' outputs, less the mask", () => {
  const script = [require.resolve('tsx/cli'), 'src/__tests__/support/compareModels.ts'];
  const { landmarks, detector } = JSON.parse(execFileSync(process.execPath, script));
  expect(landmarks).toEqual(
    [39 * 5, 1, 64 * 64 * 39, 39 * 3].map((length) => ({ length, error: 0 }))
  );
  // Its input is scaled and shifted, which rounds twice inside the model and once outside.
  expect(detector).toEqual(
    [2254 * 12, 2254].map((length) => ({ length, error: expect.closeTo(0, 2) }))
  );
});
