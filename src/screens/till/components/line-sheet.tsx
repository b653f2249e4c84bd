import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormSheet,
  HardwareScannerInput,
  MoneyField,
  QuantityField,
  SummaryRow,
  TextField,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import type {CartItem} from '../../../domain/cart';
import type {PricedLine} from '../../../domain/cart-pricing';
import {formatMoneyDigits} from '../../../domain/format-number';
import {calculateLineAmount} from '../../../domain/sale-totals';
import {usePermission} from '../../../hooks/use-permission';
import {useZodForm} from '../../../hooks/use-zod-form';
import {previewLine} from '../../../services/cart.service';
import {findProduct} from '../../../services/product.service';
import {AppError} from '../../../utils/app-error';
import {
  createLineItem,
  createLineSchema,
  createLineValues,
  type LineValues,
} from '../line-form';
import {useAddToCart} from '../use-add-to-cart';
import {useCartActions} from '../use-cart-actions';
import {DiscountInput} from './discount-input';
import {LineSizeFields} from './line-size-fields';

interface LineSheetProps {
  /** Absent for a new typed item. */
  item?: CartItem;
  /** Absent while the item is not in the cart. */
  lineId?: number;
  onClose(): void;
}

function LinePreview({line}: {line: PricedLine}) {
  const {t} = useTranslation(['till', 'common']);
  const {formatMoney, formatQuantity} = useFormat();
  const label =
    line.catalogueChange === 'unavailable'
      ? t('common:labels.total')
      : t('line.quantityAtPrice', {
          quantity: formatQuantity(line.qty, line.unit),
          price: formatMoney(line.price),
        });
  return (
    <SummaryRow
      isTotal
      testID="line-preview"
      label={label}
      amount={calculateLineAmount(line)}
    />
  );
}

/** Adds or edits a product's line or a typed one. Price, discount and note are offered only when editing. */
export function LineSheet({item, lineId, onClose}: LineSheetProps) {
  const {t} = useTranslation(['till', 'common']);
  const {currency, formatMoney} = useFormat();
  const context = useStoreContext();
  const addToCart = useAddToCart();
  const {getActiveCart, removeLine, replaceLine} = useCartActions();
  // A value must stay removable after its permission is withdrawn.
  const showsPrice =
    usePermission('priceChanges') || item?.changedPrice !== undefined;
  const showsDiscount =
    usePermission('discounts') || item?.discount !== undefined;
  const product = item?.productId
    ? findProduct(context, item.productId)
    : undefined;
  const form = useZodForm(createLineSchema(product), createLineValues(item));
  const {control} = form;
  const discount = useController({control, name: 'discount'});
  const priceItem = (draftItem: CartItem) =>
    previewLine(context, getActiveCart(), draftItem, lineId);
  const preview = priceItem(createLineItem(form.watch(), product));

  function resolveQuantity(draftItem: CartItem): CartItem {
    if (draftItem.fixedAmount === undefined) {
      return draftItem;
    }
    const line = priceItem(draftItem);
    if (!line || line.catalogueChange === 'unavailable') {
      throw new AppError(
        'amountOutOfRange',
        `fixedAmount=${draftItem.fixedAmount} gives no valid quantity`,
      );
    }
    return {...draftItem, qty: line.qty};
  }

  function saveLine(values: LineValues) {
    const savedItem = resolveQuantity(createLineItem(values, product));
    if (lineId !== undefined) {
      replaceLine(lineId, savedItem);
      onClose();
    } else if (addToCart(savedItem)) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={product?.name ?? t('typedLine.title')}
      subtitle={product ? undefined : t('typedLine.subtitle')}
      footer={preview && <LinePreview line={preview} />}
      form={form}
      submitLabel={lineId === undefined ? t('line.add') : undefined}
      onSubmit={saveLine}
      onClose={onClose}>
      {product ? (
        <LineSizeFields form={form} product={product} />
      ) : (
        <>
          <TextField
            autoFocus={!item}
            control={control}
            name="name"
            label={t('typedLine.name')}
          />
          <MoneyField control={control} name="price" label={t('line.price')} />
          <QuantityField
            control={control}
            name="qty"
            label={t('common:labels.quantity')}
          />
        </>
      )}
      {lineId !== undefined && (
        <>
          {product && showsPrice && (
            <MoneyField
              isOptional
              control={control}
              name="price"
              label={t('line.changePrice')}
              placeholder={formatMoneyDigits(preview?.price ?? 0, currency)}
              hint={
                preview?.listPrice === undefined
                  ? undefined
                  : t('line.listPrice', {price: formatMoney(preview.listPrice)})
              }
            />
          )}
          {showsDiscount && (
            <DiscountInput
              draft={discount.field.value}
              isInvalid={discount.fieldState.invalid}
              onChange={discount.field.onChange}
            />
          )}
          <TextField
            isOptional
            control={control}
            name="note"
            label={t('common:labels.note')}
          />
          <Button
            variant="plain"
            tone="negative"
            size="small"
            icon="trash-outline"
            label={t('line.remove')}
            onPress={() => {
              onClose();
              removeLine(lineId);
            }}
          />
        </>
      )}
      <HardwareScannerInput isInModal />
    </FormSheet>
  );
}
