import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {BaseTextInput, type BaseTextInputProps} from '../base/base-text-input';
import {Icon} from '../base/icon';
import {IconButton} from './button';

interface SearchBarProps extends Omit<
  BaseTextInputProps,
  'onChange' | 'onChangeText' | 'onFocusChange'
> {
  value: string;
  onChange(value: string): void;
  /** Buttons beside the box, such as scan or filter. */
  trailing?: ReactNode;
}

export function SearchBar({
  value,
  onChange,
  placeholder,
  trailing,
  className,
  ...inputProps
}: SearchBarProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const label = placeholder ?? t('actions.search');
  return (
    <View className={joinClassNames('flex-row items-center gap-2', className)}>
      <View
        className={joinClassNames(
          'flex-1 flex-row items-center gap-2 rounded-field border bg-surface pl-3',
          isFocused ? 'border-brand-ink' : 'border-outline',
        )}>
        <Icon name="search" size={18} tone={isFocused ? 'brand' : 'muted'} />
        <BaseTextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={value}
          onChangeText={onChange}
          onFocusChange={setIsFocused}
          className="min-h-11 py-2 text-[14px]"
          {...inputProps}
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {trailing}
    </View>
  );
}
