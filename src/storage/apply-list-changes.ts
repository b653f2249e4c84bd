import type {Position} from '../models/common.model';
import type {ListDefinition} from './definitions';
import type {Partition} from './partition';
import type {Postings} from './postings';
import type {Transaction} from './transaction';

export interface AppliedListChange {
  list: ListDefinition<Position>;
  listKey: string | undefined;
  /** The rows as they were stored. */
  removedRows: Position[];
  /** The time of the earliest row that changed. */
  fromAt: number;
}

export async function applyListChanges(
  transaction: Transaction,
  partition: Partition,
  postings: Postings,
): Promise<AppliedListChange[]> {
  const changes = Array.from(postings.listChanges)
    .flatMap(([list, changesByKey]) =>
      Array.from(changesByKey, ([listKey, change]) => ({
        ...change,
        list,
        listKey,
        pages: partition.openList(transaction, list, listKey),
      })),
    )
    .filter(({removed, added}) => removed.size + added.length > 0);
  await transaction.preload(changes.map(({pages}) => pages.key));

  const applied: AppliedListChange[] = [];
  for (const {list, listKey, pages, removed, added} of changes) {
    const removedRows = await pages.remove(Array.from(removed.values()));
    await pages.put(added);
    if (removedRows.length > 0) {
      await pages.unlinkEmptyPages(removedRows);
    }
    const fromAt = [...removedRows, ...added].reduce(
      (earliest, row) => Math.min(earliest, row.at),
      Infinity,
    );
    applied.push({list, listKey, removedRows, fromAt});
    await transaction.yieldIfBusy();
  }
  return applied;
}
