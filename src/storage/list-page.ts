import type {Position} from '../models/common.model';
import {splitIntoChunks} from '../utils/collections';
import type {RowCodec} from './codecs/row.codec';
import {PageDictionary} from './page-dictionary';
import type {Serializable} from './transaction';

export interface PageLayout<Row> {
  /** A page splits when its rows weigh more than this. */
  capacity: number;
  codec: RowCodec<Row>;
  /** Each row weighs 1 when absent. */
  getWeight?(row: Row): number;
}

type StoredHeader = [
  dictionarySize: number,
  baseTime: number,
  weight: number,
  droppedRowCount: number,
  lowerBound: Position | null,
];

/** ASCII's record separator, which JSON text never holds unescaped. */
const SEPARATOR = '\x1e';
/** The share of its capacity that a page keeps when it splits. */
const RETAINED_SHARE = 0.2;
/** The most of its capacity that a new page is given, so that a late row does not split it. */
const FILLED_SHARE = 0.9;

/**
 * One page of a `PagedList`: a header, a dictionary's values and rows. Each is a
 * text of its own and is parsed only when it is read, so adding a row does not cost
 * the whole page. A row is its time since `baseTime` followed by its codec's array.
 */
export class ListPage<Row extends Position> implements Serializable {
  /** The upper bound of the page before this one. */
  lowerBound: Position | null = null;
  private dictionary = new PageDictionary();
  private baseTime = 0;
  private weight = 0;
  /** Stored rows that were removed or replaced; `dictionary` still has their values. */
  private droppedRowCount = 0;
  /** At each index, at least one of these two has the row. */
  private texts: (string | undefined)[] = [];
  private rows: (Row | undefined)[] = [];

  private constructor(private readonly layout: PageLayout<Row>) {}

  /** A null `text` gives an empty page. */
  static parse<Row extends Position>(
    text: string | null,
    layout: PageLayout<Row>,
  ): ListPage<Row> {
    const page = new ListPage(layout);
    if (text) {
      const texts = text.split(SEPARATOR);
      const header: StoredHeader = JSON.parse(texts[0] as string);
      const firstRowIndex = 1 + header[0];
      page.baseTime = header[1];
      page.weight = header[2];
      page.droppedRowCount = header[3];
      page.lowerBound = header[4];
      page.dictionary = new PageDictionary(texts.slice(1, firstRowIndex));
      page.texts = texts.slice(firstRowIndex);
      page.rows = new Array(page.texts.length).fill(undefined);
    }
    return page;
  }

  serialize(): string {
    if (this.droppedRowCount > this.rowCount) {
      this.setRows(this.listRows());
    }
    for (
      let index = this.texts.indexOf(undefined);
      index !== -1;
      index = this.texts.indexOf(undefined, index)
    ) {
      this.texts[index] = this.serializeRow(this.getRow(index));
    }
    const header: StoredHeader = [
      this.dictionary.texts.length,
      this.baseTime,
      this.weight,
      this.droppedRowCount,
      this.lowerBound,
    ];
    return [JSON.stringify(header)]
      .concat(this.dictionary.texts, this.texts as string[])
      .join(SEPARATOR);
  }

  get rowCount(): number {
    return this.rows.length;
  }

  getRow(index: number): Row {
    return (this.rows[index] ??= this.parseRow(this.texts[index] as string));
  }

  /** Returns a row's `at` without parsing the row. */
  getTime(index: number): number {
    return this.rows[index]?.at ?? this.parseTime(this.texts[index] as string);
  }

  /** Returns the index of the first row that is not before `position`. */
  findInsertionIndex({at, id}: Position): number {
    let low = 0;
    let high = this.rowCount;
    // Most positions are new, so the last row is probed first.
    for (let probe = high - 1; low < high; probe = (low + high) >>> 1) {
      const time = this.getTime(probe);
      if (time === at ? this.getRow(probe).id < id : time < at) {
        low = probe + 1;
      } else {
        high = probe;
      }
    }
    return low;
  }

  insertRow(index: number, row: Row): void {
    if (this.rows.length === 0) {
      this.baseTime = row.at;
    }
    this.weight += this.getWeight(row);
    this.texts.splice(index, 0, undefined);
    this.rows.splice(index, 0, row);
  }

  replaceRow(index: number, row: Row): void {
    this.dropRow(index);
    this.weight += this.getWeight(row);
    this.texts[index] = undefined;
    this.rows[index] = row;
  }

  removeRow(index: number): void {
    this.dropRow(index);
    this.texts.splice(index, 1);
    this.rows.splice(index, 1);
  }

  /** A page over capacity keeps its newest rows. Returns the new pages that hold the others. */
  split(): {page: ListPage<Row>; upperBound: Position}[] {
    const {capacity, getWeight} = this.layout;
    if (this.weight <= capacity) {
      return [];
    }
    const rows = this.listRows();
    const [retainedRows = []] = splitIntoChunks(
      [...rows].reverse(),
      capacity * RETAINED_SHARE,
      getWeight,
    );
    this.setRows(rows.splice(rows.length - retainedRows.length));
    return splitIntoChunks(rows, capacity * FILLED_SHARE, getWeight).map(
      movedRows => {
        const page = new ListPage(this.layout);
        page.setRows(movedRows);
        page.lowerBound = this.lowerBound;
        const {at, id} = movedRows[movedRows.length - 1] as Row;
        this.lowerBound = {at, id};
        return {page, upperBound: {at, id}};
      },
    );
  }

  private getWeight(row: Row): number {
    return this.layout.getWeight?.(row) ?? 1;
  }

  private dropRow(index: number): void {
    this.weight -= this.getWeight(this.getRow(index));
    if (this.texts[index] !== undefined) {
      this.droppedRowCount++;
    }
  }

  private listRows(): Row[] {
    return this.rows.map((_, index) => this.getRow(index));
  }

  /** Starts a new dictionary. */
  private setRows(rows: readonly Row[]): void {
    this.dictionary = new PageDictionary();
    this.droppedRowCount = 0;
    this.weight = 0;
    this.texts = [];
    this.rows = [];
    rows.forEach((row, index) => this.insertRow(index, row));
  }

  private serializeRow(row: Row): string {
    const stored = this.layout.codec.encode(row, this.dictionary);
    return `${row.at - this.baseTime}${JSON.stringify(stored)}`;
  }

  private parseRow(text: string): Row {
    return this.layout.codec.decode(
      this.parseTime(text),
      JSON.parse(text.slice(text.indexOf('['))),
      this.dictionary,
    );
  }

  private parseTime(text: string): number {
    return this.baseTime + parseInt(text, 10);
  }
}
