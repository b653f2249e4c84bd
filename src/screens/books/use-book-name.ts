import {useStoreSelector} from '../../hooks/use-store-selector';
import {listAllCashBooks} from '../../services/cash-book.service';

/** Returns a function that gives a cash book's name, or '' for a book that has not arrived. */
export function useBookName(): (cashBookId: string | null) => string {
  const books = useStoreSelector(listAllCashBooks, ['cashBooks']);
  return cashBookId => books.find(({id}) => id === cashBookId)?.name ?? '';
}
