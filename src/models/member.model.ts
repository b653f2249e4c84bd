import * as z from 'zod';
import {GRANTS, ROLES} from './access.model';
import {idSchema, nameSchema, timestampSchema} from './common.model';

/** Trims and lower-cases, so that one mailbox is one account. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());
export const utcOffsetSchema = z.int().min(-720).max(840);
const deviceCodeSchema = z.string().regex(/^[A-Z]{1,8}$/);

export const accessSchema = z.object({
  role: z.enum(ROLES),
  grants: z.array(z.enum(GRANTS)).max(GRANTS.length),
});

/**
 * The document at `getMemberPath`. Only Functions write it, and a client reads
 * only its own. `removed` means that the owner took this store away;
 * reactivation restores only the stores that are `deactivated`.
 */
export const memberSchema = accessSchema.extend({
  storeId: idSchema,
  userId: idSchema,
  email: z.string(),
  displayName: nameSchema,
  status: z.enum(['active', 'deactivated', 'removed']),
  /** False until the invited person first signs in. */
  hasJoined: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export function getMemberPath(storeId: string, userId: string): string {
  return `stores/${storeId}/members/${userId}`;
}

/** One of the caller's present or former stores. */
export const membershipSchema = accessSchema.extend({
  storeId: idSchema,
  storeName: z.string(),
  utcOffsetMinutes: utcOffsetSchema,
  displayName: nameSchema,
  active: z.boolean(),
  isCreator: z.boolean(),
  /** This installation's receipt code. Null exactly when `active` is false. */
  deviceCode: deviceCodeSchema.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** A member of one store, as its owners see them. */
export const employeeSchema = accessSchema.extend({
  userId: idSchema,
  email: z.string(),
  displayName: nameSchema,
  active: z.boolean(),
  hasJoined: z.boolean(),
  /** A store's creator cannot be demoted, deactivated or removed. */
  isCreator: z.boolean(),
  /** The caller's stores that this employee is assigned to. */
  storeIds: z.array(idSchema),
});
export type Employee = z.infer<typeof employeeSchema>;

/** One installation in one store, as of its last `checkIn`. */
export const storeDeviceSchema = z.object({
  deviceCode: deviceCodeSchema,
  deviceName: z.string(),
  /** Who was signed in. */
  userId: idSchema,
  displayName: z.string(),
  lastContactAt: timestampSchema,
  /** The highest receipt counter that the phone has used; 0 before its first sale. */
  highestSequence: z.int().min(0),
  /** Records that the phone had not sent. */
  pendingCount: z.int().min(0),
});
export type StoreDevice = z.infer<typeof storeDeviceSchema>;
