import type {IconName} from '../../components';
import type {PaymentMethodType} from '../../models/settings.model';

export const METHOD_ICONS: Record<PaymentMethodType, IconName> = {
  cash: 'cash-outline',
  transfer: 'swap-horizontal',
  qris: 'qr-code-outline',
  card: 'card-outline',
  other: 'wallet-outline',
};
