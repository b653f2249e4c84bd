import {getPosition} from '../../domain/position';
import {
  findBooking,
  findReplacedCount,
  getDrawerResult,
} from '../../domain/shift-state';
import {i18n} from '../../locales';
import type {shiftsMessages} from '../../locales/id/shifts';
import type {Language} from '../../models/common.model';
import {CASH_FIGURES, NON_CASH_FIGURES} from '../../models/shift.model';
import {TABLES} from '../../storage/tables';
import {TOTALS} from '../../storage/totals';
import {groupBy, sumBy} from '../../utils/collections';
import {findEntityName} from '../entities';
import {pageItems} from '../reports/report-builder';
import type {
  Report,
  ReportColumn,
  ReportDefinition,
  ReportRow,
} from '../reports/report.types';
import {listShifts, type ShiftSummary} from './shift-summary.service';

type Messages = typeof shiftsMessages;
type FieldId = keyof Messages['fields'];

interface Field extends Pick<ReportColumn, 'type' | 'placement'> {
  id: FieldId;
  /** The same cash can be in the drawer in every shift, so a balance has no total. */
  isBalance?: boolean;
  /** Also shows the total above the table. */
  isFigure?: boolean;
}

const CONCESSION_FIELDS: Field[] = [
  {id: 'discount', type: 'money', isFigure: true},
  {id: 'priceChange', type: 'money', isFigure: true},
  {id: 'returned', type: 'money', isFigure: true},
  {id: 'priceChangeCount', type: 'count'},
  {id: 'returnCount', type: 'count'},
];

const SHIFT_FIELDS: Field[] = [
  {id: 'employee', type: 'text', placement: 'title'},
  {id: 'openedAt', type: 'dateTime', placement: 'subtitle'},
  {id: 'closedAt', type: 'dateTime', placement: 'file'},
  {id: 'device', type: 'text', placement: 'file'},
  {id: 'status', type: 'text', placement: 'subtitle'},
  {id: 'difference', type: 'money', isFigure: true},
  {id: 'expected', type: 'money', isBalance: true},
  {id: 'counted', type: 'money', isBalance: true},
  {id: 'firstCount', type: 'money', placement: 'file', isBalance: true},
  {id: 'booked', type: 'money'},
  {id: 'openingFloat', type: 'money', placement: 'file', isBalance: true},
  ...([...CASH_FIGURES, 'cashIn', 'cashOut', ...NON_CASH_FIGURES] as const).map(
    (id): Field => ({id, type: 'money', placement: 'file'}),
  ),
  {id: 'saleCount', type: 'count'},
  {id: 'salesTotal', type: 'money'},
  ...CONCESSION_FIELDS,
  {id: 'note', type: 'text'},
];

const EMPLOYEE_FIELDS: Field[] = [
  {id: 'employee', type: 'text', placement: 'title'},
  ...CONCESSION_FIELDS,
  {id: 'shiftCount', type: 'count'},
  {id: 'shortage', type: 'money', isFigure: true},
  {id: 'surplus', type: 'money', isFigure: true},
  {id: 'saleCount', type: 'count'},
  {id: 'revenue', type: 'money'},
];

function getMessages(language: Language): Messages {
  return i18n.getResourceBundle(language, 'shifts');
}

function sumPositive(amounts: readonly number[]): number {
  return sumBy(amounts, amount => Math.max(0, amount));
}

function sumNegative(amounts: readonly number[]): number {
  return sumBy(amounts, amount => Math.min(0, amount));
}

function createReport(
  fields: readonly Field[],
  rows: readonly ReportRow[],
  language: Language,
): Report {
  const labels = getMessages(language).fields;
  const sumColumn = (id: FieldId) =>
    sumBy(rows, row => Number(row.cells[id] ?? 0));
  return {
    figures: fields
      .filter(field => field.isFigure)
      .map(({id, type}) => ({
        id,
        type,
        label: labels[id],
        value: sumColumn(id),
      })),
    columns: fields.map(({id, type, placement, isBalance}) => {
      const hasTotal = (type === 'money' || type === 'count') && !isBalance;
      const total = hasTotal ? sumColumn(id) : undefined;
      return {id, type, placement, label: labels[id], total};
    }),
    ...pageItems(rows, row => row),
  };
}

function createShiftRow(summary: ShiftSummary, messages: Messages): ReportRow {
  const {opening, closing, firstClosing, movements, totals} = summary;
  const difference = totals?.difference ?? null;
  const status = difference === null ? 'open' : getDrawerResult(difference);
  const isRecounted = findReplacedCount(summary) !== undefined;
  const movedAmounts = movements.map(movement => movement.amount);
  return {
    id: opening.id,
    link: {type: 'record', source: {...getPosition(opening), group: 'shifts'}},
    cells: {
      ...totals?.figures,
      employee: opening.employeeName,
      openedAt: opening.at,
      closedAt: closing?.closedAt,
      device: opening.deviceCode,
      status: isRecounted
        ? `${messages.status[status]} · ${messages.status.recounted}`
        : messages.status[status],
      difference,
      expected: totals?.expected,
      counted: closing?.counted,
      firstCount: firstClosing?.counted,
      booked: findBooking(summary, opening.id)?.amount,
      openingFloat: opening.openingFloat,
      cashIn: sumPositive(movedAmounts),
      cashOut: sumNegative(movedAmounts),
      note: closing?.note,
    },
  };
}

/** One row per shift, by the day that it was opened. */
export const shiftsReport: ReportDefinition = {
  id: 'shifts',
  permission: 'owner',
  getTitle: language => getMessages(language).report.shiftsTitle,
  async open(context, query, language) {
    const messages = getMessages(language);
    const shifts = await listShifts(context, query, {limit: Infinity});
    const rows = shifts.rows.map(shift => createShiftRow(shift, messages));
    return createReport(SHIFT_FIELDS, rows, language);
  },
};

/** One row per employee. It includes what they sold outside any shift. */
export const employeeShiftsReport: ReportDefinition = {
  id: 'employeeShifts',
  permission: 'owner',
  getTitle: language => getMessages(language).report.employeesTitle,
  async open(context, query, language) {
    const {view} = context;
    const shifts = await listShifts(context, query, {limit: Infinity});
    const concessions = await view.readTotals(TOTALS.concessions, query);
    const shiftsByEmployeeId = groupBy(
      shifts.rows,
      shift => shift.opening.subjectId,
    );
    const employeeIds = query.employeeId
      ? [query.employeeId]
      : new Set([
          ...view.getTable(TABLES.employees).keys(),
          ...shiftsByEmployeeId.keys(),
        ]);

    const rows = [];
    for (const employeeId of employeeIds) {
      const ownShifts = shiftsByEmployeeId.get(employeeId) ?? [];
      const ownConcessions = concessions.getRow(employeeId);
      const differences = ownShifts.map(({totals}) => totals?.difference ?? 0);
      const {saleCount, revenue} = (
        await view.readTotals(TOTALS.dailySales, {...query, employeeId})
      ).sumRows();
      if (ownShifts.length + saleCount + ownConcessions.returnCount > 0) {
        rows.push({
          id: employeeId,
          cells: {
            ...ownConcessions,
            employee:
              findEntityName(context, TABLES.employees, employeeId) ??
              ownShifts[0]?.opening.employeeName ??
              '',
            shiftCount: ownShifts.length,
            shortage: sumNegative(differences),
            surplus: sumPositive(differences),
            saleCount,
            revenue,
          },
        });
      }
    }
    rows.sort((a, b) => a.cells.employee.localeCompare(b.cells.employee));
    return createReport(EMPLOYEE_FIELDS, rows, language);
  },
};
