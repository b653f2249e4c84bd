import {comparePositions} from '../domain/position';
import type {Position} from '../models/common.model';
import {POSITION_CODEC} from './codecs/row.codec';
import {ListPage, type PageLayout} from './list-page';
import type {Transaction} from './transaction';

export const MIN_POSITION: Position = {at: 0, id: ''};
export const MAX_POSITION: Position = {at: Number.MAX_SAFE_INTEGER, id: ''};

export type SortOrder = 'newestFirst' | 'oldestFirst';

interface PageHandle<Row extends Position> {
  key: string;
  page: ListPage<Row>;
  /** Inclusive; null for the head page. */
  upperBound: Position | null;
}

const INDEX_LAYOUT: PageLayout<Position> = {
  capacity: 200,
  codec: POSITION_CODEC,
};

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
  private head: PageHandle<Row> | undefined;
  /** The page that `findPage` last returned; consecutive look-ups mostly need it again. */
  private recentPage: PageHandle<Row> | undefined;

  constructor(
    private readonly transaction: Transaction,
    readonly key: string,
    private readonly layout: PageLayout<Row>,
  ) {}

  /** Visits rows from `start` through the time `endAt`, until `visit` returns false. */
  async scan(
    start: Position,
    order: SortOrder,
    visit: (row: Row) => boolean,
    endAt?: number,
  ): Promise<void> {
    const step = order === 'oldestFirst' ? 1 : -1;
    let handle: PageHandle<Row> | null = await this.findPage(start);
    while (handle) {
      const {page} = handle;
      const {rowCount} = page;
      let index =
        step === 1
          ? page.findInsertionIndex(start)
          : page.findInsertionIndex(getSuccessor(start)) - 1;
      for (; index >= 0 && index < rowCount; index += step) {
        const isPastEnd =
          endAt !== undefined && step * (page.getTime(index) - endAt) > 0;
        if (isPastEnd || !visit(page.getRow(index))) {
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

  /** Returns every row from `start` through the time `endAt`, oldest first. */
  async readFrom(start: Position, endAt?: number): Promise<Row[]> {
    const rows: Row[] = [];
    const collectRow = (row: Row) => {
      rows.push(row);
      return true;
    };
    await this.scan(start, 'oldestFirst', collectRow, endAt);
    return rows;
  }

  /** Returns the rows from the time `fromAt` on, oldest first, and the row before them. */
  async readTail(fromAt: number): Promise<{previous?: Row; rows: Row[]}> {
    const rows: Row[] = [];
    let previous: Row | undefined;
    await this.scan(MAX_POSITION, 'newestFirst', row => {
      if (row.at < fromAt) {
        previous = row;
      } else {
        rows.push(row);
      }
      return !previous;
    });
    return {previous, rows: rows.reverse()};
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
          page.removeRow(index);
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
        if (existingRow) {
          handle.page.replaceRow(index, row);
        } else {
          handle.page.insertRow(index, row);
        }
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
      if (upperBound && page.rowCount === 0) {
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
    let handle = this.recentPage;
    for (const item of items) {
      if (!handle || !coversPosition(handle, item)) {
        handle = await this.findPage(item);
      }
      const {page} = handle;
      const index = page.findInsertionIndex(item);
      const isOccupied =
        index < page.rowCount &&
        page.getTime(index) === item.at &&
        page.getRow(index).id === item.id;
      visit(item, handle, index, isOccupied ? page.getRow(index) : undefined);
    }
  }

  private async savePage({key, page}: PageHandle<Row>): Promise<void> {
    this.transaction.set(key, page);
    const newPages = page.split();
    if (newPages.length > 0) {
      newPages.forEach(newPage =>
        this.transaction.set(this.getPageKey(newPage.upperBound), newPage.page),
      );
      await this.getIndex().put(newPages.map(({upperBound}) => upperBound));
    }
  }

  private async findPage(position: Position): Promise<PageHandle<Row>> {
    if (!this.recentPage || !coversPosition(this.recentPage, position)) {
      this.recentPage = await this.lookUpPage(position);
    }
    return this.recentPage;
  }

  private async lookUpPage(position: Position): Promise<PageHandle<Row>> {
    const head = (this.head ??= await this.getPage(null));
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
    const page = await this.transaction.get(key, text =>
      ListPage.parse<Row>(text, this.layout),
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
