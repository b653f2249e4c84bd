import {useEffect, useState} from 'react';
import {DOUBLE_TAP_WINDOW_MS} from './use-async-action';

/**
 * True while the second tap of a double tap can still arrive. It disables a
 * button that appears where the button that opened it stood.
 */
export function useIsJustMounted(): boolean {
  const [isJustMounted, setIsJustMounted] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsJustMounted(false),
      DOUBLE_TAP_WINDOW_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isJustMounted;
}
