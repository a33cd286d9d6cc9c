import { Modal } from 'react-native';

/** Draws above every screen. Android's back button and a browser's Escape key close it. */
export function Layer({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
