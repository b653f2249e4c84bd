import {HANDOVER_LIMITS} from '../../src/models/handover.model';
import {encodeRecord} from '../../src/models/record-document';
import {getAdminFirestore, getRecordPath, seedRecords} from '../emulator/admin';
import {
  addEmployee,
  callFunction,
  createStore,
  signIn,
  type TestUser,
} from '../emulator/client';
import {createSampleRecord} from '../emulator/sample-records';
import {getOutcome} from './callable-fixture';

let owner: TestUser;
let cashier: TestUser;
let storeId: string;

beforeAll(async () => {
  owner = await signIn();
  storeId = await createStore(owner);
  cashier = await addEmployee(owner, storeId, {displayName: 'Kasir'});
  await callFunction(
    'setEmployeeActive',
    {storeId, userId: cashier.userId, active: false},
    owner,
  );
});

const getHandoverCollection = () =>
  getAdminFirestore().collection(`stores/${storeId}/handovers`);

afterEach(async () => {
  const batch = getAdminFirestore().batch();
  (await getHandoverCollection().get()).forEach(({ref}) => batch.delete(ref));
  await batch.commit();
});

const createSale = (overrides = {}) =>
  createSampleRecord('sale', cashier.userId, overrides);
const listHandovers = () => callFunction('listHandovers', {storeId}, owner);

async function submitRecords(records, jpegBase64?: string) {
  const items = records.map(record => ({record, jpegBase64}));
  return (await callFunction('submitHandover', {storeId, items}, cashier))
    .statuses;
}

async function resolveHandovers(decision: string, handovers?) {
  const handoverIds = (handovers ?? (await listHandovers()).handovers).map(
    ({handoverId}) => handoverId,
  );
  await callFunction(
    'resolveHandovers',
    {storeId, handoverIds, decision},
    owner,
  );
}

async function getStatus(record, caller = cashier) {
  return (
    await callFunction(
      'getHandoverStatuses',
      {storeId, records: [record]},
      caller,
    )
  ).statuses[0];
}

async function getStoredDocument(record) {
  return (
    await getAdminFirestore().doc(getRecordPath(storeId, record)).get()
  ).data();
}

test('a submitted record waits for the owner outside the store', async () => {
  const sale = createSale();
  expect(await submitRecords([sale])).toEqual(['pending']);
  expect(await getStoredDocument(sale)).toBeUndefined();
  expect(await listHandovers()).toMatchObject({
    pendingCount: 1,
    handovers: [
      {submitterId: cashier.userId, submitterName: 'Kasir', record: sale},
    ],
  });
});

test('submitting again neither doubles nor changes a record', async () => {
  const sale = createSale();
  await submitRecords([sale]);
  expect(await submitRecords([{...sale, sequence: 2}])).toEqual(['pending']);
  expect((await listHandovers()).handovers).toMatchObject([{record: sale}]);
});

test('an accepted record belongs to the owner and still names the cashier', async () => {
  const sale = createSale();
  await submitRecords([sale]);
  await resolveHandovers('accepted');
  expect(await getStatus(sale)).toBe('accepted');
  expect(await getStoredDocument(sale)).toEqual({
    ...encodeRecord(sale),
    ownerId: owner.userId,
    syncedAt: expect.anything(),
  });
});

test('an accepted attachment keeps its JPEG', async () => {
  const attachment = createSampleRecord('attachment', cashier.userId);
  await submitRecords([attachment], '/9j/2Q==');
  await resolveHandovers('accepted');
  expect((await getStoredDocument(attachment)).jpeg.toString('base64')).toBe(
    '/9j/2Q==',
  );
});

test('a rejection is final', async () => {
  const sale = createSale();
  await submitRecords([sale]);
  const {handovers} = await listHandovers();
  await resolveHandovers('rejected', handovers);
  await resolveHandovers('accepted', handovers);
  expect(await submitRecords([sale])).toEqual(['rejected']);
  expect(await getStoredDocument(sale)).toBeUndefined();
});

test('a record that had already arrived needs no approval', async () => {
  const sale = createSale();
  await seedRecords(storeId, [sale]);
  expect(await submitRecords([sale])).toEqual(['accepted']);
  expect((await listHandovers()).pendingCount).toBe(0);
});

test("a handover cannot replace another person's record", async () => {
  const ownerSale = createSampleRecord('sale', owner.userId);
  const sale = createSale({id: ownerSale.id});
  await seedRecords(storeId, [ownerSale]);
  await submitRecords([sale]);
  await resolveHandovers('accepted');
  expect(await getStatus(sale)).toBe('rejected');
  expect(await getStoredDocument(sale)).toMatchObject(encodeRecord(ownerSale));
});

test('a status is visible only to the submitter', async () => {
  const sale = createSale();
  await submitRecords([sale]);
  expect(await getStatus(sale, owner)).toBe('notSubmitted');
});

test.each([
  ['void', {}],
  ['cost', {}],
  ['settings', {}],
  ['product', {recordId: 'ownersProduct'}],
  ['customer', {set: {creditLimit: 1}}],
  ['sale', {employeeId: 'someoneElse'}],
  ['sale', {total: 1}],
  ['photo', {}],
])(
  '%s %j is ineligible and blocks no other record',
  async (kind, overrides) => {
    const record = createSampleRecord(kind, cashier.userId, overrides);
    expect(await submitRecords([record, createSale()])).toEqual([
      'ineligible',
      'pending',
    ]);
  },
);

test('a full batch is submitted and accepted', async () => {
  const sales = Array.from({length: HANDOVER_LIMITS.batchSize}, () =>
    createSale(),
  );
  await submitRecords(sales);
  await resolveHandovers('accepted');
  expect(await submitRecords(sales)).toEqual(sales.map(() => 'accepted'));
});

test('a larger batch is refused', async () => {
  const sales = Array.from({length: HANDOVER_LIMITS.batchSize + 1}, () =>
    createSale(),
  );
  expect(await getOutcome(submitRecords(sales))).toBe('invalidRequest');
});

test('records past the pending limit stay with the submitter', async () => {
  const batch = getAdminFirestore().batch();
  for (let count = 1; count < HANDOVER_LIMITS.pendingCount; count++) {
    batch.create(getHandoverCollection().doc(), {
      status: 'pending',
      submitterId: cashier.userId,
    });
  }
  await batch.commit();
  expect(await submitRecords([createSale(), createSale()])).toEqual([
    'pending',
    'notSubmitted',
  ]);
});
