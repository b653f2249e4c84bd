import {splitIntoPeriods} from '../domain/day';
import type {DayRange} from '../models/common.model';
import {readValues} from './bulk-operations';
import type {TotalsDefinition} from './definitions';
import {ALL_EMPLOYEES} from './partition';
import type {StoreEngine} from './store-engine';
import {TotalsTable} from './totals-table';

export interface TotalsQuery {
  /** All days when absent. */
  range?: DayRange;
  /** All employees when absent. */
  employeeId?: string;
}

/** Totals over a range. A row whose amounts are all 0 may be absent. */
export type TotalsResult<Column extends string> = Pick<
  TotalsTable<Column>,
  'listKeys' | 'listAmounts' | 'hasRow' | 'getRow' | 'sumRows'
>;

export interface TotalsRequest extends TotalsQuery {
  definitions: readonly TotalsDefinition<string>[];
  /** Whether daily totals must have a row per day, rather than a row per whole year. */
  needsDays: boolean;
}

/** Returns a table for each of `definitions`, from one storage call. */
export async function readTotals(
  engine: StoreEngine,
  userId: string,
  {definitions, needsDays, range, employeeId = ALL_EMPLOYEES}: TotalsRequest,
): Promise<TotalsTable<string>[]> {
  const {postedDays} = engine.metadata;
  const periods = postedDays
    ? splitIntoPeriods(
        range ?? postedDays,
        postedDays,
        employeeId === ALL_EMPLOYEES && !needsDays ? 'year' : 'month',
      )
    : [];
  const allKeys: string[] = [];
  const reads = definitions.map(totals => {
    const keysByPeriod: string[][] = [];
    totals.scopes.forEach(scope => {
      const partition = engine.getPartition(scope, userId);
      periods.forEach(period => {
        const keys = partition
          .getTotalsShards(totals, employeeId, period)
          .listKeys();
        keysByPeriod.push(keys);
        allKeys.push(...keys);
      });
    });
    // Periods share no day, so daily totals are joined like shards.
    return {
      columns: totals.columns,
      keyGroups: totals.isDaily ? [keysByPeriod.flat()] : keysByPeriod,
    };
  });
  const texts = await readValues(engine.storage, allKeys);

  return reads.map(({columns, keyGroups}) => {
    const tables = keyGroups.map(keys =>
      TotalsTable.parse(
        columns,
        keys.map(key => texts[key]),
      ),
    );
    const sum = tables.pop() ?? new TotalsTable(columns);
    tables.forEach(table => sum.addTable(table));
    return sum;
  });
}
