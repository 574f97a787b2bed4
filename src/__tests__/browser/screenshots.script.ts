// Takes the README's pictures from the web export. The body in them is the scripted one.
import { join } from 'node:path';

import { historyRecords, sessionEntry, unlockEntry } from '../support/history';
import { BANNER, press, repMeterShare, shown } from './support/earning';
import {
  expect,
  seedLedger,
  seedOnboarded,
  seedSelection,
  seedStorage,
  test,
} from './support/test';

const FOLDER = join(__dirname, '../../../docs/screenshots');

// With no GPU, Chromium can leave a black rectangle in a canvas that has no layer of its own.
const WHOLE_CANVAS = 'canvas { opacity: 0.99; filter: brightness(1.001); }';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A set on most days of the last week, and some of its minutes spent. */
function aWeek() {
  const days = [
    [18, 10],
    [25, 20],
    [0, 0],
    [32, 15],
    [20, 25],
    [40, 30],
    [27, 10],
  ];
  return days.flatMap(([reps, spent], day) => {
    const atMs = Date.now() - (days.length - 1 - day) * DAY_MS;
    return reps > 0 ? [sessionEntry(reps, atMs - 1000), unlockEntry(spent, atMs)] : [];
  });
}

async function take(page, name) {
  await page.screenshot({ path: join(FOLDER, `${name}.png`) });
}

test('screenshots', async ({ page }) => {
  await seedOnboarded(page);
  await seedLedger(page, { balanceTenths: 245 });
  await seedStorage(page, historyRecords(aWeek()));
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
