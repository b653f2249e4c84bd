import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// The hook recreates its output whenever this array's identity changes.
// iOS reports a UPC-A code as EAN-13.
const CODE_TYPES: ScannedObjectType[] = [
  'ean-13',
  'ean-8',
  'upc-e',
  'code-128',
  'code-39',
  'itf-14',
  'qr',
];

export function useCodeOutput(
  onFrame: (codes: string[]) => void,
): CameraOutput {
  return useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned: objects =>
      onFrame(objects.filter(isScannedCode).flatMap(code => code.value || [])),
  });
}
