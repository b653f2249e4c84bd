import * as z from 'zod';
import {
  daySchema,
  defineRecord,
  idSchema,
  moneySchema,
  nameSchema,
  noteSchema,
  positiveMoneySchema,
  positiveQuantitySchema,
  rateSchema,
  signedMoneySchema,
  unitSchema,
} from './common.model';
import {LIMITS} from './limits';
import {PAYMENT_METHOD_TYPES, settingsFieldsSchema} from './settings.model';

/** A payment method as it was when the money moved. */
export const methodSnapshotSchema = z.strictObject({
  methodId: idSchema,
  methodName: nameSchema,
  methodType: z.enum(PAYMENT_METHOD_TYPES),
  cashBookId: idSchema,
});
export type MethodSnapshot = z.infer<typeof methodSnapshotSchema>;

/** Money paid or refunded by one method. Change is not part of `amount`. */
export const methodAmountSchema = methodSnapshotSchema.extend({
  amount: positiveMoneySchema,
});
export type MethodAmount = z.infer<typeof methodAmountSchema>;

const soldComponentSchema = z.strictObject({
  productId: idSchema,
  /** Per one base unit of the bundle. */
  qty: positiveQuantitySchema,
  tracked: z.boolean(),
});

const saleLineSchema = z.strictObject({
  /** Null for a typed line. */
  productId: idSchema.nullable(),
  name: nameSchema,
  unit: unitSchema,
  qty: positiveQuantitySchema,
  price: moneySchema,
  discount: moneySchema,
  /** Whether the line takes stock of `productId` itself. */
  tracked: z.boolean(),
  /** Base units in one `unit`; absent for the base unit. */
  unitFactor: positiveQuantitySchema.optional(),
  /** The catalogue's price, present when the cashier changed it. */
  listPrice: moneySchema.optional(),
  /** Replaces qty × price on a line that was sold by money. */
  fixedAmount: positiveMoneySchema.optional(),
  taxExempt: z.boolean().optional(),
  note: noteSchema.optional(),
  components: z
    .array(soldComponentSchema)
    .min(1)
    .max(LIMITS.componentCount)
    .optional(),
});
export type SaleLine = z.infer<typeof saleLineSchema>;

export const saleSchema = defineRecord('sale', {
  /** The receipt number is `deviceCode` and this counter. */
  sequence: z.int().min(1),
  store: settingsFieldsSchema.pick({
    name: true,
    address: true,
    phone: true,
    receiptFooter: true,
  }),
  customerId: idSchema.nullable(),
  customerName: nameSchema.nullable(),
  lines: z.array(saleLineSchema).min(1).max(LIMITS.lineCount),
  /** The sum of the lines after their own discounts. */
  subtotal: moneySchema,
  discount: moneySchema,
  taxRate: rateSchema,
  taxName: settingsFieldsSchema.shape.taxName,
  taxIncluded: z.boolean(),
  tax: moneySchema,
  total: moneySchema,
  /** What cash rounding added to the amount due. It is not part of `total`. */
  rounding: signedMoneySchema,
  payments: z.array(methodAmountSchema).max(LIMITS.paymentCount),
  /** Cash handed over, change included. */
  tendered: moneySchema,
  dueDay: daySchema.optional(),
  /** What the customer owed in all after this sale, as printed. */
  customerBalance: moneySchema.optional(),
});
export type Sale = z.infer<typeof saleSchema>;

/**
 * `saleSchema` without the checks that a sale passes by the way it is built: it
 * has no unknown field, and these fields are copied from validated records.
 */
export const builtSaleSchema = z.object({
  ...saleSchema.omit({
    customerId: true,
    customerName: true,
    taxRate: true,
    taxName: true,
    taxIncluded: true,
  }).shape,
  lines: z
    .array(
      z.object(saleLineSchema.omit({productId: true, components: true}).shape),
    )
    .min(1)
    .max(LIMITS.lineCount),
  payments: z
    .array(z.object({amount: positiveMoneySchema}))
    .max(LIMITS.paymentCount),
});

/** A debt from before the app. It is repaid like a sale but is not revenue. */
export const openingDebtSchema = defineRecord('openingDebt', {
  customerId: idSchema,
  customerName: nameSchema,
  total: positiveMoneySchema,
  note: noteSchema,
  dueDay: daySchema.optional(),
});
export type OpeningDebt = z.infer<typeof openingDebtSchema>;
