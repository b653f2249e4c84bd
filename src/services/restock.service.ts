import {addDays, countDays} from '../domain/day';
import {assertPermission} from '../domain/permissions';
import {hasOwnStock} from '../domain/product';
import {
  calculateDaysLeft,
  calculateShortfall,
  roundUpToUnits,
  SALES_WINDOW_DAY_COUNT,
  selectOrderUnit,
  type Demand,
} from '../domain/restock';
import type {Money, Quantity} from '../models/common.model';
import type {Supplier} from '../models/contact.model';
import type {ExtraUnit, Product} from '../models/product.model';
import {TABLES} from '../storage/tables';
import {TOTALS} from '../storage/totals';
import {groupBy} from '../utils/collections';
import {searchProducts} from './catalogue.service';
import {getStockLevel} from './product.service';
import {estimateUnitCost, readLastPurchases} from './purchase-list.service';
import {getToday, type StoreContext} from './store-context';

/** One busy day in a new store must not be taken for its daily speed. */
const MIN_SALES_DAY_COUNT = 7;

export interface RestockItem {
  product: Product;
  stock: Quantity;
  daysLeft: number | null;
  /** The unit of `qty` and `unitCost`; the base unit when absent. */
  extraUnit?: ExtraUnit;
  qty: Quantity;
  unitCost: Money | null;
  /** Null if the last purchase named none or an archived one, or there was no purchase. */
  supplier: Supplier | null;
}

export interface RestockGroup {
  supplier: Supplier | null;
  items: RestockItem[];
}

async function listDueProducts(
  context: StoreContext,
): Promise<{product: Product; demand: Demand}[]> {
  const today = getToday(context);
  const range = {from: addDays(today, 1 - SALES_WINDOW_DAY_COUNT), to: today};
  // Unlike `productSales`, stock flows include what was sold inside bundles.
  const flows = await context.view.readTotals(TOTALS.stockFlows, {range});
  const dailySales = await context.view.readTotals(TOTALS.dailySales, {range});
  const [firstSaleDay = today] = dailySales.listKeys().sort();
  const dayCount = Math.max(
    MIN_SALES_DAY_COUNT,
    countDays({from: firstSaleDay, to: today}),
  );
  return searchProducts(context, '')
    .filter(hasOwnStock)
    .map(product => ({
      product,
      demand: {
        stock: getStockLevel(context, product.id),
        minStock: product.minStock,
        soldQty: Math.max(0, -flows.getRow(product.id).sold),
        dayCount,
      },
    }))
    .filter(({demand}) => calculateShortfall(demand) > 0);
}

function getUrgencyRank({stock, daysLeft}: RestockItem): number {
  return stock <= 0 ? -1 : (daysLeft ?? Number.MAX_SAFE_INTEGER);
}

/** Groups what to buy by last supplier, most urgent first. Items with no supplier come last. */
export async function readRestockList(
  context: StoreContext,
): Promise<RestockGroup[]> {
  assertPermission(context.access, 'owner');
  const dueProducts = await listDueProducts(context);
  const lastPurchases = await readLastPurchases(
    context,
    dueProducts.map(({product}) => product.id),
  );
  const suppliers = context.view.getTable(TABLES.suppliers);
  const items = dueProducts.map(({product, demand}, index): RestockItem => {
    const lastPurchase = lastPurchases[index];
    const extraUnit = selectOrderUnit(
      product.extraUnits,
      lastPurchase?.unitFactor,
    );
    const supplier = suppliers.get(lastPurchase?.supplierId ?? '');
    return {
      product,
      stock: demand.stock,
      daysLeft: calculateDaysLeft(demand),
      extraUnit,
      qty: roundUpToUnits(calculateShortfall(demand), extraUnit?.factor),
      unitCost: estimateUnitCost(
        context,
        product.id,
        lastPurchase,
        extraUnit?.factor,
      ),
      supplier: supplier && !supplier.archived ? supplier : null,
    };
  });
  items.sort((a, b) => getUrgencyRank(a) - getUrgencyRank(b));
  return Array.from(
    groupBy(items, item => item.supplier),
    ([supplier, groupItems]) => ({supplier, items: groupItems}),
  ).sort((a, b) => Number(a.supplier === null) - Number(b.supplier === null));
}
