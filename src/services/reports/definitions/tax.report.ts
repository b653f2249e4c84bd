import type {Day} from '../../../models/common.model';
import {TOTALS} from '../../../storage/totals';
import {defineReport, pageItems} from '../report-builder';
import type {ReportRow} from '../report.types';

/** Tax per day, net of returns. Revenue is without tax, also where prices include it. */
export const taxReport = defineReport({
  id: 'tax',
  permission: 'salesReports',
  async open({view}, query) {
    const sales = await view.readTotals(TOTALS.dailySales, query);
    const totals = sales.sumRows();
    const untaxedRevenue = totals.revenue - totals.taxableRevenue;

    function hasTrade(day: Day): boolean {
      const {saleCount, returnedRevenue, returnedTax} = sales.getRow(day);
      return saleCount + returnedRevenue + returnedTax > 0;
    }

    function createRow(day: Day): ReportRow {
      const {tax, revenue, taxableRevenue, returnedTax, saleCount} =
        sales.getRow(day);
      return {
        id: day,
        link: {
          type: 'report',
          reportId: 'transactions',
          range: {from: day, to: day},
        },
        cells: {
          day,
          tax,
          taxableRevenue,
          untaxedRevenue: revenue - taxableRevenue,
          returnedTax,
          saleCount,
        },
      };
    }

    return {
      figures: [
        {id: 'tax', type: 'money', value: totals.tax},
        {id: 'taxableRevenue', type: 'money', value: totals.taxableRevenue},
        {id: 'untaxedRevenue', type: 'money', value: untaxedRevenue},
      ],
      columns: [
        {id: 'day', type: 'day', placement: 'title'},
        {id: 'tax', type: 'money', total: totals.tax},
        {id: 'taxableRevenue', type: 'money', total: totals.taxableRevenue},
        {id: 'untaxedRevenue', type: 'money', total: untaxedRevenue},
        {id: 'returnedTax', type: 'money', total: totals.returnedTax},
        {id: 'saleCount', type: 'count', total: totals.saleCount},
      ],
      ...pageItems(
        sales.listKeys().filter(hasTrade).sort().reverse(),
        createRow,
      ),
    };
  },
});
