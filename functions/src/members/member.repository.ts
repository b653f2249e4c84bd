import {memberSchema, type Member} from '../../../src/models/member.model';
import {firestore, getCollection} from '../firebase';

export function getMemberCollection(storeId: string) {
  return getCollection<Member>(`stores/${storeId}/members`);
}

export function getMemberRef(storeId: string, userId: string) {
  return getMemberCollection(storeId).doc(userId);
}

/** Returns a person's member documents in all stores, oldest first, whatever their status. */
export async function listUserMembers(userId: string): Promise<Member[]> {
  const {docs} = await firestore
    .collectionGroup('members')
    .where('userId', '==', userId)
    .get();
  return docs
    .sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis())
    .map(snapshot => memberSchema.parse(snapshot.data()));
}
