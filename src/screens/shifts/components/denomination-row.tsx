import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount, IconButton, Input} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {Money} from '../../../models/common.model';

const MAX_DIGIT_COUNT = 4;
const MAX_COUNT = 10 ** MAX_DIGIT_COUNT - 1;

interface DenominationRowProps {
  value: Money;
  count: number;
  onChange(count: number): void;
}

export function DenominationRow({
  value,
  count,
  onChange,
}: DenominationRowProps) {
  const {t} = useTranslation(['shifts', 'common']);
  const label = t('count.pieces', {amount: useFormat().formatMoney(value)});
  return (
    <View className="flex-row items-center gap-1.5 px-3 py-2">
      <View className="flex-1">
        <Amount value={value} />
        {count > 0 && (
          <Amount variant="captionStrong" tone="brand" value={value * count} />
        )}
      </View>
      <IconButton
        variant="tinted"
        icon="remove"
        label={t('common:stepper.decrease', {label})}
        isDisabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <Input
        isLabelHidden
        selectTextOnFocus
        variant="count"
        label={label}
        keyboardType="number-pad"
        maxLength={MAX_DIGIT_COUNT}
        placeholder="0"
        value={count === 0 ? '' : String(count)}
        className="w-[72px]"
        onChange={text => onChange(Number(text.replace(/\D/g, '')))}
      />
      <IconButton
        variant="tinted"
        icon="add"
        label={t('common:stepper.increase', {label})}
        isDisabled={count === MAX_COUNT}
        onPress={() => onChange(count + 1)}
      />
    </View>
  );
}
