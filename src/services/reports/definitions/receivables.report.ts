import {DAY_MS, getDayStart, toBusinessDay} from '../../../domain/day';
import {isOverdue} from '../../../domain/debt';
import {UNSETTLED_SALES, type UnsettledSale} from '../../../storage/lists';
import {TABLES} from '../../../storage/tables';
import {NO_ID} from '../../../storage/totals';
import {groupBy, sumBy} from '../../../utils/collections';
import {findEntityName} from '../../entities';
import {getToday} from '../../store-context';
import {defineReport, pageItems} from '../report-builder';

const AGE_BANDS = ['ageTo30', 'ageTo60', 'ageTo90', 'ageOver90'] as const;
const BAND_DAY_COUNT = 30;
const AMOUNT_COLUMNS = ['owed', 'overdue', ...AGE_BANDS] as const;

function getAgeBand(ageInDays: number) {
  return (
    AGE_BANDS[Math.max(0, Math.ceil(ageInDays / BAND_DAY_COUNT) - 1)] ??
    'ageOver90'
  );
}

/** What each customer owes now on the sales and opening debts of the range, by age. */
export const receivablesReport = defineReport({
  id: 'receivables',
  permission: 'salesReports',
  initialDates: 'all',
  async open(context, {range, employeeId}, {t}) {
    const {view, utcOffsetMinutes} = context;
    const today = getToday(context);
    const todayStart = getDayStart(today, utcOffsetMinutes);
    const getAgeInDays = (at: number) =>
      Math.max(0, Math.ceil((todayStart - at) / DAY_MS));
    const {rows: openDebts} = await view.readPage(UNSETTLED_SALES, {
      range,
      order: 'oldestFirst',
      limit: Infinity,
      filter: debt =>
        debt.owed > 0 && (!employeeId || debt.employeeId === employeeId),
    });

    function sumDebts(debts: readonly UnsettledSale[]) {
      const sums = {
        owed: 0,
        overdue: 0,
        ageTo30: 0,
        ageTo60: 0,
        ageTo90: 0,
        ageOver90: 0,
      };
      debts.forEach(({at, owed, dueDay}) => {
        sums.owed += owed;
        sums.overdue += isOverdue(dueDay, today) ? owed : 0;
        sums[getAgeBand(getAgeInDays(at))] += owed;
      });
      return sums;
    }

    const debtors = Array.from(
      groupBy(openDebts, debt => debt.customerId ?? NO_ID),
      ([customerId, debts]) => ({
        customerId,
        oldestAt: (debts[0] as UnsettledSale).at,
        amounts: sumDebts(debts),
      }),
    ).sort((a, b) => b.amounts.owed - a.amounts.owed);
    const sumColumn = (id: (typeof AMOUNT_COLUMNS)[number]) =>
      sumBy(debtors, ({amounts}) => amounts[id]);

    return {
      figures: [
        {id: 'owed', type: 'money', value: sumColumn('owed')},
        {id: 'overdue', type: 'money', value: sumColumn('overdue')},
        {id: 'customerCount', type: 'count', value: debtors.length},
      ],
      notes: [range !== undefined && t('notes.owedOnRange')],
      columns: [
        {id: 'customer', type: 'text', placement: 'title'},
        {id: 'since', type: 'day', placement: 'subtitle'},
        {id: 'ageInDays', type: 'count'},
        ...AMOUNT_COLUMNS.map(id => ({
          id,
          type: 'money' as const,
          total: sumColumn(id),
        })),
      ],
      ...pageItems(debtors, ({customerId, oldestAt, amounts}) => {
        const name = findEntityName(context, TABLES.customers, customerId);
        return {
          id: customerId,
          link: name ? {type: 'customer', customerId} : undefined,
          cells: {
            customer: name ?? t('rows.unknownCustomer'),
            since: toBusinessDay(oldestAt, utcOffsetMinutes),
            ageInDays: getAgeInDays(oldestAt),
            ...amounts,
          },
        };
      }),
    };
  },
});
