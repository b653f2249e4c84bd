import {getPosition} from '../../../domain/position';
import {formatReceiptNumber} from '../../../domain/receipt-number';
import type {SaleState} from '../../../domain/sale-state';
import {getDisplayStatus} from '../../../domain/sale-timeline';
import {sumDiscounts} from '../../../domain/sale-totals';
import type {Position} from '../../../models/common.model';
import type {MethodAmount, Sale} from '../../../models/sale.model';
import {RETURN_ROWS} from '../../../storage/lists';
import {
  mergePages,
  type Page,
  type PageRequest,
} from '../../../storage/read-page';
import {TOTALS} from '../../../storage/totals';
import {sumBy} from '../../../utils/collections';
import {narrowToPage} from '../../day-ranges';
import {listSales, readSales} from '../../sale-list.service';
import type {StoreContext} from '../../store-context';
import {
  defineReport,
  describeLines,
  type ReportLocale,
} from '../report-builder';
import type {ReportQuery, ReportRow} from '../report.types';

type TransactionRow = ReportRow & Position;

function joinMethodNames(payments: readonly MethodAmount[]): string {
  return [...new Set(payments.map(payment => payment.methodName))].join(' + ');
}

/** `record` is `sale` itself, or a return from it. */
function createRow(
  sale: Sale,
  {at, id, employeeName}: Position & {employeeName: string},
  cells: ReportRow['cells'],
): TransactionRow {
  return {
    at,
    id,
    link: {type: 'record', source: {...getPosition(sale), group: 'sales'}},
    cells: {
      time: at,
      receipt: formatReceiptNumber(sale),
      customer: sale.customerName,
      employee: employeeName,
      ...cells,
    },
  };
}

function createRowBuilders({t, language}: ReportLocale) {
  const statusLabels = t('sales:status', {returnObjects: true});

  function createSaleRows(state: SaleState): TransactionRow[] {
    const {root: sale} = state;
    if (sale.kind !== 'sale') {
      return [];
    }
    const status = statusLabels[getDisplayStatus(state)];
    const method = joinMethodNames(state.payments);
    const items = describeLines(sale.lines, language);
    if (state.voidRecord) {
      const row = createRow(sale, sale, {
        status,
        method,
        items,
        voidedTotal: sale.total,
      });
      return [{...row, style: 'excluded'}];
    }
    const {total, tax, rounding} = sale;
    return [
      createRow(sale, sale, {
        status,
        method,
        items,
        revenue: total - tax,
        tax,
        total,
        rounding,
        discount: sumDiscounts(sale),
        paid: state.paid,
        refunded: state.refunded,
        writtenOff: state.writtenOff,
        owed: state.owed,
      }),
    ];
  }

  function createReturnRows({
    root: sale,
    returns,
  }: SaleState): TransactionRow[] {
    if (sale.kind !== 'sale') {
      return [];
    }
    return returns.map(({record, lines, rounding}) => {
      const revenue = sumBy(lines, line => -line.revenue);
      const tax = sumBy(lines, line => -line.tax);
      return createRow(sale, record, {
        status: t('rows.return'),
        method: joinMethodNames(record.refunds),
        items: describeLines(
          lines.map(({saleLine, qty}) => ({...saleLine, qty})),
          language,
        ),
        revenue,
        tax,
        total: revenue + tax,
        rounding: -rounding,
      });
    });
  }

  return {createSaleRows, createReturnRows};
}

async function readReturnRows(
  context: StoreContext,
  {range, employeeId, methodId}: ReportQuery,
  request: PageRequest,
  createReturnRows: (state: SaleState) => TransactionRow[],
): Promise<Page<TransactionRow>> {
  const {rows, nextCursor} = await context.view.readPage(RETURN_ROWS, {
    ...request,
    range,
    filter: row =>
      (!employeeId || row.employeeId === employeeId) &&
      (!methodId || row.methodIds.includes(methodId)),
  });
  const sales = await readSales(
    context,
    rows.map(row => row.sale),
  );
  const rowsById = new Map(
    sales.flatMap(createReturnRows).map(row => [row.id, row]),
  );
  return {rows: rows.flatMap(({id}) => rowsById.get(id) ?? []), nextCursor};
}

/** Sales as they were rung up, and each return on its own day, so that the rows add up to revenue. */
export const transactionsReport = defineReport({
  id: 'transactions',
  permission: 'salesReports',
  filters: ['methodId'],
  initialDates: 'today',
  async open(context, query, locale) {
    const {view} = context;
    const {
      revenue,
      tax,
      rounding,
      discount,
      saleCount,
      returnedRevenue,
      voidCount,
    } = query.methodId
      ? (await view.readTotals(TOTALS.payments, query)).getRow(query.methodId)
      : (await view.readTotals(TOTALS.dailySales, query)).sumRows();
    const {createSaleRows, createReturnRows} = createRowBuilders(locale);
    const taxPlacement = tax === 0 ? 'file' : undefined;
    return {
      figures: [
        {id: 'revenue', type: 'money', value: revenue},
        {id: 'saleCount', type: 'count', value: saleCount},
        discount > 0 && {id: 'discount', type: 'money', value: discount},
        returnedRevenue > 0 && {
          id: 'returns',
          type: 'money',
          value: returnedRevenue,
        },
        voidCount > 0 && {id: 'voidCount', type: 'count', value: voidCount},
      ],
      notes: [!!query.methodId && locale.t('notes.anyPaymentByMethod')],
      columns: [
        {id: 'receipt', type: 'text', placement: 'title'},
        {id: 'time', type: 'dateTime', placement: 'subtitle'},
        {id: 'status', type: 'text', placement: 'subtitle'},
        {id: 'customer', type: 'text', placement: 'subtitle'},
        {id: 'revenue', type: 'money', total: revenue},
        {id: 'tax', type: 'money', total: tax, placement: taxPlacement},
        {
          id: 'total',
          type: 'money',
          total: revenue + tax,
          placement: taxPlacement,
        },
        {id: 'discount', type: 'money', total: discount, placement: 'file'},
        {id: 'rounding', type: 'money', total: rounding, placement: 'file'},
        {id: 'paid', type: 'money', placement: 'file'},
        {id: 'refunded', type: 'money', placement: 'file'},
        {id: 'writtenOff', type: 'money', placement: 'file'},
        {id: 'owed', type: 'money'},
        {id: 'voidedTotal', type: 'money', placement: 'file'},
        {id: 'method', type: 'text'},
        {id: 'employee', type: 'text'},
        {id: 'items', type: 'text', placement: 'file'},
      ],
      async readRows(request) {
        const sales = await listSales(context, query, request);
        const returns = await readReturnRows(
          context,
          {...query, range: narrowToPage(context, query.range, sales)},
          request,
          createReturnRows,
        );
        return mergePages(
          [{...sales, rows: sales.rows.flatMap(createSaleRows)}, returns],
          request.limit,
        );
      },
    };
  },
});
