import * as z from 'zod';
import {
  CURRENCIES,
  definePatch,
  idSchema,
  nameSchema,
  noteSchema,
  rateSchema,
  type Entity,
} from './common.model';
import {LIMITS} from './limits';

/** 0 is off; 100 rounds to the nearest; 500 and 1000 round down. */
export const CASH_ROUNDING_STEPS = [0, 100, 500, 1000] as const;
export type CashRoundingStep = (typeof CASH_ROUNDING_STEPS)[number];

export const settingsFieldsSchema = z.strictObject({
  name: nameSchema,
  address: noteSchema,
  phone: z.string().max(LIMITS.codeLength),
  receiptFooter: noteSchema,
  currency: z.enum(CURRENCIES),
  taxRate: rateSchema,
  /** Empty means the language's own word for tax. */
  taxName: z.string().max(LIMITS.unitLength),
  taxIncluded: z.boolean(),
  cashRounding: z.literal(CASH_ROUNDING_STEPS),
  qrisPayload: z.string().max(512).nullable(),
  shiftsEnabled: z.boolean(),
});
export type SettingsFields = z.infer<typeof settingsFieldsSchema>;
export type StoreSettings = Entity<SettingsFields>;
export const settingsPatchSchema = definePatch(
  'settings',
  settingsFieldsSchema,
);

/** The `recordId` of every settings patch. */
export const SETTINGS_ID = 'store';
export const DEFAULT_SETTINGS: SettingsFields = {
  name: '',
  address: '',
  phone: '',
  receiptFooter: '',
  currency: 'IDR',
  taxRate: 0,
  taxName: '',
  taxIncluded: false,
  cashRounding: 0,
  qrisPayload: null,
  shiftsEnabled: false,
};

export const PAYMENT_METHOD_TYPES = [
  'cash',
  'transfer',
  'qris',
  'card',
  'other',
] as const;
export type PaymentMethodType = (typeof PAYMENT_METHOD_TYPES)[number];

export const paymentMethodFieldsSchema = z.strictObject({
  name: nameSchema,
  type: z.enum(PAYMENT_METHOD_TYPES),
  active: z.boolean(),
  cashBookId: idSchema,
});
export type PaymentMethodFields = z.infer<typeof paymentMethodFieldsSchema>;
export type PaymentMethod = Entity<PaymentMethodFields>;
export const paymentMethodPatchSchema = definePatch(
  'paymentMethod',
  paymentMethodFieldsSchema,
);

/** Every store starts with a method and two books under these ids. */
export const CASH_METHOD_ID = 'cash';
export const CASH_BOOK_ID = 'cash';
export const BANK_BOOK_ID = 'bank';
export const DEFAULT_PAYMENT_METHOD: PaymentMethodFields = {
  name: '',
  type: 'other',
  active: true,
  cashBookId: CASH_BOOK_ID,
};
