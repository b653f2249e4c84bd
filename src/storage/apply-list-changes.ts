import type {Position} from '../models/common.model';
import type {ListDefinition} from './definitions';
import type {PagedList} from './paged-list';
import type {Partition} from './partition';
import type {ListChange, Postings} from './postings';
import type {Transaction} from './transaction';

export interface AppliedListChange<Row extends Position = Position> {
  list: ListDefinition<Row>;
  listKey: string;
  pages: PagedList<Row>;
  /** The rows as they were stored. */
  removedRows: Row[];
  addedRows: Row[];
  /** The time of the earliest row that changed. */
  fromAt: number;
}

function findEarliestTime(rows: readonly Position[]): number {
  return rows.reduce((earliest, row) => Math.min(earliest, row.at), Infinity);
}

export async function applyListChanges(
  transaction: Transaction,
  partition: Partition,
  postings: Postings,
): Promise<AppliedListChange[]> {
  const changes: (Pick<AppliedListChange, 'list' | 'listKey' | 'pages'> &
    ListChange<Position>)[] = [];
  postings.listChanges.forEach((changesByKey, list) =>
    changesByKey.forEach(({removed, added}, listKey) => {
      if (removed.size + added.length > 0) {
        const pages = partition.openList(transaction, list, listKey);
        changes.push({list, listKey, pages, removed, added});
      }
    }),
  );
  await transaction.preload(changes.map(({pages}) => pages.key));

  const applied: AppliedListChange[] = [];
  for (const {list, listKey, pages, removed, added} of changes) {
    const removedRows =
      removed.size === 0 || list.isAppendOnly
        ? []
        : await pages.remove(Array.from(removed.values()));
    await pages.put(added);
    if (removedRows.length > 0) {
      await pages.unlinkEmptyPages(removedRows);
    }
    const fromAt = findEarliestTime(removedRows.concat(added));
    applied.push({list, listKey, pages, removedRows, addedRows: added, fromAt});
    await transaction.yieldIfBusy();
  }
  return applied;
}
