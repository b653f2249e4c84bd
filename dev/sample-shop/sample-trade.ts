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
import type {StoreContext} from '../../src/services/store-context';
import {getExactCash} from '../scenario/sale-steps';
import type {SeededRandom} from '../seeded-random';

const BANKNOTE = 10_000;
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
  if (random.nextBoolean(0.05)) {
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
      unitCost: (getAverageCost(context, id) ?? 0) + 50,
    }));
  if (lines.length > 0) {
    await recordPurchase(context, {
      supplierId,
      lines,
      payment: isPaid ? {cashBookId: CASH_BOOK_ID} : undefined,
    });
  }
}
