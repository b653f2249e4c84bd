import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Grid,
  ListRow,
  MoneyField,
  QuantityField,
  Section,
  TextField,
} from '../../../components';
import {LIMITS} from '../../../models/limits';
import type {ProductFormSectionProps} from '../product-form';
import {useFormCost} from '../use-form-cost';
import {CodeField} from './code-field';
import {LineCard} from './line-card';
import {MarginHint} from './margin-hint';

export function ExtraUnitEditor({form, productId}: ProductFormSectionProps) {
  const {t} = useTranslation('products');
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'extraUnits'});
  const [baseUnit, units] = useWatch({control, name: ['unit', 'extraUnits']});
  const cost = useFormCost(control);
  const addUnit = () =>
    append({name: '', factor: null, price: null, barcode: ''});

  if (fields.length === 0) {
    return (
      <ListRow
        icon="layers-outline"
        title={t('units.start')}
        subtitle={t('units.hint')}
        onPress={addUnit}
      />
    );
  }
  return (
    <Section title={t('units.title')}>
      {fields.map((field, index) => (
        <LineCard
          key={field.id}
          title={units[index]?.name || t('units.new')}
          onRemove={() => remove(index)}>
          <Grid>
            <TextField
              control={control}
              name={`extraUnits.${index}.name`}
              label={t('units.name')}
              placeholder={t('units.namePlaceholder')}
              autoCapitalize="none"
            />
            <QuantityField
              control={control}
              name={`extraUnits.${index}.factor`}
              label={t('units.factor')}
              unit={baseUnit}
            />
          </Grid>
          <MoneyField
            control={control}
            name={`extraUnits.${index}.price`}
            label={t('units.price')}
          />
          <MarginHint
            price={units[index]?.price}
            cost={cost}
            unitFactor={units[index]?.factor}
          />
          <CodeField
            form={form}
            productId={productId}
            name={`extraUnits.${index}.barcode`}
          />
        </LineCard>
      ))}
      {fields.length < LIMITS.extraUnitCount && (
        <Button
          variant="tinted"
          icon="add"
          label={t('units.add')}
          onPress={addUnit}
        />
      )}
    </Section>
  );
}
