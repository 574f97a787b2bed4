import { router } from 'expo-router';

import { goBack } from '@/shared/navigation';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

import { AppPicker } from './components/AppPicker';

export function AppPickerScreen() {
  return (
    <Screen title="Blocked apps" onBack={goBack}>
      <AppPicker onOverLimit={() => router.navigate('/paywall')} />
      <Text variant="caption" tone="muted" centered>
        There is no skip, so leave out anything that you may need at once, such as maps or banking.
      </Text>
    </Screen>
  );
}
