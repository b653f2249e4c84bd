import type {Money} from '../../../models/common.model';
import type {EntryType} from '../../../storage/lists';
import type {TotalsResult} from '../../../storage/read-totals';
import {listCategoryAmounts} from '../../cash-entry-list.service';
import type {ReportLocale} from '../report-builder';

interface CategoryTotals {
  entries: TotalsResult<EntryType>;
  sales: {rounding: Money; writtenOff: Money};
}

/** Lists the parts of other income, with cash rounding, or of expenses, with write-offs. */
export function listProfitCategories(
  type: EntryType,
  {entries, sales}: CategoryTotals,
  {t}: ReportLocale,
) {
  const categories = listCategoryAmounts(entries, type);
  const isIncome = type === 'income';
  const amount = isIncome ? sales.rounding : sales.writtenOff;
  return amount === 0
    ? categories
    : [
        ...categories,
        {category: t(isIncome ? 'rows.rounding' : 'rows.writeOff'), amount},
      ];
}
