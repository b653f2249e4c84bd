import {v4 as createUuid} from 'uuid';
import type {Devices} from '../../src/devices/devices';
import {createCameraStandIn} from './camera';
import {createConnectivityStandIn} from './connectivity';
import {createMemoryDatePicker} from './memory-date-picker';
import {createMemoryFilePicker} from './memory-file-picker';
import {createMemoryStorage} from './memory-storage';
import {createPhotoFilesStandIn} from './photo-files';
import {createPrinterStandIn} from './printer';
import {createShareStandIn} from './share';
import {createSystemLogStandIns} from './system-log';

/** One phone's devices for Node: scripts, unit tests and native render tests. */
export function createMemoryDevices(storage = createMemoryStorage()) {
  const printer = createPrinterStandIn();
  const camera = createCameraStandIn();
  const share = createShareStandIn();
  const filePicker = createMemoryFilePicker();
  const datePicker = createMemoryDatePicker();
  const connectivity = createConnectivityStandIn();
  const systemLog = createSystemLogStandIns();

  const devices: Devices = {
    storage,
    authStorage: {
      namespace: createUuid(),
      loadPersistence: async () =>
        (await import('firebase/auth')).inMemoryPersistence,
    },
    photoFiles: createPhotoFilesStandIn(createMemoryStorage()),
    printer: printer.device,
    camera: camera.device,
    share: share.device,
    filePicker: filePicker.device,
    datePicker: datePicker.device,
    connectivity: connectivity.device,
    ...systemLog.devices,
  };
  const controls = {
    storage,
    printer: printer.controls,
    camera: camera.controls,
    share: share.controls,
    filePicker: filePicker.controls,
    datePicker: datePicker.controls,
    connectivity: connectivity.controls,
    systemLog: systemLog.controls,
  };

  return {devices, controls};
}
