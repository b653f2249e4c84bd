import type {AuthStorage} from './auth-storage';
import type {Camera} from './camera';
import type {Connectivity} from './connectivity';
import type {CrashReporter} from './crash-reporter';
import type {DatePicker} from './date-picker';
import type {FilePicker} from './file-picker';
import type {KeyValueStorage} from './key-value-storage';
import type {PhotoFiles} from './photo-files';
import type {PrinterTransport} from './printer-transport';
import type {ScanFeedback} from './scan-feedback';
import type {Share} from './share';
import type {SystemSettings} from './system-settings';

/** Everything the app needs from the phone. The entry file provides it. */
export interface Devices {
  storage: KeyValueStorage;
  authStorage: AuthStorage;
  printer: PrinterTransport;
  camera: Camera;
  scanFeedback: ScanFeedback;
  share: Share;
  filePicker: FilePicker;
  photoFiles: PhotoFiles;
  datePicker: DatePicker;
  connectivity: Connectivity;
  systemSettings: SystemSettings;
  crashReporter: CrashReporter;
}
