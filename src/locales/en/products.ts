import type {productsMessages as indonesian} from '../id/products';

export const productsMessages: typeof indonesian = {};
