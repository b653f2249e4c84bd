import * as z from 'zod';
import {
  codeSchema,
  definePatch,
  idSchema,
  moneySchema,
  nameSchema,
  positiveQuantitySchema,
  quantitySchema,
  unitSchema,
  type Entity,
} from './common.model';
import {LIMITS} from './limits';

const bundleItemSchema = z.strictObject({
  productId: idSchema,
  qty: positiveQuantitySchema,
});
export type BundleItem = z.infer<typeof bundleItemSchema>;

const extraUnitSchema = z.strictObject({
  name: unitSchema.min(1),
  /** Base units in one of this unit: a carton of 40 is 40000. */
  factor: positiveQuantitySchema,
  price: moneySchema,
  barcode: codeSchema.nullable(),
});
export type ExtraUnit = z.infer<typeof extraUnitSchema>;

/** The price of one base unit from `minQty` upward. */
const quantityPriceSchema = z.strictObject({
  minQty: positiveQuantitySchema,
  price: moneySchema,
});

/** Stock and cost are not fields: they derive from movements and cost records. */
export const productFieldsSchema = z.strictObject({
  name: nameSchema,
  sku: codeSchema.nullable(),
  barcode: codeSchema.nullable(),
  category: nameSchema.nullable(),
  sellPrice: moneySchema,
  unit: unitSchema,
  trackStock: z.boolean(),
  minStock: quantitySchema,
  photoId: idSchema.nullable(),
  /** A product with components is a bundle. */
  components: z.array(bundleItemSchema).max(LIMITS.componentCount),
  extraUnits: z.array(extraUnitSchema).max(LIMITS.extraUnitCount),
  quantityPrices: z.array(quantityPriceSchema).max(LIMITS.quantityPriceCount),
  taxExempt: z.boolean(),
  /** The id of the first product in the chain of copies that led to this one. */
  originId: idSchema.nullable(),
  archived: z.boolean(),
});
export type ProductFields = z.infer<typeof productFieldsSchema>;
export type Product = Entity<ProductFields>;
export const productPatchSchema = definePatch('product', productFieldsSchema);

export const DEFAULT_PRODUCT: ProductFields = {
  name: '',
  sku: null,
  barcode: null,
  category: null,
  sellPrice: 0,
  unit: 'pcs',
  trackStock: false,
  minStock: 0,
  photoId: null,
  components: [],
  extraUnits: [],
  quantityPrices: [],
  taxExempt: false,
  originId: null,
  archived: false,
};
