import {createLocalPhone} from '../../test/support/local-shop';
import {saveCustomer} from '../services/customer.service';
import {listOpenDebts, writeOffCustomerDebts} from '../services/debt.service';
import {commitRecords, createEnvelope} from '../services/records';

const MAX_VALUE_LENGTH = 500_000;
const PRODUCT_ID_LENGTH = 40;

test('opening stock of 10,000 products on one day keeps every value under 500 kB', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  for (let movementIndex = 0; movementIndex < 10; movementIndex++) {
    const lines = Array.from({length: 1000}, () => ({
      productId: context.createId().padStart(PRODUCT_ID_LENGTH, '0'),
      qty: 120_000,
    }));
    await commitRecords(context, [
      {
        ...createEnvelope(context),
        kind: 'stockMovement',
        type: 'opening',
        lines,
      },
    ]);
  }
  const oversizedKeys = [...phone.storage.entries]
    .filter(([, value]) => value.length > MAX_VALUE_LENGTH)
    .map(([key]) => key);
  expect(oversizedKeys).toEqual([]);
});

test('listing open debts is one read after 1,000 debts were settled', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const customerId = await saveCustomer(context, {name: 'Pelanggan A'});
  await commitRecords(
    context,
    Array.from({length: 1000}, () => ({
      ...createEnvelope(context),
      kind: 'openingDebt',
      customerId,
      customerName: 'Pelanggan A',
      total: 1000,
      note: '',
    })),
  );
  await writeOffCustomerDebts(context, customerId, '');
  phone.storage.resetStats();
  await listOpenDebts(context, customerId);
  expect(phone.storage.getStats().readCalls).toBe(1);
});
