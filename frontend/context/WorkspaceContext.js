import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useState } from 'react';
import { persistenceOptions } from '../services/cachePersistence';
import { workspaceOf } from '../services/workspace';

const WorkspaceContext = createContext(null);

/** The signed-in account's `{ accountId, storage, queryClient, outbox }`. */
export const useWorkspace = () => use(WorkspaceContext);

/** Draws nothing until the cache and the outbox have been read from the phone. */
export function WorkspaceProvider({ accountId, children }) {
  const [workspace] = useState(() => workspaceOf(accountId));
  const [persistOptions] = useState(() => persistenceOptions(workspace.storage));
  const [ready, setReady] = useState(false);
  const open = () => workspace.outbox.ready.finally(() => setReady(true));

  return (
    <PersistQueryClientProvider
      client={workspace.queryClient}
      persistOptions={persistOptions}
      onSuccess={open}
      onError={open}
    >
      <WorkspaceContext value={workspace}>{ready && children}</WorkspaceContext>
    </PersistQueryClientProvider>
  );
}
