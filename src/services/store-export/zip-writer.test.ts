import {createHash} from 'node:crypto';
import {strFromU8, unzipSync} from 'fflate';
import {createShareStandIn} from '../../../dev/stand-ins/share';
import {captureSharedFile} from '../../../test/support/shared-file';
import {ZipWriter} from './zip-writer';

const ARCHIVE = {fileName: 'archive.zip', mimeType: 'application/zip'};
// Hashes compress poorly, so these lines fill several blocks.
const LINES = Array.from(
  {length: 8000},
  (_, index) => `${createHash('sha256').update(String(index)).digest('hex')}\n`,
);

test('interleaved entries of several blocks unzip whole', async () => {
  const {bytes} = await captureSharedFile(async share => {
    const writer = new ZipWriter(share, async () => {});
    for (const line of LINES) {
      await writer.appendText('lower.txt', line);
      await writer.appendText('upper.txt', line.toUpperCase());
    }
    const file = await share.createTemporaryFile(ARCHIVE);
    await writer.writeArchive(file);
    return file;
  });

  const entries = unzipSync(bytes);
  expect(strFromU8(entries['lower.txt'])).toBe(LINES.join(''));
  expect(strFromU8(entries['upper.txt'])).toBe(LINES.join('').toUpperCase());
});

test('compressed text reaches its spool file before the archive is written', async () => {
  const share = createShareStandIn().device;
  const createTemporaryFile = jest.spyOn(share, 'createTemporaryFile');
  const writer = new ZipWriter(share, async () => {});
  for (const line of LINES) {
    await writer.appendText('lines.txt', line);
  }

  const spoolFile = await createTemporaryFile.mock.results[0].value;
  expect(await spoolFile.readBytes(0, 200_000)).toHaveLength(200_000);
});
