import {useTranslation} from 'react-i18next';
import {Avatar, Button, ListRow} from '../../../components';
import {useDevices} from '../../../context/devices.context';
import {formatPhoneNumber} from '../../../domain/phone-number';
import type {Customer} from '../../../models/contact.model';
import {openWhatsAppChat} from '../../../services/share.service';

interface ContactRowProps {
  customer: Customer;
  onPress?(): void;
}

/** A customer's name and number, with the button that opens their WhatsApp chat. */
export function ContactRow({
  customer: {name, phone},
  onPress,
}: ContactRowProps) {
  const {t} = useTranslation('customers');
  const devices = useDevices();
  return (
    <ListRow
      title={name}
      subtitle={phone ? formatPhoneNumber(phone) : t('noPhone')}
      leading={<Avatar name={name} />}
      onPress={onPress}
      accessory={
        !!phone && (
          <Button
            size="small"
            variant="tinted"
            tone="positive"
            icon="logo-whatsapp"
            className="mr-1"
            label={t('chat')}
            onPress={() => openWhatsAppChat(devices, {phone})}
          />
        )
      }
    />
  );
}
