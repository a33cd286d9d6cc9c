import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refresh } from '../services/cache';
import { onLive, tellLive } from '../services/live';
import {
  cachedThread,
  INBOX,
  recordMessage,
  refreshConversation,
  threadKey,
  threadQuery,
  updateThread,
} from '../services/messagingCache';
import { BLOCKS } from '../services/safety';
import { VEHICLES } from '../services/vehicles';
import { withReceipt } from '../utils/thread';
import { useInboxQuery } from './useInbox';

const THREADS_READY_OFFLINE = 10;

/** Keeps the cached inbox and threads in step with the live channel. */
export function useLiveMessages() {
  const queryClient = useQueryClient();
  const { conversations, query } = useInboxQuery();

  useEffect(() => {
    const stops = [
      onLive('message', ({ message }) => {
        const { conversationId, createdAt, mine } = message;
        recordMessage(queryClient, message);
        if (!mine) tellLive('delivered', { conversationId, upTo: createdAt });
      }),
      onLive('receipt', (receipt) => {
        updateThread(queryClient, receipt.conversationId, (thread) => withReceipt(thread, receipt));
        refresh(queryClient, INBOX);
      }),
      onLive('changed', ({ conversationId }) => {
        refreshConversation(queryClient, conversationId);
        // The change may be a block, or a claim made or released, on another phone.
        refresh(queryClient, BLOCKS);
        refresh(queryClient, VEHICLES);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [queryClient]);

  // A catch-up drops fetches that are under way, so this runs after every fetch of the inbox.
  const { isFetching } = query;
  useEffect(() => {
    if (isFetching) return;
    for (const { id, lastMessage } of conversations.slice(0, THREADS_READY_OFFLINE)) {
      const { loaded, items } = cachedThread(queryClient, id);
      const current = loaded && (!lastMessage || items.some((item) => item.id === lastMessage.id));
      const open = queryClient
        .getQueryCache()
        .find({ queryKey: threadKey(id) })
        ?.isActive();
      if (!current && !open) queryClient.prefetchQuery(threadQuery(queryClient, id));
    }
  }, [queryClient, conversations, isFetching]);
}
