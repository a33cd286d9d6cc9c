import { createAccountStorage } from './accountStorage';
import { createQueryClient } from './cache';
import { keepOnPhone } from './cachePersistence';
import { eraseCopies } from './files';
import { OUTBOX_PREFIX } from './outbox/entries';
import { kinds } from './outbox/kinds';
import { createOutbox } from './outbox/outbox';
import { pushGateway } from './pushGateway';
import { currentSession, onSessionChange } from './session';

let open = null;

/**
 * What the phone holds for an account, which the screens and the background check share. It is
 * `ready` once the cache and the outbox have been read.
 */
export function workspaceOf(accountId) {
  if (!open) {
    const storage = createAccountStorage(accountId);
    const queryClient = createQueryClient();
    const outbox = createOutbox({ storage, kinds, context: { queryClient } });
    const workspace = { accountId, storage, queryClient, outbox, isReady: false };
    const reading = Promise.allSettled([keepOnPhone(queryClient, storage), outbox.ready]);
    workspace.ready = reading.then(() => (workspace.isReady = true));
    open = workspace;
  }
  return open;
}

// When a session ends by itself, unsent writes stay on the phone for that account's next sign-in.
onSessionChange(() => {
  if (!open || open.accountId === currentSession()?.accountId) return;
  open.outbox.stop();
  open.queryClient.cancelQueries();
  open.storage.erase({ except: OUTBOX_PREFIX });
  open = null;
  pushGateway.clear();
  eraseCopies();
});
