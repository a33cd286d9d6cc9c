import { useQuery } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { getConversation } from '../services/conversations';
import { conversationKey } from '../services/messagingCache';
import { continues, isMessageFor, unsentConversation } from '../utils/address';
import { useInboxQuery } from './useInbox';
import { useOutboxEntries } from './useOutbox';

/**
 * The conversation that a route names, and its messages in the outbox. The id 'new' names it by
 * address instead, and the route takes the real id once nothing written is on its way.
 */
export function useConversation({ id, plate, country, vehicleId, fromPlate }) {
  const navigation = useNavigation();
  const byAddress = id === 'new';
  const inbox = useInboxQuery();
  const query = useQuery({
    queryKey: conversationKey(id),
    queryFn: () => getConversation(id),
    enabled: !byAddress,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

  const conversation = useMemo(() => {
    if (!byAddress) return query.data ?? inbox.conversations.find((row) => row.id === id);
    const address = { plate, country, vehicleId, fromPlate };
    const live = inbox.conversations.find((row) => continues(row, address));
    return live ? { ...live, address } : unsentConversation(address);
  }, [byAddress, query.data, inbox.conversations, id, plate, country, vehicleId, fromPlate]);

  const entries = useOutboxEntries(({ kind }) => kind === 'message');
  const waiting = useMemo(
    () => entries.filter((entry) => conversation && isMessageFor(conversation, entry)),
    [entries, conversation],
  );

  const realId = byAddress && waiting.every((entry) => entry.refusal) ? conversation.id : null;
  useEffect(() => {
    if (realId) navigation.replaceParams({ id: realId });
  }, [navigation, realId]);

  return { query, conversation, waiting };
}
