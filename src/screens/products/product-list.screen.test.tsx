import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestShop,
  openScreen,
  renderScreen,
} from '../../../test/native/render-app';
import {addBranchStore} from '../../../test/support/branch-store';
import {createStockedProduct} from '../../../test/support/products';
import {searchProducts} from '../../services/catalogue.service';

test('a cashier with the product list sees stock, but no cost and no way to edit', async () => {
  const shop = await createTestShop();
  await createStockedProduct(shop.owner.context);
  const cashier = await shop.addCashierPhone({grants: ['productList']});
  await shop.syncAll();
  await renderScreen(cashier, 'Products');
  expect(screen.queryByLabelText(/Add product|Manage products/)).toBeNull();

  fireEvent.press(await screen.findByText('Gula Pasir'));

  expect(await screen.findByTestId('current-stock')).toHaveTextContent(
    '10 pcs',
  );
  expect(
    screen.queryByText(/cost|profit|Rp1\.000|^Edit$|Adjust stock/i),
  ).toBeNull();
});

test('a link to a filter applies to the mounted tab', async () => {
  const {owner} = await createTestShop();
  await createStockedProduct(owner.context);
  await renderScreen(owner, 'Products');

  await openScreen('Products', {filter: 'low'});

  expect(
    await screen.findByText('No stock is under its minimum'),
  ).toBeOnTheScreen();
});

test('copies the one product that the screen was opened with', async () => {
  const shop = await createTestShop();
  const productId = await createStockedProduct(shop.owner.context);
  await createStockedProduct(shop.owner.context, {name: 'Teh'});
  const branchId = await addBranchStore(shop);
  await renderScreen(shop.owner, 'CopyProducts', {productId});

  fireEvent.press(await screen.findByText('Copy 1 product'));

  await screen.findByText('1 product copied.');
  expect(
    searchProducts(await shop.owner.runtime.openStore(branchId), ''),
  ).toMatchObject([{name: 'Gula Pasir'}]);
});
