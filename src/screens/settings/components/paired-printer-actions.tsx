import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button} from '../../../components';
import {useDevices} from '../../../context/devices.context';
import {useStoreSettings} from '../../../hooks/use-store-selector';
import {
  printTestPage,
  type PrintResult,
} from '../../../services/printer.service';

export function PairedPrinterActions({onForget}: {onForget(): Promise<void>}) {
  const {t} = useTranslation(['settings', 'receipts']);
  const devices = useDevices();
  const {name: storeName} = useStoreSettings();
  const [result, setResult] = useState<PrintResult>();

  async function runTestPrint() {
    setResult(undefined);
    setResult(
      await printTestPage(devices, {
        title: storeName,
        message: t('picker.testPageMessage'),
      }),
    );
  }

  return (
    <>
      {result?.status === 'sent' && (
        <Banner tone="positive" message={t('picker.testSent')} />
      )}
      {result?.status === 'failed' && (
        <Banner
          tone="negative"
          message={t(`receipts:printFailures.${result.reason}`)}
        />
      )}
      <View className="flex-row gap-3">
        <Button
          variant="outlined"
          label={t('picker.forget')}
          accessibilityLabel={t('picker.forgetLabel')}
          className="min-w-[32%]"
          onPress={onForget}
        />
        <Button
          icon="print-outline"
          label={t('picker.testPrint')}
          className="flex-1"
          onPress={runTestPrint}
        />
      </View>
    </>
  );
}
