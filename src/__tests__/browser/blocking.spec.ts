import { press, shown } from './support/earning';
import { expect, seedLedger, seedOnboarded, seedSelection, test } from './support/test';

test('a pretend app is shielded, unlocked, and relocked on time after a reload', async ({
  page,
}) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const shield = page.getByRole('heading', { name: 'Feed is locked' });
  await page.clock.install();
  await seedOnboarded(page);
  await seedLedger(page, { balanceTenths: 100 });

  await page.goto('/apps');
  await page.getByRole('checkbox', { name: 'Feed' }).click();
  await button('Done').click();
  await expect(button('Change apps')).toBeVisible();
  await button('Back').click();
  await button('Open Feed').click();
  await expect(shield).toBeVisible();
  await button('Open Earned Time').click();

  await button('Spend minutes').click();
  const slider = page.getByRole('slider', { name: 'Minutes to spend' });
  await slider.click({ position: { x: 2, y: 24 } });
  await expect(slider).toHaveAttribute('aria-valuenow', '1');
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', '2 minutes');
  await button('Unlock').dblclick();
  await expect(page.getByLabel('Balance: 8.0 min')).toBeVisible();

  await page.goto('/');
  await button('Open Feed').click();
  await expect(page.getByRole('heading', { name: 'Feed is open' })).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect(shield).toBeVisible();
  await button('Open Earned Time').click();
  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Balance: 8.0 min')).toBeVisible();
});

test('from the shield with no minutes to the open app takes 7 taps', async ({ page }) => {
  await seedOnboarded(page);
  await seedSelection(page, ['Feed']);
  await page.goto('/');
  await press(page, 'Open Feed');
  await expect(page.getByText(/^You have no minutes/)).toBeVisible();
  await page.evaluate(() => addEventListener('pointerdown', () => sessionStorage.taps++, true));
  await page.evaluate(() => (sessionStorage.taps = 0));

  for (const name of ['Open Earned Time', 'Earn minutes', 'Squats demo']) await press(page, name);
  await expect(shown(page, 'Reps: 1')).toBeVisible({ timeout: 60_000 });
  for (const name of ['Finish', 'Spend minutes', 'Unlock', 'Open Feed']) await press(page, name);
  await expect(page.getByRole('heading', { name: 'Feed is open' })).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.taps)).toBe('7');
});

test('setting the clock back and reloading wins nothing', async ({ page }) => {
  await seedOnboarded(page);
  await seedLedger(page, { balanceTenths: 50 });
  await seedSelection(page, ['Feed']);
  await page.goto('/spend');
  await press(page, 'Unlock');
  await expect(page.getByText('Unlocked', { exact: true })).toBeVisible();
  await page.addInitScript(() => {
    const { now } = Date;
    Date.now = () => now() - 2 * 3_600_000;
  });
  await page.reload();
  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  await expect(shown(page, 'Balance: 0.0 min')).toBeVisible();
});
