import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {FormSheet, PhoneField, TextField} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {useZodForm} from '../../../hooks/use-zod-form';
import {
  DEFAULT_SUPPLIER,
  supplierFieldsSchema,
  type Supplier,
} from '../../../models/contact.model';
import {saveSupplier} from '../../../services/supplier.service';
import {pickChangedFields} from '../../../utils/changed-fields';

const supplierFormSchema = supplierFieldsSchema.omit({archived: true});

interface SupplierSheetProps {
  /** Absent for a new supplier. */
  supplier?: Supplier;
  onSaved?(supplierId: string): void;
  onClose(): void;
}

export function SupplierSheet({
  supplier,
  onSaved,
  onClose,
}: SupplierSheetProps) {
  const {t} = useTranslation(['purchases', 'common']);
  const context = useStoreContext();
  const {showSuccess} = useNotice();
  const {name, phone, address} = supplier ?? DEFAULT_SUPPLIER;
  const [initialValues] = useState({name, phone, address});
  const form = useZodForm(supplierFormSchema, initialValues);
  const {control} = form;

  async function submitSupplier(values: z.output<typeof supplierFormSchema>) {
    const supplierId = await saveSupplier(
      context,
      pickChangedFields(initialValues, values),
      supplier?.id,
    );
    showSuccess(t('suppliers.saved', {name: values.name}));
    onSaved?.(supplierId);
    onClose();
  }

  return (
    <FormSheet
      title={supplier ? t('suppliers.edit') : t('suppliers.new')}
      icon="business-outline"
      form={form}
      onSubmit={submitSupplier}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common:labels.name')}
        autoCapitalize="words"
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('common:labels.phone')}
        isOptional
      />
      <TextField
        control={control}
        name="address"
        label={t('common:labels.address')}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
