import moment from 'moment';
import { useSyncExternalStore } from 'react';
import type { IsoDate } from '../types';
import { getCurrentDate } from '../utils';
import { subscribeToAppState } from './useAppState';

function subscribeToDateChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyAndSchedule(): void {
    const nextMidnight = moment().add(1, 'day').startOf('day');
    clearTimeout(timer);
    timer = setTimeout(notifyAndSchedule, nextMidnight.diff(moment()));
    listener();
  }

  notifyAndSchedule();
  const unsubscribe = subscribeToAppState(notifyAndSchedule);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Updates at midnight and on return to the foreground. */
export function useCurrentDate(): IsoDate {
  return useSyncExternalStore(subscribeToDateChange, getCurrentDate);
}
