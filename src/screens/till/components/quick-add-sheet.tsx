import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {FormSheet, MoneyField, TextField} from '../../../components';
import {useStoreContext} from '../../../context/store.context';
import {createCartItem} from '../../../domain/cart';
import {useZodForm} from '../../../hooks/use-zod-form';
import {productFieldsSchema} from '../../../models/product.model';
import {createProduct, getProduct} from '../../../services/product.service';
import {useAddToCart} from '../use-add-to-cart';

const schema = productFieldsSchema.pick({name: true, sellPrice: true});

interface QuickAddSheetProps {
  barcode: string;
  onClose(): void;
}

/** Creates a product for an unknown barcode and adds it to the cart. */
export function QuickAddSheet({barcode, onClose}: QuickAddSheetProps) {
  const {t} = useTranslation('till');
  const context = useStoreContext();
  const addToCart = useAddToCart();
  const form = useZodForm(schema, {name: ''});

  async function saveProduct(values: z.infer<typeof schema>) {
    const productId = await createProduct(context, {...values, barcode});
    onClose();
    addToCart(createCartItem(getProduct(context, productId)));
  }

  return (
    <FormSheet
      icon="barcode-outline"
      title={t('quickAdd.title')}
      subtitle={t('quickAdd.subtitle', {code: barcode})}
      form={form}
      submitLabel={t('quickAdd.submit')}
      onSubmit={saveProduct}
      onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('quickAdd.name')}
        autoCapitalize="words"
      />
      <MoneyField
        control={form.control}
        name="sellPrice"
        label={t('quickAdd.price')}
      />
    </FormSheet>
  );
}
