import { createContext, use, useEffect, useSyncExternalStore } from 'react';
import { currentSession, onSessionChange, readSession } from '../services/session';

const SessionContext = createContext(null);

/** The session, or null when nobody is signed in. Its `country` is null until Profile setup. */
export const useSession = () => use(SessionContext);

export function SessionProvider({ children }) {
  const session = useSyncExternalStore(onSessionChange, currentSession);
  useEffect(() => void readSession(), []);
  return session === undefined ? null : <SessionContext value={session}>{children}</SessionContext>;
}
