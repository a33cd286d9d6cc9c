import { useEffect } from 'react';
import { onLive } from '../services/live';
import { onNetworkChange } from '../services/network';
import { finishSignOuts } from '../services/signOuts';
import { useForeground } from './useForeground';

/** Finishes a sign-out made without signal, whenever the server may be within reach again. */
export function useSignOutRetries() {
  const foreground = useForeground();
  useEffect(() => void finishSignOuts(), [foreground]);
  useEffect(() => onNetworkChange(finishSignOuts), []);
  useEffect(() => onLive('connect', finishSignOuts), []);
}
