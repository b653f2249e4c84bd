import {getDefaultDisplayName} from '../../../src/domain/member';
import {createInitialRecords} from '../../../src/domain/store-defaults';
import {
  MAX_STORE_COUNT,
  type ApiRequest,
  type ApiResponse,
} from '../../../src/models/api.model';
import type {Member} from '../../../src/models/member.model';
import {AppError} from '../../../src/utils/app-error';
import type {Caller} from '../auth/caller';
import {firestore} from '../firebase';
import {getMemberRef, listUserMembers} from '../members/member.repository';
import {updateRoleClaim} from '../members/role-claim';
import {createEnvelope, getRecordRef, toRecordDocument} from '../records';
import {storeCollection} from './store.repository';

async function assertBelowStoreLimit(ownerId: string): Promise<void> {
  const query = storeCollection.where('ownerId', '==', ownerId).count();
  if ((await query.get()).data().count >= MAX_STORE_COUNT) {
    throw new AppError(
      'tooManyStores',
      `The caller has created ${MAX_STORE_COUNT} stores`,
      {limit: MAX_STORE_COUNT},
    );
  }
}

async function getOwnerDisplayName({uid, email}: Caller): Promise<string> {
  const members = await listUserMembers(uid);
  const owner = members.find(({role}) => role === 'owner');
  return owner?.displayName ?? getDefaultDisplayName(email);
}

export async function createStore(
  request: ApiRequest<'createStore'>,
  caller: Caller,
): Promise<ApiResponse<'createStore'>> {
  const {storeId, settings, utcOffsetMinutes, language} = request;
  const storeRef = storeCollection.doc(storeId);
  const owner: Member = {
    storeId,
    userId: caller.uid,
    email: caller.email,
    displayName: request.displayName ?? (await getOwnerDisplayName(caller)),
    role: 'owner',
    grants: [],
    status: 'active',
    hasJoined: true,
  };

  await firestore.runTransaction(async transaction => {
    const existingStore = (await transaction.get(storeRef)).data();
    if (existingStore?.ownerId === caller.uid) {
      return;
    }
    if (existingStore) {
      throw new AppError('permissionDenied', `storeId ${storeId} is taken`);
    }
    await assertBelowStoreLimit(caller.uid);

    const envelope = createEnvelope(owner, utcOffsetMinutes);
    transaction.create(storeRef, {
      ownerId: caller.uid,
      utcOffsetMinutes,
      deviceCount: 0,
      createdAt: envelope.at,
    });
    transaction.create(getMemberRef(storeId, caller.uid), owner);
    for (const record of createInitialRecords(envelope, settings, language)) {
      transaction.create(
        getRecordRef(storeId, record),
        toRecordDocument(record, caller.uid),
      );
    }
  });
  await updateRoleClaim(caller.uid);
  return {};
}
