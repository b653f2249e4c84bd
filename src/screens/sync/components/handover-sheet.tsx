import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, Card, Sheet, SummaryRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useConfirm} from '../../../context/notice.context';
import {useAsyncAction} from '../../../hooks/use-async-action';
import type {HandoverReview} from '../../../services/handover-details.service';
import {useResolveHandovers, type HandoverDecision} from '../use-handovers';

interface HandoverSheetProps {
  review: HandoverReview;
  onClose(): void;
}

export function HandoverSheet({review, onClose}: HandoverSheetProps) {
  const {t} = useTranslation(['sync', 'common']);
  const {formatDateTime} = useFormat();
  const confirm = useConfirm();
  const resolveHandovers = useResolveHandovers();
  const {handoverId, content, submitterName, submittedAt} = review;

  async function saveDecision(decision: HandoverDecision) {
    await resolveHandovers([handoverId], decision);
    onClose();
  }

  const acceptance = useAsyncAction(() => saveDecision('accepted'));
  const rejection = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('handovers.rejectTitle'),
      message: t('handovers.rejectMessage'),
      confirmLabel: t('handovers.rejectConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveDecision('rejected');
    }
  });

  return (
    <Sheet
      title={content?.title ?? t('handovers.unreadable')}
      subtitle={content?.subject}
      footer={
        content && (
          <View className="flex-row gap-3">
            <Button
              variant="tinted"
              tone="negative"
              label={t('handovers.reject')}
              className="min-w-[32%]"
              isDisabled={acceptance.isBusy}
              onPress={rejection.run}
            />
            <Button
              tone="positive"
              icon="checkmark"
              label={t('handovers.accept')}
              className="flex-1"
              isDisabled={rejection.isBusy}
              onPress={acceptance.run}
            />
          </View>
        )
      }
      onClose={onClose}>
      {!content && (
        <Banner tone="caution" message={t('setAside.newerFormat')} />
      )}
      {content && (content.amount !== null || content.details.length > 0) && (
        <Card padding="small">
          {content.amount !== null && (
            <SummaryRow
              isTotal
              label={t('common:labels.total')}
              amount={content.amount}
            />
          )}
          {content.details.map((detail, index) => (
            <SummaryRow key={index} {...detail} />
          ))}
        </Card>
      )}
      <Card padding="small">
        <SummaryRow label={t('handovers.recordedBy')} value={submitterName} />
        {content && (
          <SummaryRow
            label={t('handovers.recordedAt')}
            value={formatDateTime(content.at)}
          />
        )}
        <SummaryRow
          label={t('handovers.submittedAt')}
          value={formatDateTime(submittedAt)}
        />
      </Card>
    </Sheet>
  );
}
