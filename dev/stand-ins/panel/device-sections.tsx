import type {BrowserControls} from '../browser/browser-devices';
import './device-sections.css';
import {PrinterSection} from './printer-section';
import {ScannerSection} from './scanner-section';
import {ShareSection} from './share-section';
import {SystemSection} from './system-section';

/** The dev panel's controls for one phone's stand-in devices. */
export function DeviceSections({controls}: {controls: BrowserControls}) {
  return (
    <>
      <ScannerSection
        camera={controls.camera}
        hardwareScanner={controls.hardwareScanner}
      />
      <PrinterSection printer={controls.printer} />
      <ShareSection share={controls.share} />
      <SystemSection
        storage={controls.storage}
        systemLog={controls.systemLog}
      />
    </>
  );
}
