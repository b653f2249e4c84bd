import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import {formatReceiptNumber} from '../../domain/receipt-number';
import type {SaleFilter} from '../../domain/sale-filter';
import type {SaleRoot} from '../../domain/sale-state';
import {
  useStoreInfiniteQuery,
  useStoreQuery,
} from '../../hooks/use-store-query';
import type {Position} from '../../models/common.model';
import {listSales} from '../../services/sale-list.service';
import {getSale} from '../../services/sale.service';
import {readUnsentSaleIds} from '../../services/unsent-sales.service';

export function useSale({at, id}: Position) {
  return useStoreQuery({
    key: ['sale', at, id],
    topics: ['sales'],
    read: context => getSale(context, {at, id}),
  });
}

export function useSaleList(filter: SaleFilter) {
  return useStoreInfiniteQuery({
    key: ['saleList', filter],
    topics: ['sales'],
    keepsPreviousData: true,
    read: (context, cursor) => listSales(context, filter, {cursor}),
  });
}

/** Undefined until the outbox has been read. */
export function useUnsentSaleIds(): ReadonlySet<string> | undefined {
  const unsentCount = useSyncExternalStore(
    useRuntime().subscribe,
    useStoreContext().countPhoneUnsent,
  );
  return useStoreQuery({
    key: ['unsentSaleIds', unsentCount],
    topics: ['sales'],
    keepsPreviousData: true,
    read: readUnsentSaleIds,
  }).data;
}

/** The receipt number, or the words for an opening debt, which has none. */
export function useSaleTitle(root: SaleRoot): string {
  const {t} = useTranslation('receipts');
  return root.kind === 'sale'
    ? formatReceiptNumber(root)
    : t('paper.openingDebt');
}
