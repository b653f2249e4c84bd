import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, ListRow, SwitchField} from '../../../components';
import {useDisclosure} from '../../../hooks/use-disclosure';
import type {ProductFormSectionProps} from '../product-form';
import {BundleEditor} from './bundle-editor';
import {ExtraUnitEditor} from './extra-unit-editor';
import {QuantityPriceEditor} from './quantity-price-editor';

/** Shows the parts that the product already uses, and the rest on request. */
export function AdvancedFields(props: ProductFormSectionProps) {
  const {t} = useTranslation('products');
  const {control, getValues} = props.form;
  const [initialValues] = useState(() => getValues());
  const {isOpen, open} = useDisclosure();
  const isShown = {
    extraUnits: isOpen || initialValues.extraUnits.length > 0,
    quantityPrices: isOpen || initialValues.quantityPrices.length > 0,
    bundle: isOpen || initialValues.components.length > 0,
    taxExempt: isOpen || initialValues.taxExempt,
  };
  return (
    <>
      {isShown.extraUnits && <ExtraUnitEditor {...props} />}
      {isShown.quantityPrices && <QuantityPriceEditor {...props} />}
      {isShown.bundle && <BundleEditor {...props} />}
      {isShown.taxExempt && (
        <SwitchField
          control={control}
          name="taxExempt"
          icon="receipt-outline"
          label={t('fields.taxExempt')}
          hint={t('fields.taxExemptHint')}
        />
      )}
      {Object.values(isShown).includes(false) && (
        <ListRow
          icon="options-outline"
          title={t('form.moreOptions')}
          subtitle={t('form.moreOptionsHint')}
          trailing={<Icon name="chevron-down" size={18} tone="muted" />}
          onPress={open}
        />
      )}
    </>
  );
}
