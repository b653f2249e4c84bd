import {memo} from 'react';
import {Amount, FigureRow, IconTile, type IconName} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {getPosition} from '../../../domain/position';
import type {SaleState} from '../../../domain/sale-state';
import {getDisplayStatus} from '../../../domain/sale-timeline';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {METHOD_ICONS} from '../../payment/method-icons';
import {useSaleTitle} from '../use-sale';
import {STATUS_TONES, StatusBadge, useSaleFlags} from './sale-badges';

function getSaleIcon({
  voidRecord,
  owed,
  payments: [payment],
}: SaleState): IconName {
  if (voidRecord) {
    return 'ban-outline';
  }
  if (owed > 0) {
    return 'time-outline';
  }
  return payment ? METHOD_ICONS[payment.methodType] : 'receipt-outline';
}

interface SaleRowProps {
  state: SaleState;
  isUnsent?: boolean;
  /** Shows only the time of day. */
  isUnderDayHeader?: boolean;
  isCustomerHidden?: boolean;
}

/** A sale or opening debt in a list. It opens the sale's detail. */
export const SaleRow = memo(function SaleRow({
  state,
  isUnsent,
  isUnderDayHeader,
  isCustomerHidden,
}: SaleRowProps) {
  const {root, payments, voidRecord} = state;
  const navigation = useAppNavigation();
  const {formatTime, formatDateTime} = useFormat();
  const title = useSaleTitle(root);
  const flags = useSaleFlags(state, isUnsent);
  const time = isUnderDayHeader ? formatTime(root.at) : formatDateTime(root.at);
  const methodNames = [
    ...new Set(payments.map(({methodName}) => methodName)),
  ].join(' + ');
  const description = (!isCustomerHidden && root.customerName) || methodNames;
  const openSale = () =>
    navigation.navigate('SaleDetail', {sale: getPosition(root)});
  return (
    <FigureRow
      leading={
        <IconTile
          name={getSaleIcon(state)}
          tone={STATUS_TONES[getDisplayStatus(state)]}
        />
      }
      title={title}
      subtitle={[time, description].filter(Boolean).join(' · ')}
      figure={
        <Amount
          value={root.total}
          tone={voidRecord ? 'muted' : 'neutral'}
          className={voidRecord ? 'line-through' : undefined}
        />
      }
      status={<StatusBadge state={state} />}
      flags={flags}
      onPress={openSale}
    />
  );
});
