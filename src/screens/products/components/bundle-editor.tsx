import {useCallback} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, ListRow, QuantityField, Section} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {ONE_UNIT} from '../../../domain/arithmetic';
import {isBundle} from '../../../domain/product';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {LIMITS} from '../../../models/limits';
import type {Product} from '../../../models/product.model';
import type {BarcodeMatch} from '../../../services/catalogue.service';
import {getProduct, listParentBundles} from '../../../services/product.service';
import type {ProductFormSectionProps} from '../product-form';
import {AddProductButtons} from './add-product-buttons';
import {LineCard} from './line-card';
import {ProductPickerSheet} from './product-picker-sheet';

export function BundleEditor({form, productId}: ProductFormSectionProps) {
  const {t} = useTranslation('products');
  const context = useStoreContext();
  const {showWarning} = useNotice();
  const picker = useDisclosure();
  const {control, getValues, setValue} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'components'});
  const isEligible = useCallback(
    (product: Product) => product.id !== productId && !isBundle(product),
    [productId],
  );

  function addComponent({product, extraUnit}: BarcodeMatch) {
    const components = getValues('components');
    const index = components.findIndex(
      component => component.productId === product.id,
    );
    const qty = (components[index]?.qty || 0) + (extraUnit?.factor ?? ONE_UNIT);
    if (index >= 0) {
      setValue(`components.${index}.qty`, qty, {shouldDirty: true});
    } else if (components.length < LIMITS.componentCount) {
      append({productId: product.id, qty}, {shouldFocus: false});
    } else {
      showWarning(t('form.tooManyLines', {limit: LIMITS.componentCount}));
    }
    picker.close();
  }

  function startBundle() {
    const [parentBundle] = productId
      ? listParentBundles(context, productId)
      : [];
    if (parentBundle) {
      showWarning(t('bundle.isComponent', {name: parentBundle.name}));
    } else {
      picker.open();
    }
  }

  if (fields.length === 0) {
    return (
      <>
        <ListRow
          icon="gift-outline"
          title={t('bundle.start')}
          subtitle={t('bundle.hint')}
          onPress={startBundle}
        />
        {picker.isOpen && (
          <ProductPickerSheet
            isEligible={isEligible}
            onSelect={addComponent}
            onClose={picker.close}
          />
        )}
      </>
    );
  }
  return (
    <Section title={t('bundle.title')}>
      <AppText variant="caption" tone="muted">
        {t('bundle.stockHint')}
      </AppText>
      {fields.map((field, index) => {
        const component = getProduct(context, field.productId);
        return (
          <LineCard
            key={field.id}
            title={component.name}
            onRemove={() => remove(index)}>
            <QuantityField
              control={control}
              name={`components.${index}.qty`}
              label={t('bundle.qty')}
              isLabelHidden
              unit={component.unit}
            />
          </LineCard>
        );
      })}
      <AddProductButtons
        label={t('bundle.add')}
        isEligible={isEligible}
        onSelect={addComponent}
      />
    </Section>
  );
}
