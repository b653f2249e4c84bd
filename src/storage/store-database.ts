import {dequal} from 'dequal/lite';
import type {KeyValueStorage} from '../devices/key-value-storage';
import {canReadCollection} from '../domain/permissions';
import type {Access} from '../models/access.model';
import {
  COLLECTION_BY_KIND,
  COLLECTIONS,
  type CollectionName,
} from '../models/collection.model';
import type {StoreRecord} from '../models/record.model';
import {groupBy, splitIntoChunks} from '../utils/collections';
import {createEmitter} from '../utils/emitter';
import {createSerialQueue} from '../utils/serial-queue';
import type {Scope} from './definitions';
import type {RecordChange} from './fold';
import {rebuildDerivedData, TRANSACTION_WEIGHT} from './rebuild';
import {
  getRecordWeight,
  getTopic,
  GROUPS,
  TOPICS,
  type Topic,
} from './record-groups';
import {StoreEngine} from './store-engine';
import {DERIVED_VERSION, EMPTY_METADATA} from './store-metadata';

/** A small JSON value that is saved with records, such as a pull cursor. */
export interface StateEntry {
  scope: Scope;
  name: string;
  value: unknown;
}

export interface IngestRequest {
  /** Validated records, in any order. Those already stored change nothing. */
  records?: readonly StoreRecord[];
  /** Records to take out again, before `records` go in. */
  retractions?: readonly StoreRecord[];
  /** Saved in the same write as the last of the records. */
  state?: readonly StateEntry[];
}

/** One store's records, indexes and totals on this phone. Operations run one at a time. */
export class StoreDatabase {
  readonly changes = createEmitter<[topics: ReadonlySet<Topic>]>();
  private readonly enqueue = createSerialQueue();
  private isLoaded = false;

  private constructor(readonly engine: StoreEngine) {}

  static async open(
    storage: KeyValueStorage,
    storeId: string,
  ): Promise<StoreDatabase> {
    const database = new StoreDatabase(new StoreEngine(storage, storeId));
    await database.ensureLoaded();
    return database;
  }

  listUserIds(): string[] {
    return Object.keys(this.engine.metadata.users);
  }

  /** Gives `userId` a private partition, wiping it if what they may read has changed. */
  attachUser(
    userId: string,
    access: Access,
    utcOffsetMinutes: number,
  ): Promise<void> {
    const collections = (Object.keys(COLLECTIONS) as CollectionName[]).filter(
      name => canReadCollection(access, name),
    );
    return this.write(async engine => {
      const attached = engine.metadata.users[userId];
      if (dequal(attached?.collections, collections)) {
        return [];
      }
      const changes = {
        utcOffsetMinutes,
        users: {
          ...engine.metadata.users,
          [userId]: {collections, valuationBacklog: []},
        },
      };
      await (attached
        ? engine.purge([engine.getPartition('private', userId).prefix], changes)
        : engine.updateMetadata(changes));
      return TOPICS;
    });
  }

  /** Wipes the private partition of `userId`. */
  detachUser(userId: string): Promise<void> {
    return this.write(async engine => {
      const {[userId]: detached, ...users} = engine.metadata.users;
      await engine.purge([engine.getPartition('private', userId).prefix], {
        users,
      });
      return [];
    });
  }

  /** Wipes every partition. */
  destroy(): Promise<void> {
    return this.write(async engine => {
      await engine.purge([engine.dataPrefix], EMPTY_METADATA);
      return [];
    });
  }

  rebuild(): Promise<void> {
    return this.write(async engine => {
      await rebuildDerivedData(engine);
      return TOPICS;
    });
  }

  /** Ignores what `userId` may not read, and everything once they are detached. */
  async ingest(
    userId: string,
    {records = [], retractions = [], state = []}: IngestRequest,
  ): Promise<void> {
    const changes = [
      ...retractions.map(record => ({record, isRetraction: true})),
      ...records.map(record => ({record, isRetraction: false})),
    ];
    const chunks = splitIntoChunks(changes, TRANSACTION_WEIGHT, change =>
      getRecordWeight(change.record),
    );
    const lastChunk = chunks.pop() ?? [];
    for (const chunk of chunks) {
      await this.ingestChunk(userId, chunk, []);
    }
    await this.ingestChunk(userId, lastChunk, state);
  }

  /** Runs `task` while nothing writes. */
  read<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueue(() =>
      this.isLoaded ? task() : this.ensureLoaded().then(task),
    );
  }

  private ingestChunk(
    userId: string,
    changes: readonly RecordChange[],
    state: readonly StateEntry[],
  ): Promise<void> {
    return this.write(async engine => {
      const user = engine.metadata.users[userId];
      const changedTopics: Topic[] = [];
      if (!user) {
        return changedTopics;
      }
      const readable = changes.filter(({record}) =>
        user.collections.includes(COLLECTION_BY_KIND[record.kind]),
      );
      await engine.write(async fold => {
        for (const [topic, topicChanges] of groupBy(readable, change =>
          getTopic(change.record),
        )) {
          if (
            topic &&
            (await fold.changeRecords(
              engine.getPartition(GROUPS[topic].scope, userId),
              GROUPS[topic],
              topicChanges,
            ))
          ) {
            changedTopics.push(topic);
          }
        }
        for (const {scope, name, value} of state) {
          fold.transaction.setJson(
            engine.getPartition(scope, userId).getStateKey(name),
            value,
          );
        }
      });
      return changedTopics;
    });
  }

  /** `task` returns the topics that it changed. */
  private async write(
    task: (engine: StoreEngine) => Promise<readonly Topic[]>,
  ): Promise<void> {
    const topics = await this.read(() =>
      task(this.engine).catch(error => {
        this.isLoaded = false;
        throw error;
      }),
    );
    if (topics.length > 0) {
      this.changes.emit(new Set(topics));
    }
  }

  private async ensureLoaded(): Promise<void> {
    await this.engine.load();
    if (this.engine.metadata.derivedVersion !== DERIVED_VERSION) {
      await rebuildDerivedData(this.engine);
    }
    this.isLoaded = true;
    this.changes.emit(new Set(TOPICS));
  }
}
