import { ScrollView, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { Button } from './Button';
import { Card } from './Card';
import { Modal } from './Modal';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onCancel }: Props) {
  const { scrim } = useColors();
  return (
    <Modal transparent onRequestClose={onCancel}>
      <ScrollView style={{ backgroundColor: scrim }} contentContainerStyle={styles.backdrop}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          <Button label={confirmLabel} kind="danger" onPress={onConfirm} />
          <Button label="Cancel" kind="secondary" onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.lg },
  dialog: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, padding: space.lg },
});
