/** A map that can be read only by key. */
export type Lookup<Value> = Pick<ReadonlyMap<string, Value>, 'get'>;

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  let sum = 0;
  for (let index = 0; index < items.length; index++) {
    sum += getValue(items[index] as Item);
  }
  return sum;
}

export function getOrInsert<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    getOrInsert(groups, getKey(item), () => []).push(item);
  }
  return groups;
}

/**
 * Splits `items` into consecutive chunks that weigh at most `maxWeight`. An
 * item heavier than that gets a chunk of its own.
 */
export function splitIntoChunks<Item>(
  items: readonly Item[],
  maxWeight: number,
  getWeight: (item: Item) => number = () => 1,
): Item[][] {
  const chunks: Item[][] = [];
  let chunk: Item[] = [];
  let chunkWeight = Infinity;
  for (const item of items) {
    const weight = getWeight(item);
    if (chunkWeight + weight > maxWeight) {
      chunk = [];
      chunks.push(chunk);
      chunkWeight = 0;
    }
    chunk.push(item);
    chunkWeight += weight;
  }
  return chunks;
}

export function hasDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size !== values.length;
}
