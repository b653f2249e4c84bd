import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressText} from '../../../test/native/press-text';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {renderTestScreen} from '../../../test/native/render-test-screen';
import {createCustomer} from '../../../test/support/sample-sales';
import {getCustomer, getCustomerDebt} from '../../services/customer.service';
import {addOpeningDebt} from '../../services/debt.service';
import {CustomerPickerSheet} from './components/customer-picker-sheet';

async function createShopWithDebtor() {
  const shop = await createTestShop();
  const customerId = await createCustomer(shop.owner.context, {
    creditLimit: 10_000,
  });
  await addOpeningDebt(shop.owner.context, {
    customerId,
    amount: 50_000,
    dueDay: '2020-01-01',
  });
  await shop.owner.push();
  return {...shop, customerId};
}

test('the list flags a debtor who is past their limit', async () => {
  const {owner} = await createShopWithDebtor();
  await renderScreen(owner, 'Customers');

  expect(await screen.findByText('Over limit')).toBeOnTheScreen();
});

test("a cashier takes a debtor's payment but has no owner's action", async () => {
  const {addCashierPhone, customerId} = await createShopWithDebtor();
  const cashier = await addCashierPhone({grants: []});
  await renderScreen(cashier, 'CustomerDetail', {customerId});
  expect(
    screen.queryByLabelText(/Add opening debt|Write off|Archive/),
  ).toBeNull();

  await pressText('Take payment');
  await pressText('Save payment');

  await screen.findByText('Payment saved');
  expect(getCustomerDebt(cashier.context, customerId)).toBe(0);
});

test('an opening debt needs an amount', async () => {
  const {owner, customerId} = await createShopWithDebtor();
  await renderScreen(owner, 'CustomerDetail', {customerId});

  fireEvent.press(await screen.findByLabelText('Add opening debt'));
  fireEvent.press(screen.getByText('Save'));

  expect(
    await screen.findByText(/Fill this in|Enter a number/),
  ).toBeOnTheScreen();
});

test('the picker adds and selects the customer that was searched for', async () => {
  const {owner} = await createTestShop();
  const onSelect = jest.fn();
  await renderTestScreen(owner, () => (
    <CustomerPickerSheet onSelect={onSelect} onClose={() => {}} />
  ));

  fireEvent.changeText(
    await screen.findByPlaceholderText('Search by name or number'),
    ' Pak Budi ',
  );
  fireEvent.press(screen.getByText('Add customer'));
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(onSelect).toHaveBeenCalledTimes(1));
  expect(getCustomer(owner.context, onSelect.mock.calls[0][0])).toMatchObject({
    name: 'Pak Budi',
    phone: null,
  });
});
