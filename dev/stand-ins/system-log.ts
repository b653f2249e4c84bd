import type {
  CrashReporter,
  ErrorSource,
} from '../../src/devices/crash-reporter';
import type {ScanFeedback, ScanOutcome} from '../../src/devices/scan-feedback';
import type {SystemSettings} from '../../src/devices/system-settings';
import {createObservableState} from './observable-state';

interface SystemLog {
  scanOutcomes: ScanOutcome[];
  openedSettings: ('app' | 'bluetooth')[];
  errorReports: {error: unknown; source: ErrorSource; storeId: string | null}[];
}

/** Stand-ins for the output-only devices, which log the calls they receive. */
export function createSystemLogStandIns() {
  const {getState, setState, subscribe} = createObservableState<SystemLog>({
    scanOutcomes: [],
    openedSettings: [],
    errorReports: [],
  });
  let storeId: string | null = null;

  async function logOpenedSettings(page: 'app' | 'bluetooth') {
    setState({openedSettings: [...getState().openedSettings, page]});
  }

  const scanFeedback: ScanFeedback = {
    signalScan(outcome) {
      setState({scanOutcomes: [...getState().scanOutcomes, outcome]});
    },
  };
  const systemSettings: SystemSettings = {
    openAppSettings: () => logOpenedSettings('app'),
    openBluetoothSettings: () => logOpenedSettings('bluetooth'),
  };
  const crashReporter: CrashReporter = {
    reportError(error, source) {
      setState({
        errorReports: [...getState().errorReports, {error, source, storeId}],
      });
    },
    setStoreId(newStoreId) {
      storeId = newStoreId;
    },
  };

  return {
    devices: {scanFeedback, systemSettings, crashReporter},
    controls: {getState, subscribe},
  };
}
