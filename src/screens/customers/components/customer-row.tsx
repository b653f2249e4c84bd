import {useTranslation} from 'react-i18next';
import {
  Amount,
  AppText,
  Avatar,
  FigureRow,
  IconTile,
  type BadgeProps,
} from '../../../components';
import {useStoreContext} from '../../../context/store.context';
import {formatPhoneNumber} from '../../../domain/phone-number';
import type {Customer} from '../../../models/contact.model';
import {getDebtStanding} from '../../../services/customer-list.service';

interface CustomerRowProps {
  customer: Customer;
  isSelected?: boolean;
  onPress(): void;
}

export function CustomerRow({customer, isSelected, onPress}: CustomerRowProps) {
  const {t} = useTranslation('customers');
  const {debt, isOverdue, isOverLimit} = getDebtStanding(
    useStoreContext(),
    customer,
  );
  const flags: BadgeProps[] = [];
  if (isOverdue) {
    flags.push({tone: 'negative', label: t('overdue')});
  }
  if (isOverLimit) {
    flags.push({tone: 'caution', label: t('overLimit')});
  }
  return (
    <FigureRow
      leading={
        isSelected ? (
          <IconTile name="checkmark-circle" />
        ) : (
          <Avatar name={customer.name} />
        )
      }
      title={customer.name}
      subtitle={
        customer.phone ? formatPhoneNumber(customer.phone) : t('noPhone')
      }
      figure={debt > 0 && <Amount value={debt} tone="negative" />}
      status={
        debt > 0 && (
          <AppText variant="caption" tone="muted">
            {t('debt')}
          </AppText>
        )
      }
      flags={flags}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
