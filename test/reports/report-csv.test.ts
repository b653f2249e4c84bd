import Papa from 'papaparse';
import {REPORTS} from '../../src/services/reports/report-catalogue';
import {createReportCsv} from '../../src/services/reports/report-csv.service';
import {createLocalShop} from '../support/local-shop';
import {createStockedProduct} from '../support/products';
import {sellProducts} from '../support/sell';
import {captureSharedFile} from '../support/shared-file';

const JANUARY = {from: '2027-01-01', to: '2027-01-31'};

async function exportProductSales(language, {settings, product} = {}) {
  const context = await createLocalShop({settings});
  const productId = await createStockedProduct(context, {
    name: 'Gula',
    unit: 'kg',
    sellPrice: 17_000,
    cost: 18_000,
    ...product,
  });
  await sellProducts(context, [[productId, 250]]);
  const file = await captureSharedFile(share =>
    createReportCsv(context, share, {
      definition: REPORTS.productSales,
      query: {range: JANUARY},
      language,
    }),
  );
  return {
    file,
    lines: Buffer.from(file.bytes).toString().slice(1).split('\r\n'),
  };
}

test('the file starts with the UTF-8 byte order mark', async () => {
  const {file} = await exportProductSales('en');

  expect([...file.bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('the file is named after the report and its range', async () => {
  const {file} = await exportProductSales('id');

  expect(file).toMatchObject({
    fileName: 'penjualan-produk_2027-01-01_2027-01-31.csv',
    mimeType: 'text/csv',
  });
});

test('English uses commas and a decimal point', async () => {
  const {lines} = await exportProductSales('en');

  expect(lines.slice(0, 3)).toEqual([
    '"Product","SKU","Category","Unit","Sold","Revenue","Cost of goods","Gross profit"',
    '"Gula",,,"kg",0.25,4250,4500,-250',
    '"Total",,,,0.25,4250,4500,-250',
  ]);
});

test('Indonesian uses semicolons and a decimal comma, also in a negative amount', async () => {
  const {lines} = await exportProductSales('id', {
    settings: {currency: 'USD'},
    product: {sellPrice: 17_020},
  });

  expect(lines[1]).toBe('"Gula";;;"kg";0,25;42,55;45;-2,45');
});

test('the figures and the filters follow the table', async () => {
  const {lines} = await exportProductSales('en');

  expect(lines.slice(3)).toEqual([
    '',
    '"Items sold",0.25',
    '"Revenue",4250',
    '"Gross profit",-250',
    '"Store","store1"',
    '"Currency","IDR"',
    '"From","2027-01-01"',
    '"To","2027-01-31"',
    '',
  ]);
});

test.each(['=1+1', '+62812', '-5', '@SUM(A1)', '=1+1\nx'])(
  'the name %j stays text',
  async name => {
    const {lines} = await exportProductSales('id', {product: {name}});

    expect(lines[1].split(';')[0]).toBe(`"'${name}"`);
  },
);

test.each(['id', 'en'])(
  'a name with separators, quotes and accents stays one cell in %s',
  async language => {
    const name = 'Kopi; "Café", 2 ☕';
    const {lines} = await exportProductSales(language, {product: {name}});

    expect(Papa.parse(lines.slice(0, 3).join('\n')).data[1][0]).toBe(name);
  },
);
