import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/use-disclosure';
import {OptionSheet} from '../overlays/option-sheet';
import {Chip} from './chip';
import type {Option} from './option';

interface FilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  /** `undefined` means no filter. */
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

/** A chip that opens its options in a sheet, with "All" first. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        aria-label={`${label}: ${selectedLabel ?? t('labels.all')}`}
        label={selectedLabel ?? label}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{value: null, label: t('labels.all')}, ...options]}
          value={value ?? null}
          onChange={nextValue => onChange(nextValue ?? undefined)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
