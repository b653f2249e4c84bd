import './in-process-environment';
import {FieldPath, FieldValue, Timestamp} from 'firebase-admin/firestore';
import {JAKARTA_UTC_OFFSET_MINUTES} from '../../dev/backend/test-accounts';
import {buildPacks} from '../../functions/src/packs/pack.service';
import {validateRecord} from '../../src/domain/record-validation';
import {
  decodePack,
  getPackPath,
  SETTLE_DELAY_MS,
} from '../../src/models/pack.model';
import {encodeRecord} from '../../src/models/record-document';
import {getAdminFirestore, getRecordPath, seedRecords} from '../emulator/admin';
import {
  addEmployee,
  callFunction,
  createStore,
  signIn,
  type TestUser,
} from '../emulator/client';
import {createSampleRecord, SAMPLE_SALE_LINE} from '../emulator/sample-records';
import {toCaller} from './callable-fixture';

const SETTLED_AT = Date.now() - 2 * SETTLE_DELAY_MS;
const EMPTY_MANIFEST = {packCount: 0, recordCount: 0, cursor: null};

let owner: TestUser;
let storeId: string;

beforeAll(async () => {
  owner = await signIn();
});

beforeEach(async () => {
  storeId = await createStore(owner);
});

/** Seeds records that share one `syncedAt`, and returns them in id order. */
async function seedSamples(
  kind,
  recordCount: number,
  {syncedAt = SETTLED_AT, overrides = {}} = {},
) {
  const records = Array.from({length: recordCount}, () =>
    createSampleRecord(kind, owner.userId, overrides),
  );
  await seedRecords(storeId, records, {syncedAt});
  return records.sort((a, b) => (a.id < b.id ? -1 : 1));
}

function callBuildPacks(collections: string[], caller = owner) {
  return callFunction('buildPacks', {storeId, collections}, caller);
}

async function buildManifest(collection: string) {
  return (await callBuildPacks([collection])).manifests[collection];
}

async function readPackedRecords(collection: string, {packCount}) {
  const records = [];
  for (let packIndex = 0; packIndex < packCount; packIndex++) {
    const pack = await getAdminFirestore()
      .doc(getPackPath(storeId, collection, packIndex))
      .get();
    const entries = await decodePack(pack.get('entries'));
    records.push(...entries.map(({record}) => record));
  }
  return records;
}

async function readTailIds(collection: string, {cursor}) {
  const {docs} = await getAdminFirestore()
    .collection(`stores/${storeId}/${collection}`)
    .orderBy('syncedAt')
    .orderBy(FieldPath.documentId())
    .startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)
    .get();
  return docs.map(({id}) => id);
}

test('packs and tail hold each record once when a pack ends inside one timestamp', async () => {
  const sales = await seedSamples('sale', 510);
  const manifest = await buildManifest('sales');
  expect(manifest).toMatchObject({packCount: 1, recordCount: 500});
  expect(await readPackedRecords('sales', manifest)).toEqual(
    sales.slice(0, 500),
  );
  expect(await readTailIds('sales', manifest)).toEqual(
    sales.slice(500).map(({id}) => id),
  );
});

test('unsettled records stay in the tail', async () => {
  const settledSales = await seedSamples('sale', 30);
  await seedSamples('sale', 30, {syncedAt: Date.now()});
  expect(
    await readPackedRecords('sales', await buildManifest('sales')),
  ).toEqual(settledSales);
});

test('a later call appends a pack and leaves the earlier one unchanged', async () => {
  const earlierSales = await seedSamples('sale', 30);
  const earlierManifest = await buildManifest('sales');
  const laterSales = await seedSamples('sale', 30, {syncedAt: SETTLED_AT + 1});
  const manifest = await buildManifest('sales');
  expect(await readPackedRecords('sales', earlierManifest)).toEqual(
    earlierSales,
  );
  expect(await readPackedRecords('sales', manifest)).toEqual([
    ...earlierSales,
    ...laterSales,
  ]);
});

