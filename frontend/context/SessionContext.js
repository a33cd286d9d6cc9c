import { createContext, use, useEffect, useSyncExternalStore } from 'react';
import { currentSession, forgetSession, onSessionChange, readSession } from '../services/session';

const SessionContext = createContext(null);

/** The session, or null when nobody is signed in. Its `country` is null until Profile setup. */
export const useSession = () => use(SessionContext);

export function SessionProvider({ children }) {
  const session = useSyncExternalStore(onSessionChange, currentSession);
  useEffect(() => {
    // Android cannot decrypt the keystore after some system changes; signing in again mends that.
    readSession().catch(forgetSession);
  }, []);
  return session === undefined ? null : <SessionContext value={session}>{children}</SessionContext>;
}
