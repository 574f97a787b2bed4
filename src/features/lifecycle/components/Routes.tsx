import { Stack } from 'expo-router';

import { preferences } from '@/shared/preferences';
import { useColors } from '@/theme/useColors';

import { ScreenFault } from './ScreenFault';
import { ScreenView } from './ScreenView';

export function Routes() {
  const { background } = useColors();
  const onboardingDone = preferences.useValue((value) => value.onboardingDone);
  return (
    <Stack
      unstable_screenErrorBoundary={ScreenFault}
      screenOptions={{
        headerShown: false,
        orientation: 'portrait',
        contentStyle: { backgroundColor: background },
      }}
      screenLayout={({ route, children }) => (
        <ScreenView routeName={route.name}>{children}</ScreenView>
      )}
    >
      <Stack.Protected guard={onboardingDone}>
        <Stack.Screen name="index" />
        <Stack.Screen name="earn" />
        <Stack.Screen name="session" />
        <Stack.Screen name="summary" />
        <Stack.Screen
          name="spend"
          options={{
            presentation: 'transparentModal',
            animation: 'fade',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
        {/* It presents the system's selector at once, which iOS may refuse during a transition. */}
        <Stack.Screen name="apps" options={{ animation: 'none' }} />
        <Stack.Screen name="settings" />
        <Stack.Screen name="history" />
        <Stack.Screen name="paywall" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingDone}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