test('concurrent calls pack each record once', async () => {
  const sales = await seedSamples('sale', 30);
  const responses = await Promise.all(
    Array.from({length: 4}, () =>
      buildPacks({storeId, collections: ['sales']}, toCaller(owner)),
    ),
  );
  for (const {manifests} of responses) {
    expect(await readPackedRecords('sales', manifests.sales)).toEqual(sales);
  }
});

test('one call writes at most six packs and the next continues', async () => {
  const kindByCollection = {
    products: 'product',
    customers: 'customer',
    suppliers: 'supplier',
    costs: 'cost',
    sales: 'sale',
    payments: 'payment',
    returns: 'return',
  };
  const collections = Object.keys(kindByCollection);
  await Promise.all(
    Object.values(kindByCollection).map(kind => seedSamples(kind, 25)),
  );

  expect(await callBuildPacks(collections)).toMatchObject({
    complete: false,
    manifests: {payments: {packCount: 1}, returns: {packCount: 0}},
  });
  expect(await callBuildPacks(collections)).toMatchObject({
    complete: true,
    manifests: {returns: {packCount: 1}},
  });
});

test('large records end a pack before the document size limit', async () => {
  const lines = Array(700).fill({...SAMPLE_SALE_LINE, note: 'x'.repeat(300)});
  await seedSamples('sale', 4, {overrides: {lines}});
  expect(await buildManifest('sales')).toMatchObject({
    packCount: 1,
    recordCount: 3,
  });
});

/** Packs 25 sales, the first with the document fields that `createFields` returns for it. */
async function packModifiedSale(createFields) {
  const [sale] = await seedSamples('sale', 25);
  await getAdminFirestore()
    .doc(getRecordPath(storeId, sale))
    .update(createFields(sale));
  const [packedSale] = await readPackedRecords(
    'sales',
    await buildManifest('sales'),
  );
  return {sale, packedSale};
}

function replaceProductId(sale, jsonText: string) {
  const {details} = encodeRecord(sale);
  return {
    details: details.replace(`"${SAMPLE_SALE_LINE.productId}"`, jsonText),
  };
}

test('a sale that is stored without details is packed whole', async () => {
  const {sale, packedSale} = await packModifiedSale(record => ({
    ...record,
    details: FieldValue.delete(),
  }));
  expect(packedSale).toEqual(sale);
});

test.each([
  [
    'NaN, which JSON makes null,',
    sale => ({
      ...sale,
      lines: [{...SAMPLE_SALE_LINE, productId: NaN}],
      details: FieldValue.delete(),
    }),
  ],
  [
    'an infinite number in its details',
    sale => replaceProductId(sale, '1e999'),
  ],
  [
    'details nested 100,000 levels deep',
    sale => replaceProductId(sale, '['.repeat(100_000) + ']'.repeat(100_000)),
  ],
  ['details that are not JSON', () => ({details: '{'})],
])(
  'a sale with %s stays invalid in a pack',
  async (_description, createFields) => {
    const {sale, packedSale} = await packModifiedSale(createFields);
    expect(packedSale.id).toBe(sale.id);
    expect(validateRecord(packedSale, JAKARTA_UTC_OFFSET_MINUTES).status).toBe(
      'invalid',
    );
  },
);

test('a cashier learns nothing of packs that they cannot read', async () => {
  const cashier = await addEmployee(owner, storeId);
  const collections = ['costs', 'cashEntries', 'suppliers'];
  await Promise.all(
    ['cost', 'cashEntry', 'supplier'].map(kind => seedSamples(kind, 25)),
  );
  await callBuildPacks(collections);
  expect((await callBuildPacks(collections, cashier)).manifests).toEqual({
    costs: EMPTY_MANIFEST,
    cashEntries: EMPTY_MANIFEST,
    suppliers: EMPTY_MANIFEST,
  });
});

test('photos are not packed', async () => {
  await seedSamples('photo', 25);
  expect(await buildManifest('photos')).toEqual(EMPTY_MANIFEST);
});
