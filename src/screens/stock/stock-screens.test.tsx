import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {addBranchStore} from '../../../test/support/branch-store';
import {
  CARTON_OF_40,
  createStockedProduct,
} from '../../../test/support/products';
import {sellProducts} from '../../../test/support/sell';
import {getStockLevel} from '../../services/product.service';
import {setCountedQty} from '../../services/stock-count.service';
import {voidSale} from '../../services/void.service';

async function createStockKeeper() {
  const shop = await createTestShop();
  const productId = await createStockedProduct(shop.owner.context, {
    extraUnits: [CARTON_OF_40],
  });
  const cashier = await shop.addCashierPhone({grants: ['stockAdjustments']});
  await shop.syncAll();
  return {cashier, productId};
}

test('the stock grant alone is enough to adjust stock', async () => {
  const {cashier, productId} = await createStockKeeper();
  await renderScreen(cashier, 'StockHistory');

  fireEvent.press(screen.getByLabelText('Adjust stock'));
  fireEvent.press((await screen.findAllByText('Stock 10 pcs')).at(-1));
  fireEvent.changeText(screen.getByLabelText('Quantity'), '3');
  fireEvent.press(screen.getByLabelText(/^Reason/));
  fireEvent.press(await screen.findByText('Lost'));
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Adjustment · Lost');
  expect(getStockLevel(cashier.context, productId)).toBe(7000);
});

test('a hardware scan of a carton counts its pieces', async () => {
  const {cashier} = await createStockKeeper();
  await renderScreen(cashier, 'StockCount');
  await screen.findByText('To count');

  fireEvent(
    screen.getByTestId('hardware-scanner-input', {includeHiddenElements: true}),
    'submitEditing',
    {nativeEvent: {text: CARTON_OF_40.barcode}},
  );

  expect(await screen.findByText('Gula Pasir: 40 pcs')).toBeOnTheScreen();
});

test('a cashier reviews and confirms a count without seeing its value', async () => {
  const {cashier, productId} = await createStockKeeper();
  await setCountedQty(cashier.context, productId, 7000);
  await renderScreen(cashier, 'StockCountReview');

  await screen.findByText('Expected 10 · counted 7');
  expect(screen.queryByText(/Net difference|Rp3\.000/)).toBeNull();
  await waitFor(() => expect(screen.getByText('Confirm count')).toBeEnabled());
  fireEvent.press(screen.getByText('Confirm count'));

  expect(await screen.findByText('From 10 to 7 pcs')).toBeOnTheScreen();
});

test('a transfer of 0 is refused beside its field', async () => {
  const shop = await createTestShop();
  const productId = await createStockedProduct(shop.owner.context);
  await addBranchStore(shop);
  await renderScreen(shop.owner, 'StockTransfer', {productId});

  fireEvent.changeText(await screen.findByLabelText('Quantity'), '0');
  fireEvent.press(screen.getByText('Transfer stock'));

  expect(
    await screen.findByText('This must be more than 0.'),
  ).toBeOnTheScreen();
});

test('an edited restock quantity goes into the purchase', async () => {
  const {owner} = await createTestShop();
  await createStockedProduct(owner.context, {minStock: 15_000});
  await renderScreen(owner, 'RestockList');

  fireEvent.press(await screen.findByLabelText('Increase Gula Pasir'));
  fireEvent.press(screen.getByText('Record purchase'));

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('6');
});

test('a void on the stock card opens its sale', async () => {
  const {owner} = await createTestShop();
  const productId = await createStockedProduct(owner.context);
  await voidSale(
    owner.context,
    await sellProducts(owner.context, [[productId, 2000]]),
    'Salah pilih',
  );
  await renderScreen(owner, 'StockCard', {productId});

  fireEvent.press(await screen.findByText('Void'));

  expect(await screen.findAllByText(/Salah pilih/)).not.toHaveLength(0);
});
