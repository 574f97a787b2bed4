import { BANNER, press, repMeterShare } from './support/earning';
import { auditSessionScreen } from './support/sessionAudit';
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

const SIZES = [
  [390, 844],
  [844, 390],
  [667, 375],
  [320, 568],
  [568, 320],
];

const STATES = [
  { words: 'Get into view', demo: 'plank&scene=empty' },
  { words: 'Get ready', demo: 'pushup' },
  { words: '+1.0 min', demo: 'squat' },
  { words: 'Your reps are safe', demo: 'squat' },
  { words: 'Go lower', demo: 'squat&scene=shallow' },
  { words: 'Move left', demo: 'squat&scene=edge' },
  { words: 'Holding', demo: 'plank' },
  { words: 'The 10 s start again', demo: 'plank&scene=broken' },
  { words: 'Stand the phone up more', demo: 'plank&scene=leaning', afterMs: 7000 },
  { words: BANNER, demo: 'squat&scene=away' },
  { words: 'Too dark. Add light', demo: 'squat&scene=dark' },
  { words: 'The camera froze', demo: 'squat&scene=silent' },
];

for (const { words, demo, afterMs = 0 } of STATES) {
  test(`"${words}" leaves the picture clear and every word whole, either way up`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.clock.install();
    await page.goto(`/session?demo=1&exercise=${demo}`);
    await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
    // With the clock stopped, one state can be looked at in every size.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    await page.clock.runFor(afterMs);
    for (let ms = 0; ms < 40_000 && !(await page.getByText(words).isVisible()); ms += 500) {
      await page.clock.runFor(500);
    }

    for (const [width, height] of SIZES) {
      await page.setViewportSize({ width, height });
      const look = async () => {
        await page.clock.runFor(20);
        return page.evaluate(auditSessionScreen);
      };
      await expect.poll(look, { message: `${width}x${height}`, timeout: 10_000 }).toEqual([]);
      await expect(page.getByText(words)).toBeVisible();
    }
  });
}

test('a refused camera is explained above the fold, and Try again answers', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Refused', 'NotAllowedError'));
  });
  await page.goto('/session?exercise=squat');
  await press(page, 'Allow camera');
  await expect(page.getByRole('alert')).toContainText('Camera access is off');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeInViewport({ ratio: 1 });
  await press(page, 'Try again');
  await expect(page.getByText('The browser is still blocking the camera.')).toBeInViewport({
    ratio: 1,
  });
});
