import type {SalesFigures} from '../domain/sales-figures';
import type {CashBook, OpeningBalanceFields} from '../models/cash-book.model';
import type {Day, Entity, Money, Quantity} from '../models/common.model';
import type {Customer, Supplier} from '../models/contact.model';
import type {Product} from '../models/product.model';
import type {PaymentMethod, StoreSettings} from '../models/settings.model';
import type {ShiftOpen} from '../models/shift.model';
import type {IntegerRanges} from '../utils/integer-ranges';
import type {Scope, TableDefinition, TableLayout} from './definitions';
import {PRODUCT_LAYOUT} from './product-layout';

function defineTable<Value>(
  name: string,
  scope: Scope,
  shardCount = 1,
  layout?: TableLayout<Value>,
): TableDefinition<Value> {
  return {name, scope, shardCount, layout};
}

export interface ProductCost {
  averageCost: Money;
  /** What units sold before the product had any cost are valued at. */
  firstCost: Money;
}

interface EmployeeActivity {
  name: string;
  lastRecordAt: number;
}

/** Each is keyed by the id of what it describes. A balance of 0 has no row. */
export const TABLES = {
  settings: defineTable<StoreSettings>('settings', 'shared'),
  paymentMethods: defineTable<PaymentMethod>('paymentMethods', 'shared'),
  cashBooks: defineTable<CashBook>('cashBooks', 'shared'),
  products: defineTable<Product>('products', 'shared', 64, PRODUCT_LAYOUT),
  /** Per category name: the number of active products. */
  categorySizes: defineTable<number>('categorySizes', 'shared', 4),
  /** The numbers of active products under the keys `withPhoto` and `withoutPhoto`. */
  photoCounts: defineTable<number>('photoCounts', 'shared'),
  customers: defineTable<Customer>('customers', 'shared', 16),
  stockLevels: defineTable<Quantity>('stockLevels', 'shared', 32),
  /** Per product: the number by which totals name it. */
  productNumbers: defineTable<number>('productNumbers', 'shared', 8),
  customerDebts: defineTable<Money>('customerDebts', 'shared', 4),
  /** Under the key `customerDebt`, the sum of `customerDebts`. */
  storeBalances: defineTable<Money>('storeBalances', 'shared'),
  /** Per customer: how many of their open debts fall due on each day. */
  customerDueDays: defineTable<Record<Day, number>>(
    'customerDueDays',
    'shared',
  ),
  /** Per month, for each of its days. It grows by 20 kB a year. */
  monthFigures: defineTable<SalesFigures[]>('monthFigures', 'shared', 4),
  /** Per cash book: payments less refunds. */
  salesCash: defineTable<Money>('salesCash', 'shared'),
  /** Per employee: the name on their newest shared record. */
  employees: defineTable<EmployeeActivity>('employees', 'shared'),
  /** Per device code: the time of its newest shared record. */
  deviceActivity: defineTable<number>('deviceActivity', 'shared'),
  /** Per device code: the sequence numbers of the sales on this phone. */
  receiptRanges: defineTable<IntegerRanges>('receiptRanges', 'shared'),

  /** Like `employees`, from private records: someone may have recorded nothing but expenses. */
  privateEmployees: defineTable<EmployeeActivity>(
    'privateEmployees',
    'private',
  ),
  suppliers: defineTable<Supplier>('suppliers', 'private', 4),
  supplierDebts: defineTable<Money>('supplierDebts', 'private'),
  productCosts: defineTable<ProductCost>('productCosts', 'private', 16),
  openingBalances: defineTable<Entity<OpeningBalanceFields>>(
    'openingBalances',
    'private',
  ),
  /** Per cash book: every movement that is not a payment or refund of a sale. */
  otherCash: defineTable<Money>('otherCash', 'private'),
  openShifts: defineTable<ShiftOpen>('openShifts', 'private'),
};
