import {renderPaper, type PaperRow} from '../../../test/escpos/paper';
import type {BrowserControls} from '../browser/browser-devices';
import {Checkbox, Section, Select, useObservableState} from './section-parts';

const LINES_BEFORE_PAPER_OUT = 8;
const BYTES_BEFORE_DISCONNECT = 250;

function PrintedRow({row}: {row: PaperRow}) {
  if (row.type === 'cut') {
    return <hr aria-label="Cut" />;
  }
  return (
    <div className={row.heightScale > 1 ? 'double-height' : undefined}>
      {row.isBold ? <b>{row.text}</b> : row.text}
    </div>
  );
}

export function PrinterSection({printer}: Pick<BrowserControls, 'printer'>) {
  const state = useObservableState(printer);
  const rows = renderPaper(state.executedCommands);
  return (
    <Section title="Printer">
      <div className="device-row">
        <Select
          label="Bluetooth"
          value={state.bluetoothState}
          options={['ready', 'off', 'requestable', 'blocked', 'unavailable']}
          onChange={bluetoothState => printer.setConditions({bluetoothState})}
        />
        <Checkbox
          label="Power"
          isChecked={state.isPoweredOn}
          onChange={isPoweredOn => printer.setConditions({isPoweredOn})}
        />
        <Checkbox
          label="Paper loaded"
          isChecked={state.hasPaper}
          onChange={hasPaper => printer.setConditions({hasPaper})}
        />
        <Checkbox
          label="Cover open"
          isChecked={state.isCoverOpen}
          onChange={isCoverOpen => printer.setConditions({isCoverOpen})}
        />
        <Checkbox
          label="Answers status queries"
          isChecked={state.answersStatusQueries}
          onChange={answersStatusQueries =>
            printer.setConditions({answersStatusQueries})
          }
        />
      </div>
      <div className="device-row">
        In the next job:
        <button
          onClick={() =>
            printer.runOutOfPaperAfterLines(LINES_BEFORE_PAPER_OUT)
          }>
          Run out of paper
        </button>
        <button
          onClick={() => printer.disconnectAfterBytes(BYTES_BEFORE_DISCONNECT)}>
          Disconnect
        </button>
      </div>
      <div className="device-row">
        <span>Cuts: {printer.getCutCount()}</span>
        <span>Drawer kicks: {printer.getDrawerKickCount()}</span>
        <button onClick={printer.clearPaper}>Clear paper</button>
      </div>
      {rows.length > 0 && (
        <div className="printer-output" tabIndex={0}>
          <div className="printer-paper" data-testid="printer-paper">
            {rows.map((row, index) => (
              <PrintedRow key={index} row={row} />
            ))}
          </div>
        </div>
      )}
    </Section>
  );
}
