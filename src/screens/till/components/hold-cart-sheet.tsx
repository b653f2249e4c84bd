import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormSheet, TextField} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {useZodForm} from '../../../hooks/use-zod-form';
import {nameSchema} from '../../../models/common.model';
import {useCarts} from '../use-cart';
import {useCartActions} from '../use-cart-actions';
import {useDefaultCartName} from '../use-default-cart-name';

const schema = z.object({name: nameSchema});

interface HoldCartSheetProps {
  customerName: string | undefined;
  onClose(): void;
}

export function HoldCartSheet({customerName, onClose}: HoldCartSheetProps) {
  const {t} = useTranslation('till');
  const {showSuccess} = useNotice();
  const {holdCart} = useCartActions();
  const previousName = useCarts(carts => carts.activeName);
  const defaultName = useDefaultCartName();
  const form = useZodForm(schema, {
    name: previousName ?? customerName ?? defaultName,
  });

  function saveHeldCart({name}: z.infer<typeof schema>) {
    holdCart(name);
    onClose();
    showSuccess(t('held.saved', {name}));
  }

  return (
    <FormSheet
      icon="bookmark-outline"
      title={t('held.hold')}
      subtitle={t('held.holdSubtitle')}
      form={form}
      onSubmit={saveHeldCart}
      onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="name"
        label={t('held.name')}
      />
    </FormSheet>
  );
}
