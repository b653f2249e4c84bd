import {createEmail} from '../../dev/backend/test-accounts';
import {getSettings} from '../../src/services/settings.service';
import {getLastCode, requestSignInCode, signIn} from '../emulator/client';
import {createWrongCode} from '../support/sign-in-code';
import {expect, test} from './support/fixtures';

test('a new owner signs in and creates a store', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.saveScreenshots('sign-in');
  await phone.signIn(createEmail());

  await phone.fillField('Store name', 'Warung Melati');
  await phone.saveScreenshots('first-store');
  await phone.tapButton('Create store');

  await expect(phone.getButton('Switch store: Warung Melati')).toBeVisible();
});

test('a wrong code can be retried after 30 seconds', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.page.clock.install();
  const code = await phone.requestCode(createEmail());

  await phone.fillField('Sign-in code', createWrongCode(code));
  await phone.expectText('Wrong code');
  await phone.fillField('Sign-in code', code);
  await expect(phone.getButton(/^Try again in \d+ s$/)).toBeDisabled();

  await phone.page.clock.fastForward(30_000);
  await phone.tapButton('Sign in');
  await phone.expectText('Create your store');
});

test('a code that is no longer valid is refused as expired', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const email = createEmail();
  await signIn(email);

  await phone.fillField('Email', email);
  await phone.tapButton('I already have a code');
  await phone.fillField('Sign-in code', await getLastCode(email));

  await phone.expectText('This code has expired');
});

test('a code that was mailed moments ago is accepted', async ({openPhone}) => {
  const phone = await openPhone();
  const email = createEmail();
  const code = await requestSignInCode(email);

  await phone.requestCode(email);
  await phone.fillField('Sign-in code', code);

  await phone.expectText('Create your store');
});

test('sign-in without a connection offers a retry', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.setOnline(false);
  await phone.fillField('Email', createEmail());
  await phone.tapButton('Send code');
  await phone.expectText('No connection');

  await phone.setOnline(true);
  await phone.tapButton('Try again');

  await phone.expectText('Enter the code');
});

test('a signed-in phone starts offline into its store', async ({shop}) => {
  const phone = await shop.openOwnerPhone();

  await phone.setOnline(false);
  await phone.restart();

  await expect(phone.getButton('Switch store: Toko Uji')).toBeVisible();
  await expect(phone.getButton('Sync: Offline')).toBeVisible();
});

test('a record that is unsent at sign-out is sent after the next sign-in', async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  await phone.setOnline(false);
  await phone.openDrawerItem('Store Profile');
  await phone.fillField('Store name', 'Toko Baru');
  await phone.tapButton('Save');

  await phone.openDrawerItem('Sign out');
  await phone.expectText('1 record is not sent yet');
  await phone.tapButton('Sign out anyway');
  await phone.expectText('Sign in to Lacinota');
  await phone.setOnline(true);
  await phone.signIn(shop.ownerEmail);
  await phone.waitUntilSent();

  await shop.owner.sync();
  expect(getSettings(shop.owner.context).name).toBe('Toko Baru');
});
