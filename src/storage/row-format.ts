/**
 * Stores an object as an array of the values of `fields`, followed by an object
 * of its other fields if it has any. An object that lacks one of `fields` is
 * stored as it is, so any JSON object survives any format.
 */
export interface RowFormat {
  fields: readonly string[];
  /** The formats of `fields` that hold an object or an array of objects. */
  nested?: Readonly<Record<string, RowFormat & {isList?: true}>>;
}

type Fields = Record<string, unknown>;

function mapNested(
  value: unknown,
  format: RowFormat & {isList?: true},
  transform: (row: object, format: RowFormat) => object,
): object {
  return format.isList
    ? (value as object[]).map(row => transform(row, format))
    : transform(value as object, format);
}

export function packRow(row: object, {fields, nested}: RowFormat): object {
  const values: unknown[] = [];
  for (let index = 0; index < fields.length; index++) {
    const field = fields[index] as string;
    const value = (row as Fields)[field];
    if (value === undefined) {
      return row;
    }
    const format = nested?.[field];
    values.push(format ? mapNested(value, format, packRow) : value);
  }
  let otherFields: Fields | undefined;
  for (const field in row) {
    const value = (row as Fields)[field];
    if (value !== undefined && !fields.includes(field)) {
      otherFields ??= {};
      otherFields[field] = value;
    }
  }
  if (otherFields) {
    values.push(otherFields);
  }
  return values;
}

export function unpackRow(packed: object, {fields, nested}: RowFormat): object {
  if (!Array.isArray(packed)) {
    return packed;
  }
  const row: Fields = packed[fields.length] ?? {};
  for (let index = 0; index < fields.length; index++) {
    const field = fields[index] as string;
    const format = nested?.[field];
    row[field] = format
      ? mapNested(packed[index], format, unpackRow)
      : packed[index];
  }
  return row;
}
