import {listMatchableProducts} from '../../src/services/import/import.service';
import {
  createProduct,
  getProduct,
  getStockLevel,
} from '../../src/services/product.service';
import {readValues} from '../import/preview-file';
import {createCsv, createXlsx, generateRows} from '../import/price-lists';
import type {BrowserPhone} from './support/browser-phone';
import {expect, test, type JourneyShop} from './support/fixtures';

async function openImport(shop: JourneyShop): Promise<BrowserPhone> {
  const phone = await shop.openOwnerPhone();
  await phone.openDrawerItem('Import Products');
  return phone;
}

async function chooseFile(phone: BrowserPhone, name: string, buffer: Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(/^(Choose a|Change) file$/);
  await (
    await chooser
  ).setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

async function readSharedFile(phone: BrowserPhone): Promise<Uint8Array> {
  await expect
    .poll(() => phone.runControls(({share}) => share.getLog().length))
    .toBe(1);
  return Uint8Array.from(
    await phone.runControls(({share}) => Array.from(share.getLog()[0].bytes)),
  );
}

async function listProductNames({owner}: JourneyShop): Promise<string[]> {
  await owner.pull();
  return listMatchableProducts(owner.context).map(({name}) => name);
}

for (const [extension, createFile] of Object.entries({
  xlsx: createXlsx,
  csv: createCsv,
})) {
  test(
    `import limit and bad rows (.${extension})`,
    {tag: '@acceptance'},
    async ({shop}) => {
      const phone = await openImport(shop);
      await phone.saveScreenshots('import-start');

      await chooseFile(
        phone,
        `long.${extension}`,
        createFile(generateRows(501)),
      );
      await phone.expectText('The file has 501 product rows.');
      await expect(phone.getButton(/^Import \d+/)).toBeHidden();
      await phone.saveScreenshots('import-too-long');

      const rows = generateRows(10);
      rows[2][0] = '';
      await chooseFile(phone, `short.${extension}`, createFile(rows));
      const thirdRow = phone.page.getByTestId('import-row-3');
      await expect(thirdRow).toContainText('Product name is empty.');
      await phone.saveScreenshots('import-preview');

      await phone.getButton('Import 9 products').dblclick();
      await phone.expectText('Import finished');
      await expect(phone.page.getByTestId('import-created')).toContainText('9');
      await expect(thirdRow).toContainText('Row 3');
      await phone.saveScreenshots('import-summary');
      expect(await listProductNames(shop)).toHaveLength(9);
    },
  );
}

test('a long list is saved as files of 500', async ({shop}) => {
  const phone = await openImport(shop);
  await chooseFile(phone, 'long.csv', createCsv(generateRows(501)));

  await phone.tapButton('Save as files of 500');
  await phone.tapButton(/^File 2/);

  expect(await readValues(await readSharedFile(phone))).toMatchObject([
    {name: 'Barang 501'},
  ]);
  await phone.saveScreenshots('import-parts');
});

test('the preview and its choices outlast a lost connection', async ({
  shop,
}) => {
  const {context} = shop.owner;
  const productId = await createProduct(context, {
    name: 'Teh',
    sellPrice: 3000,
    trackStock: true,
    openingStock: 5000,
  });
  const phone = await openImport(shop);
  await chooseFile(
    phone,
    'list.csv',
    Buffer.from('Nama;Harga;Stok\nTeh;3.500;36.000'),
  );
  await phone.page.getByRole('checkbox', {name: /stock/}).click();

  await phone.setOnline(false);
  await phone.tapButton('Import 1 product');
  await expect(phone.page.getByRole('alert')).toContainText('No connection.');
  await phone.saveScreenshots('import-offline');
  await phone.setOnline(true);
  await phone.tapButton('Import 1 product');

  await expect(phone.page.getByTestId('import-updated')).toContainText('1');
  await shop.owner.pull();
  expect(getProduct(context, productId).sellPrice).toBe(3500);
  expect(getStockLevel(context, productId)).toBe(36_000);
});
