import type {QueryDocumentSnapshot, Timestamp} from 'firebase-admin/firestore';
import * as z from 'zod';
import {encodePack, type PackEntry} from '../../../src/models/pack.model';
import {decodeRecord} from '../../../src/models/record-document';

/** Below Firestore's limit of 1 MiB a document. */
export const MAX_PACK_BYTES = 1_000_000;

const jsonSchema = z.json();

export function getEntryBytes(entry: PackEntry): number {
  return Buffer.byteLength(JSON.stringify(entry));
}

function fitsInPack(entry: PackEntry): boolean {
  return (
    getEntryBytes(entry) <= MAX_PACK_BYTES ||
    encodePack([entry]).length <= MAX_PACK_BYTES
  );
}

/**
 * Rules cannot see inside lists, so a document may hold values that JSON would
 * change (NaN becomes null) or that no pack can hold. No valid record does.
 * Such a document is packed as its header, which readers also find invalid.
 */
export function toPackEntry(snapshot: QueryDocumentSnapshot): PackEntry {
  const document = snapshot.data();
  const {seconds, nanoseconds}: Timestamp = document.syncedAt;
  const cursor = {seconds, nanoseconds, id: snapshot.id};
  const entry = {cursor, record: decodeRecord(document)};
  if (jsonSchema.safeParse(entry.record).success && fitsInPack(entry)) {
    return entry;
  }
  const {id, kind, version, employeeId} = document;
  return {cursor, record: {id, kind, version, employeeId}};
}
