import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isConfirmDisabled?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isConfirmDisabled,
  children,
}: ConfirmDialogProps) {
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      {children}
      <Button label={confirmLabel} kind="danger" disabled={isConfirmDisabled} onPress={onConfirm} />
      <Button label="Cancel" kind="secondary" onPress={onCancel} />
    </Dialog>
  );
}
