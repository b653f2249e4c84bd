import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {
  AppText,
  Card,
  FormSheet,
  QuantityField,
  Stepper,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useZodForm} from '../../../hooks/use-zod-form';
import {quantitySchema, type Quantity} from '../../../models/common.model';
import type {RestockItem} from '../../../services/restock.service';
import {StockBadge} from '../../products/components/stock-badge';

const orderSchema = z.object({qty: quantitySchema});

export function getOrderUnitName({product, extraUnit}: RestockItem): string {
  return extraUnit?.name ?? product.unit;
}

interface OrderQtyProps {
  item: RestockItem;
  onChangeQty(qty: Quantity): void;
}

export function RestockRow({
  item,
  onChangeQty,
  onPressQty,
}: OrderQtyProps & {onPressQty(): void}) {
  const {t} = useTranslation('stock');
  const {formatQuantity} = useFormat();
  const {product, extraUnit, daysLeft, qty} = item;
  const reasons = [
    item.stock > 0 &&
      daysLeft !== null &&
      t('restock.daysLeft', {count: Math.max(1, daysLeft)}),
    product.minStock > 0 &&
      t('restock.minimum', {qty: formatQuantity(product.minStock)}),
  ].filter(Boolean);
  return (
    <Card
      role="group"
      aria-label={product.name}
      padding="small"
      className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <AppText
          variant="bodyStrong"
          tone={qty > 0 ? 'neutral' : 'muted'}
          numberOfLines={3}>
          {product.name}
        </AppText>
        <StockBadge product={product} />
        {reasons.length > 0 && (
          <AppText variant="caption" tone="muted">
            {reasons.join(' · ')}
          </AppText>
        )}
      </View>
      <View className="max-w-[55%] gap-1">
        <Stepper
          label={product.name}
          value={qty}
          onChange={onChangeQty}
          onPressValue={onPressQty}
        />
        <AppText variant="captionStrong" tone="muted" className="text-center">
          {extraUnit
            ? `${extraUnit.name} (${formatQuantity(extraUnit.factor, product.unit)})`
            : product.unit}
        </AppText>
      </View>
    </Card>
  );
}

export function OrderQtySheet({
  item,
  onChangeQty,
  onClose,
}: OrderQtyProps & {onClose(): void}) {
  const {t} = useTranslation();
  const form = useZodForm(orderSchema, {qty: item.qty});

  function applyQty({qty}: z.output<typeof orderSchema>) {
    onChangeQty(qty);
    onClose();
  }

  return (
    <FormSheet
      title={item.product.name}
      form={form}
      submitLabel={t('actions.apply')}
      onSubmit={applyQty}
      onClose={onClose}>
      <QuantityField
        control={form.control}
        name="qty"
        label={t('labels.quantity')}
        variant="large"
        unit={getOrderUnitName(item)}
        autoFocus
      />
    </FormSheet>
  );
}
