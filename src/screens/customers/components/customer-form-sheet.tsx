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
  const form = useZodForm(formSchema, {name, phone, note, creditLimit});
  const {control} = form;
  const {dirtyFields} = form.formState;
  const typedPhone = useWatch({control, name: 'phone'});
  const phoneOwner =
    typedPhone && typedPhone !== customer?.phone
      ? searchCustomers(context, typedPhone).find(
          other => other.phone === typedPhone,
        )
      : undefined;

  async function submitCustomer(values: z.infer<typeof formSchema>) {
    // An edit saves only its own changes, so that another phone's edit of another field holds.
    const changes = Object.fromEntries(
      Object.entries(values).filter(([field]) => field in dirtyFields),
    );
    const customerId = await saveCustomer(
      context,
      customer ? changes : values,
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
