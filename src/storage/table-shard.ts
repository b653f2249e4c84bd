import type {Serializable} from './transaction';

type StoredShard = [rowKeys: string[], values: unknown[]];

/** Adds the rows of a stored shard to `rows`. */
export function parseShardRows(
  text: string | null | undefined,
  rows = new Map<string, unknown>(),
): Map<string, unknown> {
  const [rowKeys, values]: StoredShard = text ? JSON.parse(text) : [[], []];
  for (let index = 0; index < rowKeys.length; index++) {
    rows.set(rowKeys[index] as string, values[index]);
  }
  return rows;
}

/** The rows of a table that are stored under one key. */
export class TableShard implements Serializable {
  readonly rows: Map<string, unknown>;

  constructor(text: string | null) {
    this.rows = parseShardRows(text);
  }

  serialize(): string {
    return JSON.stringify([
      Array.from(this.rows.keys()),
      Array.from(this.rows.values()),
    ]);
  }
}
