import {
  closeWithAmount,
  createShiftPhones,
  openTradedShift,
  sellTypedItem,
} from '../../../test/support/shifts';
import {createShiftDocument} from './shift-document.service';
import {getShiftSummary} from './shift-summary.service';
import {
  closeShift,
  openShift,
  recordCashMovement,
  recountShift,
  saveClosingNote,
} from './shift.service';

describe('opening and closing', () => {
  test('a store without shifts opens none', async () => {
    const {cashier} = await createShiftPhones({shiftsEnabled: false});

    await expect(openShift(cashier, {openingFloat: 0})).rejects.toMatchObject({
      code: 'shiftsDisabled',
    });
  });

  test('a person has one open shift on a phone', async () => {
    const {cashier} = await createShiftPhones();
    await openShift(cashier, {openingFloat: 0});

    await expect(openShift(cashier, {openingFloat: 0})).rejects.toMatchObject({
      code: 'shiftAlreadyOpen',
    });
  });

  test('a closed shift takes no cash movement', async () => {
    const {cashier} = await createShiftPhones();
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
    const {cashier} = await createShiftPhones();
    const {shift} = await openTradedShift(cashier);
    await closeWithAmount(cashier, shift, 500_000);
    await saveClosingNote(cashier, shift, 'Terselip');
    await sellTypedItem(cashier, 9000);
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
    const {cashier, clock} = await createShiftPhones();
    const {shift} = await openTradedShift(cashier);
    await closeWithAmount(cashier, shift, 500_000);
    clock.time += 30 * 60_000;

    await expect(
      recountShift(cashier, shift, {denominations: []}),
    ).rejects.toMatchObject({code: 'recountExpired'});
  });

  test('a shift that the owner closed takes in its sales that arrive later', async () => {
    const {cashier, owner, exchangeRecords} = await createShiftPhones();
    const {shift} = await openTradedShift(cashier);
    await exchangeRecords();
    await sellTypedItem(cashier, 10_000);
    await closeWithAmount(owner, shift, 560_000);
    await sellTypedItem(cashier, 3000);
    await exchangeRecords();

    expect(await getShiftSummary(owner, shift)).toMatchObject({
      closing: {expected: 550_000},
      totals: {expected: 560_000, difference: 0},
    });
  });

  test("a cashier cannot read another person's shift", async () => {
    const {cashier, owner, exchangeRecords} = await createShiftPhones();
    const {shift} = await openTradedShift(owner);
    await exchangeRecords();

    await expect(getShiftSummary(cashier, shift)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('the summary prints the cash flow, the difference and the count', async () => {
    const {cashier} = await createShiftPhones();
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
