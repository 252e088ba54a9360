import { Modal } from 'react-native';
import type { TopLayerProps } from './TopLayer';

export function TopLayer({ label, onEscape, children }: TopLayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onEscape}>
      {children}
    </Modal>
  );
}
