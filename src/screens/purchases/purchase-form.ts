import type {UseFormReturn} from 'react-hook-form';
import * as z from 'zod';
import {ONE_UNIT} from '../../domain/arithmetic';
import {calculateStockValue} from '../../domain/average-cost';
import {
  daySchema,
  idSchema,
  moneySchema,
  noteSchema,
  positiveMoneySchema,
  positiveQuantitySchema,
  type Money,
} from '../../models/common.model';
import {LIMITS} from '../../models/limits';
import type {PurchaseInput} from '../../services/purchase.service';
import {sumBy} from '../../utils/collections';
import {requireValue} from '../products/product-form';

export const PAYMENT_STATUSES = ['paid', 'partial', 'unpaid'] as const;

const lineSchema = z
  .object({
    productId: idSchema,
    qty: positiveQuantitySchema,
    unitCost: requireValue(moneySchema),
    extraUnit: z
      .object({name: z.string(), factor: positiveQuantitySchema})
      .nullable(),
  })
  .refine(
    ({qty, extraUnit}) =>
      qty * (extraUnit?.factor ?? ONE_UNIT) <= LIMITS.quantity * ONE_UNIT,
    {
      path: ['qty'],
      message: 'numberTooLarge',
    },
  );
export type PurchaseFormLine = z.input<typeof lineSchema>;

/** An empty or unreadable field counts as 0. */
export function calculateLinesTotal(
  lines: readonly Pick<PurchaseFormLine, 'qty' | 'unitCost'>[],
): Money {
  return sumBy(lines, ({qty, unitCost}) =>
    calculateStockValue(qty || 0, unitCost || 0),
  );
}

export const purchaseFormSchema = z
  .object({
    supplierId: idSchema.nullable(),
    day: daySchema,
    lines: z.array(lineSchema).min(1),
    status: z.enum(PAYMENT_STATUSES),
    /** Used when `status` is `partial`. */
    paidAmount: positiveMoneySchema.nullable(),
    cashBookId: idSchema.nullable(),
    note: noteSchema,
  })
  .superRefine(({lines, status, paidAmount, cashBookId}, context) => {
    const addIssue = (field: string, message: string) =>
      context.addIssue({code: 'custom', path: [field], message});
    if (status !== 'unpaid' && cashBookId === null) {
      addIssue('cashBookId', 'required');
    }
    if (status === 'partial' && paidAmount === null) {
      addIssue('paidAmount', 'required');
    }
    if (
      status === 'partial' &&
      (paidAmount ?? 0) > calculateLinesTotal(lines)
    ) {
      addIssue('paidAmount', 'paidExceedsPurchase');
    }
  });

export type PurchaseFormValues = z.output<typeof purchaseFormSchema>;
export type PurchaseForm = UseFormReturn<
  z.input<typeof purchaseFormSchema>,
  unknown,
  PurchaseFormValues
>;

export function toPurchaseInput({
  supplierId,
  lines,
  status,
  paidAmount,
  cashBookId,
  note,
}: PurchaseFormValues): PurchaseInput {
  const amount = status === 'partial' ? (paidAmount ?? 0) : undefined;
  return {
    supplierId,
    lines: lines.map(line => ({
      ...line,
      extraUnit: line.extraUnit ?? undefined,
    })),
    payment:
      status !== 'unpaid' && cashBookId ? {cashBookId, amount} : undefined,
    note,
  };
}
