import type {Option} from '../../components';
import {CASH_BOOK_ID} from '../../models/settings.model';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {StoreContext} from '../../services/store-context';
import {TABLES} from '../../storage/tables';

function listCashBookOptions({view}: StoreContext): Option[] {
  return Array.from(view.getTable(TABLES.cashBooks).values())
    .filter(book => !book.archived)
    .sort(
      (a, b) => Number(b.id === CASH_BOOK_ID) - Number(a.id === CASH_BOOK_ID),
    )
    .map(book => ({value: book.id, label: book.name}));
}

/** Returns the active cash books, the default one first. */
export function useCashBookOptions(): Option[] {
  return useStoreSelector(listCashBookOptions, ['cashBooks']);
}
