import {calculateStockValue} from '../../../domain/average-cost';
import {hasPermission} from '../../../domain/permissions';
import {hasOwnStock} from '../../../domain/product';
import {createTextSearch} from '../../../domain/text-search';
import type {Money, Quantity} from '../../../models/common.model';
import type {Product} from '../../../models/product.model';
import type {TotalsQuery, TotalsResult} from '../../../storage/read-totals';
import {TABLES} from '../../../storage/tables';
import {TOTALS} from '../../../storage/totals';
import {sumBy} from '../../../utils/collections';
import {findLaterRange} from '../../day-ranges';
import {defineReport, pageItems} from '../report-builder';
import type {ReportRow} from '../report.types';

type StockFlows = TotalsResult<(typeof TOTALS.stockFlows.columns)[number]>;

function sortProductsByName(products: ReadonlyMap<string, Product>): Product[] {
  // Equal names go by id, so that every phone lists them in one order.
  const productsById = Array.from(products.keys())
    .sort()
    .map(id => products.get(id) as Product);
  const searchProducts = createTextSearch(productsById, ({name}) => name);
  return searchProducts('');
}

function getNetFlow(flows: StockFlows | null, productId: string): Quantity {
  if (!flows?.hasRow(productId)) {
    return 0;
  }
  const {sold, purchased, adjusted, transferred} = flows.getRow(productId);
  return sold + purchased + adjusted + transferred;
}

/** Each product's stock at both ends of the range, and what moved it in between. */
export const stockReport = defineReport({
  id: 'stock',
  permission: 'salesReports',
  async open(context, query, {t}) {
    const {view} = context;
    const {range, employeeId} = query;
    const readFlows = (flowQuery: TotalsQuery) =>
      view.readTotals(TOTALS.stockFlows, flowQuery);
    const flows = await readFlows(query);
    const storeFlows = employeeId ? await readFlows({range}) : flows;
    const laterRange = await findLaterRange(context, range);
    const laterFlows = laterRange && (await readFlows({range: laterRange}));
    // A copy, so that later pages agree with `flows` while sales go on.
    const stockLevels = new Map(view.getTable(TABLES.stockLevels));
    const isOwner = hasPermission(context.access, 'owner');
    const costs = isOwner ? view.getTable(TABLES.productCosts) : undefined;

    const getClosingStock = (productId: string): Quantity =>
      (stockLevels.get(productId) ?? 0) - getNetFlow(laterFlows, productId);

    function getStockValue(productId: string): Money | undefined {
      const cost = costs?.get(productId);
      return (
        cost &&
        calculateStockValue(
          Math.max(0, getClosingStock(productId)),
          cost.averageCost,
        )
      );
    }

    function createRow({id, name, sku, category, unit}: Product): ReportRow {
      const closingStock = getClosingStock(id);
      return {
        id,
        link: {type: 'product', productId: id},
        cells: {
          product: name,
          sku,
          category,
          unit,
          closingStock,
          openingStock: closingStock - getNetFlow(storeFlows, id),
          ...flows.getRow(id),
          unitCost: costs?.get(id)?.averageCost,
          stockValue: getStockValue(id),
        },
      };
    }

    const products = view
      .deriveFromTable(TABLES.products, sortProductsByName)
      .filter(
        product =>
          (!product.archived && hasOwnStock(product)) ||
          storeFlows.hasRow(product.id) ||
          flows.hasRow(product.id) ||
          getClosingStock(product.id) !== 0,
      );
    const stockValue = sumBy(products, ({id}) => getStockValue(id) ?? 0);
    const totals = flows.sumRows();
    return {
      figures: [
        isOwner && {id: 'stockValue', type: 'money', value: stockValue},
        {id: 'productCount', type: 'count', value: products.length},
        {
          id: 'outOfStockCount',
          type: 'count',
          value: products.filter(({id}) => getClosingStock(id) <= 0).length,
        },
      ],
      notes: [
        isOwner && laterRange !== null && t('notes.valuedAtCurrentCost'),
        !!employeeId && t('notes.stockOfWholeStore'),
      ],
      columns: [
        {id: 'product', type: 'text', placement: 'title'},
        {id: 'sku', type: 'text', placement: 'file'},
        {id: 'category', type: 'text', placement: 'subtitle'},
        {id: 'unit', type: 'text', placement: 'subtitle'},
        {id: 'closingStock', type: 'quantity'},
        isOwner && {id: 'unitCost', type: 'money', placement: 'file'},
        isOwner && {id: 'stockValue', type: 'money', total: stockValue},
        {id: 'openingStock', type: 'quantity'},
        {id: 'purchased', type: 'quantity', total: totals.purchased},
        {id: 'sold', type: 'quantity', total: totals.sold},
        {id: 'adjusted', type: 'quantity', total: totals.adjusted},
        {id: 'transferred', type: 'quantity', total: totals.transferred},
      ],
      ...pageItems(products, createRow),
    };
  },
});
