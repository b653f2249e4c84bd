import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressText} from '../../../test/native/press-text';
import {
  createTestShop,
  queryDrawerText,
  renderApp,
  renderScreen,
} from '../../../test/native/render-app';
import {closeWithAmount, openTradedShift} from '../../../test/support/shifts';
import {createPartId} from '../../domain/position';
import {getBookBalance} from '../../services/cash-book.service';
import {correctPayment} from '../../services/payment.service';
import {bookShiftAmount} from '../../services/shifts/shift-booking.service';
import {findOpenShift} from '../../services/shifts/shift.service';

const SHOP_OPTIONS = {settings: {shiftsEnabled: true}};

async function createCashierPhone() {
  const shop = await createTestShop(SHOP_OPTIONS);
  return shop.addCashierPhone({grants: ['priceChanges']});
}

async function createClosedShift(counted: number) {
  const {owner} = await createTestShop(SHOP_OPTIONS);
  const {shift, sale} = await openTradedShift(owner.context);
  await closeWithAmount(owner.context, shift, counted);
  return {owner, shift, sale};
}

test('a store without shifts shows no banner, badge or menu item', async () => {
  await renderApp(await (await createTestShop()).addCashierPhone());

  expect(
    screen.queryByText(/shift/i, {includeHiddenElements: true}),
  ).toBeNull();
});

test('the banner on the till opens a shift', async () => {
  const phone = await createCashierPhone();
  await renderScreen(phone, 'Cashier');

  await pressText('Open shift');
  fireEvent.changeText(screen.getByLabelText('Opening float'), '150.000');
  await pressText('Start shift');

  await waitFor(() =>
    expect(findOpenShift(phone.context)).toMatchObject({openingFloat: 150_000}),
  );
});

test('a cashier sees the float of an open shift, and no expected cash', async () => {
  const phone = await createCashierPhone();
  await openTradedShift(phone.context);
  await renderScreen(phone, 'Shift');
  await screen.findByText('Es batu');

  expect(queryDrawerText('Float Rp150.000')).not.toBeNull();
  expect(
    screen.queryByText(/550\.000|420\.000/, {includeHiddenElements: true}),
  ).toBeNull();
});

test("an owner's badge shows the cash book's balance", async () => {
  const {owner} = await createClosedShift(548_000);
  await renderApp(owner);

  expect(queryDrawerText('Rp420.000')).not.toBeNull();
});

test('cash in is listed with its reason', async () => {
  const phone = await createCashierPhone();
  await openTradedShift(phone.context);
  await renderScreen(phone, 'Shift');

  await pressText('Cash in');
  fireEvent.changeText(screen.getByLabelText('Amount'), '50000');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Receh');
  await pressText('Save');

  expect(await screen.findByText('+Rp50.000')).toBeOnTheScreen();
});

test('the count closes the shift and shows the difference', async () => {
  const phone = await createCashierPhone();
  await openTradedShift(phone.context);
  await renderScreen(phone, 'Shift');

  await pressText('Close shift');
  fireEvent.changeText(
    await screen.findByLabelText('Number of Rp100.000'),
    '5',
  );
  fireEvent.press(screen.getByLabelText('Increase Number of Rp20.000'));
  fireEvent.changeText(screen.getByLabelText('Other cash'), '28.000');
  await pressText('Finish counting');
  await screen.findByText('Close the shift with Rp548.000?');
  await pressText('Close shift');

  expect(await screen.findByTestId('shift-result')).toHaveTextContent(
    /The drawer is shortRp2\.000/,
  );
});

test('a recount shows beside the first count', async () => {
  const {owner, shift} = await createClosedShift(548_000);
  await renderScreen(owner, 'ShiftDetail', {shift});

  await pressText('Count again');
  fireEvent.press(await screen.findByLabelText('Increase Number of Rp2.000'));
  await pressText('Finish counting');

  expect(await screen.findByText('The drawer is right')).toBeVisible();
  expect(screen.getAllByText('First count')[0]).toBeVisible();
});

test('the owner books a difference', async () => {
  const {owner, shift} = await createClosedShift(548_000);
  await renderScreen(owner, 'ShiftDetail', {shift});

  await pressText('Cash difference');
  await pressText('Save');

  expect(await screen.findByText('Booked')).toBeVisible();
  expect(getBookBalance(owner.context, 'cash')).toBe(418_000);
});

test('a booking that a correction made obsolete is flagged and can be undone', async () => {
  const {owner, shift, sale} = await createClosedShift(130_000);
  const {context} = owner;
  await bookShiftAmount(context, shift, {
    sourceId: shift.id,
    cashBookId: 'cash',
    category: 'Selisih',
  });
  await correctPayment(context, sale, createPartId(sale.id, 0), 'qris');
  await renderScreen(owner, 'ShiftDetail', {shift});

  await pressText('Booked as -Rp420.000');
  await pressText('Undo the booking');

  await waitFor(() => expect(getBookBalance(context, 'cash')).toBe(0));
});

test('the report groups by shift and by employee', async () => {
  const {owner} = await createClosedShift(548_000);
  await renderScreen(owner, 'ShiftsReport');
  expect(await screen.findByTestId('figure-difference')).toHaveTextContent(
    /-Rp2\.000/,
  );

  await pressText('By employee');

  expect(await screen.findByTestId('figure-shortage')).toHaveTextContent(
    /-Rp2\.000/,
  );
});
