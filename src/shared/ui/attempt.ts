import { showToast } from './toast';

/** For an action with no room for an error beside it: a failure is shown as a toast. */
export function attempt(action: Promise<unknown>): Promise<unknown> {
  return action.catch((error: Error) => showToast(error.message));
}
