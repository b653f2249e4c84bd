import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Badge,
  Card,
  Divider,
  SummaryRow,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {isOverdue} from '../../../domain/debt';
import type {SaleState} from '../../../domain/sale-state';
import {useToday} from '../../../hooks/use-today';
import {sumBy} from '../../../utils/collections';
import {useSaleTitle, useUnsentSaleIds} from '../use-sale';
import {StatusBadge} from './sale-badges';

/** The steps from the total to what is owed. A sale that was simply paid has none. */
function BalanceRows({state}: {state: SaleState}) {
  const {t} = useTranslation(['sales', 'receipts']);
  const {formatDay} = useFormat();
  const today = useToday();
  const {root, paid, refunded, writtenOff, owed} = state;
  const returned = sumBy(state.returns, ({value}) => value);
  if (owed + returned + refunded + writtenOff + state.refundDue === 0) {
    return null;
  }
  const rows = [
    {label: t('detail.paid'), amount: paid},
    {label: t('detail.returned'), amount: returned},
    {label: t('detail.refunded'), amount: refunded},
    {label: t('receipts:paper.writeOff'), amount: writtenOff},
  ].filter(row => row.amount > 0);
  const isLate = isOverdue(root.dueDay, today);
  return (
    <View className="-mb-1.5">
      <Divider className="my-2" />
      {rows.map(row => (
        <SummaryRow key={row.label} {...row} />
      ))}
      {owed > 0 && (
        <SummaryRow
          isTotal
          testID="balance-due"
          tone="negative"
          label={t('receipts:paper.balanceDue')}
          amount={owed}
        />
      )}
      {owed > 0 && !!root.dueDay && (
        <SummaryRow
          label={isLate ? t('flags.overdue') : t('receipts:paper.dueDate')}
          tone={isLate ? 'negative' : 'neutral'}
          value={formatDay(root.dueDay)}
        />
      )}
    </View>
  );
}

export function SaleSummaryCard({state}: {state: SaleState}) {
  const {t} = useTranslation('sales');
  const {formatDateTime} = useFormat();
  const {root, voidRecord} = state;
  const title = useSaleTitle(root);
  const isUnsent = useUnsentSaleIds()?.has(root.id);
  return (
    <Card radius="large" testID="sale-summary" className="gap-1">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <AppText role="heading" variant="heading" tone="brand" className="grow">
          {title}
        </AppText>
        {isUnsent && (
          <Badge
            tone="brand"
            icon="cloud-upload-outline"
            label={t('flags.unsent')}
          />
        )}
        <StatusBadge state={state} />
      </View>
      <Amount
        variant="display"
        value={root.total}
        tone={voidRecord ? 'muted' : 'neutral'}
        className={voidRecord ? 'line-through' : undefined}
      />
      <AppText variant="control" tone="muted">
        {t('detail.recordedBy', {
          time: formatDateTime(root.at),
          name: root.employeeName,
        })}
      </AppText>
      <BalanceRows state={state} />
    </Card>
  );
}
