import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS, toCalendarDate } from '../domain/dates';
import type { CalendarDate } from '../types/records';
import { useServices } from './useServices';

const CLOCK_POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useNow(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
}

/** Returns the phone's local date, and renders again at midnight. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(clock.now()));
}
