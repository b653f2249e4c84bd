import {dequal} from 'dequal/lite';
import {canReadCollection} from '../../domain/permissions';
import {COLLECTIONS, type CollectionName} from '../../models/collection.model';
import type {Membership} from '../../models/member.model';
import {eraseHandoverLog} from '../../sync/handover-log';
import {isPhotoRecord} from '../../sync/photo-cache';
import type {SessionResources} from './session-resources';
import {
  findAccount,
  findActiveMembership,
  type SessionState,
  type StoredPartition,
} from './session-state';

const ERASE_BATCH_SIZE = 500;

function describePartition(
  userId: string,
  membership: Membership,
): StoredPartition {
  const collections = (Object.keys(COLLECTIONS) as CollectionName[]).filter(
    collection => canReadCollection(membership, collection),
  );
  return {storeId: membership.storeId, userId, collections};
}

function omitPartition(
  {partitions}: SessionState,
  {storeId, userId}: StoredPartition,
): StoredPartition[] {
  return partitions.filter(
    other => other.storeId !== storeId || other.userId !== userId,
  );
}

function isPartitionCurrent(
  state: SessionState,
  partition: StoredPartition,
): boolean {
  const {storeId, userId} = partition;
  const membership = findActiveMembership(findAccount(state, userId), storeId);
  return dequal(partition, membership && describePartition(userId, membership));
}

/** Must precede the first write of the person's data in the store. */
export async function registerPartition(
  {stateStore}: SessionResources,
  userId: string,
  membership: Membership,
): Promise<void> {
  const partition = describePartition(userId, membership);
  if (
    !stateStore.getState().partitions.some(other => dequal(other, partition))
  ) {
    await stateStore.updateState(state => ({
      storeIds: [...new Set(state.storeIds).add(membership.storeId)],
      partitions: [...omitPartition(state, partition), partition],
    }));
  }
}

/** Removes the private data of people who signed out, lost a store or may now read less or more. */
export async function removeStalePartitions({
  devices,
  stateStore,
  localData,
  photos,
}: SessionResources): Promise<void> {
  for (const partition of stateStore.getState().partitions) {
    if (!isPartitionCurrent(stateStore.getState(), partition)) {
      await localData.detachUser(partition.storeId, partition.userId);
      await photos.removeGroup({...partition, kind: 'attachment'});
      // An export holds the partition's data.
      await devices.share.removeTemporaryFiles();
      await stateStore.updateState(state => ({
        partitions: omitPartition(state, partition),
      }));
    }
  }
}

/** Removes the stores that nobody signed in is a member of. */
export async function removeUnusedStores({
  stateStore,
  localData,
  photos,
}: SessionResources): Promise<void> {
  const {accounts, storeIds} = stateStore.getState();
  for (const storeId of storeIds) {
    if (!accounts.some(account => findActiveMembership(account, storeId))) {
      await localData.destroyStore(storeId);
      await photos.removeGroup({storeId, kind: 'photo'});
      await stateStore.updateState(state => ({
        storeIds: state.storeIds.filter(otherId => otherId !== storeId),
      }));
    }
  }
}

/** Removes the stored Firebase sessions of people who signed out. */
export async function removeCredentials({
  stateStore,
  getBackendSession,
}: SessionResources): Promise<void> {
  await Promise.all(
    stateStore.getState().signedOutEmails.map(async email => {
      await getBackendSession(email).signOut();
      await stateStore.updateState(state => ({
        signedOutEmails: state.signedOutEmails.filter(other => other !== email),
      }));
    }),
  );
}

/** Drops the unsent records of an account that no longer exists. */
export async function eraseOutbox(
  {devices, localData, photos}: SessionResources,
  userId: string,
): Promise<void> {
  await eraseHandoverLog(devices.storage, userId);
  const outbox = await localData.openOutbox(userId);
  while (outbox.countUnsent() > 0) {
    const units = await outbox.readUnits('unsent', 0, ERASE_BATCH_SIZE);
    for (const {record} of units.flatMap(unit => unit.entries)) {
      if (isPhotoRecord(record)) {
        await photos.files.removePhoto(record.id);
      }
    }
    await outbox.acknowledge(units);
  }
}
