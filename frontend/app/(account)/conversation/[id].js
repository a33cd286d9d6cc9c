import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConversationScreen } from '../../../components/conversation/ConversationScreen';
import { QueryState, Screen } from '../../../components/kit';
import { useConversation } from '../../../hooks/useConversation';
import { conversationName } from '../../../utils/address';

export default function Conversation() {
  const { t } = useTranslation('messages');
  const { query, conversation, waiting } = useConversation(useLocalSearchParams());

  if (!conversation) {
    return (
      <Screen title={t('conversation')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  if (!conversation.about.plate) return <Redirect href="/compose" />;
  return (
    <ConversationScreen
      key={conversationName(conversation)}
      conversation={conversation}
      waiting={waiting}
    />
  );
}
