import { BANNER, repMeterShare } from './support/earning';
import { expect, seedOnboarded, test } from './support/test';

test.beforeEach(({ page }) => seedOnboarded(page));

test("the meter follows each rep, and the browser's Back acts as Finish", async ({ page }) => {
  await page.goto('/earn');
  await page.getByRole('button', { name: 'Squats demo' }).click();
  const filledShare = () => repMeterShare(page);
  await expect.poll(filledShare, { intervals: [50] }).toBeGreaterThan(0.45);
  await expect(page.getByLabel('Reps: 5')).toBeVisible();
  await expect.poll(filledShare).toBeLessThan(0.1);

  await page.goBack();
  await expect(page.getByText('Deposited 5.0 min.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByLabel('Balance: 5.0 min')).toBeVisible();
});

test('on a small phone either way up, with reduced motion, nothing covers anything', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/session?exercise=squat&demo=1&scene=dark');
  const parts = [
    page.getByRole('heading', { name: BANNER }),
    page.getByText('Too dark. Add light'),
    page.getByLabel('Reps: 0'),
    page.getByRole('button', { name: 'Finish' }),
  ];
  for (const [width, height] of [
    [320, 568],
    [568, 320],
  ]) {
    await page.setViewportSize({ width, height });
    for (const part of parts) {
      await expect(part).toBeInViewport({ ratio: 1 });
      // A trial click fails when another element lies over this one.
      await part.click({ trial: true });
    }
  }
});
