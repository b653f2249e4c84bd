import {
  act,
  cleanup,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {pressButton} from '../../../test/native/press-button';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {createScanner, createTillShop} from '../../../test/native/till';
import {BARCODES} from '../../../test/support/till-products';
import {addItem, createCartItem} from '../../domain/cart';
import {getCartKey, setCarts} from '../../features/cart.slice';
import * as sessionHooks from '../../hooks/use-session';
import {checkOutCart, priceCart} from '../../services/cart.service';
import {
  createProduct,
  getProduct,
  updateProduct,
} from '../../services/product.service';
import {createReduxStore} from '../../store';
import * as addToCartHook from './use-add-to-cart';
import * as cartHooks from './use-cart';

afterEach(() => jest.restoreAllMocks());

function createCart({context}, productId, lineCount = 1) {
  const item = createCartItem(getProduct(context, productId));
  return Array.from({length: lineCount}, (_, index) => ({
    ...item,
    note: `#${index}`,
  })).reduce(addItem, {
    saleId: context.createId(),
    lines: [],
  });
}

/** Leaves `carts` in storage, as an earlier run of the app would. */
async function storeCarts({context, devices}, carts) {
  const {store, persistor} = createReduxStore(devices);
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  store.dispatch(
    setCarts({
      cartKey: getCartKey(context.userId, context.storeId),
      carts: {held: [], ...carts},
    }),
  );
  await persistor.flush();
}

async function createSoldCart(phone, productId) {
  const cart = createCart(phone, productId);
  await checkOutCart(phone.context, priceCart(phone.context, cart), {
    tenders: [{methodId: 'cash', amount: 50_000}],
  });
  return cart;
}

test('asks the owner of an empty store to add a product', async () => {
  await renderScreen((await createTestShop()).owner, 'Cashier');
  expect(
    await screen.findByRole('button', {name: 'Add product'}),
  ).toBeOnTheScreen();
});

test('adds one unit for each scan of the same code', async () => {
  await renderScreen((await createTillShop()).owner, 'Cashier');
  const scanCode = createScanner();

  await scanCode(BARCODES.tea);
  await scanCode(BARCODES.tea);

  expect(screen.getByText('Rp20.000')).toBeOnTheScreen();
});

test('adds a code that was scanned on another screen once', async () => {
  await renderScreen((await createTillShop()).owner, 'Cashier', {
    scannedCode: BARCODES.tea,
  });
  expect(await screen.findByLabelText('1 pcs in the cart')).toBeOnTheScreen();
});

test.each([1, 500])(
  're-renders only the tapped tile, with %i lines in the cart',
  async lineCount => {
    const {owner, productIds} = await createTillShop();
    await storeCarts(owner, {
      active: createCart(owner, productIds.coffee, lineCount),
    });
    // Each tile calls the first hook once per render; the screen and the grid call the second.
    const tileRenders = jest.spyOn(cartHooks, 'useCartQuantity');
    const gridRenders = jest.spyOn(addToCartHook, 'useAddToCart');
    await renderScreen(owner, 'Cashier');
    const tile = await screen.findByText('Teh Botol');
    expect(gridRenders).toHaveBeenCalled();
    jest.clearAllMocks();

    fireEvent.press(tile);

    expect(screen.getByText(`Cart · ${lineCount + 1} items`)).toBeOnTheScreen();
    expect(tileRenders.mock.calls).toEqual([[productIds.tea]]);
    expect(gridRenders).not.toHaveBeenCalled();
  },
);

test('starts a new cart when the restored one was already sold', async () => {
  const {owner, productIds} = await createTillShop();
  await storeCarts(owner, {
    active: await createSoldCart(owner, productIds.coffee),
  });
  await renderScreen(owner, 'Cashier');

  await pressButton(/Teh Botol/);

  expect(screen.getByText('Cart · 1 item')).toBeOnTheScreen();
});

test('drops a held cart that was already sold', async () => {
  const {owner, productIds} = await createTillShop();
  const carts = [
    await createSoldCart(owner, productIds.coffee),
    createCart(owner, productIds.tea),
  ];
  await storeCarts(owner, {
    held: carts.map(cart => ({name: 'Meja', heldAt: 1, cart})),
  });
  await renderScreen(owner, 'Cashier');

  expect(await screen.findByLabelText('Held orders: 1')).toBeOnTheScreen();
});

test("does not show another person's cart", async () => {
  const {owner, productIds} = await createTillShop();
  const otherPerson = {
    devices: owner.devices,
    context: {...owner.context, userId: 'other'},
  };
  await storeCarts(otherPerson, {active: createCart(owner, productIds.tea)});
  await renderScreen(owner, 'Cashier');

  await screen.findByText('Teh Botol');
  expect(screen.queryByText(/^Cart/)).toBeNull();
});

test.each([
  [{sellPrice: 12_000}, 'New price, was Rp10.000'],
  [{archived: true}, 'Archived'],
])('flags a restored line after the edit %j', async (fields, expectedText) => {
  const {owner, productIds} = await createTillShop();
  await storeCarts(owner, {active: createCart(owner, productIds.tea)});
  await updateProduct(owner.context, productIds.tea, fields);
  await renderScreen(owner, 'Cashier');

  await pressButton(/Cart · 1 item/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('takes no payment for a line whose unit was removed', async () => {
  const {owner, productIds} = await createTillShop();
  await renderScreen(owner, 'Cashier', {scannedCode: BARCODES.noodleCarton});
  await updateProduct(owner.context, productIds.noodles, {extraUnits: []});

  await pressButton('Pay');

  expect(
    screen.getByText(/Mi Goreng is no longer available/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Confirm')).toBeNull();
});

test('opens a cart of 1,000 lines without rendering them all', async () => {
  const {owner, productIds} = await createTillShop();
  await storeCarts(owner, {active: createCart(owner, productIds.tea, 1000)});
  await renderScreen(owner, 'Cashier');

  await pressButton(/Cart · 1000 items/);

  expect(screen.getByTestId('cart-total')).toHaveTextContent(/Rp10\.000\.000/);
  expect((await screen.findAllByTestId('cart-line')).length).toBeLessThan(50);
});

test('restores the cart after a restart', async () => {
  const {owner} = await createTillShop();
  await renderScreen(owner, 'Cashier');
  await pressButton(/Teh Botol/);
  await waitFor(async () =>
    expect(
      JSON.stringify(await owner.devices.storage.getMany(['persist:root'])),
    ).toContain('Teh Botol'),
  );
  await act(async () => cleanup());

  await renderScreen(owner, 'Cashier');

  expect(await screen.findByText('Cart · 1 item')).toBeOnTheScreen();
});

test('shows how many bundles can be made', async () => {
  const {owner, productIds} = await createTillShop();
  await createProduct(owner.context, {
    name: 'Paket',
    sellPrice: 18_000,
    components: [{productId: productIds.tea, qty: 2000}],
  });
  await renderScreen(owner, 'Cashier');

  expect(await screen.findByRole('button', {name: /Paket/})).toHaveTextContent(
    /make 2/i,
  );
});

test('shows no stock figure or warning while history loads', async () => {
  const {owner, productIds} = await createTillShop();
  await storeCarts(owner, {active: createCart(owner, productIds.tea, 5)});
  jest.spyOn(sessionHooks, 'useIsHistoryLoaded').mockReturnValue(false);
  await renderScreen(owner, 'Cashier');

  await pressButton(/Teh Botol/);

  expect(screen.getByRole('button', {name: /Teh Botol/})).not.toHaveTextContent(
    /5 pcs/,
  );
  expect(screen.queryByText(/Not enough/)).toBeNull();
});

describe('a cashier without grants', () => {
  async function renderCashierTill() {
    const shop = await createTillShop();
    await renderScreen(await shop.addCashierPhone({grants: []}), 'Cashier');
    await screen.findByText('Teh Botol');
  }

  test('cannot type an item', async () => {
    await renderCashierTill();
    expect(screen.queryByLabelText('Custom item')).toBeNull();
  });

  test('is not offered quick add', async () => {
    await renderCashierTill();

    await createScanner()(BARCODES.unknown);

    expect(screen.getByText(/Unknown code/)).toBeOnTheScreen();
    expect(screen.queryByText('Add product')).toBeNull();
  });

  test('has no price or discount control', async () => {
    await renderCashierTill();

    await pressButton(/Teh Botol/);
    await pressButton(/Cart · 1 item/);
    await pressButton(/Edit quantity of Teh Botol/);

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
    expect(screen.queryByText(/Discount|Change the price/)).toBeNull();
  });
});
