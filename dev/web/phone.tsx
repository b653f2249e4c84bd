import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {createRoot} from 'react-dom/client';
import {i18n} from '../../src/locales';
import {updatePrinterSettings} from '../../src/services/printer-settings.service';
import {createBrowserDevices} from '../stand-ins/browser/browser-devices';
import {STAND_IN_PRINTER} from '../stand-ins/printer';
import {installAirplaneMode} from './airplane-mode';
import {logCrashReports} from './crash-log';
import {readDevConfig} from './dev-config';
import './phone.css';

const {settings, dataSetId} = readDevConfig();
const phoneNumber = new URLSearchParams(location.search).get('phone') ?? '1';
const phoneName = `${dataSetId}-${phoneNumber}`;
const {devices, controls} = createBrowserDevices(phoneName);

installAirplaneMode(controls.connectivity, `airplane-mode-${phoneName}`);
logCrashReports(controls.systemLog);
window.phoneControls = {
  ...controls,
  pairPrinter: printerSettings =>
    updatePrinterSettings(devices, {
      printer: STAND_IN_PRINTER,
      ...printerSettings,
    }),
  async dumpStorage() {
    const keys = await devices.storage.getAllKeys();
    return JSON.stringify(await devices.storage.getMany(keys));
  },
  async previewLanguage(language) {
    await i18n.changeLanguage(language);
  },
};

// Skia's modules read CanvasKit when they are evaluated.
await LoadSkiaWeb({locateFile: () => canvasKitUrl});
const {App} = await import('../../src/App');

createRoot(document.getElementById('root') as HTMLElement).render(
  <App devices={devices} settings={{success: true, settings}} />,
);
