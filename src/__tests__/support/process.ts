// For tests that drive the app's logic without its screens.
import { fakeScreenTime } from './fakeScreenTime';
import { fakeStorage } from './fakeStorage';
import { forgetMemory } from './forgetfulZustand';

const { setImmediate } = jest.requireActual('node:timers');

/** Waits for the work that the app does not wait for itself, such as filing history. */
export const idle = () => new Promise((resolve) => setImmediate(resolve));

/**
 * Runs a task and kills the app just before its nth step: a storage write or a native call. What
 * is left of the task then changes nothing. Returns whether it got as far as that step.
 */
export async function killedAtStep(step, task) {
  const [{ beforeWrite }, { beforeCall }] = [fakeStorage, fakeScreenTime];
  let steps = 0;
  const count = (then) => (name, detail) => {
    if (steps++ >= step) throw new Error('killed');
    then(name, detail);
  };
  fakeStorage.beforeWrite = count(beforeWrite);
  fakeScreenTime.beforeCall = count(beforeCall);
  await task().catch(() => undefined);
  await idle();
  forgetMemory();
  fakeStorage.beforeWrite = beforeWrite;
  fakeScreenTime.beforeCall = beforeCall;
  return steps > step;
}

export function fillDisk() {
  fakeStorage.beforeWrite = () => {
    throw new Error('no space left');
  };
}

export function freeDisk() {
  fakeStorage.beforeWrite = () => {};
}
