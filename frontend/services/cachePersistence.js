import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { keepRecentMessages } from './messagingCache';

const WRITE_EVERY_MS = 250;

// What was last read is kept as a plain success, whatever became of later fetches.
const asSuccess = (query) => ({
  ...query,
  state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
});

function prepare(client) {
  const queries = keepRecentMessages(client.clientState.queries).map(asSuccess);
  return { ...client, clientState: { ...client.clientState, queries } };
}

const persistenceOptions = (storage) => ({
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.status !== 'pending' && state.data !== undefined && meta?.persist !== false,
    shouldDehydrateMutation: () => false,
  },
  persister: createAsyncStoragePersister({
    key: 'cache',
    storage: { getItem: storage.get, setItem: storage.set, removeItem: storage.remove },
    serialize: prepare,
    deserialize: (client) => client,
    throttleTime: WRITE_EVERY_MS,
  }),
});

/** Reads the stored queries, then stores every change, except with `meta: { persist: false }`. */
export function keepOnPhone(queryClient, storage) {
  const options = { queryClient, ...persistenceOptions(storage) };
  return persistQueryClientRestore(options).finally(() => persistQueryClientSubscribe(options));
}
