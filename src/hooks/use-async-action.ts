import {useEffect, useRef, useState} from 'react';
import {useNotice} from '../context/notice.context';

// A local save can finish between the two taps of a double tap.
export const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * Runs `action` one call at a time. If it returns a promise, `run` is ignored
 * until the promise rejects, or resolves and the double-tap window has passed.
 * Errors go to `onError`, which defaults to an error toast.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  onError?: (error: unknown) => void,
) {
  const {showError} = useNotice();
  const [isBusy, setIsBusy] = useState(false);
  const isLockedRef = useRef(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function setLocked(isLocked: boolean) {
    isLockedRef.current = isLocked;
    setIsBusy(isLocked);
  }

  async function run(...args: Args) {
    if (isLockedRef.current) {
      return;
    }
    const startTime = Date.now();
    try {
      const result = action(...args);
      if (result instanceof Promise) {
        setLocked(true);
        await result;
        const elapsedMs = Math.abs(Date.now() - startTime);
        timerRef.current = setTimeout(
          () => setLocked(false),
          Math.max(0, DOUBLE_TAP_WINDOW_MS - elapsedMs),
        );
      }
    } catch (error) {
      setLocked(false);
      (onError ?? showError)(error);
    }
  }

  return {run, isBusy};
}
