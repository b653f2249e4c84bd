import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Badge,
  Button,
  Card,
  ListRow,
} from '../../../components';
import {useDevices} from '../../../context/devices.context';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import type {Customer} from '../../../models/contact.model';
import type {DebtStanding} from '../../../services/customer-list.service';
import {createReminderText} from '../../../services/receipts/statement.service';
import {openWhatsAppChat} from '../../../services/share.service';

interface DebtCardProps {
  customer: Customer;
  standing: DebtStanding;
}

export function DebtCard({customer, standing}: DebtCardProps) {
  const {t} = useTranslation('customers');
  const context = useStoreContext();
  const devices = useDevices();
  const navigation = useAppNavigation();
  const {language, formatMoney, formatDay} = useFormat();
  const {id: customerId, phone, creditLimit} = customer;
  const {debt, dueDay, isOverdue, isOverLimit} = standing;
  const limitText =
    creditLimit === null
      ? undefined
      : t(isOverLimit ? 'detail.overLimitBy' : 'detail.limit', {
          amount: formatMoney(debt - creditLimit),
          limit: formatMoney(creditLimit),
        });

  const sendReminder = () =>
    openWhatsAppChat(devices, {
      phone,
      text: createReminderText(context, customerId, language),
    });
  const openStatement = () =>
    navigation.navigate('CustomerStatement', {customerId});

  if (debt === 0) {
    return (
      <ListRow
        icon="checkmark-circle-outline"
        tone="positive"
        title={t('detail.noDebt')}
        subtitle={limitText}
      />
    );
  }
  return (
    <Card radius="large" className="gap-1">
      <AppText variant="label" tone="muted">
        {t('totalDebt')}
      </AppText>
      <Amount
        testID="customer-debt"
        variant="display"
        tone="negative"
        value={debt}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {!!dueDay && (
          <Badge
            icon="calendar-outline"
            tone={isOverdue ? 'negative' : 'neutral'}
            label={t(isOverdue ? 'detail.overdueSince' : 'detail.due', {
              day: formatDay(dueDay),
            })}
          />
        )}
        {!!limitText && (
          <Badge
            icon="speedometer-outline"
            tone={isOverLimit ? 'caution' : 'neutral'}
            label={limitText}
          />
        )}
      </View>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="tinted"
          tone="positive"
          icon="logo-whatsapp"
          className="grow"
          label={t('detail.remind')}
          onPress={sendReminder}
        />
        <Button
          size="small"
          variant="tinted"
          icon="document-text-outline"
          className="grow"
          label={t('detail.statement')}
          onPress={openStatement}
        />
      </View>
    </Card>
  );
}
