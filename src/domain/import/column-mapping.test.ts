import {
  previewFile,
  readDraft,
  readValues,
} from '../../../test/import/preview-file';
import {matchHeader} from './header-names';
import {previewDraft, setColumn} from './import-preview';

test.each(
  Object.entries({
    name: [
      'name',
      'NAMA BARANG',
      'Nama Produk*',
      'Items Name (Do Not Edit)',
      'data_nama_barang',
      'Nama Barang/Jasa',
      'Menu',
      'Nama Kue',
    ],
    sellPrice: [
      'sellPrice',
      'sell_price',
      'Harga',
      'Harga (Rp)',
      'Hrg. Jual',
      'Harga Jual Satuan #1',
      'Price [Toko Maju]',
      'Basic - Price',
      'Regular price',
      'Harga Eceran',
    ],
    costPrice: [
      'costPrice',
      'Harga Beli',
      'Harga (Beli)',
      'HPP',
      'Modal',
      'Harga Modal #1',
      'Cost per item',
      'Purchase Price',
    ],
    stockQty: [
      'stockQty',
      'Stok',
      'Sisa Stok',
      'In stock [Toko Maju]',
      'Qty',
      'Stok Awal',
    ],
    minStock: [
      'minStock',
      'Stok Minimum',
      'Min. Stok',
      'Stok (Min)',
      'Low stock amount',
    ],
    sku: ['SKU', 'Kode Barang', 'Item Code', 'SKU Satuan #1'],
    barcode: ['Barcode', 'Kode Barcode', 'EAN-13'],
    category: ['Kategori', 'Nama Kategori', 'Categories'],
    unit: ['Satuan', 'UOM', 'Sell Per Unit'],
    trackStock: ['Track stock', 'Monitor Persediaan (Y/T)', 'Lacak stok?'],
    variant: ['Varian', 'Variant name', 'Option 1 value'],
  }).flatMap(([field, headers]) => headers.map(header => [header, field])),
)('header %j is %s', (header, field) => {
  expect(matchHeader(header)?.field).toBe(field);
});

test.each([
  'Brand Name',
  'Nama Supplier',
  'Option 1 name',
  'Handle',
  'SKU of included item',
  'In stock?',
  'Track Cost',
  'id_produk',
  'No',
  'Total Harga',
  'Harga Grosir',
  'Harga (Grosir)',
  'Harga Diskon',
  'Date sale price starts',
  'Stok Masuk',
  'Total Terjual',
  'Jumlah (Rp)',
])('look-alike header %j is no field', header => {
  expect(matchHeader(header)).toBeUndefined();
});

test('the regular price wins over a promotion that comes first', async () => {
  expect(
    await readValues('Name,Sale price,Regular price\nTeh,2500,3000'),
  ).toEqual([{name: 'Teh', sellPrice: 3000}]);
});

test.each([
  ['Nama,Harga Pcs,Harga Pack,Harga Kg\nGula,0,0,17000', ['sellPrice']],
  ['Nama,Harga,Stok Toko,Stok Gudang\nGula,17000,3,40', ['stockQty']],
  ['Nama,Harga Beli\nGula,15000', ['sellPrice']],
  ['Kode Barang,Harga\nA1,3000', ['name']],
  ['Gula,17000\nTeh,3000', ['name', 'sellPrice']],
])('%j needs a choice of %j', async (file, fields) => {
  expect(await previewFile(file)).toEqual({status: 'needsColumns', fields});
});

test('a file with no header keeps its first row once columns are chosen', async () => {
  const draft = await readDraft('Gula;17.000\nTeh;3.000\n');
  const chosenDraft = setColumn(setColumn(draft, 'name', 0), 'sellPrice', 1);
  expect(previewDraft(chosenDraft, []).plan.map(row => row.values)).toEqual([
    {name: 'Gula', sellPrice: 17_000},
    {name: 'Teh', sellPrice: 3000},
  ]);
});

test('one column can be both the name and the SKU', async () => {
  const draft = await readDraft('Kode Barang,Harga\nA1,Rp 39.500');
  const {plan} = previewDraft(setColumn(draft, 'name', 0), []);
  expect(plan[0].values).toEqual({name: 'A1', sku: 'A1', sellPrice: 39_500});
});

test('variants join the name, also where only the first row has it', async () => {
  const values = await readValues(
    [
      'Name,Option 1 name,Option 1 value,Option 2 value,Price',
      'Kaos,Ukuran,M,Merah,50000',
      ',,L,Merah,55000',
      'Topi,Title,Default Title,,30000',
    ].join('\n'),
  );
  expect(values.map(({name}) => name)).toEqual([
    'Kaos - M - Merah',
    'Kaos - L - Merah',
    'Topi',
  ]);
});

test('prices under a heading in thousands are multiplied', async () => {
  const values = await readValues('Menu;Harga (ribu)\nKopi;15\nTeh;7,5');
  expect(values.map(({sellPrice}) => sellPrice)).toEqual([15_000, 7500]);
});

test('Qty is the stock where Jumlah is the line total', async () => {
  const [values] = await readValues('Nama,Qty,Harga,Jumlah\nTeh,2,3000,6000');
  expect(values.stockQty).toBe(2000);
});

test('byUnit takes each price from the column of the row’s unit', async () => {
  const draft = await readDraft(
    'Nama,Satuan,Harga Pcs,Harga Kg\nTeh,pcs,3000,0\nGula,KG,0,17000\nMi,dus,3000,0',
  );
  const {plan} = previewDraft(setColumn(draft, 'sellPrice', 'byUnit'), []);
  expect(plan.map(row => row.values.sellPrice)).toEqual([
    3000,
    17_000,
    undefined,
  ]);
});
