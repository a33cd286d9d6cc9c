import { ALERT_CODES, ANSWER_CODES } from '@driver-messaging/common/quickReplies';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { messageText } from '../../utils/wording';
import { Chip, ChipStrip } from '../kit';
import { QUICK_REPLY_ICONS } from '../messages/quickReplyIcons';

const DOUBLE_TAP_MS = 700;

function codesFor({ startedByMe }, answered) {
  if (!startedByMe) return [...ANSWER_CODES, ...ALERT_CODES];
  return answered ? ['thanks', ...ALERT_CODES] : [...ALERT_CODES, 'thanks'];
}

/** One tap sends. What this side of the conversation most likely wants to say comes first. */
export function QuickReplyBar({ conversation, answered, onSend }) {
  const { t } = useTranslation('messages');
  const lastTap = useRef({});

  function tap(quickCode) {
    const previous = lastTap.current;
    lastTap.current = { quickCode, at: Date.now() };
    if (previous.quickCode === quickCode && Date.now() - previous.at < DOUBLE_TAP_MS) return;
    onSend({ quickCode });
  }

  return (
    <ChipStrip role="toolbar" aria-label={t('compose.quickReplies')}>
      {codesFor(conversation, answered).map((quickCode) => (
        <Chip
          key={quickCode}
          icon={QUICK_REPLY_ICONS[quickCode]}
          label={messageText({ quickCode })}
          onPress={() => tap(quickCode)}
        />
      ))}
    </ChipStrip>
  );
}
