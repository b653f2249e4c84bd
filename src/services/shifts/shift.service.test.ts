import {
  createLocalPhone,
  readOutboxRecords,
} from '../../../test/support/local-shop';
import {createStockedProduct} from '../../../test/support/products';
import {
  closeWithAmount,
  openTradedShift,
  sellAmount,
} from '../../../test/support/shifts';
import {addDays} from '../../domain/day';
import {createPartId} from '../../domain/position';
import {GRANTS} from '../../models/access.model';
import {getBookBalance} from '../cash-book.service';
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
import {createShiftDocument} from './shift-document.service';
import {getShiftSummary, listShifts} from './shift-summary.service';
import {
  bookShiftAmount,
  cancelShiftBooking,
  closeShift,
  openShift,
  recordCashMovement,
  recountShift,
  saveClosingNote,
} from './shift.service';

const EXPENSE = {
  type: 'expense',
  category: 'Gas',
  cashBookId: 'cash',
  amount: 22_000,
};

/** A cashier's phone and the owner's, on one clock. */
async function createPhones(settings = {}) {
  const cashierPhone = await createLocalPhone({deviceCode: 'B'});
  const {clock} = cashierPhone;
  const options = {
    grants: GRANTS,
    settings: {shiftsEnabled: true, ...settings},
  };
  const cashier = await cashierPhone.openStore({...options, role: 'cashier'});
  const owner = await (await createLocalPhone({clock})).openStore(options);
  async function exchangeRecords() {
    await owner.view.ingest({records: await readOutboxRecords(cashier)});
    await cashier.view.ingest({records: await readOutboxRecords(owner)});
  }
  return {cashierPhone, clock, cashier, owner, exchangeRecords};
}

function bookDifference(context, shift) {
  return bookShiftAmount(context, shift, {
    sourceId: shift.id,
    cashBookId: 'cash',
    category: 'Selisih',
  });
}

function correctToQris(context, sale) {
  return correctPayment(context, sale, createPartId(sale.id, 0), 'qris');
}

