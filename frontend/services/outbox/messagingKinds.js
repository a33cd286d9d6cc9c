import { isPassing } from '../apiError';
import { refresh } from '../cache';
import { markRead, messageConversation, messagePlate } from '../conversations';
import { INBOX, inboxRow, recordMessage, setInboxRow } from '../messagingCache';

const STILL_NEWS_MS = 60 * 60 * 1000;

export const messagingKinds = {
  /** `{ message, conversationId }`, or `{ message, address }` when the conversation may be new. */
  message: {
    lane: 'messages',
    send: ({ message, conversationId, address }) =>
      address ? messagePlate(address, message) : messageConversation(conversationId, message),
    settle: ({ message, conversation }, _payload, { queryClient }) =>
      recordMessage(queryClient, message, conversation),
    // Messages written without signal leave in a burst that their writer never meant.
    waitsOut: ({ code }, entry) => code === 'limit_per_minute' && Boolean(entry.waited),
    holdBack: ({ queuedAt }) => Date.now() - queuedAt > STILL_NEWS_MS && 'waited_too_long',
  },

  read: {
    lane: 'receipts',
    send: ({ conversationId, upTo }) =>
      // There is nothing for the reader to do about a refused receipt.
      markRead(conversationId, upTo).catch((error) => isPassing(error) && Promise.reject(error)),
    settle(_result, { conversationId, upTo }, { queryClient }) {
      const row = inboxRow(queryClient, conversationId);
      if (row?.lastMessageAt <= upTo) setInboxRow(queryClient, row.id, { ...row, unread: 0 });
      refresh(queryClient, INBOX);
    },
  },
};
