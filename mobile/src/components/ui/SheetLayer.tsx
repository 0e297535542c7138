import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReturnFocus } from '../../hooks/useReturnFocus';
import { useIsLocked } from '../../store/hooks';

export interface SheetLayerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lifts a sheet above the whole app, though never above the lock screen. */
export function SheetLayer({ title, onClose, children }: SheetLayerProps): ReactElement {
  useReturnFocus();
  return (
    <Modal
      visible={!useIsLocked()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
