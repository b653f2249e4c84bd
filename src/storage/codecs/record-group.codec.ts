import type {Position} from '../../models/common.model';
import type {StoreRecord} from '../../models/record.model';
import type {Sale, SaleLine} from '../../models/sale.model';
import type {PageDictionary} from '../page-dictionary';
import type {RecordGroup} from '../record-groups';
import {defineCodec} from './row.codec';

// Records cannot be rebuilt, so a change to these arrays needs a migration. A new
// field of a record needs none: it is stored under its name.

function encodeLine(
  {qty, productId, name, price, ...others}: SaleLine,
  dictionary: PageDictionary,
) {
  return [
    qty,
    dictionary.add([productId, name, price, dictionary.add(others)]),
  ] as const;
}

function decodeLine(
  [qty, shared]: ReturnType<typeof encodeLine>,
  dictionary: PageDictionary,
): SaleLine {
  const [productId, name, price, others] = dictionary.get(shared);
  return {qty, productId, name, price, ...dictionary.get(others)};
}

/** A sale's position is that of its group. */
function encodeSale(sale: Sale, dictionary: PageDictionary) {
  const {
    at,
    id,
    sequence,
    lines,
    subtotal,
    discount,
    tax,
    total,
    rounding,
    payments,
    tendered,
    customerId,
    customerName,
    dueDay,
    customerBalance,
    store,
    ...others
  } = sale;
  return [
    sequence,
    lines.map(line => encodeLine(line, dictionary)),
    subtotal,
    discount,
    tax,
    total,
    rounding,
    payments.map(
      ({amount, ...method}) => [amount, dictionary.add(method)] as const,
    ),
    tendered,
    dictionary.add({customerId, customerName, dueDay, customerBalance}),
    dictionary.add(store),
    dictionary.add(others),
  ] as const;
}

function decodeSale(
  {at, id}: Position,
  stored: ReturnType<typeof encodeSale>,
  dictionary: PageDictionary,
): Sale {
  const [
    sequence,
    lines,
    subtotal,
    discount,
    tax,
    total,
    rounding,
    payments,
    tendered,
    customer,
    store,
    others,
  ] = stored;
  return {
    at,
    id,
    sequence,
    lines: lines.map(line => decodeLine(line, dictionary)),
    subtotal,
    discount,
    tax,
    total,
    rounding,
    payments: payments.map(([amount, method]) => ({
      amount,
      ...dictionary.get(method),
    })),
    tendered,
    store: dictionary.get(store),
    ...dictionary.get(customer),
    ...dictionary.get(others),
  };
}

/** Nearly every record is a sale. The others are stored as they are. */
export const RECORD_GROUP_CODEC = defineCodec({
  encode: ({id, records}: RecordGroup<StoreRecord>, dictionary) => [
    id,
    records.map(record =>
      record.kind === 'sale' ? encodeSale(record, dictionary) : record,
    ),
  ],
  decode: (at, [id, records], dictionary) => ({
    at,
    id,
    records: records.map(stored =>
      'kind' in stored ? stored : decodeSale({at, id}, stored, dictionary),
    ),
  }),
});
