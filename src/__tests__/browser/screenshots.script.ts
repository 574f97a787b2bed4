// Takes the README's pictures from the web export. The body in them is the scripted one.
import { join } from 'node:path';

import { BANNER, press, repMeterShare, shown } from './support/earning';
import { expect, seedLedger, seedOnboarded, seedSelection, test } from './support/test';

const FOLDER = join(__dirname, '../../../docs/screenshots');

// With no GPU, Chromium can leave a black rectangle in a canvas that has no layer of its own.
const WHOLE_CANVAS = 'canvas { opacity: 0.99; filter: brightness(1.001); }';

async function take(page, name) {
  await page.screenshot({ path: join(FOLDER, `${name}.png`) });
}

test('screenshots', async ({ page }) => {
  await seedOnboarded(page);
  await seedLedger(page, { balanceTenths: 245 });
  await seedSelection(page, ['Feed', 'Clips', 'Arcade']);
  await page.goto('/');
  await page.addStyleTag({ content: WHOLE_CANVAS });
  await expect(page.getByText('3 apps blocked')).toBeVisible();
  await take(page, 'home');

  await press(page, 'Spend minutes');
  for (let minutes = 5; minutes < 12; minutes++) await press(page, 'One minute more');
  await expect(shown(page, 'Unlock for: 12 min')).toBeVisible();
  await take(page, 'spend');
  await press(page, 'Close');

  await press(page, 'Earn minutes');
  await expect(page.getByText('Choose an exercise')).toBeVisible();
  await take(page, 'picker');

  await press(page, 'Squats demo');
  await expect(shown(page, 'Reps: 3')).toBeVisible({ timeout: 120_000 });
  await expect.poll(() => repMeterShare(page), { intervals: [20] }).toBeLessThan(0.1);
  await expect.poll(() => repMeterShare(page), { intervals: [20] }).toBeGreaterThan(0.45);
  await take(page, 'session');

  await expect(page.getByRole('heading', { name: BANNER })).toBeVisible({ timeout: 120_000 });
  await take(page, 'lost-sight');
});
