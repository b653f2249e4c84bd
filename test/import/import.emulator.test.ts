import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {createEmulatorServer} from '../../dev/backend/emulator-server';
import {createShop} from '../../dev/node-phone/shop';
import {SETTLE_DELAY_MS} from '../../src/models/pack.model';
import {
  exportCatalogue,
  importProducts,
  listMatchableProducts,
} from '../../src/services/import/import.service';
import {
  createProduct,
  getAverageCost,
  getStockLevel,
  updateProduct,
} from '../../src/services/product.service';
import {getAdminFirestore} from '../emulator/admin';
import {previewReadyFile} from './preview-file';
import {createCsv, generateRows} from './price-lists';

const HEADER = 'Nama,Harga Jual,Kode,Stok,Harga Beli';
const TEA_FILE = `${HEADER}\nTeh,3.000,T-1,10,2.000`;
const TEA = {name: 'Teh', sellPrice: 3000, stockQty: 10_000, costPrice: 2000};

let shop;
let owner;

beforeEach(async () => {
  shop = await createShop(createEmulatorServer());
  owner = shop.owner;
});
afterEach(() => shop.close());

async function createAttempt(file, options = {}) {
  const catalogue = listMatchableProducts(owner.context);
  return {
    importId: randomUUID(),
    preview: await previewReadyFile(file, {catalogue, ...options}),
  };
}

function submitAttempt(attempt) {
  return importProducts(owner.context, owner.runtime, attempt);
}

async function importFile(file, options?) {
  return submitAttempt(await createAttempt(file, options));
}

/** Calls the Function with none of the phone's own checks. */
async function callImport(phone, overrides = {}) {
  const {importId, preview} = await createAttempt(TEA_FILE);
  return phone.runtime.callFunction('importProducts', {
    ...preview.input,
    storeId: shop.storeId,
    importId,
    ...overrides,
  });
}

function listProducts({context} = owner) {
  return listMatchableProducts(context).map(({id, name, sellPrice}) => ({
    name,
    sellPrice,
    stockQty: getStockLevel(context, id),
    costPrice: getAverageCost(context, id),
  }));
}

function getCollection(name) {
  return getAdminFirestore().collection(`stores/${shop.storeId}/${name}`);
}

async function listWrittenDocuments() {
  const snapshots = await Promise.all(
    ['products', 'stockMovements', 'costs'].map(name =>
      getCollection(name).get(),
    ),
  );
  return snapshots.flatMap(({docs}) => docs.map(document => document.data()));
}

test('valid rows are written and invalid ones are reported by row number', async () => {
  const summary = await importFile(`${TEA_FILE}\n,4000`);
  expect(summary).toEqual({
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    invalidRows: [{rowNumber: 3, errors: [{code: 'required', field: 'name'}]}],
  });
  expect(listProducts()).toEqual([TEA]);
});

test('500 rows are written with their stock and cost', async () => {
  const rows = generateRows(500);
  await importFile(createCsv(rows));
  expect(listProducts().sort((a, b) => a.sellPrice - b.sellPrice)).toEqual(
    rows
      .slice(1)
      .map(([name, sellPrice, costPrice, stock]) => ({
        name,
        sellPrice,
        costPrice,
        stockQty: stock * 1000,
      })),
  );
});

test('the 501st row rejects the whole request', async () => {
  const rows = Array.from({length: 501}, (_, index) => ({
    rowNumber: index + 2,
    cells: {name: 'Teh', sellPrice: 3000},
  }));
  await expect(callImport(owner, {rows})).rejects.toMatchObject({
    code: 'importTooManyRows',
    params: {rowCount: 501},
  });
  expect(await listWrittenDocuments()).toEqual([]);
});

