import {canReadCollection} from '../domain/permissions';
import {COLLECTIONS, type CollectionName} from '../models/collection.model';
import type {PackManifest} from '../models/pack.model';
import {sumBy} from '../utils/collections';
import {AdaptiveLimit} from './adaptive-limit';
import type {RecordQuery} from './backend';
import {mergeBatches, type CollectionBatch} from './collection-batch';
import {countUnsettled, getHead, getNextSettleTime} from './collection-cursor';
import {
  CollectionReader,
  type ReaderSource,
  type ReadPlan,
} from './collection-reader';
import {PackReader, requestPacks} from './packs';
import type {LoadState} from './sync.types';

const MAX_PAGE_SIZE = 500;
const MIN_PAGE_SIZE = 25;
const LOAD_PHASES = ['catalogue', 'history'] as const;
/** Most of a store's history. They load last, and together since they share ledgers. */
const LEDGER_COLLECTIONS: readonly CollectionName[] = [
  'costs',
  'purchases',
  'stockMovements',
  'sales',
  'payments',
  'returns',
  'saleAdjustments',
];

export type PullerOptions = Omit<ReaderSource, 'pageSize' | 'packReader'>;

/** Reads one store's collections for one person. Calls must not overlap. */
export class Puller {
  readonly collections: readonly CollectionName[];
  readonly pageSize = new AdaptiveLimit(MIN_PAGE_SIZE, MAX_PAGE_SIZE);
  private readonly expectedCounts = new Map<CollectionName, number>();
  private readonly packReader: PackReader;

  constructor(private readonly options: PullerOptions) {
    this.packReader = new PackReader(options);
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
      const collections = this.listUnloaded(phase);
      if (collections.length === 0) {
        continue;
      }
      const listing = await requestPacks(this.options, collections);
      await Promise.all(
        collections.map(name =>
          this.countExpected(name, listing.manifests[name]),
        ),
      );
      const createPlan = (collection: CollectionName) => ({
        shouldSettle: false,
        isStale: this.expectedCounts.get(collection) !== 0,
        listing,
      });
      await this.readCollections(
        collections.filter(name => !LEDGER_COLLECTIONS.includes(name)),
        createPlan,
      );
      await this.readCollections(
        collections.filter(name => LEDGER_COLLECTIONS.includes(name)),
        createPlan,
      );
    }
  }

  /**
   * Brings the loaded collections up to date. It reads the `stale` ones, and those
   * whose unsettled range differs from the server's count. `settleScope` selects
   * the ranges to compare.
   */
  updateCollections(
    stale: ReadonlySet<CollectionName>,
    settleScope: 'due' | 'all',
  ): Promise<void> {
    const maxSettleTime =
      settleScope === 'due'
        ? this.options.clock.getMinServerTime()
        : Number.MAX_VALUE;
    return this.readCollections(
      this.collections.filter(name => this.getState(name).isLoaded),
      name => ({
        shouldSettle: getNextSettleTime(this.getState(name)) <= maxSettleTime,
        isStale: stale.has(name),
      }),
    );
  }

  async saveBatches(batches: readonly CollectionBatch[]): Promise<void> {
    await this.options.state.saveBatches(batches);
    this.packReader.releaseSavedPacks();
    this.options.onProgress();
  }

  private readCollections(
    collections: readonly CollectionName[],
    createPlan: (collection: CollectionName) => ReadPlan,
  ): Promise<void> {
    const {options, pageSize, packReader} = this;
    const source = {...options, pageSize, packReader};
    const readers = collections.map(
      name =>
        new CollectionReader(source, this.createQuery(name), createPlan(name)),
    );
    return mergeBatches(readers, batches => this.saveBatches(batches));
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
