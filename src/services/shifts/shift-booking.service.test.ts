import {
  closeWithAmount,
  createShiftPhones,
  openTradedShift,
} from '../../../test/support/shifts';
import {getBookBalance} from '../cash-book.service';
import {bookShiftAmount, cancelShiftBooking} from './shift-booking.service';
import {getShiftSummary} from './shift-summary.service';
import {openShift} from './shift.service';

function bookDifference(context, shift) {
  return bookShiftAmount(context, shift, {
    sourceId: shift.id,
    cashBookId: 'cash',
    category: 'Selisih',
  });
}

async function createShortShift() {
  const phones = await createShiftPhones();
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
