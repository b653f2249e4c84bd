import {
  createLocalPhone,
  readOutboxRecords,
} from '../../../test/support/local-shop';
import {createStockedProduct} from '../../../test/support/products';
import {
  closeWithAmount,
  openTradedShift,
  sellTypedItem,
} from '../../../test/support/shifts';
import {DAY_MS} from '../../domain/day';
import {GRANTS} from '../../models/access.model';
import {openReport} from '../reports/report.service';
import {returnGoods} from '../return.service';
import {getToday} from '../store-context';
import {employeeShiftsReport, shiftsReport} from './shift-reports';
import {openShift, recountShift} from './shift.service';

const STORE_OPTIONS = {grants: GRANTS, settings: {shiftsEnabled: true}};
const DISCOUNT = {discount: {type: 'amount', amount: 1500}};

async function readCells(context, definition, query = {}) {
  const report = await openReport(context, definition, query, 'en');
  return (await report.readRows({})).rows.map(row => row.cells);
}

/** Yesterday the cashier closed 2,000 short. Today the owner's shift is open. */
async function createTwoShifts() {
  const phone = await createLocalPhone();
  const owner = await phone.openStore(STORE_OPTIONS);
  const cashier = await phone.openStore({...STORE_OPTIONS, role: 'cashier'});
  const productId = await createStockedProduct(owner);

  const shift = await openShift(cashier, {openingFloat: 0});
  const sale = await sellTypedItem(cashier, 10_000, DISCOUNT);
  await sellTypedItem(cashier, 2000, {}, {productId, listPrice: 2500});
  await returnGoods(cashier, sale, {
    lines: [{lineIndex: 0, qty: 1000, damaged: false}],
    reason: 'Salah',
    refundMethodId: 'cash',
  });
  await closeWithAmount(cashier, shift, 0);
  await owner.view.ingest({records: await readOutboxRecords(cashier)});

  phone.clock.time += DAY_MS;
  await openTradedShift(owner);
  return {owner, cashier};
}

test('lists each shift with its discounts, price changes and returns', async () => {
  const {owner} = await createTwoShifts();

  expect(await readCells(owner, shiftsReport)).toMatchObject([
    {employee: 'owner', status: 'Open', expected: 550_000, difference: null},
    {
      employee: 'cashier',
      status: 'Short',
      difference: -2000,
      discount: 1500,
      priceChange: -500,
      returned: 8500,
    },
  ]);
});

test('marks a shift that balances only after a recount', async () => {
  const owner = await (await createLocalPhone()).openStore(STORE_OPTIONS);
  const {shift} = await openTradedShift(owner);
  await closeWithAmount(owner, shift, 600_000);
  await recountShift(owner, shift, {denominations: [], otherAmount: 550_000});

  expect(await readCells(owner, shiftsReport)).toMatchObject([
    {status: 'Balanced · Recounted', firstCount: 600_000},
  ]);
});

test('filters shifts by day', async () => {
  const {owner} = await createTwoShifts();
  const range = {from: getToday(owner), to: getToday(owner)};

  expect(await readCells(owner, shiftsReport, {range})).toMatchObject([
    {employee: 'owner'},
  ]);
});

test.each([shiftsReport, employeeShiftsReport])(
  '$id filters by employee',
  async definition => {
    const {owner} = await createTwoShifts();

    expect(
      await readCells(owner, definition, {employeeId: 'cashier'}),
    ).toMatchObject([{employee: 'cashier'}]);
  },
);

test("an employee's row includes discounts given outside a shift", async () => {
  const {owner, cashier} = await createTwoShifts();
  await sellTypedItem(cashier, 10_000, DISCOUNT);

  expect(await readCells(owner, employeeShiftsReport)).toMatchObject([
    {
      employee: 'cashier',
      discount: 3000,
      priceChangeCount: 1,
      priceChange: -500,
      returnCount: 1,
      shortage: -2000,
    },
    {employee: 'owner', discount: 0, shiftCount: 1, revenue: 420_000},
  ]);
});

test.each([shiftsReport, employeeShiftsReport])(
  '$id is for owners only',
  async definition => {
    const {cashier} = await createTwoShifts();

    await expect(readCells(cashier, definition)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  },
);

describe('storage reads', () => {
  async function createHistory(saleCount) {
    const {storage, openStore} = await createLocalPhone();
    const context = await openStore(STORE_OPTIONS);
    const shift = await openShift(context, {openingFloat: 0});
    for (let index = 0; index < saleCount; index++) {
      await sellTypedItem(context, 10_000, DISCOUNT);
    }
    await closeWithAmount(context, shift, 0);
    return {storage, context};
  }

  async function countReadKeys(storage, task) {
    const getMany = jest.spyOn(storage, 'getMany');
    await task();
    const keyCount = getMany.mock.calls.flat(2).length;
    getMany.mockRestore();
    return keyCount;
  }

  let histories;

  beforeAll(async () => {
    histories = [await createHistory(5), await createHistory(500)];
  });

  test.each([shiftsReport, employeeShiftsReport])(
    'of $id do not grow with the sales',
    async definition => {
      const [smallCount, largeCount] = await Promise.all(
        histories.map(({storage, context}) =>
          countReadKeys(storage, () => readCells(context, definition)),
        ),
      );

      expect(largeCount).toBe(smallCount);
    },
  );

  test('of a close do not grow with earlier sales', async () => {
    const [smallCount, largeCount] = await Promise.all(
      histories.map(async ({storage, context}) => {
        const {shift} = await openTradedShift(context);
        return countReadKeys(storage, () => closeWithAmount(context, shift, 0));
      }),
    );

    expect(largeCount).toBe(smallCount);
  });
});
