import {createLocalPhone} from '../../test/support/local-shop';
import {sellProducts} from '../../test/support/sell';
import {saveCustomer} from './customer.service';
import {createProduct, getStockLevel} from './product.service';

async function createShop() {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const productId = await createProduct(context, {
    name: 'A',
    sellPrice: 10_000,
    trackStock: true,
    openingStock: 5000,
  });
  return {phone, context, productId, lines: [[productId, 1000]]};
}

test('a sale is one storage write and no read', async () => {
  const {phone, context, lines} = await createShop();
  phone.storage.resetStats();
  await sellProducts(context, lines);
  expect(phone.storage.getStats()).toMatchObject({
    readCalls: 0,
    writeCalls: 1,
    keysWritten: 1,
  });
});

test('a double tap sells once', async () => {
  const {context, productId, lines} = await createShop();
  await Promise.all(
    [1, 2].map(() => sellProducts(context, lines, {saleId: 'cart1'})),
  );
  await context.view.flush();
  expect(getStockLevel(context, productId)).toBe(4000);
});

test('a cart restored after a kill does not sell again', async () => {
  const {phone, context, lines} = await createShop();
  const sale = await sellProducts(context, lines, {saleId: 'cart1'});
  const restarted = await (
    await createLocalPhone({storage: phone.storage})
  ).openStore();
  expect(await sellProducts(restarted, lines, {saleId: 'cart1'})).toEqual(sale);
});

test('receipt numbers continue across a restart and a change of cashier', async () => {
  const {phone, context, lines} = await createShop();
  await sellProducts(context, lines);
  const cashier = await (
    await createLocalPhone({storage: phone.storage})
  ).openStore({role: 'cashier'});
  expect((await sellProducts(cashier, lines)).sequence).toBe(2);
});

test('a failed save uses up no receipt number', async () => {
  const {phone, context, lines} = await createShop();
  phone.storage.setDiskFull(true);
  await expect(sellProducts(context, lines)).rejects.toMatchObject({
    code: 'saveFailed',
  });
  phone.storage.setDiskFull(false);
  expect((await sellProducts(context, lines)).sequence).toBe(1);
});

test('a sale that is not fully paid needs a customer', async () => {
  const {context, lines} = await createShop();
  await expect(
    sellProducts(context, lines, {tenders: []}),
  ).rejects.toMatchObject({code: 'customerRequired'});
});

test('the 1,001st line is refused', async () => {
  const {context, lines} = await createShop();
  await expect(
    sellProducts(context, Array(1001).fill(lines[0])),
  ).rejects.toMatchObject({code: 'tooManyLines'});
});

test('a cashier without the grant cannot give a discount', async () => {
  const {phone, lines} = await createShop();
  const cashier = await phone.openStore({role: 'cashier'});
  await expect(
    sellProducts(cashier, lines, {discount: {type: 'amount', amount: 1}}),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});

async function ingestSaleCopy(context, sale, sequence) {
  await context.view.ingest({
    records: [{...sale, id: context.createId(), sequence}],
  });
}

test('a receipt number that the counter lost is not reused', async () => {
  const {context, lines} = await createShop();
  await ingestSaleCopy(context, await sellProducts(context, lines), 2);
  expect((await sellProducts(context, lines)).sequence).toBe(3);
});

test("a pulled sale with this phone's code and the maximum sequence does not block selling", async () => {
  const {context, lines} = await createShop();
  const sale = await sellProducts(context, lines);
  await ingestSaleCopy(context, sale, Number.MAX_SAFE_INTEGER);
  expect((await sellProducts(context, lines)).sequence).toBe(2);
});

test.each([
  [false, 10_000],
  [true, undefined],
])(
  'with isHistoryPartial=%s a credit sale stores customerBalance=%s',
  async (isHistoryPartial, expected) => {
    const {context, lines} = await createShop();
    const sale = await sellProducts(context, lines, {
      customerId: await saveCustomer(context, {name: 'Pelanggan A'}),
      tenders: [],
      isHistoryPartial,
    });
    expect(sale.customerBalance).toBe(expected);
  },
);
