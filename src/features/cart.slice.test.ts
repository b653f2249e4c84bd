import {cartSlice, getCartKey, removeUserCarts} from './cart.slice';

test("removing a user's carts covers every store and no other user", () => {
  const carts = {active: {lines: []}, held: []};
  const otherKey = getCartKey('user12', 'store1');
  const state = {
    [getCartKey('user1', 'store1')]: carts,
    [getCartKey('user1', 'store2')]: carts,
    [otherKey]: carts,
  };
  expect(cartSlice.reducer(state, removeUserCarts('user1'))).toEqual({
    [otherKey]: carts,
  });
});
