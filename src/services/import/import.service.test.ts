import {createMemoryServer} from '../../../dev/backend/memory-server';
import {createShop} from '../../../dev/node-phone/shop';
import {previewReadyFile} from '../../../test/import/preview-file';
import {createProduct} from '../product.service';
import {
  importProducts,
  listMatchableProducts,
  pickImportFile,
} from './import.service';

jest.mock('xlsx', () => {
  throw new Error('xlsx must not be evaluated before a workbook is needed');
});

const FILE = 'Name,Price\nTea,1.50';

let shop;

beforeEach(async () => {
  shop = await createShop(createMemoryServer(), {settings: {currency: 'USD'}});
});
afterEach(() => shop.close());

function pickFrom(pickFile) {
  return pickImportFile(shop.owner.context, {pickFile});
}

test('a CSV file is read in the store’s currency without evaluating xlsx', async () => {
  const file = await pickFrom(async () => ({
    status: 'picked',
    fileName: 'menu.csv',
    bytes: Buffer.from(FILE),
  }));
  expect(file).toMatchObject({fileName: 'menu.csv', draft: {currency: 'USD'}});
});

test('a cancelled picker gives no file', async () => {
  expect(await pickFrom(async () => ({status: 'cancelled'}))).toBeNull();
});

test.each([
  ['importFileTooLarge', async () => ({status: 'too-large', byteCount: 1e9})],
  ['importFileUnreadable', () => Promise.reject(new Error('Provider failed'))],
])('a picker failure is refused with %s', async (code, pickFile) => {
  await expect(pickFrom(pickFile)).rejects.toMatchObject({code});
});

test('an import is refused while a matched product stays unsent', async () => {
  const {context} = shop.owner;
  await createProduct(context, {name: 'Tea'});
  const preview = await previewReadyFile(FILE, {
    currency: 'USD',
    catalogue: listMatchableProducts(context),
  });
  const runtimeThatSendsNothing = {sync: {pushNow: async () => {}}};
  await expect(
    importProducts(context, runtimeThatSendsNothing, {
      importId: 'import',
      preview,
    }),
  ).rejects.toMatchObject({code: 'importProductsUnsent'});
});
