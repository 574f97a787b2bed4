// Access that is withdrawn in Settings can still read "approved" until the app restarts.
import { screen } from 'expo-router/testing-library';
import { getAuthorizationStatus } from 'react-native-device-activity';

import { expectText, killApp, launchApp, leaveAndReturn, tap } from '../support/app';
import { APP, launchWith, pickInSystemPicker, tickedInSystemPicker } from '../support/blocking';
import { fakeScreenTime as phone } from '../support/fakeScreenTime';

const [DENIED, APPROVED] = [1, 2];

async function launchAndWithdraw({ url = '/', items = [APP] } = {}) {
  await launchWith({ url, items });
  await leaveAndReturn(phone.revokeAccess);
}

function expectWayOut() {
  expectText('Blocking is off');
  expect(screen.getByRole('button', { name: 'Allow Screen Time' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
  expect(screen.queryByText('1 app blocked')).toBeNull();
}

async function chooseAfresh() {
  expect(tickedInSystemPicker()).toEqual([]);
  await pickInSystemPicker([APP]);
  expectText('1 app blocked');
  expect(phone.isShielded(APP)).toBe(true);
}

test('the way out is offered while the status is stale, and after the restart that corrects it', async () => {
  await launchAndWithdraw();
  expect(getAuthorizationStatus()).toBe(APPROVED);
  expectWayOut();

  await killApp();
  await launchApp();
  expect(getAuthorizationStatus()).toBe(DENIED);
  expectWayOut();
});

test.each(['/', '/apps'])('on %s, allowing access leads to blocking the same app', async (url) => {
  await launchAndWithdraw({ url });
  expectWayOut();
  await tap('Allow Screen Time');
  expect(screen).toHavePathname('/apps');
  await chooseAfresh();
});

test('a first pick that cannot be shielded is not called blocked', async () => {
  await launchAndWithdraw({ url: '/apps', items: [] });
  await pickInSystemPicker([APP]);
  expectWayOut();
});

test('refusing the prompt keeps the way out on screen', async () => {
  await launchAndWithdraw();
  phone.answer = DENIED;
  await tap('Allow Screen Time');
  expect(screen).toHavePathname('/');
  expectWayOut();
});

test('access given back in Settings asks for the apps again, since their tokens are void', async () => {
  await launchAndWithdraw();
  await leaveAndReturn(() => (phone.authorization = APPROVED));
  expectText(/Choose them again/);
  await tap('Choose apps');
  await chooseAfresh();
});
