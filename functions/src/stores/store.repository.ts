import {decodeRecord} from '../../../src/models/record-document';
import {mergePatches} from '../../../src/domain/patch';
import {
  DEFAULT_SETTINGS,
  settingsPatchSchema,
} from '../../../src/models/settings.model';
import {AppError} from '../../../src/utils/app-error';
import {getCollection} from '../firebase';
import {getRecordCollection} from '../records';
import type {Transaction} from 'firebase-admin/firestore';

/** What only the server may set. A store's name and tax rate are `settings` records. */
export interface Store {
  /** The creator, or the owner who took over when the creator left. */
  ownerId: string;
  utcOffsetMinutes: number;
  /** Receipt codes allotted so far. It never decreases. */
  deviceCount: number;
  createdAt: number;
}

export const storeCollection = getCollection<Store>('stores');

export async function getStore(
  storeId: string,
  transaction?: Transaction,
): Promise<Store> {
  const storeRef = storeCollection.doc(storeId);
  const store = (await (transaction?.get(storeRef) ?? storeRef.get())).data();
  if (!store) {
    throw new AppError('permissionDenied', `No access to store ${storeId}`);
  }
  return store;
}

export async function getStoreName(storeId: string): Promise<string> {
  // Ordering by a field selects only the patches that set it.
  const {docs} = await getRecordCollection(storeId, 'settings')
    .orderBy('set.name')
    .get();
  const patches = docs.flatMap(
    snapshot =>
      settingsPatchSchema.safeParse(decodeRecord(snapshot.data())).data ?? [],
  );
  return mergePatches(DEFAULT_SETTINGS, patches).name;
}
