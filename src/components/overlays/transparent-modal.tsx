import type {PropsWithChildren} from 'react';
import {Modal} from 'react-native';

export interface ModalProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  /** Called for Android's back action and VoiceOver's escape gesture. */
  onClose(): void;
}

export function TransparentModal({label, onClose, children}: ModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
