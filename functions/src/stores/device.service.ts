import type {ApiRequest, ApiResponse} from '../../../src/models/api.model';
import type {
  Member,
  Membership,
  StoreDevice,
} from '../../../src/models/member.model';
import type {Caller} from '../auth/caller';
import {firestore, getCollection} from '../firebase';
import {requireOwner} from '../members/member-access';
import {getMemberRef, listUserMembers} from '../members/member.repository';
import {createDeviceCode} from './device-code';
import {getStore, getStoreName, storeCollection} from './store.repository';

const MAX_LISTED_DEVICE_COUNT = 200;

type CheckInRequest = ApiRequest<'checkIn'>;

/** Keyed by installation id, which no response reveals. */
function getDeviceCollection(storeId: string) {
  return getCollection<StoreDevice>(`stores/${storeId}/devices`);
}

/** Records the contact and returns the installation's receipt code. */
function recordContact(
  {storeId, userId, displayName, hasJoined}: Member,
  {installationId, deviceName, reports}: CheckInRequest,
): Promise<string> {
  const deviceRef = getDeviceCollection(storeId).doc(installationId);
  const report = reports.find(candidate => candidate.storeId === storeId);

  return firestore.runTransaction(async transaction => {
    const previous = (await transaction.get(deviceRef)).data();
    let deviceCode = previous?.deviceCode;
    if (!deviceCode) {
      const {deviceCount} = await getStore(storeId, transaction);
      deviceCode = createDeviceCode(deviceCount);
      transaction.update(storeCollection.doc(storeId), {
        deviceCount: deviceCount + 1,
      });
    }
    transaction.set(deviceRef, {
      deviceCode,
      deviceName,
      userId,
      displayName,
      lastContactAt: Date.now(),
      highestSequence: Math.max(
        report?.highestSequence ?? 0,
        previous?.highestSequence ?? 0,
      ),
      pendingCount: (report ?? previous)?.pendingCount ?? 0,
    });
    if (!hasJoined) {
      transaction.update(getMemberRef(storeId, userId), {hasJoined: true});
    }
    return deviceCode;
  });
}

async function checkInToStore(
  member: Member,
  request: CheckInRequest,
): Promise<Membership> {
  const {storeId, role, grants, displayName} = member;
  const active = member.status === 'active';
  const [store, storeName, deviceCode] = await Promise.all([
    getStore(storeId),
    getStoreName(storeId),
    active ? recordContact(member, request) : null,
  ]);
  return {
    storeId,
    storeName,
    utcOffsetMinutes: store.utcOffsetMinutes,
    role,
    grants,
    displayName,
    active,
    isCreator: store.ownerId === member.userId,
    deviceCode,
  };
}

export async function checkIn(
  request: CheckInRequest,
  caller: Caller,
): Promise<ApiResponse<'checkIn'>> {
  const members = await listUserMembers(caller.uid);
  const memberships = await Promise.all(
    members.map(member => checkInToStore(member, request)),
  );
  return {serverTime: Date.now(), memberships};
}

export async function listDevices(
  {storeId}: ApiRequest<'listDevices'>,
  caller: Caller,
): Promise<ApiResponse<'listDevices'>> {
  await requireOwner(storeId, caller.uid);
  const {docs} = await getDeviceCollection(storeId)
    .orderBy('lastContactAt', 'desc')
    .limit(MAX_LISTED_DEVICE_COUNT)
    .get();
  return {devices: docs.map(snapshot => snapshot.data())};
}
