import {createLocalShop} from '../../test/support/local-shop';
import {
  getSupplierDebt,
  saveSupplier,
  searchSuppliers,
} from './supplier.service';

test.each(['makmur', '081234', '+62812', 'pasar induk'])(
  'a supplier is found by "%s"',
  async query => {
    const context = await createLocalShop();
    await saveSupplier(context, {
      name: 'Grosir Makmur',
      phone: '+6281234567890',
      address: 'Pasar Induk',
    });
    await saveSupplier(context, {name: 'Agen Telur'});

    expect(searchSuppliers(context, query)).toMatchObject([
      {name: 'Grosir Makmur'},
    ]);
  },
);

test('the suppliers grant does not reveal what is owed', async () => {
  const context = await createLocalShop({
    role: 'cashier',
    grants: ['suppliers'],
  });
  const supplierId = await saveSupplier(context, {name: 'Agen Telur'});

  expect(() => getSupplierDebt(context, supplierId)).toThrow(
    'lacks permission owner',
  );
});
