import {useTranslation} from 'react-i18next';
import {Card, ReasonSheet, SummaryRow} from '../../../components';
import type {previewReturn} from '../../../domain/sale-refunds';
import type {SaleState} from '../../../domain/sale-state';
import {MethodChoice, useMethodChoice} from './method-choice';

interface ReturnSheetProps {
  state: SaleState;
  preview: ReturnType<typeof previewReturn>;
  onSubmit(reason: string, refundMethodId: string): Promise<void>;
  onClose(): void;
}

/** Shows what a return takes off the debt and hands back, and asks for its reason. */
export function ReturnSheet({
  state,
  preview,
  onSubmit,
  onClose,
}: ReturnSheetProps) {
  const {t} = useTranslation('sales');
  const choice = useMethodChoice({
    preferredId: state.payments.at(-1)?.methodId,
  });
  const debtReduction = state.owed - preview.owedAfter;
  return (
    <ReasonSheet
      title={t('return.confirmTitle')}
      icon="arrow-undo-outline"
      tone="brand"
      submitLabel={t('return.confirm')}
      suggestions={Object.values(t('return.reasons', {returnObjects: true}))}
      onSubmit={reason => onSubmit(reason, choice.methodId)}
      onClose={onClose}>
      <Card padding="small" testID="return-summary">
        <SummaryRow label={t('return.value')} amount={preview.value} />
        {debtReduction > 0 && (
          <SummaryRow
            label={t('return.debtReduction')}
            amount={debtReduction}
          />
        )}
        <SummaryRow
          isTotal
          tone={preview.refund > 0 ? 'negative' : 'neutral'}
          label={t('return.handBack')}
          amount={preview.refund}
        />
      </Card>
      {preview.refund > 0 && (
        <MethodChoice label={t('refund.method')} choice={choice} />
      )}
    </ReasonSheet>
  );
}
