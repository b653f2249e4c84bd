import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  Banner,
  Button,
  EmptyState,
  ListRow,
  QueryList,
  Screen,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useConfirm} from '../../context/notice.context';
import {useStoreQuery} from '../../hooks/use-store-query';
import {useSyncStatus} from '../../hooks/use-sync-status';
import {
  describeHandovers,
  type HandoverReview,
} from '../../services/handover-details.service';
import {HandoverSheet} from './components/handover-sheet';
import {OfflineScreen} from './components/offline-screen';
import {useHandovers, useResolveHandovers} from './use-handovers';

function HandoverRow({
  review,
  onPress,
}: {
  review: HandoverReview;
  onPress(): void;
}) {
  const {t} = useTranslation('sync');
  const {formatDateTime} = useFormat();
  const {content, submitterName, submittedAt} = review;
  const amount = content?.amount ?? null;
  return (
    <ListRow
      title={content?.title ?? t('handovers.unreadable')}
      subtitle={`${submitterName}\n${formatDateTime(content?.at ?? submittedAt)}`}
      trailing={
        amount !== null && <Amount value={amount} variant="bodyStrong" />
      }
      onPress={onPress}
    />
  );
}

export function HandoversScreen() {
  const {t} = useTranslation('sync');
  const {language} = useFormat();
  const confirm = useConfirm();
  const {isOnline} = useSyncStatus();
  const {data, error, refetch} = useHandovers();
  const resolveHandovers = useResolveHandovers();
  const [openReview, setOpenReview] = useState<HandoverReview>();

  const {handovers = [], pendingCount = 0} = data ?? {};
  const handoverIds = handovers.map(({handoverId}) => handoverId);
  const count = handoverIds.length;
  const reviews = useStoreQuery({
    key: ['handoverReviews', handoverIds, language],
    topics: ['sales', 'products'],
    isEnabled: data !== undefined,
    keepsPreviousData: true,
    read: context => describeHandovers(context, handovers, language),
  });

  async function acceptAll() {
    const isConfirmed = await confirm({
      title: t('handovers.acceptAllTitle', {count}),
      message: t('handovers.acceptAllMessage'),
      confirmLabel: t('handovers.accept'),
    });
    if (isConfirmed) {
      await resolveHandovers(handoverIds, 'accepted');
    }
  }

  if (!isOnline) {
    return <OfflineScreen message={t('handovers.offline')} onRetry={refetch} />;
  }
  const canAcceptAll =
    count > 1 && !error && reviews.data?.every(review => review.content);
  return (
    <Screen
      footer={
        canAcceptAll && (
          <Button
            tone="positive"
            icon="checkmark-done"
            label={t('handovers.acceptAll', {count})}
            onPress={acceptAll}
          />
        )
      }>
      <QueryList
        query={{
          data: reviews.data,
          error: error ?? reviews.error,
          refetch: error ? refetch : reviews.refetch,
        }}
        getKey={review => review.handoverId}
        renderItem={review => (
          <HandoverRow review={review} onPress={() => setOpenReview(review)} />
        )}
        header={
          count > 0 && (
            <Banner
              title={
                pendingCount > count
                  ? t('handovers.oldestShown', {
                      shownCount: count,
                      pendingCount,
                    })
                  : undefined
              }
              message={t('handovers.hint')}
            />
          )
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="positive"
            title={t('handovers.emptyTitle')}
            message={t('handovers.emptyMessage')}
          />
        }
        onRefresh={refetch}
      />
      {openReview && (
        <HandoverSheet
          review={openReview}
          onClose={() => setOpenReview(undefined)}
        />
      )}
    </Screen>
  );
}
