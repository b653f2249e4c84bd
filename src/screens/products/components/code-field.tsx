import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, TextField} from '../../../components';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {findCodeConflict} from '../../../services/product-list.service';
import type {ProductFormSectionProps} from '../product-form';
import {ScanButton} from './scan-button';

interface CodeFieldProps extends ProductFormSectionProps {
  name: 'sku' | 'barcode' | `extraUnits.${number}.barcode`;
}

/** A SKU or barcode field. It points out another product with the code, and still saves. */
export function CodeField({form, productId, name}: CodeFieldProps) {
  const {t} = useTranslation('products');
  const {control, setValue} = form;
  const type = name === 'sku' ? 'sku' : 'barcode';
  const code = useWatch({control, name}) ?? '';
  const conflict = useStoreSelector(
    context => findCodeConflict(context, type, code, productId),
    ['products'],
  );
  return (
    <View className="gap-2">
      <TextField
        control={control}
        name={name}
        label={t(`fields.${type}`)}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
        accessory={
          type === 'barcode' && (
            <ScanButton
              onScan={scannedCode =>
                setValue(name, scannedCode.trim(), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          )
        }
      />
      {conflict && (
        <Banner
          tone="caution"
          message={
            conflict.archived
              ? t('conflict.archived', {name: conflict.name})
              : t(`conflict.${type}`, {name: conflict.name})
          }
        />
      )}
    </View>
  );
}
