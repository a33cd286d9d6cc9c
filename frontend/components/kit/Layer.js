import { useEffect, useId, useSyncExternalStore } from 'react';
import { Modal } from 'react-native';
import { createSignal } from '../../utils/signal';

const changes = createSignal();
let open = [];

function setOpen(ids) {
  open = ids;
  changes.emit();
}

/** In a browser, a layer beneath another would still call itself modal to a screen reader. */
function useIsCovered() {
  const id = useId();
  useEffect(() => {
    setOpen([...open, id]);
    return () => setOpen(open.filter((other) => other !== id));
  }, [id]);
  return useSyncExternalStore(changes.subscribe, () => open.slice(0, -1).includes(id));
}

/** Draws above every screen. Android's back button and a browser's Escape key close it. */
export function Layer({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={useIsCovered()}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
