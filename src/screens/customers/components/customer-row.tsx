import {useTranslation} from 'react-i18next';
import {
  Amount,
  AppText,
  Avatar,
  Badge,
  Icon,
  ListRow,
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
  const debtFigure = debt > 0 && (
    <>
      <Amount value={debt} tone="negative" />
      <AppText variant="caption" tone="muted">
        {t('debt')}
      </AppText>
    </>
  );
  return (
    <ListRow
      title={customer.name}
      subtitle={
        customer.phone ? formatPhoneNumber(customer.phone) : t('noPhone')
      }
      leading={<Avatar name={customer.name} />}
      isSelected={isSelected}
      trailing={
        debtFigure ||
        (isSelected && <Icon name="checkmark-circle" size={22} tone="brand" />)
      }
      onPress={onPress}>
      {(isOverdue || isOverLimit) && (
        <>
          {isOverdue && <Badge tone="negative" label={t('overdue')} />}
          {isOverLimit && <Badge tone="caution" label={t('overLimit')} />}
        </>
      )}
    </ListRow>
  );
}
