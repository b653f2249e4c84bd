import {ONE_UNIT} from '../../src/domain/arithmetic';
import {hasOwnStock} from '../../src/domain/product';
import type {Sale} from '../../src/models/sale.model';
import {CASH_BOOK_ID, CASH_METHOD_ID} from '../../src/models/settings.model';
import {searchProducts} from '../../src/services/catalogue.service';
import {
  getAverageCost,
  getStockLevel,
} from '../../src/services/product.service';
import {recordPurchase} from '../../src/services/purchase.service';
import {completeSale} from '../../src/services/sale.service';
import {closeShift, openShift} from '../../src/services/shifts/shift.service';
import type {StoreContext} from '../../src/services/store-context';
import {getExactCash} from '../scenario/sale-steps';
import type {SeededRandom} from '../seeded-random';

const BANKNOTE = 10_000;
const COST_STEP = 50;
const OPENING_FLOAT = 200_000;
const REORDER_LEVEL = 38 * ONE_UNIT;
const RESTOCKED_LEVEL = 64 * ONE_UNIT;

export function sellRandomCart(
  context: StoreContext,
  random: SeededRandom,
  customerIds: readonly string[],
): Promise<Sale> {
  const products = random
    .shuffleItems(searchProducts(context, ''))
    .slice(0, random.nextInt(1, 4));
  const lines = products.map(({id, name, unit, sellPrice}) => ({
    productId: id,
    name,
    unit,
    price: sellPrice,
    qty:
      unit === 'kg'
        ? random.nextInt(1, 8) * 250
        : random.nextInt(1, sellPrice > 5000 ? 2 : 4) * ONE_UNIT,
  }));
  const cart = {saleId: context.createId(), lines};
  if (customerIds.length > 0 && random.nextBoolean(0.05)) {
    return completeSale(context, {
      ...cart,
      customerId: random.pickItem(customerIds),
      tenders: [],
    });
  }
  const total = getExactCash(context, cart);
  const tender = random.nextBoolean(0.25)
    ? {methodId: 'qris', amount: total}
    : {
        methodId: CASH_METHOD_ID,
        amount: Math.ceil(total / BANKNOTE) * BANKNOTE,
      };
  return completeSale(context, {...cart, tenders: [tender]});
}

/** Runs `sellCarts` inside a shift, whose drawer is sometimes a little short or over. */
export async function recordShift(
  context: StoreContext,
  random: SeededRandom,
  sellCarts: () => Promise<Sale[]>,
): Promise<void> {
  const shift = await openShift(context, {openingFloat: OPENING_FLOAT});
  const cashTaken = (await sellCarts())
    .flatMap(({payments}) => payments)
    .filter(({methodId}) => methodId === CASH_METHOD_ID)
    .reduce((sum, {amount}) => sum + amount, 0);
  const difference = random.nextBoolean(0.2)
    ? random.pickItem([-5000, -2000, 1000])
    : 0;
  await closeShift(context, shift, {
    denominations: [],
    otherAmount: OPENING_FLOAT + cashTaken + difference,
  });
}

export async function purchaseLowStock(
  context: StoreContext,
  supplierId: string,
  isPaid: boolean,
): Promise<void> {
  const lines = searchProducts(context, '')
    .filter(
      product =>
        hasOwnStock(product) &&
        getStockLevel(context, product.id) < REORDER_LEVEL,
    )
    .map(({id}) => ({
      productId: id,
      qty:
        RESTOCKED_LEVEL -
        Math.floor(getStockLevel(context, id) / ONE_UNIT) * ONE_UNIT,
      unitCost:
        (Math.floor((getAverageCost(context, id) ?? 0) / COST_STEP) + 1) *
        COST_STEP,
    }));
  if (lines.length > 0) {
    await recordPurchase(context, {
      supplierId,
      lines,
      payment: isPaid ? {cashBookId: CASH_BOOK_ID} : undefined,
    });
  }
}
