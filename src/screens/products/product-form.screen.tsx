import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionLabel, FormScreen, TextField} from '../../components';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {useStoreSelector} from '../../hooks/use-store-selector';
import {useZodForm} from '../../hooks/use-zod-form';
import type {ScreenProps} from '../../navigation/types';
import {listCategories} from '../../services/catalogue.service';
import {
  createProduct,
  getAverageCost,
  getProduct,
  updateProduct,
} from '../../services/product.service';
import {AdvancedFields} from './components/advanced-fields';
import {
  PhotoField,
  PriceFields,
  StockFields,
  UnitField,
} from './components/basic-fields';
import {CodeField} from './components/code-field';
import {
  createProductFormSchema,
  getProductChanges,
  NEW_PRODUCT_INPUT,
  toNewProductInput,
  toProductFormInput,
  type ProductFormValues,
} from './product-form';

export function ProductFormScreen({
  navigation,
  route,
}: ScreenProps<'ProductForm'>) {
  const {productId, name = '', barcode = ''} = route.params ?? {};
  const {t} = useTranslation(['products', 'common']);
  const context = useStoreContext();
  const {showSuccess} = useNotice();
  const categories = useStoreSelector(listCategories, ['products']);
  const [initialProduct] = useState(() =>
    productId ? getProduct(context, productId) : null,
  );
  const [initialCost] = useState(() =>
    productId ? getAverageCost(context, productId) : null,
  );
  const form = useZodForm(
    createProductFormSchema(initialCost),
    initialProduct
      ? toProductFormInput(initialProduct, initialCost)
      : {...NEW_PRODUCT_INPUT, name, barcode},
  );
  const {control} = form;
  const sectionProps = {form, productId};

  useLayoutEffect(() => {
    if (productId) {
      navigation.setOptions({title: t('form.editTitle')});
    }
  }, [navigation, productId, t]);

  async function saveProduct(values: ProductFormValues) {
    const input = toNewProductInput(values, categories);
    if (initialProduct) {
      await updateProduct(
        context,
        initialProduct.id,
        getProductChanges(initialProduct, initialCost, input),
      );
    } else {
      await createProduct(context, input);
    }
    showSuccess(t('form.saved', {name: values.name}));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} onSubmit={saveProduct}>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoCapitalize="words"
      />
      <PriceFields {...sectionProps} />
      <UnitField {...sectionProps} />
      <StockFields {...sectionProps} />
      <SectionLabel title={t('form.details')} className="pt-3" />
      <TextField
        control={control}
        name="category"
        label={t('common:labels.category')}
        isOptional
        suggestions={categories}
        autoCapitalize="words"
      />
      <CodeField name="barcode" {...sectionProps} />
      <CodeField name="sku" {...sectionProps} />
      <PhotoField {...sectionProps} />
      <AdvancedFields {...sectionProps} />
    </FormScreen>
  );
}
