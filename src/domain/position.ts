import type {Position} from '../models/common.model';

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

/** The id of one line or payment of a record. Such ids sort in index order. */
export function createPartId(recordId: string, index: number): string {
  return `${recordId}:${String(index).padStart(3, '0')}`;
}

/** Returns the record id inside a part id. */
export function getRecordId(partId: string): string {
  return partId.replace(/:.*/, '');
}
