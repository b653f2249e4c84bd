import type {Amounts} from './definitions';

export type RowKey = string | number;

/** Indexing the row keys costs about as much as this many scans of them. */
const MAX_SCAN_COUNT = 64;

function sumAmounts(amounts: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < amounts.length; index++) {
    sum += amounts[index] as number;
  }
  return sum;
}

/** Additive amounts by row key, held by column. A row whose amounts are all 0 may be absent. */
export class TotalsTable<Column extends string, Key extends RowKey = RowKey> {
  private rowIndexes: Map<Key, number> | undefined;
  private scanCount = 0;

  constructor(
    private readonly columns: readonly Column[],
    private readonly rowKeys: Key[] = [],
    /** One array per column, in the order of `rowKeys`. */
    private readonly amounts: number[][] = columns.map(() => []),
  ) {}

  listKeys(): Key[] {
    return this.rowKeys.slice();
  }

  getKey(rowIndex: number): Key {
    return this.rowKeys[rowIndex] as Key;
  }

  /** Returns one column, in the order of `listKeys`. */
  listAmounts(column: Column): readonly number[] {
    return this.amounts[this.columns.indexOf(column)] as number[];
  }

  hasRow(rowKey: Key): boolean {
    return this.findRowIndex(rowKey) !== -1;
  }

  getRow(rowKey: Key): Amounts<Column> {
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
    rowKey: Key,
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

  addTable(source: TotalsTable<Column, Key>): void {
    source.rowKeys.forEach((rowKey, index) =>
      this.addTableRow(rowKey, source, index),
    );
  }

  /** Adds the row of `source` at `sourceIndex` to that of `rowKey`, and removes a row that becomes all 0. */
  addTableRow(
    rowKey: Key,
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
  private removeRow(rowKey: Key, rowIndex: number): void {
    this.rowIndexes?.set(this.rowKeys.at(-1) as Key, rowIndex);
    this.rowIndexes?.delete(rowKey);
    for (const values of [this.rowKeys, ...this.amounts]) {
      values.copyWithin(rowIndex, -1).pop();
    }
  }

  private getOrInsertRow(rowKey: Key): number {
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
  private findRowIndex(rowKey: Key): number {
    if (!this.rowIndexes) {
      const {rowKeys} = this;
      if (this.scanCount++ < MAX_SCAN_COUNT) {
        return rowKeys.indexOf(rowKey);
      }
      this.rowIndexes = new Map();
      for (let index = 0; index < rowKeys.length; index++) {
        this.rowIndexes.set(rowKeys[index] as Key, index);
      }
    }
    return this.rowIndexes.get(rowKey) ?? -1;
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
