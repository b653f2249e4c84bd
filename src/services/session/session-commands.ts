import type {PhotoRecord} from '../../models/photo.model';
import {AppError} from '../../utils/app-error';
import type {StoreContext} from '../store-context';
import type {PhoneSession} from './phone-session';
import {updateAccount} from './session-state';
import type {CreateStoreInput} from './session.types';
import {eraseOutbox, removeUnusedStores} from './stored-data';

export async function deleteAccount(
  phone: PhoneSession,
  code: string,
): Promise<void> {
  const {session, userId} = phone.getActiveAccount();
  // Records of a store that outlives the account must reach it first.
  await phone.getActiveAccount().pushAllNow();
  await session.callFunction('deleteAccount', {code});
  await phone.signOut(userId);
  await phone.runExclusively(async () => {
    await eraseOutbox(phone.resources, userId);
    await removeUnusedStores(phone.resources);
  });
}

export async function switchStore(
  phone: PhoneSession,
  storeId: string,
): Promise<void> {
  const {context} = await phone.openStore(storeId);
  await phone.reconcile(state =>
    updateAccount(state, context.userId, {selectedStoreId: storeId}),
  );
}

export async function createStore(
  phone: PhoneSession,
  input: CreateStoreInput,
): Promise<void> {
  const {session, checkInTask} = phone.getActiveAccount();
  await session.callFunction('createStore', input);
  await checkInTask.runNow();
  await switchStore(phone, input.storeId);
}

export async function openStore(
  phone: PhoneSession,
  storeId: string,
): Promise<StoreContext> {
  const {context, sync} = await phone.openStore(storeId);
  await sync.loadCatalogue();
  sync.requestPullIfStale();
  return context;
}

export async function loadPhoto(
  phone: PhoneSession,
  kind: PhotoRecord['kind'],
  photoId: string,
): Promise<string | null> {
  const {session, userId} = phone.getActiveAccount();
  const storeId = phone.findActiveStore()?.context.storeId;
  if (storeId === undefined) {
    throw new AppError('storeUnavailable', 'No store is active');
  }
  return phone.resources.photos.loadPhoto(
    session,
    {kind, storeId, userId},
    photoId,
  );
}
