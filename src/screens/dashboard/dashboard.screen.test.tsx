import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/native/press-button';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {createStockedProduct} from '../../../test/support/products';
import {sellDaysAgo, sellProducts} from '../../../test/support/sell';
import * as sessionHooks from '../../hooks/use-session';
import {RevenueCanvas} from './components/revenue-canvas';

afterEach(() => jest.restoreAllMocks());

/** Revenue is 5,000 yesterday and 7,500 today. */
async function createTradingShop() {
  const shop = await createTestShop();
  const {context} = shop.owner;
  const productId = await createStockedProduct(context, {minStock: 6000});
  await sellDaysAgo(context, 1, [[productId, 2000]]);
  await sellProducts(context, [[productId, 3000]]);
  await shop.owner.push();
  return {...shop, productId};
}

describe('the dashboard', () => {
  test("a new store's prompt opens the product form", async () => {
    await renderScreen((await createTestShop()).owner, 'Dashboard');

    await pressButton('Add your first product');

    expect(await screen.findByLabelText('Product name')).toBeOnTheScreen();
  });

  test('compares revenue with the day before', async () => {
    await renderScreen((await createTradingShop()).owner, 'Dashboard');

    expect(await screen.findByTestId('tile-revenue-today')).toHaveTextContent(
      /Rp7\.500.*Up 50%vs yesterday/,
    );
  });

  test('lists a product that is under its minimum', async () => {
    await renderScreen((await createTradingShop()).owner, 'Dashboard');

    expect(
      await screen.findByText('Under minimum stock (1)'),
    ).toBeOnTheScreen();
    expect(screen.getByText('5 pcs')).toBeOnTheScreen();
  });

  test('updates when a sale arrives from another phone', async () => {
    const shop = await createTradingShop();
    const cashier = await shop.addCashierPhone();
    await renderScreen(shop.owner, 'Dashboard');
    await screen.findByTestId('tile-revenue-today');

    await sellProducts(cashier.context, [[shop.productId, 1000]]);
    await act(() => shop.syncAll());

    await waitFor(() =>
      expect(screen.getByTestId('tile-revenue-today')).toHaveTextContent(
        /Rp10\.000/,
      ),
    );
  });

  test('lets a screen reader step through the days of the chart', async () => {
    await renderScreen((await createTradingShop()).owner, 'Dashboard');
    const chart = await screen.findByRole('adjustable', {
      name: 'Daily revenue',
    });
    fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 250}}});
    await waitFor(() => screen.UNSAFE_getByType(RevenueCanvas));

    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    expect(chart).toHaveAccessibilityValue({text: /Rp5\.000$/});
  });

  test('shows a cashier no cash balance, and no link without the grant for reports', async () => {
    const shop = await createTradingShop();
    await renderScreen(
      await shop.addCashierPhone({grants: ['dashboard']}),
      'Dashboard',
    );

    expect(await screen.findByTestId('tile-unpaid')).not.toHaveProp('role');
    expect(screen.queryByTestId('tile-cashTotal')).toBeNull();
  });
});

test.each([
  ['Dashboard', undefined],
  ['Report', {reportId: 'profitAndLoss'}],
  ['CashBooks', undefined],
  ['CashBookDetail', {cashBookId: 'cash'}],
  ['CashEntries', undefined],
])('%s shows no figure while history loads', async (name, params) => {
  const {owner} = await createTradingShop();
  jest.spyOn(sessionHooks, 'useIsHistoryLoaded').mockReturnValue(false);

  await renderScreen(owner, name, params);

  expect(await screen.findByText('History is still loading')).toBeOnTheScreen();
  expect(screen.queryByText(/Rp/)).toBeNull();
});

describe('all stores', () => {
  /** Adds a store with a revenue of 2,500 in its smallest unit. Returns its id. */
  async function addStore({owner, storeId: firstStoreId}, settings) {
    const storeId = randomUUID();
    await owner.runtime.createStore({
      storeId,
      settings,
      utcOffsetMinutes: 420,
      language: 'en',
      displayName: 'Owner',
    });
    await owner.sync();
    await sellProducts(owner.context, [
      [await createStockedProduct(owner.context), 1000],
    ]);
    await owner.runtime.switchStore(firstStoreId);
    await owner.push();
    return storeId;
  }

  test('has one total per currency', async () => {
    const shop = await createTradingShop();
    await addStore(shop, {name: 'Cabang'});
    await addStore(shop, {name: 'Singapura', currency: 'SGD'});

    await renderScreen(shop.owner, 'AllStores');

    await waitFor(() =>
      expect(screen.getByTestId('total-IDR')).toHaveTextContent(
        /RevenueRp10\.000ProfitRp6\.000/,
      ),
    );
    expect(await screen.findByTestId('total-SGD')).toHaveTextContent(
      /RevenueS\$25\.00/,
    );
  });

  test('leaves a store that is still loading out of the total, and says so', async () => {
    const shop = await createTradingShop();
    const branchId = await addStore(shop, {name: 'Cabang'});
    jest
      .spyOn(shop.owner.runtime, 'getLoadState')
      .mockImplementation(storeId =>
        storeId === branchId
          ? {phase: 'history', progress: 0.4}
          : {phase: 'complete'},
      );

    await renderScreen(shop.owner, 'AllStores');

    expect(
      await screen.findByText('The totals cover 1 of 2 stores so far.'),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('total-IDR')).toHaveTextContent(
      /RevenueRp7\.500/,
    );
  });

  test('offers a retry for a store that an offline phone has never opened', async () => {
    const shop = await createTradingShop();
    await addStore(shop, {name: 'Cabang'});
    const newPhone = await shop.addOwnerPhone();
    newPhone.setOnline(false);
    await renderScreen(newPhone, 'AllStores');
    await screen.findByRole('button', {name: 'Try again'});

    act(() => newPhone.setOnline(true));
    await pressButton('Try again');
    await waitFor(() =>
      expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull(),
    );
    await act(() => newPhone.sync());

    await waitFor(() =>
      expect(screen.getByTestId('total-IDR')).toHaveTextContent(
        /RevenueRp10\.000/,
      ),
    );
  });
});