test('a cashier is refused, whatever their grants', async () => {
  const cashier = await shop.addCashierPhone({
    grants: ['quickAdd', 'productList'],
  });
  await expect(callImport(cashier)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('the documents belong to the caller, not to the store’s creator', async () => {
  const email = `partner-${randomUUID()}@example.com`;
  const {userId} = await owner.runtime.callFunction('inviteEmployee', {
    email,
    role: 'owner',
    grants: [],
    storeIds: [shop.storeId],
    language: 'en',
  });
  await callImport(await shop.addPhone(email));
  const documents = await listWrittenDocuments();
  expect(documents.map(({ownerId}) => ownerId)).toEqual([
    userId,
    userId,
    userId,
  ]);
});

test('a cashier’s phone receives the products and stock but no cost', async () => {
  await importFile(TEA_FILE);
  expect(listProducts(await shop.addCashierPhone())).toEqual([
    {...TEA, costPrice: null},
  ]);
});

test('nothing is written when one document cannot be', async () => {
  const attempt = await createAttempt(TEA_FILE);
  const conflictingDocument = {isConflict: true};
  await getCollection('costs')
    .doc(`${attempt.importId}-cost-opening`)
    .create(conflictingDocument);
  await expect(submitAttempt(attempt)).rejects.toMatchObject({
    code: 'serverError',
  });
  expect(await listWrittenDocuments()).toEqual([conflictingDocument]);
});

test('a retry returns the first summary and undoes no later edit', async () => {
  const attempt = await createAttempt(TEA_FILE, {updateStock: true});
  const summary = await submitAttempt(attempt);
  const [{id}] = listMatchableProducts(owner.context);
  await updateProduct(owner.context, id, {sellPrice: 3500});
  expect(await submitAttempt(attempt)).toEqual(summary);
  expect(listProducts()).toEqual([{...TEA, sellPrice: 3500}]);
});

test('concurrent imports of one file make no doubles', async () => {
  await Promise.all([callImport(owner), callImport(owner)]);
  await owner.pull();
  expect(listProducts()).toEqual([TEA]);
});

test.each([
  [{}, {}],
  [{updateStock: true}, {stockQty: 4000}],
  [{updateCost: true}, {costPrice: 2200}],
])(
  'with options %j an update changes the price and %j',
  async (options, expected) => {
    await importFile(TEA_FILE);
    await importFile(`${HEADER}\n,3500,T-1,4,2200`, options);
    expect(listProducts()).toEqual([{...TEA, sellPrice: 3500, ...expected}]);
  },
);

test('a product that is still unsent is updated, not doubled', async () => {
  await createProduct(owner.context, {
    name: 'Teh',
    sellPrice: 2500,
    sku: 'T-1',
  });
  await importFile(TEA_FILE);
  expect(listProducts()).toMatchObject([{name: 'Teh', sellPrice: 3000}]);
});

test('a product that only the server knows is updated, not doubled', async () => {
  const otherPhone = await shop.addOwnerPhone();
  await createProduct(otherPhone.context, {
    name: 'Teh',
    sellPrice: 2500,
    sku: 'T-1',
  });
  await otherPhone.push();
  await importFile(TEA_FILE);
  expect(listProducts()).toMatchObject([{name: 'Teh', sellPrice: 3000}]);
});

test('an attempt that had no connection succeeds later', async () => {
  const attempt = await createAttempt(TEA_FILE);
  owner.setOnline(false);
  await expect(submitAttempt(attempt)).rejects.toMatchObject({
    code: 'noConnection',
  });
  owner.setOnline(true);
  await submitAttempt(attempt);
  expect(listProducts()).toEqual([TEA]);
});

test('importing the catalogue’s export writes nothing', async () => {
  await importFile(`${TEA_FILE}\nKopi,4000,007\nKopi,4500\nKopi,5000`);
  const documents = await listWrittenDocuments();
  const [part] = exportCatalogue(owner.context, 'id');
  await importFile((await part.createFile()).bytes);
  expect(await listWrittenDocuments()).toEqual(documents);
});

test('settled patches are read once, and from the cache afterwards', async () => {
  await callImport(owner);
  const [patch] = (await getCollection('products').get()).docs;
  await patch.ref.update({
    syncedAt: Timestamp.fromMillis(Date.now() - 2 * SETTLE_DELAY_MS),
  });
  await callImport(owner);
  await patch.ref.delete();
  expect(await callImport(owner)).toMatchObject({
    createdCount: 0,
    unchangedCount: 1,
  });
});
