import type {Option} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {useSession} from '../../hooks/use-session';

/** Returns the other stores that the user owns, and the id of the only one if there is no choice. */
export function useOtherStores(): {
  storeOptions: Option[];
  defaultStoreId: string | undefined;
} {
  const {storeId} = useStoreContext();
  const storeOptions = useSession(session => session.memberships)
    .filter(
      membership =>
        membership.role === 'owner' && membership.storeId !== storeId,
    )
    .map(membership => ({
      value: membership.storeId,
      label: membership.storeName,
    }));
  return {
    storeOptions,
    defaultStoreId:
      storeOptions.length === 1 ? storeOptions[0]?.value : undefined,
  };
}
