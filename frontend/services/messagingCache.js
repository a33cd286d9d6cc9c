import {
  EMPTY_THREAD,
  reaches,
  shelved,
  withMessages,
  withNewestPage,
  withOlderPage,
} from '../utils/thread';
import { refresh } from './cache';
import { getMessagePage } from './conversations';

const THREADS_ON_PHONE = 20;
const INBOX_PAGES_ON_PHONE = 2;
const CATCH_UP_PAGES = 5;

export const INBOX = ['inbox'];
export const conversationKey = (id) => ['conversation', id];
export const threadKey = (id) => ['thread', id];

export const cachedThread = (queryClient, id) =>
  queryClient.getQueryData(threadKey(id)) ?? EMPTY_THREAD;

export const updateThread = (queryClient, id, update) =>
  queryClient.setQueryData(threadKey(id), update(cachedThread(queryClient, id)));

/** A catch-up costs one page, or a few to meet what is on screen, however far back that goes. */
export const threadQuery = (queryClient, id) => ({
  queryKey: threadKey(id),
  staleTime: 0,
  async queryFn() {
    const before = cachedThread(queryClient, id);
    let page = await getMessagePage(id);
    for (let count = 1; count < CATCH_UP_PAGES; count++) {
      if (!before.fetchedUpTo || !page.next || reaches(page, before)) break;
      const older = await getMessagePage(id, page.next);
      page = { items: [...page.items, ...older.items], next: older.next };
    }
    return withNewestPage(cachedThread(queryClient, id), page, before);
  },
});

export async function loadOlderMessages(queryClient, id) {
  const { next } = cachedThread(queryClient, id);
  const page = await getMessagePage(id, next);
  updateThread(queryClient, id, (thread) =>
    thread.next === next ? withOlderPage(thread, page) : thread,
  );
}

export const inboxItems = (inbox) => inbox?.pages.flatMap((page) => page.items) ?? [];

export const inboxRow = (queryClient, id) =>
  inboxItems(queryClient.getQueryData(INBOX)).find((row) => row.id === id);

const EMPTY_INBOX = { pages: [{ items: [], next: null, unread: 0 }], pageParams: [null] };

/** Replaces a row, or removes it if `row` is null. The inbox is sorted when it is drawn. */
export function setInboxRow(queryClient, id, row) {
  const unreadChange = Number(row?.unread > 0) - Number(inboxRow(queryClient, id)?.unread > 0);
  queryClient.setQueryData(INBOX, (inbox = EMPTY_INBOX) => ({
    ...inbox,
    pages: inbox.pages.map((page, index) => ({
      ...page,
      unread: page.unread + unreadChange,
      items: [...(row && index === 0 ? [row] : []), ...page.items.filter((item) => item.id !== id)],
    })),
  }));
}

/** Shows a message at once in its thread and its inbox row, then asks the server for the counts. */
export function recordMessage(queryClient, message, conversation) {
  const id = message.conversationId;
  updateThread(queryClient, id, (thread) => withMessages(thread, [message]));
  const row = conversation ?? inboxRow(queryClient, id);
  if (row) {
    const newest = row.lastMessageAt < message.createdAt;
    const last = newest && { lastMessage: message, lastMessageAt: message.createdAt };
    setInboxRow(queryClient, id, { ...row, ...last });
  }
  refresh(queryClient, INBOX);
}

export const refreshConversation = (queryClient, id) =>
  Promise.all([conversationKey(id), threadKey(id), INBOX].map((key) => refresh(queryClient, key)));

const withData = (query, data) => ({ ...query, state: { ...query.state, data } });
const isNamed = (name) => (query) => query.queryKey[0] === name;
const newestOf = (query) => query.state.data.items[0]?.createdAt ?? '';

/** Cuts the queries to be stored down to a size that a phone reads quickly at launch. */
export function keepRecentMessages(queries) {
  const threads = queries
    .filter(isNamed('thread'))
    .sort((a, b) => (newestOf(a) < newestOf(b) ? 1 : -1))
    .slice(0, THREADS_ON_PHONE)
    .map((query) => withData(query, shelved(query.state.data)));
  const inbox = queries.filter(isNamed('inbox')).map((query) =>
    withData(query, {
      pages: query.state.data.pages.slice(0, INBOX_PAGES_ON_PHONE),
      pageParams: query.state.data.pageParams.slice(0, INBOX_PAGES_ON_PHONE),
    }),
  );
  const others = queries.filter(({ queryKey }) => !['thread', 'inbox'].includes(queryKey[0]));
  return [...others, ...inbox, ...threads];
}
