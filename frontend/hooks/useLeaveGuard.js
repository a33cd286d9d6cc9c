import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/DialogContext';

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      icon: 'pencil-off-outline',
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('unsaved.keep'),
      destructive: true,
    });
}

/** Asks before a `dirty` screen is left. Call the returned function first to leave after a save. */
export function useLeaveGuard(dirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const allowed = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => void (allowed.current = true);
}
