import * as z from 'zod';
import {
  defineRecord,
  idSchema,
  moneySchema,
  nameSchema,
  noteSchema,
  positionSchema,
  positiveMoneySchema,
  signedMoneySchema,
  timestampSchema,
} from './common.model';

/** What a cashier gave away or took back. `priceChange` is negative for a price cut. */
export const CONCESSION_FIGURES = [
  'discount',
  'priceChangeCount',
  'priceChange',
  'returnCount',
  'returned',
] as const;

/**
 * Cash that entered the drawer, or left it if negative. `otherCash` is an owner's
 * purchases, own money and transfers between books.
 */
export const CASH_FIGURES = [
  'cashSales',
  'cashRepayments',
  'cashRefunds',
  'cashIncome',
  'cashExpenses',
  'otherCash',
] as const;

/** Payments less refunds, by the type of the method. */
export const NON_CASH_FIGURES = ['qris', 'transfer', 'card', 'other'] as const;

export const SHIFT_FIGURES = [
  'saleCount',
  'salesTotal',
  ...CASH_FIGURES,
  ...NON_CASH_FIGURES,
  ...CONCESSION_FIGURES,
] as const;
export type ShiftFigures = Record<(typeof SHIFT_FIGURES)[number], number>;

// `subjectId` is the employee whose shift it is; only they and owners read it.

export const shiftOpenSchema = defineRecord('shiftOpen', {
  subjectId: idSchema,
  openingFloat: moneySchema,
  /** The book that cash payments went into at the opening: the drawer's. */
  cashBookId: idSchema,
});
export type ShiftOpen = z.infer<typeof shiftOpenSchema>;

const shiftEventShape = {subjectId: idSchema, target: positionSchema};

/** Cash put into the drawer (positive) or taken out of it. It moves no book until it is booked. */
export const shiftCashSchema = defineRecord('shiftCash', {
  ...shiftEventShape,
  amount: signedMoneySchema,
  note: noteSchema,
});
export type ShiftCash = z.infer<typeof shiftCashSchema>;

/** The latest counts: a recount or a note repeats the record with the same `closedAt`. */
export const shiftCloseSchema = defineRecord('shiftClose', {
  ...shiftEventShape,
  closedAt: timestampSchema,
  denominations: z
    .array(z.strictObject({value: positiveMoneySchema, count: z.int().min(1)}))
    .max(30),
  /** The denominations, and any cash that was entered as one amount. */
  counted: moneySchema,
  /** What the closing phone expected in the drawer. */
  expected: signedMoneySchema,
  /**
   * The sums of the shift's records, before corrections. Null when another phone
   * closed the shift, since it may not have had every record.
   */
  figures: z.partialRecord(z.enum(SHIFT_FIGURES), z.int()).nullable(),
  note: noteSchema,
});
export type ShiftClose = z.infer<typeof shiftCloseSchema>;

/**
 * The owner books a shift's difference, or one of its cash movements, as income
 * (positive) or an expense. The latest booking of each `sourceId` counts, and an
 * `amount` of 0 cancels the earlier ones.
 */
export const shiftBookingSchema = defineRecord('shiftBooking', {
  ...shiftEventShape,
  /** The id of a `shiftCash` record, or of the `shiftOpen` record for the difference. */
  sourceId: idSchema,
  cashBookId: idSchema,
  category: nameSchema,
  amount: signedMoneySchema,
});
export type ShiftBooking = z.infer<typeof shiftBookingSchema>;

export type ShiftRecord = ShiftOpen | ShiftCash | ShiftClose | ShiftBooking;
