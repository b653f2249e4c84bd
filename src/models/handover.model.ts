import * as z from 'zod';
import {MAX_PHOTO_BYTES} from '../devices/camera';
import {idSchema, timestampSchema} from './common.model';
import {RECORD_SCHEMAS, type RecordKind} from './record.model';

// A handover is a record that its writer may no longer send. It waits outside
// the store's collections until an owner accepts or rejects it.

export const HANDOVER_LIMITS = {
  /** Records in one call. Callers also keep a request under 5 MB. */
  batchSize: 50,
  /** Undecided records of one person in one store. */
  pendingCount: 500,
} as const;

export const recordKeySchema = z.object({
  kind: z.enum(Object.keys(RECORD_SCHEMAS) as RecordKind[]),
  id: idSchema,
});
export type RecordKey = z.infer<typeof recordKeySchema>;

export const handoverItemSchema = z.object({
  record: recordKeySchema.loose(),
  /** The JPEG of a photo or an attachment. */
  jpegBase64: z
    .base64()
    .max(Math.ceil(MAX_PHOTO_BYTES / 3) * 4)
    .optional(),
});
export type HandoverItem = z.infer<typeof handoverItemSchema>;

/**
 * - `accepted`: the record is in the store, whichever way it got there.
 * - `notSubmitted`: the server does not hold it. `submitHandover` answers this
 *   past `HANDOVER_LIMITS.pendingCount`; submit it again later.
 * - `ineligible`: it is invalid, another person's, or never a cashier's to write.
 */
export const handoverStatusSchema = z.enum([
  'pending',
  'accepted',
  'rejected',
  'notSubmitted',
  'ineligible',
]);
export type HandoverStatus = z.infer<typeof handoverStatusSchema>;

export const pendingHandoverSchema = z.object({
  handoverId: z.string(),
  submitterId: idSchema,
  submitterName: z.string(),
  submittedAt: timestampSchema,
  /** It passed the server's `validateRecord`. */
  record: z.unknown(),
});
export type PendingHandover = z.infer<typeof pendingHandoverSchema>;
