import {useTranslation} from 'react-i18next';
import {Amount, PlainRow, SettingsGroup} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import type {PurchaseState} from '../../../domain/purchase-state';
import {TABLES} from '../../../storage/tables';

export function PaymentList({state}: {state: PurchaseState}) {
  const {t} = useTranslation('purchases');
  const {formatDate} = useFormat();
  const cashBooks = useStoreContext().view.getTable(TABLES.cashBooks);
  return (
    <SettingsGroup title={t('detail.payments')}>
      {state.payments.map(payment => (
        <PlainRow
          key={payment.id}
          icon="wallet-outline"
          tone={state.cancellation ? 'neutral' : 'positive'}
          title={cashBooks.get(payment.cashBookId)?.name ?? t('form.payment')}
          subtitle={`${formatDate(payment.at)} · ${payment.employeeName}`}
          trailing={
            <Amount
              value={payment.amount}
              className={state.cancellation ? 'line-through' : undefined}
            />
          }
        />
      ))}
    </SettingsGroup>
  );
}
