import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, IconButton} from '../../../components';
import {useDisclosure} from '../../../hooks/use-disclosure';
import type {Customer} from '../../../models/contact.model';
import {CustomerPickerSheet} from '../../customers/components/customer-picker-sheet';
import {useCartActions} from '../use-cart-actions';

interface CustomerChipProps {
  customer: Customer | undefined;
  /** Shows only an icon until a customer is chosen. */
  isCompact?: boolean;
}

/** Shows, changes and removes the cart's customer. */
export function CustomerChip({customer, isCompact}: CustomerChipProps) {
  const {t} = useTranslation('till');
  const {setCustomer} = useCartActions();
  const picker = useDisclosure();
  return (
    <View className="flex-row items-center">
      {isCompact && !customer ? (
        <IconButton
          icon="person-add-outline"
          variant="tinted"
          label={t('customer.select')}
          onPress={picker.open}
        />
      ) : (
        <Chip
          icon={customer ? 'person' : 'person-add-outline'}
          label={customer?.name ?? t('customer.label')}
          aria-label={
            customer
              ? t('customer.change', {name: customer.name})
              : t('customer.select')
          }
          isSelected={!!customer}
          onPress={picker.open}
        />
      )}
      {customer && (
        <IconButton
          icon="close"
          label={t('customer.remove', {name: customer.name})}
          onPress={() => setCustomer(undefined)}
        />
      )}
      {picker.isOpen && (
        <CustomerPickerSheet onSelect={setCustomer} onClose={picker.close} />
      )}
    </View>
  );
}
