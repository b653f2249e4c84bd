import * as z from 'zod';
import {
  defineRecord,
  idSchema,
  noteSchema,
  positionSchema,
  positiveMoneySchema,
  positiveQuantitySchema,
} from './common.model';
import {LIMITS} from './limits';
import {methodAmountSchema, methodSnapshotSchema} from './sale.model';

// Each of these records names a sale or an opening debt in `target`.

export const paymentSchema = defineRecord('payment', {
  target: positionSchema,
  payment: methodAmountSchema,
  /** Shared by the payments of one repayment that was spread over several sales. */
  repaymentId: idSchema.optional(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const voidSchema = defineRecord('void', {
  target: positionSchema,
  reason: noteSchema.min(1),
  /** What the voiding phone knew to be paid and not yet refunded. */
  refunds: z.array(methodAmountSchema).max(100),
});
export type SaleVoid = z.infer<typeof voidSchema>;

const returnLineSchema = z.strictObject({
  lineIndex: z
    .int()
    .min(0)
    .max(LIMITS.lineCount - 1),
  /** In the sale line's unit. */
  qty: positiveQuantitySchema,
  /** Damaged goods are a stock loss and do not go back into stock. */
  damaged: z.boolean(),
});
export type ReturnLine = z.infer<typeof returnLineSchema>;

export const returnSchema = defineRecord('return', {
  target: positionSchema,
  reason: noteSchema.min(1),
  lines: z.array(returnLineSchema).min(1).max(LIMITS.lineCount),
  refunds: z.array(methodAmountSchema).max(1),
});
export type SaleReturn = z.infer<typeof returnSchema>;

/** Settles a refund that is due. */
export const refundSchema = defineRecord('refund', {
  target: positionSchema,
  refunds: z.array(methodAmountSchema).length(1),
});
export type Refund = z.infer<typeof refundSchema>;

export const writeOffSchema = defineRecord('writeOff', {
  target: positionSchema,
  amount: positiveMoneySchema,
  reason: noteSchema,
});
export type WriteOff = z.infer<typeof writeOffSchema>;

/** Moves a payment to another method, as of the payment's own time. */
export const paymentCorrectionSchema = defineRecord('paymentCorrection', {
  target: positionSchema,
  /** `MoneyMovement.id` of the payment. */
  paymentId: z.string().max(210),
  method: methodSnapshotSchema,
});
export type PaymentCorrection = z.infer<typeof paymentCorrectionSchema>;

export type SaleEvent =
  Payment | SaleVoid | SaleReturn | Refund | WriteOff | PaymentCorrection;
