import {createProduct} from '../../src/services/product.service';

export const BARCODES = {
  tea: '8991002101234',
  coffee: '8991002105678',
  noodles: '089686010947',
  noodleCarton: '18968601094704',
  unknown: '8990000000017',
};

export const QRIS_PAYLOAD =
  '00020101021151440014ID.CO.QRIS.WWW0215ID00000000000000303UMI5204541153033605802ID5911TOKO CONTOH6007JAKARTA63041132';

const TILL_PRODUCTS = {
  tea: {
    name: 'Teh Botol',
    category: 'Minuman',
    sellPrice: 10_000,
    barcode: BARCODES.tea,
    trackStock: true,
    openingStock: 5000,
  },
  coffee: {
    name: 'Kopi Susu',
    category: 'Minuman',
    sellPrice: 7250,
    barcode: BARCODES.coffee,
    sku: 'KP-01',
  },
  noodles: {
    name: 'Mi Goreng',
    category: 'Makanan',
    sellPrice: 3500,
    barcode: BARCODES.noodles,
    trackStock: true,
    openingStock: 80_000,
    extraUnits: [
      {
        name: 'dus',
        factor: 40_000,
        price: 125_000,
        barcode: BARCODES.noodleCarton,
      },
    ],
    quantityPrices: [{minQty: 12_000, price: 3200}],
  },
  rice: {
    name: 'Beras',
    category: 'Sembako',
    unit: 'kg',
    sellPrice: 13_500,
    trackStock: true,
    openingStock: 50_000,
  },
};

/** Creates TILL_PRODUCTS and returns their ids under the same keys. */
export async function createTillProducts(context) {
  const productIds = {};
  for (const [key, fields] of Object.entries(TILL_PRODUCTS)) {
    productIds[key] = await createProduct(context, fields);
  }
  return productIds as Record<keyof typeof TILL_PRODUCTS, string>;
}
