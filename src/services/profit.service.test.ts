import {createLocalShop, START_TIME} from '../../test/support/local-shop';
import {sellProducts} from '../../test/support/sell';
import {
  createProduct,
  getAverageCost,
  getStockLevel,
  updateProduct,
} from './product.service';
import {getProfitAndLoss} from './profit.service';
import {cancelPurchase, recordPurchase} from './purchase.service';
import {returnGoods} from './return.service';
import {recordStockCount} from './stock.service';
import {voidSale} from './void.service';

const PRODUCT = {name: 'A', sellPrice: 3500, trackStock: true};
const STOCKED_PRODUCT = {...PRODUCT, cost: 1000, openingStock: 10_000};

test('two cartons bought, then three pieces and a carton sold, leave 37 and 15,100 profit', async () => {
  const context = await createLocalShop();
  const productId = await createProduct(context, PRODUCT);
  await recordPurchase(context, {
    lines: [
      {
        productId,
        qty: 2000,
        unitCost: 112_000,
        extraUnit: {name: 'dus', factor: 40_000},
      },
    ],
  });
  await sellProducts(context, [
    [productId, 3000],
    [productId, 1000, {price: 125_000, unitFactor: 40_000}],
  ]);
  expect((await getProfitAndLoss(context)).profit).toBe(15_100);
  expect(getStockLevel(context, productId)).toBe(37_000);
});

test('a line with no cost is counted until the first cost arrives, which it then takes', async () => {
  const context = await createLocalShop();
  const productId = await createProduct(context, PRODUCT);
  await sellProducts(context, [[productId, 2000]]);
  expect(await getProfitAndLoss(context)).toMatchObject({
    costOfGoods: 0,
    uncostedLineCount: 1,
  });
  await updateProduct(context, productId, {cost: 1200});
  await updateProduct(context, productId, {cost: 9000});
  expect(await getProfitAndLoss(context)).toMatchObject({
    costOfGoods: 2400,
    uncostedLineCount: 0,
  });
});

test('a back-dated purchase re-costs the sales after it', async () => {
  const context = await createLocalShop();
  const productId = await createProduct(context, STOCKED_PRODUCT);
  await sellProducts(context, [[productId, 2000]]);
  await recordPurchase(context, {
    lines: [{productId, qty: 10_000, unitCost: 2000}],
    effectiveAt: START_TIME - 86_400_000,
  });
  expect((await getProfitAndLoss(context)).costOfGoods).toBe(3000);
});

test('cancelling a purchase restores the cost of the sales after it', async () => {
  const context = await createLocalShop();
  const productId = await createProduct(context, STOCKED_PRODUCT);
  const purchase = await recordPurchase(context, {
    lines: [{productId, qty: 10_000, unitCost: 200_000}],
  });
  await sellProducts(context, [[productId, 2000]]);
  await cancelPurchase(context, purchase, 'Mistyped');
  expect((await getProfitAndLoss(context)).costOfGoods).toBe(2000);
});

test('voided goods are averaged in at the cost they left with', async () => {
  const context = await createLocalShop();
  const productId = await createProduct(context, STOCKED_PRODUCT);
  const sale = await sellProducts(context, [[productId, 10_000]]);
  await recordPurchase(context, {
    lines: [{productId, qty: 10_000, unitCost: 2000}],
  });
  await voidSale(context, sale, 'Wrong customer');
  expect(getAverageCost(context, productId)).toBe(1500);
});

test('a damaged return moves its cost from cost of goods to stock loss', async () => {
  const context = await createLocalShop();
  const sale = await sellProducts(context, [
    [await createProduct(context, STOCKED_PRODUCT), 3000],
  ]);
  await returnGoods(context, sale, {
    lines: [{lineIndex: 0, qty: 1000, damaged: true}],
    reason: 'Torn',
    refundMethodId: 'cash',
  });
  expect(await getProfitAndLoss(context)).toMatchObject({
    revenue: 7000,
    costOfGoods: 2000,
    stockLoss: 1000,
    profitAfterLoss: 4000,
  });
});

test('a short count is a stock loss below the profit line', async () => {
  const context = await createLocalShop();
  await recordStockCount(context, [
    {productId: await createProduct(context, STOCKED_PRODUCT), qty: 7000},
  ]);
  expect(await getProfitAndLoss(context)).toMatchObject({
    profit: 0,
    stockLoss: 3000,
    profitAfterLoss: -3000,
  });
});
