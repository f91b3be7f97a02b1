import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface OverlayProps {
  label: string;
  /** Android's Back, or Escape. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A layer over the whole app that keeps the focus, and a screen reader, to itself. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
