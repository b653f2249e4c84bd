import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ChipRow,
  Grid,
  MoneyField,
  MoneyInput,
  PhotoPicker,
  QuantityField,
  SwitchField,
  TextField,
} from '../../../components';
import {usePhotoUri} from '../../../hooks/use-photo-uri';
import type {ProductFormSectionProps} from '../product-form';
import {useFormCost} from '../use-form-cost';
import {MarginHint} from './margin-hint';

export function PriceFields({form, productId}: ProductFormSectionProps) {
  const {t} = useTranslation('products');
  const {control, resetField} = form;
  const [sellPrice, components] = useWatch({
    control,
    name: ['sellPrice', 'components'],
  });
  const cost = useFormCost(control);
  const isBundle = components.length > 0;

  // A hidden field must not keep a value that fails validation.
  useEffect(() => {
    if (isBundle) {
      resetField('cost');
    }
  }, [isBundle, resetField]);

  return (
    <View className="gap-2">
      <Grid>
        <MoneyField
          control={control}
          name="sellPrice"
          label={t('fields.sellPrice')}
        />
        {isBundle ? (
          <MoneyInput
            isDisabled
            label={t('fields.cost')}
            hint={t('fields.bundleCostHint')}
            value={cost}
            onChange={() => {}}
          />
        ) : (
          <MoneyField
            control={control}
            name="cost"
            label={t('fields.cost')}
            hint={productId ? t('fields.costEditHint') : t('fields.costHint')}
          />
        )}
      </Grid>
      <MarginHint price={sellPrice} cost={cost} />
    </View>
  );
}

export function StockFields({form, productId}: ProductFormSectionProps) {
  const {t} = useTranslation('products');
  const {control, resetField} = form;
  const [trackStock, components, unit] = useWatch({
    control,
    name: ['trackStock', 'components', 'unit'],
  });
  const isBundle = components.length > 0;
  const hasStock = trackStock && !isBundle;

  useEffect(() => {
    if (!hasStock) {
      resetField('openingStock');
      resetField('minStock');
    }
  }, [hasStock, resetField]);

  if (isBundle) {
    return null;
  }
  return (
    <>
      <SwitchField
        control={control}
        name="trackStock"
        label={t('fields.trackStock')}
        hint={t('fields.trackStockHint')}
      />
      {hasStock && (
        <Grid columnCount={productId ? 1 : 2}>
          {!productId && (
            <QuantityField
              control={control}
              name="openingStock"
              label={t('fields.openingStock')}
              placeholder="0"
              unit={unit}
            />
          )}
          <QuantityField
            control={control}
            name="minStock"
            label={t('fields.minStock')}
            hint={t('fields.minStockHint')}
            placeholder="0"
            unit={unit}
          />
        </Grid>
      )}
    </>
  );
}

export function PhotoField({
  form: {control, setValue},
}: ProductFormSectionProps) {
  const {t} = useTranslation('products');
  const [photo, photoId] = useWatch({control, name: ['photo', 'photoId']});
  const savedUri = usePhotoUri(photoId);
  const uri = photo ? `data:image/jpeg;base64,${photo}` : savedUri;

  function setPhoto(base64Jpeg: string | null) {
    setValue('photo', base64Jpeg, {shouldDirty: true});
    setValue('photoId', null, {shouldDirty: true});
  }

  return (
    <PhotoPicker
      label={t('fields.photo')}
      isOptional
      uris={photo || photoId ? [uri] : []}
      onAdd={setPhoto}
      onRemove={() => setPhoto(null)}
    />
  );
}

export function UnitField({
  form: {control, setValue},
}: ProductFormSectionProps) {
  const {t} = useTranslation('products');
  const unit = useWatch({control, name: 'unit'});
  const commonUnits = t('fields.commonUnits').split(' ');
  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="unit"
        label={t('fields.unit')}
        autoCapitalize="none"
      />
      <ChipRow
        options={commonUnits.map(name => ({value: name, label: name}))}
        value={unit}
        onChange={name => setValue('unit', name, {shouldDirty: true})}
      />
    </View>
  );
}
