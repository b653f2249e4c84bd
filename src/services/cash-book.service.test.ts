import {createLocalShop} from '../../test/support/local-shop';
import {
  archiveCashBook,
  getTotalBalance,
  listCashBooks,
  readBookBalances,
  saveCashBook,
} from './cash-book.service';
import {transferBetweenBooks} from './cash-entry.service';

test('a transfer moves two balances and leaves their total alone', async () => {
  const context = await createLocalShop();
  await saveCashBook(context, {openingBalance: 500_000}, 'cash');

  await transferBetweenBooks(context, {
    cashBookId: 'cash',
    targetBookId: 'bank',
    amount: 200_000,
  });

  expect(await readBookBalances(context)).toMatchObject([
    {book: {name: 'Cash'}, balance: 300_000},
    {book: {name: 'Bank'}, balance: 200_000},
  ]);
  expect(getTotalBalance(context)).toBe(500_000);
});

test('an archived book is not offered for new records', async () => {
  const context = await createLocalShop();

  await archiveCashBook(
    context,
    await saveCashBook(context, {name: 'Brankas'}),
  );

  expect(listCashBooks(context).map(book => book.name)).toEqual([
    'Cash',
    'Bank',
  ]);
});

test('a book that holds money cannot be archived', async () => {
  const context = await createLocalShop();
  const cashBookId = await saveCashBook(context, {
    name: 'Brankas',
    openingBalance: 1,
  });

  await expect(archiveCashBook(context, cashBookId)).rejects.toMatchObject({
    code: 'cashBookNotEmpty',
  });
});

test('a book that an active method pays into cannot be archived', async () => {
  await expect(
    archiveCashBook(await createLocalShop(), 'bank'),
  ).rejects.toMatchObject({
    code: 'cashBookInUse',
    params: {method: 'Transfer'},
  });
});