describe('the expected cash', () => {
  test('150,000 + 420,000 - 20,000 counted as 548,000 is 2,000 short, whatever the morning took', async () => {
    const {cashier} = await createPhones();
    const morning = await openShift(cashier, {openingFloat: 100_000});
    await sellAmount(cashier, 777_000);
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
    const {cashier} = await createPhones();
    const {shift} = await openTradedShift(cashier);

    expect((await getShiftSummary(cashier, shift)).totals).toBeNull();
    expect((await listShifts(cashier)).rows).toMatchObject([{totals: null}]);
  });

  test('leaves out other people on the phone and the same person on other phones', async () => {
    const {cashier, cashierPhone} = await createPhones();
    const shift = await openShift(cashier, {openingFloat: 50_000});
    await sellAmount(await cashierPhone.openStore(), 7000);
    await sellAmount({...cashier, deviceCode: 'C'}, 9000);

    expect((await closeWithAmount(cashier, shift, 0)).expected).toBe(50_000);
  });

  test('takes the cash part of a split payment, without the change', async () => {
    const {cashier} = await createPhones();
    const shift = await openShift(cashier, {openingFloat: 0});
    await sellAmount(cashier, 30_000, {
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
    const {cashier} = await createPhones({cashRounding: 500});
    const shift = await openShift(cashier, {openingFloat: 0});
    await sellAmount(cashier, 10_300);

    expect((await closeWithAmount(cashier, shift, 0)).expected).toBe(10_000);
  });

  test('rises by a payment on a sale from before the shift', async () => {
    const {cashier} = await createPhones();
    const customerId = await saveCustomer(cashier, {name: 'Ani'});
    const sale = await sellAmount(cashier, 40_000, {customerId, tenders: []});
    const shift = await openShift(cashier, {openingFloat: 0});
    await addPayment(cashier, sale, {methodId: 'cash', amount: 15_000});

    expect(await closeWithAmount(cashier, shift, 0)).toMatchObject({
      expected: 15_000,
      figures: {cashRepayments: 15_000, saleCount: 0},
    });
  });

  test('falls by a refund on a sale from before the shift', async () => {
    const {cashier} = await createPhones();
    const sale = await sellAmount(cashier, 40_000);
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
    const {cashier} = await createPhones();
    const shift = await openShift(cashier, {openingFloat: 100_000});
    await recordCashEntry(cashier, EXPENSE);
    await recordCashEntry(cashier, {...EXPENSE, type: 'income', amount: 5000});

    expect((await closeWithAmount(cashier, shift, 0)).expected).toBe(83_000);
  });

  test('ignores entries that are cancelled, back-dated or in another book', async () => {
    const {cashier} = await createPhones();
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
    const {owner} = await createPhones();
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
    const {cashier, owner, exchangeRecords} = await createPhones();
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

describe('opening and closing', () => {
  test('a store without shifts opens none', async () => {
    const {cashier} = await createPhones({shiftsEnabled: false});

    await expect(openShift(cashier, {openingFloat: 0})).rejects.toMatchObject({
      code: 'shiftsDisabled',
    });
  });

  test('a person has one open shift on a phone', async () => {
    const {cashier} = await createPhones();
    await openShift(cashier, {openingFloat: 0});

    await expect(openShift(cashier, {openingFloat: 0})).rejects.toMatchObject({
      code: 'shiftAlreadyOpen',
    });
  });

  test('a closed shift takes no cash movement', async () => {
    const {cashier} = await createPhones();
    const {shift} = await openTradedShift(cashier);
    await closeWithAmount(cashier, shift, 548_000);

    await expect(
      recordCashMovement(cashier, shift, {
        direction: 'out',
        amount: 2000,
        note: 'Parkir',
      }),
    ).rejects.toMatchObject({code: 'shiftClosed'});
  });

  test('a recount keeps the first count, the note and the end of the shift', async () => {
    const {cashier} = await createPhones();
    const {shift} = await openTradedShift(cashier);
    await closeWithAmount(cashier, shift, 500_000);
    await saveClosingNote(cashier, shift, 'Terselip');
    await sellAmount(cashier, 9000);
    await recountShift(cashier, shift, {
      denominations: [],
      otherAmount: 550_000,
    });

    expect(await getShiftSummary(cashier, shift)).toMatchObject({
      firstClosing: {counted: 500_000},
      closing: {counted: 550_000, note: 'Terselip'},
      totals: {difference: 0},
    });
  });

  test('a recount is refused half an hour after the close', async () => {
    const {cashier, clock} = await createPhones();
    const {shift} = await openTradedShift(cashier);
    await closeWithAmount(cashier, shift, 500_000);
    clock.time += 30 * 60_000;

    await expect(
      recountShift(cashier, shift, {denominations: []}),
    ).rejects.toMatchObject({code: 'recountExpired'});
  });

  test('a shift that the owner closed takes in its sales that arrive later', async () => {
    const {cashier, owner, exchangeRecords} = await createPhones();
    const {shift} = await openTradedShift(cashier);
    await exchangeRecords();
    await sellAmount(cashier, 10_000);
    await closeWithAmount(owner, shift, 560_000);
    await sellAmount(cashier, 3000);
    await exchangeRecords();

    expect(await getShiftSummary(owner, shift)).toMatchObject({
      closing: {expected: 550_000},
      totals: {expected: 560_000, difference: 0},
    });
  });

  test("a cashier cannot read another person's shift", async () => {
    const {cashier, owner, exchangeRecords} = await createPhones();
    const {shift} = await openTradedShift(owner);
    await exchangeRecords();

    await expect(getShiftSummary(cashier, shift)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('the summary prints the cash flow, the difference and the count', async () => {
    const {cashier} = await createPhones();
    const {shift} = await openTradedShift(cashier);
    await closeShift(cashier, shift, {
      denominations: [{value: 100_000, count: 5}],
      otherAmount: 48_000,
    });
    const {blocks} = createShiftDocument(
      cashier,
      await getShiftSummary(cashier, shift),
      'en',
    );

    expect(
      blocks
        .filter(block => block.type === 'amount')
        .map(({label, amount}) => `${label} ${amount}`),
    ).toEqual([
      'Opening float Rp150.000',
      'Cash sales Rp420.000',
      'Cash out: Es batu -Rp20.000',
      'Expected Rp550.000',
      'Counted Rp548.000',
      'Difference (Short) -Rp2.000',
      '5 x Rp100.000 Rp500.000',
      'Other cash Rp48.000',
      'Sales (1) Rp420.000',
      'Discounts Rp0',
      'Price changes (0) Rp0',
      'Returns (0) Rp0',
    ]);
  });
});

describe('a corrected payment', () => {
  test('after the close changes the difference, and keeps what was expected then', async () => {
    const {cashier, owner, exchangeRecords} = await createPhones();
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
    const {owner} = await createPhones();
    const {shift, sale} = await openTradedShift(owner);
    await correctToQris(owner, sale);
    await closeWithAmount(owner, shift, 130_000);

    expect(await getShiftSummary(owner, shift)).toMatchObject({
      closing: {expected: 130_000},
      totals: {expected: 130_000},
    });
  });
});

describe('booking', () => {
  async function createShortShift() {
    const phones = await createPhones();
    const traded = await openTradedShift(phones.cashier);
    await closeWithAmount(phones.cashier, traded.shift, 548_000);
    await phones.exchangeRecords();
    return {...phones, ...traded};
  }

  test('the float, the movements and the difference move no book by themselves', async () => {
    const {owner} = await createShortShift();

    expect(getBookBalance(owner, 'cash')).toBe(420_000);
  });

  test('a difference that is booked twice counts once', async () => {
    const {owner, shift} = await createShortShift();
    await Promise.all([
      bookDifference(owner, shift),
      bookDifference(owner, shift),
    ]);

    expect(getBookBalance(owner, 'cash')).toBe(418_000);
  });

  test('a cash movement is booked as an expense', async () => {
    const {owner, shift} = await createShortShift();
    const [movement] = (await getShiftSummary(owner, shift)).movements;
    await bookShiftAmount(owner, shift, {
      sourceId: movement.id,
      cashBookId: 'cash',
      category: 'Es',
    });

    expect(getBookBalance(owner, 'cash')).toBe(400_000);
  });

  test('a cancelled booking leaves the book', async () => {
    const {owner, shift} = await createShortShift();
    await bookDifference(owner, shift);
    await cancelShiftBooking(owner, shift, shift.id);

    expect(getBookBalance(owner, 'cash')).toBe(420_000);
  });

  test("a booking leaves the owner's own open shift alone", async () => {
    const {owner, shift} = await createShortShift();
    const ownShift = await openShift(owner, {openingFloat: 10_000});
    await bookDifference(owner, shift);

    expect((await closeWithAmount(owner, ownShift, 0)).expected).toBe(10_000);
  });

  test('a cashier cannot book', async () => {
    const {cashier, shift} = await createShortShift();

    await expect(bookDifference(cashier, shift)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});
