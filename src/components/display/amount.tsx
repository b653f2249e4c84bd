import {useFormat} from '../../context/format.context';
import type {Money} from '../../models/common.model';
import {AppText, type AppTextProps} from '../base/app-text';
import {getSignTone} from '../base/tone';

export interface AmountProps extends Omit<AppTextProps, 'children'> {
  value: Money;
  /** Shows a positive value in green with a plus, and a negative one in red. */
  isSigned?: boolean;
}

/** Money in the store's currency. It shrinks to fit and never wraps. */
export function Amount({
  value,
  isSigned,
  variant = 'rowTitle',
  tone = isSigned ? getSignTone(value) : 'neutral',
  ...textProps
}: AmountProps) {
  const text = useFormat().formatMoney(value);
  return (
    <AppText
      variant={variant}
      tone={tone}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}>
      {isSigned && value > 0 ? `+${text}` : text}
    </AppText>
  );
}
