import type {Position} from '../../models/common.model';
import type {Routes} from '../route-definition';

export type BooksParamList = {
  CashBooks: undefined;
  CashBookDetail: {cashBookId: string};
  CashEntries: undefined;
  CashEntryDetail: {entry: Position};
};

export const booksRoutes: Routes<BooksParamList> = {};
