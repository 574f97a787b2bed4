import { screen } from 'expo-router/testing-library';

import { killApp, launchApp, tap } from '../support/app';

jest.mock('@/features/blocking/platform/screenTime', () =>
  require('@/features/blocking/platform/screenTime.android')
);
jest.mock('@/features/subscription/services/entitlementService', () =>
  require('@/features/subscription/services/entitlementService.android')
);

test('Android has no paywall in onboarding, in Settings or by a link', async () => {
  await launchApp();
  for (let panel = 0; panel < 3; panel++) await tap('Continue');
  expect(screen.getByText('Balance only on this phone')).toBeOnTheScreen();
  await tap('Continue without blocking');
  expect(screen.getByText('Step 5 of 5')).toBeOnTheScreen();
  await tap('Continue');

  await tap('Settings');
  expect(screen.queryByText(/Subscription|Restore|See plans/)).toBeNull();
  await killApp();
  await launchApp('/paywall');
  expect(screen).toHavePathname('/');
});
