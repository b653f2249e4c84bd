import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button, FormSheet, QuantityField} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import {useZodForm} from '../../../hooks/use-zod-form';
import {quantitySchema} from '../../../models/common.model';
import type {Product} from '../../../models/product.model';
import {
  removeCountLine,
  setCountedQty,
  type CountLine,
} from '../../../services/stock-count.service';
import {useSetCachedDraft} from '../use-count-draft';

const countSchema = z.object({qty: quantitySchema});

interface CountLineSheetProps {
  product: Product;
  /** The product's line in the draft, if it has been counted. */
  line: CountLine | undefined;
  onClose(): void;
}

/** The field starts empty for a recount too: an old figure saved anew would undo the sales since. */
export function CountLineSheet({product, line, onClose}: CountLineSheetProps) {
  const {t} = useTranslation('stock');
  const {formatDateTime, formatQuantity} = useFormat();
  const context = useStoreContext();
  const setCachedDraft = useSetCachedDraft();
  const form = useZodForm(countSchema, {});
  const unitHints = product.extraUnits.map(
    ({name, factor}) => `1 ${name} = ${formatQuantity(factor, product.unit)}`,
  );

  async function saveLine({qty}: z.output<typeof countSchema>) {
    setCachedDraft(await setCountedQty(context, product.id, qty));
    onClose();
  }

  async function removeLine() {
    setCachedDraft(await removeCountLine(context, product.id));
    onClose();
  }

  return (
    <FormSheet
      title={product.name}
      subtitle={
        line &&
        t('count.countedAt', {
          qty: formatQuantity(line.qty, product.unit),
          time: formatDateTime(line.countedAt),
        })
      }
      form={form}
      onSubmit={saveLine}
      onClose={onClose}>
      <QuantityField
        control={form.control}
        name="qty"
        label={t('count.qtyNow')}
        hint={unitHints.join(' · ')}
        variant="large"
        unit={product.unit}
        autoFocus
      />
      {line && (
        <Button
          variant="plain"
          tone="negative"
          icon="trash-outline"
          label={t('count.removeLine')}
          onPress={removeLine}
        />
      )}
    </FormSheet>
  );
}
