import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Card,
  MoneyField,
  QuantityField,
  SegmentedControl,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {ONE_UNIT} from '../../../domain/arithmetic';
import type {Product} from '../../../models/product.model';
import type {LineValues} from '../line-form';

interface LineSizeFieldsProps {
  form: UseFormReturn<LineValues, unknown, LineValues>;
  product: Product;
}

function UnitSelector({form, product}: LineSizeFieldsProps) {
  const {formatQuantity} = useFormat();
  const selectedName = useWatch({control: form.control, name: 'extraUnitName'});

  function selectUnit(extraUnitName: string | null) {
    if (extraUnitName !== selectedName) {
      form.setValue('extraUnitName', extraUnitName);
      // A changed price belongs to the unit that it was typed for.
      form.setValue('price', null);
    }
  }

  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {[undefined, ...product.extraUnits].map((extraUnit, index) => {
        const extraUnitName = extraUnit?.name ?? null;
        return (
          <Card
            key={index}
            role="radio"
            padding="small"
            aria-checked={extraUnitName === selectedName}
            isSelected={extraUnitName === selectedName}
            onPress={() => selectUnit(extraUnitName)}
            className="min-w-[30%] max-w-full grow">
            <AppText variant="rowTitle">
              {extraUnitName ?? product.unit}
            </AppText>
            <AppText variant="caption" tone="muted">
              {formatQuantity(extraUnit?.factor ?? ONE_UNIT, product.unit)}
            </AppText>
            <Amount
              value={extraUnit?.price ?? product.sellPrice}
              variant="bodyStrong"
              tone="brand"
            />
          </Card>
        );
      })}
    </View>
  );
}

/** The unit of a product's line, and its size as a quantity or as money. */
export function LineSizeFields({form, product}: LineSizeFieldsProps) {
  const {t} = useTranslation(['till', 'common']);
  const {formatMoney, formatQuantity} = useFormat();
  const {control} = form;
  const [sizeField, extraUnitName] = useWatch({
    control,
    name: ['sizeField', 'extraUnitName'],
  });
  const quantityPriceHint = product.quantityPrices
    .map(({minQty, price}) =>
      t('line.quantityPriceHint', {
        quantity: formatQuantity(minQty, product.unit),
        price: formatMoney(price),
      }),
    )
    .join(' · ');
  const sizeOptions = [
    {value: 'qty', label: t('line.byQuantity')},
    {value: 'amount', label: t('line.byAmount')},
  ] as const;

  function selectSizeField(nextField: LineValues['sizeField']) {
    if (nextField !== sizeField) {
      form.setValue('sizeField', nextField);
      // An invalid value in the hidden field would block the form.
      form.setValue('qty', ONE_UNIT);
      form.setValue('amount', null);
      form.clearErrors(['qty', 'amount']);
    }
  }

  return (
    <>
      {product.extraUnits.length > 0 && (
        <UnitSelector form={form} product={product} />
      )}
      {product.sellPrice > 0 && (
        <SegmentedControl
          options={sizeOptions}
          value={sizeField}
          onChange={selectSizeField}
        />
      )}
      {sizeField === 'amount' ? (
        <MoneyField
          autoFocus
          control={control}
          name="amount"
          label={t('line.amount')}
        />
      ) : (
        <QuantityField
          control={control}
          name="qty"
          label={t('common:labels.quantity')}
          unit={extraUnitName ?? product.unit}
          hint={extraUnitName === null ? quantityPriceHint : undefined}
        />
      )}
    </>
  );
}
