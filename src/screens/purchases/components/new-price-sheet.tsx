import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type * as z from 'zod';
import {FormSheet, MoneyField} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {ONE_UNIT} from '../../../domain/arithmetic';
import {suggestPrice} from '../../../domain/margin';
import {useZodForm} from '../../../hooks/use-zod-form';
import type {Money} from '../../../models/common.model';
import {productFieldsSchema} from '../../../models/product.model';
import {getProduct, updateProduct} from '../../../services/product.service';
import type {CostIncrease} from '../../../services/purchase-effects.service';
import {pickChangedFields} from '../../../utils/changed-fields';
import {MarginHint} from '../../products/components/margin-hint';

const pricesSchema = productFieldsSchema.pick({
  sellPrice: true,
  extraUnits: true,
  quantityPrices: true,
});

interface NewPriceSheetProps {
  increase: CostIncrease;
  onSaved(): void;
  onClose(): void;
}

/** Offers each of a product's prices, raised to keep its margin. */
export function NewPriceSheet({
  increase,
  onSaved,
  onClose,
}: NewPriceSheetProps) {
  const {t} = useTranslation(['purchases', 'products', 'stock']);
  const {currency, formatMoney, formatQuantity} = useFormat();
  const {showSuccess} = useNotice();
  const context = useStoreContext();
  const [product] = useState(() => getProduct(context, increase.productId));
  const raisePrice = <Priced extends {price: Money}>(priced: Priced) => ({
    ...priced,
    price: suggestPrice(priced.price, increase, currency),
  });
  const form = useZodForm(pricesSchema, {
    sellPrice: suggestPrice(product.sellPrice, increase, currency),
    extraUnits: product.extraUnits.map(raisePrice),
    quantityPrices: product.quantityPrices.map(raisePrice),
  });
  const {control} = form;
  const [sellPrice, extraUnits, quantityPrices] = useWatch({
    control,
    name: ['sellPrice', 'extraUnits', 'quantityPrices'],
  });
  const priceFields = [
    {
      name: 'sellPrice' as const,
      label: t('products:fields.sellPrice'),
      oldPrice: product.sellPrice,
      price: sellPrice,
      factor: ONE_UNIT,
    },
    ...product.extraUnits.map(({name, factor, price}, index) => ({
      name: `extraUnits.${index}.price` as const,
      label: `${name} (${formatQuantity(factor, product.unit)})`,
      oldPrice: price,
      price: extraUnits[index]?.price,
      factor,
    })),
    ...product.quantityPrices.map(({minQty, price}, index) => ({
      name: `quantityPrices.${index}.price` as const,
      label: t('stock:card.fromQty', {
        qty: formatQuantity(minQty, product.unit),
      }),
      oldPrice: price,
      price: quantityPrices[index]?.price,
      factor: ONE_UNIT,
    })),
  ];

  async function savePrices(prices: z.output<typeof pricesSchema>) {
    await updateProduct(
      context,
      product.id,
      pickChangedFields<typeof prices>(product, prices),
    );
    showSuccess(t('margin.saved', {name: product.name}));
    onSaved();
  }

  return (
    <FormSheet
      title={t('margin.setPrice')}
      subtitle={product.name}
      icon="pricetag-outline"
      form={form}
      onSubmit={savePrices}
      onClose={onClose}>
      {priceFields.map(({name, label, oldPrice, price, factor}) => (
        <View key={name} className="gap-2">
          <MoneyField
            control={control}
            name={name}
            label={label}
            hint={t('margin.oldPrice', {amount: formatMoney(oldPrice)})}
          />
          <MarginHint
            price={price}
            cost={increase.newCost}
            unitFactor={factor}
          />
        </View>
      ))}
    </FormSheet>
  );
}
