import {formatQuantity} from '../../domain/format-number';
import {i18n} from '../../locales';
import type {reportsMessages} from '../../locales/id/reports';
import type {Language, Quantity} from '../../models/common.model';
import {DEFAULT_PAGE_SIZE} from '../../storage/read-page';
import type {StoreContext} from '../store-context';
import type {
  Report,
  ReportColumn,
  ReportDefinition,
  ReportFigure,
  ReportId,
  ReportQuery,
  ReportRow,
} from './report.types';

/** A spreadsheet's cell holds at most 32,767 characters. */
const MAX_CELL_LENGTH = 32_000;

export type FieldId = keyof typeof reportsMessages.fields;

/** A column or figure that is labelled by its id in `reports:fields`. `false` leaves it out. */
type Field<Labelled> =
  Labelled | (Omit<Labelled, 'id' | 'label'> & {id: FieldId}) | false;

interface ReportContent extends Omit<Report, 'figures' | 'notes' | 'columns'> {
  figures: Field<ReportFigure>[];
  notes?: (string | false)[];
  columns: Field<ReportColumn>[];
}

export function getReportTranslator(language: Language) {
  return i18n.getFixedT(language, ['reports', 'books', 'sales', 'purchases']);
}

export interface ReportLocale {
  t: ReturnType<typeof getReportTranslator>;
  labels: Record<FieldId, string>;
  language: Language;
}

interface ReportOptions extends Omit<ReportDefinition, 'getTitle' | 'open'> {
  id: ReportId;
  open(
    context: StoreContext,
    query: ReportQuery,
    locale: ReportLocale,
  ): Promise<ReportContent>;
}

/** Defines a report whose title and labels are in the `reports` messages. */
export function defineReport({
  open,
  ...options
}: ReportOptions): ReportDefinition {
  return {
    ...options,
    getTitle: language => getReportTranslator(language)(`titles.${options.id}`),
    async open(context, query, language) {
      const t = getReportTranslator(language);
      // Read as one resource, because a call of `t` per label would cost more than the report's totals.
      const labels: Record<FieldId, string> = i18n.getResource(
        language,
        'reports',
        'fields',
      );
      const {
        figures,
        notes = [],
        columns,
        ...paging
      } = await open(context, query, {t, labels, language});
      const addLabels = <Item extends {id: string}>(fields: (Item | false)[]) =>
        fields.flatMap(field =>
          field ? {label: labels[field.id as FieldId], ...field} : [],
        );
      return {
        ...paging,
        figures: addLabels(figures),
        notes: notes.filter(note => note !== false),
        columns: addLabels(columns),
      };
    },
  };
}

/** Pages rows that are in memory. `createRows` builds only those from `start` to `end` (exclusive). */
export function pageByIndex(
  rowCount: number,
  createRows: (start: number, end: number) => ReportRow[],
): Pick<Report, 'rowCount' | 'readRows'> {
  return {
    rowCount,
    async readRows({cursor, limit = DEFAULT_PAGE_SIZE}) {
      const start = cursor?.at ?? 0;
      const end = Math.min(rowCount, start + limit);
      return {
        rows: createRows(start, end),
        nextCursor: end < rowCount ? {at: end, id: ''} : null,
      };
    },
  };
}

export function pageItems<Item>(
  items: readonly Item[],
  createRow: (item: Item) => ReportRow,
) {
  return pageByIndex(items.length, (start, end) =>
    items.slice(start, end).map(createRow),
  );
}

/** Returns `2 dus Mi Goreng | 0,25 kg Gula`: each line in the unit that it was traded in. */
export function describeLines(
  lines: readonly {name: string; unit: string; qty: Quantity}[],
  language: Language,
): string {
  const text = lines
    .map(
      ({name, unit, qty}) =>
        `${formatQuantity(qty, language)} ${unit && `${unit} `}${name}`,
    )
    .join(' | ');
  return text.length > MAX_CELL_LENGTH
    ? `${text.slice(0, MAX_CELL_LENGTH)}…`
    : text;
}
