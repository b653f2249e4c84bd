import type {PackEntry, SyncCursor} from '../../models/pack.model';
import {decodeRecord} from '../../models/record-document';
import type {CollectionKey, RecordQuery} from '../backend';

// The lite and the full SDK have the same functions, but their objects do not
// mix. This file imports neither.

interface QueryFunctions<Constraint> {
  Timestamp: new (seconds: number, nanoseconds: number) => unknown;
  where(field: string, operator: '==', value: unknown): Constraint;
  orderBy(field: string): Constraint;
  startAfter(...values: unknown[]): Constraint;
  endAt(...values: unknown[]): Constraint;
}

interface RecordSnapshot {
  id: string;
  data(): Record<string, unknown>;
}

const DOCUMENT_ID_FIELD = '__name__';

export function getCollectionPath({
  storeId,
  collection,
}: CollectionKey): string {
  return `stores/${storeId}/${collection}`;
}

export function createQueryConstraints<Constraint>(
  sdk: QueryFunctions<Constraint>,
  {subjectId, after, through}: RecordQuery,
): Constraint[] {
  const toValues = ({seconds, nanoseconds, id}: SyncCursor) => [
    new sdk.Timestamp(seconds, nanoseconds),
    id,
  ];
  return [
    ...(subjectId ? [sdk.where('subjectId', '==', subjectId)] : []),
    sdk.orderBy('syncedAt'),
    sdk.orderBy(DOCUMENT_ID_FIELD),
    ...(after ? [sdk.startAfter(...toValues(after))] : []),
    ...(through ? [sdk.endAt(...toValues(through))] : []),
  ];
}

export function toPackEntry(snapshot: RecordSnapshot): PackEntry {
  const document = snapshot.data();
  // The rules accept only the server's timestamp as `syncedAt`.
  const {seconds, nanoseconds} = document.syncedAt as Omit<SyncCursor, 'id'>;
  return {
    cursor: {seconds, nanoseconds, id: snapshot.id},
    record: decodeRecord(document),
  };
}
