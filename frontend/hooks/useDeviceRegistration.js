import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useWorkspace } from '../context/WorkspaceContext';
import { scheduleBackgroundCheck } from '../services/backgroundCheck';
import { onLive } from '../services/live';
import { pushGateway } from '../services/pushGateway';

const KEY = 'deviceToken';

/** Tells the server of this phone, by a random token of its own, once it can be reached. */
export function useDeviceRegistration() {
  const { storage } = useWorkspace();
  useEffect(() => {
    async function register() {
      const token = (await storage.get(KEY)) ?? randomUUID();
      await storage.set(KEY, token);
      await pushGateway.register(token);
    }
    scheduleBackgroundCheck();
    // A failure is mended by the next connection.
    return onLive('connect', () => register().catch(() => {}));
  }, [storage]);
}
