import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MAX_CONTENT_WIDTH, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { Card } from './Card';
import { Text } from './Text';

const MIN_SHOWN_MS = 4000;
const READING_MS_PER_LETTER = 70;

export function showToast(message: string): void {
  const visibilityTime = Math.max(MIN_SHOWN_MS, message.length * READING_MS_PER_LETTER);
  Toast.show({ type: 'notice', text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { raised, border } = useColors();
  const config: ToastConfig = {
    notice: ({ text1 }) => (
      <Card style={[styles.toast, { backgroundColor: raised, borderColor: border }]}>
        <Text centered>{text1}</Text>
      </Card>
    ),
  };
  // Without a type, the library keeps a hidden toast of its own, which can take focus.
  return <Toast type="notice" config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '90%', maxWidth: MAX_CONTENT_WIDTH, borderWidth: 1 },
});
