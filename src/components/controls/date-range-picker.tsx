import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/format.context';
import type {DatePreset, DateSelection} from '../../domain/date-selection';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useDayRange, useToday} from '../../hooks/use-today';
import type {DayRange} from '../../models/common.model';
import {DateInput} from '../inputs/date-input';
import {Sheet} from '../overlays/sheet';
import {ChipRow} from './chip';
import type {Option} from './option';

type Choice = DatePreset | 'all' | 'custom';

const DEFAULT_PRESETS: DatePreset[] = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
];

interface CustomRangeSheetProps {
  initialSelection?: DateSelection;
  onApply(range: DayRange): void;
  onClose(): void;
}

function CustomRangeSheet({
  initialSelection = 'today',
  onApply,
  onClose,
}: CustomRangeSheetProps) {
  const {t} = useTranslation();
  const today = useToday();
  const [{from, to}, setRange] = useState(useDayRange(initialSelection));

  function applyRange() {
    onApply({from, to});
    onClose();
  }

  // Moving one end past the other moves both, so the range is always valid.
  return (
    <Sheet
      title={t('dateRange.title')}
      icon="calendar-outline"
      action={{label: t('actions.apply'), onPress: applyRange}}
      onClose={onClose}>
      <DateInput
        label={t('dateRange.from')}
        value={from}
        maximumDay={today}
        onChange={day => setRange({from: day, to: day > to ? day : to})}
      />
      <DateInput
        label={t('dateRange.to')}
        value={to}
        maximumDay={today}
        onChange={day => setRange({from: day < from ? day : from, to: day})}
      />
    </Sheet>
  );
}

interface DateRangePickerProps extends PropsWithChildren {
  value: DateSelection | undefined;
  presets?: readonly DatePreset[];
  onChange(value: DateSelection): void;
  /** Adds an "All dates" chip, selected while `value` is undefined. */
  onClear?(): void;
}

/** Preset chips and a custom range. Resolve `value` with `useDayRange`. */
export function DateRangePicker({
  value,
  presets = DEFAULT_PRESETS,
  onChange,
  onClear,
  children,
}: DateRangePickerProps) {
  const {t} = useTranslation();
  const {formatDayRange} = useFormat();
  const sheet = useDisclosure();
  const isCustom = typeof value === 'object';
  const namedChoices = onClear ? (['all', ...presets] as const) : presets;
  const options: Option<Choice>[] = [
    ...namedChoices.map(choice => ({
      value: choice,
      label: t(`dateRange.${choice}`),
    })),
    {
      value: 'custom',
      icon: 'calendar-outline',
      label: isCustom ? formatDayRange(value) : t('dateRange.custom'),
    },
  ];

  function selectChoice(choice: Choice) {
    if (choice === 'custom') {
      sheet.open();
    } else if (choice === 'all') {
      onClear?.();
    } else {
      onChange(choice);
    }
  }

  return (
    <>
      <ChipRow
        options={options}
        value={isCustom ? 'custom' : (value ?? 'all')}
        onChange={selectChoice}>
        {children}
      </ChipRow>
      {sheet.isOpen && (
        <CustomRangeSheet
          initialSelection={value}
          onApply={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
