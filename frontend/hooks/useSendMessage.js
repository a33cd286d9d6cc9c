import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useOutbox } from './useOutbox';

/** Gives `send(conversation, { quickCode } or { body })`, which resolves once it is on the phone. */
export function useSendMessage() {
  const outbox = useOutbox();
  return async ({ id, address }, content) => {
    const clientId = randomUUID();
    const target = address ? { address } : { conversationId: id };
    await outbox.add(clientId, 'message', { ...target, message: { clientId, ...content } });
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
  };
}
