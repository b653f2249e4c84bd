import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  List,
  QueryScreen,
  Screen,
  SectionLabel,
  SummaryRow,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {previewReturn} from '../../domain/sale-refunds';
import {
  listReturnableLines,
  type ReturnableLine,
} from '../../domain/sale-returns';
import type {SaleState} from '../../domain/sale-state';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useDiscardGuard} from '../../hooks/use-discard-guard';
import {useDisclosure} from '../../hooks/use-disclosure';
import type {ReturnLine} from '../../models/sale-event.model';
import type {Sale} from '../../models/sale.model';
import type {ScreenProps} from '../../navigation/types';
import {returnGoods} from '../../services/return.service';
import {ReturnLineCard} from './components/return-line-card';
import {ReturnQuantitySheet} from './components/return-quantity-sheet';
import {ReturnSheet} from './components/return-sheet';
import {useSale} from './use-sale';

function ReturnForm({sale, state}: {sale: Sale; state: SaleState}) {
  const {t} = useTranslation(['sales', 'common']);
  const context = useStoreContext();
  const navigation = useAppNavigation();
  const {formatMoney} = useFormat();
  const {showSuccess} = useNotice();
  const confirmSheet = useDisclosure();
  const [selections, setSelections] = useState<Record<number, ReturnLine>>({});
  const [editedLine, setEditedLine] = useState<ReturnableLine>();

  const getSelection = ({lineIndex}: ReturnableLine): ReturnLine =>
    selections[lineIndex] ?? {lineIndex, qty: 0, damaged: false};
  const returnableLines = state.voidRecord
    ? []
    : listReturnableLines(sale, state.returnedQuantities);
  const lines = returnableLines.map(getSelection).filter(({qty}) => qty > 0);
  const preview = previewReturn(sale, state, lines);
  const {runUnguarded} = useDiscardGuard(lines.length > 0);

  function updateSelection(selection: ReturnLine) {
    setSelections(current => ({...current, [selection.lineIndex]: selection}));
  }

  function selectAllLines() {
    setSelections(
      Object.fromEntries(
        returnableLines.map(line => [
          line.lineIndex,
          {...getSelection(line), qty: line.remainingQty},
        ]),
      ),
    );
  }

  async function submitReturn(reason: string, refundMethodId: string) {
    const {refund} = await returnGoods(context, sale, {
      lines,
      reason,
      refundMethodId,
    });
    confirmSheet.close();
    await runUnguarded(navigation.goBack);
    showSuccess(
      refund > 0
        ? t('return.doneWithRefund', {amount: formatMoney(refund)})
        : t('return.done'),
    );
  }

  return (
    <Screen
      footer={
        <>
          <SummaryRow
            isTotal
            label={t('return.value')}
            amount={preview.value}
          />
          <Button
            label={t('common:actions.continue')}
            isDisabled={lines.length === 0}
            onPress={confirmSheet.open}
          />
        </>
      }>
      <List
        items={returnableLines}
        getKey={line => String(line.lineIndex)}
        header={
          returnableLines.length > 0 && (
            <SectionLabel
              className="-my-2"
              title={t('return.prompt')}
              action={{label: t('return.selectAll'), onPress: selectAllLines}}
            />
          )
        }
        renderItem={line => (
          <ReturnLineCard
            line={line}
            selection={getSelection(line)}
            onChange={updateSelection}
            onEditQuantity={() => setEditedLine(line)}
          />
        )}
        empty={
          <EmptyState
            icon="arrow-undo-outline"
            title={t('return.nothingLeft')}
          />
        }
      />
      {editedLine && (
        <ReturnQuantitySheet
          line={editedLine}
          qty={getSelection(editedLine).qty}
          onChange={qty => updateSelection({...getSelection(editedLine), qty})}
          onClose={() => setEditedLine(undefined)}
        />
      )}
      {confirmSheet.isOpen && (
        <ReturnSheet
          state={state}
          preview={preview}
          onSubmit={submitReturn}
          onClose={confirmSheet.close}
        />
      )}
    </Screen>
  );
}

export function SaleReturnScreen({route}: ScreenProps<'SaleReturn'>) {
  const query = useSale(route.params.sale);
  return (
    <QueryScreen query={query}>
      {state =>
        state.root.kind === 'sale' && (
          <ReturnForm sale={state.root} state={state} />
        )
      }
    </QueryScreen>
  );
}
