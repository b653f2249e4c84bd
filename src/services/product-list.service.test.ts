import {createLocalShop} from '../../test/support/local-shop';
import {CARTON_OF_40, createStockedProduct} from '../../test/support/products';
import {findCodeConflict, listProducts} from './product-list.service';

let context;
let noodlesId;

beforeAll(async () => {
  context = await createLocalShop();
  noodlesId = await createStockedProduct(context, {
    name: 'Mi',
    sku: 'MI-1',
    barcode: '089686010947',
    category: 'Makanan',
    extraUnits: [CARTON_OF_40],
  });
  await createStockedProduct(context, {name: 'Teh', minStock: 20_000});
  await createStockedProduct(context, {name: 'Kopi', openingStock: 0});
  await createStockedProduct(context, {name: 'Antar', trackStock: false});
  await createStockedProduct(context, {
    name: 'Lama',
    sku: 'OLD',
    archived: true,
  });
  await createStockedProduct(context, {
    name: 'Paket',
    components: [{productId: noodlesId, qty: 1000}],
  });
});

test.each([
  [{}, ['Antar', 'Kopi', 'Mi', 'Paket', 'Teh']],
  [{filter: 'low'}, ['Teh']],
  [{filter: 'out'}, ['Kopi']],
  [{filter: 'bundles'}, ['Paket']],
  [{filter: 'services'}, ['Antar']],
  [{filter: 'archived'}, ['Lama']],
  [{category: 'Makanan'}, ['Mi']],
  [{text: '0089686010947'}, ['Mi']],
  [{text: CARTON_OF_40.barcode}, ['Mi']],
])('the query %j lists %j', (query, expected) => {
  expect(listProducts(context, query).map(product => product.name)).toEqual(
    expected,
  );
});

test.each([
  ['sku', 'mi-1', 'Mi'],
  ['sku', 'OLD', 'Lama'],
  ['barcode', '00089686010947', 'Mi'],
  ['barcode', CARTON_OF_40.barcode, 'Mi'],
  ['barcode', 'MI-1', undefined],
])('the %s %s conflicts with %s', (type, code, expected) => {
  expect(findCodeConflict(context, type, code)?.name).toBe(expected);
});

test('a product does not conflict with itself', () => {
  expect(findCodeConflict(context, 'sku', 'MI-1', noodlesId)).toBeUndefined();
});
