import {getOrInsert, type Lookup} from '../utils/collections';
import type {TableDefinition} from './definitions';
import {getShardIndex} from './partition';
import {
  findLine,
  mergeFirstLines,
  parseRowKey,
  parseValue,
  splitLines,
} from './table-shard';

/** Each read by key scans a shard's text, so after this many the whole table is parsed instead. */
const MAX_SCAN_COUNT = 200;

/** One table in memory. It stays text until all of its rows are needed. */
export class LazyTable<Value> implements Lookup<Value> {
  private readonly rows = new Map<string, Value>();
  /** Rows that were parsed ahead of their shard. A row is always the same object until it changes. */
  private readonly singleRows = new Map<string, Value>();
  /** By shard index. */
  private readonly unparsedTexts = new Map<number, string>();
  private hasParsedShard = false;
  private scanCount = 0;

  constructor(
    private readonly definition: TableDefinition<Value>,
    shardTexts: readonly (string | null | undefined)[] = [],
  ) {
    shardTexts.forEach((text, shardIndex) => {
      if (text) {
        this.unparsedTexts.set(shardIndex, text);
      }
    });
  }

  isParsed(): boolean {
    return this.unparsedTexts.size === 0;
  }

  getLookup(): Lookup<Value> {
    return this.isParsed() ? this.rows : this;
  }

  get(rowKey: string): Value | undefined {
    return (
      this.rows.get(rowKey) ??
      this.singleRows.get(rowKey) ??
      this.scanForRow(rowKey)
    );
  }

  /** Parses the shards that are left. */
  getRows(): Map<string, Value> {
    while (this.unparsedTexts.size > 0) {
      this.parseNextShard();
    }
    return this.rows;
  }

  /**
   * Returns the first `count` rows in the order of the table's layout. That order
   * is held by the texts, so the result is undefined once a shard has been parsed.
   */
  findFirstRows(count: number): Value[] | undefined {
    if (this.hasParsedShard || this.isParsed()) {
      return undefined;
    }
    return mergeFirstLines(Array.from(this.unparsedTexts.values()), count).map(
      line => this.parseSingleRow(parseRowKey(line), line),
    );
  }

  parseNextShard(): void {
    const {definition, rows, singleRows, unparsedTexts} = this;
    const [nextShard] = unparsedTexts;
    if (!nextShard) {
      return;
    }
    const [shardIndex, text] = nextShard;
    splitLines(text).forEach(line => {
      const rowKey = parseRowKey(line);
      rows.set(
        rowKey,
        singleRows.get(rowKey) ?? parseValue(definition, rowKey, line),
      );
    });
    unparsedTexts.delete(shardIndex);
    this.hasParsedShard = true;
    if (this.isParsed()) {
      singleRows.clear();
    }
  }

  private scanForRow(rowKey: string): Value | undefined {
    if (++this.scanCount > MAX_SCAN_COUNT) {
      return this.getRows().get(rowKey);
    }
    const shardIndex = getShardIndex(rowKey, this.definition.shardCount);
    const line = findLine(this.unparsedTexts.get(shardIndex) ?? '', rowKey);
    return line === undefined ? undefined : this.parseSingleRow(rowKey, line);
  }

  private parseSingleRow(rowKey: string, line: string): Value {
    return getOrInsert(this.singleRows, rowKey, () =>
      parseValue(this.definition, rowKey, line),
    );
  }
}
