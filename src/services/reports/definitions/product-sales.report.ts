import {hasPermission} from '../../../domain/permissions';
import {TABLES} from '../../../storage/tables';
import {NO_ID, TOTALS} from '../../../storage/totals';
import {createRanking} from '../../../utils/ranking';
import {defineReport, pageByIndex} from '../report-builder';
import type {ReportRow} from '../report.types';

/** Products by revenue, net of returns and in base units. Typed lines share one row. */
export const productSalesReport = defineReport({
  id: 'productSales',
  permission: 'salesReports',
  async open(context, query, {t}) {
    const {view} = context;
    const [dailySales, sales, dailyCosts, productCosts] =
      await view.readSummary(
        [
          TOTALS.dailySales,
          TOTALS.productSales,
          TOTALS.dailyCosts,
          TOTALS.productCostOfGoods,
        ],
        query,
      );
    const {revenue, itemQty, lineCount} = dailySales.sumRows();
    const costs = hasPermission(context.access, 'owner')
      ? {...dailyCosts.sumRows(), byProduct: productCosts}
      : null;
    const revenues = sales.listAmounts('revenue');
    const listRanks = createRanking(revenues, index => sales.getKey(index));

    function createRows(productId: string): ReportRow[] {
      const sold = sales.getRow(productId);
      const costOfGoods = costs?.byProduct.getRow(productId).costOfGoods;
      if (sold.qty === 0 && sold.revenue === 0 && !costOfGoods) {
        return [];
      }
      const product = view.getTable(TABLES.products).get(productId);
      const cells = {
        product:
          product?.name ??
          t(productId === NO_ID ? 'rows.typedLines' : 'rows.unknownProduct'),
        sku: product?.sku,
        category: product?.category,
        unit: product?.unit,
        sold: sold.qty,
        revenue: sold.revenue,
        costOfGoods,
        grossProfit:
          costOfGoods === undefined ? undefined : sold.revenue - costOfGoods,
      };
      return [
        {
          id: `product:${productId}`,
          link: product && {type: 'product', productId},
          cells,
        },
      ];
    }

    const hasCosts = costs !== null;
    const uncostedLineCount = hasCosts ? lineCount - costs.costedLineCount : 0;
    return {
      figures: [
        {id: 'itemQty', type: 'quantity', value: itemQty},
        {id: 'revenue', type: 'money', value: revenue},
        hasCosts && {
          id: 'grossProfit',
          type: 'money',
          value: revenue - costs.costOfGoods,
        },
      ],
      notes: [
        uncostedLineCount > 0 &&
          t('notes.uncostedLines', {count: uncostedLineCount}),
      ],
      columns: [
        {id: 'product', type: 'text', placement: 'title'},
        {id: 'sku', type: 'text', placement: 'file'},
        {id: 'category', type: 'text', placement: 'subtitle'},
        {id: 'unit', type: 'text', placement: 'subtitle'},
        {id: 'sold', type: 'quantity', total: itemQty},
        {id: 'revenue', type: 'money', total: revenue},
        hasCosts && {
          id: 'costOfGoods',
          type: 'money',
          total: costs.costOfGoods,
        },
        hasCosts && {
          id: 'grossProfit',
          type: 'money',
          total: revenue - costs.costOfGoods,
        },
      ],
      ...pageByIndex(revenues.length, (start, end) =>
        listRanks(start, end).flatMap(index => createRows(sales.getKey(index))),
      ),
    };
  },
});
