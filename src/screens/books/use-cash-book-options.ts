import type {Option} from '../../components';
import {useStoreSelector} from '../../hooks/use-store-selector';
import {listCashBooks} from '../../services/cash-book.service';

/** Returns the active cash books, the default one first. */
export function useCashBookOptions(): Option[] {
  return useStoreSelector(listCashBooks, ['cashBooks']).map(book => ({
    value: book.id,
    label: book.name,
  }));
}
