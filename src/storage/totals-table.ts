import type {Amounts} from './definitions';
import {getShardIndex} from './partition';
import type {Serializable} from './transaction';

type StoredTable = [rowKeys: string[], amounts: number[][]];

/** Indexing the row keys costs about as much as this many scans of them. */
const MAX_SCAN_COUNT = 6;

/** Unlike `flat`, `concat` copies whole arrays at once. */
function concatArrays<Item>(arrays: readonly Item[][]): Item[] {
  return ([] as Item[]).concat(...arrays);
}

function sumAmounts(amounts: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < amounts.length; index++) {
    sum += amounts[index] as number;
  }
  return sum;
}

/**
 * Additive amounts by row key. A row whose amounts are all 0 may be absent. It is
 * stored by column, so that JSON.parse alone gives the form that is read.
 */
export class TotalsTable<Column extends string> implements Serializable {
  private rowIndexes: Map<string, number> | undefined;
  private scannedRowCount = 0;
  /** Where the rows of each parsed shard began. It only shortens scans. */
  private readonly shardStarts = [0];

  constructor(
    private readonly columns: readonly Column[],
    private readonly rowKeys: string[] = [],
    /** One array per column, in the order of `rowKeys`. */
    private readonly amounts: number[][] = columns.map(() => []),
  ) {}

  /** Joins stored tables. No row key may be in two of `texts`. */
  static parse<Column extends string>(
    columns: readonly Column[],
    texts: readonly (string | null | undefined)[],
  ): TotalsTable<Column> {
    const shards = texts.map((text): StoredTable | undefined =>
      text ? JSON.parse(text) : undefined,
    );
    if (shards.length <= 1) {
      return new TotalsTable(columns, shards[0]?.[0], shards[0]?.[1]);
    }
    const table = new TotalsTable(
      columns,
      concatArrays(shards.map(shard => shard?.[0] ?? [])),
      columns.map((_, index) =>
        concatArrays(shards.map(shard => shard?.[1][index] ?? [])),
      ),
    );
    let start = 0;
    shards.forEach((shard, index) => {
      table.shardStarts[index] = start;
      start += shard?.[0].length ?? 0;
    });
    return table;
  }

  serialize(): string {
    return JSON.stringify([this.rowKeys, this.amounts]);
  }

  listKeys(): string[] {
    return this.rowKeys.slice();
  }

  /** Returns one column, in the order of `listKeys`. */
  listAmounts(column: Column): readonly number[] {
    return this.amounts[this.columns.indexOf(column)] as number[];
  }

  hasRow(rowKey: string): boolean {
    return this.findRowIndex(rowKey) !== -1;
  }

  getRow(rowKey: string): Amounts<Column> {
    const rowIndex = this.findRowIndex(rowKey);
    return this.mapColumns(amounts =>
      rowIndex === -1 ? 0 : (amounts[rowIndex] as number),
    );
  }

  sumRows(): Amounts<Column> {
    return this.mapColumns(sumAmounts);
  }

  /** Ignores the keys of `amounts` that are not columns. */
  addRow(
    rowKey: string,
    amounts: Partial<Amounts<Column>>,
    sign: 1 | -1 = 1,
  ): void {
    const rowIndex = this.getOrInsertRow(rowKey);
    for (const column in amounts) {
      const columnIndex = this.columns.indexOf(column);
      if (columnIndex !== -1) {
        const sums = this.amounts[columnIndex] as number[];
        (sums[rowIndex] as number) += sign * (amounts[column] ?? 0);
      }
    }
  }

  addTable(source: TotalsTable<Column>): void {
    source.rowKeys.forEach((rowKey, index) =>
      this.addTableRow(rowKey, source, index),
    );
  }

  /** Adds the row of `source` at `sourceIndex` to that of `rowKey`, and removes a row that becomes all 0. */
  addTableRow(
    rowKey: string,
    source: TotalsTable<Column>,
    sourceIndex: number,
  ): void {
    const rowIndex = this.getOrInsertRow(rowKey);
    let isZero = true;
    for (let index = 0; index < this.amounts.length; index++) {
      const sums = this.amounts[index] as number[];
      const deltas = source.amounts[index] as number[];
      const sum = (sums[rowIndex] as number) + (deltas[sourceIndex] as number);
      sums[rowIndex] = sum;
      isZero &&= sum === 0;
    }
    if (isZero) {
      this.removeRow(rowKey, rowIndex);
    }
  }

  /** The last row moves to `rowIndex`. */
  private removeRow(rowKey: string, rowIndex: number): void {
    this.rowIndexes?.set(this.rowKeys.at(-1) as string, rowIndex);
    this.rowIndexes?.delete(rowKey);
    for (const values of [this.rowKeys, ...this.amounts]) {
      values.copyWithin(rowIndex, -1).pop();
    }
  }

  private getOrInsertRow(rowKey: string): number {
    let rowIndex = this.findRowIndex(rowKey);
    if (rowIndex === -1) {
      rowIndex = this.rowKeys.length;
      this.rowIndexes?.set(rowKey, rowIndex);
      this.rowKeys.push(rowKey);
      this.amounts.forEach(amounts => amounts.push(0));
    }
    return rowIndex;
  }

  /** Returns -1 if there is no such row. */
  private findRowIndex(rowKey: string): number {
    if (!this.rowIndexes) {
      const {rowKeys} = this;
      if (this.scannedRowCount <= MAX_SCAN_COUNT * rowKeys.length) {
        return this.scanRowKeys(rowKey);
      }
      this.rowIndexes = new Map();
      for (let index = 0; index < rowKeys.length; index++) {
        this.rowIndexes.set(rowKeys[index] as string, index);
      }
    }
    return this.rowIndexes.get(rowKey) ?? -1;
  }

  private scanRowKeys(rowKey: string): number {
    const {rowKeys, shardStarts} = this;
    const start = shardStarts[getShardIndex(rowKey, shardStarts.length)] ?? 0;
    const index = rowKeys.indexOf(rowKey, start);
    this.scannedRowCount += index === -1 ? rowKeys.length : index - start;
    return index === -1 ? rowKeys.lastIndexOf(rowKey, start) : index;
  }

  private mapColumns(
    getAmount: (amounts: readonly number[]) => number,
  ): Amounts<Column> {
    const row = {} as Amounts<Column>;
    this.columns.forEach((column, index) => {
      row[column] = getAmount(this.amounts[index] as number[]);
    });
    return row;
  }
}
