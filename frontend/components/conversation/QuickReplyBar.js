import { ALERT_CODES, ANSWER_CODES } from '@driver-messaging/common/quickReplies';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useSendMessage } from '../../hooks/useSendMessage';
import { messageText } from '../../utils/wording';
import { Chip, ChipStrip } from '../kit';
import { QUICK_REPLY_ICONS } from '../messages/quickReplyIcons';

function codesFor({ startedByMe }, answered) {
  if (!startedByMe) return [...ANSWER_CODES, ...ALERT_CODES];
  return answered ? ['thanks', ...ALERT_CODES] : [...ALERT_CODES, 'thanks'];
}

/** One tap sends. What this side of the conversation most likely wants to say comes first. */
export const QuickReplyBar = memo(function QuickReplyBar({ conversation, answered }) {
  const { t } = useTranslation('messages');
  const toast = useToast();
  const send = useSendMessage();

  return (
    <ChipStrip role="toolbar" aria-label={t('compose.quickReplies')}>
      {codesFor(conversation, answered).map((quickCode) => (
        <Chip
          key={quickCode}
          icon={QUICK_REPLY_ICONS[quickCode]}
          label={messageText({ quickCode })}
          onPress={() => send(conversation, { quickCode }).catch(toast.showError)}
        />
      ))}
    </ChipStrip>
  );
});
