import {getMonthRange, splitIntoPeriods} from '../domain/day';
import type {DayRange} from '../models/common.model';
import {readValues} from './bulk-operations';
import type {Amounts, TotalsDefinition} from './definitions';
import {ALL_EMPLOYEES} from './partition';
import type {StoreEngine} from './store-engine';

export interface TotalsQuery {
  /** All days when absent. */
  range?: DayRange;
  /** All employees when absent. */
  employeeId?: string;
}

/** Totals over a range. A row whose amounts are all 0 may be absent. */
export class TotalsResult<Column extends string> {
  constructor(
    private readonly columns: readonly Column[],
    private readonly rows: ReadonlyMap<string, readonly number[]>,
  ) {}

  listKeys(): string[] {
    return Array.from(this.rows.keys());
  }

  /** Returns one column, in the order of `listKeys`. */
  listAmounts(column: Column): number[] {
    const index = this.columns.indexOf(column);
    return Array.from(this.rows.values()).map(amounts => amounts[index] ?? 0);
  }

  hasRow(rowKey: string): boolean {
    return this.rows.has(rowKey);
  }

  getRow(rowKey: string): Amounts<Column> {
    return this.nameColumns(this.rows.get(rowKey) ?? []);
  }

  sumRows(): Amounts<Column> {
    const sums = this.columns.map(() => 0);
    this.rows.forEach(amounts => addAmounts(sums, amounts));
    return this.nameColumns(sums);
  }

  private nameColumns(amounts: readonly number[]): Amounts<Column> {
    const named = {} as Amounts<Column>;
    this.columns.forEach((column, index) => {
      named[column] = amounts[index] ?? 0;
    });
    return named;
  }
}

function addAmounts(sums: number[], amounts: readonly number[]): void {
  for (let index = 0; index < amounts.length; index++) {
    (sums[index] as number) += amounts[index] as number;
  }
}

/** Where a range reaches past the posted days, its edge month can be read whole. */
function listPeriods(range: DayRange, posted: DayRange): string[] {
  return splitIntoPeriods({
    from:
      range.from <= posted.from ? getMonthRange(posted.from).from : range.from,
    to: range.to >= posted.to ? getMonthRange(posted.to).to : range.to,
  });
}

export async function readTotals<Column extends string>(
  engine: StoreEngine,
  userId: string,
  totals: TotalsDefinition<Column>,
  query: TotalsQuery,
): Promise<TotalsResult<Column>> {
  const {postedDays} = engine.metadata;
  const periods = postedDays
    ? listPeriods(query.range ?? postedDays, postedDays)
    : [];
  const keys = totals.scopes.flatMap(scope =>
    periods.flatMap(period =>
      engine
        .getPartition(scope, userId)
        .getTotalsShards(totals, query.employeeId ?? ALL_EMPLOYEES, period)
        .listKeys(),
    ),
  );
  const texts = await readValues(engine.storage, keys);

  const rows = new Map<string, number[]>();
  for (const key of keys) {
    const entries: [string, number[]][] = JSON.parse(texts[key] ?? '[]');
    // Indexed access: destructuring runs the iterator protocol, which is slow without a JIT.
    entries.forEach(entry => {
      const sums = rows.get(entry[0]);
      if (sums) {
        addAmounts(sums, entry[1]);
      } else {
        rows.set(entry[0], entry[1]);
      }
    });
  }
  return new TotalsResult(totals.columns, rows);
}
