import fc from 'fast-check';
import {LIMITS} from '../models/limits';
import {DEFAULT_PRODUCT} from '../models/product.model';
import {
  addItem,
  createCartItem,
  removeLine,
  setLineQuantity,
  sumProductQuantities,
} from './cart';

const CARTON = {name: 'dus', factor: 40_000, price: 125_000, barcode: null};
const EMPTY_CART = {saleId: 'sale1', lines: []};

function createItem(id, fields = {}, extraUnit = undefined) {
  return {
    ...createCartItem(
      {...DEFAULT_PRODUCT, id, name: id, sellPrice: 3500},
      extraUnit,
    ),
    ...fields,
  };
}

const createCart = items => items.reduce(addItem, EMPTY_CART);
const createFullCart = () =>
  createCart(
    Array.from({length: LIMITS.lineCount}, (_, index) =>
      createItem(`p${index}`),
    ),
  );

test('adds a repeated product to its line', () => {
  expect(
    createCart([createItem('a'), createItem('b'), createItem('a')]).lines,
  ).toMatchObject([
    {productId: 'a', qty: 2000},
    {productId: 'b', qty: 1000},
  ]);
});

test.each([
  ['another unit', createItem('a', {}, CARTON)],
  ['a changed price', createItem('a', {changedPrice: 0})],
  ['a fixed amount', createItem('a', {fixedAmount: 3500})],
  ['a discount', createItem('a', {discount: {type: 'amount', amount: 100}})],
  ['a note', createItem('a', {note: 'pedas'})],
])('does not add to a line with %s', (_, item) => {
  expect(createCart([item, createItem('a')]).lines).toHaveLength(2);
});

test('keeps typed items on separate lines', () => {
  const typedItem = createItem('a', {productId: null});
  expect(createCart([typedItem, typedItem]).lines).toHaveLength(2);
});

test('refuses line 1,001', () => {
  expect(() => addItem(createFullCart(), createItem('extra'))).toThrow(
    expect.objectContaining({code: 'cartFull'}),
  );
});

test('still raises a quantity in a full cart', () => {
  expect(addItem(createFullCart(), createItem('p0')).lines[0].qty).toBe(2000);
});

test.each([
  ['amount', createItem('a', {qty: 2000, changedPrice: LIMITS.money})],
  [
    'base quantity',
    createItem('a', {qty: LIMITS.quantity, changedPrice: 0}, CARTON),
  ],
])('refuses a line whose %s exceeds the limit', (_, item) => {
  expect(() => addItem(EMPTY_CART, item)).toThrow(
    expect.objectContaining({code: 'cartLineTooLarge'}),
  );
});

test('removes a line at quantity 0', () => {
  const cart = createCart([createItem('a')]);
  expect(setLineQuantity(cart, cart.lines[0], 0).lines).toEqual([]);
});

test('drops the fixed amount when the quantity is changed', () => {
  const cart = createCart([createItem('a', {fixedAmount: 3500})]);
  expect(
    setLineQuantity(cart, cart.lines[0], 2000).lines[0].fixedAmount,
  ).toBeUndefined();
});

test('sums pieces and cartons in base units', () => {
  const {lines} = createCart([
    createItem('a', {qty: 3000}),
    createItem('a', {}, CARTON),
  ]);
  expect(sumProductQuantities(lines).get('a')).toBe(43_000);
});

test('keeps line ids unique through any additions and removals', () => {
  const steps = fc.array(
    fc.record({isRemoval: fc.boolean(), index: fc.nat(8)}),
    {size: 'medium'},
  );
  fc.assert(
    fc.property(steps, operations => {
      const {lines} = operations.reduce(
        (cart, {isRemoval, index}) =>
          isRemoval
            ? removeLine(cart, index)
            : addItem(cart, createItem(`p${index}`)),
        EMPTY_CART,
      );
      expect(new Set(lines.map(line => line.id)).size).toBe(lines.length);
    }),
    {seed: 1},
  );
});
