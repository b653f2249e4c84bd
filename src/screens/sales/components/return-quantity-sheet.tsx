import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormSheet, QuantityField} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {ReturnableLine} from '../../../domain/sale-returns';
import {useZodForm} from '../../../hooks/use-zod-form';
import {quantitySchema, type Quantity} from '../../../models/common.model';

interface ReturnQuantitySheetProps {
  line: ReturnableLine;
  qty: Quantity;
  onChange(qty: Quantity): void;
  onClose(): void;
}

export function ReturnQuantitySheet({
  line: {saleLine, remainingQty},
  qty,
  onChange,
  onClose,
}: ReturnQuantitySheetProps) {
  const {t} = useTranslation(['sales', 'common']);
  const {formatQuantity} = useFormat();
  const schema = z.object({
    qty: quantitySchema.refine(
      value => value <= remainingQty,
      'returnExceedsSale',
    ),
  });
  const form = useZodForm(schema, {qty: qty || remainingQty});

  function applyQuantity(values: z.infer<typeof schema>) {
    onChange(values.qty);
    onClose();
  }

  return (
    <FormSheet
      title={saleLine.name}
      form={form}
      submitLabel={t('common:actions.apply')}
      onSubmit={applyQuantity}
      onClose={onClose}>
      <QuantityField
        control={form.control}
        name="qty"
        label={t('common:labels.quantity')}
        unit={saleLine.unit}
        hint={t('return.quantityHint', {
          quantity: formatQuantity(remainingQty, saleLine.unit),
        })}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
