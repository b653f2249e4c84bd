import {
  OptionSheet,
  SettingsRow,
  type IconName,
  type Option,
} from '../../../components';
import {useDisclosure} from '../../../hooks/use-disclosure';

interface ChoiceRowProps<Value extends string | number> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A SettingsRow that shows the current option and opens the others in a sheet. */
export function ChoiceRow<Value extends string | number>({
  icon,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const sheet = useDisclosure();
  const {title, options, value} = sheetProps;
  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}
