import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  Divider,
  IconTile,
  PhotoThumbnail,
  QueryScreen,
  ReasonSheet,
  ScrollScreen,
  Section,
  SummaryRow,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {getPosition} from '../../domain/position';
import {useDisclosure} from '../../hooks/use-disclosure';
import {usePhotoUri} from '../../hooks/use-photo-uri';
import {useStoreMutation} from '../../hooks/use-store-mutation';
import {useStoreQuery} from '../../hooks/use-store-query';
import type {ScreenProps} from '../../navigation/types';
import {getCashEntryType} from '../../services/cash-entry-list.service';
import {
  cancelCashEntry,
  getCashEntry,
  type CashEntryState,
} from '../../services/cash-entry.service';
import {EntryAmount} from './components/cash-entry-row';
import {MOVEMENT_STYLES} from './movement-styles';
import {useBookName} from './use-book-name';

function Attachment({photoId, index}: {photoId: string; index: number}) {
  const {t} = useTranslation();
  const uri = usePhotoUri(photoId, 'attachment');
  return (
    <PhotoThumbnail uri={uri} label={t('photos.label', {number: index + 1})} />
  );
}

function EntryCard({entry, cancellation}: CashEntryState) {
  const {t} = useTranslation(['books', 'common']);
  const {formatDay, formatDateTime} = useFormat();
  const getBookName = useBookName();
  const type = getCashEntryType(entry);
  const {icon, tone} = MOVEMENT_STYLES[type];
  const isTransfer = entry.kind === 'bookTransfer';
  return (
    <Card radius="large">
      <View className="items-center gap-1 pb-4 pt-1">
        <IconTile
          name={icon}
          tone={cancellation ? 'neutral' : tone}
          size="large"
        />
        <AppText variant="label" tone="muted" className="mt-2">
          {t(`types.${type}`)}
        </AppText>
        <EntryAmount
          type={type}
          amount={entry.amount}
          isCancelled={cancellation !== null}
          variant="headline"
        />
      </View>
      <Divider className="mb-2" />
      {entry.kind === 'cashEntry' && (
        <SummaryRow
          label={t('common:labels.category')}
          value={entry.category}
        />
      )}
      <SummaryRow
        label={t('common:labels.date')}
        value={formatDay(entry.day)}
      />
      <SummaryRow
        label={t(isTransfer ? 'transfer.source' : 'cashBook')}
        value={getBookName(entry.cashBookId)}
      />
      {isTransfer && (
        <SummaryRow
          label={t('transfer.target')}
          value={getBookName(entry.targetBookId)}
        />
      )}
      {!!entry.note && (
        <SummaryRow label={t('common:labels.note')} value={entry.note} />
      )}
      <SummaryRow label={t('detail.recordedBy')} value={entry.employeeName} />
      <SummaryRow
        label={t('detail.recordedAt')}
        value={formatDateTime(entry.at)}
      />
    </Card>
  );
}

function EntryDetail({entry, cancellation}: CashEntryState) {
  const {t} = useTranslation('books');
  const {formatDateTime} = useFormat();
  const cancelSheet = useDisclosure();
  const cancelMutation = useStoreMutation(cancelCashEntry, {
    onSuccess: cancelSheet.close,
  });
  const attachmentIds = entry.kind === 'cashEntry' ? entry.attachmentIds : [];
  return (
    <ScrollScreen>
      {cancellation && (
        <Banner
          tone="caution"
          title={t('detail.cancelledBy', {
            name: cancellation.employeeName,
            time: formatDateTime(cancellation.at),
          })}
          message={cancellation.reason}
        />
      )}
      <EntryCard entry={entry} cancellation={cancellation} />
      {attachmentIds.length > 0 && (
        <Section title={t('form.photos')}>
          <View className="flex-row flex-wrap gap-3">
            {attachmentIds.map((photoId, index) => (
              <Attachment key={photoId} photoId={photoId} index={index} />
            ))}
          </View>
        </Section>
      )}
      {!cancellation && (
        <Button
          variant="tinted"
          tone="negative"
          icon="close-circle-outline"
          label={t('cancel.action')}
          onPress={cancelSheet.open}
        />
      )}
      {cancelSheet.isOpen && (
        <ReasonSheet
          icon="close-circle-outline"
          tone="negative"
          title={t('cancel.action')}
          message={t('cancel.message')}
          submitLabel={t('cancel.confirm')}
          suggestions={Object.values(
            t('cancel.reasons', {returnObjects: true}),
          )}
          onSubmit={reason =>
            cancelMutation.mutateAsync(getPosition(entry), reason)
          }
          onClose={cancelSheet.close}
        />
      )}
    </ScrollScreen>
  );
}

export function CashEntryDetailScreen({route}: ScreenProps<'CashEntryDetail'>) {
  const {entry} = route.params;
  const query = useStoreQuery({
    key: ['cashEntry', entry],
    topics: ['cashEntries'],
    read: context => getCashEntry(context, entry),
  });
  return (
    <QueryScreen query={query}>
      {state => <EntryDetail {...state} />}
    </QueryScreen>
  );
}
