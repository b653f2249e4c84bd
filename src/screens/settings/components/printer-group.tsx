import {useTranslation} from 'react-i18next';
import {
  QueryView,
  SettingsGroup,
  SettingsRow,
  SwitchRow,
} from '../../../components';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {usePrinterSettings} from '../use-printer-settings';
import {ChoiceRow} from './choice-row';
import {PrinterPickerSheet} from './printer-picker-sheet';

const PAPER_WIDTHS = [58, 80] as const;
const SWITCHES = [
  {name: 'autoPrint', icon: 'flash-outline'},
  {name: 'autoCut', icon: 'cut-outline'},
  {name: 'drawerKick', icon: 'file-tray-outline'},
] as const;

export function PrinterGroup() {
  const {t} = useTranslation('settings');
  const {query, saveSettings} = usePrinterSettings();
  const picker = useDisclosure();
  return (
    <QueryView query={query}>
      {settings => (
        <>
          <SettingsGroup title={t('printer.title')}>
            <SettingsRow
              icon="print-outline"
              tone={settings.printer ? 'positive' : 'brand'}
              title={t('printer.device')}
              subtitle={settings.printer?.name ?? t('printer.notPaired')}
              onPress={picker.open}
            />
            <ChoiceRow
              icon="resize-outline"
              title={t('printer.paperWidth')}
              options={PAPER_WIDTHS.map(width => ({
                value: width,
                label: t('printer.millimetres', {width}),
                description: t(`printer.paperHints.${width}`),
              }))}
              value={settings.paperWidth}
              onChange={paperWidth => saveSettings({paperWidth})}
            />
            {SWITCHES.map(({name, icon}) => (
              <SwitchRow
                key={name}
                icon={icon}
                label={t(`printer.${name}`)}
                hint={t(`printer.${name}Hint`)}
                value={settings[name]}
                onChange={value => saveSettings({[name]: value})}
              />
            ))}
          </SettingsGroup>
          {picker.isOpen && (
            <PrinterPickerSheet
              selectedPrinter={settings.printer}
              onSelect={printer => saveSettings({printer})}
              onClose={picker.close}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
