import {assertPermission, hasPermission} from '../domain/permissions';
import {
  comparePositions,
  getPosition,
  ID_UPPER_BOUND,
} from '../domain/position';
import {parseReceiptNumber} from '../domain/receipt-number';
import {
  getSaleFacets,
  listConditions,
  matchesSaleFilter,
  type SaleFacets,
  type SaleFilter,
} from '../domain/sale-filter';
import {
  deriveSaleState,
  type SaleRecord,
  type SaleState,
} from '../domain/sale-state';
import type {Day, Money, Position} from '../models/common.model';
import type {ListDefinition} from '../storage/definitions';
import {
  CUSTOMER_SALES,
  EMPLOYEE_SALES,
  getMethodListKey,
  METHOD_SALES,
  RECEIPT_INDEX,
  STATUS_SALES,
} from '../storage/lists';
import {MAX_POSITION} from '../storage/paged-list';
import {
  DEFAULT_PAGE_SIZE,
  type Page,
  type PageRequest,
} from '../storage/read-page';
import {GROUPS} from '../storage/record-groups';
import type {ListQuery} from '../storage/store-view';
import {TABLES} from '../storage/tables';
import {TOTALS} from '../storage/totals';
import type {StoreContext} from './store-context';

/** A sale or opening debt as it stands now, with every record of it. */
export interface StoredSale extends SaleState {
  records: SaleRecord[];
}

/** Leaves out a group whose sale has not arrived. */
function deriveSales(groups: readonly SaleRecord[][]): StoredSale[] {
  return groups.flatMap(records => {
    const state = deriveSaleState(records);
    return state ? {...state, records} : [];
  });
}

export async function readSales(
  {view}: StoreContext,
  positions: readonly Position[],
): Promise<StoredSale[]> {
  return deriveSales(await view.readGroups(GROUPS.sales, positions));
}

async function readFacetIndex(
  context: StoreContext,
  index: ListDefinition<SaleFacets>,
  query: ListQuery<SaleFacets>,
): Promise<Page<StoredSale>> {
  const {rows, nextCursor} = await context.view.readPage(index, query);
  return {rows: await readSales(context, rows), nextCursor};
}

/** Returns every sale at the times in one page of `index`, also those of other list keys. */
async function readTimeIndex(
  {view}: StoreContext,
  index: ListDefinition<Position>,
  query: ListQuery<Position>,
): Promise<Page<StoredSale>> {
  const {rows, nextCursor} = await view.readPage(index, query);
  const groups = await view.readGroupsAt(
    GROUPS.sales,
    rows.map(row => row.at),
  );
  const start = query.cursor ?? MAX_POSITION;
  return {
    rows: deriveSales(
      groups
        .filter(group => comparePositions(group, start) <= 0)
        .map(group => group.records),
    ),
    nextCursor: nextCursor && {at: nextCursor.at, id: ID_UPPER_BOUND},
  };
}

/** Reads the narrowest index that `filter` selects, or else all sales. */
async function readCandidates(
  context: StoreContext,
  filter: SaleFilter,
  request: PageRequest,
): Promise<Page<StoredSale>> {
  const {range, status, employeeId, customerId, methodId} = filter;
  const query = {...request, range};
  const facetQuery = {
    ...query,
    filter: (facets: SaleFacets) => matchesSaleFilter(facets, filter),
  };
  if (customerId) {
    return readFacetIndex(context, CUSTOMER_SALES, {
      ...facetQuery,
      listKeys: [customerId],
    });
  }
  if (status && status !== 'paid') {
    return readFacetIndex(context, STATUS_SALES, {
      ...facetQuery,
      listKeys: listConditions(status),
    });
  }
  if (methodId) {
    return readTimeIndex(context, METHOD_SALES, {
      ...query,
      listKeys: [getMethodListKey(methodId, employeeId)],
    });
  }
  if (employeeId) {
    return readTimeIndex(context, EMPLOYEE_SALES, {
      ...query,
      listKeys: [employeeId],
    });
  }
  const page = await context.view.readPage(GROUPS.sales, query);
  return {...page, rows: deriveSales(page.rows.map(group => group.records))};
}

/** Lists sales newest first. Every member may list those of one customer. */
export async function listSales(
  context: StoreContext,
  filter: SaleFilter = {},
  {cursor = null, limit = DEFAULT_PAGE_SIZE}: PageRequest = {},
): Promise<Page<StoredSale>> {
  if (!filter.customerId && !hasPermission(context.access, 'salesReports')) {
    assertPermission(context.access, 'transactions');
  }
  // Most sales are paid, so that status has no index and is tested on the loaded sales.
  let matches: StoredSale[] = [];
  let readCursor = cursor;
  do {
    const page = await readCandidates(context, filter, {
      cursor: readCursor,
      limit,
    });
    matches = matches.concat(
      page.rows.filter(sale => matchesSaleFilter(getSaleFacets(sale), filter)),
    );
    readCursor = page.nextCursor;
  } while (readCursor && matches.length < limit);
  const nextMatch = matches[limit];
  return {
    rows: matches.slice(0, limit),
    nextCursor: nextMatch ? getPosition(nextMatch.root) : readCursor,
  };
}

/** Finds `A-0143`, or with `143` that number of every phone, newest first. */
export async function findSalesByNumber(
  context: StoreContext,
  text: string,
): Promise<StoredSale[]> {
  assertPermission(context.access, 'transactions');
  const receiptNumber = parseReceiptNumber(text);
  if (!receiptNumber) {
    return [];
  }
  const {view} = context;
  const {deviceCode, sequence} = receiptNumber;
  await view.flush();
  const listKeys = deviceCode
    ? [deviceCode]
    : [...view.getTable(TABLES.receiptRanges).keys()];
  const {rows} = await view.readPage(RECEIPT_INDEX, {
    listKeys,
    cursor: {at: sequence, id: ''},
    order: 'oldestFirst',
    limit: Math.max(DEFAULT_PAGE_SIZE, listKeys.length),
  });
  const times = new Set(
    rows.filter(row => row.at === sequence).map(row => Number(row.id)),
  );
  const groups = await view.readGroupsAt(
    GROUPS.sales,
    [...times].sort((a, b) => b - a),
  );
  return deriveSales(groups.map(group => group.records)).filter(
    ({root}) =>
      root.kind === 'sale' &&
      root.sequence === sequence &&
      listKeys.includes(root.deviceCode),
  );
}

export async function getDayRevenue(
  context: StoreContext,
  day: Day,
): Promise<Money> {
  assertPermission(context.access, 'salesReports');
  const totals = await context.view.readTotals(TOTALS.dailySales, {
    range: {from: day, to: day},
  });
  return totals.sumRows().revenue;
}
