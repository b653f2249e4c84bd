import type {PropsWithChildren} from 'react';
import type {Money} from '../../models/common.model';
import {joinClassNames} from '../../utils/class-names';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import type {TextTone} from '../base/tone';
import {Touchable} from '../base/touchable';
import {Amount} from './amount';

interface SummaryRowProps extends PropsWithChildren {
  label: string;
  value?: string;
  amount?: Money;
  tone?: TextTone;
  isTotal?: boolean;
  testID?: string;
  onPress?(): void;
}

/** A label with `value`, `amount` or `children` at the right. */
export function SummaryRow({
  label,
  value,
  amount,
  tone,
  isTotal,
  testID,
  onPress,
  children,
}: SummaryRowProps) {
  const valueVariant = isTotal ? 'heading' : 'bodyStrong';
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      className={joinClassNames(
        'flex-row items-center gap-3 py-1.5',
        onPress && 'min-h-11',
      )}>
      <AppText
        variant={isTotal ? 'rowTitle' : 'body'}
        tone={isTotal ? 'neutral' : 'muted'}
        className={value === undefined ? 'flex-1' : 'max-w-[55%]'}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText
          variant={valueVariant}
          tone={tone}
          className="flex-1 text-right">
          {value}
        </AppText>
      )}
      {amount !== undefined && (
        <Amount
          value={amount}
          variant={valueVariant}
          tone={tone}
          className="max-w-[70%]"
        />
      )}
      {children}
      {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Touchable>
  );
}
