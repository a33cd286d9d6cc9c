import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { refresh } from '../services/cache';
import { hideConversation } from '../services/conversations';
import { INBOX, setInboxRow, updateThread } from '../services/messagingCache';
import { conversationName } from '../utils/address';
import { goBack } from '../utils/navigation';
import { EMPTY_THREAD } from '../utils/thread';
import { storeDraft } from './useDrafts';

/** Gives a function that asks, then deletes the conversation with its draft and unsent messages. */
export function useDeleteConversation(conversation, waiting) {
  const { t } = useTranslation('messages');
  const { queryClient, outbox, storage } = useWorkspace();
  const confirm = useConfirm();
  const toast = useToast();
  const { id } = conversation;

  async function remove() {
    if (id) await hideConversation(id);
    await Promise.all(waiting.map((entry) => outbox.withdraw(entry.id)));
    await storeDraft(storage, conversationName(conversation), '');
    goBack();
    if (!id) return;
    setInboxRow(queryClient, id, null);
    updateThread(queryClient, id, () => EMPTY_THREAD);
    refresh(queryClient, INBOX);
  }

  return async () => {
    const agreed = await confirm({
      icon: 'trash-can-outline',
      title: t('delete.question'),
      message: t('delete.effect'),
      confirmLabel: t('kit:delete'),
      destructive: true,
    });
    if (agreed) await remove().catch(toast.showError);
  };
}
