import {dequal} from 'dequal/lite';
import {DAY_MS, getDayStart, toBusinessDay} from '../domain/day';
import {getPositionKey} from '../domain/position';
import type {Day, Position} from '../models/common.model';
import {getOrInsert} from '../utils/collections';
import type {
  Amounts,
  ListDefinition,
  TableDefinition,
  TotalsDefinition,
} from './definitions';
import {DEFAULT_LIST_KEY} from './partition';
import {TotalsTable} from './totals-table';

export interface ListChange<Row extends Position> {
  removed: Map<string, Row>;
  added: Row[];
}

export interface TotalsChange {
  totals: TotalsDefinition<string>;
  day: Day;
  employeeId: string;
  deltas: TotalsTable<string, string>;
}

export interface TableChange {
  table: TableDefinition<unknown>;
  rowKey: string;
  update(value: unknown): unknown;
}

/**
 * Collects what records mean for one partition's lists, tables and totals. A
 * projection posts a group of records as a whole; when the group changes, its
 * old postings are reversed and its new ones added. The result therefore
 * depends on which records there are, not on the order in which they came.
 */
export class Postings {
  readonly listChanges = new Map<
    ListDefinition<Position>,
    Map<string, ListChange<Position>>
  >();
  readonly totalsChanges: TotalsChange[] = [];
  readonly tableChanges: TableChange[] = [];
  /** Indexes `totalsChanges` by day and employee. */
  private readonly totalsChangesByDay = new Map<
    Day,
    Map<string, TotalsChange[]>
  >();
  private sign: 1 | -1 = 1;
  private lastDay = {startAt: -Infinity, day: ''};

  constructor(private readonly utcOffsetMinutes: number) {}

  /** Undoes whatever `post` posts. */
  reverse(post: () => void): void {
    this.sign = -1;
    post();
    this.sign = 1;
  }

  getDay(at: number): Day {
    if (at < this.lastDay.startAt || at >= this.lastDay.startAt + DAY_MS) {
      const day = toBusinessDay(at, this.utcOffsetMinutes);
      this.lastDay = {startAt: getDayStart(day, this.utcOffsetMinutes), day};
    }
    return this.lastDay.day;
  }

  addRow<Row extends Position>(
    list: ListDefinition<Row>,
    row: Row,
    listKey = DEFAULT_LIST_KEY,
  ): void {
    const changes = getOrInsert(
      this.listChanges,
      list,
      () => new Map<string, ListChange<Position>>(),
    );
    const {removed, added} = getOrInsert(changes, listKey, () => ({
      removed: new Map(),
      added: [],
    }));
    if (this.sign === -1) {
      removed.set(getPositionKey(row), row);
    } else if (
      removed.size > 0 &&
      dequal(removed.get(getPositionKey(row)), row)
    ) {
      // A payment on an old sale must not replay the ledgers of its products.
      removed.delete(getPositionKey(row));
    } else {
      added.push(row);
    }
  }

  addTotals<Column extends string>(
    totals: TotalsDefinition<Column>,
    {at, employeeId}: {at: number; employeeId: string},
    rowKey: string,
    amounts: Partial<Amounts<NoInfer<Column>>>,
  ): void {
    const {deltas} = this.getTotalsChange(totals, this.getDay(at), employeeId);
    deltas.addRow(rowKey, amounts, this.sign);
  }

  /** For totals that are keyed by day. */
  addDailyTotals<Column extends string>(
    totals: TotalsDefinition<Column>,
    origin: {at: number; employeeId: string},
    amounts: Partial<Amounts<Column>>,
  ): void {
    this.addTotals(totals, origin, this.getDay(origin.at), amounts);
  }

  /** `update` returns the row's new value, or undefined to remove it. */
  updateValue<Value>(
    table: TableDefinition<Value>,
    rowKey: string,
    update: (value: Value | undefined, sign: 1 | -1) => Value | undefined,
  ): void {
    const {sign} = this;
    this.tableChanges.push({
      table,
      rowKey,
      update: (value: Value | undefined) => update(value, sign),
    });
  }

  setValue<Value>(
    table: TableDefinition<Value>,
    rowKey: string,
    value: Value | undefined,
  ): void {
    this.updateValue(table, rowKey, (_, sign) =>
      sign === 1 ? value : undefined,
    );
  }

  addBalance(
    table: TableDefinition<number>,
    rowKey: string,
    amount: number,
  ): void {
    if (amount !== 0) {
      this.updateValue(
        table,
        rowKey,
        (balance = 0, sign) => balance + sign * amount || undefined,
      );
    }
  }

  private getTotalsChange(
    totals: TotalsDefinition<string>,
    day: Day,
    employeeId: string,
  ): TotalsChange {
    const changes = this.totalsChangesByDay.get(day)?.get(employeeId) ?? [];
    for (let index = 0; index < changes.length; index++) {
      if (changes[index]?.totals === totals) {
        return changes[index] as TotalsChange;
      }
    }
    const deltas = new TotalsTable<string, string>(totals.columns);
    const change = {totals, day, employeeId, deltas};
    getOrInsert(this.totalsChangesByDay, day, () => new Map()).set(employeeId, [
      ...changes,
      change,
    ]);
    this.totalsChanges.push(change);
    return change;
  }
}
