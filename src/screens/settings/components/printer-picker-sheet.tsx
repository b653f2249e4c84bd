import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Button,
  ErrorBanner,
  Icon,
  ListRow,
  Sheet,
} from '../../../components';
import {useDevices} from '../../../context/devices.context';
import type {PrinterInfo} from '../../../devices/printer-transport';
import type {BluetoothFailure} from '../../../services/printer.service';
import {usePrinterSearch} from '../use-printer-search';
import {PairedPrinterActions} from './paired-printer-actions';

interface PrinterPickerSheetProps {
  selectedPrinter: PrinterInfo | null;
  /** Null forgets the selected printer. */
  onSelect(printer: PrinterInfo | null): Promise<void>;
  onClose(): void;
}

function BluetoothFailureBanner({failure}: {failure: BluetoothFailure}) {
  const {t} = useTranslation(['settings', 'receipts', 'common']);
  const {systemSettings} = useDevices();
  const actions = {
    'bluetooth-denied': {
      label: t('common:actions.openSettings'),
      onPress: () => systemSettings.openAppSettings(),
    },
    'bluetooth-off': {
      label: t('picker.openBluetooth'),
      onPress: () => systemSettings.openBluetoothSettings(),
    },
    'bluetooth-unavailable': undefined,
  };
  return (
    <Banner
      tone="caution"
      icon="bluetooth"
      title={t(`receipts:printFailures.${failure}`)}
      message={t('picker.shareInstead')}
      action={actions[failure]}
    />
  );
}

function PairingHint({hasPrinters}: {hasPrinters: boolean}) {
  const {t} = useTranslation('settings');
  const {printer, systemSettings} = useDevices();
  const title = hasPrinters ? t('picker.notListed') : t('picker.noneFound');
  return printer.requiresSystemPairing ? (
    <Banner
      title={title}
      message={t('picker.pairFirst')}
      action={{
        label: t('picker.openBluetooth'),
        onPress: () => systemSettings.openBluetoothSettings(),
      }}
    />
  ) : (
    <Banner title={title} message={t('picker.bringCloser')} />
  );
}

export function PrinterPickerSheet({
  selectedPrinter,
  onSelect,
  onClose,
}: PrinterPickerSheetProps) {
  const {t} = useTranslation('settings');
  const {printers, failure, error, isSearching, searchAgain} =
    usePrinterSearch();
  const isSelected = ({address}: PrinterInfo) =>
    address === selectedPrinter?.address;
  // A scan does not find a printer that is connected or switched off.
  const listedPrinters =
    selectedPrinter && !printers.some(isSelected)
      ? [selectedPrinter, ...printers]
      : printers;

  return (
    <Sheet
      icon="print-outline"
      title={t('picker.title')}
      subtitle={t('picker.subtitle')}
      footer={
        selectedPrinter && (
          <PairedPrinterActions
            key={selectedPrinter.address}
            onForget={() => onSelect(null)}
          />
        )
      }
      onClose={onClose}>
      <View className="gap-2">
        {listedPrinters.map(printer => (
          <ListRow
            key={printer.address}
            role="radio"
            aria-checked={isSelected(printer)}
            isSelected={isSelected(printer)}
            icon="bluetooth"
            title={printer.name}
            subtitle={printer.address}
            trailing={
              <Icon
                name={
                  isSelected(printer) ? 'checkmark-circle' : 'ellipse-outline'
                }
                tone={isSelected(printer) ? 'brand' : 'muted'}
                size={22}
              />
            }
            onPress={() => onSelect(printer)}
          />
        ))}
        {failure && <BluetoothFailureBanner failure={failure} />}
        <ErrorBanner error={error} />
        <Button
          variant="plain"
          size="small"
          icon="refresh"
          label={isSearching ? t('picker.searching') : t('picker.searchAgain')}
          isBusy={isSearching}
          onPress={searchAgain}
        />
        {!failure && !isSearching && (
          <PairingHint hasPrinters={listedPrinters.length > 0} />
        )}
      </View>
    </Sheet>
  );
}
