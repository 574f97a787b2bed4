import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the user is away from the app. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
}
