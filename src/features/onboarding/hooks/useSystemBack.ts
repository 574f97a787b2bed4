import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's Back to `onBack`. Without one, Back leaves the app as usual. */
export function useSystemBack(onBack?: () => void): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
