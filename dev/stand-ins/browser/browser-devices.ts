import type {Devices} from '../../../src/devices/devices';
import {createConnectivityStandIn} from '../connectivity';
import {createPhotoFilesStandIn} from '../photo-files';
import {createPrinterStandIn} from '../printer';
import {createShareStandIn} from '../share';
import {createSystemLogStandIns} from '../system-log';
import {createBrowserCamera} from './browser-camera';
import {browserDatePicker} from './browser-date-picker';
import {browserFilePicker} from './browser-file-picker';
import {createBrowserStorage} from './browser-storage';
import {captureView} from './capture-view';
import {hardwareScanner} from './hardware-scanner';

export type BrowserControls = ReturnType<
  typeof createBrowserDevices
>['controls'];

/** One phone's devices in a browser. Each `phoneName` has its own databases. */
export function createBrowserDevices(phoneName: string) {
  const storage = createBrowserStorage(`lacinota-${phoneName}-records`);
  const photoStorage = createBrowserStorage(`lacinota-${phoneName}-photos`);
  const printer = createPrinterStandIn();
  const camera = createBrowserCamera();
  const share = createShareStandIn(captureView);
  const connectivity = createConnectivityStandIn();
  const systemLog = createSystemLogStandIns();

  const devices: Devices = {
    storage: storage.device,
    authStorage: {
      namespace: phoneName,
      loadPersistence: async () =>
        (await import('firebase/auth')).browserLocalPersistence,
    },
    photoFiles: createPhotoFilesStandIn(photoStorage.device),
    printer: printer.device,
    camera: camera.device,
    share: share.device,
    filePicker: browserFilePicker,
    datePicker: browserDatePicker,
    connectivity: connectivity.device,
    ...systemLog.devices,
  };
  const controls = {
    storage: storage.controls,
    printer: printer.controls,
    camera: camera.controls,
    share: share.controls,
    hardwareScanner,
    connectivity: connectivity.controls,
    systemLog: systemLog.controls,
  };

  return {devices, controls};
}
