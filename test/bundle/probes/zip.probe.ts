import {utf8toString} from '@exodus/bytes/utf8.js';
import {unzipSync} from 'fflate';
import {ZipWriter} from '../../../src/services/store-export/zip-writer';
import {captureSharedFile} from '../../support/shared-file';

export async function runProbe() {
  const {bytes: archive} = await captureSharedFile(async share => {
    const writer = new ZipWriter(share, async () => {});
    await writer.appendText('a.csv', 'Roti ');
    await writer.appendText('b.csv', 'Café');
    await writer.appendText('a.csv', '🍞');
    const file = await share.createTemporaryFile({
      fileName: 'probe.zip',
      mimeType: 'application/zip',
    });
    await writer.writeArchive(file);
    return file;
  });
  const files = unzipSync(archive);
  return Object.entries(files).map(([name, bytes]) => [
    name,
    utf8toString(bytes),
  ]);
}

export const expected = [
  ['a.csv', 'Roti 🍞'],
  ['b.csv', 'Café'],
];
