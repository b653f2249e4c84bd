import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/use-disclosure';
import type {OptionValue, SingleChoiceProps} from '../controls/option';
import {OptionSheet} from '../overlays/option-sheet';
import {PickerBox, type PickerFrameProps} from './picker-box';

export type SelectInputProps<Value extends OptionValue> =
  SingleChoiceProps<Value> & PickerFrameProps;

export function SelectInput<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectInputProps<Value>) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <PickerBox
        placeholder={t('actions.select')}
        valueText={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
        {...frameProps}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
