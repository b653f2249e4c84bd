import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Button,
  Chip,
  ChipRow,
  ChipScroller,
  MoneyKeypad,
  SegmentedControl,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {suggestCashAmounts} from '../../../domain/cash-amounts';
import {formatMoneyDigits} from '../../../domain/format-number';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {getQrisCode} from '../../../services/qris.service';
import {METHOD_ICONS} from '../method-icons';
import type {TenderState} from '../use-tender';
import {QrisCard} from './qris-card';
import {TenderDisplay} from './tender-display';

const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_LABEL_LENGTH = 9;

interface TenderPanelProps {
  state: TenderState;
}

function MethodSelector({state}: TenderPanelProps) {
  const options = state.methods.map(method => ({
    value: method.id,
    label: method.name,
    icon: METHOD_ICONS[method.type],
  }));
  const fitsSegments =
    options.length <= MAX_SEGMENT_COUNT &&
    options.every(({label}) => label.length <= MAX_SEGMENT_LABEL_LENGTH);
  const Selector = fitsSegments ? SegmentedControl : ChipRow;
  return (
    <Selector
      options={options}
      value={state.method?.id}
      onChange={state.selectMethod}
    />
  );
}

function AmountShortcuts({state}: TenderPanelProps) {
  const {t} = useTranslation('till');
  const {currency, formatMoney} = useFormat();
  const exactChip = (
    <Chip
      label={t('tender.exact')}
      isSelected={state.amount === state.exactAmount}
      onPress={() => state.selectAmount(0)}
    />
  );
  if (!state.isCash) {
    return (
      <View className="flex-row items-center gap-3">
        {exactChip}
        <AppText variant="caption" tone="muted" className="flex-1">
          {t('tender.partHint')}
        </AppText>
      </View>
    );
  }
  return (
    <ChipScroller>
      {exactChip}
      {suggestCashAmounts(state.exactAmount, currency).map(amount => (
        <Chip
          key={amount}
          label={formatMoneyDigits(amount, currency)}
          aria-label={formatMoney(amount)}
          isSelected={amount === state.amount}
          onPress={() => state.selectAmount(amount)}
        />
      ))}
    </ChipScroller>
  );
}

function AmountEditor({state}: TenderPanelProps) {
  const {t} = useTranslation('till');
  const storeCode = useStoreSelector(getQrisCode, ['settings']);
  const [isEditing, setIsEditing] = useState(false);
  const qrisCode = state.method?.type === 'qris' ? storeCode : null;

  if (qrisCode && !isEditing) {
    return (
      <>
        <QrisCard code={qrisCode} amount={state.amount} />
        <View className="flex-row items-center gap-3">
          <AppText variant="caption" tone="muted" className="flex-1">
            {t('qris.confirmHint')}
          </AppText>
          <Button
            variant="tinted"
            size="small"
            label={t('tender.editAmount')}
            onPress={() => setIsEditing(true)}
          />
        </View>
      </>
    );
  }
  return (
    <>
      <TenderDisplay state={state} />
      {qrisCode ? (
        <Button
          variant="tinted"
          size="small"
          icon="qr-code-outline"
          label={t('qris.show')}
          isDisabled={state.isOverpaid}
          onPress={() => setIsEditing(false)}
        />
      ) : (
        <AmountShortcuts state={state} />
      )}
      <MoneyKeypad value={state.keypadAmount} onChange={state.typeAmount} />
    </>
  );
}

/** Takes one payment. It has no text field, so a scan cannot change the amount. */
export const TenderPanel = memo(function TenderPanel({
  state,
}: TenderPanelProps) {
  return (
    <View className="gap-2">
      <MethodSelector state={state} />
      <AmountEditor key={state.method?.id} state={state} />
    </View>
  );
});
