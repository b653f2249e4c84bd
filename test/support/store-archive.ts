import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';

/** Returns each CSV file of an exported store as rows keyed by header. */
export function readStoreArchive(bytes: Uint8Array, delimiter = ',') {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([fileName, content]) => [
      fileName,
      Papa.parse(strFromU8(content), {
        delimiter,
        header: true,
        skipEmptyLines: true,
      }).data,
    ]),
  );
}
