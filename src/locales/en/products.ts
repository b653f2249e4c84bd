import type {productsMessages as indonesian} from '../id/products';

export const productsMessages: typeof indonesian = {
  badge: {
    inStock: 'Stock {{qty}}',
    canMake: 'Can make {{qty}}',
    low: 'Only {{qty}} left',
    out: 'Out of stock',
  },
};
