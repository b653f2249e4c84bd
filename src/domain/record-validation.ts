import * as z from 'zod';
import {FORMAT_VERSION} from '../models/common.model';
import {LIMITS} from '../models/limits';
import type {Purchase} from '../models/purchase.model';
import {
  RECORD_SCHEMAS,
  type RecordKind,
  type StoreRecord,
} from '../models/record.model';
import {builtSaleSchema, type Sale, type SaleLine} from '../models/sale.model';
import type {StockMovement} from '../models/stock.model';
import {AppError} from '../utils/app-error';
import {hasDuplicates, sumBy} from '../utils/collections';
import {
  calculateQuantityForAmount,
  multiplyPrice,
  multiplyQuantity,
  toBaseQuantity,
} from './arithmetic';
import {toBusinessDay} from './day';
import {getPosition} from './position';
import {
  calculateChange,
  calculateLineAmount,
  calculateSaleAmounts,
} from './sale-totals';

export type RecordValidation =
  | {status: 'valid'; record: StoreRecord}
  | {status: 'invalid'; reason: string}
  | {status: 'newerFormat'};

const MAX_ROUNDING = 999;
const RECORD_KINDS = new Set<unknown>(Object.keys(RECORD_SCHEMAS));

function isRecordKind(kind: unknown): kind is RecordKind {
  return RECORD_KINDS.has(kind);
}

let compiledSaleSchema: typeof RECORD_SCHEMAS.sale | undefined;

/** Nearly every record is a sale, so only that schema repays its compilation. */
function getSchema(kind: RecordKind) {
  return kind === 'sale'
    ? (compiledSaleSchema ??= z.compile(RECORD_SCHEMAS.sale))
    : RECORD_SCHEMAS[kind];
}

function findSaleLineError(line: SaleLine): string | undefined {
  if (
    line.fixedAmount !== undefined &&
    (line.price === 0 ||
      line.qty !== calculateQuantityForAmount(line.fixedAmount, line.price))
  ) {
    return 'line fixedAmount does not match qty and price';
  }
  const baseQty = toBaseQuantity(line.qty, line.unitFactor);
  if (
    baseQty > LIMITS.quantity ||
    line.components?.some(
      ({qty}) => multiplyQuantity(baseQty, qty) > LIMITS.quantity,
    )
  ) {
    return `line takes more than ${LIMITS.quantity} thousandths of stock`;
  }
  if (
    line.components &&
    hasDuplicates([line, ...line.components].map(({productId}) => productId))
  ) {
    return 'line components repeat a productId';
  }
  return undefined;
}

function findSaleLinesError({lines}: Sale): string | undefined {
  return lines.map(findSaleLineError).find(Boolean);
}

/** Repeats the arithmetic by which the writer derived the discounts, totals and payments. */
function findSaleAmountsError(sale: Sale): string | undefined {
  const lineAmounts = sale.lines.map(calculateLineAmount);
  if (lineAmounts.some(amount => amount < 0)) {
    return 'line discount exceeds the line amount';
  }
  if (sale.discount > sumBy(lineAmounts, amount => amount)) {
    return 'discount exceeds the sum of the lines';
  }
  const {subtotal, tax, total} = calculateSaleAmounts(sale);
  if (sale.subtotal !== subtotal || sale.tax !== tax || sale.total !== total) {
    return `lines give subtotal=${subtotal}, tax=${tax}, total=${total}`;
  }
  const owed =
    total + sale.rounding - sumBy(sale.payments, payment => payment.amount);
  if (owed < 0 || calculateChange(sale) < 0) {
    return 'payments exceed the amount due or the cash tendered';
  }
  if (
    sale.rounding !== 0 &&
    (owed > 0 || Math.abs(sale.rounding) > MAX_ROUNDING)
  ) {
    return `rounding=${sale.rounding} is not a cash rounding of a paid sale`;
  }
  return owed > 0 && sale.customerId === null
    ? 'unpaid sale has no customerId'
    : undefined;
}

function findPurchaseError(purchase: Purchase): string | undefined {
  const total = sumBy(purchase.lines, line =>
    multiplyPrice(line.qty, line.unitCost),
  );
  if (purchase.total !== total || (purchase.payment?.amount ?? 0) > total) {
    return `lines give total=${total}`;
  }
  const hasEmptyLine = purchase.lines.some(
    line => toBaseQuantity(line.qty, line.unitFactor) === 0,
  );
  return hasEmptyLine ? 'line has a base quantity of 0' : undefined;
}

function findMovementError({
  type,
  lines,
  at,
}: StockMovement): string | undefined {
  if (
    lines.some(
      ({countedAt}) =>
        countedAt !== undefined && (type !== 'count' || countedAt > at),
    )
  ) {
    return 'line countedAt is later than at, or type is not count';
  }
  const hasWrongSign = lines.some(({qty}) => {
    switch (type) {
      case 'purchase':
      case 'transfer_in':
        return qty <= 0;
      case 'transfer_out':
        return qty >= 0;
      default:
        return false;
    }
  });
  return hasWrongSign
    ? `line qty has the wrong sign for type=${type}`
    : undefined;
}

function findRuleError(
  record: StoreRecord,
  utcOffsetMinutes: number,
): string | undefined {
  const effectiveAt = getPosition(record).at;
  if (effectiveAt > record.at) {
    return 'effectiveAt is later than at';
  }
  if (record.day !== toBusinessDay(effectiveAt, utcOffsetMinutes)) {
    return `day is not the business day of ${effectiveAt}`;
  }
  if ('target' in record && record.at <= record.target.at) {
    return 'at is not later than target.at';
  }
  switch (record.kind) {
    case 'sale':
      return findSaleLinesError(record) ?? findSaleAmountsError(record);
    case 'purchase':
      return findPurchaseError(record);
    case 'stockMovement':
      return findMovementError(record);
    default:
      return undefined;
  }
}

/**
 * Checks a record's shape and arithmetic. Every writer and every reader runs it,
 * because security rules cannot check lines. It depends on no other record, so
 * all phones reach the same verdict. `value` has no `ownerId` or `syncedAt`.
 */
export function validateRecord(
  value: unknown,
  utcOffsetMinutes: number,
): RecordValidation {
  const {kind, version}: {kind?: unknown; version?: unknown} = Object(value);
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return {status: 'newerFormat'};
  }
  if (!isRecordKind(kind)) {
    return {status: 'invalid', reason: 'kind is unknown'};
  }
  const parsed = getSchema(kind).safeParse(value);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    return {
      status: 'invalid',
      reason: `${issue?.path.join('.')}: ${issue?.code}`,
    };
  }
  try {
    const reason = findRuleError(parsed.data, utcOffsetMinutes);
    return reason
      ? {status: 'invalid', reason}
      : {status: 'valid', record: parsed.data};
  } catch (error) {
    // The arithmetic throws on overflow.
    if (error instanceof AppError) {
      return {status: 'invalid', reason: error.message};
    }
    throw error;
  }
}

let compiledBuiltSaleSchema: typeof builtSaleSchema | undefined;

/**
 * Gives the verdict of `validateRecord` on a sale that this phone has just built,
 * without deriving its day and amounts a second time.
 */
export function isBuiltSaleValid(sale: Sale): boolean {
  compiledBuiltSaleSchema ??= z.compile(builtSaleSchema);
  return (
    compiledBuiltSaleSchema.validate(sale) &&
    !sale.lines.some(findSaleLineError)
  );
}
