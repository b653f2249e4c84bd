import {comparePositions} from '../domain/position';
import type {Position} from '../models/common.model';
import {splitIntoChunks, sumBy} from '../utils/collections';
import type {Transaction} from './transaction';

export const MIN_POSITION: Position = {at: 0, id: ''};
export const MAX_POSITION: Position = {at: Number.MAX_SAFE_INTEGER, id: ''};

export interface PageLayout<Row> {
  /** A page splits when its rows weigh more than this. */
  capacity: number;
  /** By default each row weighs 1. */
  getWeight?(row: Row): number;
}

export type SortOrder = 'newestFirst' | 'oldestFirst';

interface StoredPage<Row> {
  rows: Row[];
  /** The upper bound of the page before this one. */
  lowerBound: Position | null;
}

interface PageHandle<Row> {
  key: string;
  page: StoredPage<Row>;
  /** Inclusive; null for the head page. */
  upperBound: Position | null;
}

const INDEX_LAYOUT = {capacity: 200};
/** The share of its capacity that a page keeps when it splits. */
const RETAINED_SHARE = 0.4;

/** Returns the index of the first row that is not before `position`. */
function findInsertionIndex(
  rows: readonly Position[],
  position: Position,
): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (comparePositions(rows[middle] as Position, position) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function getSuccessor({at, id}: Position): Position {
  return {at, id: `${id}\0`};
}

function coversPosition(
  {page, upperBound}: PageHandle<Position>,
  position: Position,
): boolean {
  return (
    (!page.lowerBound || comparePositions(position, page.lowerBound) > 0) &&
    (!upperBound || comparePositions(position, upperBound) <= 0)
  );
}

/**
 * Rows in time order, in pages of bounded size. The newest rows are in the head
 * page, stored under the list's own key, so a first page is one read. An older
 * page is stored under its upper bound, and those bounds are the rows of another
 * PagedList: together they form a B-tree.
 */
export class PagedList<Row extends Position> {
  constructor(
    private readonly transaction: Transaction,
    readonly key: string,
    private readonly layout: PageLayout<Row>,
  ) {}

  /** Visits rows from `start`, inclusive, until `visit` returns false. */
  async scan(
    start: Position,
    order: SortOrder,
    visit: (row: Row) => boolean,
  ): Promise<void> {
    const step = order === 'oldestFirst' ? 1 : -1;
    let handle: PageHandle<Row> | null = await this.findPage(start);
    while (handle) {
      const {rows} = handle.page;
      let index =
        step === 1
          ? findInsertionIndex(rows, start)
          : findInsertionIndex(rows, getSuccessor(start)) - 1;
      for (; index >= 0 && index < rows.length; index += step) {
        if (!visit(rows[index] as Row)) {
          return;
        }
      }
      await this.transaction.yieldIfBusy();
      handle = await this.getNextPage(handle, order);
    }
  }

  async findFirst(start: Position, order: SortOrder): Promise<Row | undefined> {
    let first: Row | undefined;
    await this.scan(start, order, row => {
      first = row;
      return false;
    });
    return first;
  }

  /** Returns every row from `start` on, oldest first. */
  async readFrom(start: Position): Promise<Row[]> {
    const rows: Row[] = [];
    await this.scan(start, 'oldestFirst', row => {
      rows.push(row);
      return true;
    });
    return rows;
  }

  /** Returns the row at each of `positions`, or undefined where there is none. */
  async findRows(positions: readonly Position[]): Promise<(Row | undefined)[]> {
    const rows: (Row | undefined)[] = [];
    await this.visitSlots(positions, (_position, _handle, _index, row) =>
      rows.push(row),
    );
    return rows;
  }

  /** Returns the rows that were removed. */
  async remove(positions: readonly Position[]): Promise<Row[]> {
    const removedRows: Row[] = [];
    await this.visitSlots(
      positions,
      (_position, {key, page}, index, existingRow) => {
        if (existingRow) {
          page.rows.splice(index, 1);
          removedRows.push(existingRow);
          this.transaction.set(key, page);
        }
      },
    );
    return removedRows;
  }

  /** Inserts `rows`, replacing any at the same positions. */
  async put(rows: readonly Row[]): Promise<void> {
    const changedPages = new Set<PageHandle<Row>>();
    await this.visitSlots(
      [...rows].sort(comparePositions),
      (row, handle, index, existingRow) => {
        handle.page.rows.splice(index, existingRow ? 1 : 0, row);
        changedPages.add(handle);
      },
    );
    for (const handle of changedPages) {
      await this.savePage(handle);
    }
  }

  /** Takes the empty pages at `positions` out of the list, so that scans do not read them. */
  async unlinkEmptyPages(positions: readonly Position[]): Promise<void> {
    const handlesByKey = new Map<string, PageHandle<Row>>();
    await this.visitSlots(positions, (_position, handle) =>
      handlesByKey.set(handle.key, handle),
    );
    for (const {page, upperBound} of handlesByKey.values()) {
      if (upperBound && page.rows.length === 0) {
        const next = await this.findPage(getSuccessor(upperBound));
        next.page.lowerBound = page.lowerBound;
        this.transaction.set(next.key, next.page);
        await this.getIndex().remove([upperBound]);
        await this.getIndex().unlinkEmptyPages([upperBound]);
      }
    }
  }

  private async visitSlots<Item extends Position>(
    items: readonly Item[],
    visit: (
      item: Item,
      handle: PageHandle<Row>,
      index: number,
      existingRow: Row | undefined,
    ) => void,
  ): Promise<void> {
    let handle: PageHandle<Row> | undefined;
    for (const item of items) {
      if (!handle || !coversPosition(handle, item)) {
        handle = await this.findPage(item);
      }
      const index = findInsertionIndex(handle.page.rows, item);
      const row = handle.page.rows[index];
      visit(
        item,
        handle,
        index,
        row && comparePositions(row, item) === 0 ? row : undefined,
      );
    }
  }

  /** A page over capacity keeps its newest rows; the others move to new pages. */
  private async savePage({key, page}: PageHandle<Row>): Promise<void> {
    const {capacity, getWeight = () => 1} = this.layout;
    this.transaction.set(key, page);
    if (sumBy(page.rows, getWeight) <= capacity) {
      return;
    }
    const [retainedRows = []] = splitIntoChunks(
      [...page.rows].reverse(),
      capacity * RETAINED_SHARE,
      getWeight,
    );
    const movedRows = page.rows.splice(
      0,
      page.rows.length - retainedRows.length,
    );
    const newBounds: Position[] = [];
    for (const rows of splitIntoChunks(movedRows, capacity, getWeight)) {
      const {at, id} = rows[rows.length - 1] as Row;
      this.transaction.set(this.getPageKey({at, id}), {
        rows,
        lowerBound: page.lowerBound,
      });
      page.lowerBound = {at, id};
      newBounds.push({at, id});
    }
    await this.getIndex().put(newBounds);
  }

  private async findPage(position: Position): Promise<PageHandle<Row>> {
    const head = await this.getPage(null);
    if (coversPosition(head, position)) {
      return head;
    }
    const upperBound = await this.getIndex().findFirst(position, 'oldestFirst');
    if (!upperBound) {
      throw new Error(`Index of ${this.key} has no page for at=${position.at}`);
    }
    return this.getPage(upperBound);
  }

  private async getNextPage(
    {page, upperBound}: PageHandle<Row>,
    order: SortOrder,
  ): Promise<PageHandle<Row> | null> {
    if (order === 'oldestFirst') {
      return upperBound && this.findPage(getSuccessor(upperBound));
    }
    return page.lowerBound && this.getPage(page.lowerBound);
  }

  private async getPage(upperBound: Position | null): Promise<PageHandle<Row>> {
    const key = upperBound ? this.getPageKey(upperBound) : this.key;
    const page = await this.transaction.get<StoredPage<Row>>(
      key,
      stored => stored ?? {rows: [], lowerBound: null},
    );
    return {key, page, upperBound};
  }

  private getPageKey({at, id}: Position): string {
    return `${this.key}/${at}-${id}`;
  }

  private getIndex(): PagedList<Position> {
    return new PagedList(this.transaction, `${this.key}/index`, INDEX_LAYOUT);
  }
}
