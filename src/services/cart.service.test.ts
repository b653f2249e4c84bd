import fc from 'fast-check';
import {createLocalPhone, createLocalShop} from '../../test/support/local-shop';
import {BARCODES, createTillProducts} from '../../test/support/till-products';
import {addItem, createCartItem} from '../domain/cart';
import {LIMITS} from '../models/limits';
import {
  checkOutCart,
  isCartSold,
  priceCart,
  readCreditStatus,
} from './cart.service';
import {findByCode} from './catalogue.service';
import {getCustomer, saveCustomer} from './customer.service';
import {getProduct, getStockLevel, updateProduct} from './product.service';
import {updateSettings} from './settings.service';

function createCart(context, items, fields = {}) {
  return items.reduce(addItem, {
    saleId: context.createId(),
    lines: [],
    ...fields,
  });
}

function scanItem(context, code, fields = {}) {
  const [{product, extraUnit}] = findByCode(context, code);
  return {...createCartItem(product, extraUnit), ...fields};
}

function payExactCash(context, cart) {
  const pricedCart = priceCart(context, cart);
  return checkOutCart(context, pricedCart, {
    tenders: [{methodId: 'cash', amount: pricedCart.total}],
  });
}

async function createTill() {
  const context = await createLocalShop();
  return {context, productIds: await createTillProducts(context)};
}

test('takes pieces and cartons from one stock', async () => {
  const {context, productIds} = await createTill();
  const cart = createCart(context, [
    scanItem(context, BARCODES.noodles, {qty: 3000}),
    scanItem(context, BARCODES.noodleCarton),
  ]);

  await payExactCash(context, cart);
  await context.view.flush();

  expect(getStockLevel(context, productIds.noodles)).toBe(37_000);
});

test('finds a product by its SKU when no barcode matches', async () => {
  const {context, productIds} = await createTill();
  expect(scanItem(context, 'kp-01').productId).toBe(productIds.coffee);
});

test('needs no grant for a quantity price', async () => {
  const {context} = await createTill();
  const cashier = {...context, access: {role: 'cashier', grants: []}};
  const sale = await payExactCash(
    cashier,
    createCart(context, [scanItem(context, BARCODES.noodles, {qty: 12_000})]),
  );
  expect(sale.total).toBe(38_400);
});

test('needs a grant for a changed price', async () => {
  const {context} = await createTill();
  const cashier = {...context, access: {role: 'cashier', grants: []}};
  const cart = createCart(context, [
    scanItem(context, BARCODES.tea, {changedPrice: 9000}),
  ]);
  await expect(payExactCash(cashier, cart)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('refuses a cart whose unit was removed', async () => {
  const {context, productIds} = await createTill();
  const cart = createCart(context, [scanItem(context, BARCODES.noodleCarton)]);
  await updateProduct(context, productIds.noodles, {extraUnits: []});
  await expect(payExactCash(context, cart)).rejects.toMatchObject({
    code: 'cartLineUnavailable',
  });
});

test('sells a cart of 1,000 lines', async () => {
  const {context} = await createTill();
  const items = Array.from({length: LIMITS.lineCount}, (_, index) =>
    scanItem(context, BARCODES.tea, {note: `#${index}`}),
  );
  expect((await payExactCash(context, createCart(context, items))).total).toBe(
    10_000_000,
  );
});

test('recognises a sold cart after a kill that preceded the fold', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  await createTillProducts(context);
  const cart = createCart(context, [scanItem(context, BARCODES.tea)]);
  await payExactCash(context, cart);

  const restartedPhone = await createLocalPhone({
    storage: phone.storage,
    clock: phone.clock,
  });

  expect(isCartSold(await restartedPhone.openStore(), cart)).toBe(true);
});

test('counts the previous sale against the credit limit', async () => {
  const {context} = await createTill();
  const customerId = await saveCustomer(context, {
    name: 'Sari',
    creditLimit: 15_000,
  });
  const cart = createCart(context, [scanItem(context, BARCODES.tea)], {
    customerId,
  });
  await checkOutCart(context, priceCart(context, cart), {tenders: []});

  expect(
    await readCreditStatus(context, getCustomer(context, customerId), 7250),
  ).toEqual({
    currentDebt: 10_000,
    totalDebt: 17_250,
    excess: 2250,
  });
});

test('records the totals that the cart showed, for any cart', async () => {
  const {context, productIds} = await createTill();
  const createOptional = arbitrary =>
    fc.option(arbitrary, {nil: undefined, freq: 2});
  const discount = createOptional(
    fc.oneof(
      fc.record({type: fc.constant('amount'), amount: fc.nat(200_000)}),
      fc.record({type: fc.constant('percent'), rate: fc.nat(10_000)}),
    ),
  );
  const baseItems = [
    ...Object.values(productIds).map(id =>
      createCartItem(getProduct(context, id)),
    ),
    scanItem(context, BARCODES.noodleCarton),
    {productId: null, name: 'Es batu', unit: '', initialPrice: 1500},
  ];
  const itemFields = fc.record({
    qty: fc.integer({min: 1, max: 30_000}),
    changedPrice: createOptional(fc.integer({min: 1, max: 50_000})),
    fixedAmount: createOptional(fc.integer({min: 100, max: 90_000})),
    discount,
  });
  const item = fc
    .tuple(fc.constantFrom(...baseItems), itemFields)
    .map(([base, fields]) => ({...base, ...fields}));
  const taxSettings = fc.record({
    taxRate: fc.nat(2500),
    taxIncluded: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(item, {minLength: 1}),
      discount,
      taxSettings,
      async (items, saleDiscount, settings) => {
        await updateSettings(context, settings);
        const cart = createCart(context, items, {discount: saleDiscount});
        const shown = priceCart(context, cart);
        const restoredCart = JSON.parse(JSON.stringify(cart));

        expect(await payExactCash(context, restoredCart)).toMatchObject({
          subtotal: shown.subtotal,
          discount: shown.discount,
          tax: shown.tax,
          total: shown.total,
        });
      },
    ),
    {seed: 1, numRuns: 100},
  );
});
