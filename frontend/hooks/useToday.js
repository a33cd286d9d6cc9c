import { dateOf, momentOn, plusDays } from '@driver-messaging/common/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const today = () => dateOf(new Date());

function onNewDay(notify) {
  let timer;
  function check() {
    clearTimeout(timer);
    timer = setTimeout(check, momentOn(plusDays(today(), 1), 0) - new Date());
    notify();
  }
  const appState = AppState.addEventListener('change', check);
  check();
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** The date on this phone's calendar, which moves on while a screen stays open. */
export const useToday = () => useSyncExternalStore(onNewDay, today);
