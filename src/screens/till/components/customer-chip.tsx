import {useTranslation} from 'react-i18next';
import {Chip, IconButton} from '../../../components';
import {useDisclosure} from '../../../hooks/use-disclosure';
import type {Customer} from '../../../models/contact.model';
import {CustomerPickerSheet} from '../../customers/components/customer-picker-sheet';
import {useCartActions} from '../use-cart-actions';

interface CustomerChipProps {
  customer: Customer | undefined;
  isIconOnly?: boolean;
}

/** Shows, changes and removes the cart's customer. */
export function CustomerChip({customer, isIconOnly}: CustomerChipProps) {
  const {t} = useTranslation('till');
  const {setCustomer} = useCartActions();
  const picker = useDisclosure();
  const icon = customer ? 'person' : 'person-add-outline';
  const label = customer
    ? t('customer.change', {name: customer.name})
    : t('customer.select');
  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon={icon}
          variant={customer ? 'filled' : 'tinted'}
          label={label}
          onPress={picker.open}
        />
      ) : (
        <Chip
          icon={icon}
          label={customer?.name ?? t('customer.label')}
          aria-label={label}
          isSelected={!!customer}
          onPress={picker.open}
        />
      )}
      {picker.isOpen && (
        <CustomerPickerSheet
          selectedId={customer?.id}
          onSelect={setCustomer}
          onClear={() => setCustomer(undefined)}
          onClose={picker.close}
        />
      )}
    </>
  );
}
