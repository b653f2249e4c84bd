import {fireEvent, screen} from '@testing-library/react-native';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {createProduct} from '../../services/product.service';
import {getSettings} from '../../services/settings.service';

test('saves a tax rate typed with a decimal comma', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'StoreForm');

  fireEvent.changeText(screen.getByLabelText('Tax rate'), '1,5');
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  await screen.findByText('Store profile saved.');
  expect(getSettings(owner.context).taxRate).toBe(150);
});

test('saving leads to the dashboard', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'Settings');
  fireEvent.press(screen.getByText('Store profile'));

  fireEvent.press(await screen.findByRole('button', {name: 'Save'}));

  expect(await screen.findByText('Add your first product')).toBeVisible();
});

test('refuses a tax rate above 100', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'StoreForm');

  fireEvent.changeText(screen.getByLabelText('Tax rate'), '101');
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText('Enter 0 to 100.')).toBeVisible();
});

test('locks the currency once a product exists', async () => {
  const {owner} = await createTestShop();
  await createProduct(owner.context, {name: 'Gula', sellPrice: 15_000});
  await renderScreen(owner, 'StoreForm');

  expect(screen.getByLabelText(/^Currency/)).toBeDisabled();
});

test('asks before typed text is discarded', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'StoreForm');

  fireEvent.changeText(screen.getByLabelText('Address'), 'Jl. Melati 5');
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
