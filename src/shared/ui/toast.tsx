import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MAX_CONTENT_WIDTH, MIN_TAP_SIZE, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { Card } from './Card';
import { Text } from './Text';

const MIN_SHOWN_MS = 4000;
const READING_MS_PER_LETTER = 70;

/** A toast stays between the header's two corners, so that Back is in view and in reach. */
const CORNER_WIDTH = MIN_TAP_SIZE + space.md;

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
        <Text variant="caption" centered>
          {text1}
        </Text>
      </Card>
    ),
  };
  // Without a type, the library keeps a hidden toast of its own, which can take focus.
  return <Toast type="notice" config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: CORNER_WIDTH,
    maxWidth: MAX_CONTENT_WIDTH - 2 * CORNER_WIDTH,
    padding: space.sm,
    borderWidth: 1,
  },
});
