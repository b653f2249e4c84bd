import {useTranslation} from 'react-i18next';
import {Card, ReasonSheet, SummaryRow} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {calculateVoidRefunds} from '../../../domain/sale-refunds';
import type {SaleState} from '../../../domain/sale-state';
import {voidSale} from '../../../services/void.service';
import {useSaleTitle} from '../use-sale';

export function VoidSheet({
  state,
  onClose,
}: {
  state: SaleState;
  onClose(): void;
}) {
  const {t} = useTranslation('sales');
  const context = useStoreContext();
  const {showSuccess} = useNotice();
  const title = useSaleTitle(state.root);
  const refunds = calculateVoidRefunds(state);

  async function submitVoid(reason: string) {
    await voidSale(context, state.root, reason);
    onClose();
    showSuccess(t('void.done', {title}));
  }

  return (
    <ReasonSheet
      title={t('void.title', {title})}
      message={t(
        state.root.kind === 'sale' ? 'void.message' : 'void.debtMessage',
      )}
      icon="ban-outline"
      tone="negative"
      submitLabel={t('void.confirm')}
      suggestions={Object.values(t('void.reasons', {returnObjects: true}))}
      onSubmit={submitVoid}
      onClose={onClose}>
      {refunds.length > 0 && (
        <Card padding="small">
          {refunds.map(({methodName, amount}, index) => (
            <SummaryRow
              key={index}
              isTotal
              tone="negative"
              label={t('void.handBack', {method: methodName})}
              amount={amount}
            />
          ))}
        </Card>
      )}
    </ReasonSheet>
  );
}
