import {utf8toString} from '@exodus/bytes/utf8.js';
import {unzipSync} from 'fflate';
import {ZipWriter} from '../../../src/services/store-export/zip-writer';

export async function runProbe() {
  const writer = new ZipWriter();
  writer.appendText('a.csv', 'Roti ');
  writer.appendText('b.csv', 'Café');
  writer.appendText('a.csv', '🍞');
  const files = unzipSync(await writer.finishArchive());
  return Object.entries(files).map(([name, bytes]) => [
    name,
    utf8toString(bytes),
  ]);
}

export const expected = [
  ['a.csv', 'Roti 🍞'],
  ['b.csv', 'Café'],
];
