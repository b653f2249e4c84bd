import {createDeviceCode} from '../../../functions/src/stores/device-code';
import {toBusinessDay} from '../../../src/domain/day';
import {getDefaultDisplayName} from '../../../src/domain/member';
import {mergePatches} from '../../../src/domain/patch';
import {canReadAllDocuments} from '../../../src/domain/record-permissions';
import {createInitialRecords} from '../../../src/domain/store-defaults';
import {FORMAT_VERSION} from '../../../src/models/common.model';
import {
  MAX_PACKS_PER_CALL,
  SETTLE_DELAY_MS,
} from '../../../src/models/pack.model';
import {DEFAULT_SETTINGS} from '../../../src/models/settings.model';
import {getCursorTime} from '../../../src/sync/collection-cursor';
import {MemoryCollection} from '../memory-collection';
import {
  assertAllowed,
  MemoryStore,
  type MemoryCallables,
  type MemoryDatabase,
} from '../memory-database';

export function getStoreName(store: MemoryStore): string {
  const patches = store
    .listRecords(['settings'])
    .filter(record => record.kind === 'settings');
  return mergePatches(DEFAULT_SETTINGS, patches).name;
}

/** Returns false when too few documents have settled. */
function appendPack(
  database: MemoryDatabase,
  collection: MemoryCollection,
): boolean {
  const documents = collection
    .selectDocuments({after: collection.manifest.cursor}, database.packSize.max)
    .filter(
      ({cursor}) =>
        getCursorTime(cursor) <= database.getTime() - SETTLE_DELAY_MS,
    );
  database.usage.packingReads += Math.max(1, documents.length);
  const hasEnough = documents.length >= database.packSize.min;
  if (hasEnough) {
    collection.addPack(documents);
  }
  return hasEnough;
}

export const STORE_CALLABLES: MemoryCallables = {
  createStore(database, request, {userId, email}) {
    const {storeId, settings, utcOffsetMinutes, language} = request;
    if (database.stores.has(storeId)) {
      assertAllowed(database.getStore(storeId).creatorId === userId);
      return {};
    }
    const store = new MemoryStore(storeId, userId, utcOffsetMinutes);
    const displayName =
      request.displayName ??
      database.listMembers(userId)[0]?.displayName ??
      getDefaultDisplayName(email);
    const at = database.getTime();
    const envelope = {
      version: FORMAT_VERSION,
      at,
      day: toBusinessDay(at, utcOffsetMinutes),
      employeeId: userId,
      employeeName: displayName,
      deviceCode: '',
    } as const;
    for (const record of createInitialRecords(envelope, settings, language)) {
      store.getCollectionOf(record).addDocument(record, at);
    }
    database.stores.set(storeId, store);
    database.saveMember({
      storeId,
      userId,
      email,
      displayName,
      role: 'owner',
      grants: [],
      status: 'active',
      hasJoined: true,
    });
    return {};
  },

  checkIn(database, {installationId, deviceName, reports}, {userId}) {
    const serverTime = database.getTime();
    const memberships = database.listMembers(userId).map(member => {
      const {storeId, role, grants, displayName} = member;
      const store = database.getStore(storeId);
      const active = member.status === 'active';
      const previous = store.devices.get(installationId);
      const deviceCode =
        previous?.deviceCode ?? createDeviceCode(store.devices.size);
      if (active) {
        const {highestSequence = 0, pendingCount = 0} =
          reports.find(report => report.storeId === storeId) ?? previous ?? {};
        store.devices.set(installationId, {
          deviceCode,
          deviceName,
          userId,
          displayName,
          lastContactAt: serverTime,
          highestSequence,
          pendingCount,
        });
        store.members.set(userId, {...member, hasJoined: true});
      }
      return {
        storeId,
        role,
        grants,
        displayName,
        active,
        storeName: getStoreName(store),
        utcOffsetMinutes: store.utcOffsetMinutes,
        isCreator: store.creatorId === userId,
        deviceCode: active ? deviceCode : null,
      };
    });
    return {serverTime, memberships};
  },

  listDevices(database, {storeId}, caller) {
    const {store} = database.requireMember(storeId, caller, 'owner');
    return {
      devices: [...store.devices.values()].sort(
        (a, b) => b.lastContactAt - a.lastContactAt,
      ),
    };
  },

  buildPacks(database, {storeId, collections}, caller) {
    const {store, member} = database.requireMember(storeId, caller, 'active');
    let remainingPackCount = MAX_PACKS_PER_CALL;
    const manifests = collections.map(name => {
      const collection = canReadAllDocuments(member, name)
        ? store.getCollection(name)
        : new MemoryCollection();
      while (remainingPackCount > 0 && appendPack(database, collection)) {
        remainingPackCount -= 1;
      }
      return [name, collection.manifest];
    });
    return {
      manifests: Object.fromEntries(manifests),
      complete: remainingPackCount > 0,
    };
  },
};
