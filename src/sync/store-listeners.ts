import type {CollectionName} from '../models/collection.model';
import type {Member} from '../models/member.model';
import type {PackEntry} from '../models/pack.model';
import {getOrInsert} from '../utils/collections';
import type {BackendSession, RecordQuery, Unsubscribe} from './backend';
import {compareCursors} from './collection-cursor';

/** Bounds the SDK's cache, and what a reconnection bills again. */
const DOCUMENTS_PER_LISTENER = 100;

interface ListenerEvents {
  onEntries(): void;
  /** The listener reached its limit and stopped; more documents may follow. */
  onOverflow(collection: CollectionName): void;
  onMembers(members: Member[]): void;
  /** All listeners have stopped. */
  onError(error: unknown): void;
}

/** Listens to a store's collections and buffers what they deliver. */
export class StoreListeners {
  private readonly subscriptions = new Map<string, Unsubscribe>();
  private readonly buffers = new Map<CollectionName, PackEntry[]>();

  constructor(
    private readonly session: BackendSession,
    private readonly events: ListenerEvents,
  ) {}

  isRunning(): boolean {
    return this.subscriptions.size > 0;
  }

  /** Starts the listeners that are not running. */
  start(queries: readonly RecordQuery[]): void {
    getOrInsert(this.subscriptions, 'members', () =>
      this.session.listenToMembers({
        onNext: this.events.onMembers,
        onError: error => this.handleError(error),
      }),
    );
    for (const query of queries) {
      getOrInsert(this.subscriptions, query.collection, () =>
        this.listenToCollection(query),
      );
    }
  }

  /** Discards the buffers; the next listeners start from the saved cursors. */
  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions.clear();
    this.buffers.clear();
  }

  /** Empties the buffers. */
  takePages(): {collection: CollectionName; entries: PackEntry[]}[] {
    const pages = Array.from(this.buffers, ([collection, entries]) => ({
      collection,
      entries: entries.sort((a, b) => compareCursors(a.cursor, b.cursor)),
    }));
    this.buffers.clear();
    return pages;
  }

  private listenToCollection(query: RecordQuery): Unsubscribe {
    const {collection} = query;
    let deliveredCount = 0;
    // The new listener delivers the previous one's unsaved entries again.
    this.buffers.delete(collection);
    return this.session.listenToRecords(query, DOCUMENTS_PER_LISTENER, {
      onError: error => this.handleError(error),
      onNext: entries => {
        if (entries.length === 0) {
          return;
        }
        getOrInsert(this.buffers, collection, () => []).push(...entries);
        deliveredCount += entries.length;
        if (deliveredCount >= DOCUMENTS_PER_LISTENER) {
          this.subscriptions.get(collection)?.();
          this.subscriptions.delete(collection);
          this.events.onOverflow(collection);
        }
        this.events.onEntries();
      },
    });
  }

  private handleError(error: unknown): void {
    this.stop();
    this.events.onError(error);
  }
}
