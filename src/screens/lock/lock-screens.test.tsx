import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {NODE_PHONE_PIN} from '../../../dev/node-phone/node-phone';
import {pressText} from '../../../test/native/press-text';
import {
  createTestShop,
  queryDrawerText,
  renderApp,
  renderScreen,
} from '../../../test/native/render-app';

const OTHER_PIN = '7391';

async function enterPin(pin: string) {
  await screen.findByLabelText('PIN: 0 of 4 digits');
  for (const digit of pin) {
    fireEvent.press(screen.getByText(digit));
  }
  await waitFor(() =>
    expect(screen.queryAllByLabelText('PIN: 4 of 4 digits').length).toBe(0),
  );
}

async function choosePin(pin: string) {
  await screen.findByText(/^Choose a PIN/);
  await enterPin(pin);
  await enterPin(pin);
}

/** Sari is at the till, and Budi is signed in but inactive. */
async function createSharedPhone() {
  const shop = await createTestShop();
  const budi = await shop.inviteCashier({displayName: 'Budi'});
  const sari = await shop.inviteCashier({displayName: 'Sari'});
  const phone = await shop.addPhone(budi.email);
  await phone.signIn(sari.email);
  return {shop, phone, budi, sari};
}

async function renderPinPadOfBudi() {
  const fixture = await createSharedPhone();
  await fixture.phone.restart();
  await renderApp(fixture.phone);
  await pressText('Budi');
  return fixture;
}

test('a sole cashier chooses a PIN before the phone locks', async () => {
  await renderApp(await (await createTestShop()).addCashierPhone());

  fireEvent.press(queryDrawerText('Switch cashier'));
  await choosePin(OTHER_PIN);

  expect(await screen.findByText('Add a cashier')).toBeVisible();
});

test('a new PIN that is repeated wrongly is asked for again', async () => {
  await renderScreen(
    await (await createTestShop()).addCashierPhone(),
    'SharePhone',
  );

  await enterPin(OTHER_PIN);
  await enterPin(NODE_PHONE_PIN);

  expect(screen.getByText('The two PINs differ. Start again.')).toBeVisible();
  expect(screen.getByText('Choose a PIN, Cashier')).toBeVisible();
});

test("a switch drops the last cashier's screens", async () => {
  const {phone} = await createSharedPhone();
  await renderScreen(phone, 'Settings');

  await phone.runtime.lockPhone();
  await pressText('Budi');
  await enterPin(NODE_PHONE_PIN);

  expect(await screen.findByLabelText('Open menu')).toBeVisible();
  expect(
    screen.queryByText(/Sari|Change PIN/, {includeHiddenElements: true}),
  ).toBeNull();
});

test('the fifth wrong PIN starts a countdown', async () => {
  await renderPinPadOfBudi();

  for (let index = 0; index < 5; index++) {
    await enterPin(OTHER_PIN);
  }

  expect(
    screen.getByText(/^Too many wrong PINs. Try again in \d+ s/),
  ).toBeVisible();
});

test('a forgotten PIN is replaced after signing in again', async () => {
  const {shop, phone, budi} = await renderPinPadOfBudi();

  await pressText('Forgot your PIN?');
  await pressText('Continue');
  await pressText('Send code');
  fireEvent.changeText(
    await screen.findByLabelText('Sign-in code'),
    await shop.server.getSignInCode(budi.email),
  );
  await choosePin(OTHER_PIN);

  expect(await screen.findByLabelText('Open menu')).toBeVisible();
  await expect(
    phone.runtime.verifyPin(budi.userId, OTHER_PIN),
  ).resolves.toBeUndefined();
});

test('a cashier is removed from the phone at the lock screen', async () => {
  await renderPinPadOfBudi();

  fireEvent.press(screen.getByLabelText('Remove from this phone'));
  await pressText('Remove');

  expect(await screen.findByText('Sari')).toBeVisible();
  expect(screen.queryByText('Budi')).toBeNull();
});

test('the PIN is changed in Settings', async () => {
  const {phone, sari} = await createSharedPhone();
  await renderScreen(phone, 'Settings');

  await pressText('Change PIN');
  await enterPin(NODE_PHONE_PIN);
  await choosePin(OTHER_PIN);

  await expect(
    phone.runtime.verifyPin(sari.userId, OTHER_PIN),
  ).resolves.toBeUndefined();
});

test('an owner reaches the lock screen by signing out', async () => {
  const {shop, phone} = await createSharedPhone();
  await phone.signIn(shop.ownerEmail);
  await renderApp(phone);

  fireEvent.press(queryDrawerText('Switch cashier'));
  await screen.findByText(/^An owner signs out before a cashier takes over/);
  await pressText('Sign out');

  expect(await screen.findByText('Who is at the till?')).toBeVisible();
  expect(screen.queryByText(shop.ownerEmail)).toBeNull();
});
