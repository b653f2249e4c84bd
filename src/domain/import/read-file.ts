import {IMPORT_LIMITS} from '../../models/import.model';
import {AppError} from '../../utils/app-error';
import {createFileTooLargeError} from './import-errors';
import type {Sheet} from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Simple exporters write an .xls file's records with no container. */
const XLS_STREAM_SIGNATURE = [0x09, 0x08];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

// The readers are imported on demand, because their libraries are large.
async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return (await import('./workbook/read-workbook')).readXlsx(bytes);
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    return (await import('./workbook/read-workbook')).readXls(bytes);
  }
  if (hasSignature(bytes, XLS_STREAM_SIGNATURE)) {
    return (await import('./workbook/read-workbook')).readXlsStream(bytes);
  }
  const {decodeText, readCsv} = await import('./read-csv');
  const text = decodeText(bytes);
  // Many back offices export an HTML or XML table under the name `.xls`.
  if (/^\s*</.test(text) && /<(?:ss:)?table/i.test(text)) {
    return (await import('./workbook/read-workbook')).readMarkup(text);
  }
  return [readCsv(text)];
}

/**
 * Returns the file's visible sheets, or rejects with an `AppError`. The format
 * is judged by the bytes, since file names and MIME types are often wrong.
 */
export async function readFile(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length > IMPORT_LIMITS.fileBytes) {
    throw createFileTooLargeError(bytes.length);
  }
  return readSheets(bytes).catch((error: unknown) => {
    throw error instanceof AppError
      ? error
      : new AppError('importFileBroken', `Parser failed: ${String(error)}`);
  });
}
