import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import { refresh } from '../services/cache';
import { refreshConversation } from '../services/messagingCache';
import { BLOCKS, createBlock, createReport, listBlocks, removeBlock } from '../services/safety';
import { driverText } from '../utils/wording';

export const useBlocks = () => useQuery({ queryKey: BLOCKS, queryFn: listBlocks, staleTime: 0 });

/** Blocking, unblocking and reporting. The first two show their own failures. */
export function useSafety() {
  const { t } = useTranslation('messages');
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();

  const showChange = (id) =>
    Promise.all([refreshConversation(queryClient, id), refresh(queryClient, BLOCKS)]);

  return {
    async block({ id, other }) {
      const agreed = await confirm({
        icon: 'cancel',
        title: t('block.question', { driver: driverText(other) }),
        message: t('block.effect'),
        confirmLabel: t('block.action'),
        destructive: true,
      });
      if (agreed) await createBlock(id).then(() => showChange(id), toast.showError);
    },

    unblock: (id) => removeBlock(id).then(() => showChange(id), toast.showError),

    async report(report) {
      await createReport(report);
      if (report.block) showChange(report.conversationId);
      toast.show({ title: t('report.sent'), message: t('report.thanks') });
    },
  };
}
