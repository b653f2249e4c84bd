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
} from './common.model';

// `subjectId` is the employee whose shift it is; only they and owners read it.

export const shiftOpenSchema = defineRecord('shiftOpen', {
  subjectId: idSchema,
  openingFloat: moneySchema,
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

export const shiftCloseSchema = defineRecord('shiftClose', {
  ...shiftEventShape,
  denominations: z
    .array(z.strictObject({value: positiveMoneySchema, count: z.int().min(1)}))
    .max(30),
  counted: moneySchema,
  /** What the closing phone expected in the drawer. */
  expected: signedMoneySchema,
  note: noteSchema,
});
export type ShiftClose = z.infer<typeof shiftCloseSchema>;

/**
 * The owner books a shift's difference, or one of its cash movements, as income
 * (positive) or an expense. The earliest booking of each `sourceId` counts.
 */
export const shiftBookingSchema = defineRecord('shiftBooking', {
  ...shiftEventShape,
  /** The id of the `shiftClose` or `shiftCash` record. */
  sourceId: idSchema,
  cashBookId: idSchema,
  category: nameSchema,
  amount: signedMoneySchema,
});
export type ShiftBooking = z.infer<typeof shiftBookingSchema>;
