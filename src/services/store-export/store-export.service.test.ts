import {createShareStandIn} from '../../../dev/stand-ins/share';
import {createLocalShop} from '../../../test/support/local-shop';
import {
  CARTON_OF_40,
  createStockedProduct,
} from '../../../test/support/products';
import {sellProducts} from '../../../test/support/sell';
import {captureSharedFile} from '../../../test/support/shared-file';
import {readStoreArchive} from '../../../test/support/store-archive';
import {accountMessages} from '../../locales/en/account';
import {sumBy} from '../../utils/collections';
import {cancelCashEntry, recordCashEntry} from '../cash-entry.service';
import {saveCustomer} from '../customer.service';
import {recordPurchase} from '../purchase.service';
import {returnGoods} from '../return.service';
import {updateSettings} from '../settings.service';
import {closeShift, openShift} from '../shifts/shift.service';
import {recordStockCount} from '../stock.service';
import {saveSupplier} from '../supplier.service';
import {voidSale} from '../void.service';
import {LIST_SLICE_SIZE, SLICE_SIZE} from './export-section';
import {exportStore} from './store-export.service';

let context;
let productId;
let share;

beforeEach(async () => {
  share = createShareStandIn();
  context = await createLocalShop({settings: {name: 'Toko A/B & Co.'}});
  productId = await createStockedProduct(context, {extraUnits: [CARTON_OF_40]});
});

function exportArchive(language) {
  return captureSharedFile(device => exportStore(context, device, {language}));
}

async function exportFiles() {
  return readStoreArchive((await exportArchive('en')).bytes);
}

test('the archive has a safe name and every file, empty ones included', async () => {
  const {fileName, bytes} = await exportArchive('en');

  expect(fileName).toBe('lacinota-toko-a-b-co-2027-01-04.zip');
  expect(Object.keys(readStoreArchive(bytes)).sort()).toEqual(
    Object.values(accountMessages.export.files)
      .map(name => `${name}.csv`)
      .sort(),
  );
});

test('a product has its current stock, cost and units', async () => {
  await sellProducts(context, [[productId, 250]]);
  const files = await exportFiles();

  expect(files['products.csv']).toMatchObject([
    {Name: 'Gula Pasir', 'Sell price': '2500', Cost: '1000', Stock: '9.75'},
  ]);
  expect(files['product-units.csv']).toMatchObject([
    {Product: 'Gula Pasir', Unit: 'dus', 'Base units': '40'},
  ]);
});

test('a part-paid sale has its lines, payment and debt', async () => {
  await sellProducts(context, [[productId, 4000]], {
    customerId: await saveCustomer(context, {name: 'Bu Sari'}),
    tenders: [{methodId: 'qris', amount: 4000}],
  });
  const files = await exportFiles();

  expect(files['sales.csv']).toMatchObject([
    {
      Receipt: 'A-0001',
      Date: '2027-01-04',
      Time: '09:00',
      Status: 'Partial',
      Total: '10000',
      Owed: '6000',
    },
  ]);
  expect(files['sale-lines.csv']).toMatchObject([
    {Receipt: 'A-0001', Quantity: '4', Revenue: '10000'},
  ]);
  expect(files['payments.csv']).toMatchObject([
    {Method: 'QRIS', 'Cash book': 'Bank', Amount: '4000'},
  ]);
  expect(files['customers.csv']).toMatchObject([
    {Name: 'Bu Sari', Owed: '6000'},
  ]);
});

test('a return and a void appear with their refunds', async () => {
  const sale = await sellProducts(context, [[productId, 3000]]);
  await returnGoods(context, sale, {
    lines: [{lineIndex: 0, qty: 1000, damaged: true}],
    reason: 'Bocor',
    refundMethodId: 'cash',
  });
  await voidSale(context, sale, 'Salah input');
  const files = await exportFiles();

  expect(files['returns.csv']).toMatchObject([
    {Quantity: '1', Revenue: '2500', Damaged: 'Yes', Reason: 'Bocor'},
  ]);
  expect(files['sales.csv']).toMatchObject([
    {Status: 'Void', 'Reason cancelled': 'Salah input'},
  ]);
  expect(files['payments.csv'].map(row => row.Amount)).toEqual([
    '7500',
    '-2500',
    '-5000',
  ]);
});

test('a purchase has its lines, payment and debt', async () => {
  await recordPurchase(context, {
    supplierId: await saveSupplier(context, {name: 'CV Manis'}),
    lines: [{productId, qty: 10_000, unitCost: 2000}],
    payment: {cashBookId: 'cash', amount: 5000},
  });
  const files = await exportFiles();

  expect(files['purchases.csv']).toMatchObject([
    {Supplier: 'CV Manis', Total: '20000', Paid: '5000'},
  ]);
  expect(files['purchase-lines.csv']).toMatchObject([
    {Quantity: '10', Cost: '2000'},
  ]);
  expect(files['supplier-payments.csv']).toMatchObject([
    {'Cash book': 'Cash', Amount: '5000'},
  ]);
  expect(files['suppliers.csv']).toMatchObject([{Owed: '15000'}]);
});

