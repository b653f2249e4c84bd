import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Grid,
  ListRow,
  MoneyField,
  QuantityField,
  Section,
} from '../../../components';
import {LIMITS} from '../../../models/limits';
import type {ProductFormSectionProps} from '../product-form';
import {useFormCost} from '../use-form-cost';
import {LineCard} from './line-card';
import {MarginHint} from './margin-hint';

export function QuantityPriceEditor({
  form: {control},
}: ProductFormSectionProps) {
  const {t} = useTranslation('products');
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'quantityPrices',
  });
  const [unit, sellPrice, tiers] = useWatch({
    control,
    name: ['unit', 'sellPrice', 'quantityPrices'],
  });
  const cost = useFormCost(control);
  const addPrice = () => append({minQty: null, price: null});

  if (fields.length === 0) {
    return (
      <ListRow
        icon="pricetags-outline"
        title={t('tiers.title')}
        subtitle={t('tiers.hint')}
        onPress={addPrice}
      />
    );
  }
  return (
    <Section title={t('tiers.title')}>
      {fields.map((field, index) => (
        <LineCard
          key={field.id}
          title={t('tiers.line', {number: index + 1})}
          onRemove={() => remove(index)}>
          <Grid>
            <QuantityField
              control={control}
              name={`quantityPrices.${index}.minQty`}
              label={t('tiers.minQty')}
              unit={unit}
            />
            <MoneyField
              control={control}
              name={`quantityPrices.${index}.price`}
              label={t('tiers.price')}
            />
          </Grid>
          <MarginHint price={tiers[index]?.price} cost={cost} />
          {sellPrice !== null && (tiers[index]?.price ?? 0) > sellPrice && (
            <Banner tone="caution" message={t('tiers.abovePrice')} />
          )}
        </LineCard>
      ))}
      {fields.length < LIMITS.quantityPriceCount && (
        <Button
          variant="tinted"
          icon="add"
          label={t('tiers.add')}
          onPress={addPrice}
        />
      )}
    </Section>
  );
}
