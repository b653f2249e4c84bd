import {DAY_MS} from '../../src/domain/day';
import {
  recordCapitalEntry,
  recordCashEntry,
} from '../../src/services/cash-entry.service';
import {saveCustomer} from '../../src/services/customer.service';
import {addOpeningDebt, writeOffDebt} from '../../src/services/debt.service';
import {correctPayment} from '../../src/services/payment.service';
import {recordPurchase} from '../../src/services/purchase.service';
import {returnGoods} from '../../src/services/return.service';
import {completeSale} from '../../src/services/sale.service';
import {getToday} from '../../src/services/store-context';
import {voidSale} from '../../src/services/void.service';
import {createLocalPhone, readOutboxRecords} from '../support/local-shop';
import {CARTON_OF_40, createStockedProduct} from '../support/products';
import {sellProducts} from '../support/sell';
import {readReport} from './read-report';

async function createShop({settings, product} = {}) {
  const {openStore, clock} = await createLocalPhone();
  const context = await openStore({settings});
  const productId = await createStockedProduct(context, product);
  return {context, clock, productId, openStore};
}

function returnOneUnit(context, sale, damaged = false) {
  return returnGoods(context, sale, {
    lines: [{lineIndex: 0, qty: 1000, damaged}],
    reason: 'Torn',
    refundMethodId: 'cash',
  });
}

test('cartons are named as sold, and counted in pieces', async () => {
  const {context, productId} = await createShop({
    product: {
      name: 'Mi',
      sellPrice: 3500,
      cost: undefined,
      openingStock: 0,
      extraUnits: [CARTON_OF_40],
    },
  });
  await recordPurchase(context, {
    lines: [{productId, qty: 2000, unitCost: 112_000, extraUnit: CARTON_OF_40}],
  });
  await sellProducts(context, [
    [productId, 3000],
    [productId, 1000, {unit: 'dus', unitFactor: 40_000, price: 125_000}],
  ]);

  expect((await readReport(context, 'purchases')).rows).toMatchObject([
    {items: '2 dus Mi', total: 224_000},
  ]);
  expect((await readReport(context, 'transactions')).rows).toMatchObject([
    {items: '3 pcs Mi | 1 dus Mi'},
  ]);
  expect((await readReport(context, 'productSales')).rows).toMatchObject([
    {sold: 43_000, unit: 'pcs', grossProfit: 15_100},
  ]);
  expect((await readReport(context, 'stock')).rows).toMatchObject([
    {purchased: 80_000, closingStock: 37_000},
  ]);
});

test('typed lines share one row, and count as lines with no cost', async () => {
  const {context} = await createShop();
  const lines = ['Ongkir', 'Kantong'].map(name => ({
    productId: null,
    name,
    unit: '',
    qty: 1000,
    price: 2000,
  }));
  await completeSale(context, {
    saleId: context.createId(),
    lines,
    tenders: [{methodId: 'cash', amount: 4000}],
  });

  const {rows, notes} = await readReport(context, 'productSales');

  expect(rows).toMatchObject([{product: 'Custom items', revenue: 4000}]);
  expect(notes).toEqual([expect.stringMatching(/^2 sale lines have no cost/)]);
});

test('a return is a negative row on its own day', async () => {
  const {context, clock, productId} = await createShop({
    settings: {taxRate: 1000},
  });
  const sale = await sellProducts(context, [[productId, 2000]]);
  clock.time += DAY_MS;
  await returnOneUnit(context, sale);

  const day = getToday(context);
  const {rows, figures} = await readReport(context, 'transactions', {
    range: {from: day, to: day},
  });

  expect(rows).toMatchObject([
    {status: 'Return', receipt: 'A-0001', revenue: -2500, tax: -250},
  ]);
  expect(figures).toEqual({revenue: -2500, saleCount: 0, returns: 2500});
});

test('a voided sale is listed and adds nothing', async () => {
  const {context, productId} = await createShop();
  const sale = await sellProducts(context, [[productId, 1000]]);
  await voidSale(context, sale, 'Mistake');

  const {rows, figures} = await readReport(context, 'transactions');

  expect(rows).toMatchObject([
    {status: 'Void', style: 'excluded', voidedTotal: 2500},
  ]);
  expect(figures).toEqual({revenue: 0, saleCount: 0, voidCount: 1});
});

test('cash rounding is a row of other income', async () => {
  const {context, productId} = await createShop({
    settings: {cashRounding: 1000},
  });
  await sellProducts(context, [[productId, 1000]]);

  expect((await readReport(context, 'income')).rows).toMatchObject([
    {category: 'Cash rounding', amount: -500},
  ]);
});

