import {
  planFile,
  readDraft,
  readValues,
} from '../../../test/import/preview-file';
import {createXlsx, readFixture} from '../../../test/import/price-lists';
import {previewDraft, setDecimalMark} from './import-preview';

/** Returns the value or the first error code of each cell of one column. */
async function readColumn(field, cells, currency = 'IDR') {
  const otherCells = field === 'sellPrice' ? {} : {sellPrice: 1000};
  const file = createXlsx([
    ['name', ...Object.keys(otherCells), field],
    ...cells.map(cell => ['Teh', ...Object.values(otherCells), cell]),
  ]);
  const plan = await planFile(file, {currency});
  return plan.map(({values, errors}) => errors[0]?.code ?? values[field]);
}

test.each([
  [
    ['15.000', '17,500', 'Rp 6000', 'Rp2.500,-', '15rb', 0],
    [15_000, 17_500, 6000, 2500, 15_000, 0],
  ],
  [
    ['15.000,00', '15,000.00', '15000.0'],
    [15_000, 15_000, 15_000],
  ],
  [
    ['15000.000', '2500.000', '500.000'],
    [15_000, 2500, 500],
  ],
  [
    ['15.000', '2.500', '1500.000'],
    [15_000, 2500, 'numberInvalid'],
  ],
  [
    ['15.000', '12.5'],
    [15_000, 'numberTooPrecise'],
  ],
  [
    [15, 17.5, 8, '1.250.000'],
    ['thousandsLost', 'numberTooPrecise', 'thousandsLost', 1_250_000],
  ],
  [
    [10_000 * 1.1 + 2e-12, 12_345.5],
    [11_000, 12_346],
  ],
  [
    [-1, 'murah', 1e13, '$5', '-'],
    [
      'numberNegative',
      'numberInvalid',
      'numberTooLarge',
      'otherCurrency',
      'required',
    ],
  ],
  [
    [{t: 'n', v: 45_000, z: 'd-mmm'}, {t: 'e', v: 0x2a}, '#REF!'],
    ['numberInvalid', 'formulaError', 'formulaError'],
  ],
  [
    [
      {t: 'n', v: 15_000, z: '_-"Rp"* #,##0_-;\\-"Rp"* #,##0_-'},
      {t: 'n', v: 9000, z: '[$IDR] #,##0'},
    ],
    [15_000, 9000],
  ],
])('rupiah prices %j read as %j', async (cells, expected) => {
  expect(await readColumn('sellPrice', cells)).toEqual(expected);
});

test.each([
  [
    ['6.50', '1,249', '$3', 0.1 + 0.2],
    [650, 124_900, 300, 30],
  ],
  [
    ['6,50', '1.249'],
    [650, 124_900],
  ],
  [
    ['6.500', 'Rp 6500'],
    [650, 'otherCurrency'],
  ],
])('dollar prices %j read as %j', async (cells, expected) => {
  expect(await readColumn('sellPrice', cells, 'USD')).toEqual(expected);
});

test('a dollar list is read in cents', async () => {
  const values = await readValues(readFixture('cafe-usd.csv'), {
    currency: 'USD',
  });
  expect(
    values.map(({sellPrice, costPrice}) => [sellPrice, costPrice]),
  ).toEqual([
    [650, 215],
    [300, 40],
    [1899, 1125],
    [124_900, 98_050],
  ]);
});

test('a cost is rounded half-up, and is unknown where the export does not track it', async () => {
  expect(
    await readColumn('costPrice', [15_543.478, '1000,5', 0, 'No', 'abc']),
  ).toEqual([15_543, 1001, 0, undefined, 'numberInvalid']);
});

test.each([
  [
    ['36.000', '2.000', '-1.500'],
    [36_000, 2000, -1500],
  ],
  [
    ['36.000', '0.250', '3'],
    [36_000, 250, 3000],
  ],
  [
    ['1.200', '50'],
    [1_200_000, 50_000],
  ],
  [
    ['1,200', 50],
    [1_200_000, 50_000],
  ],
  [
    ['1.200', '2,5'],
    [1_200_000, 2500],
  ],
  [
    ['1.125', '3'],
    [1125, 3000],
  ],
  [
    ['1,250 kg', '3 kg'],
    [1250, 3000],
  ],
  [
    ['2rb', '1/2'],
    ['numberInvalid', 'numberInvalid'],
  ],
])('stock %j reads as %j thousandths', async (cells, expected) => {
  expect(await readColumn('stockQty', cells)).toEqual(expected);
});

test('stock in another unit than the product’s is an error', async () => {
  expect(await readValues('Nama,Harga,Stok,Satuan\nMi,3000,5 dus,pcs')).toEqual(
    [['numberInvalid']],
  );
});

test.each([
  ['007', '007'],
  ["'007", '007'],
  ['="007"', '007'],
  [{t: 'n', v: 7, z: '000'}, '007'],
  [8992761111113, '8992761111113'],
  ['8992761111113.0', '8992761111113'],
  ['1E5', '1E5'],
  [0, undefined],
  ['8.99E+12', 'codeDigitsLost'],
  ['8,99276E+12', 'codeDigitsLost'],
  [1234567890123450, 'codeDigitsLost'],
  ['9'.repeat(65), 'tooLong'],
])('code %j reads as %j', async (cell, expected) => {
  expect(await readColumn('barcode', [cell])).toEqual([expected]);
});

describe('a column that could be either', () => {
  const file = 'Nama,Harga,Stok\nTeh,15.000,36.000\nKopi,4.000,2.000';

  test('is judged apart from the other columns', async () => {
    const [values] = await readValues(file);
    expect(values).toEqual({name: 'Teh', sellPrice: 15_000, stockQty: 36_000});
  });

  test('is listed with an example', async () => {
    expect(previewDraft(await readDraft(file), []).ambiguousColumns).toEqual([
      {field: 'sellPrice', example: '15.000', mark: '.'},
      {field: 'stockQty', example: '36.000', mark: '.'},
    ]);
  });

  test('can be switched', async () => {
    const draft = setDecimalMark(await readDraft(file), 'stockQty', undefined);
    expect(previewDraft(draft, []).plan[0].values.stockQty).toBe(36_000_000);
  });
});

test('a price below the smallest coin is valid with a warning', async () => {
  const [row] = await planFile('Nama,Harga\nTeh,15');
  expect(row).toMatchObject({
    status: 'new',
    warnings: [{code: 'priceVeryLow'}],
  });
});
