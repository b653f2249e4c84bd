import type {Control, UseFormReturn} from 'react-hook-form';
import * as z from 'zod';
import {matchCategory} from '../../domain/category';
import {
  moneySchema,
  nameSchema,
  positiveQuantitySchema,
  quantitySchema,
  unitSchema,
  type Money,
} from '../../models/common.model';
import {LIMITS} from '../../models/limits';
import {
  DEFAULT_PRODUCT,
  type Product,
  type ProductFields,
} from '../../models/product.model';
import type {
  NewProductInput,
  ProductInput,
} from '../../services/product.service';
import {pickChangedFields} from '../../utils/changed-fields';

/** For a number field that starts empty and must be filled in. */
export function requireValue<Value extends number>(
  schema: z.ZodType<Value, Value>,
) {
  return schema.nullable().pipe(schema);
}

function defineOptionalText(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .transform(text => text || null);
}

const optionalCodeSchema = defineOptionalText(LIMITS.codeLength);

function listRepeatedIndexes(values: readonly unknown[]): number[] {
  return values.flatMap((value, index) =>
    values.indexOf(value) < index ? index : [],
  );
}

const fieldsSchema = z.object({
  name: nameSchema,
  sellPrice: requireValue(moneySchema),
  cost: moneySchema.nullable(),
  trackStock: z.boolean(),
  openingStock: quantitySchema.nullable(),
  minStock: quantitySchema.nullable().transform(qty => qty ?? 0),
  unit: unitSchema,
  category: defineOptionalText(LIMITS.nameLength),
  sku: optionalCodeSchema,
  barcode: optionalCodeSchema,
  photoId: z.string().nullable(),
  /** A newly taken photo, as base64 JPEG. */
  photo: z.string().nullable(),
  components: z.array(
    z.object({
      productId: z.string(),
      qty: requireValue(positiveQuantitySchema),
    }),
  ),
  extraUnits: z.array(
    z.object({
      name: unitSchema.min(1),
      factor: requireValue(positiveQuantitySchema),
      price: requireValue(moneySchema),
      barcode: optionalCodeSchema,
    }),
  ),
  quantityPrices: z.array(
    z.object({
      minQty: requireValue(positiveQuantitySchema),
      price: requireValue(moneySchema),
    }),
  ),
  taxExempt: z.boolean(),
});

/** A known cost can be changed, but no record makes it unknown again. */
export function createProductFormSchema(initialCost: Money | null) {
  return fieldsSchema.superRefine(
    ({cost, unit, extraUnits, quantityPrices}, context) => {
      const addIssue = (message: string, ...path: (string | number)[]) =>
        context.addIssue({code: 'custom', message, path});
      if (initialCost !== null && cost === null) {
        addIssue('costCannotBeCleared', 'cost');
      }
      const unitNames = [unit, ...extraUnits.map(({name}) => name)];
      for (const index of listRepeatedIndexes(
        unitNames.map(name => name.toLowerCase()),
      )) {
        addIssue('unitRepeated', 'extraUnits', index - 1, 'name');
      }
      for (const index of listRepeatedIndexes(
        quantityPrices.map(({minQty}) => minQty),
      )) {
        addIssue('minQtyRepeated', 'quantityPrices', index, 'minQty');
      }
    },
  );
}

export type ProductFormInput = z.input<typeof fieldsSchema>;
export type ProductFormValues = z.output<typeof fieldsSchema>;
export type ProductForm = UseFormReturn<
  ProductFormInput,
  unknown,
  ProductFormValues
>;
export type ProductFormControl = Control<
  ProductFormInput,
  unknown,
  ProductFormValues
>;

export interface ProductFormSectionProps {
  form: ProductForm;
  /** Absent for a new product. */
  productId?: string;
}

export function toProductFormInput(
  product: ProductFields,
  cost: Money | null,
): ProductFormInput {
  return {
    ...product,
    cost,
    openingStock: null,
    minStock: product.minStock || null,
    category: product.category ?? '',
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
    photo: null,
    extraUnits: product.extraUnits.map(unit => ({
      ...unit,
      barcode: unit.barcode ?? '',
    })),
  };
}

export const NEW_PRODUCT_INPUT: ProductFormInput = {
  ...toProductFormInput(DEFAULT_PRODUCT, null),
  sellPrice: null,
  trackStock: true,
};

/** A category typed in another case takes the spelling in `categories`. */
export function toNewProductInput(
  values: ProductFormValues,
  categories: readonly string[],
): NewProductInput {
  return {
    ...values,
    category: values.category && matchCategory(values.category, categories),
    quantityPrices: [...values.quantityPrices].sort(
      (a, b) => a.minQty - b.minQty,
    ),
    cost: values.cost ?? undefined,
    photo: values.photo ?? undefined,
    openingStock: values.openingStock ?? undefined,
  };
}

/** Returns only what the user edited, so that another phone's edit of the rest stands. */
export function getProductChanges(
  initialProduct: Product,
  initialCost: Money | null,
  {openingStock, ...input}: NewProductInput,
): ProductInput {
  return pickChangedFields<ProductInput>(
    {...initialProduct, cost: initialCost ?? undefined},
    input,
  );
}
