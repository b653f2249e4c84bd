import {deriveSaleState} from '../../src/domain/sale-state';
import {getBookBalance} from '../../src/services/cash-book.service';
import {getCustomerDebt} from '../../src/services/customer.service';
import {
  getAverageCost,
  getStockLevel,
} from '../../src/services/product.service';
import {getProfitAndLoss} from '../../src/services/profit.service';
import {GROUPS} from '../../src/storage/record-groups';
import {TABLES} from '../../src/storage/tables';
import {TOTALS} from '../../src/storage/totals';
import {sum} from './plain-arithmetic';
import {
  dropZeroRows,
  replayRecords,
  sumFacts,
  sumFactsBy,
} from './plain-replay';
import {describeSale} from './plain-sales';

// `readFigures(context)` must equal `computeExpectedFigures(records, role)`.

const DAY_AMOUNTS = ['saleCount', 'revenue', 'tax', 'itemQty', 'received'];
const PROFIT_AMOUNTS = [
  'revenue',
  'costOfGoods',
  'otherIncome',
  'expenses',
  'stockLoss',
  'uncostedLineCount',
];
const SALE_FIELDS = [
  'status',
  'paid',
  'owed',
  'refunded',
  'refundDue',
  'overRefunded',
];

const pickFields = (value, names) =>
  Object.fromEntries(names.map(name => [name, value[name]]));
const mapValues = (entries, transform) =>
  Object.fromEntries(
    [...entries].map(([id, value]) => [id, transform(value, id)]),
  );

export function computeExpectedFigures(records, role = 'owner') {
  const {facts, sales, products, entities} = replayRecords(records);
  // An edit can exist without the patch that created and named its entity.
  const listEntities = kind =>
    Object.entries(entities[kind] ?? {}).filter(([, {name}]) => name);
  const memberFigures = {
    products: mapValues(
      listEntities('product'),
      ({name, sellPrice = 0}, id) => ({
        name,
        sellPrice,
        stock: products[id]?.stock ?? 0,
      }),
    ),
    sales: mapValues(Object.entries(sales), describeSale),
    debts: mapValues(listEntities('customer'), (_, id) =>
      sum(
        Object.values(sales)
          .filter(sale => sale.record.customerId === id)
          .map(sale => describeSale(sale).owed),
      ),
    ),
    days: sumFactsBy(facts, 'day', DAY_AMOUNTS),
    productSales: sumFactsBy(facts, 'productId', ['itemQty', 'revenue']),
    stockFlows: sumFactsBy(facts, 'productId', [
      'stockSold',
      'stockPurchased',
      'stockAdjusted',
      'stockTransferred',
    ]),
  };
  if (role !== 'owner') {
    return memberFigures;
  }
  const cash = sumFactsBy(facts, 'cashBookId', ['cash']);
  return {
    ...memberFigures,
    costs: mapValues(
      listEntities('product'),
      (_, id) => products[id]?.cost ?? null,
    ),
    cash: mapValues(
      listEntities('cashBook'),
      (_, id) =>
        (entities.openingBalance?.[id]?.amount ?? 0) + (cash[id]?.cash ?? 0),
    ),
    dailyCosts: sumFactsBy(facts, 'day', ['costOfGoods', 'stockLoss']),
    productCosts: sumFactsBy(facts, 'productId', ['costOfGoods']),
    profit: sumFacts(facts, PROFIT_AMOUNTS),
  };
}

export async function readFigures(context) {
  const {view} = context;
  const readRows = async (totals, transform) => {
    const result = await view.readTotals(totals);
    return dropZeroRows(
      result.listKeys().map(key => [key, transform(result.getRow(key))]),
    );
  };
  const {rows: groups} = await view.readPage(GROUPS.sales, {limit: Infinity});
  const states = groups.flatMap(group => deriveSaleState(group.records) ?? []);
  const memberFigures = {
    products: mapValues(
      view.getTable(TABLES.products),
      ({name, sellPrice}, id) => ({
        name,
        sellPrice,
        stock: getStockLevel(context, id),
      }),
    ),
    sales: Object.fromEntries(
      states.map(state => [state.root.id, pickFields(state, SALE_FIELDS)]),
    ),
    debts: mapValues(view.getTable(TABLES.customers), (_, id) =>
      getCustomerDebt(context, id),
    ),
    days: await readRows(TOTALS.dailySales, row =>
      pickFields(row, DAY_AMOUNTS),
    ),
    productSales: await readRows(TOTALS.productSales, ({qty, revenue}) => ({
      itemQty: qty,
      revenue,
    })),
    stockFlows: await readRows(TOTALS.stockFlows, row => ({
      stockSold: row.sold,
      stockPurchased: row.purchased,
      stockAdjusted: row.adjusted,
      stockTransferred: row.transferred,
    })),
  };
  if (context.access.role !== 'owner') {
    return memberFigures;
  }
  return {
    ...memberFigures,
    costs: mapValues(view.getTable(TABLES.products), (_, id) =>
      getAverageCost(context, id),
    ),
    cash: mapValues(view.getTable(TABLES.cashBooks), (_, id) =>
      getBookBalance(context, id),
    ),
    dailyCosts: await readRows(TOTALS.dailyCosts, row =>
      pickFields(row, ['costOfGoods', 'stockLoss']),
    ),
    productCosts: await readRows(TOTALS.productCostOfGoods, row => row),
    profit: pickFields(await getProfitAndLoss(context), PROFIT_AMOUNTS),
  };
}
