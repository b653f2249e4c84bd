import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {
  AppText,
  Card,
  Checkbox,
  FormSheet,
  QuantityField,
  Stepper,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {ReturnableLine} from '../../../domain/sale-returns';
import {useZodForm} from '../../../hooks/use-zod-form';
import {quantitySchema, type Quantity} from '../../../models/common.model';
import type {ReturnLine} from '../../../models/sale-event.model';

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

interface ReturnLineCardProps {
  line: ReturnableLine;
  selection: ReturnLine;
  onChange(selection: ReturnLine): void;
  onEditQuantity(): void;
}

export function ReturnLineCard({
  line: {saleLine, remainingQty},
  selection,
  onChange,
  onEditQuantity,
}: ReturnLineCardProps) {
  const {t} = useTranslation('sales');
  const {formatMoney, formatQuantity} = useFormat();
  return (
    <Card padding="small">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle">{saleLine.name}</AppText>
          <AppText variant="caption" tone="muted">
            {t('return.returnable', {
              quantity: formatQuantity(remainingQty, saleLine.unit),
              price: formatMoney(saleLine.price),
            })}
          </AppText>
        </View>
        <Stepper
          label={saleLine.name}
          value={selection.qty}
          max={remainingQty}
          onChange={qty => onChange({...selection, qty})}
          onPressValue={onEditQuantity}
        />
      </View>
      {selection.qty > 0 && (
        <View className="-mb-2">
          <Checkbox
            label={t('return.damaged')}
            value={selection.damaged}
            onChange={damaged => onChange({...selection, damaged})}
          />
        </View>
      )}
    </Card>
  );
}
