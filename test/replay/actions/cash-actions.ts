import {saveCashBook} from '../../../src/services/cash-book.service';
import {
  cancelCashEntry,
  recordCapitalEntry,
  recordCashEntry,
  transferBetweenBooks,
} from '../../../src/services/cash-entry.service';
import {updateSettings} from '../../../src/services/settings.service';
import {
  bookShiftAmount,
  cancelShiftBooking,
} from '../../../src/services/shifts/shift-booking.service';
import {listShifts} from '../../../src/services/shifts/shift-summary.service';
import {
  closeShift,
  findOpenShift,
  openShift,
  recordCashMovement,
  saveClosingNote,
} from '../../../src/services/shifts/shift.service';
import {GROUPS} from '../../../src/storage/record-groups';

export function createCashActions(context, inputs) {
  const {nextInt, nextBoolean, pickItem, pickDay, pickGroup, createAmount} =
    inputs;
  const createEntry = () => ({
    cashBookId: pickItem(['cash', 'bank']),
    amount: createAmount(),
    day: pickDay(),
  });
  const pickShift = async () =>
    pickItem((await listShifts(context, {}, {limit: 4})).rows);
  // Mostly the person's own, but an owner also acts on the shifts of other phones.
  const pickOpening = async () =>
    (nextBoolean(0.8) && findOpenShift(context)) || (await pickShift()).opening;

  async function enableAndOpenShift() {
    if (context.access.role === 'owner') {
      await updateSettings(context, {shiftsEnabled: true});
    }
    return openShift(context, {openingFloat: createAmount()});
  }

  async function bookSomeShiftAmount() {
    const {opening, movements} = await pickShift();
    return bookShiftAmount(context, opening, {
      sourceId: pickItem([opening, ...movements]).id,
      cashBookId: 'cash',
      category: pickItem(['Drawer', 'Power']),
    });
  }

  return {
    recordCashEntry: [
      2,
      () =>
        recordCashEntry(context, {
          ...createEntry(),
          type: pickItem(['income', 'expense']),
          category: pickItem(['Rent', 'Power']),
        }),
    ],
    recordCapitalEntry: [
      1,
      () =>
        recordCapitalEntry(context, {
          ...createEntry(),
          type: pickItem(['capital_in', 'capital_out']),
        }),
    ],
    transferBetweenBooks: [
      1,
      () =>
        transferBetweenBooks(context, {
          ...createEntry(),
          cashBookId: 'cash',
          targetBookId: 'bank',
        }),
    ],
    cancelCashEntry: [
      1,
      async () =>
        cancelCashEntry(context, await pickGroup(GROUPS.cashEntries), 'Random'),
    ],
    openShift: [3, enableAndOpenShift],
    recordCashMovement: [
      1,
      async () =>
        recordCashMovement(context, await pickOpening(), {
          direction: pickItem(['in', 'out']),
          amount: createAmount(),
          note: 'Random',
        }),
    ],
    closeShift: [
      2,
      async () =>
        closeShift(context, await pickOpening(), {
          denominations: [{value: 10_000, count: nextInt(0, 9)}],
          otherAmount: createAmount(),
        }),
    ],
    saveClosingNote: [
      1,
      async () =>
        saveClosingNote(context, (await pickShift()).opening, 'Random'),
    ],
    bookShiftAmount: [2, bookSomeShiftAmount],
    cancelShiftBooking: [
      1,
      async () => {
        const {opening, bookings} = await pickShift();
        return cancelShiftBooking(
          context,
          opening,
          pickItem(bookings).sourceId,
        );
      },
    ],
    setOpeningBalance: [
      1,
      () => saveCashBook(context, {openingBalance: createAmount()}, 'cash'),
    ],
  };
}
