import type {accountMessages} from '../../locales/id/account';
import type {Position} from '../../models/common.model';
import type {ListDefinition, TableDefinition} from '../../storage/definitions';
import type {Page} from '../../storage/read-page';
import type {GroupDefinition} from '../../storage/record-groups';
import {splitIntoChunks} from '../../utils/collections';
import type {SpreadsheetCell} from '../spreadsheet/spreadsheet.service';
import type {StoreContext} from '../store-context';

export type FileName = keyof typeof accountMessages.export.files;
type ColumnName = keyof typeof accountMessages.export.columns;
type Columns<Row> = Partial<
  Record<ColumnName, (row: Row) => SpreadsheetCell | undefined>
>;

export interface ExportOutput {
  appendRows(name: FileName, rows: SpreadsheetCell[][]): Promise<void>;
  /** `progress` is the share of the section written so far. */
  reportProgress(progress: number): void;
}

interface ExportFile<Item> {
  name: FileName;
  columnNames: ColumnName[];
  writeItems(items: Item[], output: ExportOutput): Promise<void>;
}

/** `selectRows` turns one item of the source into any number of rows. */
type FileDefiner<Item> = <Row>(
  name: FileName,
  selectRows: (item: Item) => readonly Row[],
) => {withColumns(columns: Columns<Row>): ExportFile<Item>};

/** Reads a source in slices. `progress` is the share of the source read so far. */
export type SliceReader<Item> = (
  onSlice: (items: Item[], progress: number) => Promise<void>,
) => Promise<void>;

/** The files that one pass over one source fills. */
export interface ExportSection {
  /** Its share of the progress bar, relative to the other sections. */
  weight: number;
  files: Pick<ExportFile<never>, 'name' | 'columnNames'>[];
  writeFiles(output: ExportOutput): Promise<void>;
}

/** The entities or record groups that are in memory at once. */
export const SLICE_SIZE = 200;
/** For records that often have hundreds of lines, such as purchases. */
export const LARGE_RECORD_SLICE_SIZE = 10;
/** For list rows, which are small. */
export const LIST_SLICE_SIZE = 500;
/** The lists whose first slices are read together. */
const LIST_BATCH_SIZE = 25;
/** The rows that are formatted and compressed without a yield to the event loop. */
const ROW_BATCH_SIZE = 100;

function defineFile<Item, Row>(
  name: FileName,
  selectRows: (item: Item) => readonly Row[],
) {
  return {
    withColumns(columns: Columns<Row>): ExportFile<Item> {
      const cellGetters = Object.values(columns);
      const getCells = (row: Row) =>
        cellGetters.map(getCell => getCell(row) ?? null);
      return {
        name,
        columnNames: Object.keys(columns) as ColumnName[],
        async writeItems(items, output) {
          const rows = items.flatMap(selectRows);
          for (const batch of splitIntoChunks(rows, ROW_BATCH_SIZE)) {
            await output.appendRows(name, batch.map(getCells));
          }
        },
      };
    },
  };
}

export function defineSection<Item>(
  readItems: SliceReader<Item>,
  defineFiles: (defineItemFile: FileDefiner<Item>) => ExportFile<Item>[],
  weight = 1,
): ExportSection {
  const files = defineFiles(defineFile);
  return {
    weight,
    files,
    writeFiles: output =>
      readItems(async (items, progress) => {
        for (const file of files) {
          await file.writeItems(items, output);
        }
        output.reportProgress(progress);
      }),
  };
}

export function createTableReader<Value>(
  {view}: StoreContext,
  table: TableDefinition<Value>,
): SliceReader<Value> {
  return async onSlice => {
    const slices = splitIntoChunks(
      Array.from(view.getTable(table).values()),
      SLICE_SIZE,
    );
    for (const [index, slice] of slices.entries()) {
      await onSlice(slice, (index + 1) / slices.length);
    }
  };
}

export async function forEachPage<Row>(
  readPage: (cursor: Position | null) => Promise<Page<Row>>,
  onPage: (page: Page<Row>) => Promise<void>,
): Promise<void> {
  let cursor: Position | null = null;
  do {
    const page: Page<Row> = await readPage(cursor);
    await onPage(page);
    cursor = page.nextCursor;
  } while (cursor);
}

/** Reads oldest first, and skips a group for which `toItem` returns nothing. */
export function createGroupReader<GroupRecord, Item>(
  context: StoreContext,
  group: GroupDefinition<GroupRecord>,
  toItem: (records: GroupRecord[]) => Item | null | undefined,
  sliceSize = SLICE_SIZE,
): SliceReader<Item> {
  return onSlice => {
    const endTime = context.clock.now();
    let startTime: number | undefined;
    const readPage = (cursor: Position | null) =>
      context.view.readPage(group, {
        cursor,
        limit: sliceSize,
        order: 'oldestFirst',
      });
    return forEachPage(readPage, ({rows, nextCursor}) => {
      // A list does not know its length, so progress is measured in record time.
      startTime ??= rows[0]?.at ?? 0;
      const isBeforeEnd = nextCursor !== null && nextCursor.at < endTime;
      return onSlice(
        rows.flatMap(({records}) => toItem(records) ?? []),
        isBeforeEnd ? (nextCursor.at - startTime) / (endTime - startTime) : 1,
      );
    });
  };
}

/** Reads the lists of a family one after another, each oldest first. */
export function createListsReader<Row extends Position>(
  {view}: StoreContext,
  list: ListDefinition<Row>,
  listKeys: readonly string[],
): SliceReader<{listKey: string; row: Row}> {
  const createQuery = (listKey: string, cursor?: Position) => ({
    listKeys: [listKey],
    cursor,
    limit: LIST_SLICE_SIZE,
    order: 'oldestFirst' as const,
  });
  return async onSlice => {
    let finishedCount = 0;
    for (const batchKeys of splitIntoChunks(listKeys, LIST_BATCH_SIZE)) {
      const firstPages = await view.readManyPages(
        list,
        batchKeys.map(listKey => createQuery(listKey)),
      );
      for (const [index, listKey] of batchKeys.entries()) {
        const readPage = async (cursor: Position | null) =>
          cursor
            ? view.readPage(list, createQuery(listKey, cursor))
            : (firstPages[index] as Page<Row>);
        await forEachPage(readPage, ({rows}) =>
          onSlice(
            rows.map(row => ({listKey, row})),
            finishedCount / listKeys.length,
          ),
        );
        finishedCount++;
      }
    }
  };
}
