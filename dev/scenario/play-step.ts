import {getDayStart} from '../../src/domain/day';
import {CASH_BOOK_ID} from '../../src/models/settings.model';
import {recordCashEntry} from '../../src/services/cash-entry.service';
import {repayDebts} from '../../src/services/debt.service';
import {addPayment} from '../../src/services/payment.service';
import {createProduct, updateProduct} from '../../src/services/product.service';
import {recordPurchase} from '../../src/services/purchase.service';
import {updateSettings} from '../../src/services/settings.service';
import {adjustStock, recordStockCount} from '../../src/services/stock.service';
import type {StoreContext} from '../../src/services/store-context';
import {voidSale} from '../../src/services/void.service';
import {findOrCreateCustomer, playReturn, playSale} from './sale-steps';
import {resolveName, type ScenarioNames} from './scenario-names';
import type {Step, StepOf} from './scenario.model';

/** Does what `step` says through the app's services. Connectivity is the caller's. */
export async function playStep(
  context: StoreContext,
  names: ScenarioNames,
  step: Step,
): Promise<unknown> {
  const getProductId = (name: string) => resolveName(names.productIds, name);
  const getProductFields = ({
    price,
    cost,
    components,
  }: StepOf<'product' | 'edit'>) => ({
    sellPrice: price,
    cost,
    components:
      components &&
      Object.entries(components).map(([name, qty]) => ({
        productId: getProductId(name),
        qty,
      })),
  });

  switch (step.do) {
    case 'product':
      return names.productIds.set(
        step.product,
        await createProduct(context, {
          ...getProductFields(step),
          name: step.product,
          trackStock: step.stock !== undefined,
          openingStock: step.stock,
        }),
      );
    case 'edit':
      return updateProduct(
        context,
        getProductId(step.product),
        getProductFields(step),
      );
    case 'store':
      return updateSettings(context, {taxRate: step.taxRatePct});
    case 'sell':
      return playSale(context, names, step);
    case 'pay':
      return addPayment(context, resolveName(names.sales, step.sale), {
        methodId: step.method,
        amount: step.amount,
      });
    case 'repay':
      return repayDebts(
        context,
        await findOrCreateCustomer(context, step.customer),
        {methodId: step.method, amount: step.amount},
      );
    case 'void':
      return voidSale(context, resolveName(names.sales, step.sale), 'Scenario');
    case 'return':
      return playReturn(context, names, step);
    case 'purchase':
      return recordPurchase(context, {
        lines: step.lines.map(({product, ...line}) => ({
          ...line,
          productId: getProductId(product),
        })),
        effectiveAt: step.date
          ? getDayStart(step.date, context.utcOffsetMinutes)
          : undefined,
        payment: step.paid ? {cashBookId: CASH_BOOK_ID} : undefined,
      });
    case 'adjust':
      return adjustStock(context, {
        productId: getProductId(step.product),
        qty: step.qty,
        reason: 'correction',
      });
    case 'count':
      return recordStockCount(context, [
        {productId: getProductId(step.product), qty: step.qty},
      ]);
    case 'income':
    case 'expense':
      return recordCashEntry(context, {
        type: step.do,
        category: 'Scenario',
        cashBookId: CASH_BOOK_ID,
        amount: step.amount,
      });
    default:
      return undefined;
  }
}
