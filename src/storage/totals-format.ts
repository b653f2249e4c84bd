import {listTopIndexes} from '../utils/ranking';
import type {TotalsDefinition} from './definitions';
import {TotalsTable, type RowKey} from './totals-table';

// A stored table is a section of row keys and a section per column, so that a reader
// parses only the columns that it needs. A section is a JSON array without its
// brackets. Ranked totals repeat their top rows in a second table.

/** The number of top rows that ranked totals store, not counting ties with the last. */
export const TOP_ROW_COUNT = 6;

/** ASCII's record separator, which JSON text never holds unescaped. */
const SECTION_SEPARATOR = '\x1e';

export function serializeTotals<Column extends string>(
  {columns, rankedBy}: TotalsDefinition<Column>,
  table: TotalsTable<Column>,
): string {
  const sections: (readonly RowKey[])[] = [
    table.listKeys(),
    ...columns.map(column => table.listAmounts(column)),
  ];
  if (rankedBy) {
    const topIndexes = listTopIndexes(
      table.listAmounts(rankedBy),
      TOP_ROW_COUNT,
    );
    sections.push(
      ...sections.map(section =>
        topIndexes.map(index => section[index] as RowKey),
      ),
    );
  }
  return sections
    .map(section => JSON.stringify(section).slice(1, -1))
    .join(SECTION_SEPARATOR);
}

/** Joins stored tables, or only their top rows. No row key may be in two of `texts`. */
export function parseTotals<Column extends string>(
  {columns, storedColumns, rankedBy}: TotalsDefinition<Column>,
  texts: readonly (string | null | undefined)[],
  {isTopOnly = false} = {},
): TotalsTable<Column> {
  const tables = texts
    .map(text => text?.split(SECTION_SEPARATOR) ?? [])
    .filter(sections => sections[0]);
  const keysIndex = isTopOnly && rankedBy ? 1 + storedColumns.length : 0;
  const parseSection = (index: number) =>
    JSON.parse(`[${tables.map(sections => sections[index]).join()}]`);
  return new TotalsTable(
    columns,
    parseSection(keysIndex),
    columns.map(column =>
      parseSection(keysIndex + 1 + storedColumns.indexOf(column)),
    ),
  );
}
