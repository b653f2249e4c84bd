import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

// The hook recreates its output whenever this array's identity changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
  'qr-code',
];

export function useCodeOutput(
  onFrame: (codes: string[]) => void,
  onError: (error: Error) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onFrame(barcodes.flatMap(barcode => barcode.rawValue || [])),
    onError,
  });
}
