import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevices} from '../../context/devices.context';
import {useNotice} from '../../context/notice.context';
import {IconButton} from '../controls/button';
import {Input} from '../inputs/input';
import {Sheet, type SheetProps} from '../overlays/sheet';
import {CameraFrame} from './camera-frame';

interface ScannerSheetProps extends Partial<
  Pick<SheetProps, 'title' | 'subtitle' | 'footer' | 'children'>
> {
  /**
   * Receives each scanned or typed code; the sheet stays open. The scan is
   * signalled as rejected if this returns false or throws.
   */
  onScan(code: string): unknown;
  onClose(): void;
}

/** Scans codes with the camera, and takes a typed code without it. */
export function ScannerSheet({
  onScan,
  children,
  ...sheetProps
}: ScannerSheetProps) {
  const {t} = useTranslation();
  const {camera, scanFeedback} = useDevices();
  const {showError} = useNotice();
  const [typedText, setTypedText] = useState('');
  const typedCode = typedText.trim();

  async function submitCode(code: string) {
    try {
      const result = await onScan(code);
      scanFeedback.signalScan(result === false ? 'rejected' : 'accepted');
    } catch (error) {
      scanFeedback.signalScan('rejected');
      showError(error);
    }
  }

  function submitTypedCode() {
    if (typedCode !== '') {
      setTypedText('');
      submitCode(typedCode);
    }
  }

  return (
    <Sheet
      title={t('scanner.title')}
      subtitle={t('scanner.hint')}
      icon="barcode-outline"
      {...sheetProps}>
      <CameraFrame height={240}>
        {onError => (
          <>
            <camera.ScannerView
              isActive
              onCodeScanned={submitCode}
              onError={onError}
            />
            <View className="absolute inset-8 rounded-card border-2 border-on-fill" />
          </>
        )}
      </CameraFrame>
      {children}
      <Input
        label={t('scanner.typeCode')}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        value={typedText}
        onChange={setTypedText}
        onSubmitEditing={submitTypedCode}
        accessory={
          <IconButton
            icon="arrow-forward"
            variant="filled"
            label={t('scanner.submitCode')}
            isDisabled={typedCode === ''}
            onPress={submitTypedCode}
          />
        }
      />
    </Sheet>
  );
}
