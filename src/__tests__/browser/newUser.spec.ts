import { press } from './support/earning';
import { expect, test } from './support/test';

test('a new user picks, earns, spends, relocks, reads the history and resets', async ({
  page,
  context,
}) => {
  const tap = (name) => press(page, name);
  const expectText = (text) => expect(page.getByText(text).first()).toBeVisible();
  const expectBalance = (minutes) =>
    expect(page.getByLabel(`Balance: ${minutes.toFixed(1)} min`, { exact: true })).toBeVisible();
  async function expectFeed(heading) {
    await tap('Open Feed');
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await tap(heading === 'Feed is open' ? 'Close' : 'Open Earned Time');
  }

  await context.grantPermissions(['camera']);
  await page.goto('/settings');
  for (let step = 1; step <= 5; step++) {
    await expectText(`Step ${step} of 7`);
    await tap('Continue');
    if (step === 4) await tap('Allow');
  }
  await tap('Choose apps');
  await page.getByRole('checkbox', { name: 'Feed' }).click();
  await page.getByRole('checkbox', { name: 'Clips' }).click();
  await tap('Done');
  await tap('Start free trial');
  await expectBalance(0);
  await expectText('2 apps');
  await expectFeed('Feed is locked');

  await tap('Earn minutes');
  await tap('Squats demo');
  await expect(page.getByLabel('Reps: 5')).toBeVisible({ timeout: 60_000 });
  await tap('Finish');
  await expect(page.getByLabel('Deposited: 5.0 min')).toBeVisible();
  await tap('Done');
  await expectBalance(5);

  await tap('Spend minutes');
  await tap('One minute less');
  await tap('Unlock');
  await expectBalance(1);
  await expectFeed('Feed is open');
  await page.reload();
  await page.getByRole('button', { name: /^Relock now/ }).click();
  await expectBalance(4);
  await expectFeed('Feed is locked');

  await tap('Settings');
  await expectText('Free trial');
  await expectText('Relocked early, 3 min refunded');
  await page.getByRole('button', { name: /^Delete Squats, 5 reps/ }).click();
  await tap('Delete');
  await expect(page.getByText('Squats, 5 reps')).toHaveCount(0);

  await tap('Reset all data');
  await expectText('Your balance of 4.0 min will be lost');
  await tap('Erase everything');
  await expectText('Step 1 of 7');
  await page.reload();
  await expectText('Step 1 of 7');
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => /ledger|history|selection|rates|preferences/.test(key))).toEqual([]);

  // The phone keeps its permission and the store its plan, so there is no prompt and no paywall.
  for (let step = 1; step <= 5; step++) await tap('Continue');
  await tap('Choose later');
  await tap('Settings');
  await expectText('Free trial');
});
