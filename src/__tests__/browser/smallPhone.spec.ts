import { BANNER, press } from './support/earning';
import { auditScreen, enlargeText } from './support/largestText';
import { expect, seedLedger, seedOnboarded, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

const AT = '2027-01-01T10:00:00.000Z';
const SESSION = {
  kind: 'session',
  id: 'session',
  exercise: 'pushup',
  startedAt: AT,
  endedAt: AT,
  reps: 128,
  heldSeconds: 0,
  rateTenths: 50,
  earnedTenths: 6400,
};

/** Waits for those words, then holds what is on screen to the floor. */
async function check(page, words) {
  await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
  await expect
    .configure({ soft: true, timeout: 3000 })
    .poll(
      async () => {
        await page.evaluate(enlargeText);
        const { faults, controlCount } = await page.evaluate(auditScreen);
        return controlCount > 0 ? faults : ['No controls'];
      },
      { message: `The screen with "${words}"` }
    )
    .toEqual([]);
}

async function openWithMinutes(page, path) {
  await seedOnboarded(page);
  await seedLedger(page, { balanceTenths: 12_345, lastDeposit: SESSION, unfiled: [SESSION] });
  await page.goto(path);
}

test.describe('at 320 pt with the largest text, controls are named and nothing overflows', () => {
  test('onboarding and the paywall', async ({ page, context }) => {
    await context.grantPermissions(['camera']);
    await page.goto('/');
    for (let step = 1; step <= 5; step++) {
      await check(page, `Step ${step} of 7`);
      await press(page, 'Continue');
      if (step !== 4) continue;
      await check(page, 'pretend prompt');
      await press(page, 'Allow');
    }
    await check(page, 'Step 6 of 7');
    await press(page, 'Choose later');
    await check(page, 'Start free trial');
    await press(page, 'Not now');
    await check(page, 'No apps blocked yet');
  });

  test('picking, spending, Home and Settings', async ({ page }) => {
    await openWithMinutes(page, '/apps');
    await check(page, 'Arcade');
    await page.getByRole('checkbox', { name: 'Feed' }).click();
    await press(page, 'Done');
    await check(page, 'Change apps');
    await press(page, 'Back');
    await check(page, 'Spend minutes');
    await press(page, 'Open Feed');
    await check(page, 'Feed is locked');
    await press(page, 'Open Earned Time');
    await press(page, 'Spend minutes');
    await check(page, /^Unlock$/);
    await press(page, 'Unlock');
    await check(page, /^Relock now/);
    await press(page, 'Settings');
    await check(page, 'Pushups, 128 reps');
    await press(page, 'Reset all data');
    await check(page, 'Erase everything');
    await page.goto('/history');
    await check(page, 'Pushups, 128 reps');
  });

  test('earning', async ({ page }) => {
    await openWithMinutes(page, '/summary');
    await check(page, 'Deposited');
    await page.goto('/earn');
    await check(page, '1.0 min / 10 s');
    await press(page, 'Squats');
    await check(page, 'Allow camera');
    await page.goto('/session?exercise=plank&demo=1&scene=empty');
    await check(page, 'Get into view');
    await page.goto('/session?exercise=squat&demo=1');
    await check(page, 'Get ready');
    await check(page, 'Counting');
    await check(page, BANNER);
  });

  test('an unknown link, and data that cannot be read', async ({ page }) => {
    await openWithMinutes(page, '/no/such/screen');
    await check(page, 'Nothing here');
    await page.evaluate(() => localStorage.setItem('ledger', 'damaged'));
    await page.goto('/');
    await check(page, 'Your data could not be opened');
  });
});
