import * as z from 'zod';
import {
  definePatch,
  moneySchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  type Entity,
} from './common.model';

export const customerFieldsSchema = z.strictObject({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  note: noteSchema,
  /** Only an owner sets `creditLimit` and `archived`. */
  creditLimit: moneySchema.nullable(),
  archived: z.boolean(),
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;
export type Customer = Entity<CustomerFields>;
export const customerPatchSchema = definePatch(
  'customer',
  customerFieldsSchema,
);
export const DEFAULT_CUSTOMER: CustomerFields = {
  name: '',
  phone: null,
  note: '',
  creditLimit: null,
  archived: false,
};

export const supplierFieldsSchema = z.strictObject({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  address: noteSchema,
  archived: z.boolean(),
});
export type SupplierFields = z.infer<typeof supplierFieldsSchema>;
export type Supplier = Entity<SupplierFields>;
export const supplierPatchSchema = definePatch(
  'supplier',
  supplierFieldsSchema,
);
export const DEFAULT_SUPPLIER: SupplierFields = {
  name: '',
  phone: null,
  address: '',
  archived: false,
};
