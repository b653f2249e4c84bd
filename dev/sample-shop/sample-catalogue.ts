import {ONE_UNIT} from '../../src/domain/arithmetic';
import type {ProductFields} from '../../src/models/product.model';
import {createProduct} from '../../src/services/product.service';
import type {StoreContext} from '../../src/services/store-context';
import {drawSamplePhoto, type PhotoStyle} from './sample-photos';

type SampleProduct = [
  name: string,
  photoStyle: PhotoStyle,
  sellPrice: number,
  cost: number,
  stock: number,
  fields?: Partial<ProductFields>,
];

function createPackUnit(name: string, pieceCount: number, price: number) {
  return {
    extraUnits: [{name, factor: pieceCount * ONE_UNIT, price, barcode: null}],
  };
}

const PRODUCTS_BY_CATEGORY: Record<string, SampleProduct[]> = {
  Sembako: [
    ['Beras Pandan Wangi', ['bag', 'green'], 14_500, 12_600, 150, {unit: 'kg'}],
    ['Telur Ayam', ['produce', 'brown'], 28_000, 25_000, 60, {unit: 'kg'}],
    ['Gula Pasir 1 kg', ['bag', 'yellow'], 17_500, 15_800, 70],
    [
      'Minyak Goreng 1 L',
      ['bottle', 'yellow'],
      19_000,
      16_900,
      72,
      createPackUnit('dus', 12, 218_000),
    ],
    ['Tepung Terigu 1 kg', ['bag', 'blue'], 12_500, 10_700, 50],
    [
      'Mi Goreng Instan',
      ['packet', 'red'],
      3500,
      2800,
      160,
      {
        ...createPackUnit('dus', 40, 125_000),
        quantityPrices: [{minQty: 12 * ONE_UNIT, price: 3200}],
      },
    ],
    [
      'Mi Kuah Soto',
      ['packet', 'green'],
      3300,
      2650,
      120,
      createPackUnit('dus', 40, 118_000),
    ],
  ],
  Minuman: [
    [
      'Air Mineral 600 ml',
      ['bottle', 'blue'],
      3500,
      2300,
      96,
      createPackUnit('dus', 24, 66_000),
    ],
    ['Teh Melati Botol', ['bottle', 'brown'], 5000, 3600, 72],
    [
      'Kopi Susu Saset',
      ['packet', 'brown'],
      2000,
      1450,
      120,
      createPackUnit('renceng', 10, 17_500),
    ],
    ['Susu UHT Cokelat 250 ml', ['box', 'brown'], 7000, 5600, 48],
    ['Teh Celup isi 25', ['box', 'green'], 7500, 5900, 45],
    ['Susu Kental Manis', ['can', 'blue'], 12_500, 10_800, 48],
  ],
  Camilan: [
    ['Roti Tawar', ['box', 'yellow'], 15_000, 12_500, 40],
    ['Keripik Singkong Balado', ['bag', 'red'], 8000, 5500, 50],
    ['Biskuit Kelapa', ['packet', 'yellow'], 10_500, 8600, 48],
    ['Wafer Cokelat', ['can', 'brown'], 2500, 1800, 80],
    ['Kacang Kulit 200 g', ['bag', 'brown'], 13_000, 10_400, 45],
  ],
  Bumbu: [
    ['Kecap Manis 220 ml', ['bottle', 'purple'], 11_000, 9100, 48],
    ['Saus Sambal 135 ml', ['bottle', 'red'], 7500, 6000, 48],
    ['Garam Beryodium 250 g', ['packet', 'blue'], 3000, 2000, 60],
    ['Bawang Merah', ['produce', 'purple'], 38_000, 31_000, 35, {unit: 'kg'}],
  ],
  'Rumah Tangga': [
    ['Sabun Mandi Batang', ['box', 'red'], 4500, 3400, 60],
    [
      'Sampo Saset',
      ['packet', 'purple'],
      1000,
      720,
      144,
      createPackUnit('renceng', 12, 10_500),
    ],
    ['Pasta Gigi 120 g', ['box', 'blue'], 11_500, 9300, 45],
    ['Detergen Bubuk 800 g', ['bag', 'purple'], 21_000, 18_200, 45],
    ['Sabun Cuci Piring 210 ml', ['bottle', 'green'], 5000, 4000, 50],
    ['Gas LPG 3 kg', ['tank', 'green'], 22_000, 19_000, 45, {unit: 'tabung'}],
  ],
};

/** An EAN-13 in the range that is reserved for use inside a shop. */
function createBarcode(index: number): string {
  const digits = `200000000${String(index + 1).padStart(3, '0')}`;
  const weightedSum = [...digits].reduce(
    (sum, digit, position) => sum + Number(digit) * (position % 2 ? 3 : 1),
    0,
  );
  return digits + ((10 - (weightedSum % 10)) % 10);
}

export async function createSampleCatalogue(
  context: StoreContext,
): Promise<void> {
  const idsByName = new Map<string, string>();
  for (const [category, products] of Object.entries(PRODUCTS_BY_CATEGORY)) {
    for (const [name, photoStyle, sellPrice, cost, stock, fields] of products) {
      const codes = {
        sku: `BRG-${String(idsByName.size + 1).padStart(3, '0')}`,
        barcode: createBarcode(idsByName.size),
      };
      const stockFields = {
        trackStock: true,
        openingStock: stock * ONE_UNIT,
        minStock: 12 * ONE_UNIT,
      };
      idsByName.set(
        name,
        await createProduct(context, {
          name,
          category,
          sellPrice,
          cost,
          photo: await drawSamplePhoto(photoStyle),
          ...codes,
          ...stockFields,
          ...fields,
        }),
      );
    }
  }
  const createComponent = (name: string, qty: number) => ({
    productId: idsByName.get(name) ?? '',
    qty,
  });
  await createProduct(context, {
    name: 'Paket Sembako Hemat',
    category: 'Sembako',
    sellPrice: 63_000,
    photo: await drawSamplePhoto(['box', 'purple']),
    components: [
      createComponent('Beras Pandan Wangi', 2 * ONE_UNIT),
      createComponent('Gula Pasir 1 kg', ONE_UNIT),
      createComponent('Minyak Goreng 1 L', ONE_UNIT),
    ],
  });
  await createProduct(context, {
    name: 'Isi Ulang Galon',
    category: 'Jasa',
    sellPrice: 6000,
    cost: 2500,
    unit: 'galon',
    photo: await drawSamplePhoto(['tank', 'blue']),
  });
}
