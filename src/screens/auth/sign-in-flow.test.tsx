import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestShop,
  renderApp,
  renderScreen,
} from '../../../test/native/render-app';

async function renderSignedOutPhone() {
  const shop = await createTestShop();
  await renderApp(await shop.addPhone());
  return shop;
}

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByText('Send code'));
}

test('an incomplete address is explained beside the field', async () => {
  await renderSignedOutPhone();

  submitEmail('owner@example');

  expect(await screen.findByText(/Enter a full email address/)).toBeVisible();
});

test('an address with capitals and spaces reaches the same account', async () => {
  const {ownerEmail} = await renderSignedOutPhone();

  submitEmail(` ${ownerEmail.toUpperCase()} `);

  expect(await screen.findByText(ownerEmail)).toBeVisible();
});

test('a code pasted with other text signs in', async () => {
  const {server} = await renderSignedOutPhone();
  submitEmail('new@example.com');
  const codeField = await screen.findByLabelText('Sign-in code');

  fireEvent.changeText(
    codeField,
    `Code: ${await server.getSignInCode('new@example.com')} `,
  );

  expect(await screen.findByText('Create your store')).toBeVisible();
});

test('a short code is not sent to the server', async () => {
  await renderSignedOutPhone();
  submitEmail('new@example.com');

  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123');
  fireEvent.press(screen.getByText('Sign in'));

  expect(
    await screen.findByText('Enter the 6 digits from the email.'),
  ).toBeVisible();
});

test('the language switch keeps the typed address', async () => {
  await renderSignedOutPhone();
  fireEvent.changeText(screen.getByLabelText('Email'), 'new@example.com');

  fireEvent.press(screen.getByText('Bahasa Indonesia'));

  expect(await screen.findByText('Masuk ke Lacinota')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('new@example.com');
});

test('signing in again from inside a store returns to it', async () => {
  const {owner, ownerEmail, server} = await createTestShop();
  await renderScreen(owner, 'SignIn', {email: ownerEmail});

  fireEvent.press(screen.getByText('Send code'));
  fireEvent.changeText(
    await screen.findByLabelText('Sign-in code'),
    await server.getSignInCode(ownerEmail),
  );

  expect(await screen.findByLabelText('Open menu')).toBeVisible();
});
