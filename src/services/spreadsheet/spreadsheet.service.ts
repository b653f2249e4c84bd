import type {SharedFile} from '../../devices/share';
import type {SheetContent} from './write-workbook';

export type {SpreadsheetCell} from './write-workbook';

const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * Writes an .xlsx file for the share sheet. A string becomes a text cell, so
 * `007` keeps its zeros and `=1+1` is never a formula. `baseName` has no extension.
 */
export async function createSpreadsheetFile(
  baseName: string,
  sheets: readonly SheetContent[],
): Promise<SharedFile> {
  // Imported on demand, because SheetJS is large.
  const {writeWorkbook} = await import('./write-workbook');
  return {
    fileName: `${baseName.replace(/[\\/:*?"<>|#%\s]+/g, '-')}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    bytes: writeWorkbook(sheets),
  };
}
