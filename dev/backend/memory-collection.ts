import {
  encodePack,
  type PackEntry,
  type PackManifest,
  type SyncCursor,
} from '../../src/models/pack.model';
import type {RecordQuery} from '../../src/sync/backend';
import {isCursorAfter} from '../../src/sync/collection-cursor';
import {createEmitter} from '../../src/utils/emitter';

export interface MemoryDocument {
  cursor: SyncCursor;
  json: string;
  subjectId?: unknown;
  jpegBase64?: string;
}

export function toPackEntry({cursor, json}: MemoryDocument): PackEntry {
  return {cursor, record: JSON.parse(json)};
}

/** One collection's documents in (syncedAt, id) order, and its packs. */
export class MemoryCollection {
  readonly changes = createEmitter();
  readonly packs: Uint8Array[] = [];
  manifest: PackManifest = {packCount: 0, recordCount: 0, cursor: null};
  private readonly documents: MemoryDocument[] = [];
  private readonly documentsById = new Map<string, MemoryDocument>();

  getDocument(id: string): MemoryDocument | undefined {
    return this.documentsById.get(id);
  }

  addDocument(
    record: {id: string},
    syncedAt: number,
    jpegBase64?: string,
  ): void {
    const cursor = {
      seconds: Math.floor(syncedAt / 1000),
      nanoseconds: (syncedAt % 1000) * 1e6,
      id: record.id,
    };
    const document = {
      cursor,
      json: JSON.stringify(record),
      subjectId: 'subjectId' in record ? record.subjectId : undefined,
      jpegBase64,
    };
    this.documents.splice(this.findIndexAfter(cursor), 0, document);
    this.documentsById.set(record.id, document);
    this.changes.emit();
  }

  selectDocuments(
    {after, through, subjectId}: Omit<RecordQuery, 'storeId' | 'collection'>,
    limit = Infinity,
  ): MemoryDocument[] {
    const start = this.findIndexAfter(after);
    const end = through ? this.findIndexAfter(through) : Infinity;
    return subjectId === undefined
      ? this.documents.slice(start, Math.min(end, start + limit))
      : this.documents
          .slice(start, end)
          .filter(document => document.subjectId === subjectId)
          .slice(0, limit);
  }

  /** `documents` must directly follow the last pack. */
  addPack(documents: readonly MemoryDocument[]): void {
    this.packs.push(encodePack(documents.map(toPackEntry)));
    this.manifest = {
      packCount: this.packs.length,
      recordCount: this.manifest.recordCount + documents.length,
      cursor: documents.at(-1)?.cursor ?? null,
    };
  }

  private findIndexAfter(cursor: SyncCursor | null): number {
    let low = 0;
    let high = this.documents.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const document = this.documents[middle];
      if (document && isCursorAfter(document.cursor, cursor)) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    return low;
  }
}
