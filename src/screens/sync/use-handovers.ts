import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useNotice} from '../../context/notice.context';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import {usePermission} from '../../hooks/use-permission';
import {useServerQuery} from '../../hooks/use-server-query';
import type {ApiRequest} from '../../models/api.model';

export type HandoverDecision = ApiRequest<'resolveHandovers'>['decision'];

const COUNT_STALE_TIME_MS = 15 * 60_000;

/** The active store's undecided handovers. It makes no request for a cashier. */
export function useHandovers(staleTimeMs?: number) {
  const {storeId} = useStoreContext();
  const isEnabled = usePermission('owner');
  return useServerQuery('listHandovers', {storeId}, {isEnabled, staleTimeMs});
}

export function usePendingHandoverCount(): number {
  return useHandovers(COUNT_STALE_TIME_MS).data?.pendingCount ?? 0;
}

export function useResolveHandovers() {
  const {t} = useTranslation('sync');
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const {storeId} = useStoreContext();
  const {showSuccess} = useNotice();

  return async (handoverIds: string[], decision: HandoverDecision) => {
    await runtime.callFunction('resolveHandovers', {
      storeId,
      handoverIds,
      decision,
    });
    // The decision is saved, and a failed pull retries by itself.
    await Promise.allSettled([
      runtime.sync.pullNow(),
      queryClient.invalidateQueries({queryKey: ['listHandovers']}),
    ]);
    showSuccess(t(`handovers.${decision}`, {count: handoverIds.length}));
  };
}
