import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createTestShop,
  renderApp,
  renderScreen,
} from '../../../test/native/render-app';
import {pressButton} from '../../../test/native/press-button';
import {deactivateEmployee} from '../../../test/support/employees';
import {createStockedProduct} from '../../../test/support/products';
import {createWrongCode} from '../../../test/support/sign-in-code';
import {readStoreArchive} from '../../../test/support/store-archive';

async function requestDeletionCode() {
  await pressButton('Delete my account');
  fireEvent.press(await screen.findByLabelText(/^I understand/));
  await pressButton('Send code');
  return screen.findByLabelText('Confirmation code');
}

test('shares the export, and offers it again after a dismissed share sheet', async () => {
  const {owner} = await createTestShop();
  await createStockedProduct(owner.context);
  owner.controls.share.setConditions({sheetOutcome: 'cancelled'});
  await renderScreen(owner, 'Account');

  await pressButton('Export all data');
  await pressButton('Share the file');

  await waitFor(() => expect(owner.controls.share.getLog()).toHaveLength(2));
  const files = readStoreArchive(owner.controls.share.getLog()[1].bytes);
  expect(files['products.csv']).toMatchObject([{Name: 'Gula Pasir'}]);
});

test('a cashier has no export', async () => {
  const shop = await createTestShop();
  await renderScreen(await shop.addCashierPhone(), 'Account');

  expect(screen.getByText('Delete my account')).toBeOnTheScreen();
  expect(screen.queryByText('Export all data')).toBeNull();
});

test('no code is sent before the effects are acknowledged', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'Account');

  await pressButton('Delete my account');

  await screen.findByText(/^Deleted for good/);
  expect(screen.getByRole('button', {name: 'Send code'})).toBeDisabled();
});

test('a wrong code keeps the account', async () => {
  const {owner, ownerEmail, server} = await createTestShop();
  await renderScreen(owner, 'Account');
  const codeField = await requestDeletionCode();
  const sentCode = await server.getSignInCode(ownerEmail);

  fireEvent.changeText(codeField, createWrongCode(sentCode));
  await pressButton('Delete for good');

  await screen.findByText(/^Wrong code/);
  expect(owner.runtime.getSnapshot().status).toBe('signedIn');
});

test('an account without a store can be deleted', async () => {
  const shop = await createTestShop();
  const email = 'dewi@example.com';
  const cashier = await shop.addCashierPhone({email});
  await deactivateEmployee(shop, cashier.context.userId);
  await cashier.sync();
  await renderApp(cashier);

  fireEvent.changeText(
    await requestDeletionCode(),
    await shop.server.getSignInCode(email),
  );
  await pressButton('Delete for good');

  await screen.findByText('Your account is deleted.');
  expect(cashier.runtime.getSnapshot().accounts).toEqual([]);
});
