import type {IconName, Tone} from '../../components';
import type {CashEntryType} from '../../services/cash-entry-list.service';
import type {BookRowType} from '../../storage/lists';

export const MOVEMENT_STYLES: Record<
  BookRowType | CashEntryType,
  {icon: IconName; tone: Tone}
> = {
  payment: {icon: 'receipt-outline', tone: 'positive'},
  refund: {icon: 'arrow-undo-outline', tone: 'negative'},
  purchase: {icon: 'bag-handle-outline', tone: 'negative'},
  income: {icon: 'arrow-down-outline', tone: 'positive'},
  expense: {icon: 'arrow-up-outline', tone: 'negative'},
  capital_in: {icon: 'person-outline', tone: 'brand'},
  capital_out: {icon: 'person-outline', tone: 'brand'},
  transfer: {icon: 'swap-horizontal-outline', tone: 'brand'},
  transfer_in: {icon: 'swap-horizontal-outline', tone: 'brand'},
  transfer_out: {icon: 'swap-horizontal-outline', tone: 'brand'},
};
