import {AppError} from '../../../utils/app-error';

// An .xls file is a compound file ([MS-CFB]): streams stored as linked lists of
// sectors. SheetJS follows those links without a bound, so one damaged byte can
// hang it. It is given only the workbook stream, which is read here.

const HEADER_OFFSETS = {
  sectorShift: 30,
  directoryStart: 48,
  miniTableStart: 60,
  tableSectors: 76,
};
const HEADER_BYTES = 512;
const ENTRY_OFFSETS = {nameLength: 64, start: 116, size: 120};
const ENTRY_BYTES = 128;
const MINI_SECTOR_BYTES = 64;
/** Shorter streams are stored in mini sectors, inside the root entry's stream. */
const MINI_STREAM_CUTOFF = 4096;

interface SectorStore {
  bytes: Uint8Array;
  sectorBytes: number;
  /** Per sector, the index of the next one; negative at the end of a stream. */
  nextSectors: number[];
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readIntegers(bytes: Uint8Array): number[] {
  const view = createView(bytes);
  return Array.from({length: Math.floor(bytes.length / 4)}, (_, index) =>
    view.getInt32(index * 4, true),
  );
}

function joinSectors(
  {bytes, sectorBytes}: Omit<SectorStore, 'nextSectors'>,
  sectors: number[],
): Uint8Array {
  const stream = new Uint8Array(sectors.length * sectorBytes);
  let length = 0;
  for (const sector of sectors) {
    const start = sector * sectorBytes;
    const content = bytes.subarray(start, start + sectorBytes);
    stream.set(content, length);
    length += content.length;
  }
  return stream.subarray(0, length);
}

function readStream(store: SectorStore, start: number): Uint8Array {
  const sectors = new Set<number>();
  for (let sector = start; sector >= 0;) {
    const nextSector = store.nextSectors[sector];
    if (nextSector === undefined || sectors.has(sector)) {
      throw new AppError('importFileBroken', `Bad link to sector=${sector}`);
    }
    sectors.add(sector);
    sector = nextSector;
  }
  return joinSectors(store, [...sectors]);
}

function readDirectory(stream: Uint8Array) {
  const entryCount = Math.floor(stream.length / ENTRY_BYTES);
  return Array.from({length: entryCount}, (_, index) => {
    const entry = stream.subarray(index * ENTRY_BYTES);
    const view = createView(entry);
    const nameBytes = entry.subarray(
      0,
      view.getUint8(ENTRY_OFFSETS.nameLength),
    );
    return {
      // The names that matter are ASCII, stored as UTF-16.
      name: String.fromCharCode(...nameBytes.filter(Boolean)).toLowerCase(),
      start: view.getInt32(ENTRY_OFFSETS.start, true),
      size: view.getUint32(ENTRY_OFFSETS.size, true),
    };
  });
}

function openSectors(file: Uint8Array): SectorStore {
  const sectorBytes = file[HEADER_OFFSETS.sectorShift] === 12 ? 4096 : 512;
  const bytes = file.subarray(sectorBytes);
  // The header lists enough table sectors for 6 MB, which is above the file limit.
  const tableSectors = readIntegers(
    file.subarray(HEADER_OFFSETS.tableSectors, HEADER_BYTES),
  ).filter(sector => sector >= 0);
  const table = joinSectors({bytes, sectorBytes}, tableSectors);
  return {bytes, sectorBytes, nextSectors: readIntegers(table)};
}

/** Returns the workbook stream of a compound file. */
export function unpackXls(file: Uint8Array): Uint8Array {
  const store = openSectors(file);
  const readHeaderStream = (offset: number) =>
    readStream(store, createView(file).getInt32(offset, true));
  const [root, ...entries] = readDirectory(
    readHeaderStream(HEADER_OFFSETS.directoryStart),
  );
  if (!root) {
    throw new AppError('importFileBroken', 'The directory is empty');
  }
  const findEntry = (name: string) => entries.find(item => item.name === name);
  // An .xlsx with a password is a compound file too.
  if (findEntry('encryptedpackage')) {
    throw new AppError('importFileEncrypted', 'The package is encrypted');
  }
  const workbook = findEntry('workbook') ?? findEntry('book');
  if (!workbook) {
    throw new AppError('importFileUnsupported', 'No workbook stream');
  }
  const workbookStore =
    workbook.size >= MINI_STREAM_CUTOFF
      ? store
      : {
          bytes: readStream(store, root.start),
          sectorBytes: MINI_SECTOR_BYTES,
          nextSectors: readIntegers(
            readHeaderStream(HEADER_OFFSETS.miniTableStart),
          ),
        };
  const stream = readStream(workbookStore, workbook.start);
  if (stream.length < workbook.size) {
    throw new AppError(
      'importFileBroken',
      `Stream length=${stream.length} is below size=${workbook.size}`,
    );
  }
  return stream.subarray(0, workbook.size);
}
