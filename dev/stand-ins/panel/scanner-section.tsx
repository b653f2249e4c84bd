import {useState} from 'react';
import type {BrowserControls} from '../browser/browser-devices';
import {Section, Select, useObservableState} from './section-parts';

export function ScannerSection({
  camera,
  hardwareScanner,
}: Pick<BrowserControls, 'camera' | 'hardwareScanner'>) {
  const [code, setCode] = useState('');
  const state = useObservableState(camera);
  return (
    <Section title="Scanner and camera">
      <div className="device-row">
        <label>
          Barcode
          <input
            type="text"
            value={code}
            onChange={event => setCode(event.target.value)}
          />
        </label>
      </div>
      <div className="device-row">
        <button
          disabled={code === ''}
          // Keeps the focus where it is, as a real scanner does.
          onMouseDown={event => event.preventDefault()}
          onClick={() => hardwareScanner.scanCode(code)}>
          Scan with hardware scanner
        </button>
        <button
          disabled={code === '' || !state.isScanning}
          onClick={() => camera.showCode(code)}>
          Show to camera
        </button>
      </div>
      <div className="device-row">
        <Select
          label="Camera permission"
          value={state.permission}
          options={['granted', 'requestable', 'blocked', 'unavailable']}
          onChange={permission => camera.setConditions({permission})}
        />
        <Select
          label="Prompt result"
          value={state.promptResult}
          options={['granted', 'requestable', 'blocked']}
          onChange={promptResult => camera.setConditions({promptResult})}
        />
        <button onClick={camera.failSession}>Fail the open camera</button>
      </div>
    </Section>
  );
}
