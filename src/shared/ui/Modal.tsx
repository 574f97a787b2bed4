import { Modal as NativeModal, type ModalProps } from 'react-native';

import { TapGuard } from './TapGuard';

/** Shown for as long as it is mounted. A double tap cannot reach into it or out of it. */
export function Modal({ children, ...rest }: ModalProps) {
  return (
    <NativeModal {...rest}>
      {children}
      <TapGuard />
    </NativeModal>
  );
}
