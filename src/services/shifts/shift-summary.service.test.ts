import {createStockedProduct} from '../../../test/support/products';
import {
  closeWithAmount,
  createShiftPhones,
  openTradedShift,
  sellTypedItem,
} from '../../../test/support/shifts';
import {addDays} from '../../domain/day';
import {createPartId} from '../../domain/position';
import {
  cancelCashEntry,
  recordCapitalEntry,
  recordCashEntry,
  transferBetweenBooks,
} from '../cash-entry.service';
import {saveCustomer} from '../customer.service';
import {addPayment, correctPayment} from '../payment.service';
import {recordPurchase} from '../purchase.service';
import {returnGoods} from '../return.service';
import {getToday} from '../store-context';
import {voidSale} from '../void.service';
import {getShiftSummary, listShifts} from './shift-summary.service';
import {closeShift, openShift} from './shift.service';

const EXPENSE = {
  type: 'expense',
  category: 'Gas',
  cashBookId: 'cash',
  amount: 22_000,
};

function correctToQris(context, sale) {
  return correctPayment(context, sale, createPartId(sale.id, 0), 'qris');
}

describe('the expected cash', () => {
  test('150,000 + 420,000 - 20,000 counted as 548,000 is 2,000 short, whatever the morning took', async () => {
    const {cashier} = await createShiftPhones();
    const morning = await openShift(cashier, {openingFloat: 100_000});
    await sellTypedItem(cashier, 777_000);
    await closeWithAmount(cashier, morning, 877_000);

    const {shift} = await openTradedShift(cashier);
    await closeShift(cashier, shift, {
      denominations: [
        {value: 100_000, count: 5},
        {value: 50_000, count: 0},
        {value: 20_000, count: 2},
        {value: 500, count: 16},
      ],
    });

    expect(await getShiftSummary(cashier, shift)).toMatchObject({
      closing: {counted: 548_000, expected: 550_000},
      totals: {expected: 550_000, difference: -2000},
    });
  });

  test('is withheld from a cashier until the count is saved', async () => {
    const {cashier} = await createShiftPhones();
    const {shift} = await openTradedShift(cashier);

    expect((await getShiftSummary(cashier, shift)).totals).toBeNull();
    expect((await listShifts(cashier)).rows).toMatchObject([{totals: null}]);
  });

  test('leaves out other people on the phone and the same person on other phones', async () => {
    const {cashier, cashierPhone} = await createShiftPhones();
    const shift = await openShift(cashier, {openingFloat: 50_000});
    await sellTypedItem(await cashierPhone.openStore(), 7000);
    await sellTypedItem({...cashier, deviceCode: 'C'}, 9000);

    expect((await closeWithAmount(cashier, shift, 0)).expected).toBe(50_000);
  });

  test('takes the cash part of a split payment, without the change', async () => {
    const {cashier} = await createShiftPhones();
    const shift = await openShift(cashier, {openingFloat: 0});
    await sellTypedItem(cashier, 30_000, {
      tenders: [
        {methodId: 'qris', amount: 18_000},
        {methodId: 'cash', amount: 20_000},
      ],
    });

    expect(await closeWithAmount(cashier, shift, 0)).toMatchObject({
      expected: 12_000,
      figures: {qris: 18_000},
    });
  });

  test('takes cash after rounding', async () => {
    const {cashier} = await createShiftPhones({cashRounding: 500});
    const shift = await openShift(cashier, {openingFloat: 0});
    await sellTypedItem(cashier, 10_300);

    expect((await closeWithAmount(cashier, shift, 0)).expected).toBe(10_000);
  });

  test('rises by a payment on a sale from before the shift', async () => {
    const {cashier} = await createShiftPhones();
    const customerId = await saveCustomer(cashier, {name: 'Ani'});
    const sale = await sellTypedItem(cashier, 40_000, {
      customerId,
      tenders: [],
    });
    const shift = await openShift(cashier, {openingFloat: 0});
    await addPayment(cashier, sale, {methodId: 'cash', amount: 15_000});

    expect(await closeWithAmount(cashier, shift, 0)).toMatchObject({
      expected: 15_000,
      figures: {cashRepayments: 15_000, saleCount: 0},
    });
  });

  test('falls by a refund on a sale from before the shift', async () => {
    const {cashier} = await createShiftPhones();
    const sale = await sellTypedItem(cashier, 40_000);
    const shift = await openShift(cashier, {openingFloat: 100_000});
    await returnGoods(cashier, sale, {
      lines: [{lineIndex: 0, qty: 1000, damaged: false}],
      reason: 'Salah',
      refundMethodId: 'cash',
    });

    expect(await closeWithAmount(cashier, shift, 0)).toMatchObject({
      expected: 60_000,
      figures: {returnCount: 1, returned: 40_000},
    });
  });

  test('follows cash income and expenses', async () => {
    const {cashier} = await createShiftPhones();
    const shift = await openShift(cashier, {openingFloat: 100_000});
    await recordCashEntry(cashier, EXPENSE);
    await recordCashEntry(cashier, {...EXPENSE, type: 'income', amount: 5000});

    expect((await closeWithAmount(cashier, shift, 0)).expected).toBe(83_000);
  });

  test('ignores entries that are cancelled, back-dated or in another book', async () => {
    const {cashier} = await createShiftPhones();
    const shift = await openShift(cashier, {openingFloat: 100_000});
    await cancelCashEntry(
      cashier,
      await recordCashEntry(cashier, EXPENSE),
      'Salah',
    );
    await recordCashEntry(cashier, {
      ...EXPENSE,
      day: addDays(getToday(cashier), -1),
    });
    await recordCashEntry(cashier, {...EXPENSE, cashBookId: 'bank'});

    expect((await closeWithAmount(cashier, shift, 0)).expected).toBe(100_000);
  });

  test("follows an owner's purchases, own money and transfers", async () => {
    const {owner} = await createShiftPhones();
    const productId = await createStockedProduct(owner);
    const shift = await openShift(owner, {openingFloat: 500_000});
    await recordPurchase(owner, {
      lines: [{productId, qty: 1000, unitCost: 60_000}],
      payment: {cashBookId: 'cash'},
    });
    await recordCapitalEntry(owner, {
      type: 'capital_in',
      cashBookId: 'cash',
      amount: 7000,
    });
    await transferBetweenBooks(owner, {
      cashBookId: 'cash',
      targetBookId: 'bank',
      amount: 300_000,
    });

    expect((await closeWithAmount(owner, shift, 0)).expected).toBe(147_000);
  });

  test("keeps a sale's cash when the owner voids and refunds it on their own phone", async () => {
    const {cashier, owner, exchangeRecords} = await createShiftPhones();
    const {shift, sale} = await openTradedShift(cashier);
    await exchangeRecords();
    await voidSale(owner, sale, 'Salah');
    await exchangeRecords();

    expect(await closeWithAmount(cashier, shift, 0)).toMatchObject({
      expected: 550_000,
      figures: {saleCount: 0},
    });
  });
});

describe('a corrected payment', () => {
  test('after the close changes the difference, and keeps what was expected then', async () => {
    const {cashier, owner, exchangeRecords} = await createShiftPhones();
    const {shift, sale} = await openTradedShift(cashier);
    await closeWithAmount(cashier, shift, 130_000);
    await exchangeRecords();
    await correctToQris(owner, sale);

    expect(await getShiftSummary(owner, shift)).toMatchObject({
      closing: {expected: 550_000},
      totals: {expected: 130_000, difference: 0, figures: {qris: 420_000}},
    });
  });

  test('before the close counts once', async () => {
    const {owner} = await createShiftPhones();
    const {shift, sale} = await openTradedShift(owner);
    await correctToQris(owner, sale);
    await closeWithAmount(owner, shift, 130_000);

    expect(await getShiftSummary(owner, shift)).toMatchObject({
      closing: {expected: 130_000},
      totals: {expected: 130_000},
    });
  });
});
