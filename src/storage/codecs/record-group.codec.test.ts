import {ListPage} from '../list-page';
import {GROUPS} from '../record-groups';

// Never edit this page: phones hold their records in its layout. No two amounts are equal.
const STORED_PAGE = [
  '[6,5000,4,0,{"at":4000,"id":"sale0"}]',
  '{"unit":"pcs","discount":100,"tracked":true}',
  '["product1","Teh",5000,0]',
  '{"methodId":"cash"}',
  '{"customerId":null,"customerName":null}',
  '{"name":"Toko"}',
  '{"kind":"sale","version":1}',
  '25["sale1",[[7,[[2000,1]],9900,900,990,9990,10,[[10000,2]],20000,3,4,5]]]',
].join('\x1e');

test('a page in the released layout decodes to its sale', () => {
  expect(ListPage.parse(STORED_PAGE, GROUPS.sales).getRow(0).records).toEqual([
    {
      kind: 'sale',
      version: 1,
      at: 5025,
      id: 'sale1',
      sequence: 7,
      store: {name: 'Toko'},
      customerId: null,
      customerName: null,
      lines: [
        {
          productId: 'product1',
          name: 'Teh',
          unit: 'pcs',
          qty: 2000,
          price: 5000,
          discount: 100,
          tracked: true,
        },
      ],
      subtotal: 9900,
      discount: 900,
      tax: 990,
      total: 9990,
      rounding: 10,
      payments: [{methodId: 'cash', amount: 10_000}],
      tendered: 20_000,
    },
  ]);
});
