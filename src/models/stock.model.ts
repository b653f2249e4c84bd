import * as z from 'zod';
import {
  defineRecord,
  idSchema,
  moneySchema,
  nameSchema,
  noteSchema,
  positionSchema,
  signedQuantitySchema,
  timestampSchema,
} from './common.model';
import {LIMITS} from './limits';

const MOVEMENT_TYPES = [
  'opening',
  'adjust',
  'count',
  'purchase',
  'transfer_in',
  'transfer_out',
] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

export const ADJUSTMENT_REASONS = [
  'damaged',
  'lost',
  'expired',
  'found',
  'ownUse',
  'correction',
] as const;
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

const movementLineSchema = z.strictObject({
  productId: idSchema,
  /** In base units: the signed change, or for a count the quantity counted. */
  qty: signedQuantitySchema,
  /** Set on a purchase of a product whose stock is not tracked. */
  untracked: z.boolean().optional(),
  /** On a count: when this product was counted, if before the record's time. */
  countedAt: timestampSchema.optional(),
});

/** Quantities only, since every member reads it. Sales carry their own stock. */
export const stockMovementSchema = defineRecord('stockMovement', {
  type: z.enum(MOVEMENT_TYPES),
  lines: z.array(movementLineSchema).min(1).max(LIMITS.lineCount),
  /** When a back-dated purchase takes effect. */
  effectiveAt: timestampSchema.optional(),
  reason: z.enum(ADJUSTMENT_REASONS).optional(),
  note: noteSchema.optional(),
  /** Set on an opening or a count that an import wrote. */
  imported: z.boolean().optional(),
  /** The other side of a transfer. */
  otherStore: z.strictObject({id: idSchema, name: nameSchema}).optional(),
});
export type StockMovement = z.infer<typeof stockMovementSchema>;

/** Cancels a purchase's movement. */
export const stockCancellationSchema = defineRecord('stockCancellation', {
  target: positionSchema,
});
export type StockCancellation = z.infer<typeof stockCancellationSchema>;

/**
 * Unit costs, for owners only. A product's first `opening` starts its history, and
 * a later one is ignored. `edit` sets the cost from `at`. `transfer` has the `id`,
 * `at` and line order of the `transfer_in` movement that it values; a null cost
 * was unknown.
 */
export const costSchema = defineRecord('cost', {
  type: z.enum(['opening', 'edit', 'transfer']),
  lines: z
    .array(
      z.strictObject({productId: idSchema, unitCost: moneySchema.nullable()}),
    )
    .min(1)
    .max(LIMITS.lineCount),
});
export type CostRecord = z.infer<typeof costSchema>;
