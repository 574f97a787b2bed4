import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { MAX_CONTENT_WIDTH, radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useDragToClose } from '../hooks/useDragToClose';

const SLIDE_IN = SlideInDown.duration(220);

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls once it fills the screen. */
export function Sheet({ title, onClose, children }: Props) {
  const { border, scrim, surface } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { drag, dragged } = useDragToClose(onClose);
  return (
    <View style={[styles.backdrop, { backgroundColor: scrim, paddingTop: top + space.md }]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <Animated.View
        entering={SLIDE_IN}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: surface }, dragged]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.grabber, { backgroundColor: border }]} />
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.md }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  grabber: {
    position: 'absolute',
    top: space.sm,
    left: '45%',
    right: '45%',
    height: 4,
    borderRadius: radius.round,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: space.md, gap: space.md },
});
