import { useCallback, useRef } from 'react';
import { useMarkRead } from '../../hooks/useMarkRead';
import { useOutbox } from '../../hooks/useOutbox';
import { useThread } from '../../hooks/useThread';
import { aboutText, joinParts, plateText } from '../../utils/wording';
import { Screen } from '../kit';
import { OfflineStrip } from '../messages/OfflineStrip';
import { Composer } from './Composer';
import { ConversationMenu } from './ConversationMenu';
import { ClosedNotice, PendingNotice } from './StateNotices';
import { Thread } from './Thread';

export function ConversationScreen({ conversation, waiting }) {
  const { other, state, canSend, expiresAt } = conversation;
  const outbox = useOutbox();
  const composer = useRef(null);
  const thread = useThread(conversation, waiting);
  useMarkRead(conversation, thread.newestReply);

  const edit = useCallback(
    ({ body, entry }) => {
      composer.current.takeBack(body);
      outbox.withdraw(entry.id);
    },
    [outbox],
  );

  return (
    <Screen
      scroll={false}
      title={plateText(other)}
      subtitle={joinParts(other.nickname, aboutText(conversation))}
      actions={<ConversationMenu conversation={conversation} waiting={waiting} />}
      strip={<OfflineStrip />}
    >
      {state === 'pending' && <PendingNotice expiresAt={expiresAt} />}
      <Thread thread={thread} expired={state === 'expired'} onEdit={canSend ? edit : undefined} />
      {canSend ? (
        <Composer ref={composer} conversation={conversation} thread={thread} />
      ) : (
        <ClosedNotice conversation={conversation} />
      )}
    </Screen>
  );
}
