import { act } from 'expo-router/testing-library';

import { pass } from './app';
import { countSelection, decodeSelection, encodeSelection, fakeScreenTime } from './fakeScreenTime';

export { seedSelection } from './selection';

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
