import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  createTestShop,
  renderApp,
  renderScreen,
} from '../../../test/native/render-app';
import {pressButton} from '../../../test/native/press-button';
import {deactivateEmployee} from '../../../test/support/employees';
import {createStockedProduct} from '../../../test/support/products';
import {sellProducts} from '../../../test/support/sell';
import {FORMAT_VERSION} from '../../models/common.model';
import {getStockLevel} from '../../services/product.service';
import {readHandoverLog} from '../../sync/handover-log';

let shop;
let cashier;
let productId;

beforeEach(async () => {
  shop = await createTestShop();
  productId = await createStockedProduct(shop.owner.context);
  await shop.owner.sync();
  cashier = await shop.addCashierPhone({displayName: 'Dewi'});
});

function sellOneUnit() {
  return sellProducts(cashier.context, [[productId, 1000]]);
}

test('lists a waiting sale and sends it on request', async () => {
  await sellOneUnit();
  await renderScreen(cashier, 'Sync');
  await screen.findByText('Sale B-0001');

  await pressButton('Send now');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('says why a record was refused', async () => {
  shop.server.faults.isRefused = () => true;
  await sellOneUnit();
  await cashier.sync();
  await renderScreen(cashier, 'Sync');

  expect(
    await screen.findByText(/The server did not accept it/),
  ).toBeOnTheScreen();
});

test('lists an invalid record as set aside', async () => {
  shop.server.seedRecords(shop.storeId, [{...(await sellOneUnit()), total: 1}]);
  await shop.owner.sync();
  await renderScreen(shop.owner, 'Sync');

  expect(await screen.findByText('Record from Dewi')).toBeOnTheScreen();
});

describe('the list of phones', () => {
  beforeEach(async () => {
    for (let index = 0; index < 5; index++) {
      await sellOneUnit();
    }
  });

  test('shows the receipts received from each', async () => {
    await shop.syncAll();
    await renderScreen(shop.owner, 'Sync');

    expect(
      within(await screen.findByTestId('device-B')).getByText(
        'Receipts 1 to 5 received',
      ),
    ).toBeOnTheScreen();
  });

  test('names the missing receipts, trailing ones included', async () => {
    shop.server.faults.isRefused = ({record}) =>
      [2, 4, 5].includes(record.sequence);
    await shop.syncAll();
    await renderScreen(shop.owner, 'Sync');

    expect(
      await screen.findByText('Receipts 2, 4–5 are missing'),
    ).toBeOnTheScreen();
  });

  test('is hidden from a cashier', async () => {
    await renderScreen(cashier, 'Sync');
    await screen.findByText('Sale B-0005');

    expect(screen.queryByText('Phones in this store')).toBeNull();
  });
});

describe('two sales of a deactivated cashier', () => {
  beforeEach(async () => {
    await sellOneUnit();
    await sellOneUnit();
    await deactivateEmployee(shop, cashier.context.userId);
    await cashier.sync();
  });

  test('count once the owner accepts them', async () => {
    await renderApp(shop.owner);
    fireEvent.press(await screen.findByText('2 records need your approval'));

    await pressButton('Accept all (2)');
    await pressButton('Accept');

    await screen.findByText('2 records accepted.');
    expect(getStockLevel(shop.owner.context, productId)).toBe(8000);
  });

  test('can be rejected one at a time', async () => {
    await renderScreen(shop.owner, 'Handovers');
    fireEvent.press(await screen.findByText('Sale B-0001'));

    await pressButton('Reject');
    await pressButton('Yes, reject');

    await screen.findByText('1 record rejected.');
    expect(await cashier.runtime.sync.listHandoverOutcomes()).toMatchObject([
      {status: 'pending'},
      {status: 'rejected'},
    ]);
  });

  test('show to the cashier as waiting', async () => {
    await renderApp(cashier);

    expect(await screen.findAllByText('Waiting')).toHaveLength(2);
  });

  test('leave the handover log once the account is deleted', async () => {
    const {userId, email} = cashier.runtime.getSnapshot().activeAccount;
    await cashier.runtime.requestCode(email, 'en');
    await cashier.runtime.deleteAccount(await shop.server.getSignInCode(email));

    expect(await readHandoverLog(cashier.devices.storage, userId)).toEqual([]);
  });

  test('stay listed for the cashier while offline', async () => {
    cashier.setOnline(false);
    await renderApp(cashier);

    expect(await screen.findAllByText('Sale')).toHaveLength(2);
  });
});

test('a record of a newer format asks for an update', async () => {
  shop.server.seedRecords(shop.storeId, [
    {...(await sellOneUnit()), version: FORMAT_VERSION + 1},
  ]);
  await shop.owner.sync();
  await renderApp(shop.owner);

  expect(await screen.findByText(/^Update Lacinota/)).toBeOnTheScreen();
});

test('an ended session leads to sign-in with the address filled in', async () => {
  const {owner, ownerEmail, server} = shop;
  const secondPhone = await shop.addOwnerPhone();
  await owner.runtime.requestCode(ownerEmail, 'en');
  await owner.runtime.deleteAccount(await server.getSignInCode(ownerEmail));
  await expect(secondPhone.sync()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  await renderApp(secondPhone);

  await pressButton('Sign in again');

  expect(await screen.findByDisplayValue(ownerEmail)).toBeOnTheScreen();
});
