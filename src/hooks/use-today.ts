import {useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {useFormat} from '../context/format.context';
import {resolveDayRange, type DateSelection} from '../domain/date-selection';
import {toBusinessDay} from '../domain/day';
import type {Day, DayRange} from '../models/common.model';

const CLOCK_POLL_INTERVAL_MS = 10_000;

/** Returns the store's business day, and re-renders when it changes. */
export function useToday(): Day {
  const {utcOffsetMinutes, getNow} = useFormat();
  const [today, setToday] = useState(() =>
    toBusinessDay(getNow(), utcOffsetMinutes),
  );

  useEffect(() => {
    const updateToday = () =>
      setToday(toBusinessDay(getNow(), utcOffsetMinutes));
    updateToday();
    // Polling also follows a corrected clock, which a midnight timer would not.
    const interval = setInterval(updateToday, CLOCK_POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [utcOffsetMinutes, getNow]);

  return today;
}

/** Resolves the value of a DateRangePicker against the current day. */
export function useDayRange(selection: DateSelection): DayRange;
export function useDayRange(selection?: DateSelection): DayRange | undefined;
export function useDayRange(selection?: DateSelection) {
  const today = useToday();
  return useMemo(
    () => selection && resolveDayRange(selection, today),
    [selection, today],
  );
}
