import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {Devices} from '../devices';
import {authStorage} from './auth-storage';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crash-reporter';
import {createLazyComponent} from './lazy-component';
import {checkPermission, requestPermission} from './permissions';
import {scanFeedback} from './scan-feedback';
import {systemSettings} from './system-settings';

// These adapters' libraries create their native modules when imported, so
// each is imported on first use instead of at start-up.
const loadPrinter = async () => (await import('./printer/transport')).transport;
const loadShare = async () => (await import('./share')).share;
const loadFilePicker = async () => (await import('./file-picker')).filePicker;
const loadPhotoFiles = async () => (await import('./photo-files')).photoFiles;

/** Without `sentryDsn`, no crash is reported. */
export function createNativeDevices(sentryDsn?: string): Devices {
  return {
    crashReporter: createCrashReporter(sentryDsn),
    storage: createAsyncStorage('records'),
    authStorage,
    connectivity: createConnectivity(),
    scanFeedback,
    systemSettings,
    printer: {
      requiresSystemPairing: Platform.OS === 'android',
      getBluetoothState: async () => (await loadPrinter()).getBluetoothState(),
      requestBluetoothAccess: async () =>
        (await loadPrinter()).requestBluetoothAccess(),
      listPrinters: async () => (await loadPrinter()).listPrinters(),
      connect: async address => (await loadPrinter()).connect(address),
    },
    camera: {
      getPermission: () => checkPermission('camera'),
      requestPermission: () => requestPermission('camera'),
      ScannerView: createLazyComponent(
        async () => (await import('./camera/scanner-view')).ScannerView,
      ),
      PhotoView: createLazyComponent(
        async () => (await import('./camera/photo-view')).PhotoView,
      ),
    },
    share: {
      shareText: async text => (await loadShare()).shareText(text),
      shareFile: async file => (await loadShare()).shareFile(file),
      createTemporaryFile: async metadata =>
        (await loadShare()).createTemporaryFile(metadata),
      removeTemporaryFiles: async () =>
        (await loadShare()).removeTemporaryFiles(),
      shareViewAsImage: async (viewRef, fileName) =>
        (await loadShare()).shareViewAsImage(viewRef, fileName),
      isWhatsAppInstalled: async () =>
        (await loadShare()).isWhatsAppInstalled(),
      openWhatsAppLink: async url => (await loadShare()).openWhatsAppLink(url),
    },
    filePicker: {
      pickFile: async options => (await loadFilePicker()).pickFile(options),
    },
    photoFiles: {
      savePhoto: async (photoId, base64Jpeg) =>
        (await loadPhotoFiles()).savePhoto(photoId, base64Jpeg),
      readPhoto: async photoId => (await loadPhotoFiles()).readPhoto(photoId),
      getPhotoUri: async photoId =>
        (await loadPhotoFiles()).getPhotoUri(photoId),
      removePhoto: async photoId =>
        (await loadPhotoFiles()).removePhoto(photoId),
    },
    datePicker: {
      Dialog: createLazyComponent(
        async () => (await import('./date-picker/dialog')).DatePickerDialog,
      ),
    },
  };
}
