import {useTranslation} from 'react-i18next';
import {IconButton, ScannerSheet} from '../../../components';
import {useDisclosure} from '../../../hooks/use-disclosure';

/** Opens the camera, reports one code and closes. */
export function ScanButton({onScan}: {onScan(code: string): void}) {
  const {t} = useTranslation();
  const scanner = useDisclosure();

  function submitCode(code: string) {
    scanner.close();
    onScan(code);
  }

  return (
    <>
      <IconButton
        icon="barcode-outline"
        variant="tinted"
        tone="brand"
        label={t('scanner.title')}
        onPress={scanner.open}
      />
      {scanner.isOpen && (
        <ScannerSheet onScan={submitCode} onClose={scanner.close} />
      )}
    </>
  );
}
