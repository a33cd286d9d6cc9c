import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from '../context/WorkspaceContext';
import { refresh } from '../services/cache';
import { isLive, onLive, openLiveChannel, reconnectLive } from '../services/live';
import { onNetworkChange } from '../services/network';

/** Keeps the live channel open, and after any gap sends what waits and fetches what was missed. */
export function useSync() {
  const { queryClient, outbox } = useWorkspace();

  useEffect(() => {
    function catchUp() {
      outbox.flush();
      refresh(queryClient);
    }

    function followNetwork() {
      reconnectLive();
      outbox.flush();
    }

    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      if (!isLive()) reconnectLive();
      catchUp();
    });
    const stops = [
      () => foreground.remove(),
      onNetworkChange(followNetwork),
      onLive('connect', catchUp),
      onLive('resync', catchUp),
      openLiveChannel(),
    ];
    outbox.flush();
    return () => stops.forEach((stop) => stop());
  }, [queryClient, outbox]);
}
