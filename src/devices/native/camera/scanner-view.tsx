import {useState} from 'react';
import type {ScannerViewProps} from '../../camera';
import {CameraPreview} from './camera-preview';
import {createScanDebouncer} from './scan-debouncer';
import {useCodeOutput} from './use-code-output';

export function ScannerView({
  isActive,
  onCodeScanned,
  onError,
}: ScannerViewProps) {
  const [getNewCode] = useState(createScanDebouncer);
  const output = useCodeOutput(codes => {
    const code = getNewCode(codes, Date.now());
    // Frames keep arriving while the session stops.
    if (code && isActive) {
      onCodeScanned(code);
    }
  }, onError);
  return (
    <CameraPreview output={output} isActive={isActive} onError={onError} />
  );
}
