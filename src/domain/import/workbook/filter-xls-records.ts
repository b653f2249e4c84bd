import {AppError} from '../../../utils/app-error';
import {assertSharedStringsFit} from './xls-shared-strings';

// A workbook stream ([MS-XLS]) is a run of records: type, length, content.

const RECORD_TYPES = {
  beginOfFile: 0x0809,
  endOfFile: 0x000a,
  codePage: 0x0042,
  sheet: 0x0085,
  numberFormat: 0x041e,
  cellFormat: 0x00e0,
  sharedStrings: 0x00fc,
  continuation: 0x003c,
  dimensions: 0x0200,
  mergedCells: 0x00e5,
  sharedStringCell: 0x00fd,
  stringCell: 0x0204,
  richStringCell: 0x00d6,
  numberCell: 0x0203,
  packedNumberCell: 0x027e,
  packedNumberCells: 0x00bd,
  booleanOrErrorCell: 0x0205,
  formulaCell: 0x0006,
  formulaString: 0x0207,
};
const NEEDED_TYPES = new Set(Object.values(RECORD_TYPES));
const PASSWORD_TYPE = 0x002f;
/** DBCell, a look-up aid that readers skip. */
const SKIPPED_TYPE = 0x00d7;
const RECORD_HEADER_BYTES = 4;
const EXPRESSION_LENGTH_OFFSET = 20;
const NO_EXPRESSION = 0xffff;

interface XlsRecord {
  type: number;
  offset: number;
  /** Throws a RangeError on any access beyond the record. */
  content: DataView;
}

function listRecords(view: DataView): XlsRecord[] {
  const records: XlsRecord[] = [];
  for (let offset = 0; offset + RECORD_HEADER_BYTES <= view.byteLength;) {
    const start = offset + RECORD_HEADER_BYTES;
    const end = Math.min(
      start + view.getUint16(offset + 2, true),
      view.byteLength,
    );
    const content = new DataView(view.buffer, start, end - start);
    records.push({type: view.getUint16(offset, true), offset, content});
    offset = end;
  }
  return records;
}

/** Returns the content of the record at `index` and of those that continue it. */
function listSegments(records: XlsRecord[], index: number): DataView[] {
  let endIndex = index + 1;
  while (records[endIndex]?.type === RECORD_TYPES.continuation) {
    endIndex += 1;
  }
  return records.slice(index, endIndex).map(({content}) => content);
}

/**
 * Returns a copy of `stream` in which only the cells' values can be read, because
 * SheetJS never returns from a damaged formula or link. Records are retyped and
 * not removed, since sheets are found by their offsets.
 */
export function filterXlsRecords(stream: Uint8Array): Uint8Array {
  const copy = new Uint8Array(stream);
  const view = new DataView(copy.buffer);
  const records = listRecords(view);
  if (records[0]?.type !== RECORD_TYPES.beginOfFile) {
    throw new AppError('importFileBroken', 'The first record is not BOF');
  }
  records.forEach(({type, offset, content}, index) => {
    if (type === PASSWORD_TYPE) {
      throw new AppError('importFileEncrypted', 'The workbook is encrypted');
    } else if (type === RECORD_TYPES.sharedStrings) {
      assertSharedStringsFit(listSegments(records, index));
    } else if (type === RECORD_TYPES.formulaCell) {
      content.setUint16(EXPRESSION_LENGTH_OFFSET, NO_EXPRESSION, true);
    } else if (!NEEDED_TYPES.has(type)) {
      view.setUint16(offset, SKIPPED_TYPE, true);
    }
  });
  return copy;
}
