import {ONE_UNIT} from '../../src/domain/arithmetic';
import {calculateChange} from '../../src/domain/sale-totals';
import type {Position} from '../../src/models/common.model';
import {getBookBalance} from '../../src/services/cash-book.service';
import {getCustomerDebt} from '../../src/services/customer.service';
import {
  getProduct,
  getStockLevel,
  getUnitCost,
} from '../../src/services/product.service';
import {getProfitAndLoss} from '../../src/services/profit.service';
import {getSale} from '../../src/services/sale.service';
import type {StoreContext} from '../../src/services/store-context';
import {TABLES} from '../../src/storage/tables';
import {TOTALS} from '../../src/storage/totals';
import {groupBy, sumBy} from '../../src/utils/collections';
import type {ScenarioNames} from './scenario-names';

async function readEach<Value>(
  values: Iterable<readonly [string, Value]>,
  read: (value: Value) => unknown,
) {
  return Object.fromEntries(
    await Promise.all(
      Array.from(values, async ([name, value]) => [name, await read(value)]),
    ),
  );
}

async function readSaleFigures(context: StoreContext, position: Position) {
  const {root, owed, refunded, refundDue, status} = await getSale(
    context,
    position,
  );
  const tillFigures = root.kind === 'sale' && {
    tax: root.tax,
    change: calculateChange(root),
  };
  return {total: root.total, ...tillFigures, owed, refunded, refundDue, status};
}

/** What the phone of `context` shows. */
export async function readScenarioFigures(
  context: StoreContext,
  names: ScenarioNames,
) {
  const {view} = context;
  const {revenue, costOfGoods, otherIncome, expenses, profit} =
    await getProfitAndLoss(context);
  const dailySales = await view.readTotals(TOTALS.dailySales);
  return {
    products: await readEach(names.productIds, id => ({
      stock: getStockLevel(context, id) / ONE_UNIT,
      cost: getUnitCost(context, getProduct(context, id)) ?? undefined,
    })),
    sales: await readEach(names.sales, position =>
      readSaleFigures(context, position),
    ),
    receivables: await readEach(
      groupBy(
        view.getTable(TABLES.customers).values(),
        customer => customer.name,
      ),
      customers => sumBy(customers, ({id}) => getCustomerDebt(context, id)),
    ),
    cash: await readEach(view.getTable(TABLES.cashBooks), ({id}) =>
      getBookBalance(context, id),
    ),
    days: await readEach(
      dailySales.listKeys().map(day => [day, dailySales.getRow(day)] as const),
      day => ({
        revenue: day.revenue,
        tax: day.tax,
        transactions: day.saleCount,
        received: day.received,
      }),
    ),
    profitAndLoss: {sales: revenue, costOfGoods, otherIncome, expenses, profit},
  };
}
