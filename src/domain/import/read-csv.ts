import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {detect} from 'chardet';
import Papa from 'papaparse';
import {AppError} from '../../utils/app-error';
import {countRecognizedFields, HEADER_SEARCH_ROW_COUNT} from './header-names';
import {cleanRows, type Sheet} from './sheet';

/** Control characters that the first kilobyte of a text file may have. */
const MAX_CONTROL_COUNT = 16;
const SAMPLE_BYTES = 8192;
const DELIMITERS = [',', ';', '\t', '|'];
/** Excel obeys this first line and does not show it as a row. */
const DELIMITER_DIRECTIVE = /^"?sep=([^\n"])"?[,;\t]*\n/i;

export function decodeText(bytes: Uint8Array): string {
  // chardet takes seconds per megabyte on Hermes, and leading ASCII tells it nothing.
  const start = Math.max(
    bytes.findIndex(byte => byte > 0x7f) - SAMPLE_BYTES / 2,
    0,
  );
  const encoding = detect(bytes.subarray(start, start + SAMPLE_BYTES));
  return legacyHookDecode(bytes, encoding ?? undefined);
}

/** Photos and PDFs of price lists are the usual wrong files. */
function isBinary(text: string): boolean {
  const controls = text.slice(0, 1024).match(/[^\P{Cc}\s\0]/gu) ?? [];
  return text.startsWith('%PDF') || controls.length > MAX_CONTROL_COUNT;
}

/**
 * Prefers the delimiter that reveals a header. Papa Parse's own guess, which
 * title rows and decimal commas mislead, settles ties.
 */
function chooseDelimiter(text: string): string {
  const candidates = ['', ...DELIMITERS].map(delimiter => {
    const {data, meta} = Papa.parse<string[]>(text.trimStart(), {
      delimiter,
      delimitersToGuess: DELIMITERS,
      skipEmptyLines: 'greedy',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const rows = cleanRows(data.map(cells => ({rowNumber: 0, cells})));
    return {
      delimiter: meta.delimiter,
      score: Math.max(1, ...rows.map(row => countRecognizedFields(row.cells))),
    };
  });
  return candidates.reduce((best, candidate) =>
    candidate.score > best.score ? candidate : best,
  ).delimiter;
}

export function readCsv(fileText: string): Sheet {
  if (isBinary(fileText)) {
    throw new AppError('importFileUnsupported', 'The file is not text');
  }
  const normalizedText = fileText.replace(/\r{1,2}\n|\r/g, '\n');
  const text = normalizedText.replace(DELIMITER_DIRECTIVE, '');
  const {data, errors} = Papa.parse<string[]>(text, {
    delimiter:
      DELIMITER_DIRECTIVE.exec(normalizedText)?.[1] ?? chooseDelimiter(text),
    newline: '\n',
  });
  // A stray quote is harmless, as in `"Pipa 1/2" putih"`, unless it joins rows.
  const quoteError = errors.find(
    ({code, row = 0}) =>
      code === 'MissingQuotes' || data[row]?.some(cell => cell.includes('\n')),
  );
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new AppError(
      'importQuoteUnclosed',
      `${quoteError.code} at rowNumber=${rowNumber}`,
      {rowNumber},
    );
  }
  const rows = data.map((cells, index) => ({rowNumber: index + 1, cells}));
  return {name: '', format: 'csv', rows: cleanRows(rows)};
}
