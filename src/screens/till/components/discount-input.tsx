import {useTranslation} from 'react-i18next';
import {MoneyInput, PercentInput, SegmentedControl} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {CURRENCY_FORMATS} from '../../../domain/currency';
import type {DiscountDraft} from '../line-form';

interface DiscountInputProps {
  draft: DiscountDraft;
  isInvalid: boolean;
  autoFocus?: boolean;
  onChange(draft: DiscountDraft): void;
}

/** A discount in money or percent. Switching clears the number, which would change its meaning. */
export function DiscountInput({
  draft,
  isInvalid,
  autoFocus,
  onChange,
}: DiscountInputProps) {
  const {t} = useTranslation(['till', 'common']);
  const {currency} = useFormat();
  const NumberInput = draft.type === 'percent' ? PercentInput : MoneyInput;
  const typeOptions = [
    {value: 'amount', label: CURRENCY_FORMATS[currency].symbol},
    {value: 'percent', label: '%'},
  ] as const;
  return (
    <NumberInput
      isOptional
      label={t('discount.label')}
      autoFocus={autoFocus}
      value={draft.value}
      error={isInvalid ? t('common:errors.invalid') : undefined}
      onChange={(value: number | null) => onChange({...draft, value})}
      accessory={
        <SegmentedControl
          accessibilityLabel={t('discount.type')}
          options={typeOptions}
          value={draft.type}
          className="w-28"
          onChange={type =>
            type !== draft.type && onChange({type, value: null})
          }
        />
      }
    />
  );
}
