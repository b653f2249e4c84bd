import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {
  Banner,
  FormSheet,
  MoneyField,
  PhoneField,
  TextField,
} from '../../../components';
import {useStoreContext} from '../../../context/store.context';
import {parsePhoneNumber} from '../../../domain/phone-number';
import {usePermission} from '../../../hooks/use-permission';
import {useZodForm} from '../../../hooks/use-zod-form';
import {
  customerFieldsSchema,
  DEFAULT_CUSTOMER,
  type Customer,
  type CustomerFields,
} from '../../../models/contact.model';
import {searchCustomers} from '../../../services/customer-list.service';
import {saveCustomer} from '../../../services/customer.service';
import {pickChangedFields} from '../../../utils/changed-fields';

const formSchema = customerFieldsSchema.omit({archived: true});

/** Starts a new customer from a search for their name or number. */
function createDraft(searchText: string): CustomerFields {
  const phone = parsePhoneNumber(searchText);
  return phone.ok
    ? {...DEFAULT_CUSTOMER, phone: phone.value}
    : {...DEFAULT_CUSTOMER, name: searchText.trim()};
}

interface CustomerFormSheetProps {
  /** Absent for a new customer. */
  customer?: Customer;
  searchText?: string;
  onSaved?(customerId: string): void;
  onClose(): void;
}

export function CustomerFormSheet({
  customer,
  searchText = '',
  onSaved,
  onClose,
}: CustomerFormSheetProps) {
  const {t} = useTranslation(['customers', 'common']);
  const context = useStoreContext();
  const isOwner = usePermission('owner');
  const {name, phone, note, creditLimit} = customer ?? createDraft(searchText);
  const [initialValues] = useState({name, phone, note, creditLimit});
  const form = useZodForm(formSchema, initialValues);
  const {control} = form;
  const typedPhone = useWatch({control, name: 'phone'});
  const phoneOwner =
    typedPhone && typedPhone !== customer?.phone
      ? searchCustomers(context, typedPhone).find(
          other => other.phone === typedPhone,
        )
      : undefined;

  async function submitCustomer(values: z.infer<typeof formSchema>) {
    const customerId = await saveCustomer(
      context,
      customer ? pickChangedFields(initialValues, values) : values,
      customer?.id,
    );
    onClose();
    onSaved?.(customerId);
  }

  return (
    <FormSheet
      title={t(customer ? 'edit' : 'add')}
      icon="person-outline"
      form={form}
      onSubmit={submitCustomer}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common:labels.name')}
        autoCapitalize="words"
        autoFocus={!name}
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('common:labels.phone')}
        hint={t('form.phoneHint')}
        isOptional
      />
      {phoneOwner && !form.formState.isSubmitting && (
        <Banner
          tone="caution"
          message={t('form.phoneInUse', {name: phoneOwner.name})}
        />
      )}
      {isOwner && (
        <MoneyField
          control={control}
          name="creditLimit"
          label={t('creditLimit')}
          hint={t('form.creditLimitHint')}
          isOptional
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('common:labels.note')}
        placeholder={t('form.notePlaceholder')}
        isOptional
      />
    </FormSheet>
  );
}
