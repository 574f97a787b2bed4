import { BANNER, expectPaid, press, shown, startSession } from './support/earning';
import { expect } from './support/test';
import { skipWithoutCorpus, test, webcamReaches } from './support/webcam';

skipWithoutCorpus();
// The clips play in real time, so a machine that stalls for a second loses a rep.
test.describe.configure({ retries: 1, timeout: 240_000 });

test.describe('six squats on video', () => {
  test.use({ clip: { name: 'squat-15', slowdown: 2.5 } });

  test('the real model counts them, and they are in the balance after a reload', async ({
    page,
  }) => {
    await startSession(page, 'Squats');
    await expect(shown(page, 'Reps: 0')).toBeVisible();
    await page.evaluate(() => (window.stream = document.querySelector('video').srcObject));
    await webcamReaches(page, 12.1 * 2.5);

    await press(page, 'Finish');
    await expect.poll(() => page.evaluate(() => window.stream.active)).toBe(false);
    await expectPaid(page, 6);
  });
});

test.describe('six squats beside someone who was there first, doing curls', () => {
  test.use({ clip: { name: 'squat-15', slowdown: 2.5, bystander: 'other-01' } });

  test('the one who squats is paid, less one rep at most', async ({ page }) => {
    await startSession(page, 'Squats');
    await expect(shown(page, 'Reps: 0')).toBeVisible();
    await webcamReaches(page, 12.1 * 2.5);
    const reps = (await shown(page, 'Reps: 6').isVisible()) ? 6 : 5;
    await press(page, 'Finish');
    await expectPaid(page, reps);
  });
});

/** Runs in the page. Notes when the picture cuts to another scene, and when the banner changes. */
function keepLog(banner) {
  const log = (window.log = { cuts: [], banners: [] });
  const thumbnail = new OffscreenCanvas(8, 8).getContext('2d', { willReadFrequently: true });
  let before;
  setInterval(() => {
    thumbnail.drawImage(document.querySelector('video') ?? thumbnail.canvas, 0, 0, 8, 8);
    const { data } = thumbnail.getImageData(0, 0, 8, 8);
    const change = data.reduce((sum, value, at) => sum + Math.abs(value - before?.[at]), 0);
    if (change / data.length > 25) log.cuts.push(performance.now());
    before = data;
  }, 50);
  new MutationObserver(() => {
    if (document.body.textContent.includes(banner) === (log.banners.length % 2 === 1)) return;
    const count = document.querySelector('[aria-label^="Reps:"]')?.ariaLabel;
    log.banners.push({ at: performance.now(), count });
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}

test.describe('twelve squats, four of them out of the picture', () => {
  test.use({ clip: { name: 'squat-33-away', slowdown: 1 } });

  test('check 3: the banner comes within 2 s, and squats out of frame are not counted', async ({
    page,
  }) => {
    await startSession(page, 'Squats');
    await expect(shown(page, 'Reps: 0')).toBeVisible();
    await page.evaluate(keepLog, BANNER);
    await webcamReaches(page, 39.6);
    await expect(shown(page, 'Reps: 8')).toBeVisible();

    const { cuts, banners } = await page.evaluate(() => window.log);
    expect([cuts.length, banners.length]).toEqual([2, 2]);
    const [[left, cameBack], [raised, cleared]] = [cuts, banners];
    expect(raised.at).toBeGreaterThan(left);
    expect(raised.at - left).toBeLessThanOrEqual(2000);
    expect(cleared.at).toBeGreaterThan(cameBack);
    expect([raised.count, cleared.count]).toEqual(['Reps: 3', 'Reps: 3']);

    await press(page, 'Finish');
    await expectPaid(page, 8);
  });
});
