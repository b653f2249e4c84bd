import type {AppNavigation} from '../../navigation/types';
import type {RowSource} from '../../storage/lists';

export function openSourceRecord(
  navigation: AppNavigation,
  {group, ...position}: RowSource,
): void {
  switch (group) {
    case 'sales':
      return navigation.navigate('SaleDetail', {sale: position});
    case 'purchases':
      return navigation.navigate('PurchaseDetail', {purchase: position});
    case 'cashEntries':
      return navigation.navigate('CashEntryDetail', {entry: position});
    case 'shifts':
      return navigation.navigate('ShiftDetail', {shift: position});
  }
}
