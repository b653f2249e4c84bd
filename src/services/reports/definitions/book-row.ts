import type {BookRow} from '../../../storage/lists';
import {TABLES} from '../../../storage/tables';
import type {LedgerRow} from '../../book-ledger.service';
import {findEmployeeName} from '../../employee-names.service';
import {findEntityName} from '../../entities';
import type {StoreContext} from '../../store-context';
import type {ReportLocale} from '../report-builder';
import type {ReportRow} from '../report.types';

/** Returns the function that turns a movement of money into a report row. */
export function createBookRowBuilder(context: StoreContext, {t}: ReportLocale) {
  const typeLabels = t('books:types', {returnObjects: true});
  return (row: BookRow & Partial<LedgerRow>): ReportRow => ({
    id: row.id,
    link: {type: 'record', source: row.source},
    cells: {
      description: row.label || typeLabels[row.type],
      time: row.at,
      type: typeLabels[row.type],
      method: findEntityName(context, TABLES.paymentMethods, row.methodId),
      cashBook: findEntityName(context, TABLES.cashBooks, row.cashBookId),
      employee: findEmployeeName(context, row.employeeId),
      amount: row.amount,
      moneyIn: row.amount > 0 ? row.amount : null,
      moneyOut: row.amount < 0 ? Math.abs(row.amount) : null,
      balance: row.balance,
    },
  });
}
