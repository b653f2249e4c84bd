import {useTranslation} from 'react-i18next';
import {useDevices} from '../../context/devices.context';
import {useFormat} from '../../context/format.context';
import {useTheme} from '../../context/theme.context';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useToday} from '../../hooks/use-today';
import type {Day} from '../../models/common.model';
import {IconButton} from '../controls/button';
import {PickerBox, type PickerFrameProps} from './picker-box';

export interface DateInputProps extends PickerFrameProps {
  value: Day | null;
  minimumDay?: Day;
  maximumDay?: Day;
  onChange(day: Day): void;
  /** Adds a button that removes the date. */
  onClear?(): void;
}

export function DateInput({
  value,
  minimumDay,
  maximumDay,
  onChange,
  onClear,
  ...frameProps
}: DateInputProps) {
  const {t} = useTranslation();
  const {datePicker} = useDevices();
  const {scheme} = useTheme();
  const {formatDay, language} = useFormat();
  const today = useToday();
  const dialog = useDisclosure();
  return (
    <>
      <PickerBox
        icon="calendar-outline"
        placeholder={t('fields.selectDate')}
        valueText={value ? formatDay(value) : undefined}
        accessory={
          !!value &&
          onClear && (
            <IconButton
              icon="close"
              label={t('actions.clear')}
              onPress={onClear}
            />
          )
        }
        onPress={dialog.open}
        {...frameProps}
      />
      {dialog.isOpen && (
        <datePicker.Dialog
          day={value || today}
          minimumDay={minimumDay}
          maximumDay={maximumDay}
          language={language}
          colorScheme={scheme}
          confirmLabel={t('actions.select')}
          cancelLabel={t('actions.cancel')}
          onSelect={day => {
            dialog.close();
            onChange(day);
          }}
          onDismiss={dialog.close}
        />
      )}
    </>
  );
}
