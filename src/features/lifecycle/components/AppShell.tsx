import { useFonts } from 'expo-font';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SystemPrompt } from '@/features/blocking/components/SystemPrompt';
import { iconFont } from '@/shared/ui/Icon';
import { ToastHost } from '@/shared/ui/toast';
import { darkColors } from '@/theme/colors';
import { textFonts } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { Launch } from './Launch';
import { SoleInstance } from './SoleInstance';

export function AppShell() {
  const colors = useColors();
  const [fontsLoaded, fontError] = useFonts({ ...textFonts, ...iconFont });

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle={colors === darkColors ? 'light-content' : 'dark-content'} />
      <SoleInstance>
        <Launch fontsSettled={fontsLoaded || fontError !== null} />
      </SoleInstance>
      <SystemPrompt />
      <ToastHost />
    </GestureHandlerRootView>
  );
}
