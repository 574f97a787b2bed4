import { BANNER, expectPaid, press, shown, startSession } from './support/earning';
import { expect, test } from './support/test';

// With no GPU, a large canvas that animates would slow the scripted body down.
test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const exercise of ['Squats', 'Pushups']) {
  test(`${exercise} by the scripted body are in the balance after a reload`, async ({ page }) => {
    await startSession(page, `${exercise} demo`);
    await expect(page.getByText(BANNER)).toBeVisible({ timeout: 90_000 });
    await expect(shown(page, 'Reps: 5')).toBeVisible();
    await press(page, 'Finish');
    await expectPaid(page, 5);
  });
}

test.describe("with Chromium's test pattern as the webcam", () => {
  test.use({ permissions: ['camera'] });

  const DOWNLOADS = { fails: (route) => route.abort(), hangs: () => {} };

  for (const [trouble, handle] of Object.entries(DOWNLOADS)) {
    test(`a model whose download ${trouble} says so, then loads and finds nobody`, async ({
      page,
      context,
    }) => {
      let troubled = true;
      await context.route('**/*.tflite', (route) => (troubled ? handle(route) : route.continue()));
      await startSession(page, 'Squats');
      await expect(page.getByText("Body tracking didn't load")).toBeVisible({ timeout: 30_000 });
      troubled = false;
      await expect(page.getByRole('heading', { name: 'Get into view' })).toBeVisible();
    });
  }
});
