import type {AdaptiveLimit} from './adaptive-limit';
import type {RecordQuery} from './backend';
import type {BatchReader, CollectionBatch} from './collection-batch';
import {countUnsettled, getHead, settleWindows} from './collection-cursor';
import {
  requestPacks,
  type PackListing,
  type PackReader,
  type PackSource,
} from './packs';
import {applyBatch, type CollectionState} from './pull-state';
import type {ServerClock} from './server-clock';

/** Settled documents read one by one before the server is asked to pack them. */
const PACK_REQUEST_INTERVAL = 500;

export interface ReaderSource extends PackSource {
  clock: ServerClock;
  pageSize: AdaptiveLimit;
  packReader: PackReader;
}

export interface ReadPlan {
  /** Whether to compare the unsettled range with the server's count first. */
  shouldSettle: boolean;
  /** Whether there may be documents after the head. */
  isStale: boolean;
  /** Packs to read before the documents. */
  listing?: PackListing;
}

/** Has history packed as it grows, and lets a phone that is far behind use the packs. */
function isPackRequestDue(state: CollectionState): boolean {
  return state.settledCount - state.packRequestCount >= PACK_REQUEST_INTERVAL;
}

/**
 * Makes the requests of one pull of one collection: a count, packs, then pages.
 * It saves nothing, so it can run ahead of the saved state.
 */
export class CollectionReader implements BatchReader {
  /** The collection's state once every batch read so far is saved. */
  private state: CollectionState;

  constructor(
    private readonly source: ReaderSource,
    private readonly query: RecordQuery,
    private plan: ReadPlan,
  ) {
    this.state = source.state.getCollection(query.collection);
  }

  async readBatch(): Promise<CollectionBatch> {
    const batch = await this.requestBatch();
    this.state = applyBatch(this.state, batch);
    return batch;
  }

  private async requestBatch(): Promise<CollectionBatch> {
    const {collection} = this.query;
    if (this.plan.shouldSettle) {
      return this.compareCounts();
    }
    if (!this.plan.listing && isPackRequestDue(this.state)) {
      const listing = await requestPacks(this.source, [collection]);
      this.plan = {...this.plan, listing, isStale: true};
    }
    if (this.plan.listing) {
      return this.readPacks(this.plan.listing);
    }
    return this.plan.isStale
      ? this.readPage()
      : {collection, entries: [], changes: {isLoaded: true}, isLast: true};
  }

  /** If the counts differ, the head moves back and the range is read again. */
  private async compareCounts(): Promise<CollectionBatch> {
    const {source, query, state, plan} = this;
    const countTime = source.clock.getMinServerTime();
    const serverCount = await source.session.countRecords({
      ...query,
      after: state.settled,
      through: state.windows.at(-1)?.through,
    });
    this.plan = {
      ...plan,
      shouldSettle: false,
      isStale: plan.isStale || serverCount !== countUnsettled(state),
    };
    return {
      collection: query.collection,
      entries: [],
      changes: settleWindows(state, serverCount, countTime),
    };
  }

  /** After the listed packs, asks for more until the server has packed all that it can. */
  private async readPacks(listing: PackListing): Promise<CollectionBatch> {
    const {source, state} = this;
    const {collection} = this.query;
    const manifest = listing.manifests[collection];
    if (manifest && state.nextPackIndex < manifest.packCount) {
      return source.packReader.readBatch(collection, state, manifest);
    }
    this.plan = {
      ...this.plan,
      listing: listing.complete
        ? undefined
        : await requestPacks(source, [collection]),
    };
    return {
      collection,
      entries: [],
      changes: {packRequestCount: state.settledCount},
    };
  }

  private async readPage(): Promise<CollectionBatch> {
    const {session, clock, pageSize} = this.source;
    const readTime = clock.getMinServerTime();
    const limit = pageSize.value;
    const entries = await session.queryRecords(
      {...this.query, after: getHead(this.state)},
      limit,
    );
    const page = {collection: this.query.collection, entries, readTime};
    if (entries.length < limit) {
      return {...page, changes: {isLoaded: true}, isLast: true};
    }
    // Collections that are read together raise the limit only once.
    if (limit === pageSize.value) {
      pageSize.recordSuccess();
    }
    return page;
  }
}
