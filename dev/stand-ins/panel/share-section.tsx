import {toBase64} from '@exodus/bytes/base64.js';
import type {BrowserControls} from '../browser/browser-devices';
import type {ShareLogEntry} from '../share';
import {Checkbox, Section, Select, useObservableState} from './section-parts';

const ENTRY_TITLES: Record<ShareLogEntry['type'], string> = {
  text: 'Share sheet: text',
  file: 'Share sheet: file',
  image: 'Share sheet: image',
  whatsapp: 'WhatsApp',
};

function EntryContent({entry}: {entry: ShareLogEntry}) {
  switch (entry.type) {
    case 'text':
      return entry.text;
    case 'file': {
      // The copy makes an array from the phone's frame pass `instanceof` here.
      const base64 = toBase64(new Uint8Array(entry.bytes));
      return (
        <a
          download={entry.fileName}
          href={`data:${entry.mimeType};base64,${base64}`}>
          {entry.fileName} ({entry.bytes.length} bytes)
        </a>
      );
    }
    case 'image':
      return <img alt={entry.fileName} src={entry.imageUrl} />;
    case 'whatsapp': {
      const {origin, pathname, searchParams} = new URL(entry.url);
      return `${origin}${pathname}\n${searchParams.get('text') ?? ''}`;
    }
  }
}

export function ShareSection({share}: Pick<BrowserControls, 'share'>) {
  const state = useObservableState(share);
  return (
    <Section title="Sharing">
      <div className="device-row">
        <Checkbox
          label="WhatsApp installed"
          isChecked={state.isWhatsAppInstalled}
          onChange={isWhatsAppInstalled =>
            share.setConditions({isWhatsAppInstalled})
          }
        />
        <Select
          label="Share sheet"
          value={state.sheetOutcome}
          options={['shared', 'cancelled', 'failed']}
          onChange={sheetOutcome => share.setConditions({sheetOutcome})}
        />
        <button onClick={share.clearLog}>Clear log</button>
      </div>
      <ul className="device-log" data-testid="share-log">
        {state.log
          .map((entry, index) => (
            <li key={index}>
              <b>{ENTRY_TITLES[entry.type]}</b>
              <div>
                <EntryContent entry={entry} />
              </div>
            </li>
          ))
          .reverse()}
      </ul>
    </Section>
  );
}
