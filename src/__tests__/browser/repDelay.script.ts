// Not a test: prints how long each rep takes from its last frame to the number on the screen.
import { shown, startSession } from './support/earning';
import { expect } from './support/test';
import { skipWithoutCorpus, test, webcamReaches } from './support/webcam';

skipWithoutCorpus();
test.use({ clip: { name: 'squat-33', slowdown: 1 } });

/** Runs in the page. The pose that came last before the count changed is the one that changed it. */
function timeReps() {
  const delays = (window.delays = []);
  let pose;
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', ({ data }) => {
        pose = { takenAt: data.examined?.pose[0], readAt: performance.now() };
      });
    }
  };
  let count = 'Reps: 0';
  new MutationObserver(() => {
    const shownCount = document.querySelector('[aria-label^="Reps:"]')?.ariaLabel ?? count;
    if (shownCount === count) return;
    count = shownCount;
    const { takenAt, readAt } = pose;
    requestAnimationFrame(() =>
      delays.push({
        toPoseMs: Math.round(readAt - takenAt),
        toScreenMs: Math.round(performance.now() - takenAt),
      })
    );
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
}

test('from frame to screen', async ({ page }) => {
  await page.addInitScript(timeReps);
  await startSession(page, 'Squats');
  await expect(shown(page, 'Reps: 0')).toBeVisible();
  await webcamReaches(page, 39.6);
  console.table(await page.evaluate(() => window.delays));
});
