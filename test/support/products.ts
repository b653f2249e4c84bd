import {createProduct} from '../../src/services/product.service';

/** Creates a product with tracked stock: by default 10 pcs that cost 1,000 and sell at 2,500. */
export function createStockedProduct(context, fields = {}): Promise<string> {
  return createProduct(context, {
    name: 'Gula Pasir',
    sellPrice: 2500,
    cost: 1000,
    trackStock: true,
    openingStock: 10_000,
    ...fields,
  });
}

export const CARTON_OF_40 = {
  name: 'dus',
  factor: 40_000,
  price: 125_000,
  barcode: '18991002101010',
};
