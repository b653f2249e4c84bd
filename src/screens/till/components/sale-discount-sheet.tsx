import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormSheet, SummaryRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {resolveDiscount} from '../../../domain/sale-totals';
import {useZodForm} from '../../../hooks/use-zod-form';
import type {PricedCart} from '../../../services/cart.service';
import {
  createDiscount,
  createDiscountDraft,
  discountDraftSchema,
} from '../line-form';
import {useCartActions} from '../use-cart-actions';
import {DiscountInput} from './discount-input';

const schema = z.object({discount: discountDraftSchema});

interface SaleDiscountSheetProps {
  pricedCart: PricedCart;
  onClose(): void;
}

export function SaleDiscountSheet({
  pricedCart: {cart, subtotal},
  onClose,
}: SaleDiscountSheetProps) {
  const {t} = useTranslation(['till', 'common']);
  const {formatMoney} = useFormat();
  const {setDiscount} = useCartActions();
  const form = useZodForm(schema, {
    discount: createDiscountDraft(cart.discount),
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'discount',
  });

  function applyDiscount({discount}: z.infer<typeof schema>) {
    setDiscount(createDiscount(discount));
    onClose();
  }

  return (
    <FormSheet
      icon="pricetag-outline"
      title={t('discount.saleTitle')}
      subtitle={t('discount.saleSubtitle', {amount: formatMoney(subtotal)})}
      footer={
        <SummaryRow
          isTotal
          label={t('discount.remainder')}
          amount={
            subtotal - resolveDiscount(createDiscount(field.value), subtotal)
          }
        />
      }
      form={form}
      submitLabel={t('common:actions.apply')}
      onSubmit={applyDiscount}
      onClose={onClose}>
      <DiscountInput
        autoFocus
        draft={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
