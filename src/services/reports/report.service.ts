import {countDays, toBusinessDay} from '../../domain/day';
import {assertPermission} from '../../domain/permissions';
import type {DayRange, Language, Position} from '../../models/common.model';
import {createTimeSlicer} from '../../utils/time-slicing';
import type {StoreContext} from '../store-context';
import type {
  Report,
  ReportDefinition,
  ReportQuery,
  ReportRow,
} from './report.types';

const EXPORT_PAGE_SIZE = 200;

export interface ExportOptions {
  /** `progress` is from 0 to 1. */
  onProgress?(progress: number): void;
  /** Stops the export after the current page. */
  signal?: AbortSignal;
}

export async function openReport(
  context: StoreContext,
  definition: ReportDefinition,
  query: ReportQuery,
  language: Language,
): Promise<Report> {
  assertPermission(context.access, definition.permission);
  return definition.open(context, query, language);
}

/** Returns the share of the posted days in `range` that lie after `cursor`. */
function estimateProgress(
  {view, utcOffsetMinutes}: StoreContext,
  range: DayRange | undefined,
  cursor: Position,
): number {
  const postedDays = view.getPostedDays();
  if (!postedDays) {
    return 0;
  }
  const from =
    range && range.from > postedDays.from ? range.from : postedDays.from;
  const to = range && range.to < postedDays.to ? range.to : postedDays.to;
  const readDayCount =
    countDays({from: toBusinessDay(cursor.at, utcOffsetMinutes), to}) - 1;
  return Math.min(
    1,
    Math.max(0, readDayCount) / Math.max(1, countDays({from, to})),
  );
}

/** Passes every page of `report` to `onRows`, and lets taps and renders run between pages. */
export async function readAllPages(
  context: StoreContext,
  report: Report,
  {range, onProgress, signal}: ExportOptions & Pick<ReportQuery, 'range'>,
  onRows: (rows: ReportRow[]) => unknown,
): Promise<void> {
  const yieldIfBusy = createTimeSlicer();
  let readRowCount = 0;
  let cursor: Position | null = null;
  while (!signal?.aborted) {
    const page = await report.readRows({cursor, limit: EXPORT_PAGE_SIZE});
    await onRows(page.rows);
    readRowCount += page.rows.length;
    cursor = page.nextCursor;
    if (!cursor) {
      onProgress?.(1);
      return;
    }
    onProgress?.(
      report.rowCount
        ? readRowCount / report.rowCount
        : estimateProgress(context, range, cursor),
    );
    await yieldIfBusy();
  }
}
