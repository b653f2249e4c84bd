import * as z from 'zod';
import {
  defineRecord,
  idSchema,
  moneySchema,
  nameSchema,
  noteSchema,
  positionSchema,
  positiveMoneySchema,
  positiveQuantitySchema,
  timestampSchema,
  unitSchema,
} from './common.model';
import {LIMITS} from './limits';

const purchaseLineSchema = z.strictObject({
  productId: idSchema,
  name: nameSchema,
  unit: unitSchema,
  qty: positiveQuantitySchema,
  /** Per `unit`. */
  unitCost: moneySchema,
  /** Base units in one `unit`; absent for the base unit. */
  unitFactor: positiveQuantitySchema.optional(),
});
export type PurchaseLine = z.infer<typeof purchaseLineSchema>;

const bookAmountSchema = z.strictObject({
  cashBookId: idSchema,
  amount: positiveMoneySchema,
});
export type BookAmount = z.infer<typeof bookAmountSchema>;

/**
 * For owners only. Its quantity-only `stockMovement` has the same `id`, times
 * and line order.
 */
export const purchaseSchema = defineRecord('purchase', {
  /** When a back-dated purchase takes effect. */
  effectiveAt: timestampSchema.optional(),
  supplierId: idSchema.nullable(),
  supplierName: nameSchema.nullable(),
  lines: z.array(purchaseLineSchema).min(1).max(LIMITS.lineCount),
  total: moneySchema,
  /** What was paid at once. */
  payment: bookAmountSchema.nullable(),
  note: noteSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const supplierPaymentSchema = defineRecord('supplierPayment', {
  target: positionSchema,
  payment: bookAmountSchema,
});
export type SupplierPayment = z.infer<typeof supplierPaymentSchema>;

/** Takes a purchase and its payments out of cost and cash. */
export const purchaseCancellationSchema = defineRecord('purchaseCancellation', {
  target: positionSchema,
  reason: noteSchema.min(1),
});
export type PurchaseCancellation = z.infer<typeof purchaseCancellationSchema>;
