import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  AppText,
  Badge,
  Button,
  Card,
  Divider,
  EmptyState,
  List,
  ListRow,
  QueryScreen,
  Screen,
  SummaryRow,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useConfirm, useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {useIsJustMounted} from '../../hooks/use-is-just-mounted';
import {usePermission} from '../../hooks/use-permission';
import type {ScreenProps} from '../../navigation/types';
import {
  confirmCountDraft,
  discardCountDraft,
  type CountReview,
  type CountReviewLine,
} from '../../services/stock-count.service';
import {ProductAvatar} from '../products/components/product-avatar';
import {CountLineSheet} from './components/count-line-sheet';
import {QtyChange} from './components/qty-change';
import {useCountReview, useSetCachedDraft} from './use-count-draft';

function ReviewSummary({review}: {review: CountReview}) {
  const {t} = useTranslation('stock');
  const isOwner = usePermission('owner');
  const {differenceCount, shortageValue, surplusValue, unvaluedCount} = review;
  return (
    <>
      <Card>
        <SummaryRow
          label={t('review.countedCount')}
          value={String(review.lines.length)}
        />
        <SummaryRow
          label={t('review.differenceCount')}
          value={String(differenceCount)}
        />
        {isOwner && differenceCount > 0 && (
          <>
            <Divider className="my-2" />
            <SummaryRow label={t('review.shortage')} amount={-shortageValue} />
            <SummaryRow label={t('review.surplus')} amount={surplusValue} />
            <SummaryRow isTotal testID="count-value" label={t('review.net')}>
              <Amount
                isSigned
                variant="heading"
                value={surplusValue - shortageValue}
              />
            </SummaryRow>
            {unvaluedCount > 0 && (
              <AppText variant="caption" tone="caution">
                {t('review.unvalued', {count: unvaluedCount})}
              </AppText>
            )}
          </>
        )}
      </Card>
      <AppText variant="caption" tone="muted">
        {t('review.hint')}
      </AppText>
    </>
  );
}

function ReviewRow({line, onPress}: {line: CountReviewLine; onPress(): void}) {
  const {t} = useTranslation('stock');
  const {formatQuantity} = useFormat();
  const {product, difference, value} = line;
  return (
    <ListRow
      title={product.name}
      subtitle={t('review.line', {
        expected: formatQuantity(line.expectedQty),
        counted: formatQuantity(line.qty),
      })}
      leading={<ProductAvatar product={product} />}
      trailing={
        difference === 0 ? (
          <Badge tone="positive" icon="checkmark" label={t('review.matches')} />
        ) : (
          <>
            <QtyChange value={difference} unit={product.unit} />
            {value !== null && (
              <Amount isSigned variant="captionStrong" value={value} />
            )}
          </>
        )
      }
      onPress={onPress}
    />
  );
}

export function StockCountReviewScreen({
  navigation,
}: ScreenProps<'StockCountReview'>) {
  const {t} = useTranslation('stock');
  const context = useStoreContext();
  const confirm = useConfirm();
  const {showSuccess} = useNotice();
  const setCachedDraft = useSetCachedDraft();
  const query = useCountReview();
  // The second tap of a double tap on Review would land on Confirm.
  const isJustMounted = useIsJustMounted();
  const [editedLine, setEditedLine] = useState<CountReviewLine>();

  async function confirmCount() {
    const [movement, ...furtherMovements] = await confirmCountDraft(context);
    showSuccess(t('review.confirmed'));
    navigation.popToTop();
    if (movement && furtherMovements.length === 0) {
      navigation.navigate('StockMovementDetail', {movement});
    } else {
      navigation.navigate('StockHistory');
    }
    setCachedDraft([]);
  }

  async function discardCount() {
    const isConfirmed = await confirm({
      title: t('review.discardTitle'),
      message: t('review.discardMessage'),
      confirmLabel: t('review.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardCountDraft(context);
      navigation.goBack();
      setCachedDraft([]);
    }
  }

  return (
    <QueryScreen query={query}>
      {review => {
        const hasLines = review.lines.length > 0;
        return (
          <Screen
            footer={
              hasLines && (
                <Button
                  tone="positive"
                  icon="checkmark"
                  label={t('review.confirm')}
                  isDisabled={isJustMounted}
                  onPress={confirmCount}
                />
              )
            }>
            <List
              items={review.lines}
              getKey={line => line.productId}
              header={hasLines && <ReviewSummary review={review} />}
              renderItem={line => (
                <ReviewRow line={line} onPress={() => setEditedLine(line)} />
              )}
              footer={
                hasLines && (
                  <Button
                    variant="plain"
                    tone="negative"
                    label={t('review.discard')}
                    onPress={discardCount}
                  />
                )
              }
              empty={
                <EmptyState
                  icon="clipboard-outline"
                  title={t('count.empty.counted')}
                  action={{
                    label: t('review.resume'),
                    onPress: navigation.goBack,
                  }}
                />
              }
            />
            {editedLine && (
              <CountLineSheet
                product={editedLine.product}
                line={editedLine}
                onClose={() => setEditedLine(undefined)}
              />
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
