import {getMemberPath} from '../../src/models/member.model';
import {
  getAdminAuth,
  getAdminFirestore,
  getRecordPath,
  seedRecords,
} from '../emulator/admin';
import {
  addEmployee,
  callFunction,
  createStore,
  requestSignInCode,
  signIn,
  type TestUser,
} from '../emulator/client';
import {createSampleRecord} from '../emulator/sample-records';
import {createWrongCode} from '../support/sign-in-code';
import {getMembership, getOutcome} from './callable-fixture';

let owner: TestUser;
let storeId: string;

beforeEach(async () => {
  owner = await signIn();
  storeId = await createStore(owner);
});

async function deleteAccount(user: TestUser) {
  const code = await requestSignInCode(user.email);
  await callFunction('deleteAccount', {code}, user);
}

async function hasDocument(path: string) {
  return (await getAdminFirestore().doc(path).get()).exists;
}

test('a wrong code deletes nothing', async () => {
  const code = createWrongCode(await requestSignInCode(owner.email));
  expect(await getOutcome(callFunction('deleteAccount', {code}, owner))).toBe(
    'wrongCode',
  );
  expect(await getMembership(owner, storeId)).toMatchObject({active: true});
});

test('the preview says whether a store goes with the account', async () => {
  const cashier = await addEmployee(owner, storeId);
  const stores = [{storeId, storeName: 'Toko Uji'}];
  expect(await callFunction('previewAccountDeletion', {}, owner)).toEqual({
    deletedStores: stores,
    keptStores: [],
  });
  expect(await callFunction('previewAccountDeletion', {}, cashier)).toEqual({
    deletedStores: [],
    keptStores: stores,
  });
});

test("the only owner's deletion removes the store and all its data", async () => {
  const cashier = await addEmployee(owner, storeId);
  await getMembership(cashier, storeId);
  await seedRecords(storeId, [createSampleRecord('sale', cashier.userId)]);

  await deleteAccount(owner);

  expect(await hasDocument(`stores/${storeId}`)).toBe(false);
  expect(
    await getAdminFirestore().doc(`stores/${storeId}`).listCollections(),
  ).toEqual([]);
  expect(await getMembership(cashier, storeId)).toBeUndefined();
});

test("a cashier's deletion keeps the store's sales", async () => {
  const cashier = await addEmployee(owner, storeId);
  const sale = createSampleRecord('sale', cashier.userId);
  await seedRecords(storeId, [sale]);

  await deleteAccount(cashier);

  expect(await hasDocument(getRecordPath(storeId, sale))).toBe(true);
  expect(await hasDocument(getMemberPath(storeId, cashier.userId))).toBe(false);
});

test('a store passes to its other owner', async () => {
  const secondOwner = await addEmployee(owner, storeId, {role: 'owner'});
  await getMembership(secondOwner, storeId);
  await deleteAccount(owner);
  expect(await getMembership(secondOwner, storeId)).toMatchObject({
    active: true,
    isCreator: true,
  });
});

test('a store does not pass to an invited owner who never joined', async () => {
  await addEmployee(owner, storeId, {role: 'owner'});
  await deleteAccount(owner);
  expect(await hasDocument(`stores/${storeId}`)).toBe(false);
});

test('a retry finishes a deletion that was interrupted', async () => {
  await getAdminFirestore()
    .doc(getMemberPath(storeId, owner.userId))
    .update({status: 'removed'});
  await deleteAccount(owner);
  expect(await hasDocument(`stores/${storeId}`)).toBe(false);
});

test('a deleted account has no user and no usable session', async () => {
  await deleteAccount(owner);
  await expect(getAdminAuth().getUser(owner.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  expect(await getOutcome(createStore(owner))).toBe('unauthenticated');
});

test('the address can start again as a new account', async () => {
  await deleteAccount(owner);
  expect((await signIn(owner.email)).userId).not.toBe(owner.userId);
});
