import {useStoreContext} from '../context/store.context';
import type {StoreContext} from '../services/store-context';
import {useAsyncAction} from './use-async-action';

interface StoreMutationOptions<Result> {
  onSuccess?(result: Result): unknown;
  /** Replaces the error toast of `mutate`. */
  onError?(error: unknown): void;
}

/**
 * Binds a service to the active store. `mutate` runs once per double tap and
 * shows a failure as a toast. `mutateAsync` rejects instead, for a Button or a
 * form, which do both themselves.
 */
export function useStoreMutation<Args extends unknown[], Result>(
  service: (context: StoreContext, ...args: Args) => Promise<Result>,
  {onSuccess, onError}: StoreMutationOptions<Result> = {},
) {
  const context = useStoreContext();

  async function mutateAsync(...args: Args): Promise<Result> {
    const result = await service(context, ...args);
    await onSuccess?.(result);
    return result;
  }

  const {run, isBusy} = useAsyncAction(mutateAsync, onError);
  return {mutate: run, mutateAsync, isPending: isBusy};
}
