import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {Share, TemporaryFile} from '../../devices/share';
import {writeTemporaryFile} from '../share.service';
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
  share: Share,
  request: ReportExport,
): Promise<TemporaryFile | null> {
  const file = await writeTemporaryFile(
    share,
    {fileName: createFileName(context, request), mimeType: 'text/csv'},
    async ({appendBytes}) => {
      await appendBytes(utf8fromStringLoose(BYTE_ORDER_MARK));
      await exportReport(context, request, rows =>
        appendBytes(utf8fromStringLoose(formatCsvRows(rows, request.language))),
      );
    },
  );
  if (request.signal?.aborted) {
    await file.removeFile();
    return null;
  }
  return file;
}
