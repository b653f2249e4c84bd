import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {
  CARTON_OF_40,
  createStockedProduct,
} from '../../../test/support/products';
import {DAY_MS, toBusinessDay} from '../../domain/day';
import {getProduct, getStockLevel} from '../../services/product.service';
import {readPurchases} from '../../services/purchase-list.service';
import {recordPurchase} from '../../services/purchase.service';
import {recordStockCount} from '../../services/stock.service';

async function createPurchaseSetup(productFields) {
  const {owner} = await createTestShop();
  const productId = await createStockedProduct(owner.context, productFields);
  return {
    owner,
    productId,
    lines: [{productId, qty: 10_000, unitCost: 2000, extraUnit: null}],
  };
}

test('a double tap records one purchase', async () => {
  const {owner, lines} = await createPurchaseSetup();
  await renderScreen(owner, 'PurchaseForm', {lines});

  const saveButton = screen.getByText('Save purchase');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Gula Pasir now costs more');
  expect((await readPurchases(owner.context)).rows).toMatchObject([
    {status: 'paid', paid: 20_000},
  ]);
});

test.each([
  ['Before the count', 18_000],
  ['After the count', 28_000],
])('the answer "%s" leaves a stock of %i', async (answer, expectedStock) => {
  const {owner, productId, lines} = await createPurchaseSetup();
  const {context} = owner;
  const countedAt = context.clock.now() - DAY_MS;
  await recordStockCount(context, [{productId, qty: 18_000, countedAt}]);
  await renderScreen(owner, 'PurchaseForm', {lines});

  fireEvent.press(screen.getByLabelText(/^Date/));
  act(() =>
    owner.controls.datePicker.selectDay(
      toBusinessDay(countedAt, context.utcOffsetMinutes),
    ),
  );
  fireEvent.press(screen.getByText('Save purchase'));
  fireEvent.press(await screen.findByText(answer));

  await screen.findByText('Purchase saved.');
  expect(getStockLevel(context, productId)).toBe(expectedStock);
});

test('the margin warning raises the carton price too', async () => {
  const {owner, productId, lines} = await createPurchaseSetup({
    extraUnits: [{name: 'pak', factor: 10_000, price: 20_000, barcode: null}],
  });
  await renderScreen(owner, 'PurchaseForm', {lines});
  fireEvent.press(screen.getByText('Save purchase'));

  fireEvent.press(await screen.findByText('Set new price'));
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Price of Gula Pasir saved.');
  expect(getProduct(owner.context, productId)).toMatchObject({
    sellPrice: 3800,
    extraUnits: [{price: 30_000}],
  });
});

test('a payment above what is owed is refused', async () => {
  const {owner, lines} = await createPurchaseSetup();
  await recordPurchase(owner.context, {lines});
  await renderScreen(owner, 'Purchases');
  fireEvent.press(await screen.findByText('No supplier'));

  fireEvent.press(await screen.findByText('Pay supplier'));
  fireEvent.changeText(screen.getByLabelText('Amount'), '20.001');
  await waitFor(() => expect(screen.getByText('Pay')).toBeEnabled());
  fireEvent.press(screen.getByText('Pay'));

  expect(
    await screen.findByText('This is more than is owed.'),
  ).toBeOnTheScreen();
});

test('a line added by a hardware scan can be switched to cartons', async () => {
  const {owner, productId} = await createPurchaseSetup({
    barcode: '8991001',
    extraUnits: [CARTON_OF_40],
  });
  await renderScreen(owner, 'PurchaseForm');

  fireEvent(
    screen.getByTestId('hardware-scanner-input', {includeHiddenElements: true}),
    'submitEditing',
    {nativeEvent: {text: '8991001'}},
  );
  fireEvent.press(await screen.findByText('dus (40)'));
  await screen.findByDisplayValue('40.000');
  fireEvent.press(screen.getByText('Save purchase'));

  await screen.findByText('Purchase saved.');
  expect(getStockLevel(owner.context, productId)).toBe(50_000);
});

test('removing a line of a long prefilled purchase keeps the collapsed ones', async () => {
  const {
    owner,
    lines: [line],
  } = await createPurchaseSetup();
  await renderScreen(owner, 'PurchaseForm', {
    lines: [1000, 2000, 3000, 4000].map(qty => ({...line, qty})),
  });

  fireEvent.press(screen.getByText('2 pcs × Rp2.000'));
  fireEvent.press(screen.getByLabelText('Remove Gula Pasir'));
  fireEvent.press(screen.getByText('Save purchase'));

  await screen.findByText('Purchase saved.');
  const [{purchase}] = (await readPurchases(owner.context)).rows;
  expect(purchase.lines.map(({qty}) => qty)).toEqual([1000, 3000, 4000]);
});
