import type {Position} from '../models/common.model';

/** Sorts after every id. */
export const ID_UPPER_BOUND = '~';

export function comparePositions(a: Position, b: Position): number {
  if (a.at !== b.at) {
    return a.at - b.at;
  }
  if (a.id === b.id) {
    return 0;
  }
  return a.id < b.id ? -1 : 1;
}

/** Where a record stands in history; other records name it by this. */
export function getPosition(
  record: Position & {effectiveAt?: number},
): Position {
  return {at: record.effectiveAt ?? record.at, id: record.id};
}

/** Returns a Map key that is equal for equal positions. */
export function getPositionKey({at, id}: Position): string {
  return `${at}/${id}`;
}

/** The id of one line or payment of a record. Such ids sort in index order. */
export function createPartId(recordId: string, index: number): string {
  return `${recordId}:${String(index).padStart(3, '0')}`;
}

/** Returns the record id inside a part id. */
export function getRecordId(partId: string): string {
  const separatorIndex = partId.indexOf(':');
  return separatorIndex === -1 ? partId : partId.slice(0, separatorIndex);
}
