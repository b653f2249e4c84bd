// Android cannot read a value of over 2 MB, and nothing bounds some values, such
// as all the edits of one product. A long value is stored in parts, and its own key
// holds their number.

export type StorageEntry = [key: string, text: string];

/** Under 500 kB even at three bytes a character. */
export const MAX_PART_LENGTH = 160_000;

/** ASCII's group separator, with which no other value starts. */
const PART_COUNT_PREFIX = '\x1d';
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function getPartKey(key: string, partIndex: number): string {
  return `${key}#${partIndex}`;
}

/** Returns the entries that store `text` under `key`. */
export function splitEntry(entry: StorageEntry): StorageEntry[] {
  const [key, text] = entry;
  if (text.length <= MAX_PART_LENGTH) {
    return [entry];
  }
  const parts: StorageEntry[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_PART_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) {
      end--;
    }
    parts.push([getPartKey(key, parts.length), text.slice(start, end)]);
    start = end;
  }
  return [...parts, [key, PART_COUNT_PREFIX + parts.length]];
}

/** Returns undefined if `storedText`, read from `key`, is the whole value. */
export function listPartKeys(
  key: string,
  storedText: string | null | undefined,
): string[] | undefined {
  return storedText?.[0] === PART_COUNT_PREFIX
    ? Array.from({length: Number(storedText.slice(1))}, (_, index) =>
        getPartKey(key, index),
      )
    : undefined;
}
