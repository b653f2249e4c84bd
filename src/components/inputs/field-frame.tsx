import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/use-announcement';
import {joinClassNames} from '../../utils/class-names';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';

export interface FieldFrameProps {
  label: string;
  /** Leaves `label` to screen readers, for an input inside a row. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Translated text, shown instead of `hint`. */
  error?: string;
  /** A control beside the box, such as a scan button. */
  accessory?: ReactNode;
  className?: string;
}

export function getFieldBoxClass(state: {
  hasError: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
}): string {
  const validBorderClass = state.isFocused
    ? 'border-brand-ink'
    : 'border-outline';
  return joinClassNames(
    'min-h-[50px] flex-1 flex-row items-center gap-2 rounded-field border px-3.5',
    state.hasError ? 'border-negative-ink' : validBorderClass,
    state.isDisabled ? 'bg-raised' : 'bg-surface',
  );
}

export function FieldError({message}: {message?: string}) {
  useAnnouncement(message);
  return message ? (
    <View role="alert" className="flex-row gap-1">
      <Icon name="alert-circle" size={16} tone="negative" />
      <AppText variant="captionStrong" tone="negative" className="flex-1">
        {message}
      </AppText>
    </View>
  ) : null;
}

/** The label, hint and error around an input. */
export function FieldFrame({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  accessory,
  className,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  const {t} = useTranslation();
  return (
    <View className={joinClassNames('gap-1.5', className)}>
      {!isLabelHidden && (
        <View className="flex-row items-center justify-between gap-2">
          <AppText variant="label" tone="brand" className="shrink">
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" tone="muted">
              {t('labels.optional')}
            </AppText>
          )}
        </View>
      )}
      <View className="flex-row items-center gap-2">
        {children}
        {accessory}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
