import type {StoreRecord} from './record.model';

// Firestore wraps every value in its type, on the wire and in the SDK, so a
// document's cost follows its number of values. A sale's document has as values
// only the fields that the rules check. The rest is one JSON text, `details`.

type DocumentFields = Record<string, unknown>;

/** Raise this when `decodeRecord` reads a new form: phones then read again what they set aside. */
export const DECODER_VERSION = 1;

/** Firestore's own limit for nested values. */
const MAX_DETAILS_DEPTH = 20;

const SALE_HEADER_FIELDS = new Set([
  'kind',
  'id',
  'version',
  'employeeId',
  'subtotal',
  'discount',
  'taxIncluded',
  'tax',
  'total',
]);

/** Returns the fields of a record's document, except `ownerId`, `syncedAt` and `jpeg`. */
export function encodeRecord(record: StoreRecord): DocumentFields {
  if (record.kind !== 'sale') {
    return record;
  }
  const header: DocumentFields = {};
  const details: DocumentFields = {};
  for (const [name, value] of Object.entries(record)) {
    (SALE_HEADER_FIELDS.has(name) ? header : details)[name] = value;
  }
  return {...header, details: JSON.stringify(details)};
}

function measureJsonDepth(text: string): number {
  let depth = 0;
  let maxDepth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '\\') {
      index += 1;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === '{' || character === '[')) {
      depth += 1;
      maxDepth = Math.max(maxDepth, depth);
    } else if (!isInString && (character === '}' || character === ']')) {
      depth -= 1;
    }
  }
  return maxDepth;
}

/** Returns no fields for anything but the JSON text of an object. */
function parseDetails(details: unknown): DocumentFields {
  // Engines differ in the depth that they parse, and all readers must agree.
  if (
    typeof details !== 'string' ||
    !details.startsWith('{') ||
    measureJsonDepth(details) > MAX_DETAILS_DEPTH
  ) {
    return {};
  }
  try {
    return JSON.parse(details);
  } catch {
    return {};
  }
}

/**
 * Returns the unvalidated record in `document`. A sale without `details` has all
 * its fields as values. One with malformed `details` yields only its header,
 * which fails validation.
 */
export function decodeRecord(document: DocumentFields): unknown {
  const {ownerId, syncedAt, jpeg, details, ...fields} = document;
  // `fields` comes last, so that `details` cannot override what the rules checked.
  return Object.assign(parseDetails(details), fields);
}
