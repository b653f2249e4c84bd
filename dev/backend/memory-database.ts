import type {
  ApiRequest,
  ApiResponse,
  CallableName,
} from '../../src/models/api.model';
import {
  COLLECTION_BY_KIND,
  type CollectionName,
} from '../../src/models/collection.model';
import type {PendingHandover, RecordKey} from '../../src/models/handover.model';
import type {Member, StoreDevice} from '../../src/models/member.model';
import type {StoreRecord} from '../../src/models/record.model';
import {AppError} from '../../src/utils/app-error';
import {getOrInsert} from '../../src/utils/collections';
import {createEmitter} from '../../src/utils/emitter';
import {MemoryCollection} from './memory-collection';

export interface Caller {
  userId: string;
  email: string;
}

export type MemoryCallables = {
  [Name in CallableName]?: (
    database: MemoryDatabase,
    request: ApiRequest<Name>,
    caller: Caller,
  ) => ApiResponse<Name>;
};

interface MemoryHandover extends PendingHandover {
  record: StoreRecord;
  jpegBase64?: string;
  status: 'pending' | 'accepted' | 'rejected';
}

export class MemoryStore {
  readonly members = new Map<string, Member>();
  /** By installation id. */
  readonly devices = new Map<string, StoreDevice>();
  readonly handovers = new Map<string, MemoryHandover>();
  private readonly collections = new Map<CollectionName, MemoryCollection>();

  constructor(
    readonly storeId: string,
    readonly creatorId: string,
    readonly utcOffsetMinutes: number,
  ) {}

  getCollection(name: CollectionName): MemoryCollection {
    return getOrInsert(this.collections, name, () => new MemoryCollection());
  }

  getCollectionOf({kind}: RecordKey): MemoryCollection {
    return this.getCollection(COLLECTION_BY_KIND[kind]);
  }

  /** The documents of `names`, by default of all collections, without validation. */
  listRecords(
    names: Iterable<CollectionName> = this.collections.keys(),
  ): StoreRecord[] {
    return [...names]
      .flatMap(name => this.getCollection(name).selectDocuments({after: null}))
      .map(({json}) => JSON.parse(json));
  }
}

/** What Firestore would bill. A request's reads include the member look-up of its rule. */
export interface ServerUsage {
  clientReads: number;
  recordWrites: number;
  /** Documents that `buildPacks` read. */
  packingReads: number;
  functionCalls: number;
}

export function createEmptyUsage(): ServerUsage {
  return {clientReads: 0, recordWrites: 0, packingReads: 0, functionCalls: 0};
}

export function assertAllowed(isAllowed: unknown): asserts isAllowed {
  if (!isAllowed) {
    throw new AppError(
      'permissionDenied',
      'The in-memory server denied the request',
    );
  }
}

export class MemoryDatabase {
  readonly stores = new Map<string, MemoryStore>();
  readonly userIdsByEmail = new Map<string, string>();
  readonly signInCodesByEmail = new Map<string, string>();
  readonly memberChanges = createEmitter();
  usage = createEmptyUsage();
  private userCount = 0;

  constructor(
    readonly getTime: () => number,
    readonly packSize: {min: number; max: number},
  ) {}

  getOrCreateUserId(email: string): string {
    return getOrInsert(
      this.userIdsByEmail,
      email,
      () => `user${++this.userCount}`,
    );
  }

  listMembers(userId: string): Member[] {
    return [...this.stores.values()].flatMap(
      store => store.members.get(userId) ?? [],
    );
  }

  getStore(storeId: string): MemoryStore {
    const store = this.stores.get(storeId);
    assertAllowed(store);
    return store;
  }

  saveMember(member: Member): void {
    this.getStore(member.storeId).members.set(member.userId, member);
    this.memberChanges.emit();
  }

  requireMember(
    storeId: string,
    {userId}: Caller,
    requiredAccess: 'presentOrFormer' | 'active' | 'owner',
  ): {store: MemoryStore; member: Member} {
    const store = this.getStore(storeId);
    const member = store.members.get(userId);
    assertAllowed(member);
    assertAllowed(
      requiredAccess === 'presentOrFormer' || member.status === 'active',
    );
    assertAllowed(requiredAccess !== 'owner' || member.role === 'owner');
    return {store, member};
  }
}
