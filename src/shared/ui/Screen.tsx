import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MIN_TAP_SIZE, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  onBack?: () => void;
  /** An icon button at the end of the header. */
  action?: ReactNode;
  /** The main buttons: at the bottom, or after the content when that needs the room. */
  footer?: ReactNode;
  /** Buttons that stay in view while the content scrolls. Two at most, or large text fills the screen. */
  pinned?: ReactNode;
  /** For content that scrolls by itself, such as a long list. */
  ownScrolling?: boolean;
  children: ReactNode;
}

export function Screen({ title, onBack, action, footer, pinned, ownScrolling, children }: Props) {
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: useColors().background }]}>
      <View style={styles.column}>
        {title && (
          <View style={styles.header}>
            <View style={styles.corner}>
              {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
            </View>
            <Text variant="heading" role="heading" centered style={styles.title}>
              {title}
            </Text>
            <View style={styles.corner}>{action}</View>
          </View>
        )}
        {ownScrolling ? (
          children
        ) : (
          <ScrollView contentContainerStyle={[styles.content, !!pinned && styles.abovePinned]}>
            {children}
            {footer && <View style={styles.footer}>{footer}</View>}
          </ScrollView>
        )}
        {pinned && <View style={styles.pinned}>{pinned}</View>}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.sm,
  },
  corner: { width: MIN_TAP_SIZE },
  title: { flex: 1 },
  content: { flexGrow: 1, padding: space.md, gap: space.md },
  abovePinned: { paddingVertical: space.sm },
  footer: { marginTop: 'auto', gap: space.sm },
  pinned: { padding: space.md, paddingTop: space.sm, gap: space.sm },
});
