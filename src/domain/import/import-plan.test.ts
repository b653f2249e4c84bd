import {createProduct, planFile} from '../../../test/import/preview-file';

const HEADER = 'name,sellPrice,sku,barcode,stockQty,costPrice,trackStock';

function planLines(lines, catalogue = [], options = {}) {
  return planFile([HEADER, ...lines].join('\n'), {catalogue, ...options});
}

async function listMatchedIds(lines, catalogue) {
  return (await planLines(lines, catalogue)).map(row => row.product?.id);
}

const tea = createProduct({
  id: 'tea',
  name: 'Teh',
  sellPrice: 3000,
  sku: 'T-1',
  barcode: '089686010947',
});

describe('matching', () => {
  test.each([
    ['its SKU in any case', 'Teh Baru,3500,t-1', 'tea'],
    ['its barcode, with no SKU', 'Teh Baru,3500,,0089686010947', 'tea'],
    ['its name, with no code', 'TEH,3500', 'tea'],
    ['another SKU', 'Teh,3500,T-2,089686010947', undefined],
    ['another barcode', 'Teh,3500,,8992761111113', undefined],
    ['a longer name', 'Teh Manis,3500', undefined],
  ])('a row with %s (%s) matches %s', async (_name, line, expectedId) => {
    expect(await listMatchedIds([line], [tea])).toEqual([expectedId]);
  });

  test('a SKU takes its product before an earlier row can by name', async () => {
    expect(await listMatchedIds(['Teh,1000', 'Teh,3000,T-1'], [tea])).toEqual([
      undefined,
      'tea',
    ]);
  });

  test('rows that share a name or a barcode stay separate products', async () => {
    const plan = await planLines([
      'Teh,3000',
      'Teh,5000',
      'A,100,,123',
      'B,200,,123',
    ]);
    expect(plan.map(row => row.status)).toEqual(['new', 'new', 'new', 'new']);
  });

  test('products that share a name pair with their own rows in any order', async () => {
    const catalogue = [
      createProduct({id: 'a', sellPrice: 3000}),
      createProduct({id: 'b', sellPrice: 5000}),
    ];
    expect(await listMatchedIds(['Teh,5500', 'Teh,3000'], catalogue)).toEqual([
      'b',
      'a',
    ]);
  });

  test('products that share a barcode pair by name', async () => {
    const catalogue = [
      createProduct({id: 'a', name: 'Merah', barcode: '123'}),
      createProduct({id: 'b', name: 'Biru', barcode: '123'}),
    ];
    expect(
      await listMatchedIds(['Biru,100,,123', 'Merah,100,,123'], catalogue),
    ).toEqual(['b', 'a']);
  });

  test('an active product is preferred to an archived one', async () => {
    const catalogue = [{...tea, id: 'archived', archived: true}, tea];
    expect(await listMatchedIds(['Teh,3000,T-1'], catalogue)).toEqual(['tea']);
  });
});

describe('errors', () => {
  test('a new product needs a name and a price', async () => {
    const plan = await planLines([',3000', 'Teh,']);
    expect(plan.map(row => row.errors)).toEqual([
      [{code: 'required', field: 'name'}],
      [{code: 'required', field: 'sellPrice'}],
    ]);
  });

  test('a repeated SKU names the row that has it first', async () => {
    const plan = await planLines(['Teh,3000,T-1', 'Kopi,4000,t-1']);
    expect(plan).toMatchObject([
      {status: 'new'},
      {
        status: 'invalid',
        errors: [{code: 'skuRepeated', params: {rowNumber: 2}}],
      },
    ]);
  });
});

describe('a new product', () => {
  test('tracks stock when its row has a quantity', async () => {
    const [row] = await planLines(['Teh,3000,,,5,2000']);
    expect(row.changes).toEqual({
      fields: {name: 'Teh', sellPrice: 3000, trackStock: true},
      stockQty: 5000,
      costPrice: 2000,
    });
  });

  test('has no stock when its row switches tracking off', async () => {
    const [row] = await planLines(['Teh,3000,,,0,,No']);
    expect(row.changes).toEqual({
      fields: {name: 'Teh', sellPrice: 3000, trackStock: false},
    });
  });
});

describe('an existing product', () => {
  const line = 'Teh,3000,T-1,,5,2000';

  test('gets only the fields that differ', async () => {
    const [row] = await planLines(['Teh,3500,t-1,0089686010947'], [tea]);
    expect(row.changes).toEqual({fields: {sellPrice: 3500}});
  });

  test('keeps the fields whose cells are empty', async () => {
    const [row] = await planLines([',,T-1'], [tea]);
    expect(row.status).toBe('unchanged');
  });

  test('keeps its stock and cost by default', async () => {
    const [row] = await planLines([line], [tea]);
    expect(row.changes).toEqual({fields: {}});
  });

  test('takes the stock with updateStock', async () => {
    const [row] = await planLines([line], [tea], {updateStock: true});
    expect(row.changes).toEqual({fields: {trackStock: true}, stockQty: 5000});
  });

  test('takes the cost with updateCost', async () => {
    const [row] = await planLines([line], [tea], {updateCost: true});
    expect(row.changes).toEqual({fields: {}, costPrice: 2000});
  });

  test('takes neither when it is a bundle', async () => {
    const bundle = {...tea, components: [{productId: 'sugar', qty: 1000}]};
    const [row] = await planLines([line], [bundle], {
      updateStock: true,
      updateCost: true,
    });
    expect(row.status).toBe('unchanged');
  });

  test('is restored when it was archived', async () => {
    const [row] = await planLines([line], [{...tea, archived: true}]);
    expect(row.changes).toEqual({fields: {archived: false}});
  });
});