test('the stock card has the running balance', async () => {
  await sellProducts(context, [[productId, 2000]]);
  await recordStockCount(context, [{productId, qty: 5000}]);
  const files = await exportFiles();

  expect(files['stock-cards.csv']).toMatchObject([
    {Type: 'Opening stock', Date: '2027-01-04', Change: '10', Stock: '10'},
    {Type: 'Sale', Change: '-2', Stock: '8'},
    {Type: 'Stock count', Change: '-3', Stock: '5'},
  ]);
  expect(files['stock-movements.csv'].at(-1)).toMatchObject({
    Change: '',
    Counted: '5',
  });
});

test('a cancelled expense is listed with its reason', async () => {
  const entry = await recordCashEntry(context, {
    type: 'expense',
    category: 'Listrik',
    amount: 25_000,
    cashBookId: 'cash',
    day: '2027-01-02',
  });
  await cancelCashEntry(context, entry, 'Dobel');

  expect((await exportFiles())['cash-entries.csv']).toMatchObject([
    {
      Date: '2027-01-02',
      Type: 'Expense',
      Amount: '25000',
      'Reason cancelled': 'Dobel',
    },
  ]);
});

test('a closed shift has its difference', async () => {
  await updateSettings(context, {shiftsEnabled: true});
  const shift = await openShift(context, {openingFloat: 100_000});
  await closeShift(context, shift, {
    denominations: [{value: 50_000, count: 1}],
  });

  expect((await exportFiles())['shifts.csv']).toMatchObject([
    {'Opening float': '100000', 'Counted cash': '50000', Difference: '-50000'},
  ]);
});

test('a name cannot run as a formula or split its row', async () => {
  await saveCustomer(context, {name: '=1+1, "x"', note: 'a\nb 🍞'});

  expect((await exportFiles())['customers.csv']).toMatchObject([
    {Name: `'=1+1, "x"`, Note: 'a\nb 🍞'},
  ]);
});

test('Indonesian files use semicolons and decimal commas', async () => {
  await sellProducts(context, [[productId, 250]]);
  const {bytes} = await exportArchive('id');

  expect(readStoreArchive(bytes, ';')['rincian-penjualan.csv']).toMatchObject([
    {Jumlah: '0,25', Nominal: '625'},
  ]);
});

describe('with more than two slices of sales', () => {
  const saleCount = Math.max(SLICE_SIZE * 2, LIST_SLICE_SIZE) + 1;

  beforeEach(async () => {
    for (let index = 0; index < saleCount; index++) {
      await sellProducts(context, [[productId, 1000]]);
    }
  });

  test('each sale appears once', async () => {
    const files = await exportFiles();

    expect(files['sales.csv']).toHaveLength(saleCount);
    expect(new Set(files['sales.csv'].map(row => row.Receipt)).size).toBe(
      saleCount,
    );
    expect(files['stock-cards.csv']).toHaveLength(saleCount + 1);
    expect(sumBy(files['cash-book-rows.csv'], row => Number(row.Amount))).toBe(
      saleCount * 2500,
    );
  });

  test('progress rises to 1', async () => {
    const values = [];
    await exportStore(context, share.device, {
      language: 'en',
      onProgress: value => values.push(value),
    });

    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect(values.at(-1)).toBe(1);
  });
});

test('an abort stops the export at the next slice', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(
    exportStore(context, share.device, {
      language: 'en',
      signal: controller.signal,
      onProgress,
    }),
  ).rejects.toMatchObject({code: 'exportAborted'});
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('a finished export leaves only the archive in the cache', async () => {
  await exportStore(context, share.device, {language: 'en'});

  expect(share.controls.listTemporaryFiles()).toEqual([
    'lacinota-toko-a-b-co-2027-01-04.zip',
  ]);
});

test('an aborted export leaves no file in the cache', async () => {
  const controller = new AbortController();

  await expect(
    exportStore(context, share.device, {
      language: 'en',
      signal: controller.signal,
      onProgress: progress => progress === 1 && controller.abort(),
    }),
  ).rejects.toMatchObject({code: 'exportAborted'});
  expect(share.controls.listTemporaryFiles()).toEqual([]);
});

test('a cashier cannot export', async () => {
  await expect(
    exportStore(await createLocalShop({role: 'cashier'}), share.device, {
      language: 'en',
    }),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});
