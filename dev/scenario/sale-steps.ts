import {
  calculateLineAmount,
  calculateLineGross,
  calculateSaleTotals,
  resolveDiscount,
} from '../../src/domain/sale-totals';
import {roundCashDue} from '../../src/domain/tender';
import type {ReturnLine} from '../../src/models/sale-event.model';
import {CASH_METHOD_ID} from '../../src/models/settings.model';
import {saveCustomer} from '../../src/services/customer.service';
import {getProduct} from '../../src/services/product.service';
import {returnGoods} from '../../src/services/return.service';
import {
  completeSale,
  getSale,
  type SaleInput,
} from '../../src/services/sale.service';
import {getSettings} from '../../src/services/settings.service';
import type {StoreContext} from '../../src/services/store-context';
import {TABLES} from '../../src/storage/tables';
import {sumBy} from '../../src/utils/collections';
import {resolveName, type ScenarioNames} from './scenario-names';
import type {StepOf} from './scenario.model';

export async function findOrCreateCustomer(
  context: StoreContext,
  name: string,
): Promise<string> {
  const customers = Array.from(
    context.view.getTable(TABLES.customers).values(),
  );
  return (
    customers.find(customer => customer.name === name)?.id ??
    saveCustomer(context, {name})
  );
}

/** What the Payment screen offers as exact cash. */
export function getExactCash(
  context: StoreContext,
  input: Pick<SaleInput, 'lines' | 'discount'>,
): number {
  const settings = getSettings(context);
  const lines = input.lines.map(line => ({
    ...line,
    discount: resolveDiscount(line.discount, calculateLineGross(line)),
  }));
  const discount = resolveDiscount(
    input.discount,
    sumBy(lines, calculateLineAmount),
  );
  return roundCashDue(
    calculateSaleTotals({...settings, lines, discount}).total,
    settings.cashRounding,
  );
}

export async function playSale(
  context: StoreContext,
  names: ScenarioNames,
  step: StepOf<'sell'>,
): Promise<void> {
  const cart = {
    discount: {type: 'amount', amount: step.discount} as const,
    lines: step.lines.map(({product, qty, price, discount}) => {
      const {id, name, unit, sellPrice} = getProduct(
        context,
        resolveName(names.productIds, product),
      );
      const listPrice =
        price === undefined || price === sellPrice ? undefined : sellPrice;
      return {
        productId: id,
        name,
        unit,
        qty,
        price: price ?? sellPrice,
        listPrice,
        discount: {type: 'amount', amount: discount} as const,
      };
    }),
  };
  const payments = step.pay ?? [
    {method: CASH_METHOD_ID, amount: getExactCash(context, cart)},
  ];
  const sale = await completeSale(context, {
    ...cart,
    customerId:
      step.customer && (await findOrCreateCustomer(context, step.customer)),
    saleId: context.createId(),
    tenders: payments.map(({method, amount}) => ({methodId: method, amount})),
  });
  names.sales.set(step.sale, sale);
}

/** A product that stands on several lines comes back from the first that has any left. */
export async function playReturn(
  context: StoreContext,
  names: ScenarioNames,
  step: StepOf<'return'>,
): Promise<void> {
  const position = resolveName(names.sales, step.sale);
  const {root, returnedQuantities} = await getSale(context, position);
  const returnable = (root.kind === 'sale' ? root.lines : []).map(
    ({productId, qty}, lineIndex) => ({
      productId,
      lineIndex,
      qty: qty - (returnedQuantities[lineIndex] ?? 0),
    }),
  );

  const lines: ReturnLine[] = [];
  for (const requested of step.lines) {
    let remaining = requested.qty;
    for (const line of returnable.filter(
      ({productId}) => productId === names.productIds.get(requested.product),
    )) {
      const qty = Math.min(remaining, line.qty);
      remaining -= qty;
      line.qty -= qty;
      lines.push({lineIndex: line.lineIndex, qty, damaged: false});
    }
  }
  await returnGoods(context, position, {
    lines: lines.filter(line => line.qty > 0),
    reason: 'Scenario',
    refundMethodId: CASH_METHOD_ID,
  });
}
