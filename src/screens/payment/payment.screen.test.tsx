import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/native/press-button';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {createTillShop, readUnsentSales} from '../../../test/native/till';
import {savePaymentMethod} from '../../services/payment-method.service';
import {updateProduct} from '../../services/product.service';

async function renderPayment() {
  const shop = await createTillShop();
  await renderScreen(shop.owner, 'Cashier');
  await pressButton(/Teh Botol/);
  await pressButton('Pay');
  await screen.findByRole('button', {name: 'Confirm', disabled: false});
  return shop;
}

async function pressKeys(...keys: string[]) {
  for (const key of keys) {
    await pressButton(key);
  }
}

test('leads back to the till when there is no cart', async () => {
  await renderScreen((await createTestShop()).owner, 'Payment');
  expect(
    screen.getByRole('button', {name: 'Back to the Cashier'}),
  ).toBeOnTheScreen();
});

test('sells once for a double tap', async () => {
  const {owner} = await renderPayment();
  const confirmButton = screen.getByRole('button', {name: 'Confirm'});

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);

  await waitFor(() =>
    expect(screen.queryAllByTestId('amount-due').length).toBe(0),
  );
  expect(await readUnsentSales(owner)).toMatchObject([
    {total: 10_000, tendered: 10_000},
  ]);
});

test('does not confirm the rest for a double tap on Add a method', async () => {
  await renderPayment();
  await pressKeys('4', '000');

  fireEvent.press(screen.getByRole('button', {name: 'Add a method'}));

  expect(screen.getByLabelText('Confirm')).toBeDisabled();
});

test('ignores Back while the sale is being saved', async () => {
  const {owner} = await renderPayment();
  let releaseQueue;
  owner.context.receiptCounter.runExclusively(
    () => new Promise(resolve => (releaseQueue = resolve)),
  );

  await pressButton('Confirm');
  await pressButton('Back');

  expect(screen.getByTestId('amount-due')).toBeOnTheScreen();
  releaseQueue();
  await screen.findByText('Sale saved');
});

test('offers only active methods', async () => {
  const {owner} = await renderPayment();

  await savePaymentMethod(owner.context, {active: false}, 'transfer');

  await waitFor(() =>
    expect(
      screen.getAllByRole('radio', {name: /Cash|Transfer|QRIS|Card/}).length,
    ).toBe(2),
  );
});

test('refuses a non-cash amount above the amount due', async () => {
  await renderPayment();

  fireEvent.press(screen.getByRole('radio', {name: 'Transfer'}));
  await pressKeys('2', '0', '000');

  expect(screen.getByRole('button', {name: 'Confirm'})).toBeDisabled();
});

test('starts a new amount when a digit follows a shortcut', async () => {
  await renderPayment();

  await pressKeys('Rp50.000', '7');

  expect(screen.getByTestId('tendered-amount')).toHaveTextContent('Rp7');
});

test('resets the entered amount when a price changes during payment', async () => {
  const {owner, productIds} = await renderPayment();
  await pressKeys('4', '000');

  await updateProduct(owner.context, productIds.tea, {sellPrice: 12_000});

  await screen.findByText(/A product in the cart has changed/);
  expect(screen.getByTestId('tendered-amount')).toHaveTextContent('Rp12.000');
});

test('asks for a customer before recording a debt', async () => {
  await renderPayment();

  await pressButton('Pay later');

  expect(screen.getByTestId('new-debt')).toHaveTextContent(/Rp10\.000/);
  expect(screen.queryByRole('button', {name: 'Record debt'})).toBeNull();
});
