import * as z from 'zod';
import {ONE_UNIT} from '../../domain/arithmetic';
import {createCartItem, type CartItem} from '../../domain/cart';
import type {Discount} from '../../domain/sale-totals';
import {
  moneySchema,
  nameSchema,
  noteSchema,
  positiveMoneySchema,
  positiveQuantitySchema,
} from '../../models/common.model';
import type {Product} from '../../models/product.model';

export const discountDraftSchema = z.object({
  type: z.enum(['amount', 'percent']),
  /** Money or basis points, by `type`. */
  value: z.int().min(0).nullable(),
});
export type DiscountDraft = z.infer<typeof discountDraftSchema>;

export function createDiscountDraft(
  discount: Discount | undefined,
): DiscountDraft {
  return discount?.type === 'percent'
    ? {type: 'percent', value: discount.rate}
    : {type: 'amount', value: discount?.amount ?? null};
}

export function createDiscount({
  type,
  value,
}: DiscountDraft): Discount | undefined {
  if (!value) {
    return undefined;
  }
  return type === 'percent' ? {type, rate: value} : {type, amount: value};
}

const lineFieldsSchema = z.object({
  name: nameSchema,
  /** Null for the base unit. */
  extraUnitName: z.string().nullable(),
  /** Names the field that sizes the line. */
  sizeField: z.enum(['qty', 'amount']),
  qty: positiveQuantitySchema.nullable(),
  amount: positiveMoneySchema.nullable(),
  /** Null keeps the catalogue's price. */
  price: moneySchema.nullable(),
  discount: discountDraftSchema,
  note: noteSchema,
});
export type LineValues = z.infer<typeof lineFieldsSchema>;

export function createLineSchema(product: Product | undefined) {
  return lineFieldsSchema.superRefine((values, context) => {
    const requiredFields = product
      ? [values.sizeField]
      : [values.sizeField, 'price' as const];
    for (const field of requiredFields.filter(name => values[name] === null)) {
      context.addIssue({code: 'custom', path: [field], message: 'required'});
    }
  });
}

/** Without `item`, the values of a new typed line. */
export function createLineValues(item: CartItem | undefined): LineValues {
  return {
    name: item?.name ?? '',
    extraUnitName: item?.unitFactor === undefined ? null : item.unit,
    sizeField: item?.fixedAmount === undefined ? 'qty' : 'amount',
    qty: item?.qty ?? ONE_UNIT,
    amount: item?.fixedAmount ?? null,
    price:
      (item?.productId === null ? item.initialPrice : item?.changedPrice) ??
      null,
    discount: createDiscountDraft(item?.discount),
    note: item?.note ?? '',
  };
}

/** Also takes unvalidated `values`, for the preview: an unreadable number counts as empty. */
export function createLineItem(
  values: LineValues,
  product: Product | undefined,
): CartItem {
  const price =
    values.price === null || Number.isNaN(values.price)
      ? undefined
      : values.price;
  const extraUnit = product?.extraUnits.find(
    ({name}) => name === values.extraUnitName,
  );
  const isByAmount = values.sizeField === 'amount';
  return {
    ...(product
      ? {...createCartItem(product, extraUnit), changedPrice: price}
      : {
          productId: null,
          name: values.name,
          unit: '',
          initialPrice: price ?? 0,
        }),
    qty: values.qty || 0,
    fixedAmount: isByAmount ? values.amount || 0 : undefined,
    discount: createDiscount(values.discount),
    note: values.note || undefined,
  };
}
