import {findPartitionIndex} from '../utils/binary-search';
import type {TableDefinition} from './definitions';
import type {Serializable} from './transaction';

// A shard is stored as lines, so that one row is read or replaced without parsing
// the others. A line holds a sort key, the row key's JSON and the value's JSON.
// JSON text never holds either separator unescaped.
const LINE_SEPARATOR = '\x1e';
const FIELD_SEPARATOR = '\x1f';

type Table = TableDefinition<unknown>;

export function splitLines(text: string, limit?: number): string[] {
  return text === '' ? [] : text.split(LINE_SEPARATOR, limit);
}

function formatKeyField(rowKey: string): string {
  return FIELD_SEPARATOR + JSON.stringify(rowKey) + FIELD_SEPARATOR;
}

function formatLine({layout}: Table, rowKey: string, value: unknown): string {
  return (
    (layout ? layout.getSortKey(value) : '') +
    formatKeyField(rowKey) +
    JSON.stringify(layout ? layout.packValue(value) : value)
  );
}

function getKeyJson(line: string): string {
  const start = line.indexOf(FIELD_SEPARATOR) + 1;
  return line.slice(start, line.indexOf(FIELD_SEPARATOR, start));
}

export function parseRowKey(line: string): string {
  return JSON.parse(getKeyJson(line));
}

export function parseValue<Value>(
  {layout}: TableDefinition<Value>,
  rowKey: string,
  line: string,
): Value {
  const keyStart = line.indexOf(FIELD_SEPARATOR) + 1;
  const stored = JSON.parse(
    line.slice(line.indexOf(FIELD_SEPARATOR, keyStart) + 1),
  );
  return layout ? layout.unpackValue(rowKey, stored) : stored;
}

/** Returns the line of `rowKey` in a shard's `text`, without its sort key. */
export function findLine(text: string, rowKey: string): string | undefined {
  const start = text.indexOf(formatKeyField(rowKey));
  if (start === -1) {
    return undefined;
  }
  const end = text.indexOf(LINE_SEPARATOR, start);
  return text.slice(start, end === -1 ? undefined : end);
}

/** Merges the sorted shards `texts` as far as their first `count` lines. */
export function mergeFirstLines(
  texts: readonly string[],
  count: number,
): string[] {
  const firstLines: string[] = [];
  for (const text of texts) {
    for (const line of splitLines(text, count)) {
      const index = findPartitionIndex(firstLines, other => other < line);
      if (index >= count) {
        break;
      }
      firstLines.splice(index, 0, line);
    }
  }
  return firstLines.slice(0, count);
}

/** The rows of a table that are stored under one key. */
export class TableShard implements Serializable {
  private readonly linesByKeyJson = new Map<string, string>();

  constructor(
    private readonly table: Table,
    text: string | null,
  ) {
    for (const line of splitLines(text ?? '')) {
      this.linesByKeyJson.set(getKeyJson(line), line);
    }
  }

  getValue(rowKey: string): unknown {
    const line = this.linesByKeyJson.get(JSON.stringify(rowKey));
    return line && parseValue(this.table, rowKey, line);
  }

  /** An undefined `value` removes the row. */
  setValue(rowKey: string, value: unknown): void {
    const keyJson = JSON.stringify(rowKey);
    if (value === undefined) {
      this.linesByKeyJson.delete(keyJson);
    } else {
      this.linesByKeyJson.set(keyJson, formatLine(this.table, rowKey, value));
    }
  }

  serialize(): string {
    const lines = Array.from(this.linesByKeyJson.values());
    return (this.table.layout ? lines.sort() : lines).join(LINE_SEPARATOR);
  }
}
