import * as z from 'zod';
import {COLLECTIONS, type CollectionName} from './collection.model';
import {idSchema, nameSchema, timestampSchema} from './common.model';
import {
  HANDOVER_LIMITS,
  handoverItemSchema,
  handoverStatusSchema,
  pendingHandoverSchema,
  recordKeySchema,
} from './handover.model';
import {importProductsRequestSchema, importSummarySchema} from './import.model';
import {LIMITS} from './limits';
import {
  accessSchema,
  emailSchema,
  employeeSchema,
  membershipSchema,
  storeDeviceSchema,
  utcOffsetSchema,
} from './member.model';
import {packManifestSchema} from './pack.model';
import {settingsFieldsSchema} from './settings.model';

export const SIGN_IN_CODE_LENGTH = 6;
/** Stores that one account can create. */
export const MAX_STORE_COUNT = 50;

export const REFUSAL_CODES = [
  // Any callable.
  'invalidRequest',
  'unauthenticated',
  'permissionDenied',
  'rateLimited', // params: retryAfterSeconds
  // requestCode.
  'resendTooSoon', // params: retryAfterSeconds
  'mailFailed',
  // verifyCode and deleteAccount. The last two need a new code.
  'wrongCode',
  'codeExpired',
  'tooManyAttempts',
  // createStore.
  'tooManyStores', // params: limit
  // Employees.
  'alreadyMember',
  'employeeNotFound',
  'creatorProtected',
  'cannotChangeOwnAccess',
] as const;

/** The `details` of a callable's error. An error without them is not a refusal. */
export const refusalSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type Refusal = z.infer<typeof refusalSchema>;

const emptySchema = z.object({});
const languageSchema = z.enum(['id', 'en']);
const signInCodeSchema = z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);
const storeRequestSchema = z.object({storeId: idSchema});
const collectionSchema = z.enum(Object.keys(COLLECTIONS) as CollectionName[]);
const assignmentSchema = accessSchema.extend({
  storeIds: z.array(idSchema).min(1).max(MAX_STORE_COUNT),
});
const storeNamesSchema = z.array(
  z.object({storeId: idSchema, storeName: z.string()}),
);
/** In the order of the request's records. */
const statusesSchema = z.object({statuses: z.array(handoverStatusSchema)});

/** Every callable Function. All but the first two need a signed-in caller. */
export const CALLABLES = {
  requestCode: {
    request: z.object({email: emailSchema, language: languageSchema}),
    response: z.object({retryAfterSeconds: z.int()}),
  },
  verifyCode: {
    request: z.object({email: emailSchema, code: signInCodeSchema}),
    response: z.object({token: z.string(), userId: idSchema}),
  },

  /** Idempotent by `storeId`. The next `checkIn` lists the store. */
  createStore: {
    request: storeRequestSchema.extend({
      settings: settingsFieldsSchema.partial().required({name: true}),
      utcOffsetMinutes: utcOffsetSchema,
      language: languageSchema,
      /** The owner's name on receipts. Defaults to their name in another store, or their address before the @. */
      displayName: nameSchema.optional(),
    }),
    response: emptySchema,
  },
  /** Allots a receipt code in each active store where the installation has none. */
  checkIn: {
    request: z.object({
      /** Random, and made anew by each install. */
      installationId: idSchema,
      deviceName: z.string().max(LIMITS.nameLength),
      reports: z
        .array(
          storeDeviceSchema
            .pick({highestSequence: true, pendingCount: true})
            .extend({storeId: idSchema}),
        )
        .max(500),
    }),
    response: z.object({
      serverTime: timestampSchema,
      memberships: z.array(membershipSchema),
    }),
  },
  /** Owners only. */
  listDevices: {
    request: storeRequestSchema,
    response: z.object({devices: z.array(storeDeviceSchema)}),
  },

  /** Owners only, as are the next three. The list includes the caller. */
  listEmployees: {
    request: storeRequestSchema,
    response: z.object({employees: z.array(employeeSchema)}),
  },
  /** Inviting someone who has not joined yet sends the invitation again. */
  inviteEmployee: {
    request: assignmentSchema.extend({
      email: emailSchema,
      displayName: nameSchema.optional(),
      language: languageSchema,
    }),
    /** The person can sign in even when `mailSent` is false. */
    response: z.object({userId: idSchema, mailSent: z.boolean()}),
  },
  /** Assigns a member of `storeId` to `storeIds`, and takes the caller's other stores away. */
  updateEmployee: {
    request: assignmentSchema.extend({
      storeId: idSchema,
      userId: idSchema,
      displayName: nameSchema,
    }),
    response: emptySchema,
  },
  /** Deactivates or reactivates a member of `storeId` in all the caller's stores. */
  setEmployeeActive: {
    request: storeRequestSchema.extend({userId: idSchema, active: z.boolean()}),
    response: emptySchema,
  },

  /** Present and former members. Idempotent by each record's kind and id. */
  submitHandover: {
    request: storeRequestSchema.extend({
      items: z.array(handoverItemSchema).min(1).max(HANDOVER_LIMITS.batchSize),
    }),
    response: statusesSchema,
  },
  /** Present and former members, for their own records. */
  getHandoverStatuses: {
    request: storeRequestSchema.extend({
      records: z.array(recordKeySchema).min(1).max(HANDOVER_LIMITS.batchSize),
    }),
    response: statusesSchema,
  },
  /** Owners only. Returns the oldest batch; `pendingCount` counts all. */
  listHandovers: {
    request: storeRequestSchema,
    response: z.object({
      handovers: z.array(pendingHandoverSchema),
      pendingCount: z.int(),
    }),
  },
  /** Owners only. The first decision on a record stands. */
  resolveHandovers: {
    request: storeRequestSchema.extend({
      handoverIds: z.array(idSchema).min(1).max(HANDOVER_LIMITS.batchSize),
      decision: z.enum(['accepted', 'rejected']),
    }),
    response: emptySchema,
  },

  /**
   * Packs a bounded number of settled records. Call again while `complete` is
   * false; the packs listed so far can be read meanwhile. A collection whose
   * packs the caller cannot read gets an empty manifest.
   */
  buildPacks: {
    request: storeRequestSchema.extend({
      collections: z
        .array(collectionSchema)
        .max(collectionSchema.options.length),
    }),
    response: z.object({
      manifests: z.partialRecord(collectionSchema, packManifestSchema),
      complete: z.boolean(),
    }),
  },

  /** Owners only. Writes the valid rows, all or none. Refuses with `importTooManyRows`. */
  importProducts: {
    request: importProductsRequestSchema,
    response: importSummarySchema,
  },

  /** A store is deleted with the account when it has no other active owner. */
  previewAccountDeletion: {
    request: emptySchema,
    response: z.object({
      deletedStores: storeNamesSchema,
      keptStores: storeNamesSchema,
    }),
  },
  /** `code` comes from a `requestCode` for the caller's own address. */
  deleteAccount: {
    request: z.object({code: signInCodeSchema}),
    response: emptySchema,
  },
} satisfies Record<string, {request: z.ZodType; response: z.ZodType}>;

export type CallableName = keyof typeof CALLABLES;
export type ApiRequest<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['request']
>;
export type ApiResponse<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['response']
>;
