import {
  holdActiveCart,
  MAX_HELD_CART_COUNT,
  removeCarts,
  resumeHeldCart,
  setActiveCart,
} from './held-carts';

const createCart = (saleId, lineCount = 1) => ({
  saleId,
  lines: Array(lineCount).fill({}),
});
const createHeldCart = (name, lineCount = 1) => ({
  name,
  heldAt: 1,
  cart: createCart(name, lineCount),
});

test('drops an emptied cart with its customer', () => {
  expect(
    setActiveCart(
      {active: createCart('a'), held: []},
      {...createCart('a', 0), customerId: 'c1'},
    ),
  ).toEqual({held: []});
});

test('holds the active cart under a name', () => {
  expect(holdActiveCart({active: createCart('a'), held: []}, 'a', 1)).toEqual({
    held: [createHeldCart('a')],
  });
});

test('holds the cart in progress when another is resumed', () => {
  expect(
    resumeHeldCart(
      {active: createCart('a'), held: [createHeldCart('b')]},
      'b',
      'a',
      1,
    ),
  ).toEqual({
    active: createCart('b'),
    activeName: 'b',
    held: [createHeldCart('a')],
  });
});

test('keeps the name of a cart that is held again', () => {
  const carts = {
    active: createCart('a'),
    activeName: 'Meja 4',
    held: [createHeldCart('b')],
  };
  expect(resumeHeldCart(carts, 'b', 'fallback', 1).held[0].name).toBe('Meja 4');
});

test('ignores a second resume of the same cart', () => {
  const carts = resumeHeldCart(
    {held: [createHeldCart('b')]},
    'b',
    'fallback',
    1,
  );
  expect(resumeHeldCart(carts, 'b', 'fallback', 2)).toBe(carts);
});

test.each([
  ['tooManyHeldCarts', Array(MAX_HELD_CART_COUNT).fill(createHeldCart('b'))],
  ['heldCartsTooLarge', [createHeldCart('b', 1000)]],
])('refuses with %s', (code, held) => {
  expect(() =>
    holdActiveCart({active: createCart('a', 1000), held}, 'a', 1),
  ).toThrow(expect.objectContaining({code}));
});

test('removes matching carts, active or held', () => {
  const carts = {
    active: createCart('a'),
    held: [createHeldCart('b'), createHeldCart('c')],
  };
  expect(removeCarts(carts, cart => cart.saleId !== 'c')).toEqual({
    held: [createHeldCart('c')],
  });
});
