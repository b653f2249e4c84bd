import {render, renderHook} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  Camera,
  useObjectOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {PhotoView} from './photo-view';
import {ScannerView} from './scanner-view';
import {useCodeOutput as useAndroidCodeOutput} from './use-code-output.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const BARCODE = '8992761111113';

function renderScanner(isActive = true) {
  const handlers = {onCodeScanned: jest.fn(), onError: jest.fn()};
  render(<ScannerView isActive={isActive} {...handlers} />);
  const [{onObjectsScanned}] = useObjectOutput.mock.lastCall;
  return {...handlers, emitFrame: onObjectsScanned};
}

function renderPhotoView(capturePhoto) {
  usePhotoOutput.mockReturnValue({capturePhoto});
  const ref = createRef();
  render(<PhotoView ref={ref} isActive onError={jest.fn()} />);
  return ref.current;
}

test('the scanner reports a code in consecutive frames once', () => {
  const {emitFrame, onCodeScanned} = renderScanner();
  emitFrame([{value: undefined}, {value: BARCODE}]);
  emitFrame([{value: BARCODE}]);
  expect(onCodeScanned.mock.calls).toEqual([[BARCODE]]);
});

test('an inactive scanner reports nothing', () => {
  const {emitFrame, onCodeScanned} = renderScanner(false);
  emitFrame([{value: BARCODE}]);
  expect(onCodeScanned).not.toHaveBeenCalled();
});

test('a session error reaches onError', () => {
  const {onError} = renderScanner();
  const error = new Error('Camera is in use');
  Camera.mock.lastCall[0].onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});

test('Android skips barcodes with no value', () => {
  const onFrame = jest.fn();
  renderHook(() => useAndroidCodeOutput(onFrame, jest.fn()));
  const [{onBarcodeScanned}] = useBarcodeScannerOutput.mock.lastCall;
  onBarcodeScanned([{rawValue: undefined}, {rawValue: BARCODE}]);
  expect(onFrame).toHaveBeenCalledWith([BARCODE]);
});

test('a capture resolves to base64 and disposes the photo', async () => {
  const image = {
    width: 640,
    height: 480,
    dispose: jest.fn(),
    resizeAsync: async () => image,
    toEncodedImageDataAsync: async () => Uint8Array.of(0xff, 0xd8, 0xff),
  };
  const photo = {toImageAsync: async () => image, dispose: jest.fn()};
  expect(await renderPhotoView(async () => photo).capturePhoto()).toBe('/9j/');
  expect(photo.dispose).toHaveBeenCalled();
});

test('a failed capture rejects', async () => {
  const view = renderPhotoView(() => Promise.reject(new Error('Not bound')));
  await expect(view.capturePhoto()).rejects.toThrow('Not bound');
});
