import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  Banner,
  FormSheet,
  QuantityField,
  SegmentedField,
  SelectField,
  TextField,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {useZodForm} from '../../../hooks/use-zod-form';
import {noteSchema, positiveQuantitySchema} from '../../../models/common.model';
import type {Product} from '../../../models/product.model';
import {
  ADJUSTMENT_REASONS,
  type AdjustmentReason,
} from '../../../models/stock.model';
import {getStockLevel} from '../../../services/product.service';
import {adjustStock} from '../../../services/stock.service';
import {STOCK_TOPICS} from '../../../storage/record-groups';

const DIRECTIONS = ['remove', 'add'] as const;
const SIGNS = {remove: -1, add: 1};
const REASONS: Record<(typeof DIRECTIONS)[number], AdjustmentReason[]> = {
  remove: ['damaged', 'lost', 'expired', 'ownUse', 'correction'],
  add: ['found', 'correction'],
};

const adjustmentSchema = z
  .object({
    direction: z.enum(DIRECTIONS),
    qty: positiveQuantitySchema,
    reason: z.enum(ADJUSTMENT_REASONS),
    note: noteSchema,
  })
  .refine(({direction, reason}) => REASONS[direction].includes(reason), {
    path: ['reason'],
    message: 'required',
  });

export function AdjustStockSheet({
  product,
  onClose,
}: {
  product: Product;
  onClose(): void;
}) {
  const {t} = useTranslation(['stock', 'common']);
  const {formatQuantity} = useFormat();
  const {showSuccess} = useNotice();
  const context = useStoreContext();
  const form = useZodForm(adjustmentSchema, {direction: 'remove', note: ''});
  const {control} = form;
  const [direction, qty] = useWatch({control, name: ['direction', 'qty']});
  const stockBefore = useStoreSelector(
    () => getStockLevel(context, product.id),
    STOCK_TOPICS,
  );
  const stockAfter = stockBefore + SIGNS[direction] * (qty || 0);

  async function saveAdjustment(values: z.output<typeof adjustmentSchema>) {
    await adjustStock(context, {
      productId: product.id,
      qty: SIGNS[values.direction] * values.qty,
      reason: values.reason,
      note: values.note,
    });
    showSuccess(t('adjust.saved', {name: product.name}));
    onClose();
  }

  return (
    <FormSheet
      title={t('adjust.title')}
      subtitle={product.name}
      icon="options-outline"
      form={form}
      onSubmit={saveAdjustment}
      onClose={onClose}>
      <SegmentedField
        control={control}
        name="direction"
        label={t('adjust.direction')}
        isLabelHidden
        hint={direction === 'add' ? t('adjust.addHint') : undefined}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`adjust.${value}`),
        }))}
      />
      <QuantityField
        control={control}
        name="qty"
        label={t('common:labels.quantity')}
        unit={product.unit}
      />
      <Banner
        tone={stockAfter < 0 ? 'caution' : 'brand'}
        message={t(qty ? 'adjust.preview' : 'adjust.current', {
          before: formatQuantity(stockBefore, product.unit),
          after: formatQuantity(stockAfter, product.unit),
        })}
      />
      <SelectField
        control={control}
        name="reason"
        label={t('common:labels.reason')}
        options={REASONS[direction].map(value => ({
          value,
          label: t(`reasons.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="note"
        label={t('common:labels.note')}
        isOptional
      />
    </FormSheet>
  );
}