describe('an opening debt', () => {
  async function createShopWithDebt() {
    const shop = await createShop();
    const customerId = await saveCustomer(shop.context, {name: 'Bu Sari'});
    const debt = await addOpeningDebt(shop.context, {
      customerId,
      amount: 50_000,
      dueDay: '2027-01-20',
    });
    return {...shop, debt};
  }

  test('is not a transaction', async () => {
    const {context} = await createShopWithDebt();

    expect(await readReport(context, 'transactions')).toMatchObject({
      rows: [],
      figures: {revenue: 0},
    });
  });

  test.each([
    [0, {ageTo30: 50_000, overdue: 0}],
    [30, {ageTo30: 50_000, overdue: 50_000}],
    [31, {ageTo60: 50_000}],
    [90, {ageTo90: 50_000}],
    [91, {ageOver90: 50_000}],
  ])(
    'is a receivable that after %i days is %j',
    async (ageInDays, expected) => {
      const {context, clock} = await createShopWithDebt();
      clock.time += ageInDays * DAY_MS;

      expect((await readReport(context, 'receivables')).rows).toMatchObject([
        {customer: 'Bu Sari', ageInDays, ...expected},
      ]);
    },
  );

  test('is an expense that moves no cash once it is written off', async () => {
    const {context, debt} = await createShopWithDebt();
    await writeOffDebt(context, debt, 'Moved away');

    expect((await readReport(context, 'expenses')).rows).toMatchObject([
      {category: 'Debts written off', note: 'Bu Sari', amount: 50_000},
    ]);
    expect((await readReport(context, 'cashBook')).rows).toEqual([]);
  });
});

test.each(['payments', 'cashBook', 'transactions'])(
  '%s finds a corrected payment only under its new method',
  async reportId => {
    const {context, productId} = await createShop();
    const sale = await sellProducts(context, [[productId, 1000]]);
    await correctPayment(context, sale, `${sale.id}:000`, 'qris');

    expect(
      (await readReport(context, reportId, {methodId: 'qris'})).rows,
    ).toMatchObject([{method: 'QRIS'}]);
    expect(
      (await readReport(context, reportId, {methodId: 'cash'})).rows,
    ).toEqual([]);
  },
);

test('the tax report takes included tax out of revenue, and sets exempt goods apart', async () => {
  const {context, productId} = await createShop({
    settings: {taxRate: 1100, taxIncluded: true},
    product: {sellPrice: 111_000},
  });
  const exemptId = await createStockedProduct(context, {
    name: 'Beras',
    sellPrice: 15_000,
    taxExempt: true,
  });
  await sellProducts(context, [
    [productId, 1000],
    [exemptId, 1000],
  ]);

  expect((await readReport(context, 'tax')).rows).toMatchObject([
    {
      day: '2027-01-04',
      tax: 11_000,
      taxableRevenue: 100_000,
      untaxedRevenue: 15_000,
    },
  ]);
});

test("the statement puts stock losses below profit, and leaves the owner's own money out", async () => {
  const {context, productId} = await createShop();
  await returnOneUnit(
    context,
    await sellProducts(context, [[productId, 4000]]),
    true,
  );
  await recordCashEntry(context, {
    type: 'expense',
    category: 'Listrik',
    cashBookId: 'cash',
    amount: 2000,
  });
  await recordCapitalEntry(context, {
    type: 'capital_out',
    cashBookId: 'cash',
    amount: 700,
  });

  const {rows} = await readReport(context, 'profitAndLoss');

  expect(rows.map(({description, amount}) => [description, amount])).toEqual([
    ['Revenue', 7500],
    ['Sales before returns', 10_000],
    ['Returns', -2500],
    ['Cost of goods', -3000],
    ['Gross profit', 4500],
    ['Other income', 0],
    ['Expenses', -2000],
    ['Listrik', -2000],
    ['Profit', 2500],
    ['Stock losses', -1000],
    ['Profit after stock losses', 1500],
  ]);
});

test('an employee who has recorded nothing but an expense is named', async () => {
  const {context, openStore} = await createShop();
  const cashier = await openStore({role: 'cashier', grants: ['cashEntries']});
  const bookkeeper = {...cashier, userId: 'bookkeeper', userName: 'Admin'};
  await recordCashEntry(bookkeeper, {
    type: 'expense',
    category: 'Listrik',
    cashBookId: 'cash',
    amount: 2000,
  });
  await context.view.ingest({records: await readOutboxRecords(bookkeeper)});

  expect((await readReport(context, 'expenses')).rows).toMatchObject([
    {employee: 'Admin'},
  ]);
});
