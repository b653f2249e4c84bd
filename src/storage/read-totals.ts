import {splitIntoPeriods} from '../domain/day';
import type {DayRange} from '../models/common.model';
import {readValues} from './bulk-operations';
import type {Amounts, TotalsDefinition} from './definitions';
import {ALL_EMPLOYEES, getProductsPerShard} from './partition';
import {listIdsByNumber} from './product-numbers';
import type {StoreEngine} from './store-engine';
import {TABLES} from './tables';
import {parseTotals} from './totals-format';
import {TotalsTable} from './totals-table';
import {findTableText} from './totals-value';

export interface TotalsQuery {
  /** All days when absent. */
  range?: DayRange;
  /** All employees when absent. */
  employeeId?: string;
}

/** Totals over a range. A row whose amounts are all 0 may be absent. */
export interface TotalsResult<Column extends string> {
  listKeys(): string[];
  getKey(rowIndex: number): string;
  /** Returns one column, in the order of `listKeys`. */
  listAmounts(column: Column): readonly number[];
  hasRow(rowKey: string): boolean;
  getRow(rowKey: string): Amounts<Column>;
  sumRows(): Amounts<Column>;
}

export interface TotalsRequest<Column extends string> extends TotalsQuery {
  totals: TotalsDefinition<Column>;
  /** Lets totals that are keyed by day have one row for a whole year. */
  isSummary?: boolean;
  /** Lets ranked totals leave out rows below the highest `TOP_ROW_COUNT`. */
  isTopOnly?: boolean;
}

/** Unlike `flat`, `concat` copies whole arrays at once. */
function concatArrays<Item>(arrays: readonly Item[][]): Item[] {
  return ([] as Item[]).concat(...arrays);
}

/** Returns the storage keys of a request, grouped so that no row key repeats within a group. */
function listKeyGroups(
  engine: StoreEngine,
  userId: string,
  {totals, range, employeeId = ALL_EMPLOYEES, isSummary}: TotalsRequest<string>,
): string[][] {
  const {postedDays} = engine.metadata;
  if (!postedDays) {
    return [];
  }
  const isDaily = totals.keyedBy === 'day';
  const hasYears = employeeId === ALL_EMPLOYEES && (isSummary || !isDaily);
  const periods = splitIntoPeriods(
    range ?? postedDays,
    postedDays,
    hasYears ? 'year' : 'month',
  );
  const productCount =
    totals.keyedBy === 'product'
      ? engine.getTables(engine.shared).getRows(TABLES.productNumbers).size
      : 1;

  const keyGroups: string[][] = [];
  totals.scopes.forEach(scope => {
    const partition = engine.getPartition(scope, userId);
    const getKey = (period: string, shardIndex = 0) =>
      partition.getTotalsKey(totals, employeeId, period, shardIndex);
    if (isDaily) {
      // Periods share no day.
      keyGroups.push(periods.map(period => getKey(period)));
      return;
    }
    periods.forEach(period => {
      const keys: string[] = [];
      while (keys.length * getProductsPerShard(period) < productCount) {
        keys.push(getKey(period, keys.length));
      }
      keyGroups.push(keys);
    });
  });
  return keyGroups;
}

function keyByProductId(
  engine: StoreEngine,
  table: TotalsTable<string, number>,
): TotalsResult<string> {
  const tables = engine.getTables(engine.shared);
  const numbers = tables.getRows(TABLES.productNumbers);
  const ids = tables.derive(TABLES.productNumbers, listIdsByNumber);
  const getNumber = (productId: string) => numbers.get(productId) ?? -1;
  return {
    listKeys: () => table.listKeys().map(number => ids[number] as string),
    getKey: rowIndex => ids[table.getKey(rowIndex)] as string,
    listAmounts: column => table.listAmounts(column),
    hasRow: productId => table.hasRow(getNumber(productId)),
    getRow: productId => table.getRow(getNumber(productId)),
    sumRows: () => table.sumRows(),
  };
}

/** Returns a result for each of `requests`, from one storage call. */
export async function readTotals(
  engine: StoreEngine,
  userId: string,
  requests: readonly TotalsRequest<string>[],
): Promise<TotalsResult<string>[]> {
  const keyGroups = requests.map(request =>
    listKeyGroups(engine, userId, request),
  );
  const texts = await readValues(
    engine.storage,
    concatArrays(concatArrays(keyGroups)),
  );

  return requests.map((request, index) => {
    const {totals, employeeId = ALL_EMPLOYEES, isTopOnly} = request;
    const groups = keyGroups[index] as string[][];
    // The top rows of a sum need not be top rows of its parts.
    const options = {isTopOnly: isTopOnly && groups.length === 1};
    const tables = groups.map(keys =>
      parseTotals(
        totals,
        keys.map(key => findTableText(texts[key], employeeId)),
        options,
      ),
    );
    const sum = tables.pop() ?? new TotalsTable(totals.columns);
    tables.forEach(table => sum.addTable(table));
    return totals.keyedBy === 'product'
      ? keyByProductId(engine, sum as TotalsTable<string, number>)
      : (sum as TotalsTable<string, string>);
  });
}
