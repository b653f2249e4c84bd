import './in-process-environment';
import {randomUUID} from 'node:crypto';
import {JAKARTA_UTC_OFFSET_MINUTES} from '../../dev/backend/test-accounts';
import {checkIn} from '../../functions/src/stores/device.service';
import {validateRecord} from '../../src/domain/record-validation';
import {decodeRecord} from '../../src/models/record-document';
import {MAX_STORE_COUNT} from '../../src/models/api.model';
import {getAdminAuth, getAdminFirestore, seedRecords} from '../emulator/admin';
import {
  callFunction,
  createStore,
  signIn,
  type TestUser,
} from '../emulator/client';
import {createSampleRecord} from '../emulator/sample-records';
import {
  createCheckInRequest,
  getMembership,
  getOutcome,
  toCaller,
} from './callable-fixture';

let owner: TestUser;
let storeId: string;

beforeEach(async () => {
  owner = await signIn();
  storeId = await createStore(owner, {displayName: 'Pemilik'});
});

async function listDocuments(collection: string) {
  const {docs} = await getAdminFirestore()
    .collection(`stores/${storeId}/${collection}`)
    .get();
  return docs.map(snapshot => snapshot.data());
}

describe('createStore', () => {
  test('makes the caller the owner', async () => {
    expect(await getMembership(owner, storeId)).toEqual({
      storeId,
      storeName: 'Toko Uji',
      utcOffsetMinutes: JAKARTA_UTC_OFFSET_MINUTES,
      role: 'owner',
      grants: [],
      displayName: 'Pemilik',
      active: true,
      isCreator: true,
      deviceCode: 'A',
    });
    expect((await getAdminAuth().getUser(owner.userId)).customClaims).toEqual({
      role: 'owner',
    });
  });

  test.each([
    ['settings', 1],
    ['cashBooks', 2],
    ['paymentMethods', 4],
  ])('writes valid initial %s', async (collection, expectedCount) => {
    const statuses = (await listDocuments(collection)).map(
      document =>
        validateRecord(decodeRecord(document), JAKARTA_UTC_OFFSET_MINUTES)
          .status,
    );
    expect(statuses).toEqual(Array(expectedCount).fill('valid'));
  });

  test('changes nothing on a retry', async () => {
    const settings = await listDocuments('settings');
    await createStore(owner, {storeId, settings: {name: 'Toko Lain'}});
    expect(await listDocuments('settings')).toEqual(settings);
  });

  test("refuses the id of another person's store", async () => {
    expect(await getOutcome(createStore(await signIn(), {storeId}))).toBe(
      'permissionDenied',
    );
  });

  test.each([
    {storeId: 'store/members/user'},
    {settings: {name: ''}},
    {settings: {name: 'Toko', plan: 'paid'}},
    {settings: {name: 'Toko', taxRate: 10_001}},
    {utcOffsetMinutes: 2000},
  ])('refuses %j', async overrides => {
    expect(await getOutcome(createStore(owner, overrides))).toBe(
      'invalidRequest',
    );
  });

  test("reuses the owner's name in their next store", async () => {
    const membership = await getMembership(owner, await createStore(owner));
    expect(membership.displayName).toBe('Pemilik');
  });

  test('stops at the limit of stores', async () => {
    const batch = getAdminFirestore().batch();
    for (let storeCount = 1; storeCount < MAX_STORE_COUNT; storeCount++) {
      batch.create(getAdminFirestore().doc(`stores/${randomUUID()}`), {
        ownerId: owner.userId,
      });
    }
    await batch.commit();
    expect(await getOutcome(createStore(owner))).toBe('tooManyStores');
  });
});

describe('checkIn', () => {
  test('gives a new account the server time and no memberships', async () => {
    const startedAt = Date.now();
    const response = await callFunction(
      'checkIn',
      createCheckInRequest(),
      await signIn(),
    );
    expect(response.serverTime).toBeGreaterThanOrEqual(startedAt);
    expect(response.memberships).toEqual([]);
  });

  test('gives each installation a code of its own that never changes', async () => {
    const deviceCodes = [];
    for (const installationId of ['first', 'second', 'first']) {
      deviceCodes.push(
        (await getMembership(owner, storeId, {installationId})).deviceCode,
      );
    }
    expect(deviceCodes).toEqual(['A', 'B', 'A']);
  });

  test('gives concurrent new installations different codes', async () => {
    const responses = await Promise.all([
      checkIn(createCheckInRequest(), toCaller(owner)),
      checkIn(createCheckInRequest(), toCaller(owner)),
    ]);
    expect(
      responses.map(({memberships}) => memberships[0].deviceCode).sort(),
    ).toEqual(['A', 'B']);
  });

  test('names the store by the patch with the highest rev that sets a name', async () => {
    await seedRecords(
      storeId,
      [
        {rev: 20, set: {name: 'Baru'}},
        {rev: 10, set: {name: 'Lama'}},
        {rev: 30, set: {taxRate: 1100}},
      ].map(patch => createSampleRecord('settings', owner.userId, patch)),
    );
    expect((await getMembership(owner, storeId)).storeName).toBe('Baru');
  });

  test("shows the owner a phone's highest receipt number and latest pending count", async () => {
    for (const report of [
      {highestSequence: 143, pendingCount: 5},
      {highestSequence: 0, pendingCount: 2},
    ]) {
      await getMembership(owner, storeId, {
        installationId: 'phone',
        reports: [{storeId, ...report}],
      });
    }
    const {devices} = await callFunction('listDevices', {storeId}, owner);
    expect(devices).toEqual([
      {
        deviceCode: 'A',
        deviceName: 'Phone',
        userId: owner.userId,
        displayName: 'Pemilik',
        lastContactAt: expect.any(Number),
        highestSequence: 143,
        pendingCount: 2,
      },
    ]);
  });

  test("ignores a report on a store that is not the caller's", async () => {
    await getMembership(await signIn(), storeId, {
      reports: [{storeId, highestSequence: 1, pendingCount: 1}],
    });
    expect(await listDocuments('devices')).toEqual([]);
  });
});
