import type {EntryType} from '../../../storage/lists';
import {calculateProfitAndLoss, readProfitTotals} from '../../profit.service';
import {defineReport, pageItems, type FieldId} from '../report-builder';
import type {ReportId, ReportRow} from '../report.types';
import {listProfitCategories} from './profit-categories';

/** A statement: what lowers profit is negative, and stock losses stand below the profit. */
export const profitAndLossReport = defineReport({
  id: 'profitAndLoss',
  permission: 'owner',
  async open(context, query, locale) {
    const totals = await readProfitTotals(context, query);
    const {
      revenue,
      costOfGoods,
      otherIncome,
      expenses,
      profit,
      stockLoss,
      profitAfterLoss,
      uncostedLineCount,
    } = calculateProfitAndLoss(totals);
    const {returnedRevenue} = totals.sales;

    const createLine = (
      id: FieldId,
      amount: number,
      reportId?: ReportId,
    ): ReportRow => ({
      id,
      link: reportId && {type: 'report', reportId},
      cells: {description: locale.labels[id], amount},
    });
    const createTotal = (id: FieldId, amount: number): ReportRow => ({
      ...createLine(id, amount),
      style: 'total',
    });
    const createSalesDetail = (id: FieldId, amount: number): ReportRow => ({
      ...createLine(id, amount, 'transactions'),
      style: 'detail',
    });
    const createCategoryDetails = (type: EntryType, reportId: ReportId) =>
      listProfitCategories(type, totals, locale).map<ReportRow>(
        ({category, amount}, index) => ({
          id: `${type}:${index}`,
          style: 'detail',
          link: {type: 'report', reportId},
          cells: {
            description: category,
            amount: type === 'income' ? amount : -amount,
          },
        }),
      );

    const rows = [
      createLine('revenue', revenue, 'transactions'),
      ...(returnedRevenue > 0
        ? [
            createSalesDetail('sales', revenue + returnedRevenue),
            createSalesDetail('returns', -returnedRevenue),
          ]
        : []),
      createLine('costOfGoods', -costOfGoods, 'productSales'),
      createTotal('grossProfit', revenue - costOfGoods),
      createLine('otherIncome', otherIncome, 'income'),
      ...createCategoryDetails('income', 'income'),
      createLine('expenses', -expenses, 'expenses'),
      ...createCategoryDetails('expense', 'expenses'),
      createTotal('profit', profit),
      createLine('stockLoss', -stockLoss, 'stock'),
      createTotal('profitAfterLoss', profitAfterLoss),
    ];
    return {
      figures: [
        {id: 'profit', type: 'money', value: profit},
        {id: 'revenue', type: 'money', value: revenue},
      ],
      notes: [
        uncostedLineCount > 0 &&
          locale.t('notes.uncostedLines', {count: uncostedLineCount}),
      ],
      columns: [
        {id: 'description', type: 'text', placement: 'title'},
        {id: 'amount', type: 'money'},
      ],
      ...pageItems(rows, row => row),
    };
  },
});
