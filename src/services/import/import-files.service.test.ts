import fc from 'fast-check';
import {read} from 'xlsx';
import {
  createProduct,
  planFile,
  readDraft,
  readValues,
} from '../../../test/import/preview-file';
import {
  createCsv,
  createXlsx,
  generateRows,
} from '../../../test/import/price-lists';
import {LIMITS} from '../../models/limits';
import {
  createCatalogueParts,
  createTemplateFile,
  splitDraft,
} from './import-files.service';

const EXPORT_OPTIONS = {currency: 'IDR', language: 'id', day: '2027-01-08'};

function readFirstSheet({bytes}) {
  const workbook = read(bytes, {cellNF: true});
  return workbook.Sheets[workbook.SheetNames[0]];
}

test.each(['id', 'en'])('a filled-in template imports (%s)', async language => {
  const sheet = readFirstSheet(await createTemplateFile(language));
  [
    'Teh',
    '3000',
    '2000',
    '5',
    '007',
    '123',
    'Minuman',
    'botol',
    '2',
    'Ya',
  ].forEach(
    (value, index) => (sheet[`${'ABCDEFGHIJ'[index]}2`] = {t: 's', v: value}),
  );
  expect(await readValues(createXlsx(sheet))).toEqual([
    {
      name: 'Teh',
      sellPrice: 3000,
      costPrice: 2000,
      stockQty: 5000,
      sku: '007',
      barcode: '123',
      category: 'Minuman',
      unit: 'botol',
      minStock: 2000,
      trackStock: true,
    },
  ]);
});

test('the template’s code cells are text down to the last row', async () => {
  const sheet = readFirstSheet(await createTemplateFile('id'));
  expect([sheet.E2.z, sheet.F501.z]).toEqual(['@', '@']);
});

test('an exported name that looks like a formula stays text', async () => {
  const product = createProduct({name: '=1+1'});
  const [part] = createCatalogueParts(
    [{product, stockQty: 0, costPrice: null}],
    EXPORT_OPTIONS,
  );
  const {t, v, z, f} = readFirstSheet(await part.createFile()).A2;
  expect({t, v, z, f}).toEqual({t: 's', v: '=1+1', z: '@', f: undefined});
});

test('an export imports back unchanged', async () => {
  const anyEntry = fc.record({
    product: fc.record({
      name: fc.constantFrom(
        'Teh',
        'teh',
        'Teh  Manis',
        'Total',
        '=A1',
        '007',
        'Café "Ü" <&>',
      ),
      sku: fc.option(
        fc.nat(999).map(number => `00${number}`),
        {freq: 2},
      ),
      barcode: fc.constantFrom(null, '089686010947', '0089686010947', '1E5'),
      category: fc.constantFrom(null, 'Minuman'),
      unit: fc.constantFrom('', 'pcs', 'kg'),
      sellPrice: fc.oneof(
        fc.constant(3000),
        fc.integer({min: 0, max: LIMITS.money}),
      ),
      minStock: fc.nat(),
      trackStock: fc.boolean(),
    }),
    stockQty: fc.integer(),
    costPrice: fc.option(fc.nat()),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anyEntry, {
        minLength: 1,
        size: 'medium',
        selector: entry => entry.product.sku ?? entry,
      }),
      fc.constantFrom('IDR', 'USD'),
      fc.constantFrom('id', 'en'),
      async (generatedEntries, currency, language) => {
        const entries = generatedEntries.map((entry, index) => ({
          ...entry,
          product: createProduct({...entry.product, id: `p${index}`}),
        }));
        const [part] = createCatalogueParts(entries, {
          ...EXPORT_OPTIONS,
          currency,
          language,
        });
        const plan = await planFile((await part.createFile()).bytes, {
          currency,
          catalogue: entries.map(entry => entry.product),
        });
        expect(
          plan.map(({status, values}) => [
            status,
            values.stockQty,
            values.costPrice,
          ]),
        ).toEqual(
          entries.map(({product, stockQty, costPrice}) => [
            'unchanged',
            product.trackStock ? stockQty : undefined,
            costPrice ?? undefined,
          ]),
        );
      },
    ),
    {seed: 7, numRuns: 40, endOnFailure: true},
  );
});

test('a long list splits into files of 500 that hold every row once', async () => {
  const draft = await readDraft(createCsv(generateRows(1001)));
  const files = await Promise.all(
    splitDraft(draft, 'harga.csv', 'id').map(part => part.createFile()),
  );
  const plans = await Promise.all(files.map(file => planFile(file.bytes)));
  expect(files.map(file => file.fileName)).toEqual([
    'harga-1.xlsx',
    'harga-2.xlsx',
    'harga-3.xlsx',
  ]);
  expect(plans.flat().map(row => row.values.sellPrice)).toEqual(
    generateRows(1001)
      .slice(1)
      .map(row => row[1]),
  );
});

test('a shifted row is still an error after splitting', async () => {
  const draft = await readDraft('Nama,Harga\nTeh,15,000');
  const [part] = splitDraft(draft, 'harga.csv', 'id');
  expect(await readValues((await part.createFile()).bytes)).toEqual([
    ['required'],
  ]);
});
