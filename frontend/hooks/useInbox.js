import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getInboxPage } from '../services/conversations';
import { INBOX, inboxItems } from '../services/messagingCache';
import { inboxRows } from '../utils/rows';
import { useOutboxEntriesLater } from './useOutbox';

export function useInboxQuery() {
  const query = useInfiniteQuery({
    queryKey: INBOX,
    queryFn: ({ pageParam }) => getInboxPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  });
  return { query, conversations: useMemo(() => inboxItems(query.data), [query.data]) };
}

/** The inbox's rows, and how many conversations are unread over all its pages. */
export function useInbox() {
  const { query, conversations } = useInboxQuery();
  const entries = useOutboxEntriesLater();
  const rows = useMemo(() => inboxRows(conversations, entries), [conversations, entries]);
  const justRead = rows.filter((row) => row.conversation.unread > row.unread).length;
  return { query, rows, unread: (query.data?.pages[0].unread ?? 0) - justRead };
}
