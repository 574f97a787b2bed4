import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { iconFont } from '@/shared/ui/Icon';
import { ToastHost } from '@/shared/ui/toast';
import { darkColors } from '@/theme/colors';
import { textFonts } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { launch } from '../launch';

export function AppShell() {
  const colors = useColors();
  const [fontsLoaded, fontError] = useFonts({ ...textFonts, ...iconFont });
  const [launched, setLaunched] = useState(false);
  useEffect(() => {
    launch().then(() => setLaunched(true));
  }, []);

  const ground = { backgroundColor: colors.background };
  return (
    <GestureHandlerRootView style={[{ flex: 1 }, ground]}>
      <StatusBar barStyle={colors === darkColors ? 'light-content' : 'dark-content'} />
      {launched && (fontsLoaded || fontError) && (
        <Stack
          screenOptions={{ headerShown: false, orientation: 'portrait', contentStyle: ground }}
        />
      )}
      <ToastHost />
    </GestureHandlerRootView>
  );
}
