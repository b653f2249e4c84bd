import fc from 'fast-check';
import {createLocalPhone} from '../../test/support/local-shop';
import {DEFAULT_PRODUCT} from '../models/product.model';
import {PRODUCT_LAYOUT} from '../storage/product-layout';
import {DEFAULT_PAGE_SIZE} from '../storage/read-page';
import {ACTIVE_INDEXES} from './catalogue-indexes';
import {
  preloadCatalogue,
  scheduleCataloguePreload,
} from './catalogue-preload.service';
import {
  findByCode,
  isPhotoCatalogue,
  listCategories,
  listFirstProducts,
  searchArchivedProducts,
  searchProducts,
} from './catalogue.service';
import {
  archiveProduct,
  findProduct,
  getProduct,
  updateProduct,
} from './product.service';
import {commitRecords, createPatches} from './records';

const SEEDED = {seed: 1, numRuns: 25};
const CODES = ['8991234567891', '012345678905', 'abc'];

const codeArbitrary = fc.constantFrom(null, ...CODES);
// Short texts collide, and these characters need escaping or normalizing.
const textArbitrary = fc
  .array(fc.constantFrom(...'aAé "\\\t\n\x1e\x1f😀'), {
    minLength: 1,
    maxLength: 2,
  })
  .map(characters => characters.join(''));
const fieldsArbitrary = fc.record({
  name: textArbitrary,
  sku: codeArbitrary,
  barcode: codeArbitrary,
  category: fc.option(textArbitrary),
  archived: fc.boolean(),
  extraUnits: fc.array(
    codeArbitrary.map(barcode => ({
      name: 'dus',
      factor: 2000,
      price: 1,
      barcode,
    })),
    {maxLength: 2},
  ),
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function addProducts(context, products) {
  const ids = products.map(() => context.createId());
  await commitRecords(
    context,
    ids.flatMap((id, index) =>
      createPatches(
        context,
        'product',
        {...DEFAULT_PRODUCT, id},
        products[index],
      ),
    ),
  );
  return ids;
}

async function createShop(products) {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  return {
    context,
    ids: await addProducts(context, products),
    restartPhone: async () =>
      (await createLocalPhone({storage: phone.storage})).openStore(),
  };
}

function generateProducts(length) {
  return Array.from({length}, (_, index) => ({name: `Produk ${index}`}));
}

function readIndexes(context) {
  return {
    active: searchProducts(context, ''),
    hits: searchProducts(context, 'a'),
    archived: searchArchivedProducts(context, ''),
    matchIds: CODES.map(code =>
      findByCode(context, code)
        .map(match => match.product.id)
        .sort(),
    ),
  };
}

describe('after a start', () => {
  test('the first page equals that of an empty search', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fieldsArbitrary, {maxLength: 200, size: 'max'}),
        async products => {
          const {context, restartPhone} = await createShop(products);
          expect(listFirstProducts(await restartPhone())).toEqual(
            searchProducts(context, '').slice(0, DEFAULT_PAGE_SIZE),
          );
        },
      ),
      SEEDED,
    ));

  test("the till's first screen parses only its page of products", async () => {
    const shop = await createShop(generateProducts(300));
    const unpackValue = jest.spyOn(PRODUCT_LAYOUT, 'unpackValue');
    const context = await shop.restartPhone();
    listCategories(context);
    isPhotoCatalogue(context);
    listFirstProducts(context);
    expect(unpackValue).toHaveBeenCalledTimes(DEFAULT_PAGE_SIZE);
  });

  test('a read by id parses one product', async () => {
    const {ids, restartPhone} = await createShop(generateProducts(300));
    const unpackValue = jest.spyOn(PRODUCT_LAYOUT, 'unpackValue');
    getProduct(await restartPhone(), ids[7]);
    expect(unpackValue).toHaveBeenCalledTimes(1);
  });

  test('every product is found by id', async () => {
    const products = generateProducts(300);
    const {ids, restartPhone} = await createShop(products);
    const context = await restartPhone();
    expect(ids.map(id => getProduct(context, id))).toMatchObject(products);
  });

  test('an unknown id is not found', async () => {
    const shop = await createShop(generateProducts(300));
    expect(findProduct(await shop.restartPhone(), 'missing')).toBeUndefined();
  });

  test('a product is the same object before and after the preload', async () => {
    const shop = await createShop(generateProducts(3));
    const context = await shop.restartPhone();
    const [product] = listFirstProducts(context);
    await preloadCatalogue(context);
    expect(listFirstProducts(context)[0]).toBe(product);
  });

  test('the first page shows an edit', async () => {
    const {ids, restartPhone} = await createShop(generateProducts(40));
    const context = await restartPhone();
    listFirstProducts(context);
    await updateProduct(context, ids[9], {name: 'Air'});
    expect(listFirstProducts(context)[0].name).toBe('Air');
  });
});

test('indexes that followed edits equal indexes that are built anew', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fieldsArbitrary, {minLength: 1}),
      fc.array(fc.tuple(fc.nat(), fieldsArbitrary)),
      async (products, edits) => {
        const {context, ids, restartPhone} = await createShop(products);
        for (const [index, fields] of edits) {
          readIndexes(context);
          await updateProduct(context, ids[index % ids.length], fields);
        }
        expect(readIndexes(context)).toEqual(readIndexes(await restartPhone()));
      },
    ),
    SEEDED,
  ));

test('an edit does not rebuild the search index', async () => {
  const {context, ids} = await createShop(generateProducts(3));
  await preloadCatalogue(context);
  const createIndex = jest.spyOn(ACTIVE_INDEXES.search, 'createIndex');
  await updateProduct(context, ids[0], {name: 'Air'});
  searchProducts(context, 'air');
  expect(createIndex).not.toHaveBeenCalled();
});

test('a search finds the products of a bulk change', async () => {
  const {context} = await createShop([{name: 'Air'}]);
  await preloadCatalogue(context);
  await addProducts(context, generateProducts(50));
  expect(searchProducts(context, 'produk')).toHaveLength(50);
});

test('a scheduled preload builds the indexes again after a bulk change', async () => {
  const {context} = await createShop([{name: 'Air'}]);
  jest.useFakeTimers();
  scheduleCataloguePreload(context);
  await jest.runAllTimersAsync();
  const createIndex = jest.spyOn(ACTIVE_INDEXES.barcode, 'createIndex');
  await addProducts(context, generateProducts(50));
  await jest.runAllTimersAsync();
  expect(createIndex).toHaveBeenCalledTimes(1);
});

test('a category is listed while it has an active product', async () => {
  const {context, ids} = await createShop([
    {name: 'Teh', category: 'Minuman'},
    {name: 'Kopi', category: 'Minuman'},
    {name: 'Beras', category: 'Sembako'},
    {name: 'Garam', category: 'bumbu'},
  ]);
  await archiveProduct(context, ids[0]);
  await archiveProduct(context, ids[2]);
  expect(listCategories(context)).toEqual(['bumbu', 'Minuman']);
});

test.each([
  [false, false],
  [true, true],
])(
  'with one photo and another product with archived=%s, isPhotoCatalogue is %s',
  async (archived, expected) => {
    const {context} = await createShop([
      {name: 'Teh', photoId: 'photo1'},
      {name: 'Kopi', archived},
    ]);
    expect(isPhotoCatalogue(context)).toBe(expected);
  },
);
