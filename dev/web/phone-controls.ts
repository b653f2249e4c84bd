import type {Language} from '../../src/models/common.model';
import type {PrinterSettings} from '../../src/models/printer-settings.model';
import type {BrowserControls} from '../stand-ins/browser/browser-devices';

export interface PhoneControls extends BrowserControls {
  /** Shows the app in `language` without saving the choice. */
  previewLanguage(language: Language): Promise<void>;
  /** Every stored key and value, as one text. */
  dumpStorage(): Promise<string>;
  /** Pairs the stand-in printer without going through Settings. */
  pairPrinter(settings?: Partial<PrinterSettings>): Promise<PrinterSettings>;
}

declare global {
  interface Window {
    /** How the dev panel and the browser journeys drive this phone's stand-ins. */
    phoneControls: PhoneControls;
  }
}
