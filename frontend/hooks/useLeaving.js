import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import { deleteAccount, fetchExport, signOut } from '../services/account';
import { shareCopy, writeCopy } from '../services/files';
import { useOutbox } from './useOutbox';

const EXPORT = { name: 'driver-messaging-export.json', mime: 'application/json' };

/** Exporting, signing out and deleting the account. */
export function useLeaving() {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const toast = useToast();
  const outbox = useOutbox();
  const exporting = useMutation({
    mutationFn: async () => writeCopy(EXPORT.name, JSON.stringify(await fetchExport(), null, 2)),
    onSuccess: (uri) => void shareCopy(uri, EXPORT).catch(toast.showError),
    onError: toast.showError,
  });

  return {
    exportData: () => exporting.mutate(),
    exporting: exporting.isPending,

    async askToSignOut() {
      const count = outbox.list().filter(({ kind }) => kind !== 'read').length;
      const agreed = await confirm({
        icon: 'logout',
        title: t('signOut.question'),
        message: count > 0 ? t('signOut.unsynced', { count }) : t('signOut.effect'),
        confirmLabel: t('signOut.action'),
        destructive: count > 0,
      });
      if (agreed) await signOut();
    },

    async askToDelete() {
      const agreed = await confirm({
        icon: 'account-remove-outline',
        title: t('deletion.question'),
        message: t('deletion.effect'),
        confirmLabel: t('deletion.confirm'),
        destructive: true,
      });
      if (agreed) await deleteAccount().catch(toast.showError);
    },
  };
}
