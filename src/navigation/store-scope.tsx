import {useEffect, type PropsWithChildren} from 'react';
import {FormatProvider} from '../context/format.context';
import {useNotice} from '../context/notice.context';
import {StoreProvider, useStoreContext} from '../context/store.context';
import {useStoreSettings} from '../hooks/use-store-selector';
import type {StoreContext} from '../services/store-context';

function StoreFormatProvider({children}: PropsWithChildren) {
  const {utcOffsetMinutes, clock} = useStoreContext();
  const {currency} = useStoreSettings();
  return (
    <FormatProvider
      currency={currency}
      utcOffsetMinutes={utcOffsetMinutes}
      getNow={clock.now}>
      {children}
    </FormatProvider>
  );
}

/**
 * Remounts `children` when the person, the store or the person's access
 * changes, which drops every cached query and the back stack.
 */
export function StoreScope({
  context,
  children,
}: PropsWithChildren<{context: StoreContext}>) {
  const {userId, storeId, access} = context;
  const {dismissToast, resolveConfirmation} = useNotice();

  // An open notice can hold an action that would run as the previous person.
  useEffect(
    () => () => {
      dismissToast();
      resolveConfirmation(false);
    },
    [userId, dismissToast, resolveConfirmation],
  );

  return (
    <StoreProvider
      key={[userId, storeId, access.role, ...access.grants].join('/')}
      context={context}>
      <StoreFormatProvider>{children}</StoreFormatProvider>
    </StoreProvider>
  );
}
