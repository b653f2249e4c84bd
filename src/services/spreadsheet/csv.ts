import Papa from 'papaparse';
import type {Language} from '../../models/common.model';
import type {SpreadsheetCell} from './write-workbook';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const DELIMITERS: Record<Language, string> = {id: ';', en: ','};
const COMMA_DECIMAL = /^-?\d+,\d+$/;
/** Text that a spreadsheet would run. A negative number with a decimal comma is not text. */
const FORMULA = /^(?!-\d+,\d+$)[=+\-@\t\r]/;

function toCommaDecimal(cell: SpreadsheetCell): SpreadsheetCell {
  return typeof cell === 'number' && !Number.isInteger(cell)
    ? String(cell).replace('.', ',')
    : cell;
}

/** Writes `rows` as a spreadsheet that is set to `language` expects them. */
export function formatCsvRows(
  rows: SpreadsheetCell[][],
  language: Language,
): string {
  if (rows.length === 0) {
    return '';
  }
  const text = Papa.unparse(
    language === 'id' ? rows.map(row => row.map(toCommaDecimal)) : rows,
    {
      delimiter: DELIMITERS[language],
      newline: LINE_BREAK,
      escapeFormulae: FORMULA,
      // Quoted text stays in one cell in a spreadsheet that splits on both delimiters.
      quotes: cell => typeof cell === 'string' && !COMMA_DECIMAL.test(cell),
    },
  );
  return text + LINE_BREAK;
}
