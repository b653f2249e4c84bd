import type {Position} from '../../models/common.model';
import {CashBookDetailScreen} from '../../screens/books/cash-book-detail.screen';
import {CashBookListScreen} from '../../screens/books/cash-book-list.screen';
import {CashEntryDetailScreen} from '../../screens/books/cash-entry-detail.screen';
import {CashEntryFormScreen} from '../../screens/books/cash-entry-form.screen';
import {CashEntryListScreen} from '../../screens/books/cash-entry-list.screen';
import type {EntryType} from '../../storage/lists';
import type {Routes} from '../route-definition';

export type BooksParamList = {
  CashBooks: undefined;
  CashBookDetail: {cashBookId: string};
  CashEntries: undefined;
  CashEntryForm: {type: EntryType; cashBookId?: string};
  CashEntryDetail: {entry: Position};
};

export const booksRoutes: Routes<BooksParamList> = {
  CashBooks: {
    getScreen: () => CashBookListScreen,
    title: 'books:title',
    permission: 'owner',
    drawer: {group: 'money', icon: 'wallet-outline'},
  },
  CashBookDetail: {
    getScreen: () => CashBookDetailScreen,
    title: 'books:cashBook',
    permission: 'owner',
  },
  CashEntries: {
    getScreen: () => CashEntryListScreen,
    title: 'books:entries.title',
    permission: 'cashEntries',
    drawer: {group: 'money', icon: 'swap-vertical-outline'},
  },
  CashEntryForm: {
    getScreen: () => CashEntryFormScreen,
    title: 'books:form.title',
    permission: 'cashEntries',
  },
  CashEntryDetail: {
    getScreen: () => CashEntryDetailScreen,
    title: 'books:detail.title',
    permission: 'cashEntries',
  },
};
