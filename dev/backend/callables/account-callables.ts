import {isActiveOwner} from '../../../src/domain/member';
import {AppError} from '../../../src/utils/app-error';
import type {
  MemoryCallables,
  MemoryDatabase,
  MemoryStore,
} from '../memory-database';
import {getStoreName} from './store-callables';

const SIGN_IN_CODE = '135790';
const RESEND_WAIT_SECONDS = 30;

function consumeCode(database: MemoryDatabase, email: string, code: string) {
  const expectedCode = database.signInCodesByEmail.get(email);
  if (code !== expectedCode) {
    throw new AppError(
      expectedCode ? 'wrongCode' : 'codeExpired',
      'code was refused',
    );
  }
  database.signInCodesByEmail.delete(email);
}

function partitionStores(database: MemoryDatabase, userId: string) {
  const stores = [...database.stores.values()].filter(
    store => store.members.get(userId)?.status === 'active',
  );
  const hasOtherOwner = (store: MemoryStore) =>
    [...store.members.values()].some(
      member => member.userId !== userId && isActiveOwner(member),
    );
  const describeStore = (store: MemoryStore) => ({
    storeId: store.storeId,
    storeName: getStoreName(store),
  });
  return {
    deletedStores: stores
      .filter(store => !hasOtherOwner(store))
      .map(describeStore),
    keptStores: stores.filter(hasOtherOwner).map(describeStore),
  };
}

export const ACCOUNT_CALLABLES: MemoryCallables = {
  requestCode(database, {email}) {
    database.signInCodesByEmail.set(email, SIGN_IN_CODE);
    return {retryAfterSeconds: RESEND_WAIT_SECONDS};
  },

  verifyCode(database, {email, code}) {
    consumeCode(database, email, code);
    const userId = database.getOrCreateUserId(email);
    return {token: userId, userId};
  },

  previewAccountDeletion: (database, _request, {userId}) =>
    partitionStores(database, userId),

  deleteAccount(database, {code}, {userId, email}) {
    consumeCode(database, email, code);
    for (const {storeId} of partitionStores(database, userId).deletedStores) {
      database.stores.delete(storeId);
    }
    database.stores.forEach(store => store.members.delete(userId));
    database.userIdsByEmail.delete(email);
    database.memberChanges.emit();
    return {};
  },
};
