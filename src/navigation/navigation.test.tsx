import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestShop,
  queryDrawerText,
  renderApp,
  renderScreen,
  takeConsoleErrors,
} from '../../test/native/render-app';
import {renderTestScreen} from '../../test/native/render-test-screen';
import {createScanner, createTillShop} from '../../test/native/till';
import {BARCODES} from '../../test/support/till-products';
import {i18n} from '../locales';
import {GRANTS} from '../models/access.model';
import * as cartHooks from '../screens/till/use-cart';
import {createProduct} from '../services/product.service';
import {listStackRoutes} from './permitted-routes';
import {ROUTES} from './routes';

const HOUR_MS = 3_600_000;

test('every route has a translated title', () => {
  const titles = Object.values(ROUTES).map(route => route.title);

  expect(titles.filter(title => !i18n.exists(title))).toEqual([]);
});

test("no grant registers an owner's route for a cashier", () => {
  const names = listStackRoutes({role: 'cashier', grants: GRANTS}).map(
    route => route.name,
  );

  expect(names).not.toContain('StoreForm');
});

test('a drawer item opens its screen', async () => {
  const {owner} = await createTestShop();
  await renderApp(owner);

  fireEvent.press(screen.getByLabelText('Open menu'));
  fireEvent.press(queryDrawerText('Store Profile'));

  expect(await screen.findByLabelText('Store name')).toHaveDisplayValue(
    'Toko Uji',
  );
});

test("a cashier's drawer omits an owner's items", async () => {
  const shop = await createTestShop();
  await renderApp(await shop.addCashierPhone());

  expect(queryDrawerText('Sign out')).not.toBeNull();
  expect(queryDrawerText('Store Profile')).toBeNull();
});

test('a cashier of one store has no store switcher', async () => {
  const shop = await createTestShop();
  await renderApp(await shop.addCashierPhone());

  expect(screen.getByText('Toko Uji')).toBeVisible();
  expect(screen.queryByLabelText(/^Switch store/)).toBeNull();
});

test('the header counts unsent records until they are sent', async () => {
  const {owner} = await createTestShop();
  await renderApp(owner);

  await act(() => createProduct(owner.context, {name: 'Gula'}));
  expect(screen.getByText('1 not sent')).toBeVisible();

  await act(() => owner.sync());
  expect(screen.getByText('All sent')).toBeVisible();
});

test('a wrong clock shows a banner', async () => {
  const {owner} = await createTestShop({
    phone: {system: {getDeviceTime: () => Date.now() + 3 * HOUR_MS}},
  });
  await renderApp(owner);

  expect(screen.getByText(/clock is ahead/)).toBeVisible();
});

test('the cart is intact after the till crashes', async () => {
  const {owner} = await createTillShop();
  await renderScreen(owner, 'Cashier');
  const scanCode = createScanner();
  await scanCode(BARCODES.tea);
  const usePricedCart = jest
    .spyOn(cartHooks, 'usePricedCart')
    .mockImplementation(() => {
      throw new Error('Render failed');
    });
  await scanCode(BARCODES.coffee);
  usePricedCart.mockRestore();
  expect(takeConsoleErrors()).toHaveLength(1);

  fireEvent.press(screen.getByText('Try again'));

  expect(
    await screen.findByText(i18n.t('till:cart.summary', {count: 2})),
  ).toBeVisible();
});

test('a crashed screen is reported and offers a way back', async () => {
  const {owner} = await createTestShop();
  const error = new Error('Render failed');
  await renderTestScreen(owner, () => {
    throw error;
  });

  expect(takeConsoleErrors()).toHaveLength(1);
  expect(owner.controls.systemLog.getState().errorReports).toMatchObject([
    {error, source: 'screen'},
  ]);
  fireEvent.press(screen.getByText('Back'));
  expect(await screen.findByLabelText('Open menu')).toBeVisible();
});
