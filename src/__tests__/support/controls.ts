import { fireEvent, screen } from 'expo-router/testing-library';

import { pass, tap } from './app';

/** Taps, then waits as a person would: a new step ignores the second half of a double tap. */
export async function step(name = 'Continue') {
  await tap(name);
  await pass(400);
}

export async function flip(name) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await pass();
}
