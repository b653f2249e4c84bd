import {
  createLocalShop,
  readOutboxRecords,
} from '../../test/support/local-shop';
import {createStockedProduct} from '../../test/support/products';
import {sellProducts} from '../../test/support/sell';
import {FORMAT_VERSION} from '../models/common.model';
import {cancelCashEntry, recordCashEntry} from './cash-entry.service';
import {saveCustomer} from './customer.service';
import {describeHandovers} from './handover-details.service';
import {returnGoods} from './return.service';
import {adjustStock} from './stock.service';

const EXPENSE = {
  type: 'expense',
  category: 'Es batu',
  amount: 8000,
  cashBookId: 'cash',
  note: 'Dua balok',
};

let context;
let productId;

beforeEach(async () => {
  context = await createLocalShop();
  productId = await createStockedProduct(context);
});

async function describeLastRecord(
  reviewerContext = context,
  records = undefined,
) {
  const handovers = (
    records ?? (await readOutboxRecords(context)).slice(-1)
  ).map(record => ({record}));
  const {content} = (
    await describeHandovers(reviewerContext, handovers, 'en')
  ).at(-1);
  return (
    content && {
      ...content,
      details: content.details.map(({label, value}) => [label, value]),
    }
  );
}

async function sellAndReturn() {
  await returnGoods(context, await sellProducts(context, [[productId, 2000]]), {
    lines: [{lineIndex: 0, qty: 1000, damaged: true}],
    reason: 'Bocor',
    refundMethodId: 'cash',
  });
}

const RETURN_DETAILS = [
  ['Sale', 'A-0001'],
  ['Gula Pasir', '1 pcs (Damaged)'],
  ['Refund (Cash)', 'Rp2.500'],
  ['Reason', 'Bocor'],
];

test('a sale shows its changed price, discount and debt', async () => {
  await sellProducts(
    context,
    [
      [
        productId,
        4000,
        {price: 2000, listPrice: 2500, discount: {type: 'amount', amount: 500}},
      ],
    ],
    {
      customerId: await saveCustomer(context, {name: 'Bu Sari'}),
      tenders: [{methodId: 'qris', amount: 5000}],
    },
  );

  expect(await describeLastRecord()).toMatchObject({
    title: 'Sale A-0001',
    subject: 'Bu Sari',
    amount: 7500,
    details: [
      ['Gula Pasir\n4 pcs × Rp2.000', 'Rp8.000'],
      ['Its usual price', 'Rp2.500'],
      ['Discount', expect.stringMatching(/^.Rp500$/)],
      ['Payment (QRIS)', 'Rp5.000'],
      ['Pay later', 'Rp2.500'],
    ],
  });
});

test('a return names the goods of its stored sale', async () => {
  await sellAndReturn();

  expect((await describeLastRecord()).details).toEqual(RETURN_DETAILS);
});

test('a return names the goods of a sale that is itself pending', async () => {
  await sellAndReturn();
  const records = (await readOutboxRecords(context)).slice(-2);

  expect(
    (await describeLastRecord(await createLocalShop(), records)).details,
  ).toEqual(RETURN_DETAILS);
});

test('a return whose sale is unknown says so', async () => {
  await sellAndReturn();

  expect(
    (await describeLastRecord(await createLocalShop())).details[0],
  ).toEqual(['Sale', 'Not in this store']);
});

test('an adjustment shows its signed quantity and reason', async () => {
  await adjustStock(context, {productId, qty: 3000, reason: 'found'});

  expect((await describeLastRecord()).details).toEqual([
    ['Gula Pasir', '+3'],
    ['Reason', 'Found'],
  ]);
});

test('an expense shows its category, book and note', async () => {
  await recordCashEntry(context, EXPENSE);

  expect(await describeLastRecord()).toMatchObject({
    title: 'Expense',
    subject: 'Es batu',
    amount: 8000,
    details: [
      ['Cash book', 'Cash'],
      ['Note', 'Dua balok'],
    ],
  });
});

test('a cancellation names its entry', async () => {
  await cancelCashEntry(
    context,
    await recordCashEntry(context, EXPENSE),
    'Salah',
  );

  expect((await describeLastRecord()).details).toEqual([
    ['Cancels', 'Es batu, Rp8.000'],
    ['Reason', 'Salah'],
  ]);
});

test('a record of a newer format has no content', async () => {
  const sale = await sellProducts(context, [[productId, 1000]]);

  expect(
    await describeLastRecord(context, [{...sale, version: FORMAT_VERSION + 1}]),
  ).toBeNull();
});
