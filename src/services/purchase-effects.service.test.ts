import {createLocalPhone} from '../../test/support/local-shop';
import {createStockedProduct} from '../../test/support/products';
import {DAY_MS} from '../domain/day';
import {getStockLevel} from './product.service';
import {
  findCountConflicts,
  recordPurchaseAndCompareCosts,
} from './purchase-effects.service';
import {recordPurchase} from './purchase.service';
import {recordStockCount} from './stock.service';

const COUNT_DAY = '2027-01-04';
const NO_CONFLICTS = {sameDayProductIds: [], laterProductIds: []};

let clock;
let context;
let productId;

beforeEach(async () => {
  const phone = await createLocalPhone();
  clock = phone.clock;
  context = await phone.openStore();
  productId = await createStockedProduct(context);
});

describe('with a count that was confirmed two days after counting', () => {
  beforeEach(async () => {
    const countedAt = clock.time;
    clock.time += 2 * DAY_MS;
    await recordStockCount(context, [{productId, qty: 8000, countedAt}]);
  });

  test('a purchase on the day of counting conflicts with it', async () => {
    expect(
      await findCountConflicts(context, [productId], COUNT_DAY),
    ).toMatchObject({sameDayProductIds: [productId], laterProductIds: []});
  });

  test('an earlier purchase has a later count', async () => {
    expect(
      await findCountConflicts(context, [productId], '2027-01-03'),
    ).toEqual({sameDayProductIds: [], laterProductIds: [productId]});
  });

  test('a purchase on the next day has no conflict', async () => {
    expect(
      await findCountConflicts(context, [productId], '2027-01-05'),
    ).toEqual(NO_CONFLICTS);
  });

  test('another product has no conflict', async () => {
    expect(
      await findCountConflicts(
        context,
        [await createStockedProduct(context)],
        COUNT_DAY,
      ),
    ).toEqual(NO_CONFLICTS);
  });

  test('goods that came after the count add to it', async () => {
    const {afterCountsAt} = await findCountConflicts(
      context,
      [productId],
      COUNT_DAY,
    );

    await recordPurchase(context, {
      effectiveAt: afterCountsAt,
      lines: [{productId, qty: 5000, unitCost: 1000}],
    });

    expect(getStockLevel(context, productId)).toBe(13_000);
  });
});

test('only a raised average cost is reported', async () => {
  const cheaperId = await createStockedProduct(context, {cost: 3000});
  const uncostedId = await createStockedProduct(context, {cost: undefined});

  const {costIncreases} = await recordPurchaseAndCompareCosts(context, {
    lines: [productId, cheaperId, uncostedId].map(id => ({
      productId: id,
      qty: 10_000,
      unitCost: 2000,
    })),
  });

  expect(costIncreases).toEqual([{productId, oldCost: 1000, newCost: 1500}]);
});
