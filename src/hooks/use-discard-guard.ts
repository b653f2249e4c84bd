import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmDiscard} from './use-confirm-discard';

/** Asks before a pushed screen with unsaved input is removed. */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isBypassedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isBypassedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  /** Runs `action`, which saves and navigates, without asking. */
  async function runUnguarded(action: () => unknown) {
    isBypassedRef.current = true;
    try {
      await action();
    } finally {
      isBypassedRef.current = false;
    }
  }

  return {runUnguarded};
}
