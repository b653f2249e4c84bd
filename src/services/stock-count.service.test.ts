import {
  createLocalPhone,
  readOutboxRecords,
} from '../../test/support/local-shop';
import {createStockedProduct} from '../../test/support/products';
import {sellProducts} from '../../test/support/sell';
import {getEntrySource} from '../domain/stock-entry';
import {getStockLevel} from './product.service';
import {
  addCountedQty,
  confirmCountDraft,
  readCountDraft,
  reviewCountDraft,
  setCountedQty,
} from './stock-count.service';
import {
  readStockCard,
  readStockMovement,
  recordStockCount,
} from './stock.service';

let phone;
let context;
let productId;

beforeEach(async () => {
  phone = await createLocalPhone();
  context = await phone.openStore();
  productId = await createStockedProduct(context);
});

test('a sale made while the count is paused is not undone', async () => {
  await setCountedQty(context, productId, 7000);
  await sellProducts(context, [[productId, 2000]]);

  await confirmCountDraft(context);

  expect(getStockLevel(context, productId)).toBe(5000);
});

test('a sale made during the pause counts when it arrives after the confirmation', async () => {
  const otherContext = await (
    await createLocalPhone({deviceCode: 'B', clock: phone.clock})
  ).openStore();
  await otherContext.view.ingest({records: await readOutboxRecords(context)});
  await sellProducts(otherContext, [[productId, 1000]]);
  await setCountedQty(context, productId, 7000);
  await sellProducts(otherContext, [[productId, 2000]]);
  await confirmCountDraft(context);

  await context.view.ingest({records: await readOutboxRecords(otherContext)});

  expect(getStockLevel(context, productId)).toBe(5000);
});

test('a recount holds from its own time', async () => {
  await setCountedQty(context, productId, 7000);
  await sellProducts(context, [[productId, 2000]]);
  await setCountedQty(context, productId, 6000);

  await confirmCountDraft(context);

  expect(getStockLevel(context, productId)).toBe(6000);
});

test('a later scan adds to the count without undoing a sale', async () => {
  await setCountedQty(context, productId, 7000);
  await sellProducts(context, [[productId, 2000]]);
  await addCountedQty(context, productId);

  await confirmCountDraft(context);

  expect(getStockLevel(context, productId)).toBe(6000);
});

test('simultaneous scans all count', async () => {
  await Promise.all(
    [1000, 1000, 40_000].map(qty => addCountedQty(context, productId, qty)),
  );

  expect(await readCountDraft(context)).toMatchObject([{qty: 42_000}]);
});

test('the draft survives a restart', async () => {
  const draft = await setCountedQty(context, productId, 7000);

  const restarted = await createLocalPhone({storage: phone.storage});

  expect(await readCountDraft(await restarted.openStore())).toEqual(draft);
});

test('the review values differences against the stock at the time of counting', async () => {
  await setCountedQty(context, productId, 7000);
  await setCountedQty(
    context,
    await createStockedProduct(context, {cost: 500}),
    11_000,
  );
  await setCountedQty(
    context,
    await createStockedProduct(context, {cost: undefined}),
    0,
  );
  await setCountedQty(context, await createStockedProduct(context), 10_000);
  await sellProducts(context, [[productId, 2000]]);

  expect(await reviewCountDraft(context)).toMatchObject({
    differenceCount: 3,
    shortageValue: 3000,
    surplusValue: 500,
    unvaluedCount: 1,
  });
});

test('a failed confirmation keeps the draft', async () => {
  const draft = await setCountedQty(context, productId, 7000);
  phone.storage.setDiskFull(true);

  await expect(confirmCountDraft(context)).rejects.toMatchObject({
    code: 'saveFailed',
  });

  expect(await readCountDraft(context)).toEqual(draft);
});

test('confirming a draft that was already recorded changes no stock', async () => {
  await recordStockCount(
    context,
    await setCountedQty(context, productId, 7000),
  );
  await sellProducts(context, [[productId, 2000]]);

  await confirmCountDraft(context);

  expect(getStockLevel(context, productId)).toBe(5000);
});

test('the stock card links a count entry to its movement', async () => {
  await setCountedQty(context, productId, 7000);
  phone.clock.time += 60_000;
  await confirmCountDraft(context);

  const [entry] = (await readStockCard(context, productId)).rows;

  expect(
    (await readStockMovement(context, getEntrySource(entry))).lines,
  ).toMatchObject([{entry: {qtyChange: -3000}}]);
});
