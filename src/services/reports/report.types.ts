import type {DatePreset} from '../../domain/date-selection';
import type {Permission} from '../../models/access.model';
import type {DayRange, Language} from '../../models/common.model';
import type {RowSource} from '../../storage/lists';
import type {Page, PageRequest} from '../../storage/read-page';
import type {TotalsQuery} from '../../storage/read-totals';
import type {StoreContext} from '../store-context';

export type ReportId =
  | 'transactions'
  | 'payments'
  | 'productSales'
  | 'tax'
  | 'receivables'
  | 'stock'
  | 'purchases'
  | 'profitAndLoss'
  | 'cashBook'
  | 'income'
  | 'expenses';

export interface ReportQuery extends TotalsQuery {
  methodId?: string;
  cashBookId?: string;
}

/** `text` and `day` cells hold a string, `dateTime` a timestamp, and the others a model integer. */
export type CellType =
  'text' | 'day' | 'dateTime' | 'money' | 'quantity' | 'count';
export type CellValue = string | number | null | undefined;

export interface ReportColumn {
  id: string;
  label: string;
  type: CellType;
  /**
   * On screen, the `title` column and the `subtitle` columns share a row's first
   * cell, and `file` columns are left out. A file has every column, in order.
   */
  placement?: 'title' | 'subtitle' | 'file';
  /** The sum of the column over every page. */
  total?: number;
}

/** What a row opens. A `report` link keeps the employee filter, and the dates unless it has a `range`. */
export type ReportLink =
  | {type: 'record'; source: RowSource}
  | {type: 'product'; productId: string}
  | {type: 'customer'; customerId: string}
  | {type: 'report'; reportId: ReportId; range?: DayRange};

export interface ReportRow {
  id: string;
  /** By column id. */
  cells: Record<string, CellValue>;
  link?: ReportLink;
  /** `detail` is a part of the row above it; `excluded` is a voided or cancelled record. */
  style?: 'total' | 'detail' | 'excluded';
}

export interface ReportFigure {
  id: string;
  label: string;
  type: CellType;
  value: number;
}

export interface Report {
  /** Shown above the table; the first is the headline. */
  figures: ReportFigure[];
  /** What a reader must know to trust the figures. */
  notes?: string[];
  columns: ReportColumn[];
  /** Set it unless the rows are paged by time, newest first. It measures an export's progress. */
  rowCount?: number;
  readRows(request: PageRequest): Promise<Page<ReportRow>>;
}

export interface ReportDefinition {
  id: string;
  permission: Permission;
  /** Beyond the dates and the employee, which every report has. */
  filters?: readonly ('methodId' | 'cashBookId')[];
  /** Defaults to `thisMonth`. */
  initialDates?: DatePreset | 'all';
  getTitle(language: Language): string;
  /** Reads the totals. Call it through `openReport`, which checks `permission`. */
  open(
    context: StoreContext,
    query: ReportQuery,
    language: Language,
  ): Promise<Report>;
}
