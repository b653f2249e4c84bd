import * as z from 'zod';
import {LIMITS} from './limits';

/** The format version that this release writes, and the newest that it reads. */
export const FORMAT_VERSION = 1;

// A plain number is assignable to each of these, but they are not assignable to
// one another.
type Tagged<Tag> = number & {readonly __unit?: Tag};
/** An integer in the currency's smallest unit. */
export type Money = Tagged<'money'>;
/** An integer number of thousandths: 0.25 kg is 250. */
export type Quantity = Tagged<'quantity'>;
/** An integer number of hundredths of a percent: 11% is 1100. */
export type BasisPoints = Tagged<'basisPoints'>;
/** A business day, `YYYY-MM-DD`, in the store's UTC offset. */
export type Day = string;
/** Inclusive at both ends. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const CURRENCIES = ['IDR', 'USD', 'SGD', 'MYR', 'EUR'] as const;
export type Currency = (typeof CURRENCIES)[number];
export type Language = 'id' | 'en';

const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
export const timestampSchema = z.int().min(1).max(MAX_TIMESTAMP);
export const daySchema = z.iso.date();
export const moneySchema: z.ZodType<Money, Money> = z
  .int()
  .min(0)
  .max(LIMITS.money);
export const signedMoneySchema: z.ZodType<Money, Money> = z
  .int()
  .min(-LIMITS.money)
  .max(LIMITS.money);
export const positiveMoneySchema: z.ZodType<Money, Money> = z
  .int()
  .min(1)
  .max(LIMITS.money);
export const quantitySchema: z.ZodType<Quantity, Quantity> = z
  .int()
  .min(0)
  .max(LIMITS.quantity);
export const signedQuantitySchema: z.ZodType<Quantity, Quantity> = z
  .int()
  .min(-LIMITS.quantity)
  .max(LIMITS.quantity);
export const positiveQuantitySchema: z.ZodType<Quantity, Quantity> = z
  .int()
  .min(1)
  .max(LIMITS.quantity);
export const rateSchema: z.ZodType<BasisPoints, BasisPoints> = z
  .int()
  .min(0)
  .max(10_000);
export const nameSchema = z.string().min(1).max(LIMITS.nameLength);
export const codeSchema = z.string().min(1).max(LIMITS.codeLength);
export const unitSchema = z.string().max(LIMITS.unitLength);
export const noteSchema = z.string().max(LIMITS.noteLength);
/** E.164. */
export const phoneSchema = z.string().regex(/^\+[1-9]\d{8,14}$/);

/**
 * A position in time order; ties go by id. Records name one another by
 * position, so that storage finds them without an index of ids.
 */
export const positionSchema = z.strictObject({
  at: timestampSchema,
  id: idSchema,
});
export type Position = z.infer<typeof positionSchema>;

/** Fields of every record. Its Firestore document adds `ownerId` and `syncedAt`. */
export const envelopeSchema = z.strictObject({
  id: idSchema,
  version: z.literal(FORMAT_VERSION),
  at: timestampSchema,
  /** The business day of `effectiveAt` where a record has one, else of `at`. */
  day: z.string(),
  employeeId: idSchema,
  employeeName: nameSchema,
  /** The writing phone's receipt code; empty for a record that a Function wrote. */
  deviceCode: z.string().regex(/^[A-Z]{0,8}$/),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export function defineRecord<
  const Kind extends string,
  Shape extends z.ZodRawShape,
>(kind: Kind, shape: Shape) {
  return z.strictObject({
    ...envelopeSchema.shape,
    kind: z.literal(kind),
    ...shape,
  });
}

/** An edit of the entity `recordId`. Per field, the highest `rev` wins; ties go by id. */
export function definePatch<
  const Kind extends string,
  Shape extends z.ZodRawShape,
>(kind: Kind, fieldsSchema: z.ZodObject<Shape, z.core.$strict>) {
  return defineRecord(kind, {
    recordId: idSchema,
    rev: timestampSchema,
    set: fieldsSchema.partial(),
  });
}

/** The merge of an entity's patches. `rev` is the highest among them. */
export type Entity<Fields> = Fields & {id: string; rev: number};
