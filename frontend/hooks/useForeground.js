import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const inForeground = () => AppState.currentState !== 'background';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useForeground = () => useSyncExternalStore(subscribe, inForeground);
