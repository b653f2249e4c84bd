import {comparePositions} from '../domain/position';
import type {Position} from '../models/common.model';
import {splitIntoChunks, sumBy} from '../utils/collections';
import {packRow, unpackRow, type RowFormat} from './row-format';
import type {Serializable} from './transaction';

export interface PageLayout {
  /** A page splits when it has more rows than this. */
  capacity: number;
  format: RowFormat;
}

/** ASCII's record separator, which JSON text never holds unescaped. */
const ROW_SEPARATOR = '\x1e';
/** A row counts towards a page's capacity once per this many characters. */
const ROW_UNIT_LENGTH = 1000;
/** The share of its capacity that a page keeps when it splits. */
const RETAINED_SHARE = 0.4;

function getTextWeight(text: string): number {
  return Math.ceil(text.length / ROW_UNIT_LENGTH);
}

/**
 * One page of a `PagedList`. Each row is a JSON text of its own and is parsed
 * only when it is read, so adding a row does not cost the whole page.
 */
export class ListPage<Row extends Position> implements Serializable {
  private readonly parsedRows: (Row | undefined)[];

  private constructor(
    private readonly layout: PageLayout,
    private readonly texts: string[],
    /** The upper bound of the page before this one. */
    public lowerBound: Position | null,
  ) {
    this.parsedRows = new Array(texts.length).fill(undefined);
  }

  /** A null `text` gives an empty page. */
  static parse<Row extends Position>(
    text: string | null,
    layout: PageLayout,
  ): ListPage<Row> {
    const texts = text?.split(ROW_SEPARATOR) ?? [];
    return new ListPage(layout, texts, JSON.parse(texts.pop() ?? 'null'));
  }

  serialize(): string {
    return this.texts
      .concat(JSON.stringify(this.lowerBound))
      .join(ROW_SEPARATOR);
  }

  get rowCount(): number {
    return this.texts.length;
  }

  getRow(index: number): Row {
    return (this.parsedRows[index] ??= this.parseRow(
      this.texts[index] as string,
    ));
  }

  /** Returns the index of the first row that is not before `position`. */
  findInsertionIndex(position: Position): number {
    let low = 0;
    let high = this.texts.length;
    // Most positions are new, so the last row is probed first.
    for (let probe = high - 1; low < high; probe = (low + high) >>> 1) {
      if (comparePositions(this.getRow(probe), position) < 0) {
        low = probe + 1;
      } else {
        high = probe;
      }
    }
    return low;
  }

  putRow(index: number, row: Row, mode: 'insert' | 'replace'): void {
    const deleteCount = mode === 'replace' ? 1 : 0;
    const text = JSON.stringify(packRow(row, this.layout.format));
    this.texts.splice(index, deleteCount, text);
    this.parsedRows.splice(index, deleteCount, row);
  }

  removeRow(index: number): void {
    this.texts.splice(index, 1);
    this.parsedRows.splice(index, 1);
  }

  /** A page over capacity keeps its newest rows. Returns the new pages that hold the others. */
  split(): {page: ListPage<Row>; upperBound: Position}[] {
    const {capacity} = this.layout;
    if (sumBy(this.texts, getTextWeight) <= capacity) {
      return [];
    }
    const [retainedTexts = []] = splitIntoChunks(
      [...this.texts].reverse(),
      capacity * RETAINED_SHARE,
      getTextWeight,
    );
    const movedCount = this.texts.length - retainedTexts.length;
    const movedTexts = this.texts.splice(0, movedCount);
    this.parsedRows.splice(0, movedCount);
    return splitIntoChunks(movedTexts, capacity, getTextWeight).map(texts => {
      const page = new ListPage<Row>(this.layout, texts, this.lowerBound);
      const {at, id} = page.getRow(texts.length - 1);
      this.lowerBound = {at, id};
      return {page, upperBound: {at, id}};
    });
  }

  private parseRow(text: string): Row {
    return unpackRow(JSON.parse(text), this.layout.format) as Row;
  }
}
