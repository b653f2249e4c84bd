import type {BrowserControls} from '../browser/browser-devices';
import {Checkbox, Section, useObservableState} from './section-parts';

export function SystemSection({
  storage,
  systemLog,
}: Pick<BrowserControls, 'storage' | 'systemLog'>) {
  const {isDiskFull} = useObservableState(storage);
  const {scanOutcomes, openedSettings, errorReports} =
    useObservableState(systemLog);
  return (
    <Section title="System">
      <div className="device-row">
        <Checkbox
          label="Disk full"
          isChecked={isDiskFull}
          onChange={storage.setDiskFull}
        />
        <span>Last scan vibration: {scanOutcomes.at(-1) ?? 'none'}</span>
        <span>Last settings page: {openedSettings.at(-1) ?? 'none'}</span>
        <span>Crash reports: {errorReports.length}</span>
      </div>
      <ul className="device-log">
        {errorReports.map(({source, error}, index) => (
          <li key={index}>
            <b>{source}</b> {String(error)}
          </li>
        ))}
      </ul>
    </Section>
  );
}
