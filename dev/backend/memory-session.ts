import {
  canCreateRecord,
  canReadAllDocuments,
} from '../../src/domain/record-permissions';
import {
  CALLABLES,
  type ApiRequest,
  type ApiResponse,
  type CallableName,
} from '../../src/models/api.model';
import {COLLECTIONS} from '../../src/models/collection.model';
import {decodePack} from '../../src/models/pack.model';
import type {
  BackendSession,
  CollectionKey,
  Observer,
  OutgoingDocument,
  Unsubscribe,
} from '../../src/sync/backend';
import {createBackendError} from '../../src/sync/backend-error';
import type {Emitter} from '../../src/utils/emitter';
import {ACCOUNT_CALLABLES} from './callables/account-callables';
import {EMPLOYEE_CALLABLES} from './callables/employee-callables';
import {HANDOVER_CALLABLES} from './callables/handover-callables';
import {STORE_CALLABLES} from './callables/store-callables';
import {toPackEntry} from './memory-collection';
import {
  assertAllowed,
  type Caller,
  type MemoryCallables,
  type MemoryDatabase,
} from './memory-database';

const MEMORY_CALLABLES: MemoryCallables = {
  ...ACCOUNT_CALLABLES,
  ...STORE_CALLABLES,
  ...EMPLOYEE_CALLABLES,
  ...HANDOVER_CALLABLES,
};
const DOCUMENTS_PER_COUNT_READ = 1000;
const RULE_READ_COUNT = 1;

export interface ServerFaults {
  /** Delays a commit after it has been given its `syncedAt`. */
  delayCommit?(
    documents: readonly OutgoingDocument[],
  ): Promise<void> | undefined;
  /** An additional rule. */
  isRefused?(document: OutgoingDocument): boolean;
}

function copyJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** Delivers `read()` now and after changes, once per synchronous run of them. */
function observeChanges<Value>(
  changes: Emitter<[]> | undefined,
  read: () => Value,
  observer: Observer<Value>,
): Unsubscribe {
  let isActive = true;
  let isScheduled = false;

  function deliverValue() {
    isScheduled = false;
    try {
      if (isActive) {
        observer.onNext(read());
      }
    } catch (error) {
      unsubscribe();
      observer.onError(error);
    }
  }

  function scheduleDelivery() {
    if (!isScheduled) {
      isScheduled = true;
      Promise.resolve().then(deliverValue);
    }
  }

  function unsubscribe() {
    isActive = false;
    unsubscribeFromChanges?.();
  }

  const unsubscribeFromChanges = changes?.subscribe(scheduleDelivery);
  scheduleDelivery();
  return unsubscribe;
}

export function openMemorySession(
  database: MemoryDatabase,
  faults: ServerFaults,
  email: string,
): BackendSession {
  let userId: string | null = null;

  function getCaller(): Caller {
    if (userId === null || database.userIdsByEmail.get(email) !== userId) {
      throw createBackendError('unauthenticated', `${email} is not signed in`);
    }
    return {userId, email};
  }

  function openCollection(
    {storeId, collection}: CollectionKey,
    subjectId?: unknown,
  ) {
    const {store, member} = database.requireMember(
      storeId,
      getCaller(),
      'active',
    );
    assertAllowed(
      canReadAllDocuments(member, collection) ||
        (COLLECTIONS[collection].audience === 'subject' &&
          subjectId === userId),
    );
    return store.getCollection(collection);
  }

  function billReads(documentCount: number) {
    database.usage.clientReads += Math.max(1, documentCount) + RULE_READ_COUNT;
  }

  function assertCanCreate(document: OutgoingDocument, caller: Caller) {
    const {storeId, record} = document;
    const {store, member} = database.requireMember(storeId, caller, 'active');
    assertAllowed(canCreateRecord(member, caller.userId, record));
    assertAllowed(!store.getCollectionOf(record).getDocument(record.id));
    assertAllowed(!faults.isRefused?.(document));
  }

  return {
    async signIn(token) {
      userId = token;
    },
    async signOut() {
      userId = null;
    },
    async close() {},

    async callFunction<Name extends CallableName>(
      name: Name,
      request: ApiRequest<Name>,
    ): Promise<ApiResponse<Name>> {
      const callable: MemoryCallables[Name] = MEMORY_CALLABLES[name];
      if (!callable) {
        throw createBackendError(
          'serverError',
          `${name} runs only on the emulators`,
        );
      }
      const isPublic = name === 'requestCode' || name === 'verifyCode';
      const caller = isPublic ? {userId: '', email} : getCaller();
      const parsed = CALLABLES[name].request.safeParse(copyJson(request));
      if (!parsed.success) {
        throw createBackendError('invalidRequest', parsed.error.message);
      }
      database.usage.functionCalls += 1;
      return copyJson(
        callable(database, parsed.data as ApiRequest<Name>, caller),
      );
    },

    async createDocuments(documents) {
      const caller = getCaller();
      const syncedAt = database.getTime();
      await faults.delayCommit?.(documents);
      database.usage.clientReads += RULE_READ_COUNT;
      documents.forEach(document => assertCanCreate(document, caller));
      for (const {storeId, record, jpegBase64} of documents) {
        database
          .getStore(storeId)
          .getCollectionOf(record)
          .addDocument(record, syncedAt, jpegBase64);
      }
      database.usage.recordWrites += documents.length;
    },

    async readDocument(key, id) {
      const document = database
        .getStore(key.storeId)
        .getCollection(key.collection)
        .getDocument(id);
      openCollection(key, document ? document.subjectId : userId);
      billReads(1);
      return document
        ? {record: JSON.parse(document.json), jpegBase64: document.jpegBase64}
        : null;
    },

    async queryRecords(query, limit) {
      const documents = openCollection(query, query.subjectId).selectDocuments(
        query,
        limit,
      );
      billReads(documents.length);
      return documents.map(toPackEntry);
    },

    async countRecords(query) {
      const count = openCollection(query, query.subjectId).selectDocuments(
        query,
      ).length;
      billReads(Math.ceil(count / DOCUMENTS_PER_COUNT_READ));
      return count;
    },

    async readPack(key, packIndex) {
      const pack = openCollection(key).packs[packIndex];
      if (!pack) {
        throw createBackendError('serverError', `Pack ${packIndex} is missing`);
      }
      billReads(1);
      return decodePack(pack);
    },

    listenToRecords(query, limit, observer) {
      const deliveredIds = new Set<string>();
      const readAdded = () => {
        const added = openCollection(query, query.subjectId)
          .selectDocuments(query, limit)
          .filter(({cursor}) => !deliveredIds.has(cursor.id));
        added.forEach(({cursor}) => deliveredIds.add(cursor.id));
        billReads(added.length);
        return added.map(toPackEntry);
      };
      const collection = database.stores
        .get(query.storeId)
        ?.getCollection(query.collection);
      return observeChanges(collection?.changes, readAdded, observer);
    },

    listenToMembers(observer) {
      const readMembers = () => {
        database.usage.clientReads += 1;
        return copyJson(database.listMembers(getCaller().userId));
      };
      return observeChanges(database.memberChanges, readMembers, observer);
    },
  };
}
