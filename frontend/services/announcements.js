import { createTurns } from '../utils/turns';
import { notificationFor } from '../utils/wording';
import { getProfile } from './account';
import { getInboxPage } from './conversations';
import { pushGateway } from './pushGateway';

const KEY = 'announced';
const REMEMBERED = 200;

const inTurn = createTurns();

/** Notes that the user has been told of these messages. Resolves to the ids that were news. */
export function noteAnnounced(storage, ids) {
  return inTurn(async () => {
    const known = (await storage.get(KEY)) ?? [];
    const news = ids.filter((id) => !known.includes(id));
    if (news.length > 0) await storage.set(KEY, [...news, ...known].slice(0, REMEMBERED));
    return news;
  });
}

export const unreadReplies = (conversations) =>
  conversations
    .filter(({ unread, lastMessage }) => unread > 0 && lastMessage && !lastMessage.mine)
    .map(({ lastMessage, other }) => ({ message: lastMessage, other }));

/** Raises a notification for each conversation with a message that no live event announced. */
export async function announceMissed(storage) {
  const [profile, inbox] = await Promise.all([getProfile(), getInboxPage()]);
  const replies = unreadReplies(inbox.items);
  const news = await noteAnnounced(
    storage,
    replies.map(({ message }) => message.id),
  );
  if (!profile.notifyMessages) return;
  for (const reply of replies.filter(({ message }) => news.includes(message.id)).reverse()) {
    await pushGateway.show(notificationFor(reply));
  }
}
