import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {concatBytes} from '@noble/hashes/utils.js';
import type {SharedFile} from '../../devices/share';
import {BYTE_ORDER_MARK, formatCsvRows} from '../spreadsheet/csv';
import {getToday, type StoreContext} from '../store-context';
import {exportReport, type ReportExport} from './report-export.service';

function createFileName(
  context: StoreContext,
  {definition, query, language}: ReportExport,
): string {
  const title = definition
    .getTitle(language)
    .toLowerCase()
    .replace(/\W+/g, '-');
  const days = query.range
    ? new Set([query.range.from, query.range.to])
    : [getToday(context)];
  return `${[title, ...days].join('_')}.csv`;
}

/** Returns null if `request.signal` aborted the export. */
export async function createReportCsv(
  context: StoreContext,
  request: ReportExport,
): Promise<SharedFile | null> {
  const chunks = [utf8fromStringLoose(BYTE_ORDER_MARK)];
  await exportReport(context, request, rows =>
    chunks.push(utf8fromStringLoose(formatCsvRows(rows, request.language))),
  );
  if (request.signal?.aborted) {
    return null;
  }
  return {
    fileName: createFileName(context, request),
    mimeType: 'text/csv',
    bytes: concatBytes(...chunks),
  };
}
