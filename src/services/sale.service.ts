import {assertPermission} from '../domain/permissions';
import {hasOwnStock, isBundle} from '../domain/product';
import {
  deriveSaleState,
  type SaleRecord,
  type SaleState,
} from '../domain/sale-state';
import {
  calculateLineAmount,
  calculateLineGross,
  calculateSaleAmounts,
  resolveDiscount,
  sumDiscounts,
  type Discount,
} from '../domain/sale-totals';
import {settleTenders} from '../domain/tender';
import type {Day, Position} from '../models/common.model';
import {LIMITS} from '../models/limits';
import type {Sale, SaleLine} from '../models/sale.model';
import {GROUPS} from '../storage/record-groups';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {sumBy} from '../utils/collections';
import {getCustomer, getCustomerDebt} from './customer.service';
import {readGroupState} from './entities';
import {resolveTender, type Tender} from './payment-method.service';
import {getProduct} from './product.service';
import {createEnvelope, createSaleEntries} from './records';
import {getSettings} from './settings.service';
import type {StoreContext} from './store-context';

/** A line as the cart holds it. The stock that it takes is looked up at the sale. */
export interface SaleLineInput extends Omit<
  SaleLine,
  'discount' | 'tracked' | 'components'
> {
  discount?: Discount;
}

export interface SaleInput {
  /** Made with the cart, so that confirming twice sells once. */
  saleId: string;
  lines: readonly SaleLineInput[];
  discount?: Discount;
  customerId?: string | null;
  /** Empty means pay later. */
  tenders: readonly Tender[];
  dueDay?: Day;
  /** Set while history loads: the customer's total debt is unknown, so the receipt omits it. */
  isHistoryPartial?: boolean;
}

/** Returns a sale or opening debt as it stands now, with every record of it. */
export function getSale(
  context: StoreContext,
  position: Position,
): Promise<SaleState & {records: SaleRecord[]}> {
  return readGroupState(context, GROUPS.sales, position, records => {
    const state = deriveSaleState(records);
    return state && {...state, records};
  });
}

function createSaleLine(context: StoreContext, input: SaleLineInput): SaleLine {
  const {
    productId,
    name,
    unit,
    qty,
    price,
    discount,
    unitFactor,
    listPrice,
    fixedAmount,
    taxExempt,
    note,
  } = input;
  if (productId === null || listPrice !== undefined) {
    assertPermission(context.access, 'priceChanges');
  }
  const product =
    productId === null ? undefined : getProduct(context, productId);
  return {
    productId,
    name,
    unit,
    qty,
    price,
    discount: discount
      ? resolveDiscount(discount, calculateLineGross(input))
      : 0,
    tracked: product !== undefined && hasOwnStock(product),
    unitFactor,
    listPrice,
    fixedAmount,
    taxExempt: taxExempt || undefined,
    note: note || undefined,
    components:
      product && isBundle(product)
        ? product.components.map(component => ({
            ...component,
            tracked: hasOwnStock(getProduct(context, component.productId)),
          }))
        : undefined,
  };
}

function getNextSequence({
  view,
  receiptCounter,
  storeId,
  deviceCode,
}: StoreContext): number {
  const sequence = receiptCounter.getLastSequence(storeId) + 1;
  // A power cut can lose the counter's last write after its sale was pushed. Only
  // the adjoining range is skipped, since any member can write any sequence.
  const usedRange = view
    .getTable(TABLES.receiptRanges)
    .get(deviceCode)
    ?.find(([first, last]) => first <= sequence && sequence <= last);
  return usedRange ? usedRange[1] + 1 : sequence;
}

function createSale(context: StoreContext, input: SaleInput): Sale {
  const {
    name,
    address,
    phone,
    receiptFooter,
    taxRate,
    taxName,
    taxIncluded,
    cashRounding,
  } = getSettings(context);
  const lines = input.lines.map(line => createSaleLine(context, line));
  const pricing = {
    lines,
    taxRate,
    taxIncluded,
    discount: input.discount
      ? resolveDiscount(input.discount, sumBy(lines, calculateLineAmount))
      : 0,
  };
  if (sumDiscounts(pricing) > 0) {
    assertPermission(context.access, 'discounts');
  }
  const {subtotal, tax, total} = calculateSaleAmounts(pricing);
  if (Math.max(subtotal, total) > LIMITS.money) {
    throw new AppError(
      'numberTooLarge',
      `Sale total=${total} exceeds ${LIMITS.money}`,
    );
  }
  const tenders = input.tenders.map(tender => resolveTender(context, tender));
  const {payments, tendered, rounding, owed} = settleTenders(
    total,
    tenders,
    cashRounding,
  );
  const customer = input.customerId
    ? getCustomer(context, input.customerId)
    : null;
  if (owed > 0 && !customer) {
    throw new AppError(
      'customerRequired',
      `Sale with owed=${owed} has no customerId`,
    );
  }
  // Spreading the envelope would add its fields to the sale one at a time.
  const {id, version, at, day, employeeId, employeeName, deviceCode} =
    createEnvelope(context, {id: input.saleId});
  return {
    id,
    version,
    at,
    day,
    employeeId,
    employeeName,
    deviceCode,
    kind: 'sale',
    lines,
    discount: pricing.discount,
    taxRate,
    taxIncluded,
    sequence: getNextSequence(context),
    store: {name, address, phone, receiptFooter},
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    subtotal,
    taxName,
    tax,
    total,
    rounding,
    payments,
    tendered,
    dueDay: owed > 0 ? input.dueDay : undefined,
    customerBalance:
      customer && !input.isHistoryPartial
        ? getCustomerDebt(context, customer.id) + owed || undefined
        : undefined,
  };
}

/**
 * Saves a sale with one storage write; pages and totals follow when the phone is
 * idle. If `saleId` was already sold on this phone, returns that sale instead.
 */
export function completeSale(
  context: StoreContext,
  input: SaleInput,
): Promise<Sale> {
  const {receiptCounter, outbox, storeId, view} = context;
  return receiptCounter.runExclusively(async () => {
    const existing = receiptCounter.findRecentSale(input.saleId);
    if (existing) {
      return (await getSale(context, existing)).root as Sale;
    }
    if (input.customerId) {
      // The balance on the receipt must include the previous sale.
      await view.flush();
    }
    const sale = createSale(context, input);
    await outbox.append(createSaleEntries(context, sale));
    receiptCounter.trackSale(storeId, sale);
    return sale;
  });
}
