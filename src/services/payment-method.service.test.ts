import {createLocalShop} from '../../test/support/local-shop';
import {saveCashBook} from './cash-book.service';
import {
  listActivePaymentMethods,
  listPaymentMethods,
  savePaymentMethod,
} from './payment-method.service';
import {commitRecords, createPatches} from './records';

function listActiveNames(context) {
  return listActivePaymentMethods(context).map(method => method.name);
}

test('a new method is active', async () => {
  const context = await createLocalShop();
  await savePaymentMethod(context, {name: 'GoPay', cashBookId: 'bank'});

  expect(listActiveNames(context)).toEqual([
    'Cash',
    'Transfer',
    'QRIS',
    'GoPay',
  ]);
});

test('the last active method cannot be deactivated', async () => {
  const context = await createLocalShop();
  await savePaymentMethod(context, {active: false}, 'cash');
  await savePaymentMethod(context, {active: false}, 'transfer');

  await expect(
    savePaymentMethod(context, {active: false}, 'qris'),
  ).rejects.toMatchObject({code: 'lastActiveMethod'});
});

test('the fallback to cash survives the activation of another method', async () => {
  const context = await createLocalShop();
  await commitRecords(
    context,
    listPaymentMethods(context).flatMap(method =>
      createPatches(context, 'paymentMethod', method, {active: false}),
    ),
  );
  await savePaymentMethod(context, {active: true}, 'card');

  expect(listActiveNames(context)).toEqual(['Cash', 'Card']);
});

test('names are unique, ignoring case', async () => {
  await expect(
    savePaymentMethod(await createLocalShop(), {name: 'qris'}),
  ).rejects.toMatchObject({code: 'methodNameTaken'});
});

test('the built-in cash method keeps its type', async () => {
  await expect(
    savePaymentMethod(await createLocalShop(), {type: 'card'}, 'cash'),
  ).rejects.toMatchObject({code: 'recordInvalid'});
});

test('a method whose cash book is archived cannot be activated', async () => {
  const context = await createLocalShop();
  const cashBookId = await saveCashBook(context, {name: 'BCA'});
  await savePaymentMethod(context, {cashBookId}, 'card');
  await saveCashBook(context, {archived: true}, cashBookId);

  await expect(
    savePaymentMethod(context, {active: true}, 'card'),
  ).rejects.toMatchObject({code: 'methodBookArchived'});
});

test('a cashier cannot change a method', async () => {
  const context = await createLocalShop({role: 'cashier'});

  await expect(
    savePaymentMethod(context, {active: true}, 'card'),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});
