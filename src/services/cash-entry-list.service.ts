import {assertPermission} from '../domain/permissions';
import {getPosition} from '../domain/position';
import type {Money, Position} from '../models/common.model';
import {ENTRY_ROWS, type EntryType, type RowSource} from '../storage/lists';
import type {CashEntryRecord} from '../storage/projections/cash-entry.projection';
import {
  mapPage,
  mergePages,
  type Page,
  type PageRequest,
} from '../storage/read-page';
import type {TotalsQuery, TotalsResult} from '../storage/read-totals';
import {GROUPS} from '../storage/record-groups';
import {TOTALS} from '../storage/totals';
import {deriveCashEntryState, type CashEntryState} from './cash-entry.service';
import {narrowToPage} from './day-ranges';
import type {StoreContext} from './store-context';

export const ENTRY_TYPES = ['income', 'expense'] as const;
export const CASH_ENTRY_TYPES = [
  ...ENTRY_TYPES,
  'capital_in',
  'capital_out',
  'transfer',
] as const;
export type CashEntryType = (typeof CASH_ENTRY_TYPES)[number];

export interface CashEntryFilter extends TotalsQuery {
  type?: CashEntryType;
  category?: string;
}

export interface CashEntryItem extends Position {
  type: CashEntryType;
  /** Null for the owner's own money and for a transfer. */
  category: string | null;
  cashBookId: string | null;
  targetBookId?: string;
  amount: Money;
  note: string;
  employeeId: string;
  photoCount: number;
  isCancelled: boolean;
  source: RowSource;
}

export function getCashEntryType(
  entry: CashEntryState['entry'],
): CashEntryType {
  return entry.kind === 'bookTransfer' ? 'transfer' : entry.type;
}

/** Returns no item while a cancellation's entry has not arrived. */
function createItems(records: readonly CashEntryRecord[]): CashEntryItem[] {
  const state = deriveCashEntryState(records);
  if (!state) {
    return [];
  }
  const {entry} = state;
  const {cashBookId, amount, note, employeeId} = entry;
  const position = getPosition(entry);
  return [
    {
      ...position,
      type: getCashEntryType(entry),
      category: entry.kind === 'cashEntry' ? entry.category : null,
      cashBookId,
      targetBookId:
        entry.kind === 'bookTransfer' ? entry.targetBookId : undefined,
      amount,
      note,
      employeeId,
      photoCount: entry.kind === 'cashEntry' ? entry.attachmentIds.length : 0,
      isCancelled: state.cancellation !== null,
      source: {...position, group: 'cashEntries'},
    },
  ];
}

function matchesFilter(
  item: Pick<CashEntryItem, 'type' | 'category' | 'employeeId'>,
  {type, category, employeeId}: CashEntryFilter,
): boolean {
  return (
    (!type || item.type === type) &&
    (!category || item.category === category) &&
    (!employeeId || item.employeeId === employeeId)
  );
}

/**
 * Lists entries newest first, with cancelled ones and what was booked from
 * shifts. A cashier's phone holds only their own.
 */
export async function listCashEntries(
  context: StoreContext,
  filter: CashEntryFilter = {},
  request: PageRequest = {},
): Promise<Page<CashEntryItem>> {
  assertPermission(context.access, 'cashEntries');
  const {view} = context;
  const groups = await view.readPage(GROUPS.cashEntries, {
    ...request,
    range: filter.range,
    filter: ({records}) =>
      createItems(records).some(item => matchesFilter(item, filter)),
  });
  const pages = [
    {...groups, rows: groups.rows.flatMap(({records}) => createItems(records))},
  ];
  const range = narrowToPage(context, filter.range, groups);
  for (const type of ENTRY_TYPES) {
    const bookings = await view.readPage(ENTRY_ROWS, {
      ...request,
      range,
      listKeys: [type],
      filter: row =>
        row.source.group === 'shifts' && matchesFilter({...row, type}, filter),
    });
    pages.push(
      mapPage(bookings, row => ({
        ...row,
        type,
        photoCount: 0,
        isCancelled: false,
      })),
    );
  }
  return mergePages(pages, request.limit);
}

/** Sums the income and expenses that `listCashEntries` lists, whatever `filter.type`. */
export async function sumCashEntries(
  context: StoreContext,
  filter: CashEntryFilter,
): Promise<Record<EntryType, Money>> {
  assertPermission(context.access, 'cashEntries');
  const totals = await context.view.readTotals(TOTALS.entries, filter);
  return filter.category ? totals.getRow(filter.category) : totals.sumRows();
}

/** Lists the categories of `type` that have an amount, largest first. */
export function listCategoryAmounts(
  totals: TotalsResult<EntryType>,
  type: EntryType,
): {category: string; amount: Money}[] {
  return totals
    .listKeys()
    .sort()
    .map(category => ({category, amount: totals.getRow(category)[type]}))
    .filter(({amount}) => amount !== 0)
    .sort((a, b) => b.amount - a.amount);
}

/** Returns the categories that have ever been used, largest total first. */
export async function readUsedCategories(
  context: StoreContext,
): Promise<Record<EntryType, string[]>> {
  assertPermission(context.access, 'cashEntries');
  const totals = await context.view.readTotals(TOTALS.entries);
  const listCategories = (type: EntryType) =>
    listCategoryAmounts(totals, type).map(({category}) => category);
  return {income: listCategories('income'), expense: listCategories('expense')};
}
