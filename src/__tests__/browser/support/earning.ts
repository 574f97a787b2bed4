import { expect, seedOnboarded } from './test';

export const BANNER = "Step back — we can't see you";

export const shown = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** From Home, through the picker's button of this name. */
export async function startSession(page, button) {
  await seedOnboarded(page);
  await page.goto('/');
  await expect(shown(page, 'Balance: 0.0 min')).toBeVisible();
  await press(page, 'Earn minutes');
  await press(page, button);
}

/** At a minute a rep, the reps must be on the Summary, and in the balance after a reload. */
export async function expectPaid(page, reps) {
  await expect(shown(page, `Deposited: ${reps}.0 min`)).toBeVisible();
  await expect(shown(page, `Reps: ${reps}`)).toBeVisible();
  await press(page, 'Done');
  await page.reload();
  await expect(shown(page, `Balance: ${reps}.0 min`)).toBeVisible();
}

/** How much of the rep meter is filled, from 0 to 1. */
export function repMeterShare(page) {
  return page.getByTestId('rep-meter').evaluate((track) => {
    const { left, width } = track.getBoundingClientRect();
    return (track.firstElementChild.getBoundingClientRect().right - left) / width;
  });
}
