import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, ScannerSheet} from '../../../components';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {useProductScan} from '../use-product-scan';
import {
  ProductPickerSheet,
  type ProductSelectionProps,
} from './product-picker-sheet';

/** Adds lines to a form: one by search, or many with the scanner left open. */
export function AddProductButtons({
  label,
  isEligible,
  onSelect,
  onCreate,
}: ProductSelectionProps & {label: string}) {
  const {t} = useTranslation(['products', 'common']);
  const picker = useDisclosure();
  const scanner = useDisclosure();
  const [lastScannedName, setLastScannedName] = useState<string>();
  const {scanCode, choiceSheet} = useProductScan(isEligible, match => {
    setLastScannedName(match.product.name);
    onSelect(match);
  });

  function closeScanner() {
    setLastScannedName(undefined);
    scanner.close();
  }

  return (
    <View className="flex-row gap-3">
      <Button
        variant="tinted"
        icon="add"
        label={label}
        className="flex-1"
        onPress={picker.open}
      />
      <Button
        variant="tinted"
        icon="barcode-outline"
        label={t('common:actions.scan')}
        onPress={scanner.open}
      />
      {picker.isOpen && (
        <ProductPickerSheet
          isEligible={isEligible}
          onSelect={match => {
            picker.close();
            onSelect(match);
          }}
          onCreate={
            onCreate &&
            (name => {
              picker.close();
              onCreate(name);
            })
          }
          onClose={picker.close}
        />
      )}
      {scanner.isOpen && (
        <ScannerSheet
          onScan={scanCode}
          onClose={closeScanner}
          footer={
            <Button label={t('common:actions.done')} onPress={closeScanner} />
          }>
          {!!lastScannedName && (
            <Banner
              tone="positive"
              message={t('picker.added', {name: lastScannedName})}
            />
          )}
          {choiceSheet}
        </ScannerSheet>
      )}
    </View>
  );
}
