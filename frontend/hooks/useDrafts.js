import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../context/WorkspaceContext';
import { refresh } from '../services/cache';
import { conversationName } from '../utils/address';

const DRAFTS = ['drafts'];
const PREFIX = 'draft/';

export const storeDraft = (storage, name, text) =>
  text ? storage.set(PREFIX + name, { name, text }) : storage.remove(PREFIX + name);

/** Gives `draftOf(conversation)`, for the inbox. */
export function useDrafts() {
  const { storage } = useWorkspace();
  const { data = [] } = useQuery({
    queryKey: DRAFTS,
    queryFn: () => storage.list(PREFIX),
    meta: { persist: false },
  });
  return (conversation) =>
    conversation.canSend && data.find(({ name }) => name === conversationName(conversation))?.text;
}

/** Like useState, for the text being written in a conversation. It survives a restart. */
export function useDraft(conversation) {
  const { storage, queryClient } = useWorkspace();
  const name = conversationName(conversation);
  const [text, setText] = useState('');

  useEffect(() => {
    storage.get(PREFIX + name).then((draft) => draft && setText((typed) => typed || draft.text));
    return () => void refresh(queryClient, DRAFTS);
  }, [storage, queryClient, name]);

  function change(next) {
    setText(next);
    storeDraft(storage, name, next);
  }

  return [text, change];
}
