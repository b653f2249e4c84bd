import {assertPermission, hasPermission} from '../domain/permissions';
import {comparePositions, getPosition} from '../domain/position';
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
import {
  CUSTOMER_SALES,
  EMPLOYEE_SALES,
  getMethodListKey,
  METHOD_SALES,
  RECEIPT_INDEX,
  STATUS_SALES,
} from '../storage/lists';
import {
  DEFAULT_PAGE_SIZE,
  type Page,
  type PageRequest,
} from '../storage/read-page';
import {GROUPS} from '../storage/record-groups';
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

/** Reads the narrowest index that `filter` selects, if it selects any. */
function readIndexPage(
  {view}: StoreContext,
  filter: SaleFilter,
  request: PageRequest,
): Promise<Page<Position>> | undefined {
  const {range, status, employeeId, customerId, methodId} = filter;
  const query = {...request, range};
  const facetQuery = {
    ...query,
    filter: (facets: SaleFacets) => matchesSaleFilter(facets, filter),
  };
  if (customerId) {
    return view.readPage(CUSTOMER_SALES, {
      ...facetQuery,
      listKeys: [customerId],
    });
  }
  if (status && status !== 'paid') {
    return view.readPage(STATUS_SALES, {
      ...facetQuery,
      listKeys: listConditions(status),
    });
  }
  if (methodId) {
    return view.readPage(METHOD_SALES, {
      ...query,
      listKeys: [getMethodListKey(methodId, employeeId)],
    });
  }
  if (employeeId) {
    return view.readPage(EMPLOYEE_SALES, {...query, listKeys: [employeeId]});
  }
  return undefined;
}

async function readCandidates(
  context: StoreContext,
  filter: SaleFilter,
  request: PageRequest,
): Promise<Page<StoredSale>> {
  const indexPage = await readIndexPage(context, filter, request);
  if (indexPage) {
    return {...indexPage, rows: await readSales(context, indexPage.rows)};
  }
  const page = await context.view.readPage(GROUPS.sales, {
    ...request,
    range: filter.range,
  });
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
  const positions = rows
    .filter(row => row.at === sequence)
    .map(({saleAt, id}) => ({at: saleAt, id}));
  return readSales(context, positions.sort(comparePositions).reverse());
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
