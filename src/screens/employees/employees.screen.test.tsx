import {fireEvent, screen} from '@testing-library/react-native';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {pressButton} from '../../../test/native/press-button';
import {addBranchStore} from '../../../test/support/branch-store';
import {
  deactivateEmployee,
  findEmployee,
} from '../../../test/support/employees';

let shop;

beforeEach(async () => {
  shop = await createTestShop();
});

async function submitInvitation(email) {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Dewi');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send invitation');
}

async function openEmployee(email) {
  await renderScreen(shop.owner, 'Employees');
  fireEvent.press(await screen.findByText(email));
}

test('invites a cashier with the default grants and a normalized address', async () => {
  await renderScreen(shop.owner, 'Employees');
  await pressButton('Invite employee');

  await submitInvitation(' Dewi@Example.com ');

  await screen.findByText('Invited');
  expect(await findEmployee(shop, 'Dewi')).toMatchObject({
    email: 'dewi@example.com',
    role: 'cashier',
    grants: ['transactions', 'productList', 'discounts'],
  });
});

test('refuses an incomplete address', async () => {
  await renderScreen(shop.owner, 'InviteEmployee');

  await submitInvitation('dewi@');

  expect(
    await screen.findByText(/Enter a full email address/),
  ).toBeOnTheScreen();
});

test('refuses the address of a present member', async () => {
  await renderScreen(shop.owner, 'InviteEmployee');

  await submitInvitation(shop.ownerEmail);

  expect(await screen.findByText(/already an employee/)).toBeOnTheScreen();
});

test('asks before promoting a cashier', async () => {
  await openEmployee((await shop.inviteCashier({displayName: 'Dewi'})).email);
  fireEvent.press(screen.getByRole('radio', {name: 'Owner'}));

  await pressButton('Save');
  await pressButton('Make owner');

  await screen.findByText(/^Saved/);
  expect((await findEmployee(shop, 'Dewi')).role).toBe('owner');
});

test('assigns a second store', async () => {
  const branchId = await addBranchStore(shop);
  await openEmployee((await shop.inviteCashier({displayName: 'Dewi'})).email);

  fireEvent.press(screen.getByLabelText('Warung Cabang'));
  await pressButton('Save');

  await screen.findByText(/^Saved/);
  expect((await findEmployee(shop, 'Dewi')).storeIds.sort()).toEqual(
    [shop.storeId, branchId].sort(),
  );
});

test('reactivates a deactivated cashier', async () => {
  const {email} = await shop.inviteCashier({displayName: 'Dewi'});
  await deactivateEmployee(shop, (await findEmployee(shop, 'Dewi')).userId);
  await openEmployee(email);

  await pressButton('Reactivate');

  await screen.findByText('Dewi is active again.');
  expect((await findEmployee(shop, 'Dewi')).active).toBe(true);
});

test('offers no way to deactivate the creator', async () => {
  await openEmployee(shop.ownerEmail);

  expect(screen.getByText(/creator is always an owner/)).toBeOnTheScreen();
  expect(screen.queryByText('Deactivate')).toBeNull();
});

test('loads the list when the connection returns', async () => {
  shop.owner.setOnline(false);
  await renderScreen(shop.owner, 'Employees');
  await screen.findByText(/Managing employees needs the internet/);

  shop.owner.setOnline(true);

  expect(await screen.findByText('No employees yet')).toBeOnTheScreen();
});
