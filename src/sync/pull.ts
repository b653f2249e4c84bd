import {canReadCollection} from '../domain/permissions';
import {COLLECTIONS, type CollectionName} from '../models/collection.model';
import type {PackEntry, PackManifest} from '../models/pack.model';
import {sumBy} from '../utils/collections';
import {AdaptiveLimit} from './adaptive-limit';
import type {RecordQuery} from './backend';
import {
  advanceHead,
  countUnsettled,
  getHead,
  getNextSettleTime,
  settleWindows,
} from './collection-cursor';
import {readPacks, requestPacks, type PackSource} from './packs';
import type {ServerClock} from './server-clock';
import type {LoadState} from './sync.types';

/** Settled documents read one by one before the server is asked to pack them. */
const PACK_REQUEST_INTERVAL = 500;
const MAX_PAGE_SIZE = 1000;
const MIN_PAGE_SIZE = 25;
const LOAD_PHASES = ['catalogue', 'history'] as const;
/**
 * An old return or void that came after the sales would replay its products'
 * ledgers up to today. A payment replays none.
 */
const LAST_LOADED_COLLECTIONS: readonly CollectionName[] = [
  'sales',
  'payments',
];

export interface PullerOptions extends PackSource {
  clock: ServerClock;
}

/** Reads one store's collections for one person. Calls must not overlap. */
export class Puller {
  readonly collections: readonly CollectionName[];
  readonly pageSize = new AdaptiveLimit(MIN_PAGE_SIZE, MAX_PAGE_SIZE);
  private readonly expectedCounts = new Map<CollectionName, number>();

  constructor(private readonly options: PullerOptions) {
    this.collections = (Object.keys(COLLECTIONS) as CollectionName[]).filter(
      collection =>
        COLLECTIONS[collection].phase !== 'onDemand' &&
        canReadCollection(options.membership.access, collection),
    );
  }

  /** Selects the documents after the head. */
  createQuery(collection: CollectionName): RecordQuery {
    const {storeId, userId, access} = this.options.membership;
    const isOwnOnly =
      COLLECTIONS[collection].audience === 'subject' && access.role !== 'owner';
    return {
      storeId,
      collection,
      subjectId: isOwnOnly ? userId : undefined,
      after: getHead(this.getState(collection)),
    };
  }

  getLoadState(): LoadState {
    const phase = LOAD_PHASES.find(name => this.listUnloaded(name).length > 0);
    if (!phase) {
      return {phase: 'complete'};
    }
    const counts = [...this.expectedCounts].filter(
      ([collection]) => COLLECTIONS[collection].phase === phase,
    );
    const expectedCount = sumBy(counts, ([, count]) => count);
    const readCount = sumBy(counts, ([collection, count]) => {
      const state = this.getState(collection);
      return Math.min(count, state.settledCount + countUnsettled(state));
    });
    return {phase, progress: expectedCount > 0 ? readCount / expectedCount : 0};
  }

  /** Infinity when everything is settled. */
  getNextSettleTime(): number {
    return Math.min(
      ...this.collections.map(name => getNextSettleTime(this.getState(name))),
    );
  }

  /** Reads the collections that have never been read to their end, catalogue first. */
  async loadCollections(): Promise<void> {
    for (const phase of LOAD_PHASES) {
      const collections = this.listUnloaded(phase).sort(
        (a, b) =>
          LAST_LOADED_COLLECTIONS.indexOf(a) -
          LAST_LOADED_COLLECTIONS.indexOf(b),
      );
      if (collections.length === 0) {
        continue;
      }
      const packs = await requestPacks(this.options, collections);
      await Promise.all(
        collections.map(name =>
          this.countExpected(name, packs.manifests[name]),
        ),
      );
      for (const collection of collections) {
        await readPacks(this.options, collection, packs);
        if (this.expectedCounts.get(collection) !== 0) {
          await this.readToEnd([collection]);
        }
        await this.options.state.saveUpdates([
          {collection, changes: {isLoaded: true}},
        ]);
        this.options.onProgress();
      }
    }
  }

  async readToEnd(collections: readonly CollectionName[]): Promise<void> {
    const {session, clock} = this.options;
    let unfinished = collections;
    while (unfinished.length > 0) {
      await this.readPacksIfDue(unfinished);
      const readTime = clock.getMinServerTime();
      const pageSize = this.pageSize.value;
      const pages = await Promise.all(
        unfinished.map(async collection => ({
          collection,
          entries: await session.queryRecords(
            this.createQuery(collection),
            pageSize,
          ),
        })),
      );
      await this.savePages(pages, readTime);
      this.pageSize.recordSuccess();
      unfinished = pages
        .filter(({entries}) => entries.length === pageSize)
        .map(({collection}) => collection);
    }
  }

  /** Without `readTime`, as for a listener's documents, none counts as settled. */
  async savePages(
    pages: readonly {collection: CollectionName; entries: PackEntry[]}[],
    readTime = 0,
  ): Promise<void> {
    await this.options.state.saveUpdates(
      pages.map(({collection, entries}) => ({
        collection,
        entries,
        changes: advanceHead(
          this.getState(collection),
          entries.map(entry => entry.cursor),
          readTime,
        ),
      })),
    );
    this.options.onProgress();
  }

  /**
   * Compares unsettled ranges with the server's counts: those that are due, or
   * all. Returns the collections that missed a document and must be read again.
   */
  async settleCollections(scope: 'due' | 'all'): Promise<CollectionName[]> {
    const {session, clock, state: pullState} = this.options;
    const countTime = clock.getMinServerTime();
    const maxSettleTime = scope === 'due' ? countTime : Number.MAX_VALUE;
    const updates = await Promise.all(
      this.collections
        .filter(name => getNextSettleTime(this.getState(name)) <= maxSettleTime)
        .map(async collection => {
          const state = this.getState(collection);
          const serverCount = await session.countRecords({
            ...this.createQuery(collection),
            after: state.settled,
            through: state.windows.at(-1)?.through,
          });
          return {
            collection,
            changes: settleWindows(state, serverCount, countTime),
            isComplete: serverCount === countUnsettled(state),
          };
        }),
    );
    await pullState.saveUpdates(updates);
    return updates
      .filter(({isComplete}) => !isComplete)
      .map(({collection}) => collection);
  }

  isPackRequestDue(collection: CollectionName): boolean {
    const {settledCount, packRequestCount} = this.getState(collection);
    return settledCount - packRequestCount >= PACK_REQUEST_INTERVAL;
  }

  /** Has history packed as it grows, and lets a phone that is far behind use the packs. */
  private async readPacksIfDue(
    collections: readonly CollectionName[],
  ): Promise<void> {
    for (const collection of collections) {
      if (this.isPackRequestDue(collection)) {
        const packs = await requestPacks(this.options, [collection]);
        await readPacks(this.options, collection, packs);
      }
    }
  }

  private async countExpected(
    collection: CollectionName,
    manifest: PackManifest | undefined,
  ): Promise<void> {
    const unpackedCount = await this.options.session.countRecords({
      ...this.createQuery(collection),
      after: manifest?.cursor ?? null,
    });
    this.expectedCounts.set(
      collection,
      (manifest?.recordCount ?? 0) + unpackedCount,
    );
  }

  private listUnloaded(phase: (typeof LOAD_PHASES)[number]): CollectionName[] {
    return this.collections.filter(
      name =>
        COLLECTIONS[name].phase === phase && !this.getState(name).isLoaded,
    );
  }

  private getState(collection: CollectionName) {
    return this.options.state.getCollection(collection);
  }
}
