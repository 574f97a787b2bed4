import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { Card } from './Card';
import { Modal } from './Modal';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  onDismiss: () => void;
  /** The buttons that answer it. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: Props) {
  const { scrim } = useColors();
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <ScrollView style={{ backgroundColor: scrim }} contentContainerStyle={styles.backdrop}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.md },
  dialog: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, padding: space.lg },
});
