import {REPORTS} from '../../src/services/reports/report-catalogue';
import {openReport} from '../../src/services/reports/report.service';

/** Reads a whole report in pages of `limit` rows. Figures and totals are keyed by id. */
export async function readReport(context, reportId, query = {}, limit = 30) {
  const report = await openReport(context, REPORTS[reportId], query, 'en');
  const rows = [];
  let cursor = null;
  do {
    const page = await report.readRows({cursor, limit});
    rows.push(
      ...page.rows.map(({id, link, style, cells}) => ({
        id,
        link,
        style,
        ...cells,
      })),
    );
    cursor = page.nextCursor;
  } while (cursor);
  const result = {
    figures: Object.fromEntries(
      report.figures.map(({id, value}) => [id, value]),
    ),
    totals: Object.fromEntries(
      report.columns.map(({id, total}) => [id, total]),
    ),
    notes: report.notes,
    rows,
  };
  // JSON drops undefined values and turns -0 into 0.
  return JSON.parse(JSON.stringify(result));
}

export function sumColumn(rows, columnId) {
  return rows.reduce((sum, row) => sum + (row[columnId] ?? 0), 0);
}
