import type {Control} from 'react-hook-form';
import * as z from 'zod';
import {nameSchema, phoneSchema, rateSchema} from '../../models/common.model';
import {
  settingsFieldsSchema,
  type SettingsFields,
} from '../../models/settings.model';

/** The store's settings, where an empty phone or tax box holds null. */
export const storeFormSchema = settingsFieldsSchema
  .omit({qrisPayload: true})
  .extend({
    phone: phoneSchema.nullable().transform(phone => phone ?? ''),
    taxRate: rateSchema.nullable().transform(rate => rate ?? 0),
    ownerName: nameSchema.or(z.literal('')),
  })
  .strip();

export type StoreFormInput = z.input<typeof storeFormSchema>;
export type StoreFormValues = z.output<typeof storeFormSchema>;
export type StoreFormControl = Control<
  StoreFormInput,
  unknown,
  StoreFormValues
>;

export function toStoreFormInput(settings: SettingsFields): StoreFormInput {
  return {...settings, phone: settings.phone || null, ownerName: ''};
}

/** Returns only the fields that the user changed, so that another phone's edit of the others stands. */
export function getSettingsChanges(
  initialSettings: SettingsFields,
  {ownerName, ...values}: StoreFormValues,
): Partial<SettingsFields> {
  const cashRounding = values.currency === 'IDR' ? values.cashRounding : 0;
  const changes = Object.entries({...values, cashRounding}).filter(
    ([name, value]) => value !== initialSettings[name as keyof SettingsFields],
  );
  return Object.fromEntries(changes);
}
