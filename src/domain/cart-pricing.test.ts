import {LIMITS} from '../models/limits';
import {DEFAULT_PRODUCT} from '../models/product.model';
import {createCartItem} from './cart';
import {calculateCartTotals} from './cart-pricing';

const CARTON = {name: 'dus', factor: 40_000, price: 125_000, barcode: null};
const NOODLES = {
  ...DEFAULT_PRODUCT,
  id: 'noodles',
  name: 'Mi',
  sellPrice: 3500,
  extraUnits: [CARTON],
  quantityPrices: [
    {minQty: 24_000, price: 3000},
    {minQty: 12_000, price: 3200},
  ],
};
const RICE = {
  ...DEFAULT_PRODUCT,
  id: 'rice',
  name: 'Beras',
  unit: 'kg',
  sellPrice: 13_500,
  taxExempt: true,
};
const PIECE_ITEM = createCartItem(NOODLES);
const CARTON_ITEM = createCartItem(NOODLES, CARTON);
const RICE_ITEM = createCartItem(RICE);

function priceItems(
  items,
  {products = [NOODLES, RICE], taxRate = 0, discount = undefined} = {},
) {
  return calculateCartTotals(
    {
      saleId: 'sale1',
      discount,
      lines: items.map((item, id) => ({...item, id})),
    },
    new Map(products.map(product => [product.id, product])),
    {taxRate, taxIncluded: false},
  );
}

describe('quantity prices', () => {
  test.each([
    [11_999, 3500],
    [12_000, 3200],
    [24_000, 3000],
  ])('qty=%i costs %i a piece', (qty, price) => {
    expect(priceItems([{...PIECE_ITEM, qty}]).lines[0]).toMatchObject({
      price,
      listPrice: undefined,
    });
  });

  test('counts every base-unit line of the product', () => {
    const {lines} = priceItems([
      {...PIECE_ITEM, qty: 10_000},
      {...PIECE_ITEM, qty: 2000, note: 'pedas'},
    ]);
    expect(lines.map(line => line.price)).toEqual([3200, 3200]);
  });

  test('does not count cartons', () => {
    expect(priceItems([{...PIECE_ITEM, qty: 3000}, CARTON_ITEM]).total).toBe(
      135_500,
    );
  });

  test('yields to a changed price, and is recorded as the list price', () => {
    expect(
      priceItems([{...PIECE_ITEM, qty: 12_000, changedPrice: 3100}]).lines[0],
    ).toMatchObject({price: 3100, listPrice: 3200});
  });
});

describe('selling by money', () => {
  test('rings exactly the amount', () => {
    expect(priceItems([{...RICE_ITEM, fixedAmount: 10_000}])).toMatchObject({
      total: 10_000,
      lines: [{qty: 741}],
    });
  });

  test('uses a quantity price that the amount reaches', () => {
    expect(
      priceItems([{...PIECE_ITEM, fixedAmount: 38_400}]).lines[0],
    ).toMatchObject({qty: 12_000, price: 3200});
  });

  test('changes the weight, not the amount, after a new price', () => {
    const totals = priceItems([{...RICE_ITEM, fixedAmount: 10_000}], {
      products: [{...RICE, sellPrice: 20_000}],
    });
    expect(totals).toMatchObject({total: 10_000, lines: [{qty: 500}]});
  });
});

describe('a catalogue change after a line was added', () => {
  test('applies and flags a new price', () => {
    expect(
      priceItems([PIECE_ITEM], {products: [{...NOODLES, sellPrice: 4000}]})
        .lines[0],
    ).toMatchObject({
      price: 4000,
      catalogueChange: 'repriced',
    });
  });

  test('flags an archived product and keeps its price', () => {
    expect(
      priceItems([PIECE_ITEM], {products: [{...NOODLES, archived: true}]})
        .lines[0],
    ).toMatchObject({
      price: 3500,
      catalogueChange: 'archived',
    });
  });

  test.each([
    ['its product is missing', PIECE_ITEM, []],
    ['its unit is removed', CARTON_ITEM, [{...NOODLES, extraUnits: []}]],
    [
      'its amount would overflow',
      {...RICE_ITEM, qty: LIMITS.quantity},
      [{...RICE, sellPrice: LIMITS.money}],
    ],
    [
      'it is sold by money at price 0',
      {...RICE_ITEM, fixedAmount: 10_000},
      [{...RICE, sellPrice: 0}],
    ],
  ])('makes a line unavailable when %s', (_, item, products) => {
    expect(priceItems([item], {products}).lines[0].catalogueChange).toBe(
      'unavailable',
    );
  });
});

test('taxes what is not exempt, after the sale discount', () => {
  const totals = priceItems([CARTON_ITEM, RICE_ITEM], {
    taxRate: 1100,
    discount: {type: 'percent', rate: 1000},
  });
  expect(totals).toMatchObject({
    subtotal: 138_500,
    discount: 13_850,
    tax: 12_375,
    total: 137_025,
  });
});
