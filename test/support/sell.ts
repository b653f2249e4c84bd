import {DAY_MS} from '../../src/domain/day';
import {getProduct} from '../../src/services/product.service';
import {completeSale} from '../../src/services/sale.service';

/** Sells `[productId, qty, lineFields?]` lines at the catalogue's prices, by default for ample cash. */
export function sellProducts(context, lines, saleFields = {}) {
  return completeSale(context, {
    saleId: context.createId(),
    lines: lines.map(([productId, qty, lineFields]) => {
      const {name, unit, sellPrice, taxExempt} = getProduct(context, productId);
      return {
        productId,
        name,
        unit,
        qty,
        price: sellPrice,
        taxExempt,
        ...lineFields,
      };
    }),
    tenders: [{methodId: 'cash', amount: 1_000_000_000}],
    ...saleFields,
  });
}

/** Sells as `sellProducts` does, `dayCount` days before now. */
export function sellDaysAgo(context, dayCount, lines, saleFields?) {
  const getTime = () => context.clock.now() - dayCount * DAY_MS;
  const clock = {now: getTime, createRecordTime: getTime};
  return sellProducts({...context, clock}, lines, saleFields);
}
