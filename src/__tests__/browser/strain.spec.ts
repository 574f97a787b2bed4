import { press, shown } from './support/earning';
import { expect, seedLedger, seedOnboarded, seedSelection, test } from './support/test';

const text = (page, words) => page.getByText(words).filter({ visible: true }).first();

async function open(page, path) {
  await seedOnboarded(page);
  await seedLedger(page, { balanceTenths: 100 });
  await seedSelection(page, ['Feed']);
  await page.goto(path);
}

/** The second tap goes to the same spot, and so to whatever is there by then. */
async function doubleTap(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  await button.click({ trial: true });
  await button.click({ clickCount: 2, delay: 40 });
}

test('the second half of a double tap does not reach the next screen', async ({ page }) => {
  await page.goto('/');
  await doubleTap(page, 'Continue');
  await expect(text(page, 'Step 2 of 7')).toBeVisible();

  await open(page, '/');
  await doubleTap(page, 'Earn minutes');
  await doubleTap(page, 'Squats demo');
  await doubleTap(page, 'Finish');
  await expect(shown(page, 'Deposited: 0.0 min')).toBeVisible();
  await doubleTap(page, 'Done');
  await doubleTap(page, 'Settings');
  await doubleTap(page, 'Reset all data');
  await doubleTap(page, 'Cancel');
  await doubleTap(page, 'Edit blocked apps: 1 app');
  await doubleTap(page, 'Close');
  await doubleTap(page, 'Back');
  await expect(page).toHaveURL('/settings');
  await press(page, 'Back');
  await expect(shown(page, 'Balance: 10.0 min')).toBeVisible();
});

test('the Spend sheet comes back from a short drag, and goes with a long one', async ({ page }) => {
  await open(page, '/spend');
  const heading = page.getByRole('heading', { name: 'Spend minutes' });
  async function drag(distance) {
    await heading.hover();
    const { x, y } = await heading.boundingBox();
    await page.mouse.move(x + 20, y + 10);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 10 + distance, { steps: 8 });
    await expect.poll(async () => (await heading.boundingBox()).y).toBeGreaterThan(y);
    await page.mouse.up();
    return y;
  }
  const restingY = await drag(30);
  await expect.poll(async () => (await heading.boundingBox()).y).toBe(restingY);
  await drag(200);
  await expect(page).toHaveURL('/');
});

test('offline, a second tab leaves a session alone, and then recovers its reps once', async ({
  page,
  context,
}) => {
  await open(page, '/session?exercise=squat&demo=1');
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'Open in another tab')).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, 'Reps: 5')).toBeVisible({ timeout: 60_000 });
  await page.close();
  await expect(text(second, /The 5.0 min you earned are in your balance/)).toBeVisible();
  await context.setOffline(false);
  await second.reload();
  await expect(shown(second, 'Balance: 15.0 min')).toBeVisible();
});

test('links with bad parameters lead somewhere sensible', async ({ page }) => {
  for (const [path, words] of [
    ['/session?exercise=squat&exercise=plank', 'Choose an exercise'],
    ['/summary?reps=99', 'Earn minutes'],
    ['/onboarding', 'Earn minutes'],
  ]) {
    await open(page, path);
    await expect(text(page, words)).toBeVisible();
  }
});

test('with storage full, Unlock says so and spends nothing', async ({ page }) => {
  await open(page, '/spend');
  await expect(shown(page, 'Unlock for: 5 min')).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Over the quota', 'QuotaExceededError');
    };
  });
  await press(page, 'Unlock');
  await expect(text(page, /Free some storage/)).toBeVisible();
  await page.goto('/');
  await expect(shown(page, 'Balance: 10.0 min')).toBeVisible();
});
