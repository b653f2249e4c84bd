import {useTranslation} from 'react-i18next';
import {Amount, Badge, ListRow, type TextVariant} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import type {CashEntryItem} from '../../../services/cash-entry-list.service';
import {MOVEMENT_STYLES} from '../movement-styles';
import {openSourceRecord} from '../open-source-record';
import {useBookName} from '../use-book-name';

interface EntryAmountProps extends Pick<
  CashEntryItem,
  'type' | 'amount' | 'isCancelled'
> {
  variant?: TextVariant;
}

/** Signed by its effect on the store's cash, which a transfer or a cancelled entry leaves alone. */
export function EntryAmount({
  type,
  amount,
  isCancelled,
  variant,
}: EntryAmountProps) {
  if (isCancelled) {
    return (
      <Amount
        value={amount}
        variant={variant}
        tone="muted"
        className="line-through"
      />
    );
  }
  const isOutgoing = type === 'expense' || type === 'capital_out';
  return (
    <Amount
      value={isOutgoing ? -amount : amount}
      variant={variant}
      isSigned={type !== 'transfer'}
    />
  );
}

export function CashEntryRow({item}: {item: CashEntryItem}) {
  const {t} = useTranslation('books');
  const {formatDate} = useFormat();
  const navigation = useAppNavigation();
  const getBookName = useBookName();
  const {type, amount, isCancelled, photoCount, targetBookId} = item;
  const sourceName = getBookName(item.cashBookId);
  const bookText = targetBookId
    ? `${sourceName} → ${getBookName(targetBookId)}`
    : sourceName;
  return (
    <ListRow
      testID="cash-entry-row"
      icon={MOVEMENT_STYLES[type].icon}
      tone={isCancelled ? 'neutral' : MOVEMENT_STYLES[type].tone}
      title={item.category ?? t(`types.${type}`)}
      subtitle={[`${formatDate(item.at)} · ${bookText}`, item.note]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <>
          <EntryAmount type={type} amount={amount} isCancelled={isCancelled} />
          {isCancelled && <Badge label={t('cancelled')} />}
          {photoCount > 0 && (
            <Badge
              icon="image-outline"
              label={t('entries.photoCount', {count: photoCount})}
            />
          )}
        </>
      }
      onPress={() => openSourceRecord(navigation, item.source)}
    />
  );
}
