import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestShop,
  renderApp,
  renderScreen,
} from '../../../test/native/render-app';

test('adding a store offline keeps the form', async () => {
  const {owner} = await createTestShop();
  owner.setOnline(false);
  await renderScreen(owner, 'AddStore');

  fireEvent.changeText(screen.getByLabelText('Store name'), 'Cabang');
  fireEvent.press(screen.getByText('Create store'));

  expect(await screen.findByText(/^No connection/)).toBeVisible();
  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Cabang');
});

test('a new phone waits for the catalogue before it opens the store', async () => {
  const {addPhone, ownerEmail, server} = await createTestShop();
  const phone = await addPhone();
  await phone.runtime.requestCode(ownerEmail, 'en');
  await phone.runtime.verifyCode(
    ownerEmail,
    await server.getSignInCode(ownerEmail),
  );
  await renderApp(phone);
  expect(screen.getByText('Getting Toko Uji ready')).toBeVisible();

  await act(() => phone.pull());

  expect(screen.getByLabelText('Open menu')).toBeVisible();
});

async function renderDeactivatedCashier() {
  const {owner, storeId, addCashierPhone} = await createTestShop();
  const cashier = await addCashierPhone();
  await owner.runtime.callFunction('setEmployeeActive', {
    storeId,
    userId: cashier.context.userId,
    active: false,
  });
  await cashier.runtime.refreshMemberships();
  await renderApp(cashier);
}

test('a deactivated cashier can create a store of their own', async () => {
  await renderDeactivatedCashier();

  fireEvent.press(screen.getByText('Create my own store'));

  expect(screen.getByText('Create your store')).toBeVisible();
});

test('a deactivated cashier can go back from the empty store form', async () => {
  await renderDeactivatedCashier();
  fireEvent.press(screen.getByText('Create my own store'));

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Your access is switched off')).toBeVisible();
});

test('going back from a filled store form asks first', async () => {
  await renderDeactivatedCashier();
  fireEvent.press(screen.getByText('Create my own store'));
  fireEvent.changeText(screen.getByLabelText('Store name'), 'Toko Saya');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});
