import { act } from 'expo-router/testing-library';

import { launchApp, pass, seedLedger, seedOnboarded, tap } from './app';
import { countSelection, decodeSelection, encodeSelection, fakeScreenTime } from './fakeScreenTime';
import { seedSelection } from './selection';

export { seedSelection };

export const APP = 'app:feed';

export async function launchWith({ tenths = 100, items = [APP], url = '/' } = {}) {
  seedOnboarded();
  seedLedger({ balanceTenths: tenths });
  if (items.length > 0) seedSelection(items);
  await launchApp(url);
}

/** Sits out the wait, and presses the button that it held back. */
export async function waitAndTap(name) {
  await pass(30_000);
  await tap(name);
}

/** What is ticked when the open picker appears. */
export function tickedInSystemPicker() {
  const token = fakeScreenTime.picker.familyActivitySelection;
  return token ? decodeSelection(token) : [];
}

/** Answers the open picker as iOS may: the last event comes after the dismissal. No items cancels. */
export async function pickInSystemPicker(items = tickedInSystemPicker()) {
  const report = (ticked) =>
    fakeScreenTime.picker.onSelectionChange({
      nativeEvent: {
        familyActivitySelection: ticked.length > 0 ? encodeSelection(ticked) : null,
        ...countSelection(ticked),
      },
    });
  act(() => report(tickedInSystemPicker()));
  act(() => fakeScreenTime.picker.onDismissRequest({ nativeEvent: {} }));
  await pass(100);
  act(() => report(items));
  await pass(400);
  await pass();
}
