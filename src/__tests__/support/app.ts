import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ledger } from '@/features/balance/ledger';
import { preferences } from '@/shared/preferences';

import { fakeStorage } from './fakeStorage';
import { forgetMemory } from './forgetfulZustand';

export function seedOnboarded(changes = {}) {
  fakeStorage.put('preferences', { ...preferences.get(), onboardingDone: true, ...changes });
}

export function seedLedger(changes) {
  fakeStorage.put('ledger', { ...ledger.get(), ...changes });
}

/** Moves Jest's clock on, and lets everything that was waiting for it finish. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

const appStateListeners = new Set();

/** Starts the real app on whatever the fake storage holds. Timers are fake from here on. */
export async function launchApp(initialUrl = '/') {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('./src/app', { initialUrl });
  await pass();
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await pass();
}

export async function leaveAndReturn(whileAway = () => {}) {
  await setAppState('background');
  whileAway();
  await setAppState('active');
}

/** Ends the app as the system would: nothing more is written, and memory is gone. */
export async function killApp() {
  const { beforeWrite } = fakeStorage;
  fakeStorage.beforeWrite = () => {
    throw new Error('killed');
  };
  screen.unmount();
  await pass();
  appStateListeners.clear();
  forgetMemory();
  fakeStorage.beforeWrite = beforeWrite;
}

export async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

export async function flip(name) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await pass();
}

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const expectShown = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen();
