import type {StoreFormatter} from '../../domain/formatter';
import type {
  CellType,
  CellValue,
  ReportColumn,
  ReportRow,
} from '../../services/reports/report.types';

const MIN_TITLE_WIDTH = 116;
const MIN_FIGURE_WIDTH = 56;
const TEXT_COLUMN_WIDTH = 120;
const CELL_PADDING = 12;
const DIGIT_WIDTH = 8.4;
const CAPITAL_LETTER_WIDTH = 9.6;

export function formatCell(
  format: StoreFormatter,
  type: CellType,
  value: CellValue,
): string {
  if (typeof value !== 'number') {
    return value && type === 'day' ? format.formatDay(value) : (value ?? '');
  }
  switch (type) {
    case 'money':
      return format.formatMoney(value);
    case 'quantity':
      return format.formatQuantity(value);
    case 'dateTime':
      return format.formatDateTime(value);
    default:
      return String(value);
  }
}

export function isNumericColumn({type}: ReportColumn): boolean {
  return type === 'money' || type === 'quantity' || type === 'count';
}

/** Returns the fewest characters per line that fit `label` on two lines. */
function getTwoLineLength(label: string): number {
  const words = label.split(' ');
  const lengths = words.map((_, index) =>
    Math.max(
      words.slice(0, index).join(' ').length,
      words.slice(index).join(' ').length,
    ),
  );
  return Math.min(...lengths);
}

/** Estimates the width that shows the column's longest figure, and its label on two lines. */
export function measureColumn(
  format: StoreFormatter,
  column: ReportColumn,
  rows: readonly ReportRow[],
): number {
  if (!isNumericColumn(column)) {
    return TEXT_COLUMN_WIDTH;
  }
  let minValue = column.total ?? 0;
  let maxValue = minValue;
  for (const {cells} of rows) {
    const value = Number(cells[column.id] ?? 0);
    minValue = Math.min(minValue, value);
    maxValue = Math.max(maxValue, value);
  }
  const figureWidths = [minValue, maxValue].map(
    value => formatCell(format, column.type, value).length * DIGIT_WIDTH,
  );
  const labelWidth = getTwoLineLength(column.label) * CAPITAL_LETTER_WIDTH;
  return Math.max(
    MIN_FIGURE_WIDTH,
    Math.ceil(Math.max(...figureWidths, labelWidth)) + CELL_PADDING,
  );
}

/**
 * Widens the title column so that the screen's edge falls between two columns
 * and cuts no figure in half.
 */
export function fitTitleColumn(
  availableWidth: number,
  columnWidths: readonly number[],
): {titleWidth: number; hasHiddenColumns: boolean} {
  let titleWidth = availableWidth;
  for (const [index, width] of columnWidths.entries()) {
    if (titleWidth - width < MIN_TITLE_WIDTH) {
      return {
        titleWidth: index === 0 ? MIN_TITLE_WIDTH : titleWidth,
        hasHiddenColumns: true,
      };
    }
    titleWidth -= width;
  }
  return {titleWidth, hasHiddenColumns: false};
}
