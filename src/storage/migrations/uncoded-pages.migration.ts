import type {StoreRecord} from '../../models/record.model';
import {splitIntoChunks} from '../../utils/collections';
import {readValues} from '../bulk-operations';
import {GROUPS, type GroupDefinition, type RecordGroup} from '../record-groups';
import type {StoreEngine} from '../store-engine';

// Under `records/`, a page is JSON texts joined by \x1e, of which the last is not a
// row. An object is an array of the fields below and then an object of its other
// fields, unless it lacks one of them.

const OLD_SEGMENT = 'records/';
const PAGES_PER_TRANSACTION = 30;

const ENVELOPE_FIELDS =
  'kind id version at day employeeId employeeName deviceCode';
const SALE_FIELDS = `${ENVELOPE_FIELDS} sequence store customerId customerName lines subtotal discount taxRate taxName taxIncluded tax total rounding payments tendered`;
const STORE_FIELDS = 'name address phone receiptFooter';
const LINE_FIELDS = 'productId name unit qty price discount tracked';
const PAYMENT_FIELDS = 'methodId methodName methodType cashBookId amount';

type Fields = Record<string, unknown>;

function unpackObject(packed: unknown, fieldNames: string): Fields {
  if (!Array.isArray(packed)) {
    return packed as Fields;
  }
  const names = fieldNames.split(' ');
  const entries = names.map((name, index) => [name, packed[index]]);
  return {...Object.fromEntries(entries), ...packed[names.length]};
}

function unpackRecord(packed: unknown): StoreRecord {
  if (!Array.isArray(packed) || packed[0] !== 'sale') {
    return unpackObject(packed, ENVELOPE_FIELDS) as StoreRecord;
  }
  const sale = unpackObject(packed, SALE_FIELDS);
  const unpackList = (items: unknown, fieldNames: string) =>
    (items as unknown[]).map(item => unpackObject(item, fieldNames));
  return {
    ...sale,
    store: unpackObject(sale.store, STORE_FIELDS),
    lines: unpackList(sale.lines, LINE_FIELDS),
    payments: unpackList(sale.payments, PAYMENT_FIELDS),
  } as StoreRecord;
}

function parsePage(text: string | null): RecordGroup<StoreRecord>[] {
  return (text?.split('\x1e') ?? []).slice(0, -1).map(rowText => {
    const [at, id, records]: [number, string, unknown[]] = JSON.parse(rowText);
    return {at, id, records: records.map(unpackRecord)};
  });
}

/** Moves the records of pages that have no dictionary into the current lists. It can be repeated after a kill. */
export async function migrateUncodedPages(engine: StoreEngine): Promise<void> {
  const allKeys = (await engine.storage.getAllKeys()).sort();
  const definitions: GroupDefinition<StoreRecord>[] = Object.values(GROUPS);
  for (const {partition} of engine.listPartitions()) {
    const oldPrefix = partition.prefix + OLD_SEGMENT;
    for (const definition of definitions) {
      const listKey = `${oldPrefix}${definition.name}/all`;
      const pageKeys = allKeys.filter(
        key => key.startsWith(listKey) && !key.startsWith(`${listKey}/index`),
      );
      for (const keys of splitIntoChunks(pageKeys, PAGES_PER_TRANSACTION)) {
        const texts = Object.values(await readValues(engine.storage, keys));
        await engine.write(({transaction}) =>
          partition
            .openList(transaction, definition)
            .put(texts.flatMap(parsePage)),
        );
      }
    }
    await engine.purge([oldPrefix], {});
  }
}
