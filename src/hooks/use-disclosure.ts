import {useCallback, useState} from 'react';

/** Holds whether a sheet or dialog is open. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return {isOpen, open, close};
}
