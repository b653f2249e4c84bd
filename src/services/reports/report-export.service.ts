import {toBusinessDay, toTimeOfDay} from '../../domain/day';
import type {Language} from '../../models/common.model';
import {TABLES} from '../../storage/tables';
import {findEmployeeName} from '../employee-names.service';
import {findEntityName} from '../entities';
import {getSettings} from '../settings.service';
import {toMoneyCell, toQuantityCell} from '../spreadsheet/number-cells';
import type {SpreadsheetCell} from '../spreadsheet/spreadsheet.service';
import type {StoreContext} from '../store-context';
import {getReportTranslator} from './report-builder';
import {openReport, readAllPages, type ExportOptions} from './report.service';
import type {
  CellType,
  CellValue,
  ReportDefinition,
  ReportQuery,
} from './report.types';

export interface ReportExport extends ExportOptions {
  definition: ReportDefinition;
  query: ReportQuery;
  language: Language;
}

/** Dates are ISO 8601, which a spreadsheet reads as dates in any language. */
function createCellConverter(context: StoreContext) {
  const {utcOffsetMinutes} = context;
  const {currency} = getSettings(context);
  return (type: CellType, value: CellValue): SpreadsheetCell => {
    if (typeof value !== 'number') {
      return value || null;
    }
    switch (type) {
      case 'money':
        return toMoneyCell(value, currency);
      case 'quantity':
        return toQuantityCell(value);
      case 'dateTime':
        return `${toBusinessDay(value, utcOffsetMinutes)} ${toTimeOfDay(value, utcOffsetMinutes)}`;
      default:
        return value;
    }
  };
}

function describeQuery(
  context: StoreContext,
  {query, language}: ReportExport,
): SpreadsheetCell[][] {
  const t = getReportTranslator(language);
  const {name, currency} = getSettings(context);
  const values = [
    ['store', name],
    ['currency', currency],
    ['from', query.range?.from],
    ['to', query.range?.to],
    ['employee', findEmployeeName(context, query.employeeId)],
    ['method', findEntityName(context, TABLES.paymentMethods, query.methodId)],
    ['cashBook', findEntityName(context, TABLES.cashBooks, query.cashBookId)],
  ] as const;
  return values.flatMap(([id, value]) =>
    value ? [[t(`fields.${id}`), value]] : [],
  );
}

/**
 * Passes a report to `writeRows` in parts: the header, each page and the totals,
 * then after an empty row its figures, notes and filters.
 */
export async function exportReport(
  context: StoreContext,
  request: ReportExport,
  writeRows: (rows: SpreadsheetCell[][]) => Promise<void>,
): Promise<void> {
  const {definition, query, language, ...options} = request;
  const report = await openReport(context, definition, query, language);
  const {columns, figures, notes = []} = report;
  const convertCell = createCellConverter(context);

  await writeRows([columns.map(column => column.label)]);
  await readAllPages(context, report, {...options, range: query.range}, rows =>
    writeRows(
      rows.map(({cells}) =>
        columns.map(column => convertCell(column.type, cells[column.id])),
      ),
    ),
  );
  if (columns.some(column => column.total !== undefined)) {
    const totals = columns.map(({type, total}) => convertCell(type, total));
    await writeRows([
      [getReportTranslator(language)('fields.total'), ...totals.slice(1)],
    ]);
  }
  await writeRows([
    [],
    ...figures.map(({label, type, value}) => [label, convertCell(type, value)]),
    ...notes.map(note => [note]),
    ...describeQuery(context, request),
  ]);
}
