import { press, shown } from './support/earning';
import { expect, seedLedger, seedOnboarded, seedSelection, test } from './support/test';

const words = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function reachPrompt(page) {
  await page.context().grantPermissions(['camera']);
  await page.goto('/');
  for (let step = 1; step <= 4; step++) await press(page, 'Continue');
}

async function toggle(page, ...names) {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await press(page, 'Done');
}

async function expectApp(page, name, state) {
  await press(page, `Open ${name}`);
  await expect(page.getByRole('heading', { name: `${name} is ${state}` })).toBeVisible();
  await press(page, state === 'open' ? 'Close' : 'Open Earned Time');
}

test('access is refused, given, withdrawn during an unlock and given again', async ({ page }) => {
  await seedLedger(page, { balanceTenths: 100 });
  await reachPrompt(page);
  await press(page, "Don't allow");
  await press(page, 'Continue without blocking');
  await press(page, 'Continue');
  await expect(words(page, 'Blocking is off')).toBeVisible();

  await press(page, 'Allow Screen Time');
  await press(page, 'Allow');
  await toggle(page, 'Feed');
  await press(page, 'Back');
  await expectApp(page, 'Feed', 'locked');

  await press(page, 'Spend minutes');
  await press(page, 'Unlock');
  await press(page, 'Withdraw Screen Time access');
  await expect(shown(page, 'Balance: 9.0 min')).toBeVisible();
  await page.reload();
  await expect(words(page, 'Blocking is off')).toBeVisible();

  await press(page, 'Open Settings');
  await press(page, 'Allow');
  await expectApp(page, 'Feed', 'open');
  await press(page, 'Choose apps');
  await toggle(page, 'Feed');
  await press(page, 'Back');
  await expectApp(page, 'Feed', 'locked');
});

test('two apps in onboarding and "Not now" lead to keeping one', async ({ page }) => {
  await reachPrompt(page);
  await press(page, 'Allow');
  await press(page, 'Continue');
  await press(page, 'Choose apps');
  await toggle(page, 'Feed', 'Clips');
  await expect(words(page, 'You chose 2, but free use blocks 1')).toBeVisible();
  await page.reload();
  await press(page, 'Not now');
  await press(page, 'Choose which to keep');
  await toggle(page, 'Feed');
  await press(page, 'Continue');
  await expectApp(page, 'Clips', 'locked');
  await expectApp(page, 'Feed', 'open');
});

test('offline, the store asks for a retry, and then applies the pick', async ({
  page,
  context,
}) => {
  await seedOnboarded(page);
  await seedSelection(page, ['Feed']);
  await page.goto('/apps');
  await page.getByRole('checkbox', { name: 'Clips' }).click();
  await context.setOffline(true);
  await press(page, 'Done');
  await expect(words(page, 'Check your connection and try again')).toBeVisible();
  await context.setOffline(false);
  await press(page, 'Try again');
  await press(page, 'Start free trial');
  await expect(words(page, '2 apps blocked')).toBeVisible();
});

test.describe('at 320 by 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  const button = (page, name) => page.getByRole('button', { name, exact: true });

  test("Summary's and Home's buttons need no scrolling", async ({ page }) => {
    await seedOnboarded(page);
    await seedSelection(page, ['Feed']);
    await seedLedger(page, { balanceTenths: 50 });
    await page.goto('/session?exercise=plank&demo=1&scene=empty');
    await press(page, 'Finish');
    await expect(button(page, 'Done')).toBeInViewport({ ratio: 1 });
    await press(page, 'Done');
    for (const name of ['Earn minutes', 'Spend minutes']) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    }
    await expect(words(page, '1 app blocked')).toBeInViewport({ ratio: 1 });
    await press(page, 'Spend minutes');
    await press(page, 'Unlock');
    await expect(button(page, 'Relock now')).toBeInViewport({ ratio: 1 });
  });

  test('the rate toast leaves Back in view', async ({ page }) => {
    await seedOnboarded(page);
    await page.goto('/settings');
    for (let tenths = 10; tenths > 0; tenths--) await press(page, 'Lower squat rate');
    const toast = words(page, 'The lowest rate').locator('..');
    await expect(toast).toBeInViewport({ ratio: 1 });
    const back = await button(page, 'Back').boundingBox();
    expect((await toast.boundingBox()).x).toBeGreaterThanOrEqual(back.x + back.width);
    await button(page, 'Back').click({ timeout: 2000 });
  });
});
