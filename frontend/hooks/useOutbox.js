import { useSyncExternalStore } from 'react';
import { useWorkspace } from '../context/WorkspaceContext';

export const useOutbox = () => useWorkspace().outbox;

/** Every entry, oldest first, each with a `status`: sending, waiting, paused or refused. */
export function useOutboxEntries() {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.list);
}
