import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Button,
  IconTile,
  SettingsGroup,
  type IconName,
  type Tone,
} from '../../../components';
import {useFormat, type Formatter} from '../../../context/format.context';
import type {MoneyMovement} from '../../../domain/sale-state';
import {
  listTimelineEntries,
  type TimelineEntry,
} from '../../../domain/sale-timeline';
import {usePermission} from '../../../hooks/use-permission';
import type {Money} from '../../../models/common.model';
import type {StoredSale} from '../../../services/sale-list.service';
import {METHOD_ICONS} from '../../payment/method-icons';
import {CorrectionSheet} from './correction-sheet';

interface EntryDescription {
  title: string;
  icon: IconName;
  tone: Tone;
  amount?: Money;
  notes?: (string | undefined)[];
}

function describeEntry(
  entry: TimelineEntry,
  t: TFunction<['sales', 'receipts']>,
  format: Formatter,
): EntryDescription {
  switch (entry.type) {
    case 'payment':
      return {
        title: entry.methodName,
        icon: METHOD_ICONS[entry.methodType],
        tone: 'positive',
        amount: entry.amount,
        notes: [
          entry.repaymentId && t('timeline.repayment'),
          entry.correction &&
            t('timeline.corrected', {
              name: entry.correction.employeeName,
              time: format.formatDateTime(entry.correction.at),
            }),
        ],
      };
    case 'refund':
      return {
        title: t('receipts:paper.refund', {method: entry.methodName}),
        icon: METHOD_ICONS[entry.methodType],
        tone: 'negative',
        amount: -entry.amount,
      };
    case 'return':
      return {
        title: t('receipts:paper.return'),
        icon: 'arrow-undo-outline',
        tone: 'neutral',
        amount: entry.value,
        notes: entry.lines.map(({saleLine, qty, damaged}) => {
          const item = `${format.formatQuantity(qty, saleLine.unit)} ${saleLine.name}`;
          return damaged ? t('timeline.damaged', {item}) : item;
        }),
      };
    case 'void':
      return {
        title: t('receipts:paper.void'),
        icon: 'ban-outline',
        tone: 'negative',
      };
    case 'writeOff':
    case 'writeOffReversal':
      return {
        title: t(`receipts:paper.${entry.type}`),
        icon: 'remove-circle-outline',
        tone: 'neutral',
        amount: entry.amount,
      };
  }
}

function TimelineRow({
  entry,
  onCorrect,
}: {
  entry: TimelineEntry;
  onCorrect?(): void;
}) {
  const {t} = useTranslation(['sales', 'receipts']);
  const format = useFormat();
  const {
    title,
    icon,
    tone,
    amount,
    notes = [],
  } = describeEntry(entry, t, format);
  const reason =
    'reason' in entry &&
    entry.reason &&
    t('timeline.reason', {reason: entry.reason});
  const noteText = [...notes, reason].filter(Boolean).join('\n');
  return (
    <View className="flex-row gap-3 p-3">
      <IconTile name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <AppText variant="rowTitle" className="flex-1">
            {title}
          </AppText>
          {amount !== undefined && (
            <Amount value={amount} tone={tone} className="max-w-[65%]" />
          )}
        </View>
        <AppText variant="caption" tone="muted">
          {t('detail.recordedBy', {
            time: format.formatDateTime(entry.at),
            name: entry.employeeName,
          })}
        </AppText>
        {!!noteText && <AppText variant="caption">{noteText}</AppText>}
        {onCorrect && (
          <Button
            variant="plain"
            size="small"
            className="-mb-3 -ml-3.5 -mt-1.5 self-start"
            label={t('correction.open')}
            onPress={onCorrect}
          />
        )}
      </View>
    </View>
  );
}

/** Every payment, return, refund, write-off and void of a sale, with who made it. */
export function SaleTimeline({state}: {state: StoredSale}) {
  const {t} = useTranslation('sales');
  const canCorrect = usePermission('owner') && !state.voidRecord;
  const [paymentToCorrect, setPaymentToCorrect] = useState<MoneyMovement>();
  const entries = listTimelineEntries(state, state.records);
  return (
    <>
      <SettingsGroup title={t('detail.history')}>
        {entries.map(entry => (
          <TimelineRow
            key={`${entry.type}/${entry.id}`}
            entry={entry}
            onCorrect={
              canCorrect && entry.type === 'payment'
                ? () => setPaymentToCorrect(entry)
                : undefined
            }
          />
        ))}
        {entries.length === 0 && (
          <AppText tone="muted" className="p-4">
            {t('detail.noPayments')}
          </AppText>
        )}
      </SettingsGroup>
      {paymentToCorrect && (
        <CorrectionSheet
          sale={state.root}
          payment={paymentToCorrect}
          onClose={() => setPaymentToCorrect(undefined)}
        />
      )}
    </>
  );
}
