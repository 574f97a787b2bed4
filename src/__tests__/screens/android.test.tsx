import { screen } from 'expo-router/testing-library';

import { launchApp, seedLedger, seedOnboarded } from '../support/app';

jest.mock('@/features/blocking/platform/screenTime', () =>
  require('@/features/blocking/platform/screenTime.android')
);

test('without Screen Time, Home holds the balance and says why nothing is blocked', async () => {
  seedOnboarded();
  seedLedger({ balanceTenths: 35 });
  await launchApp();
  expect(screen.getByLabelText('Balance: 3.5 min')).toBeOnTheScreen();
  expect(screen.getByText(/Android gives ordinary apps no way/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Earn minutes' })).toBeEnabled();
  expect(screen.queryByText(/Spend minutes|Choose apps|Blocking is off/)).toBeNull();
});
