import {getDayStart, toBusinessDay} from '../../../domain/day';
import {comparePositions} from '../../../domain/position';
import type {Day, Position} from '../../../models/common.model';
import {
  ENTRY_ROWS,
  type EntryRow,
  type EntryType,
} from '../../../storage/lists';
import {mapPage, mergePages} from '../../../storage/read-page';
import {TABLES} from '../../../storage/tables';
import {TOTALS} from '../../../storage/totals';
import {sumBy} from '../../../utils/collections';
import {findEmployeeName} from '../../employee-names.service';
import {findEntityName} from '../../entities';
import {defineReport} from '../report-builder';
import type {ReportFigure, ReportRow} from '../report.types';
import {listProfitCategories} from './profit-categories';

const MAX_CATEGORY_FIGURES = 8;

/** Totals what profit and loss does: income has a row for each day's cash rounding, expenses one for each write-off. */
function defineEntryReport(id: 'income' | 'expenses', type: EntryType) {
  return defineReport({
    id,
    permission: 'owner',
    async open(context, query, locale) {
      const {view, utcOffsetMinutes} = context;
      const entries = await view.readTotals(TOTALS.entries, query);
      const sales = await view.readTotals(TOTALS.dailySales, query);
      const categories = listProfitCategories(
        type,
        {entries, sales: sales.sumRows()},
        locale,
      );
      const total = sumBy(categories, ({amount}) => amount);
      const roundingLabel = locale.t('rows.rounding');

      const createEntryRow = (row: EntryRow): ReportRow & Position => ({
        at: row.at,
        id: row.id,
        link: {type: 'record', source: row.source},
        cells: {
          category:
            row.category ??
            locale.t(
              row.amount < 0 ? 'rows.writeOffRecovered' : 'rows.writeOff',
            ),
          day: toBusinessDay(row.at, utcOffsetMinutes),
          note: row.note,
          amount: row.amount,
          cashBook: findEntityName(context, TABLES.cashBooks, row.cashBookId),
          employee: findEmployeeName(context, row.employeeId),
        },
      });
      const createRoundingRow = (day: Day): ReportRow & Position => ({
        at: getDayStart(day, utcOffsetMinutes),
        id: `rounding:${day}`,
        link: {
          type: 'report',
          reportId: 'transactions',
          range: {from: day, to: day},
        },
        cells: {
          category: roundingLabel,
          day,
          amount: sales.getRow(day).rounding,
        },
      });
      const roundings = sales.listAmounts('rounding');
      const roundingRows = sales
        .listKeys()
        .filter((_, index) => type === 'income' && roundings[index] !== 0)
        .map(createRoundingRow);

      return {
        figures: [
          {id: 'total', type: 'money', value: total},
          ...categories
            .slice(0, MAX_CATEGORY_FIGURES)
            .map<ReportFigure>(({category, amount}, index) => ({
              id: `category:${index}`,
              label: category,
              type: 'money',
              value: amount,
            })),
        ],
        columns: [
          {id: 'category', type: 'text', placement: 'title'},
          {id: 'day', type: 'day', placement: 'subtitle'},
          {id: 'note', type: 'text', placement: 'subtitle'},
          {id: 'amount', type: 'money', total},
          {id: 'cashBook', type: 'text'},
          {id: 'employee', type: 'text'},
        ],
        async readRows({cursor, limit}) {
          const page = await view.readPage(ENTRY_ROWS, {
            cursor,
            limit,
            range: query.range,
            listKeys: [type],
            filter: row =>
              !query.employeeId || row.employeeId === query.employeeId,
          });
          const unreadRoundingRows = roundingRows.filter(
            row => !cursor || comparePositions(row, cursor) <= 0,
          );
          return mergePages(
            [
              mapPage(page, createEntryRow),
              {rows: unreadRoundingRows, nextCursor: null},
            ],
            limit,
          );
        },
      };
    },
  });
}

export const incomeReport = defineEntryReport('income', 'income');
export const expensesReport = defineEntryReport('expenses', 'expense');
