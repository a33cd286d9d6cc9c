// A thread is `{ items, next, receipts, loaded, fetchedUpTo }`, with the newest message first.
// Up to `fetchedUpTo` it has no holes. Later messages came as live events, which can be missed.
import { PAGE_DEFAULT_ITEMS } from '@driver-messaging/common/limits';

const STATUSES = ['queued', 'sent', 'delivered', 'read'];

export const EMPTY_THREAD = { items: [], next: null, receipts: {}, loaded: false, fetchedUpTo: '' };

const furthest = (...statuses) =>
  STATUSES[Math.max(...statuses.map((status) => STATUSES.indexOf(status)))];

// A receipt can overtake the message that it covers, so receipts are kept and applied to latecomers.
const receiptsFor = (message, receipts) =>
  Object.keys(receipts).filter((status) => message.mine && message.createdAt <= receipts[status]);

/** Each message once, in the server's order, with a status that only moves forward. */
export function withMessages(thread, messages) {
  const byId = new Map();
  for (const message of [...thread.items, ...messages]) {
    const known = byId.get(message.id) ?? message;
    const status = furthest(known.status, message.status, ...receiptsFor(message, thread.receipts));
    byId.set(message.id, status === known.status ? known : { ...known, status });
  }
  const items = [...byId.values()].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  return { ...thread, items };
}

export function withReceipt(thread, { status, upTo }) {
  if (thread.receipts[status] >= upTo) return thread;
  return withMessages({ ...thread, receipts: { ...thread.receipts, [status]: upTo } }, []);
}

export const reaches = (page, thread) => page.items.at(-1)?.createdAt <= thread.fetchedUpTo;

/**
 * Merges what was fetched from the newest message backwards. `before` is the thread as it was when
 * that began. Older messages stay only if they join the page without a hole.
 */
export function withNewestPage(thread, page, before) {
  const known = new Set(before.items.map(({ id }) => id));
  const fetched = new Set(page.items.map(({ id }) => id));
  const joins = page.next && reaches(page, before);
  const items = thread.items.filter(({ id }) => joins || fetched.has(id) || !known.has(id));
  const next = joins ? thread.next : page.next;
  const fetchedUpTo = page.items[0]?.createdAt ?? '';
  return withMessages({ ...thread, items, next, loaded: true, fetchedUpTo }, page.items);
}

export const withOlderPage = (thread, page) =>
  withMessages({ ...thread, next: page.next }, page.items);

/** What is kept of a thread that is not on screen. Opening it fetches the newest page again. */
export const shelved = (thread) => ({
  ...thread,
  items: thread.items.slice(0, PAGE_DEFAULT_ITEMS),
  next: null,
  fetchedUpTo: '',
});
