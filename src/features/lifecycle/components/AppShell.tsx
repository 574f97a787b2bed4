import { useFonts } from 'expo-font';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { iconFont } from '@/shared/ui/Icon';
import { ToastHost } from '@/shared/ui/toast';
import { darkColors } from '@/theme/colors';
import { textFonts } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { useLifecycle } from '../hooks/useLifecycle';
import { DataFault } from './DataFault';
import { Routes } from './Routes';

export function AppShell() {
  const colors = useColors();
  const [fontsLoaded, fontError] = useFonts({ ...textFonts, ...iconFont });
  const launch = useLifecycle();
  const fontsSettled = fontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle={colors === darkColors ? 'light-content' : 'dark-content'} />
      {fontsSettled && launch.phase === 'ready' && <Routes />}
      {fontsSettled && launch.phase === 'failed' && (
        <DataFault error={launch.error} onRetry={launch.retry} />
      )}
      <ToastHost />
    </GestureHandlerRootView>
  );
}
