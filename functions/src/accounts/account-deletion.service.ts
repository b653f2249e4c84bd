import type {QuerySnapshot} from 'firebase-admin/firestore';
import {isActiveOwner} from '../../../src/domain/member';
import type {ApiRequest, ApiResponse} from '../../../src/models/api.model';
import type {Member} from '../../../src/models/member.model';
import type {Caller} from '../auth/caller';
import {consumeCode} from '../auth/sign-in-code.repository';
import {firestore} from '../firebase';
import {
  getMemberCollection,
  getMemberRef,
  listUserMembers,
} from '../members/member.repository';
import {updateRoleClaim} from '../members/role-claim';
import {
  getStore,
  getStoreName,
  storeCollection,
} from '../stores/store.repository';
import {deleteUser} from './account.repository';

function findOtherOwner(
  members: QuerySnapshot<Member>,
  userId: string,
): Member | undefined {
  return members.docs
    .map(snapshot => snapshot.data())
    .find(
      member =>
        member.userId !== userId && member.hasJoined && isActiveOwner(member),
    );
}

/** Resolves to false, changing nothing, when the store would have no owner. */
function tryLeaveStore(storeId: string, userId: string): Promise<boolean> {
  return firestore.runTransaction(async transaction => {
    const store = await getStore(storeId, transaction);
    if (store.ownerId === userId) {
      const members = await transaction.get(getMemberCollection(storeId));
      const otherOwner = findOtherOwner(members, userId);
      if (!otherOwner) {
        return false;
      }
      transaction.update(storeCollection.doc(storeId), {
        ownerId: otherOwner.userId,
      });
    }
    transaction.delete(getMemberRef(storeId, userId));
    return true;
  });
}

/**
 * Revokes all access first, so that no phone writes meanwhile. The members and
 * the store go last, so that a retry after an interruption finds the store.
 */
async function deleteStore(storeId: string): Promise<void> {
  const storeRef = storeCollection.doc(storeId);
  const memberCollection = getMemberCollection(storeId);
  const memberRefs = await memberCollection.listDocuments();
  await Promise.all(memberRefs.map(ref => ref.update({status: 'removed'})));

  for (const collection of await storeRef.listCollections()) {
    if (collection.id !== memberCollection.id) {
      await firestore.recursiveDelete(collection);
    }
  }

  const batch = firestore.batch().delete(storeRef);
  memberRefs.forEach(ref => batch.delete(ref));
  await batch.commit();
  await Promise.all(memberRefs.map(ref => updateRoleClaim(ref.id)));
}

export async function previewAccountDeletion(
  _request: ApiRequest<'previewAccountDeletion'>,
  caller: Caller,
): Promise<ApiResponse<'previewAccountDeletion'>> {
  const preview: ApiResponse<'previewAccountDeletion'> = {
    deletedStores: [],
    keptStores: [],
  };
  for (const {storeId, status} of await listUserMembers(caller.uid)) {
    const members = await getMemberCollection(storeId).get();
    const store = {storeId, storeName: await getStoreName(storeId)};
    const {ownerId} = await getStore(storeId);
    if (ownerId === caller.uid && !findOtherOwner(members, caller.uid)) {
      preview.deletedStores.push(store);
    } else if (status === 'active') {
      preview.keptStores.push(store);
    }
  }
  return preview;
}

export async function deleteAccount(
  {code}: ApiRequest<'deleteAccount'>,
  caller: Caller,
): Promise<ApiResponse<'deleteAccount'>> {
  await consumeCode(caller.email, code);
  for (const {storeId} of await listUserMembers(caller.uid)) {
    if (!(await tryLeaveStore(storeId, caller.uid))) {
      await deleteStore(storeId);
    }
  }
  await deleteUser(caller.email, caller.uid);
  return {};
}
