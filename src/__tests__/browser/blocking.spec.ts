import { expect, seedLedger, seedOnboarded, test } from './support/test';

test('a pretend app is shielded, unlocked, and relocked on time after a reload', async ({
  page,
}) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const shield = page.getByRole('heading', { name: 'Locked by Earned Time' });
  await page.clock.install();
  await seedOnboarded(page);
  await seedLedger(page, { balanceTenths: 100 });

  await page.goto('/apps');
  await button('Choose apps').click();
  await page.getByRole('checkbox', { name: 'Feed' }).click();
  await button('Done').click();
  await expect(button('Change apps')).toBeVisible();
  await button('Back').click();
  await button('Open Feed').click();
  await expect(shield).toBeVisible();
  await button('Close').click();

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
  await button('Close').click();
  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Balance: 8.0 min')).toBeVisible();
});
