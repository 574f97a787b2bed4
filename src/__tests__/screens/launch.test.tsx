import { screen } from 'expo-router/testing-library';

import { killApp, launchApp, seedLedger, seedOnboarded } from '../support/app';

test('reps that a kill left open are deposited once, however often the app relaunches', async () => {
  const at = '2027-01-01T10:00:00.000Z';
  seedOnboarded();
  seedLedger({
    balanceTenths: 20,
    openSession: {
      id: 'a',
      exercise: 'squat',
      startedAt: at,
      savedAt: at,
      reps: 3,
      heldSeconds: 0,
      rateTenths: 5,
    },
  });
  await launchApp();
  expect(screen.getByLabelText('Balance: 3.5 min')).toBeOnTheScreen();
  await killApp();
  await launchApp();
  expect(screen.getByLabelText('Balance: 3.5 min')).toBeOnTheScreen();
});
