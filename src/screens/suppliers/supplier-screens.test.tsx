import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {createStockedProduct} from '../../../test/support/products';
import {recordPurchase} from '../../services/purchase.service';
import {saveSupplier} from '../../services/supplier.service';

async function createShopWithDebt() {
  const shop = await createTestShop();
  const {context} = shop.owner;
  const supplierId = await saveSupplier(context, {
    name: 'Grosir Makmur',
    phone: '+6281234567890',
  });
  await recordPurchase(context, {
    supplierId,
    lines: [
      {
        productId: await createStockedProduct(context),
        qty: 1000,
        unitCost: 75_000,
      },
    ],
  });
  return {...shop, supplierId};
}

test('an owner sees what is owed to a supplier', async () => {
  const {owner, supplierId} = await createShopWithDebt();
  await renderScreen(owner, 'SupplierDetail', {supplierId});

  expect(await screen.findByTestId('supplier-debt')).toHaveTextContent(
    'Rp75.000',
  );
});

test('the suppliers grant alone shows the supplier and no purchases', async () => {
  const shop = await createShopWithDebt();
  const cashier = await shop.addCashierPhone({grants: ['suppliers']});
  await shop.syncAll();
  await renderScreen(cashier, 'Suppliers');

  fireEvent.press(await screen.findByText('Grosir Makmur'));

  await screen.findByText('Chat');
  expect(
    screen.queryByText(/Rp75\.000|purchase/i, {includeHiddenElements: true}),
  ).toBeNull();
});

test('chat opens WhatsApp at the number of the supplier', async () => {
  const {owner, supplierId} = await createShopWithDebt();
  await renderScreen(owner, 'SupplierDetail', {supplierId});

  fireEvent.press(await screen.findByText('Chat'));

  await waitFor(() =>
    expect(owner.controls.share.getLog()).toEqual([
      {type: 'whatsapp', url: 'https://wa.me/6281234567890'},
    ]),
  );
});
