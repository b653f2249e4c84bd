import {DEFAULT_PRODUCT} from '../models/product.model';
import {findStockShortages} from './cart-stock';

const TABLES = {
  products: new Map([
    ['egg', {...DEFAULT_PRODUCT, trackStock: true}],
    ['delivery', DEFAULT_PRODUCT],
    [
      'bundle',
      {
        ...DEFAULT_PRODUCT,
        components: [
          {productId: 'egg', qty: 2000},
          {productId: 'delivery', qty: 1000},
        ],
      },
    ],
  ]),
  stockLevels: new Map([['egg', 5000]]),
};

test.each([
  ['the whole stock', {egg: 5000}, []],
  ['more than the stock', {egg: 5001}, ['egg']],
  ['an untracked product', {delivery: 9000}, []],
  ['more bundles than the components make', {bundle: 3000}, ['bundle']],
  [
    'a component both alone and in bundles',
    {egg: 2000, bundle: 2000},
    ['egg', 'bundle'],
  ],
])('finds the shortages when selling %s', (_, quantities, expectedIds) => {
  expect([
    ...findStockShortages(new Map(Object.entries(quantities)), TABLES),
  ]).toEqual(expectedIds);
});
